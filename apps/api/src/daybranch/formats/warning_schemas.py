from datetime import date
from enum import StrEnum, auto

from daybranch.schemas.base import ApiModel


class ImportWarningCode(StrEnum):
    """In the order of the preview: what is lost, changed, assumed or already there."""

    SEVERAL_PEOPLE = auto()
    EVENT_REMOVED = auto()
    NEWER_EXPORT = auto()
    ROW_INVALID = auto()
    FILE_MISSING = auto()
    FOREIGN_ROW = auto()
    SUBSCRIPTION_SKIPPED = auto()
    ASSIGNMENT_REMOVED = auto()
    CURRENCY_DIFFERS = auto()
    FILE_SKIPPED = auto()
    ITEM_UNREADABLE = auto()
    ITEM_UNSUPPORTED = auto()
    TITLE_MISSING = auto()
    CANCELLED_EVENT = auto()
    PAST_OCCURRENCES_SKIPPED = auto()
    LINE_UNREADABLE = auto()
    ATTACHMENT_SKIPPED = auto()
    NOTES_TRUNCATED = auto()
    TEXT_TRUNCATED = auto()
    INVALID_VALUE = auto()
    REFERENCE_NOT_FOUND = auto()
    RECURRENCE_UNSUPPORTED = auto()
    SERIES_EXPANDED = auto()
    REMINDERS_SKIPPED = auto()
    CANCELLED_TASK = auto()
    TIME_ZONE_ASSUMED = auto()
    DATE_DAY_FIRST = auto()
    DATE_MONTH_FIRST = auto()
    DATE_INFERRED = auto()
    CONTACT_MERGED = auto()
    UPDATED = auto()
    TASK_IN_TRASH = auto()
    DUPLICATE = auto()


class ImportWarningItem(ApiModel):
    name: str
    """The title of the affected item, or the name of the affected file."""
    value: str | None
    """The text in the file that caused the warning."""
    resolved_date: date | None
    """The date parsed from `value`, or the last occurrence of an expanded series."""
    line_number: int | None
    """Locates a table row that is left out."""


class ImportWarningGroup(ApiModel):
    code: ImportWarningCode
    count: int
    items: list[ImportWarningItem]
    """At most `MAX_ITEMS_PER_WARNING` of the `count` affected items."""
