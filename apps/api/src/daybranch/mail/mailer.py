from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class OutgoingMail:
    recipient: str
    subject: str
    text: str
    html: str


class RecipientRejectedError(Exception):
    """The mail server rejected the recipient permanently, so a retry would fail too."""


class Mailer(Protocol):
    async def send(self, mail: OutgoingMail) -> None:
        """Delivers `mail`, or raises."""
