"""Reads dates that contain words, such as `4 Jan`, `14. März 2027` and `tomorrow`.

Both libraries fill in a missing day or month. So each text is parsed with two different defaults:
if the results differ, as for `March`, the text specifies no day.
"""

import re
from contextlib import suppress
from datetime import date, datetime, time
from functools import lru_cache
from typing import Literal

import dateparser
from dateutil import parser as dateutil_parser

_APP_LANGUAGES = ("en", "de", "es")
_DAYS_OF_ONE_YEAR = (date(2000, 3, 1), date(2000, 9, 1))
_WORD = re.compile(r"[^\W\d]{3}")


@lru_cache(maxsize=4096)
def parse_date_words(text: str, language: str, today: date) -> date | None:
    if not _WORD.search(text):
        return None
    midnight = datetime.combine(today, time.min)
    value = _parse_english_date(text, midnight) or _parse_any_language(text, language, midnight)
    return value.date() if value else None


def is_relative_date(text: str, language: str) -> bool:
    """Returns whether `text` counts from today, as `tomorrow` and `Friday` do but not `4 Jan`."""
    first, second = (parse_date_words(text, language, day) for day in _DAYS_OF_ONE_YEAR)
    return first != second


def _parse_english_date(text: str, today: datetime) -> datetime | None:
    """Handles the common case many times faster than dateparser does."""
    with suppress(ValueError, OverflowError):
        first, last = (
            dateutil_parser.parse(text, default=default, dayfirst=True, ignoretz=True)
            for default in (today.replace(month=1, day=1), today.replace(month=12, day=31))
        )
        return first if first == last else None
    return None


def _parse_any_language(text: str, language: str, today: datetime) -> datetime | None:
    has_digit = any(map(str.isdigit, text))

    def parse_with_default(default: Literal["first", "last"]) -> datetime | None:
        return dateparser.parse(
            text,
            languages=list(dict.fromkeys(filter(None, (language[:2].lower(), *_APP_LANGUAGES)))),
            settings={
                "RELATIVE_BASE": today,
                # `4 enero` is in this year even if it has passed, and `Friday` is the next one.
                "PREFER_DATES_FROM": "current_period" if has_digit else "future",
                "PREFER_DAY_OF_MONTH": default,
                "PREFER_MONTH_OF_YEAR": default,
            },
        )

    value = parse_with_default("first")
    return value if value and value == parse_with_default("last") else None
