import csv
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from datetime import datetime, timedelta
from io import StringIO
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from daybranch.formats.context_paths import ContextPaths
from daybranch.formats.conventions import escape_formula
from daybranch.formats.csv.repeat_state import format_repeat_state
from daybranch.schemas.diary import DiaryEntryRead
from daybranch.schemas.tasks import TaskRead

Row = TypeVar("Row")


def render_tasks_csv(tasks: Sequence[TaskRead], paths: ContextPaths, zone: ZoneInfo) -> bytes:
    columns: dict[str, Callable[[TaskRead], object]] = {
        "title": lambda task: task.title,
        "notes": lambda task: task.notes,
        "status": lambda task: task.status,
        "due date": lambda task: task.due_date,
        "priority": lambda task: task.priority,
        "context": lambda task: paths.get(task.context_id),
        "percent done": lambda task: task.percent_done,
        "completed at": lambda task: task.completed_at,
        "scheduled start": lambda task: task.scheduled_start,
        "scheduled end": lambda task: task.scheduled_end,
        "estimated minutes": lambda task: task.estimated_minutes,
        "defer until": lambda task: task.defer_until_date,
        "someday": lambda task: task.is_someday,
        "repeat": lambda task: task.recurrence_rule,
        "repeat from": lambda task: task.repeat_from,
        "repeat state": format_repeat_state,
        "time zone": lambda task: task.time_zone,
        "reminder at": lambda task: task.reminder_at,
        "reminder minutes before": lambda task: task.reminder_minutes_before,
        "contact id": lambda task: task.contact_id,
        "contact role": lambda task: task.contact_role,
        "id": lambda task: task.id,
        "parent id": lambda task: task.parent_id,
    }
    return _render_csv(columns, _iterate_depth_first(tasks), zone)


def render_diary_csv(
    entries: Sequence[DiaryEntryRead], tasks: Sequence[TaskRead], zone: ZoneInfo
) -> bytes:
    titles_by_id: dict[UUID | None, str] = {task.id: task.title for task in tasks}
    columns: dict[str, Callable[[DiaryEntryRead], object]] = {
        "start": lambda entry: entry.start,
        "end": lambda entry: entry.end,
        "minutes": lambda entry: round((entry.end - entry.start) / timedelta(minutes=1)),
        "linked task": lambda entry: titles_by_id.get(entry.task_id, entry.task_title),
        "note": lambda entry: entry.note,
        "rating": lambda entry: entry.rating,
        "source": lambda entry: entry.source,
        "progress from": lambda entry: entry.progress_from,
        "progress to": lambda entry: entry.progress_to,
        "task id": lambda entry: entry.task_id,
    }
    return _render_csv(columns, sorted(entries, key=lambda entry: entry.start), zone)


def _iterate_depth_first(tasks: Sequence[TaskRead]) -> Iterator[TaskRead]:
    """Yields the tasks in the app's manual order, which an import takes from the row order."""
    task_ids = {task.id for task in tasks}
    children_by_id: dict[UUID | None, list[TaskRead]] = defaultdict(list)
    for task in sorted(tasks, key=lambda task: (task.sort_order, task.id), reverse=True):
        children_by_id[task.parent_id if task.parent_id in task_ids else None].append(task)
    stack = children_by_id[None]
    while stack:
        task = stack.pop()
        yield task
        stack += children_by_id[task.id]


def _render_csv(
    columns: Mapping[str, Callable[[Row], object]], rows: Iterable[Row], zone: ZoneInfo
) -> bytes:
    output = StringIO()
    # With every cell quoted, a spreadsheet that splits at semicolons finds no formula either.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(columns)
    for row in rows:
        writer.writerow(_format_cell(get_value(row), zone) for get_value in columns.values())
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _format_cell(value: object, zone: ZoneInfo) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.astimezone(zone).isoformat(sep=" ")
        case _:
            return escape_formula(str(value))
