from sqlalchemy.orm import Mapped, mapped_column

from daybranch.models.base import NotesModel


class Contact(NotesModel):
    __tablename__ = "contacts"

    name: Mapped[str]
    phones: Mapped[list[str]] = mapped_column(default=list)
    emails: Mapped[list[str]] = mapped_column(default=list)
    organization: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    hourly_rate: Mapped[int | None]
    """In minor units of the owner's currency."""
    monthly_budget_minutes: Mapped[int | None]
