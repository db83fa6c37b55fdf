"""What the export writes and the import reads back, beyond the standard formats."""

import re
from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta, tzinfo

DATA_FILE_NAME = "data.json"
TASKS_FILE_NAME = "tasks.csv"
DIARY_FILE_NAME = "diary.csv"
CALENDAR_FILE_NAME = "calendar.ics"
CONTACTS_FILE_NAME = "contacts.vcf"
IMPORTABLE_FILE_NAMES = (TASKS_FILE_NAME, CALENDAR_FILE_NAME, CONTACTS_FILE_NAME)

CONTEXT_PROPERTY = "X-DAYBRANCH-CONTEXT"
CONTACT_PROPERTY = "X-DAYBRANCH-CONTACT"
TASK_PROPERTY = "X-DAYBRANCH-TASK"

_CONTEXT_SEPARATOR = " / "
# Leading apostrophes are part of the pattern so that escaping can be reversed exactly.
_FORMULA_START = re.compile(r"'*(\s*[=+\-@]|[\t\r])")
# Only for years that convert safely: 9999, which stands for "never", would overflow.
_UNTIL_DATE = re.compile(r"(?<=UNTIL=)[2-8]\d{7}(?!T)")
_UNTIL_INSTANT = re.compile(r"(?<=UNTIL=)[2-8]\d{7}T\d{6}Z")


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


def convert_until_to_instant(rule: str, zone: tzinfo) -> str:
    """The app writes UNTIL as an inclusive date, where RFC 5545 requires UTC for a timed event."""

    def format_end_of_day(match: re.Match[str]) -> str:
        end_of_day = datetime.combine(date.fromisoformat(match.group()), time.max, zone)
        return f"{end_of_day.astimezone(UTC):%Y%m%dT%H%M%SZ}"

    return _UNTIL_DATE.sub(format_end_of_day, rule)


def convert_until_to_date(rule: str, local_start: datetime) -> str:
    """Replaces a UTC UNTIL with the last local date on which an occurrence can start."""

    def format_last_date(match: re.Match[str]) -> str:
        until = datetime.fromisoformat(match.group()).astimezone(local_start.tzinfo)
        if until.time() < local_start.time():
            until -= timedelta(days=1)
        return f"{until:%Y%m%d}"

    return _UNTIL_INSTANT.sub(format_last_date, rule)
