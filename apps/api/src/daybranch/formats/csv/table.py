"""Finds the delimiter and the header of a CSV file, and reads its rows by column name."""

import csv
import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from io import StringIO
from itertools import islice, zip_longest

from daybranch.formats.errors import (
    InvalidQuoteError,
    NonTaskTableError,
    TitleColumnMissingError,
    UnsupportedFormatError,
)
from daybranch.formats.keywords import index_by_keyword, normalize_keyword
from daybranch.formats.limits import check_item_count
from daybranch.schemas.limits import MAX_IMPORT_BYTES

_DELIMITERS = ",;\t|"
_HEADER_SEARCH_LENGTH = 20_000
_HEADER_SEARCH_ROW_COUNT = 30
_SPACES_AFTER_LAST_QUOTE = re.compile(r'((?<!")"(?:"")*|[,;\t|]"") +$', re.MULTILINE)
# The contact and calendar CSVs of Outlook and Google also have a Title, Name or Subject column.
_ITEM_KINDS_BY_HEADING = index_by_keyword(
    {
        "contacts": "middle name, additional name, weitere vornamen, segundo nombre",
        "events": "all day event, ganztägiges ereignis, todo el día",
    }
)

csv.field_size_limit(MAX_IMPORT_BYTES)


@dataclass(frozen=True)
class CsvLayout:
    aliases_by_column: Mapping[str, Sequence[str]]
    """Each column's other headings, in order of preference."""
    required_columns: frozenset[str]

    def match_header(self, headings: Sequence[str]) -> dict[int, str]:
        """Returns the known columns among `headings`, by index."""
        keywords = [normalize_keyword(heading) for heading in headings]
        columns_by_index = {}
        for column, aliases in self.aliases_by_column.items():
            for keyword in map(normalize_keyword, (column, *aliases)):
                if keyword in keywords:
                    columns_by_index[keywords.index(keyword)] = column
                    break
        return columns_by_index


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


@dataclass(frozen=True)
class _Header:
    layout: CsvLayout
    delimiter: str
    line_number: int
    headings: list[str]
    columns_by_index: dict[int, str]

    @property
    def is_complete(self) -> bool:
        return self.layout.required_columns <= set(self.columns_by_index.values())


def read_table(text: str, layouts: Sequence[CsvLayout]) -> tuple[CsvLayout, list[CsvRow]]:
    """Returns the layout that matches most columns, and the non-empty rows below the header."""
    header = _find_header(text, layouts)
    # A trailing space after a closing quote is an error in strict mode.
    lines = islice(StringIO(_SPACES_AFTER_LAST_QUOTE.sub(r"\1", text)), header.line_number, None)
    # A single column has no delimiter, so its commas are text. Decoding has removed every NUL.
    delimiter = header.delimiter if len(header.headings) > 1 else "\x00"
    # Without `strict`, an unclosed quote would merge all following rows into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    rows: list[CsvRow] = []
    line_number = header.line_number + 1
    try:
        for record in reader:
            values = [value.strip() for value in record]
            if any(values) and values != header.headings:
                rows.append(_build_row(values, header, line_number))
                check_item_count(len(rows))
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        raise InvalidQuoteError(
            f"the row on line {line_number} has an unbalanced quotation mark"
        ) from error
    return header.layout, rows


def _find_header(text: str, layouts: Sequence[CsvLayout]) -> _Header:
    candidates = list(_iterate_header_candidates(text[:_HEADER_SEARCH_LENGTH], layouts))
    for candidate in candidates:
        if candidate.line_number == 1:
            _check_task_headings(candidate.headings)
    if complete_headers := [header for header in candidates if header.is_complete]:
        return max(complete_headers, key=lambda header: len(header.columns_by_index))
    if any(header.columns_by_index and len(header.headings) > 1 for header in candidates):
        raise TitleColumnMissingError("the CSV header has no column named title, task or name")
    raise UnsupportedFormatError("the file is not iCalendar, vCard or a CSV with a title column")


def _check_task_headings(headings: Sequence[str]) -> None:
    for heading in headings:
        if item_kind := _ITEM_KINDS_BY_HEADING.get(normalize_keyword(heading)):
            raise NonTaskTableError(f"the column {heading!r} indicates a CSV of {item_kind}")


def _iterate_header_candidates(text: str, layouts: Sequence[CsvLayout]) -> Iterator[_Header]:
    for delimiter in _DELIMITERS:
        reader = csv.reader(StringIO(text), delimiter=delimiter, skipinitialspace=True)
        for record in islice(filter(any, reader), _HEADER_SEARCH_ROW_COUNT):
            headings = [heading.strip() for heading in record]
            for layout in layouts:
                columns_by_index = layout.match_header(headings)
                yield _Header(layout, delimiter, reader.line_num, headings, columns_by_index)


def _build_row(values: list[str], header: _Header, line_number: int) -> CsvRow:
    row = CsvRow(line_number, cells={}, unknown_cells=[])
    for index, (heading, value) in enumerate(zip_longest(header.headings, values, fillvalue="")):
        if index in header.columns_by_index:
            row.cells[header.columns_by_index[index]] = value
        elif value:
            row.unknown_cells.append((heading, value))
    return row
