from enum import StrEnum, auto

from daybranch.formats.warning_schemas import ImportWarningGroup
from daybranch.schemas.base import ApiModel


class ImportFormat(StrEnum):
    ICALENDAR = auto()
    VCARD = auto()
    TODOIST = auto()
    TICKTICK = auto()
    OMNIFOCUS = auto()
    OUTLOOK_TASKS = auto()
    ASANA = auto()
    GOOGLE_TASKS = auto()
    TRELLO = auto()
    TODO_TXT = auto()
    TASK_CSV = auto()
    TIME_ENTRIES = auto()
    CONTACT_CSV = auto()
    ARCHIVE = auto()


class ImportCounts(ApiModel):
    tasks: int
    events: int
    contacts: int
    diary_entries: int
    contexts: int


class OpenTaskLimitNotice(ApiModel):
    limit: int
    current_count: int
    imported_count: int


class ImportResult(ApiModel):
    format: ImportFormat
    counts: ImportCounts
    """The rows that the import adds."""
    updated_counts: ImportCounts
    """The existing rows that the import changes."""
    removed_event_count: int
    """The events from an earlier import that the file cancels or replaces."""
    duplicate_count: int
    """The number of items that change nothing, because their rows already exist."""
    warnings: list[ImportWarningGroup]
    exceeded_open_task_limit: OpenTaskLimitNotice | None
    """Set in a dry run if the import would exceed the open task limit."""
