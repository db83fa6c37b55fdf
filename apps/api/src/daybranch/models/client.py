from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.models.base import Fields

DEFAULT_ROUNDING_MINUTES = 1
DEFAULT_STATEMENT_OPTIONS: Fields = {
    "statement_rounding_minutes": DEFAULT_ROUNDING_MINUTES,
    "statement_has_notes": False,
    "statement_excluded_entry_ids": [],
}


class ClientMixin:
    """The terms on which the hours of a context or contact are billed."""

    hourly_rate: Mapped[int | None]
    """In minor units of the owner's currency. For a context, null inherits the parent's rate."""
    monthly_budget_minutes: Mapped[int | None]
    statement_rounding_minutes: Mapped[int] = mapped_column(
        default=DEFAULT_ROUNDING_MINUTES, server_default=str(DEFAULT_ROUNDING_MINUTES)
    )
    """Each line of a statement is rounded up to a multiple of this."""
    statement_has_notes: Mapped[bool] = mapped_column(default=False, server_default="false")
    statement_excluded_entry_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )
    """The diary entries and shared time entries that a statement leaves out."""
