from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base
from daybranch.models.unsynced.row_usage import UsageCategory


class SyncIndexEntry(Base):
    """Records when a row last changed, for each user to whom it is or was visible."""

    __tablename__ = "sync_index"
    __table_args__ = (UniqueConstraint("user_id", "changed_at"),)

    row_id: Mapped[UUID] = mapped_column(primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    changed_at: Mapped[datetime]
    is_visible: Mapped[bool]
    """Whether the row was visible at `changed_at`. If so, a loss of access is published."""
    text_bytes: Mapped[int] = mapped_column(server_default="0")
    """The size of the row's variable-length columns, by which a pull limits its page."""
    usage_category: Mapped[UsageCategory | None]
    """Null unless the row counts toward the storage limits of this user."""
