"""Converts Todoist's recurring dates, such as `every other friday`, to RFC 5545 rules."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, time
from functools import lru_cache

from dateutil.parser import parserinfo
from dateutil.rrule import rrulestr, weekdays

from daybranch.formats.csv.time_of_day import split_time_of_day
from daybranch.formats.csv.todoist_vocabulary import CANONICAL_WORDS, TIMES_BY_DAY_PART
from daybranch.formats.keywords import normalize_keyword
from daybranch.formats.values import is_storable_rule
from daybranch.models.task import RepeatFrom

_ENGLISH_NAMES = parserinfo()
_FREQUENCIES = {"day": "DAILY", "week": "WEEKLY", "month": "MONTHLY", "year": "YEARLY"}
_WORKDAYS = "MO,TU,WE,TH,FR"
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)$")

RuleParts = dict[str, object]


@dataclass(frozen=True)
class Recurrence:
    rule: str
    repeat_from: RepeatFrom
    next_occurrence: date
    """A datetime if the phrase contains a time of day."""


def is_recurring(text: str) -> bool:
    return _split_words(text)[:1] == ["every"]


@lru_cache(maxsize=1024)
def parse_recurrence(text: str, today: date) -> Recurrence | None:
    """Returns `None` if `text` contains an unrecognized word."""
    phrase, time_of_day = split_time_of_day(text)
    words = _split_words(phrase)[1:]
    if default_time := TIMES_BY_DAY_PART.get(" ".join(words)):
        words, time_of_day = ["day"], time_of_day or default_time
    rule = ";".join(f"{name}={value}" for name, value in _parse_rule(words).items())
    if not is_storable_rule(rule, today):
        return None
    start = next(iter(rrulestr(rule, dtstart=datetime.combine(today, time_of_day or time.min))))
    repeat_from = RepeatFrom.COMPLETION if "!" in phrase else RepeatFrom.DATE
    return Recurrence(rule, repeat_from, start if time_of_day else start.date())


def _split_words(phrase: str) -> list[str]:
    keywords = [normalize_keyword(word) for word in re.split(r"[\s,]+", phrase)]
    words = [CANONICAL_WORDS.get(word, _ORDINAL_SUFFIX.sub("", word)) for word in keywords]
    return " ".join(words).split()


def _parse_rule(words: list[str]) -> RuleParts:
    """Reads a period (`2 week`), days (`mon wed`) or both. Other words give an invalid rule."""
    match words:
        case [*days, "of", "month"]:
            return _parse_period("month", days)
        case ["first" | "-1", "day"] | ["day", "workday"]:
            return _parse_days(words)
        case [interval, unit, *days] if unit in _FREQUENCIES and interval not in _FREQUENCIES:
            return _parse_period(unit, days) | {"INTERVAL": 2 if interval == "other" else interval}
        case ["other", *days] if _format_weekdays(days):
            return _parse_period("week", days) | {"INTERVAL": 2}
        case [unit, *days] if unit in _FREQUENCIES:
            return _parse_period(unit, days)
        case _:
            return _parse_days(words)


def _parse_period(unit: str, days: list[str]) -> RuleParts:
    if not days:
        return {"FREQ": _FREQUENCIES[unit]}
    parts = _parse_days(days)
    return parts if parts.get("FREQ") == _FREQUENCIES[unit] else {}


def _parse_days(words: list[str]) -> RuleParts:
    tokens = [_parse_number(word) for word in words if word not in {"of", "day"}]
    match tokens:
        case ["workday"]:
            return {"FREQ": "WEEKLY", "BYDAY": _WORKDAYS}
        case [1 | -1 as position, "workday"]:
            return {"FREQ": "MONTHLY", "BYDAY": _WORKDAYS, "BYSETPOS": position}
        case [int(position), str(name)] if day_codes := _format_weekdays([name]):
            return {"FREQ": "MONTHLY", "BYDAY": f"{position}{day_codes}"}
        case [int(day), str(name)] | [str(name), int(day)] if month := _ENGLISH_NAMES.month(name):
            return {"FREQ": "YEARLY", "BYMONTH": month, "BYMONTHDAY": day}
        case _ if all(isinstance(token, int) for token in tokens):
            return {"FREQ": "MONTHLY", "BYMONTHDAY": ",".join(map(str, tokens))}
        case _ if day_codes := _format_weekdays(words):
            return {"FREQ": "WEEKLY", "BYDAY": day_codes}
        case _:
            return {}


def _parse_number(word: str) -> int | str:
    with suppress(ValueError):
        return 1 if word == "first" else int(word)
    return word


def _format_weekdays(names: list[str]) -> str | None:
    indexes = [index for name in names if (index := _ENGLISH_NAMES.weekday(name)) is not None]
    if len(indexes) < len(names):
        return None
    return ",".join(str(weekdays[index]) for index in indexes)
