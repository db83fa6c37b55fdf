from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.core.clock import get_current_time
from daybranch.db.base import Base, build_reference_column

Fields = dict[str, Any]
"""Column values by attribute name."""
ViewerId = SQLColumnExpression[UUID]


class SyncedModel(Base):
    """A row that devices pull."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    private_fields: ClassVar[Fields] = {}
    """The fields that only the user in `owner_id` pulls, with the values that others get."""

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        """Returns the condition under which a row is visible to `user_id`."""
        raise NotImplementedError

    @classmethod
    def build_visibility_check(cls, user_id: ViewerId) -> ColumnElement[bool]:
        """Returns the same condition for a query that finds its rows by id.

        `IS TRUE` hides it from the planner, which could otherwise scan all rows of the user.
        """
        return cls.build_visibility_filter(user_id).is_(True)

    @classmethod
    def build_usage_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        """Returns the condition under which a row counts toward the limits of `user_id`."""
        return false()


class WritableModel(SyncedModel):
    """A row that devices also push changes to."""

    __abstract__ = True

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    """The last write time of each field, in Unix ms. A missing field defaults to `created_at`."""


class SoftDeletableModel(WritableModel):
    __abstract__ = True

    deleted_at: Mapped[datetime | None]
    deletion_stored_at: Mapped[datetime | None]
    """When the server stored `deleted_at`, which an offline device can send weeks late."""


class OwnerScopedModel(SyncedModel):
    """A row that the user in `owner_id` sees, and that counts toward that user's limits."""

    __abstract__ = True

    owner_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return cls.owner_id == user_id

    @classmethod
    def build_usage_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return cls.owner_id == user_id


class OwnedModel(OwnerScopedModel, SoftDeletableModel):
    __abstract__ = True


class NotesModel(OwnedModel):
    """A row with a long text, whose concurrent edits `sync/notes.py` keeps."""

    __abstract__ = True

    notes_field: ClassVar[str] = "notes"
    conflicting_notes: Mapped[list[str]] = mapped_column(default=list, server_default="{}")
    notes_session_id: Mapped[UUID | None]
    """The session that last changed the notes."""
    notes_epoch: Mapped[UUID | None]
    """The database epoch of the last edit of the notes. A recovery change is not an edit."""
    epoch_start_notes_hash: Mapped[int | None] = mapped_column(BigInteger)
    """The text before the first edit in `notes_epoch`. After a restore, it is the backup's."""
