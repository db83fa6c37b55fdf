from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StrictBool, StrictInt, StringConstraints, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from daybranch.core.recurrence import RecurrenceRule
from daybranch.schemas.base import STORABLE_TEXT, Instant, Notes, TimeZoneName, Title
from daybranch.schemas.rows import DurationMinutes, NotesPayload, NotesRow

MAX_LOCATION_LENGTH = 500
MAX_EXCLUDED_OCCURRENCES = 5000
# Moving a series restores each excluded start and excludes its replacement.
MAX_PATCHED_OCCURRENCES = 2 * MAX_EXCLUDED_OCCURRENCES
MAX_SPLIT_ROWS = 2 * MAX_EXCLUDED_OCCURRENCES
MAX_MOVED_DAYS = 1_000_000

MovedDays = Annotated[StrictInt, Field(ge=-MAX_MOVED_DAYS, le=MAX_MOVED_DAYS)]
SplitIds = Annotated[list[UUID], Field(max_length=MAX_SPLIT_ROWS)]
OccurrenceExclusions = Annotated[
    dict[Instant, StrictBool],
    Field(
        max_length=MAX_PATCHED_OCCURRENCES,
        fail_fast=True,
        description="Adds (true) or removes (false) starts in `excludedOccurrenceStarts`. "
        "Each start merges separately. Not valid in a create.",
    ),
]


class EventRead(NotesRow):
    title: str
    start: Instant
    end: Instant
    all_day: bool
    context_id: UUID | None
    contact_id: UUID | None
    task_id: UUID | None
    subscription_id: UUID | None
    is_free: bool
    location: str
    notes: str
    recurrence_rule: str | None
    time_zone: str | None
    excluded_occurrence_starts: list[Instant]
    reminder_at: Instant | None
    reminder_minutes_before: int | None
    series_id: UUID | None
    moved_days: int
    split_ids: list[UUID]


@with_config(ConfigDict(alias_generator=to_camel, extra="forbid"))
class SeriesBase(TypedDict):
    """A repeating event as the device saw it before the change. Not valid in a create."""

    start: Instant
    end: Instant
    all_day: StrictBool
    time_zone: TimeZoneName | None
    recurrence_rule: RecurrenceRule
    moved_days: MovedDays
    split_ids: SplitIds


class EventPayload(NotesPayload, total=False):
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
    excluded_occurrence_starts: Annotated[
        list[Instant], Field(max_length=MAX_EXCLUDED_OCCURRENCES, fail_fast=True)
    ]
    occurrence_exclusions: OccurrenceExclusions
    reminder_at: Instant | None
    reminder_minutes_before: DurationMinutes | None
    series_id: UUID | None
    moved_days: MovedDays
    split_ids: SplitIds
    base: SeriesBase
