"""Sets the task fields that every task format has."""

from collections.abc import Mapping
from datetime import date, datetime, timedelta
from typing import TypeVar
from zoneinfo import ZoneInfo

from daybranch.formats.batch import ImportBatch
from daybranch.formats.items import ParsedTask
from daybranch.formats.keywords import normalize_keyword
from daybranch.formats.values import (
    convert_to_instant,
    find_iana_zone,
    get_date,
    is_storable_rule,
    parse_integer,
    parse_number,
)
from daybranch.formats.warning_schemas import ImportWarningCode

DEFAULT_BLOCK_DURATION = timedelta(hours=1)
MAX_BLOCK_DURATION = timedelta(days=1)
FLAGGED_PRIORITY = 2
"""The priority of a task that its source marks with a flag or a star."""

Choice = TypeVar("Choice")


def get_local_date(value: date, zone: ZoneInfo) -> date:
    if isinstance(value, datetime) and value.tzinfo:
        return value.astimezone(zone).date()
    return get_date(value)


def schedule_task(task: ParsedTask, start: datetime, duration: timedelta | None = None) -> None:
    task.scheduled_start = start
    task.scheduled_end = start + (duration or DEFAULT_BLOCK_DURATION)


def set_task_dates(task: ParsedTask, start: date | None, due: date | None, zone: ZoneInfo) -> None:
    """Maps a datetime to `scheduled_start`, and a `start` before `due` to `defer_until_date`."""
    task.due_date = get_local_date(due, zone) if due else None
    if isinstance(start, datetime) and isinstance(due, datetime):
        duration = convert_to_instant(due, zone) - convert_to_instant(start, zone)
        if timedelta(0) < duration <= MAX_BLOCK_DURATION:
            schedule_task(task, convert_to_instant(start, zone), duration)
            return
    if isinstance(due, datetime):
        schedule_task(task, convert_to_instant(due, zone))
    elif isinstance(start, datetime):
        schedule_task(task, convert_to_instant(start, zone))
        return
    if start and get_local_date(start, zone) != task.due_date:
        task.defer_until_date = get_local_date(start, zone)


def set_task_deadline(
    task: ParsedTask, start: date | None, due: date | None, batch: ImportBatch
) -> None:
    """Like `set_task_dates`, for a source whose times are deadlines and so schedule nothing."""
    zone = batch.options.time_zone
    task.defer_until_date = get_local_date(start, zone) if start else None
    task.due_date = get_local_date(due, zone) if due else None
    if isinstance(due, datetime):
        batch.add_detail(
            task, "Due time", f"{convert_to_instant(due, zone).astimezone(zone):%H:%M}"
        )


def set_task_rule(task: ParsedTask, text: str, zone: ZoneInfo, batch: ImportBatch) -> None:
    rule = text.upper().removeprefix("RRULE:")
    start_date = get_local_date(task.due_date or task.scheduled_start or batch.options.now, zone)
    if rule and is_storable_rule(rule, start_date):
        task.recurrence_rule = rule
        task.time_zone = zone.key
    elif rule:
        batch.report_unsupported_rule(task, text)


def mark_task_cancelled(task: ParsedTask, batch: ImportBatch) -> None:
    """Completes `task` and notes the cancellation, which `TaskStatus` cannot represent."""
    task.completed_at = task.completed_at or batch.options.now
    batch.add_detail(task, "Status", batch.translate_label("Cancelled"))
    batch.warnings.add(ImportWarningCode.CANCELLED_TASK, task.title)


def read_choice(
    text: str, choices: Mapping[str, Choice], label: str, task: ParsedTask, batch: ImportBatch
) -> Choice | None:
    """Looks up `text` in `choices` as a keyword or an integer, and reports an unknown value."""
    if not text:
        return None
    keyword = normalize_keyword(text) if parse_number(text) is None else str(parse_integer(text))
    if keyword not in choices and text not in choices:
        batch.report_invalid_value(task, label, text)
    return choices.get(keyword, choices.get(text))


def read_integer(
    text: str, max_value: int, label: str, task: ParsedTask, batch: ImportBatch
) -> int | None:
    """Returns an integer from 0 to `max_value`, and reports any other text."""
    value = parse_integer(text)
    if value is not None and 0 <= value <= max_value:
        return value
    if text:
        batch.report_invalid_value(task, label, text)
    return None


def read_time_zone(name: str, task: ParsedTask, batch: ImportBatch) -> ZoneInfo:
    zone = find_iana_zone(name) if name else batch.options.time_zone
    if zone is None:
        batch.warnings.add(ImportWarningCode.TIME_ZONE_ASSUMED, task.title, name)
    return zone or batch.options.time_zone
