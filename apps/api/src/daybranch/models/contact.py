from sqlalchemy.orm import Mapped, mapped_column

from daybranch.models.base import NotesModel
from daybranch.models.client import ClientMixin


class Contact(ClientMixin, NotesModel):
    __tablename__ = "contacts"

    name: Mapped[str]
    phones: Mapped[list[str]] = mapped_column(default=list)
    emails: Mapped[list[str]] = mapped_column(default=list)
    organization: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
