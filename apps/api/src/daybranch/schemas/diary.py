from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from daybranch.models.diary_entry import DiarySource
from daybranch.schemas.base import Instant, Notes
from daybranch.schemas.rows import OwnedRow, Percent, SoftDeletablePayload


class DiaryEntryRead(OwnedRow):
    task_id: UUID | None
    task_title: str | None
    start: Instant
    end: Instant
    note: str
    rating: int | None
    source: DiarySource
    progress_from: int | None
    progress_to: int | None


class DiaryEntryPayload(SoftDeletablePayload, total=False):
    task_id: UUID | None
    start: Instant
    end: Instant
    note: Notes
    rating: Annotated[StrictInt, Field(ge=1, le=3)] | None
    source: DiarySource
    progress_from: Percent | None
    progress_to: Percent | None
