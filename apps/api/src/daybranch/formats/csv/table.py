"""Finds the header of a CSV file or a worksheet, and reads its rows by column name."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise, zip_longest
from math import isclose
from typing import NamedTuple

from daybranch.formats.keywords import normalize_keyword
from daybranch.formats.values import parse_number

HEADER_SEARCH_ROW_COUNT = 30
_TOTAL_LABELS = {"total", "totals", "sum", "summe", "gesamt", "ergebnis", "suma"}


class Record(NamedTuple):
    """The stripped values of a row that is not empty."""

    line_number: int
    values: list[str]

    @property
    def filled_count(self) -> int:
        return sum(map(bool, self.values))


@dataclass(frozen=True, eq=False)
class CsvLayout:
    """Maps the headings of one source to column names."""

    aliases_by_column: Mapping[str, str]
    """Each column's other headings, comma-separated and in order of preference."""
    required_columns: Sequence[str]
    """The columns that identify the source. `a or b` requires one of the two."""
    excluded_headings: Sequence[str] = ()
    """A table with one of these headings is from another source."""

    @cached_property
    def _keywords_by_column(self) -> dict[str, list[str]]:
        return {
            column: [normalize_keyword(name) for name in (column, *aliases.split(", ")) if name]
            for column, aliases in self.aliases_by_column.items()
        }

    def map_columns(self, headings: Sequence[str]) -> dict[int, str]:
        """Returns the known columns among `headings`, by index."""
        indexes: dict[str, int] = {}
        for index, heading in enumerate(headings):
            indexes.setdefault(normalize_keyword(heading), index)
        columns_by_index = {}
        for column, keywords in self._keywords_by_column.items():
            if keyword := next((keyword for keyword in keywords if keyword in indexes), None):
                columns_by_index[indexes[keyword]] = column
        return columns_by_index

    def count_matches(self, headings: Sequence[str]) -> int:
        """Returns the number of known columns, or 0 if `headings` are not from this source."""
        columns = set(self.map_columns(headings).values())
        if any(columns.isdisjoint(names.split(" or ")) for names in self.required_columns):
            return 0
        excluded_keywords = set(map(normalize_keyword, self.excluded_headings))
        return len(columns) if excluded_keywords.isdisjoint(map(normalize_keyword, headings)) else 0


@dataclass(frozen=True)
class CsvRow:
    line_number: int
    cells: dict[str, str]
    unknown_cells: list[tuple[str, str]]
    """The heading and value of each non-empty cell outside the layout's columns."""

    def __getitem__(self, column: str) -> str:
        return self.cells.get(column, "")

    def format_values(self) -> str:
        values = [*self.cells.values(), *(value for _, value in self.unknown_cells)]
        return ", ".join(filter(None, values))


class Header(NamedTuple):
    layout: CsvLayout
    record: Record
    match_count: int


@dataclass(frozen=True)
class Table:
    name: str
    """The name of the file without its extension, or that of the worksheet."""
    header: Header
    records: Sequence[Record]
    """The records below the header."""

    def read_rows(self, layout: CsvLayout) -> list[CsvRow]:
        headings = self.header.record.values
        columns_by_index = layout.map_columns(headings)
        records = self.records[:-1] if _ends_with_totals(self.records) else self.records
        return [
            _build_row(record, headings, columns_by_index)
            for record in records
            if record.values != headings
        ]


def find_header(records: Sequence[Record], layouts: Sequence[CsvLayout]) -> Header | None:
    """Returns the record and layout with most known columns. A tie goes to the earlier of each."""
    candidates = _iterate_headers(records[:HEADER_SEARCH_ROW_COUNT], layouts)
    return max(candidates, key=lambda header: header.match_count, default=None)


def find_unknown_headings(records: Sequence[Record]) -> list[str]:
    """Returns the headings of a table that matches no layout; `[]` if `records` are no table."""
    candidates = (
        list(filter(None, record.values))
        for record, next_record in pairwise(records[:HEADER_SEARCH_ROW_COUNT])
        if record.filled_count > 1 and len(next_record.values) > 1
    )
    return max(candidates, key=len, default=[])


def _iterate_headers(records: Sequence[Record], layouts: Sequence[CsvLayout]) -> Iterator[Header]:
    max_filled_count = 0
    for record in records:
        # Below a row that is as wide, a single match is a value, such as "Task" in a Type column.
        min_match_count = 2 if max_filled_count >= max(2, record.filled_count) else 1
        for layout in layouts:
            if (match_count := layout.count_matches(record.values)) >= min_match_count:
                yield Header(layout, record, match_count)
        max_filled_count = max(max_filled_count, record.filled_count)


def _ends_with_totals(records: Sequence[Record]) -> bool:
    """Returns whether the last record is labelled as a total and contains a column's sum."""
    if len(records) < 3 or normalize_keyword(records[-1].values[0]) not in _TOTAL_LABELS:
        return False
    for *texts, last_text in zip(*(record.values for record in records), strict=False):
        total = parse_number(last_text)
        if total and isclose(total, sum(filter(None, map(parse_number, texts)))):
            return True
    return False


def _build_row(record: Record, headings: list[str], columns_by_index: dict[int, str]) -> CsvRow:
    row = CsvRow(record.line_number, cells={}, unknown_cells=[])
    for index, (heading, value) in enumerate(zip_longest(headings, record.values, fillvalue="")):
        if index in columns_by_index:
            row.cells[columns_by_index[index]] = value
        elif value:
            row.unknown_cells.append((heading, value))
    return row
