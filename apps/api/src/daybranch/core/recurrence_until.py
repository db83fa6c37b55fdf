"""Converts the UNTIL part of a recurrence rule between the app's form and that of RFC 5545."""

import re
from datetime import UTC, date, datetime, time, timedelta, tzinfo

# Matches the years 2000 to 8999. Converting 9999, which means "no end", would overflow.
_UNTIL_DATE = re.compile(r"(?<=UNTIL=)[2-8]\d{7}(?!T)")
_UNTIL_INSTANT = re.compile(r"(?<=UNTIL=)[2-8]\d{7}T\d{6}Z")


def convert_until_to_instant(rule: str, zone: tzinfo) -> str:
    """Replaces a date UNTIL with the end of that day in UTC, as RFC 5545 needs for timed events."""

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
