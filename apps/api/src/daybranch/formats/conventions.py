"""The file names, custom properties and escaping that the export and the import share."""

import re
from collections.abc import Sequence

DATA_FILE_NAME = "data.json"
TASKS_FILE_NAME = "tasks.csv"
DIARY_FILE_NAME = "diary.csv"
CALENDAR_FILE_NAME = "calendar.ics"
CONTACTS_FILE_NAME = "contacts.vcf"
MISSING_FILES_FILE_NAME = "missing-files.txt"
IDENTIFYING_FILE_NAMES = (DATA_FILE_NAME, TASKS_FILE_NAME, CALENDAR_FILE_NAME, CONTACTS_FILE_NAME)
"""A directory that has all of these is an export."""

CONTEXT_PROPERTY = "X-DAYBRANCH-CONTEXT"
CONTACT_PROPERTY = "X-DAYBRANCH-CONTACT"
TASK_PROPERTY = "X-DAYBRANCH-TASK"
SERIES_PROPERTY = "X-DAYBRANCH-SERIES"

_CONTEXT_SEPARATOR = " / "
# Leading apostrophes are part of the pattern so that escaping can be reversed exactly.
_FORMULA_START = re.compile(r"'*(\s*[=+\-@]|[\t\r])")


def escape_formula(text: str) -> str:
    """Prefixes an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{text}" if _FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if _FORMULA_START.match(text) else text


def format_context_path(names: Sequence[str]) -> str:
    """Doubles a slash that follows a space inside a name, so that it is not a separator."""
    return _CONTEXT_SEPARATOR.join(name.replace(" /", " //") for name in names)


def parse_context_path(text: str) -> tuple[str, ...]:
    names = (name.replace(" //", " /").strip() for name in text.split(_CONTEXT_SEPARATOR))
    return tuple(name for name in names if name)
