"""Reads a task list from a spreadsheet, another app or a Daybranch export."""

from contextlib import suppress
from uuid import UUID
from zoneinfo import ZoneInfo

from daybranch.formats.batch import ImportBatch, ParseOptions, build_key
from daybranch.formats.conventions import parse_context_path, unescape_formula
from daybranch.formats.csv import task_csv_vocabulary as vocabulary
from daybranch.formats.csv.dates import DateReader, has_year
from daybranch.formats.csv.repeat_state import read_repeat_state
from daybranch.formats.csv.table import CsvLayout, CsvRow, Table
from daybranch.formats.csv.task_rows import add_unknown_cells, iterate_task_tree
from daybranch.formats.csv.time_entries import is_time_report
from daybranch.formats.errors import NonTaskTableError
from daybranch.formats.items import ParsedTask
from daybranch.formats.keywords import index_by_keyword, normalize_keyword
from daybranch.formats.task_fields import (
    get_local_date,
    mark_task_cancelled,
    read_choice,
    read_integer,
    read_time_zone,
    schedule_task,
    set_task_dates,
    set_task_rule,
)
from daybranch.formats.values import convert_to_instant, drop_midnight, parse_number
from daybranch.schemas.rows import MAX_DURATION_MINUTES

LAYOUT = CsvLayout(vocabulary.ALIASES_BY_COLUMN, required_columns=("title",))

# These tables also have a Subject or Task column.
_ITEM_KINDS_BY_HEADING = index_by_keyword(
    {
        "events": "all day event, ganztägiges ereignis, todo el día",
        "time totals": "time (decimal), zeit (dezimal), tiempo (decimal), hours rounded",
    }
)
DATE_COLUMNS = (
    "due date",
    "start date",
    "defer until",
    "scheduled start",
    "scheduled end",
    "completed at",
    "reminder at",
)


def parse_task_table(table: Table, batch: ImportBatch) -> None:
    for heading in table.header.record.values:
        if item_kind := _ITEM_KINDS_BY_HEADING.get(normalize_keyword(heading)):
            raise NonTaskTableError(f"the column {heading!r} indicates a table of {item_kind}")
    has_due_dates = "due date" in LAYOUT.map_columns(table.header.record.values).values()
    if not has_due_dates and is_time_report(table):
        raise NonTaskTableError("the table is a time report that lacks the start of each entry")
    _add_tasks(table, batch)


def build_keys_by_line(table: Table, options: ParseOptions) -> dict[int, str]:
    """Returns the keys that the rows of another source's `table` have as a plain task CSV."""
    return _add_tasks(table, ImportBatch(options))


def _add_tasks(table: Table, batch: ImportBatch) -> dict[int, str]:
    """Returns the key of each added task by its line number."""
    rows = table.read_rows(LAYOUT)
    dates = DateReader.from_rows(rows, DATE_COLUMNS, batch)
    tree = iterate_task_tree(rows, lambda row: read_task(row, dates, batch), table.name, batch)
    keys_by_line = {}
    for row, task in tree:
        # An id other than a UUID may be a row number, which is not unique across files.
        if source_id := _parse_uuid(row["id"]):
            task.key = str(source_id)
        else:
            task.key, task.fallback_key = _build_content_key(row, task), task.key
        batch.add_item(task)
        keys_by_line[row.line_number] = task.key
    return keys_by_line


def read_task(row: CsvRow, dates: DateReader, batch: ImportBatch) -> ParsedTask:
    """Reads the columns of `LAYOUT`. Other sources map their headings to the same column names."""
    task = ParsedTask(
        key="",
        title=unescape_formula(row["title"]),
        notes=unescape_formula(row["notes"]),
        context_path=parse_context_path(unescape_formula(row["context"])),
        contact_key=row["contact id"] or None,
    )
    zone = read_time_zone(row["time zone"], task, batch)
    _read_dates(row, task, zone, dates)
    _read_block(row, task, zone, dates, batch)
    read_progress(row["percent done"], task, batch)
    _read_completion(row, task, zone, dates, batch)
    _read_options(row, task, batch)
    set_task_rule(task, row["repeat"], zone, batch)
    read_repeat_state(row["repeat state"], task, batch)
    add_unknown_cells(row, task, batch)
    return task


def _parse_uuid(text: str) -> UUID | None:
    with suppress(ValueError):
        return UUID(text)
    return None


def _build_content_key(row: CsvRow, task: ParsedTask) -> str:
    # Spreadsheets reformat absolute dates, and relative dates resolve differently each day.
    due_date = str(task.due_date) if has_year(row["due date"]) else row["due date"]
    return build_key(task.parent_key or "csv", *task.context_path, task.title, due_date, task.notes)


def _read_dates(row: CsvRow, task: ParsedTask, zone: ZoneInfo, dates: DateReader) -> None:
    start = drop_midnight(dates.read(row["start date"], task))
    due = drop_midnight(dates.read(row["due date"], task))
    set_task_dates(task, start, due, zone)
    if defer_until := dates.read(row["defer until"], task):
        task.defer_until_date = get_local_date(defer_until, zone)
    if reminder := dates.read(row["reminder at"], task):
        task.reminder_at = convert_to_instant(reminder, zone)


def _read_block(
    row: CsvRow, task: ParsedTask, zone: ZoneInfo, dates: DateReader, batch: ImportBatch
) -> None:
    start = dates.read(row["scheduled start"], task)
    end = dates.read(row["scheduled end"], task)
    if start:
        schedule_task(task, convert_to_instant(start, zone))
    if start and end and convert_to_instant(end, zone) > convert_to_instant(start, zone):
        task.scheduled_end = convert_to_instant(end, zone)
    elif end:
        batch.report_invalid_value(task, "End", row["scheduled end"])


def read_progress(text: str, task: ParsedTask, batch: ImportBatch) -> None:
    # Outlook and unformatted spreadsheet cells store 50% as 0.5.
    if (fraction := parse_number(text)) and 0 < fraction < 1:
        task.percent_done = round(100 * fraction)
    else:
        percent_text = text.removesuffix("%").strip()
        task.percent_done = read_integer(percent_text, 100, "Progress", task, batch) or 0


def _read_completion(
    row: CsvRow, task: ParsedTask, zone: ZoneInfo, dates: DateReader, batch: ImportBatch
) -> None:
    status, completed_text = row["status"], row["completed at"]
    # A "Done" or "Completed" column contains either a boolean or a date.
    if has_year(status) and not completed_text:
        status, completed_text = "", status
    completed = dates.read(completed_text, task)
    task.completed_at = convert_to_instant(completed, zone) if completed else None
    if normalize_keyword(status) in vocabulary.CANCELLED_STATUSES:
        mark_task_cancelled(task, batch)
        return
    is_done = read_choice(status, vocabulary.IS_DONE_BY_STATUS, "Status", task, batch)
    if is_done is not None:
        task.completed_at = (task.completed_at or batch.options.now) if is_done else None


def _read_options(row: CsvRow, task: ParsedTask, batch: ImportBatch) -> None:
    if priority := read_choice(row["priority"], vocabulary.PRIORITIES, "Priority", task, batch):
        task.priority = priority
    if origin := read_choice(row["repeat from"], vocabulary.REPEAT_ORIGINS, "Repeat", task, batch):
        task.repeat_from = origin
    task.contact_role = read_choice(row["contact role"], vocabulary.ROLES, "Other", task, batch)
    task.is_someday = bool(read_choice(row["someday"], vocabulary.BOOLEANS, "Other", task, batch))
    task.estimated_minutes = read_integer(
        row["estimated minutes"], MAX_DURATION_MINUTES, "Duration", task, batch
    )
    task.reminder_minutes_before = read_integer(
        row["reminder minutes before"], MAX_DURATION_MINUTES, "Reminder", task, batch
    )
