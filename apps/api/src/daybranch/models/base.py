from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey, SQLColumnExpression, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.core.clock import get_current_time
from daybranch.db.engine import Base, build_reference_column

Fields = dict[str, Any]
"""Column values by attribute name."""
ViewerId = SQLColumnExpression[UUID]


class SyncedModel(Base):
    """A row that devices pull."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        """Returns the condition under which `user_id` may see a row. Every table defines it."""
        raise NotImplementedError

    @classmethod
    def build_visibility_check(cls, user_id: ViewerId) -> ColumnElement[bool]:
        """Returns the same condition for a query that finds its rows by id.

        `IS TRUE` hides it from the planner, which could otherwise scan all rows of the user.
        """
        return cls.build_visibility_filter(user_id).is_(True)


class WritableModel(SyncedModel):
    """A row that devices also push changes to."""

    __abstract__ = True

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    """When each field was last written, in Unix ms. A missing field dates from `created_at`."""


class SoftDeletableModel(WritableModel):
    __abstract__ = True

    deleted_at: Mapped[datetime | None]


class OwnedModel(SoftDeletableModel):
    __abstract__ = True

    owner_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return cls.owner_id == user_id


class SyncIndexEntry(Base):
    """Records when a row last changed for a user who can see it, or once could."""

    __tablename__ = "sync_index"
    __table_args__ = (UniqueConstraint("user_id", "changed_at"),)

    row_id: Mapped[UUID] = mapped_column(primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    changed_at: Mapped[datetime]
    is_visible: Mapped[bool]
    """Whether the user could see the row then, and so must be told if that access ends."""
    text_bytes: Mapped[int] = mapped_column(server_default="0")
    """The size of the row's variable-length columns, by which a pull limits its page."""


class AppliedChange(Base):
    """Records a pushed change, so that a repeated one does nothing."""

    __tablename__ = "applied_changes"

    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    """Not a foreign key: records expire by age, which saves a check for each pushed change."""
    applied_at: Mapped[datetime]


class DatabaseEpoch(Base):
    """Holds one row. Replacing its id, as after a restore, makes devices discard their cursors."""

    __tablename__ = "database_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
