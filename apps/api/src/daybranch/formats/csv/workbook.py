"""Reads the worksheets of an Excel workbook as the text that a CSV file would contain."""

import zlib
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime, time, timedelta
from io import BytesIO
from zipfile import BadZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell import Cell, MergedCell
from openpyxl.utils.escape import unescape

from daybranch.formats.csv.table import Record
from daybranch.formats.decoding import normalize_text
from daybranch.formats.errors import MalformedFileError
from daybranch.formats.limits import check_cell_count, check_item_count

# openpyxl passes on whatever its ZIP reader, its XML parser and its type checks raise.
_PARSE_ERRORS = (
    ArithmeticError,
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)


def read_worksheets(content: bytes) -> dict[str, list[Record]]:
    """Returns the records of each worksheet that is visible and not empty, by its name."""
    try:
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            return {name: records for name, records in _iterate_worksheets(workbook) if records}
    except _PARSE_ERRORS as error:
        raise MalformedFileError(f"the workbook cannot be read: {error!s:.200}") from error


def _iterate_worksheets(workbook: Workbook) -> Iterator[tuple[str, list[Record]]]:
    cell_count = 0
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state != "visible":
            continue
        # Some programs declare a wrong size, at which openpyxl would stop reading.
        worksheet.reset_dimensions()
        records: list[Record] = []
        for line_number, cells in enumerate(worksheet.iter_rows(), start=1):
            cell_count += len(cells) or 1
            check_cell_count(cell_count)
            values = list(map(_format_cell, cells))
            if any(values):
                check_item_count(len(records))
                records.append(Record(line_number, values))
        yield normalize_text(worksheet.title), records


def _format_cell(cell: Cell | MergedCell) -> str:
    match value := cell.value:
        case None:
            return ""
        case str():
            return normalize_text(unescape(value)).strip()
        case datetime() if value.time() == time.min:
            return value.date().isoformat()
        case timedelta():
            minutes, seconds = divmod(round(value.total_seconds()), 60)
            return f"{minutes // 60}:{minutes % 60:02}:{seconds:02}"
        case int() | float() if cell.number_format.endswith("%"):
            return f"{value:.0%}"
        case float() if value.is_integer():
            return str(int(value))
        case _:
            return str(value)
