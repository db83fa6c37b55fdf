from enum import StrEnum, auto
from uuid import UUID

from daybranch.core.error_codes import ErrorCode
from daybranch.formats.warning_schemas import ImportWarningGroup
from daybranch.models.unsynced.restore import RestoreStatus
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
    DAYBRANCH = auto()


class ImportCounts(ApiModel):
    tasks: int = 0
    events: int = 0
    contacts: int = 0
    diary_entries: int = 0
    contexts: int = 0
    comments: int = 0
    files: int = 0
    settings: int = 0

    @property
    def total(self) -> int:
        return sum(count for _, count in self)


class OpenTaskLimitNotice(ApiModel):
    limit: int
    current_count: int
    imported_count: int


class StorageLimitName(StrEnum):
    """The value is the field of the user row that stores the limit."""

    FILES = "storageLimitBytes"
    ROWS = "rowLimit"
    TEXT = "textLimitBytes"


class StorageLimitNotice(ApiModel):
    name: StorageLimitName
    limit: int
    total: int
    """The account's usage after the import."""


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
    exceeded_storage_limits: list[StorageLimitNotice]
    """Filled in the dry run of a Daybranch export."""
    restore_id: UUID | None = None
    """Set in the dry run of a Daybranch export that would change something."""


class RestoreRead(ApiModel):
    status: RestoreStatus
    completed_count: int
    total_count: int
    """Bytes while files are copied, and rows while those are written. 0 if it is unknown."""
    result: ImportResult | None
    error_code: ErrorCode | None
