from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from daybranch.db.base import build_reference_column
from daybranch.models.base import OwnerScopedModel


class SharedTimeEntry(OwnerScopedModel):
    """The part of an assignee's diary entry that the task's owner sees. It has the entry's id.

    `owner_id` is the owner of the task.
    """

    __tablename__ = "shared_time_entries"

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
