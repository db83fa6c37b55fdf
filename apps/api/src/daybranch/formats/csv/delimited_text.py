"""Finds the delimiter of a CSV file, and reads the file as a table."""

import csv
import re
from collections.abc import Sequence
from io import StringIO
from itertools import islice

from daybranch.formats.csv.table import (
    HEADER_SEARCH_ROW_COUNT,
    CsvLayout,
    Record,
    Table,
    find_header,
    find_unknown_headings,
)
from daybranch.formats.errors import InvalidQuoteError
from daybranch.formats.limits import check_item_count
from daybranch.schemas.limits import MAX_IMPORT_BYTES

_DELIMITERS = ",;\t|"
_HEADER_SEARCH_LENGTH = 20_000
_SPACES_AFTER_LAST_QUOTE = re.compile(r'((?<!")"(?:"")*|[,;\t|]"") +$', re.MULTILINE)

csv.field_size_limit(MAX_IMPORT_BYTES)


def read_csv_table(text: str, name: str, layouts: Sequence[CsvLayout]) -> Table | None:
    """Returns `None` if no delimiter gives `text` the header of one of `layouts`."""
    candidates = [
        (header, delimiter)
        for delimiter in _DELIMITERS
        if (header := find_header(_read_first_records(text, delimiter), layouts))
    ]
    if not candidates:
        return None
    header, delimiter = max(candidates, key=lambda candidate: candidate[0].match_count)
    # A single column has no delimiter, so its commas are text. Decoding has removed every NUL.
    if len(header.record.values) == 1:
        delimiter = "\x00"
    return Table(name, header, _read_records(text, delimiter, header.record.line_number))


def find_csv_headings(text: str) -> list[str]:
    """Returns the result of `find_unknown_headings` for the delimiter that gives most."""
    candidates = (_read_first_records(text, delimiter) for delimiter in _DELIMITERS)
    return max(map(find_unknown_headings, candidates), key=len)


def _read_first_records(text: str, delimiter: str) -> list[Record]:
    lines = StringIO(text[:_HEADER_SEARCH_LENGTH])
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    return [
        Record(reader.line_num, [value.strip() for value in values])
        for values in islice(filter(any, reader), HEADER_SEARCH_ROW_COUNT)
    ]


def _read_records(text: str, delimiter: str, header_line_number: int) -> list[Record]:
    # A trailing space after a closing quote is an error in strict mode.
    lines = islice(StringIO(_SPACES_AFTER_LAST_QUOTE.sub(r"\1", text)), header_line_number, None)
    # Without `strict`, an unclosed quote would merge all following rows into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    records: list[Record] = []
    line_number = header_line_number + 1
    try:
        for raw_values in reader:
            values = [value.strip() for value in raw_values]
            if any(values):
                records.append(Record(line_number, values))
                check_item_count(len(records))
            line_number = header_line_number + reader.line_num + 1
    except csv.Error as error:
        raise InvalidQuoteError(
            f"the row on line {line_number} has an unbalanced quotation mark"
        ) from error
    return records
