"""Reads the dates in CSV cells, however they are spelled."""

import re
import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime, time, timedelta

from dateutil import parser as dateutil_parser

from daybranch.imports.items import ParsedItem
from daybranch.imports.parsers.batch import ImportBatch
from daybranch.imports.parsers.date_words import parse_date_words
from daybranch.imports.parsers.values import get_date, is_storable_date
from daybranch.imports.schemas import ImportWarningCode

_APP_LANGUAGES = ("en", "de", "es")
_MONTH_FIRST_LOCALES = {"en", "en-us", "en-ph", "es-us"}
_SPREADSHEET_EPOCH = datetime.fromisoformat("1899-12-30")
_SERIAL_NUMBER = re.compile(r"[2-7]\d{4}([.,]\d+)?")
_YEAR_FIRST_DATE = re.compile(r"\d{4}([./-])\d\d?\1\d\d?\b")
_YEAR_LAST_DATE = re.compile(r"(?P<first>\d\d?)([./-]) ?(?P<second>\d\d?)\2 ?(\d{4}|\d\d)\b")
_YEARLESS_DATE = re.compile(r"(?P<first>\d\d?)([./])(?P<second>\d\d?)\.?$")
_FULL_YEAR = re.compile(r"\b\d{4}\b")
_TIME_OF_DAY = re.compile(
    r"(?:^|,? )(?:(?:at|um|a las?|@) ?)?"
    r"(?P<time>\d\d?(?::\d\d){0,2} ?[ap]m|\d\d?(?::\d\d){1,2})(?: uhr)?$",
    re.IGNORECASE,
)
_MONTH_COUNT = 12


def split_time_of_day(text: str) -> tuple[str, time | None]:
    """Splits `friday at 4pm` into `friday` and 16:00."""
    if match := _TIME_OF_DAY.search(text):
        with suppress(ValueError):
            return text[: match.start()], dateutil_parser.parse(match["time"]).time()
    return text, None


class DateReader:
    """Reads the dates of one file, which share an order of day and month."""

    def __init__(self, all_texts: Iterable[str], batch: ImportBatch) -> None:
        self._batch = batch
        matches = [match for text in all_texts if (match := _match_numeric_date(text))]
        proves_day_first = any(int(match["first"]) > _MONTH_COUNT for match in matches)
        proves_month_first = any(int(match["second"]) > _MONTH_COUNT for match in matches)
        if proves_day_first != proves_month_first:
            self._is_day_first = proves_day_first
        else:
            uses_dots = any("." in match.group() for match in matches)
            is_month_first_locale = batch.options.locale.lower() in _MONTH_FIRST_LOCALES
            self._is_day_first = uses_dots or not is_month_first_locale

    def read(self, text: str, item: ParsedItem, language: str = "") -> date | None:
        """Returns a date, or a datetime if `text` has a time. Warns about every assumption."""
        if not text:
            return None
        try:
            value, warning_code = self._parse(unicodedata.normalize("NFKC", text), language)
        except (ValueError, OverflowError):
            value, warning_code = None, None
        if not is_storable_date(value):
            self._batch.report_invalid_value(item, "Date", text)
            return None
        if warning_code:
            self._batch.warnings.add(warning_code, item.title, text, get_date(value))
        return value

    def _parse(self, text: str, language: str) -> tuple[date | None, ImportWarningCode | None]:
        with suppress(ValueError):
            return date.fromisoformat(text), None
        with suppress(ValueError):
            return datetime.fromisoformat(text), None
        if _SERIAL_NUMBER.fullmatch(text):
            return _parse_serial_number(text), ImportWarningCode.DATE_INFERRED
        if _YEAR_FIRST_DATE.match(text):
            return _parse_numeric_date(text, is_day_first=False), None
        if match := _match_numeric_date(text):
            return self._parse_day_and_month(match)

        date_text, time_of_day = split_time_of_day(text)
        value = parse_date_words(date_text or "today", language, self._batch.options.today)
        if value and time_of_day is not None:
            value = datetime.combine(value, time_of_day)
        return value, None if _FULL_YEAR.search(text) else ImportWarningCode.DATE_INFERRED

    def _parse_day_and_month(self, match: re.Match[str]) -> tuple[date, ImportWarningCode | None]:
        first, second = int(match["first"]), int(match["second"])
        has_year = match.re is _YEAR_LAST_DATE
        year = match.groups()[-1] if has_year else self._batch.options.today.year
        time_text = match.string[match.end() :].removesuffix(" Uhr")
        value = _parse_numeric_date(
            f"{first}/{second}/{year}{time_text}", is_day_first=self._is_day_first
        )
        if {value.day, value.month} != {first, second}:
            raise ValueError(f"{match.string!r} does not start with a day and a month")
        if first != second and max(first, second) <= _MONTH_COUNT:
            if self._is_day_first:
                return value, ImportWarningCode.DATE_DAY_FIRST
            return value, ImportWarningCode.DATE_MONTH_FIRST
        return value, None if has_year else ImportWarningCode.DATE_INFERRED


def _match_numeric_date(text: str) -> re.Match[str] | None:
    return _YEAR_LAST_DATE.match(text) or _YEARLESS_DATE.match(text)


def _parse_numeric_date(text: str, *, is_day_first: bool) -> date:
    value = dateutil_parser.parse(text, dayfirst=is_day_first)
    # Raises `ValueError` for an offset of 24 hours or more, which dateutil accepts.
    value.utcoffset()
    return value.date() if value.time() == time.min else value


def _parse_serial_number(text: str) -> date:
    offset = timedelta(days=float(text.replace(",", ".")))
    value = _SPREADSHEET_EPOCH + timedelta(minutes=round(offset / timedelta(minutes=1)))
    return value.date() if text.isdigit() else value
