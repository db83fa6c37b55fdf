from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped

from daybranch.db.base import build_reference_column
from daybranch.models.base import SyncedModel, ViewerId


class SharedTimeEntry(SyncedModel):
    """The part of an assignee's diary entry that the task's owner sees. It has the entry's id."""

    __tablename__ = "shared_time_entries"

    owner_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")
    """The owner of the task."""
    task_id: Mapped[UUID | None] = build_reference_column("tasks", on_delete="SET NULL")
    person_id: Mapped[UUID]
    """The assignee. Not a foreign key, because the hours outlast that account."""
    person_name: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    is_estimated: Mapped[bool]
    task_title: Mapped[str | None]
    """Copied from the task when that is purged, as are `context_id` and `contact_id`."""
    context_id: Mapped[UUID | None]
    contact_id: Mapped[UUID | None]

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return cls.owner_id == user_id

    @classmethod
    def build_usage_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return cls.owner_id == user_id
