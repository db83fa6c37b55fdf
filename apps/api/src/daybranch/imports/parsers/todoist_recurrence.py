"""Turns Todoist's recurring dates, such as `every other friday`, into RFC 5545 rules."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, time
from functools import lru_cache

from dateutil.parser import parserinfo
from dateutil.rrule import rrulestr, weekdays

from daybranch.imports.parsers.keywords import index_by_keyword, normalize_keyword
from daybranch.imports.parsers.values import is_storable_rule
from daybranch.tasks.models import RepeatFrom

_ENGLISH_NAMES = parserinfo()
_CANONICAL_WORDS = index_by_keyword(
    {
        "": "and, on, the, of, und, am, y, el, los, las, de",
        "every": "ev, each, jeden, jede, jedes, alle, cada, todos, todas",
        "every day": "daily, everyday, täglich, diariamente",
        "every week": "weekly, wöchentlich, semanalmente",
        "every month": "monthly, monatlich, mensualmente",
        "every 3 month": "quarterly",
        "every year": "yearly, annually, jährlich, anualmente",
        "day": "days, tag, tage, día, días",
        "week": "weeks, woche, wochen, semana, semanas",
        "month": "months, monat, monate, mes, meses",
        "3 month": "quarter, quartal, trimestre",
        "year": "years, jahr, jahre, año, años",
        "mon tue wed thu fri": "weekday, workday, werktag, arbeitstag, wochentag",
        "mon": "montag, lunes",
        "tue": "tues, dienstag, martes",
        "wed": "mittwoch, miércoles",
        "thu": "thur, thurs, donnerstag, jueves",
        "fri": "freitag, viernes",
        "sat": "samstag, sábado",
        "sun": "sonntag, domingo",
        "1": "first",
        "2": "second",
        "3": "third",
        "4": "fourth",
        "-1": "last, letzten, último",
    }
)
_FREQUENCIES = {"day": "DAILY", "week": "WEEKLY", "month": "MONTHLY", "year": "YEARLY"}
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)$")


@dataclass(frozen=True)
class Recurrence:
    rule: str
    repeat_from: RepeatFrom
    next_date: date


def is_recurring(phrase: str) -> bool:
    return _split_words(phrase)[:1] == ["every"]


@lru_cache(maxsize=1024)
def parse_recurrence(phrase: str, today: date) -> Recurrence | None:
    """Returns `None` unless every word of `phrase` is understood."""
    rule = _build_rule(_split_words(phrase)[1:])
    if rule is None or not is_storable_rule(rule, today):
        return None
    next_start = next(iter(rrulestr(rule, dtstart=datetime.combine(today, time.min))))
    repeat_from = RepeatFrom.COMPLETION if "!" in phrase else RepeatFrom.DATE
    return Recurrence(rule, repeat_from, next_start.date())


def _split_words(phrase: str) -> list[str]:
    keywords = [normalize_keyword(word) for word in re.split(r"[\s,]+", phrase)]
    words = [_CANONICAL_WORDS.get(word, _ORDINAL_SUFFIX.sub("", word)) for word in keywords]
    return " ".join(words).split()


def _build_rule(words: list[str]) -> str | None:
    match [_parse_word(word) for word in words]:
        case [str(unit)] if unit in _FREQUENCIES:
            return f"FREQ={_FREQUENCIES[unit]}"
        case ["other", str(unit)] if unit in _FREQUENCIES:
            return f"FREQ={_FREQUENCIES[unit]};INTERVAL=2"
        case [int(day)] | [-1 as day, "day"]:
            return f"FREQ=MONTHLY;BYMONTHDAY={day}"
        case [int(interval), str(unit)] if unit in _FREQUENCIES:
            return f"FREQ={_FREQUENCIES[unit]};INTERVAL={interval}"
        case [int(position), str(name)] if days := _format_weekdays([name]):
            return f"FREQ=MONTHLY;BYDAY={position}{days}"
        case [int(day), str(name)] | [str(name), int(day)] if _ENGLISH_NAMES.month(name):
            return f"FREQ=YEARLY;BYMONTH={_ENGLISH_NAMES.month(name)};BYMONTHDAY={day}"
        case ["other", *_] if days := _format_weekdays(words[1:]):
            return f"FREQ=WEEKLY;INTERVAL=2;BYDAY={days}"
        case _ if days := _format_weekdays(words):
            return f"FREQ=WEEKLY;BYDAY={days}"
    return None


def _parse_word(word: str) -> int | str:
    with suppress(ValueError):
        return int(word)
    return word


def _format_weekdays(names: list[str]) -> str | None:
    indexes = [index for name in names if (index := _ENGLISH_NAMES.weekday(name)) is not None]
    if len(indexes) < len(names):
        return None
    return ",".join(str(weekdays[index]) for index in indexes)
