"""Reads a TickTick backup."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter, ValidationError

from daybranch.formats.batch import ImportBatch, build_key, build_normalized_key
from daybranch.formats.csv.dates import DateReader
from daybranch.formats.csv.table import CsvLayout, CsvRow, Table
from daybranch.formats.csv.task_csv_vocabulary import BOOLEANS
from daybranch.formats.csv.task_rows import add_unknown_cells, report_missing_title
from daybranch.formats.items import ParsedTask
from daybranch.formats.reminders import set_reminder
from daybranch.formats.task_fields import (
    get_local_date,
    mark_task_cancelled,
    read_choice,
    read_time_zone,
    set_task_dates,
    set_task_rule,
)
from daybranch.formats.task_tree import TaskReference, link_parents
from daybranch.formats.values import convert_to_instant, parse_integer

_COLUMNS = (
    "folder_name list_name title kind tags content is_check_list start_date due_date reminder "
    "repeat priority status created_time completed_time order timezone is_all_day is_floating "
    "column_name column_order view_mode task_id parent_id project_kind"
)
LAYOUT = CsvLayout(
    dict.fromkeys(_COLUMNS.split(), ""),
    required_columns=("folder_name", "list_name", "title"),
)

_PRIORITIES = {"5": 1, "3": 2, "1": 3, "0": 4}
_STATUSES = {"0": "open", "1": "done", "2": "done", "-1": "abandoned"}
_DURATION_ADAPTER = TypeAdapter(timedelta)
_OPEN_ITEM_MARKER = "▫"
_DONE_ITEM_MARKER = "▪"


def parse_ticktick_table(table: Table, batch: ImportBatch) -> None:
    rows = table.read_rows(LAYOUT)
    date_columns = ("start_date", "due_date", "created_time", "completed_time")
    dates = DateReader.from_rows(rows, date_columns, batch)
    references = []
    for row in sorted(rows, key=lambda row: parse_integer(row["order"]) or 0):
        if not row["title"] and not row["content"]:
            report_missing_title(row, batch)
            continue
        task = _read_task(row, dates, batch)
        batch.add_item(task)
        _read_content(row["content"], task, batch)
        references.append(TaskReference(task, row["task_id"], row["parent_id"]))
    link_parents(references, batch.warnings)


def _build_task_key(title: str, created_time: str, list_name: str) -> str:
    # `taskId` is a row number, which changes from one backup to the next.
    return build_key("ticktick", list_name, title, created_time)


def _build_checklist_key(build_parent_key: Callable[[str], str], title: str, list_name: str) -> str:
    return build_key(build_parent_key(list_name), title)


def _read_task(row: CsvRow, dates: DateReader, batch: ImportBatch) -> ParsedTask:
    build_key_in_list = partial(_build_task_key, row["title"], row["created_time"])
    task = ParsedTask(
        key=build_key_in_list(row["list_name"]),
        fallback_key=build_normalized_key("ticktick", row["title"], row["created_time"]),
        build_key_in_list=build_key_in_list,
        title=row["title"] or batch.translate_label("Untitled"),
        context_path=(row["folder_name"], row["list_name"], row["column_name"]),
    )
    if priority := read_choice(row["priority"], _PRIORITIES, "Priority", task, batch):
        task.priority = priority
    zone = read_time_zone(row["timezone"], task, batch)
    _read_dates(row, task, zone, dates, batch)
    _read_reminders(row["reminder"], task, zone, batch)
    set_task_rule(task, row["repeat"], zone, batch)

    status = read_choice(row["status"], _STATUSES, "Status", task, batch)
    if status in {"done", "abandoned"}:
        completed = dates.read(row["completed_time"], task)
        task.completed_at = convert_to_instant(completed or batch.options.now, zone)
    if status == "abandoned":
        mark_task_cancelled(task, batch)
    batch.add_detail(task, "Tags", row["tags"])
    add_unknown_cells(row, task, batch)
    return task


def _read_dates(
    row: CsvRow, task: ParsedTask, zone: ZoneInfo, dates: DateReader, batch: ImportBatch
) -> None:
    start = dates.read(row["start_date"], task)
    due = dates.read(row["due_date"], task) or start
    if read_choice(row["is_all_day"], BOOLEANS, "Other", task, batch):
        start = get_local_date(start, zone) if start else None
        due = get_local_date(due, zone) if due else None
    set_task_dates(task, start, due, zone)


def _read_reminders(text: str, task: ParsedTask, zone: ZoneInfo, batch: ImportBatch) -> None:
    offsets: list[timedelta] = []
    for trigger in text.replace(",", " ").split():
        try:
            offsets.append(_DURATION_ADAPTER.validate_python(trigger.removeprefix("TRIGGER:")))
        except ValidationError:
            batch.report_invalid_value(task, "Reminder", trigger)
    set_reminder(task, offsets, task.scheduled_start or task.due_date, zone, batch)


def _read_content(content: str, task: ParsedTask, batch: ImportBatch) -> None:
    """Converts the checklist lines of `content` to subtasks, and the other lines to notes."""
    note_lines = []
    for line in content.split("\n"):
        mark, title = line[:1], line[1:].strip()
        if mark not in {_OPEN_ITEM_MARKER, _DONE_ITEM_MARKER}:
            note_lines.append(line)
        elif title:
            item = _build_checklist_item(title, task)
            if mark == _DONE_ITEM_MARKER:
                item.completed_at = task.completed_at or batch.options.now
            batch.add_item(item)
    task.notes = "\n".join(note_lines).strip()


def _build_checklist_item(title: str, parent: ParsedTask) -> ParsedTask:
    item = ParsedTask(
        key=build_key(parent.key, title),
        fallback_key=build_normalized_key(parent.fallback_key or parent.key, title),
        title=title,
        parent_key=parent.key,
        context_path=parent.context_path,
    )
    if parent.build_key_in_list:
        item.build_key_in_list = partial(_build_checklist_key, parent.build_key_in_list, title)
    return item
