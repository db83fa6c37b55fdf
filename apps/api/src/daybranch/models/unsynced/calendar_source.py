from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class CalendarSource(Base):
    """The secret address of a subscription, and the state of its refreshes. Never synced."""

    __tablename__ = "calendar_sources"

    subscription_id: Mapped[UUID] = mapped_column(
        ForeignKey("calendar_subscriptions.id", ondelete="CASCADE"), primary_key=True
    )
    url: Mapped[str]
    next_refresh_at: Mapped[datetime] = mapped_column(index=True)
    last_success_at: Mapped[datetime]
    options_key: Mapped[str | None]
    """Identifies the `ParseOptions` of the stored events. Null forces the next refresh to parse."""
    etag: Mapped[str | None]
    content_hash: Mapped[str | None]
