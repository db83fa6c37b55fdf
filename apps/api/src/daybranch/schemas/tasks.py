from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt

from daybranch.core.recurrence import RecurrenceRule
from daybranch.models.task import LOWEST_PRIORITY, ContactRole, RepeatFrom, TaskStatus
from daybranch.schemas.base import CalendarDate, Instant, Notes, TimeZoneName, Title
from daybranch.schemas.rows import (
    DurationMinutes,
    OwnedRow,
    Percent,
    SoftDeletablePayload,
    SortOrder,
)


class TaskRead(OwnedRow):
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
    created_at: Instant
    recurrence_rule: str | None
    repeat_from: RepeatFrom
    time_zone: str | None
    defer_until_date: date | None
    is_someday: bool
    estimated_minutes: int | None
    reminder_at: Instant | None
    reminder_minutes_before: int | None


class TaskPayload(SoftDeletablePayload, total=False):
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
    time_zone: TimeZoneName | None
    defer_until_date: CalendarDate | None
    is_someday: StrictBool
    estimated_minutes: DurationMinutes | None
    reminder_at: Instant | None
    reminder_minutes_before: DurationMinutes | None
