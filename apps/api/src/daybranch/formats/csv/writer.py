import csv
from codecs import BOM_UTF8
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from datetime import datetime
from io import StringIO
from typing import NamedTuple, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from daybranch.core.clock import count_clock_minutes
from daybranch.formats.context_paths import ContextPaths
from daybranch.formats.conventions import escape_formula
from daybranch.formats.csv.repeat_state import format_repeat_state
from daybranch.schemas.diary import DiaryEntryRead
from daybranch.schemas.tasks import TaskRead

Row = TypeVar("Row")


class CsvPart(NamedTuple):
    """One batch of the rows of a file."""

    header: bytes
    records: bytes


def render_tasks_csv(tasks: Sequence[TaskRead], paths: ContextPaths, zone: ZoneInfo) -> CsvPart:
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
    return _render_csv(columns, tasks, zone)


def render_diary_csv(
    entries: Sequence[DiaryEntryRead], titles_by_id: Mapping[UUID | None, str], zone: ZoneInfo
) -> CsvPart:
    columns: dict[str, Callable[[DiaryEntryRead], object]] = {
        "start": lambda entry: _format_wall_clock(entry.start, zone),
        "end": lambda entry: _format_wall_clock(entry.end, zone),
        "minutes": lambda entry: count_clock_minutes(entry.start, entry.end),
        "linked task": lambda entry: titles_by_id.get(entry.task_id, entry.task_title),
        "note": lambda entry: entry.note,
        "rating": lambda entry: entry.rating,
        "source": lambda entry: entry.source,
        "progress from": lambda entry: entry.progress_from,
        "progress to": lambda entry: entry.progress_to,
        "task id": lambda entry: entry.task_id,
        "estimated": lambda entry: entry.is_estimated,
    }
    return _render_csv(columns, entries, zone)


def join_csv_parts(parts: Iterable[CsvPart]) -> Iterator[bytes]:
    """Yields the chunks of one file, which has the header of the first part."""
    for index, part in enumerate(parts):
        if index == 0:
            # Excel reads UTF-8 only after a byte order mark.
            yield BOM_UTF8 + part.header
        yield part.records


def _render_csv(
    columns: Mapping[str, Callable[[Row], object]], rows: Iterable[Row], zone: ZoneInfo
) -> CsvPart:
    records = (
        [_format_cell(get_value(row), zone) for get_value in columns.values()] for row in rows
    )
    return CsvPart(_encode_records([columns.keys()]), _encode_records(records))


def _encode_records(records: Iterable[Iterable[str]]) -> bytes:
    output = StringIO()
    # Quoting every cell also prevents formula injection in a spreadsheet that splits at semicolons.
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(records)
    return output.getvalue().encode()


def _format_wall_clock(instant: datetime, zone: ZoneInfo) -> str:
    """Returns "2027-01-12 09:30". Spreadsheets read a time with a UTC offset as text."""
    return instant.astimezone(zone).strftime("%Y-%m-%d %H:%M")


def _format_cell(value: object, zone: ZoneInfo) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.astimezone(zone).isoformat(sep=" ")
        case _:
            return escape_formula(str(value))
