"""The entry point of the parsers: recognizes the format of an upload from its content."""

import re
from collections.abc import Callable, Iterable, Sequence
from pathlib import PurePosixPath
from typing import TypeVar

from daybranch.core.text import truncate_text
from daybranch.formats.batch import ImportBatch, ParseOptions
from daybranch.formats.csv.delimited_text import find_csv_headings, read_csv_table
from daybranch.formats.csv.table import Record, Table, find_header, find_unknown_headings
from daybranch.formats.csv.workbook import read_worksheets
from daybranch.formats.decoding import decode_file, normalize_text
from daybranch.formats.errors import (
    EmptyFileError,
    ImportFileError,
    PartialExportError,
    SpreadsheetFormatError,
    TitleColumnMissingError,
    UndecodableTextError,
    UnsupportedFormatError,
)
from daybranch.formats.ical.reader import parse_icalendar
from daybranch.formats.json.document import is_json, parse_json_object
from daybranch.formats.json.google_tasks import is_google_tasks, parse_google_tasks
from daybranch.formats.json.trello import is_trello_board, parse_trello_board
from daybranch.formats.task_tree import sort_parents_first
from daybranch.formats.todo_txt import is_todo_txt, parse_todo_txt
from daybranch.formats.vcard.reader import parse_vcards
from daybranch.formats.warning_log import MAX_EXCERPT_LENGTH
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.archive import (
    decompress_archive,
    is_archive,
    is_workbook,
    read_archive_members,
)
from daybranch.imports.field_limits import apply_field_limits
from daybranch.imports.schemas import ImportFormat
from daybranch.imports.table_sources import LAYOUTS, parse_table
from daybranch.schemas.sync import TableName

_FIRST_COMPONENT = re.compile(
    r"^[ \t]*(BEGIN:(VCALENDAR|VCARD))[ \t]*$", re.MULTILINE | re.IGNORECASE
)
_CODE_FENCE = re.compile(r"\A```\w*\n(.*)\n```\s*\Z", re.DOTALL)
# Spaces before a folded line are text.
_TRAILING_SPACES = re.compile(r"(?<! ) ++$(?!\n[ \t])", re.MULTILINE)
_MAX_PREAMBLE_LENGTH = 200
# A browser numbers a repeated download.
_DOWNLOAD_SUFFIX = re.compile(r" ?\(\d+\)$")
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
"""Starts an .xls workbook, and an .xlsx workbook that has a password."""
_MAX_REPORTED_HEADINGS = 20

Part = TypeVar("Part")


def parse_upload(
    content: bytes, file_name: str, options: ParseOptions
) -> tuple[ImportFormat, ImportBatch]:
    """Returns items within their field limits, with every task after its parent."""
    batch = ImportBatch(options)
    if is_archive(content) and not is_workbook(content):
        import_format = ImportFormat.ARCHIVE
        _parse_parts(read_archive_members(content, batch), _parse_file, batch)
    else:
        import_format = _parse_file(content, file_name, batch)
    if batch.item_count == 0 and not batch.warnings.to_list():
        raise EmptyFileError("the file contains no tasks, events, contacts or time entries")
    batch.tasks = sort_parents_first(batch.tasks, batch.warnings)
    apply_field_limits(batch)
    return import_format, batch


def _parse_parts(
    named_parts: Iterable[tuple[str, Part]],
    parse_part: Callable[[Part, str, ImportBatch], ImportFormat],
    batch: ImportBatch,
) -> list[ImportFormat]:
    """Parses the members of an archive or the sheets of a workbook, skipping those that fail."""
    formats, errors = [], []
    for name, part in named_parts:
        try:
            formats.append(parse_part(part, name, batch))
        except (UndecodableTextError, PartialExportError):
            # A `FILE_SKIPPED` warning would not tell the user how to get an importable file.
            raise
        except ImportFileError as error:
            errors.append(error)
            batch.warnings.add(ImportWarningCode.FILE_SKIPPED, name)
    if errors and not (formats and batch.item_count):
        raise errors[0]
    return formats


def _parse_file(content: bytes, file_name: str, batch: ImportBatch) -> ImportFormat:
    name = _DOWNLOAD_SUFFIX.sub("", PurePosixPath(normalize_text(file_name)).stem)
    if content.startswith(_OLE_SIGNATURE):
        raise SpreadsheetFormatError("the file is an .xls workbook or has a password")
    if is_workbook(content):
        return _parse_workbook(content, name, batch)

    text = _CODE_FENCE.sub(r"\1", decode_file(content))
    if not text.strip():
        raise EmptyFileError("the file is empty")
    # After a quotation mark, a BEGIN line is the text of a CSV cell.
    preamble = text.lstrip()[:_MAX_PREAMBLE_LENGTH].partition('"')[0]
    if component := _FIRST_COMPONENT.search(preamble):
        text = _TRAILING_SPACES.sub("", text.lstrip()[component.start(1) :])
        if component.group(2).upper() == "VCARD":
            parse_vcards(text, batch)
            return ImportFormat.VCARD
        parse_icalendar(text, batch)
        return ImportFormat.ICALENDAR
    if is_json(text):
        return _parse_json(text, batch)

    table = read_csv_table(text, name, LAYOUTS)
    # A single known heading may be a word in a todo.txt line.
    if (table is None or _has_unclear_header(table)) and is_todo_txt(text, file_name):
        parse_todo_txt(text, name, batch)
        return ImportFormat.TODO_TXT
    if table is None:
        raise _build_unrecognized_error(find_csv_headings(text))
    return parse_table(table, batch)


def _has_unclear_header(table: Table) -> bool:
    return table.header.match_count == 1 and table.header.record.line_number > 1


def _parse_json(text: str, batch: ImportBatch) -> ImportFormat:
    document = parse_json_object(text)
    if is_google_tasks(document):
        parse_google_tasks(document, batch)
        return ImportFormat.GOOGLE_TASKS
    if is_trello_board(document):
        parse_trello_board(document, batch)
        return ImportFormat.TRELLO
    if document.keys() >= {TableName.USERS, TableName.DIARY_ENTRIES}:
        raise PartialExportError("the file is the data.json of an export; import the whole ZIP")
    raise UnsupportedFormatError("the JSON file is neither from Google Tasks nor a Trello board")


def _parse_workbook(content: bytes, name: str, batch: ImportBatch) -> ImportFormat:
    worksheets = read_worksheets(decompress_archive(content, batch))
    if not worksheets:
        raise EmptyFileError("the workbook has no visible values")

    def parse_worksheet(records: list[Record], sheet_name: str, batch: ImportBatch) -> ImportFormat:
        header = find_header(records, LAYOUTS)
        if header is None:
            raise _build_unrecognized_error(find_unknown_headings(records) or records[0].values)
        # A single worksheet is named as the CSV file that it may have been saved from.
        table_name = name if len(worksheets) == 1 else f"{name} {sheet_name}"
        body = records[records.index(header.record) + 1 :]
        return parse_table(Table(table_name, header, body), batch)

    return _parse_parts(worksheets.items(), parse_worksheet, batch)[0]


def _build_unrecognized_error(headings: Sequence[str]) -> ImportFileError:
    if not headings:
        return UnsupportedFormatError("the file is in none of the formats that can be imported")
    found_headings = [
        truncate_text(heading, MAX_EXCERPT_LENGTH) for heading in headings if heading
    ][:_MAX_REPORTED_HEADINGS]
    return TitleColumnMissingError(
        f"the table has no title column; its headings are {', '.join(found_headings)}",
        found_values=found_headings,
    )
