"""Reads the `Tasks.json` of Google Takeout."""

from collections import defaultdict
from datetime import date, datetime
from typing import Any

from daybranch.formats.batch import ImportBatch, build_key
from daybranch.formats.csv.dates import DateReader
from daybranch.formats.export_model import ExportModel, Keyword, Text
from daybranch.formats.items import ParsedTask
from daybranch.formats.json.document import validate_document
from daybranch.formats.json.google_recurrence import Recurrence, build_series_task
from daybranch.formats.task_fields import FLAGGED_PRIORITY, set_task_dates
from daybranch.formats.values import convert_to_instant, drop_midnight


class _ScheduledTime(ExportModel):
    start: Text = ""
    current: bool = False


class _Link(ExportModel):
    link: Text = ""


class _Task(ExportModel):
    id: Text = ""
    parent: Text = ""
    title: Text = ""
    notes: Text = ""
    status: Keyword = ""
    due: Text = ""
    scheduled_time: tuple[_ScheduledTime, ...] = ()
    completed: Text = ""
    deleted: bool = False
    starred: bool = False
    links: tuple[_Link, ...] = ()
    task_recurrence_id: Text = ""


class _TaskList(ExportModel):
    title: Text = ""
    items: tuple[_Task, ...] = ()
    recurrences: tuple[Recurrence, ...] = ()


class _Takeout(ExportModel):
    items: tuple[_TaskList, ...] = ()


def is_google_tasks(document: dict[str, Any]) -> bool:
    return document.get("kind") == "tasks#taskLists"


def parse_google_tasks(document: dict[str, Any], batch: ImportBatch) -> None:
    dates = DateReader((), batch)
    for task_list in validate_document(_Takeout, document).items:
        _add_task_list(task_list, dates, batch)


def _add_task_list(task_list: _TaskList, dates: DateReader, batch: ImportBatch) -> None:
    """Adds each task, except that the open occurrences of a series become one repeating task."""
    today = batch.options.today
    series_by_id = {
        series.id: series for series in task_list.recurrences if series.is_active(today)
    }
    occurrences_by_series: dict[str, list[ParsedTask]] = defaultdict(list)
    for item in task_list.items:
        # Google Tasks stores a row that was added and left blank.
        if item.deleted or not (item.title or item.notes):
            continue
        task = _read_task(item, task_list.title, dates, batch)
        is_occurrence = item.task_recurrence_id in series_by_id
        if is_occurrence:
            occurrences_by_series[item.task_recurrence_id].append(task)
        if task.completed_at or not is_occurrence:
            batch.add_item(task)
    for series_id, occurrences in occurrences_by_series.items():
        batch.add_item(build_series_task(series_by_id[series_id], occurrences, batch))


def _read_task(item: _Task, list_name: str, dates: DateReader, batch: ImportBatch) -> ParsedTask:
    zone = batch.options.time_zone
    task = ParsedTask(
        key=build_key("google tasks", item.id or item.title),
        parent_key=build_key("google tasks", item.parent) if item.parent else None,
        title=item.title or batch.translate_label("Untitled"),
        notes=item.notes,
        context_path=(list_name,),
    )
    start = next((entry.start for entry in item.scheduled_time if entry.current), "")
    # A date without a time is midnight: local in `scheduled_time`, and in UTC in `due`.
    due = dates.read(start, task) if start else drop_midnight(dates.read(item.due, task))
    if isinstance(due, datetime):
        due = drop_midnight(convert_to_instant(due, zone).astimezone(zone))
    set_task_dates(task, None, due, zone)
    if task.scheduled_start:
        # Google Tasks notifies at a task's time.
        task.reminder_minutes_before = 0
    if item.status == "completed":
        completed: date = dates.read(item.completed, task) or batch.options.now
        task.completed_at = convert_to_instant(completed, zone)
    if item.starred:
        task.priority = FLAGGED_PRIORITY
    for link in item.links:
        batch.add_detail(task, "Link", link.link)
    return task
