"""The entry point of the parsers: recognizes the format of an upload from its content."""

import re

from daybranch.formats.batch import ImportBatch, ParseOptions
from daybranch.formats.csv import task_csv, ticktick, todoist
from daybranch.formats.csv.table import read_table
from daybranch.formats.decoding import decode_file, normalize_text
from daybranch.formats.errors import (
    EmptyFileError,
    ImportFileError,
    UndecodableNameError,
    UndecodableTextError,
)
from daybranch.formats.ical.reader import parse_icalendar
from daybranch.formats.task_tree import sort_parents_first
from daybranch.formats.vcard.reader import parse_vcards
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.archive import is_archive, read_archive_members
from daybranch.imports.field_limits import apply_field_limits
from daybranch.imports.schemas import ImportFormat

_FIRST_COMPONENT = re.compile(
    r"^[ \t]*(BEGIN:(VCALENDAR|VCARD))[ \t]*$", re.MULTILINE | re.IGNORECASE
)
_CODE_FENCE = re.compile(r"\A```\w*\n(.*)\n```\s*\Z", re.DOTALL)
# Spaces before a folded line are text.
_TRAILING_SPACES = re.compile(r"(?<! ) ++$(?!\n[ \t])", re.MULTILINE)
_MAX_PREAMBLE_LENGTH = 200
_CSV_LAYOUTS = (ticktick.LAYOUT, todoist.LAYOUT, task_csv.LAYOUT)


def parse_upload(
    content: bytes, file_name: str, options: ParseOptions
) -> tuple[ImportFormat, ImportBatch]:
    """Returns items within their field limits, with every task after its parent."""
    batch = ImportBatch(options)
    if is_archive(content):
        import_format = ImportFormat.ARCHIVE
        _parse_archive(content, batch)
    else:
        import_format = _parse_text_file(content, file_name, batch)
    if batch.item_count == 0 and not batch.warnings.to_list():
        raise EmptyFileError("the file contains no tasks, events or contacts")
    batch.tasks = sort_parents_first(batch.tasks, batch.warnings)
    apply_field_limits(batch)
    return import_format, batch


def _parse_archive(content: bytes, batch: ImportBatch) -> None:
    errors = []
    for member_name, member_content in read_archive_members(content, batch.warnings):
        try:
            _parse_text_file(member_content, member_name, batch)
        except UndecodableTextError:
            # A `FILE_SKIPPED` warning would not tell the user to save the file as UTF-8.
            raise
        except ImportFileError as error:
            errors.append(error)
            batch.warnings.add(ImportWarningCode.FILE_SKIPPED, member_name)
    if errors and batch.item_count == 0:
        raise errors[0]


def _parse_text_file(content: bytes, file_name: str, batch: ImportBatch) -> ImportFormat:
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

    layout, rows = read_table(text, _CSV_LAYOUTS)
    if layout is ticktick.LAYOUT:
        ticktick.parse_ticktick_rows(rows, batch)
        return ImportFormat.TICKTICK
    if layout is todoist.LAYOUT:
        if "\N{REPLACEMENT CHARACTER}" in file_name:
            raise UndecodableNameError(f"the project name {file_name!r} is not UTF-8")
        todoist.parse_todoist_rows(rows, normalize_text(file_name), batch)
        return ImportFormat.TODOIST
    task_csv.parse_task_rows(rows, batch)
    return ImportFormat.TASK_CSV
