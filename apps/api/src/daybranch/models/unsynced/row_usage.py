from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class UsageCategory(StrEnum):
    LIVE = auto()
    DELETED = auto()


class RowUsage(Base):
    """The totals of a user's `sync_index` entries. Triggers on that table maintain them."""

    __tablename__ = "row_usage"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[UsageCategory] = mapped_column(primary_key=True)
    row_count: Mapped[int] = mapped_column(BigInteger)
    text_bytes: Mapped[int] = mapped_column(BigInteger)
