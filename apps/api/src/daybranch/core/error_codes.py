from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """Identifies the cause of an error response. The app translates it."""

    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    DATABASE_RESTORED = auto()

    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    WRONG_PASSWORD = auto()
    EMAIL_TAKEN = auto()
    EMAIL_NOT_CONFIRMED = auto()

    TRIAL_ALREADY_USED = auto()
    ALREADY_PREMIUM = auto()
    UPGRADE_UNAVAILABLE = auto()
    OPEN_TASK_LIMIT = auto()
    ROW_LIMIT = auto()
    TEXT_LIMIT = auto()

    FILE_TOO_LARGE = auto()
    STORAGE_QUOTA_EXCEEDED = auto()
    SERVER_STORAGE_FULL = auto()
    STORED_FILE_MISSING = auto()
    VERSION_IS_CURRENT = auto()

    ALREADY_TEAM_MEMBER = auto()
    TEAM_MEMBER_LIMIT = auto()
    OWNER_CANNOT_LEAVE = auto()

    IMPORT_EMPTY = auto()
    IMPORT_NOT_TEXT = auto()
    IMPORT_NOT_UTF8 = auto()
    IMPORT_NAME_NOT_UTF8 = auto()
    IMPORT_SPREADSHEET = auto()
    IMPORT_UNRECOGNIZED = auto()
    IMPORT_TITLE_COLUMN_MISSING = auto()
    IMPORT_NON_TASK_TABLE = auto()
    IMPORT_INVALID_QUOTE = auto()
    IMPORT_DAMAGED = auto()
    IMPORT_TOO_LARGE = auto()
    IMPORT_TOO_MANY_ITEMS = auto()
    IMPORT_TIMEOUT = auto()
