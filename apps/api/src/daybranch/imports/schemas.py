from enum import StrEnum, auto

from daybranch.formats.warning_schemas import ImportWarningGroup
from daybranch.schemas.base import ApiModel


class ImportFormat(StrEnum):
    ICALENDAR = auto()
    VCARD = auto()
    TODOIST = auto()
    TICKTICK = auto()
    TASK_CSV = auto()
    ARCHIVE = auto()


class ImportCounts(ApiModel):
    tasks: int
    events: int
    contacts: int
    contexts: int


class OpenTaskLimitNotice(ApiModel):
    limit: int
    current_count: int
    imported_count: int


class ImportResult(ApiModel):
    format: ImportFormat
    counts: ImportCounts
    """The rows that the import adds."""
    duplicate_count: int
    """The number of items that are skipped because their rows already exist."""
    warnings: list[ImportWarningGroup]
    exceeded_open_task_limit: OpenTaskLimitNotice | None
    """Set in a dry run if the import would exceed the open task limit."""
