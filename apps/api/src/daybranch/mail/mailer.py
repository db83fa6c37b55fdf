from dataclasses import dataclass
from typing import Protocol

import structlog

logger = structlog.get_logger()


@dataclass(frozen=True)
class OutgoingMail:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    async def send(self, mail: OutgoingMail) -> None:
        """Delivers `mail`, or raises."""


async def try_send_mail(mailer: Mailer, mail: OutgoingMail) -> bool:
    """Returns whether `mail` was delivered. A failure is logged and never raised."""
    try:
        await mailer.send(mail)
    except Exception as error:
        logger.exception("mail_delivery_failed", subject=mail.subject, exc_info=error)
        return False
    return True
