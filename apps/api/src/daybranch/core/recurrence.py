"""Validates RFC 5545 recurrence rules. Expanding a rule without occurrences would hang the app."""

import re
from datetime import MAXYEAR, date, datetime, time, timedelta
from typing import Annotated

from dateutil.rrule import rrulestr
from pydantic import AfterValidator, StringConstraints

MAX_SET_POSITIONS = 10
CALENDAR_CYCLE_YEARS = 28
# The second-to-last full calendar cycle before `MAXYEAR`.
PROBE_YEARS = range(MAXYEAR - 2 * CALENDAR_CYCLE_YEARS, MAXYEAR - CALENDAR_CYCLE_YEARS)
# UNTIL is in UTC while occurrences are local dates.
UNTIL_TOLERANCE = timedelta(days=1)

WEEKDAY = "(MO|TU|WE|TH|FR|SA|SU)"
SINGLE_VALUE_PATTERNS = {
    "FREQ": "DAILY|WEEKLY|MONTHLY|YEARLY",
    "INTERVAL": r"[1-9]\d{0,3}",
    "COUNT": r"[1-9]\d{0,5}",
    "UNTIL": r"\d{8}(T\d{6}Z?)?",
    "WKST": WEEKDAY,
    # A list of times would repeat more often than daily.
    "BYHOUR": r"[01]?\d|2[0-3]",
    "BYMINUTE": r"[0-5]?\d",
    "BYSECOND": r"[0-5]?\d",
}
YEAR_DAY = r"[+-]?([1-9]\d?|[12]\d\d|3[0-5]\d|36[0-6])"
WEEK_NUMBER = r"[+-]?(0?[1-9]|[1-4]\d|5[0-3])"
LIST_ITEM_PATTERNS = {
    "BYDAY": f"({WEEK_NUMBER})?{WEEKDAY}",
    "BYMONTH": "0?[1-9]|1[0-2]",
    "BYMONTHDAY": r"[+-]?(0?[1-9]|[12]\d|3[01])",
    "BYWEEKNO": WEEK_NUMBER,
    "BYYEARDAY": YEAR_DAY,
    "BYSETPOS": YEAR_DAY,
}


def parse_rule(rule: str) -> dict[str, str]:
    """Returns the parts of `rule`. Raises `ValueError` if it is malformed or more than daily."""
    parts: dict[str, str] = {}
    for part in rule.split(";"):
        name, _, value = part.partition("=")
        if name in parts or not _is_valid_part(name, value):
            raise ValueError(f"recurrence rule part {part!r} is repeated, malformed or unsupported")
        parts[name] = value
    if "FREQ" not in parts:
        raise ValueError("recurrence rule must have FREQ")
    # Searching a rule without occurrences costs O(period count * BYSETPOS count).
    max_position_count = 0 if parts["FREQ"] == "DAILY" else MAX_SET_POSITIONS
    if "BYSETPOS" in parts and len(parts["BYSETPOS"].split(",")) > max_position_count:
        raise ValueError(f"recurrence rule must have at most {max_position_count} BYSETPOS values")
    if "UNTIL" in parts:
        if "COUNT" in parts:
            raise ValueError("recurrence rule must not have both COUNT and UNTIL")
        datetime.fromisoformat(parts["UNTIL"])
    return parts


def has_occurrence(rule: str, start_date: date) -> bool:
    """Returns whether a well-formed `rule` matches any date and has not ended by `start_date`."""
    until = parse_rule(rule).get("UNTIL")
    if until is not None and datetime.fromisoformat(until).date() < start_date - UNTIL_TOLERANCE:
        return False
    return has_matching_date(rule, start_date)


def has_matching_date(rule: str, start_date: date) -> bool:
    """Returns whether a well-formed `rule` matches a date from `start_date` on, ignoring UNTIL.

    dateutil searches up to the year 9999, which takes seconds for an impossible rule. So the
    search starts in the equivalent year of `PROBE_YEARS`, and covers 28 to 56 years.
    """
    pattern = ";".join(
        f"{name}={value}" for name, value in parse_rule(rule).items() if name != "UNTIL"
    )
    probe_date = _find_probe_date(start_date)
    try:
        occurrences = rrulestr(pattern, dtstart=datetime.combine(probe_date, time.min))
        return next(iter(occurrences), None) is not None
    except (ValueError, IndexError, OverflowError):
        # Raised past `MAXYEAR` and for ordinals such as the 20th Monday of a month.
        return False


def _find_probe_date(start_date: date) -> date:
    """Returns `start_date` in a year of `PROBE_YEARS` with the same weekday and `year % 4`."""
    candidates = (
        start_date.replace(year=year) for year in PROBE_YEARS if year % 4 == start_date.year % 4
    )
    return next(day for day in candidates if day.weekday() == start_date.weekday())


def _is_valid_part(name: str, value: str) -> bool:
    if name in LIST_ITEM_PATTERNS:
        return all(re.fullmatch(LIST_ITEM_PATTERNS[name], item) for item in value.split(","))
    return name in SINGLE_VALUE_PATTERNS and bool(re.fullmatch(SINGLE_VALUE_PATTERNS[name], value))


def _validate_rule(rule: str) -> str:
    parse_rule(rule)
    return rule


RecurrenceRule = Annotated[
    str,
    StringConstraints(max_length=500, pattern=r"^[A-Z0-9=;,+-]+$"),
    AfterValidator(_validate_rule),
]
"""The value of an RRULE property that repeats at most daily. See also `has_occurrence`."""
