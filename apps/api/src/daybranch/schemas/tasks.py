from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictInt, model_validator

from daybranch.core.recurrence import RecurrenceRule
from daybranch.models.task import LOWEST_PRIORITY, ContactRole, RepeatFrom, TaskStatus
from daybranch.schemas.base import ApiModel, CalendarDate, Instant, Notes, TimeZoneName, Title
from daybranch.schemas.rows import DurationMinutes, NotesPayload, NotesRow, Percent, SortOrder

MAX_RECENT_OCCURRENCES = 7


class RepeatAnchor(ApiModel):
    """The dates that its series gives to the current occurrence of a task, which was moved."""

    due_date: CalendarDate | None
    scheduled_start: Instant | None
    scheduled_end: Instant | None
    defer_until_date: CalendarDate | None
    reminder_at: Instant | None

    @model_validator(mode="after")
    def validate_block(self) -> Self:
        start, end = self.scheduled_start, self.scheduled_end
        if (start or end) and not (start and end and start < end):
            raise ValueError(f"scheduled_start must be before scheduled_end, got {start}, {end}")
        return self


class PastBlock(ApiModel):
    start: Instant
    end: Instant


class PastOccurrence(ApiModel):
    date: CalendarDate
    is_done: StrictBool
    block: PastBlock | None = None


_DUMP_AS_JSON = AfterValidator(lambda model: model.model_dump(mode="json"))
RepeatAnchorJson = Annotated[RepeatAnchor, _DUMP_AS_JSON]
RecentOccurrencesJson = Annotated[
    list[Annotated[PastOccurrence, _DUMP_AS_JSON]], Field(max_length=MAX_RECENT_OCCURRENCES)
]


class TaskRead(NotesRow):
    assignee_id: UUID | None
    parent_id: UUID | None
    context_id: UUID | None
    contact_id: UUID | None
    contact_role: ContactRole | None
    title: str
    notes: str
    priority: int
    due_date: date | None
    scheduled_start: Instant | None
    scheduled_end: Instant | None
    percent_done: int
    status: TaskStatus
    sort_order: int
    completed_at: Instant | None
    is_completed_by_assignee: bool
    declined_at: Instant | None
    was_unanswered: bool
    created_at: Instant
    deletion_stored_at: Instant | None
    recurrence_rule: str | None
    repeat_from: RepeatFrom
    repeat_anchor: RepeatAnchor | None
    recent_occurrences: list[PastOccurrence]
    time_zone: str | None
    defer_until_date: date | None
    is_someday: bool
    estimated_minutes: int | None
    reminder_at: Instant | None
    reminder_minutes_before: int | None


class TaskPayload(NotesPayload, total=False):
    assignee_id: UUID | None
    parent_id: UUID | None
    context_id: UUID | None
    contact_id: UUID | None
    contact_role: ContactRole | None
    title: Title
    notes: Notes
    priority: Annotated[StrictInt, Field(ge=1, le=LOWEST_PRIORITY)]
    due_date: CalendarDate | None
    scheduled_start: Instant | None
    scheduled_end: Instant | None
    percent_done: Percent
    status: TaskStatus
    sort_order: SortOrder
    completed_at: Instant | None
    recurrence_rule: RecurrenceRule | None
    repeat_from: RepeatFrom
    repeat_anchor: RepeatAnchorJson | None
    recent_occurrences: RecentOccurrencesJson
    time_zone: TimeZoneName | None
    defer_until_date: CalendarDate | None
    is_someday: StrictBool
    estimated_minutes: DurationMinutes | None
    reminder_at: Instant | None
    reminder_minutes_before: DurationMinutes | None
