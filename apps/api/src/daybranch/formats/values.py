"""Conversions and checks that several formats share. The checks reuse the payload field types."""

import re
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from functools import lru_cache
from typing import TypeGuard
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter, ValidationError

from daybranch.core.recurrence import RecurrenceRule, has_matching_date
from daybranch.schemas.base import MAX_YEAR, MIN_YEAR, TimeZoneName

MINUTE = timedelta(minutes=1)

_AMBIGUOUS_NUMBER = re.compile(r"-?[1-9]\d{0,2}[.,]000")
"""`1,000` is a thousand in some locales and one in others."""
_RULE_ADAPTER: TypeAdapter[str] = TypeAdapter(RecurrenceRule)
_TIME_ZONE_ADAPTER: TypeAdapter[str] = TypeAdapter(TimeZoneName)


def _is_valid(adapter: TypeAdapter[str], value: str) -> bool:
    try:
        adapter.validate_python(value)
    except ValidationError:
        return False
    return True


@lru_cache(maxsize=1024)
def is_storable_rule(rule: str, start_date: date) -> bool:
    return _is_valid(_RULE_ADAPTER, rule) and has_matching_date(rule, start_date)


def find_iana_zone(name: str) -> ZoneInfo | None:
    return ZoneInfo(name) if _is_valid(_TIME_ZONE_ADAPTER, name) else None


def is_storable_date(value: object) -> TypeGuard[date]:
    # The bounds are exclusive because a conversion to UTC can change the year.
    return isinstance(value, date) and MIN_YEAR < value.year < MAX_YEAR


def get_date(value: date) -> date:
    """Returns the calendar date of a date or datetime, as written."""
    return value.date() if isinstance(value, datetime) else value


def drop_midnight(value: date | None) -> date | None:
    """Converts a datetime at 00:00 to a date, because many programs write dates in that form."""
    return value.date() if isinstance(value, datetime) and value.time() == time.min else value


def localize_datetime(value: date, zone: tzinfo) -> datetime:
    """Reads a date as midnight, and a naive datetime as wall-clock time, in `zone`."""
    if not isinstance(value, datetime):
        return datetime.combine(value, time.min, zone)
    return value if value.tzinfo else value.replace(tzinfo=zone)


def convert_to_instant(value: date, zone: tzinfo) -> datetime:
    return localize_datetime(value, zone).astimezone(UTC)


def parse_number(text: str) -> float | None:
    """Parses spreadsheet number formats, such as `2.0`, `2,5` and `2E+00`."""
    try:
        return float(text.replace(",", "."))
    except ValueError:
        return None


def parse_integer(text: str) -> int | None:
    if text.isdecimal() and len(text) < 30:
        return int(text)
    number = None if _AMBIGUOUS_NUMBER.fullmatch(text) else parse_number(text)
    return int(number) if number is not None and number.is_integer() else None
