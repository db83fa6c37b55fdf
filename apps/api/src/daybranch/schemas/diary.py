from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt

from daybranch.models.diary_entry import DiarySource
from daybranch.schemas.base import Instant, Notes
from daybranch.schemas.rows import NotesPayload, NotesRow, Percent, SyncedRow


class DiaryEntryRead(NotesRow):
    task_id: UUID | None
    task_title: str | None
    assigner_id: UUID | None
    context_id: UUID | None
    contact_id: UUID | None
    start: Instant
    end: Instant
    is_estimated: bool
    note: str
    rating: int | None
    source: DiarySource
    progress_from: int | None
    progress_to: int | None


class DiaryEntryPayload(NotesPayload, total=False):
    task_id: UUID | None
    task_title: None
    """Sent with `task_id`, so that a device stops showing the title of a deleted task at once."""
    context_id: UUID | None
    contact_id: UUID | None
    start: Instant
    end: Instant
    is_estimated: StrictBool
    note: Notes
    rating: Annotated[StrictInt, Field(ge=1, le=3)] | None
    source: DiarySource
    progress_from: Percent | None
    progress_to: Percent | None


class SharedTimeEntryRead(SyncedRow):
    task_id: UUID | None
    person_id: UUID
    person_name: str
    start: Instant
    end: Instant
    is_estimated: bool
    task_title: str | None
    context_id: UUID | None
    contact_id: UUID | None
