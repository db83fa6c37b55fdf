from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.core.error_codes import ErrorCode
from daybranch.db.base import build_reference_column
from daybranch.models.base import ViewerId, WritableModel
from daybranch.models.context import ContextColor


class CalendarSubscription(WritableModel):
    """The part of a subscription that devices see. Its address is in `CalendarSource`."""

    __tablename__ = "calendar_subscriptions"

    owner_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")
    name: Mapped[str]
    host: Mapped[str]
    color: Mapped[ContextColor] = mapped_column(default=ContextColor.AMBER)
    context_id: Mapped[UUID | None] = build_reference_column("contexts", on_delete="SET NULL")
    """Devices apply it to the events, so that changing it rewrites none of them."""
    is_hidden: Mapped[bool] = mapped_column(default=False)
    error_code: Mapped[ErrorCode | None]
    """Why the latest refresh failed."""
    last_success_at: Mapped[datetime | None]
    """Exact while `error_code` is set. A refresh that changes nothing does not publish it."""

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return cls.owner_id == user_id
