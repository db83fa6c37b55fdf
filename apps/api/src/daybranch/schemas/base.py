"""The base model and the field types that all API schemas share."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    ValidationInfo,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_TITLE_LENGTH = 200
MAX_SHORT_NAME_LENGTH = 80
MAX_NOTES_LENGTH = 20_000
# Four-digit years sort as strings, and the margin keeps time zone conversions from overflowing.
MIN_YEAR = 1000
MAX_YEAR = 9998

STORED_ROW_CONTEXT = object()
"""A validation context that accepts any year. Release 1.0.0 stored instants in 999 and 9999."""


class ApiModel(BaseModel):
    """A model that is snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def format_instant(instant: datetime) -> str:
    """Formats `instant` as JavaScript's `toISOString` does, so the app can compare strings."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _reject_number(value: object) -> object:
    if isinstance(value, int | float):
        raise ValueError(f"expected an ISO 8601 string, got {value}")
    return value


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def _validate_utc_year(instant: datetime, info: ValidationInfo) -> datetime:
    if info.context is not STORED_ROW_CONTEXT:
        # The first check keeps the conversion from overflowing.
        _validate_year(instant)
        _validate_year(instant.astimezone(UTC))
    return instant


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain NUL")
    return text


@cache
def _get_time_zone_names() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def _validate_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("time zone must be an IANA name")
    return name


STORABLE_TEXT = AfterValidator(_reject_nul)
"""PostgreSQL cannot store NUL or lone surrogates. `StringConstraints` rejects the latter."""

Instant = Annotated[
    AwareDatetime,
    BeforeValidator(_reject_number),
    AfterValidator(_validate_utc_year),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[date, BeforeValidator(_reject_number), AfterValidator(_validate_year)]
TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]
Title = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH),
    STORABLE_TEXT,
]
ShortName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SHORT_NAME_LENGTH),
    STORABLE_TEXT,
]
Notes = Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH), STORABLE_TEXT]
