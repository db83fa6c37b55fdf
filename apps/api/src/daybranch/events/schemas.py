from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints

from daybranch.recurrence import RecurrenceRule
from daybranch.schemas import STORABLE_TEXT, Instant, Notes, TimeZoneName, Title
from daybranch.sync.base_schemas import DurationMinutes, OwnedRow, SoftDeletablePayload

MAX_LOCATION_LENGTH = 500
MAX_EXCLUDED_OCCURRENCES = 5000
# Moving a series restores each excluded start and excludes its replacement.
MAX_PATCHED_OCCURRENCES = 2 * MAX_EXCLUDED_OCCURRENCES

OccurrenceExclusions = Annotated[
    dict[Instant, StrictBool],
    Field(
        max_length=MAX_PATCHED_OCCURRENCES,
        description="Adds (true) or removes (false) starts in `excludedOccurrenceStarts`. "
        "Each start merges separately. Not valid in a create.",
    ),
]


class EventRead(OwnedRow):
    title: str
    start: Instant
    end: Instant
    all_day: bool
    context_id: UUID | None
    contact_id: UUID | None
    task_id: UUID | None
    location: str
    notes: str
    recurrence_rule: str | None
    time_zone: str | None
    excluded_occurrence_starts: list[Instant]
    reminder_at: Instant | None
    reminder_minutes_before: int | None


class EventPayload(SoftDeletablePayload, total=False):
    title: Title
    start: Instant
    end: Instant
    all_day: StrictBool
    context_id: UUID | None
    contact_id: UUID | None
    task_id: UUID | None
    location: Annotated[str, StringConstraints(max_length=MAX_LOCATION_LENGTH), STORABLE_TEXT]
    notes: Notes
    recurrence_rule: RecurrenceRule | None
    time_zone: TimeZoneName | None
    excluded_occurrence_starts: Annotated[list[Instant], Field(max_length=MAX_EXCLUDED_OCCURRENCES)]
    occurrence_exclusions: OccurrenceExclusions
    reminder_at: Instant | None
    reminder_minutes_before: DurationMinutes | None
