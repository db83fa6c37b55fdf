"""Reads a task list from a spreadsheet, another app or a Daybranch export."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from daybranch.formats.batch import ImportBatch, build_key
from daybranch.formats.conventions import parse_context_path, unescape_formula
from daybranch.formats.csv import task_csv_vocabulary as vocabulary
from daybranch.formats.csv.dates import DateReader, has_year
from daybranch.formats.csv.repeat_state import read_repeat_state
from daybranch.formats.csv.table import CsvLayout, CsvRow
from daybranch.formats.csv.task_rows import add_unknown_cells, report_missing_title
from daybranch.formats.items import ParsedTask
from daybranch.formats.keywords import normalize_keyword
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
from daybranch.formats.task_tree import TaskReference, link_parents, sort_parents_first
from daybranch.formats.values import convert_to_instant, parse_number
from daybranch.schemas.rows import MAX_DURATION_MINUTES

LAYOUT = CsvLayout(vocabulary.ALIASES_BY_COLUMN, required_columns=frozenset({"title"}))

_DATE_COLUMNS = (
    "due date",
    "start date",
    "defer until",
    "scheduled start",
    "scheduled end",
    "completed at",
    "reminder at",
)


def parse_task_rows(rows: Sequence[CsvRow], batch: ImportBatch) -> None:
    dates = DateReader((row[column] for row in rows for column in _DATE_COLUMNS), batch)
    rows_by_line: dict[str, CsvRow] = {}
    references = []
    for row in rows:
        if not row["title"]:
            report_missing_title(row, batch)
            continue
        task = _read_task(row, dates, batch)
        rows_by_line[task.key] = row
        references.append(TaskReference(task, row["id"], row["parent id"]))
    link_parents(references, batch.warnings)

    # A task's key depends on its parent's, so it is the line number until the tree is known.
    tasks_by_line = {task.key: task for task, _, _ in references}
    for task in sort_parents_first(list(tasks_by_line.values()), batch.warnings):
        task.parent_key = tasks_by_line[task.parent_key].key if task.parent_key else None
        task.key = _build_task_key(rows_by_line[task.key], task)
        batch.add_item(task)


def _read_task(row: CsvRow, dates: DateReader, batch: ImportBatch) -> ParsedTask:
    task = ParsedTask(
        key=str(row.line_number),
        title=unescape_formula(row["title"]),
        notes=unescape_formula(row["notes"]),
        context_path=parse_context_path(unescape_formula(row["context"])),
        contact_key=row["contact id"] or None,
    )
    zone = read_time_zone(row["time zone"], task, batch)
    _read_dates(row, task, zone, dates)
    _read_block(row, task, zone, dates, batch)
    _read_progress(row["percent done"], task, batch)
    _read_completion(row, task, zone, dates, batch)
    _read_options(row, task, batch)
    set_task_rule(task, row["repeat"], zone, batch)
    read_repeat_state(row["repeat state"], task, batch)
    add_unknown_cells(row, task, batch)
    return task


def _build_task_key(row: CsvRow, task: ParsedTask) -> str:
    # An id other than a UUID may be a row number, which is not unique across files.
    with suppress(ValueError):
        return str(UUID(row["id"]))
    # Spreadsheets reformat absolute dates, and relative dates resolve differently each day.
    due_date = str(task.due_date) if has_year(row["due date"]) else row["due date"]
    return build_key(task.parent_key or "csv", *task.context_path, task.title, due_date, task.notes)


def _drop_midnight(value: date | None) -> date | None:
    """Converts a datetime at 00:00 to a date, because spreadsheets write dates in that form."""
    return value.date() if isinstance(value, datetime) and value.time() == time.min else value


def _read_dates(row: CsvRow, task: ParsedTask, zone: ZoneInfo, dates: DateReader) -> None:
    start = _drop_midnight(dates.read(row["start date"], task))
    due = _drop_midnight(dates.read(row["due date"], task))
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


def _read_progress(text: str, task: ParsedTask, batch: ImportBatch) -> None:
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
