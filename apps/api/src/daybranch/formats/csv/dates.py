"""Parses the dates in CSV cells: ISO, numeric, spreadsheet serial and natural-language formats."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import date, datetime, time, timedelta
from typing import Self

from dateutil import parser as dateutil_parser

from daybranch.formats.batch import ImportBatch
from daybranch.formats.csv.date_words import is_relative_date, parse_date_words
from daybranch.formats.csv.table import CsvRow
from daybranch.formats.csv.time_of_day import parse_time_of_day, split_time_of_day
from daybranch.formats.items import ParsedItem, ParsedTask
from daybranch.formats.values import get_date, is_storable_date
from daybranch.formats.warning_schemas import ImportWarningCode

_MONTH_FIRST_LOCALES = {"en", "en-us", "en-ph", "es-us"}
_SPREADSHEET_EPOCH = datetime.fromisoformat("1899-12-30")
_SERIAL_NUMBER = re.compile(r"[2-7]\d{4}([.,]\d+)?")
_OPTIONAL_WEEKDAY = r"(?i:(mo|tu|we|th|fr|sa|su|di|mi|do|so|lu|ma|ju|vi|sá)[^\W\d]*\.?,? )?"
_YEAR_FIRST_DATE = re.compile(_OPTIONAL_WEEKDAY + r"(?P<date>\d{4}([./-]\d\d?){2})\b")
_DAY_AND_MONTH = _OPTIONAL_WEEKDAY + r"(?P<first>\d\d?)(?P<separator>[./-]) ?(?P<second>\d\d?)"
_YEAR_LAST_DATE = re.compile(_DAY_AND_MONTH + r"(?P=separator) ?(?P<year>\d{4}|\d\d)\b")
# With a hyphen, `3-4` is more often a range than a date.
_YEARLESS_DATE = re.compile(r"(?!.*-)" + _DAY_AND_MONTH + r"\.?(?=,? \d|$)")
_FULL_YEAR = re.compile(r"\b\d{4}\b")
_ZONE_ABBREVIATION = re.compile(r"(?<=:\d\d| [AP]M) \(?(?!GMT)(?P<name>[A-Z]{1,3}T)\)?$")
_MAX_DATE_LENGTH = 100
_MONTH_COUNT = 12

ParsedDate = tuple[date | None, ImportWarningCode | None]
"""The parsed value, and a warning code if parsing required an assumption."""


class DateReader:
    """Reads the dates of one file, which share an order of day and month."""

    def __init__(self, all_texts: Iterable[str], batch: ImportBatch) -> None:
        self._batch = batch
        matches = [match for text in all_texts if (match := _match_day_and_month(text))]
        has_day_first_date = any(int(match["first"]) > _MONTH_COUNT for match in matches)
        has_month_first_date = any(int(match["second"]) > _MONTH_COUNT for match in matches)
        self._is_order_known = has_day_first_date != has_month_first_date
        if self._is_order_known:
            self._is_day_first = has_day_first_date
        else:
            uses_dots = any(match["separator"] == "." for match in matches)
            is_month_first_locale = batch.options.locale.lower() in _MONTH_FIRST_LOCALES
            self._is_day_first = uses_dots or not is_month_first_locale

    @classmethod
    def from_rows(cls, rows: Iterable[CsvRow], columns: Sequence[str], batch: ImportBatch) -> Self:
        return cls((row[column] for row in rows for column in columns), batch)

    def read(self, text: str, item: ParsedItem, language: str = "") -> date | None:
        """Returns a date, or a datetime if `text` has a time. Warns about every assumption."""
        if not text:
            return None
        normalized_text = unicodedata.normalize("NFKC", text[:_MAX_DATE_LENGTH])
        # An abbreviation such as CST is ambiguous between time zones.
        if zone := _ZONE_ABBREVIATION.search(normalized_text):
            self._batch.warnings.add(ImportWarningCode.TIME_ZONE_ASSUMED, item.title, zone["name"])
            normalized_text = normalized_text[: zone.start()]
        try:
            value, warning_code = self._parse_date_and_time(normalized_text, language)
        except (ValueError, OverflowError):
            value, warning_code = None, None
        if not is_storable_date(value):
            self._batch.report_invalid_value(item, "Date", text)
            return None
        if warning_code:
            self._batch.warnings.add(warning_code, item.title, text, get_date(value))
        if warning_code == ImportWarningCode.DATE_INFERRED and isinstance(item, ParsedTask):
            date_text = split_time_of_day(normalized_text)[0].strip() or "today"
            item.has_relative_dates |= is_relative_date(date_text, language)
        return value

    def read_with_time(self, date_text: str, time_text: str, item: ParsedItem) -> date | None:
        """Like `read`, for a source that has the time of day in a column of its own."""
        value = self.read(date_text, item)
        if value is None or not time_text:
            return value
        if (time_of_day := parse_time_of_day(time_text)) is None:
            self._batch.report_invalid_value(item, "Date", f"{date_text} {time_text}")
            return None
        return datetime.combine(get_date(value), time_of_day)

    def _parse_date_and_time(self, text: str, language: str) -> ParsedDate:
        with suppress(ValueError):
            return date.fromisoformat(text), None
        with suppress(ValueError):
            return datetime.fromisoformat(text), None
        if _SERIAL_NUMBER.fullmatch(text):
            return parse_serial_number(text), ImportWarningCode.DATE_INFERRED

        date_text, time_of_day = split_time_of_day(text)
        value, warning_code = self._parse_date(date_text.strip() or "today", language)
        # A spreadsheet may append 00:00 to a plain date.
        if value and time_of_day is not None and time_of_day != time.min:
            value = datetime.combine(value, time_of_day)
        return value, warning_code

    def _parse_date(self, text: str, language: str) -> ParsedDate:
        if match := _YEAR_FIRST_DATE.fullmatch(text):
            year, month, day = map(int, re.split(r"\D", match["date"]))
            return date(year, month, day), None
        if match := _YEAR_LAST_DATE.fullmatch(text):
            return self._parse_day_and_month(match, match["year"])
        if match := _YEARLESS_DATE.fullmatch(text):
            value, warning_code = self._parse_day_and_month(match, self._batch.options.today.year)
            return value, warning_code or ImportWarningCode.DATE_INFERRED
        # `parse_date_words` would silently drop a time and guess the order of day and month.
        if ":" in text or _YEAR_LAST_DATE.search(text):
            return None, None
        value = parse_date_words(text, language, self._batch.options.today)
        return value, None if _FULL_YEAR.search(text) else ImportWarningCode.DATE_INFERRED

    def _parse_day_and_month(self, match: re.Match[str], year: str | int) -> ParsedDate:
        first, second = int(match["first"]), int(match["second"])
        value = dateutil_parser.parse(f"{first}/{second}/{year}", dayfirst=self._is_day_first)
        if {value.day, value.month} != {first, second}:
            return None, None
        if self._is_order_known or first == second or max(first, second) > _MONTH_COUNT:
            return value.date(), None
        if self._is_day_first:
            return value.date(), ImportWarningCode.DATE_DAY_FIRST
        return value.date(), ImportWarningCode.DATE_MONTH_FIRST


def has_year(text: str) -> bool:
    """Returns whether `text` is an absolute date, unlike `tomorrow` and `4 Jan`."""
    return any(pattern.search(text) for pattern in (_FULL_YEAR, _YEAR_LAST_DATE, _SERIAL_NUMBER))


def _match_day_and_month(text: str) -> re.Match[str] | None:
    return _YEAR_LAST_DATE.match(text) or _YEARLESS_DATE.match(text)


def parse_serial_number(text: str) -> date:
    """Converts a spreadsheet's day count to a date, or to a datetime if it has a fraction."""
    offset = timedelta(days=float(text.replace(",", ".")))
    value = _SPREADSHEET_EPOCH + timedelta(minutes=round(offset / timedelta(minutes=1)))
    return value.date() if text.isdigit() else value
