"""The output types of the parsers. A field with the name of a column is written to that column."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, datetime

from daybranch.models.task import LOWEST_PRIORITY, ContactRole, RepeatFrom

ContextPath = tuple[str, ...]
"""The names of a context and its ancestors, outermost first."""


@dataclass(kw_only=True)
class ParsedItem:
    key: str
    """Identifies the item across imports: its UID, or else the values that distinguish it."""
    fallback_key: str | None = None
    """A less specific key, which stays the same when an edit in the source changes `key`."""
    title: str
    notes: str = ""
    details: list[str] = field(default_factory=list)
    """Values that have no field, one a line. They are appended to `notes` when parsing ends."""

    @property
    def text_length(self) -> int:
        return sum(map(len, (self.title, self.notes, *self.details)))


@dataclass(kw_only=True)
class ParsedContact(ParsedItem):
    phones: list[str] = field(default_factory=list)
    emails: list[str] = field(default_factory=list)
    organization: str | None = None


@dataclass(kw_only=True)
class ItemWithContext(ParsedItem):
    context_path: ContextPath = ()

    @property
    def text_length(self) -> int:
        return super().text_length + sum(map(len, self.context_path))


@dataclass(kw_only=True)
class ParsedDiaryEntry(ItemWithContext):
    """`notes` becomes the entry's `note`, and `title` names it in warnings."""

    start: datetime
    end: datetime


@dataclass(kw_only=True)
class SchedulableItem(ItemWithContext):
    contact_key: str | None = None
    recurrence_rule: str | None = None
    time_zone: str | None = None
    reminder_at: datetime | None = None
    reminder_minutes_before: int | None = None


@dataclass(kw_only=True)
class ParsedTask(SchedulableItem):
    former_key: str | None = None
    """The key from release 1.0.0, which read this source as a plain task CSV."""
    build_key_in_list: Callable[[str], str] | None = field(default=None, compare=False)
    """Returns the `key` that the task had in the list of a given name, if `key` depends on it."""
    has_relative_dates: bool = False
    """Whether its dates depend on the day of the import, as `tomorrow` does."""
    parent_key: str | None = None
    contact_role: ContactRole | None = None
    priority: int = LOWEST_PRIORITY
    due_date: date | None = None
    scheduled_start: datetime | None = None
    scheduled_end: datetime | None = None
    percent_done: int = 0
    completed_at: datetime | None = None
    repeat_from: RepeatFrom = RepeatFrom.DATE
    repeat_anchor: dict[str, object] | None = None
    recent_occurrences: list[dict[str, object]] = field(default_factory=list)
    defer_until_date: date | None = None
    is_someday: bool = False
    estimated_minutes: int | None = None


@dataclass(kw_only=True)
class ParsedEvent(SchedulableItem):
    start: datetime
    end: datetime
    all_day: bool
    is_transparent: bool = False
    """Whether it blocks no time. Only a subscription stores this; the app cannot edit it."""
    location: str = ""
    task_key: str | None = None
    series_key: str | None = None
    """The `key` of the repeating event that this one is, or is an occurrence of."""
    excluded_occurrence_starts: list[datetime] = field(default_factory=list)

    @property
    def text_length(self) -> int:
        return super().text_length + len(self.location)
