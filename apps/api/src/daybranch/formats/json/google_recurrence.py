"""Builds one repeating task from a Google Tasks series, which is exported as single occurrences."""

import json
from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime, time
from typing import Any

from dateutil.rrule import rrulestr
from pydantic import Field

from daybranch.formats.batch import ImportBatch, build_key
from daybranch.formats.export_model import ExportModel, Text
from daybranch.formats.items import ParsedTask
from daybranch.formats.task_fields import set_task_dates, set_task_rule
from daybranch.formats.values import get_date, is_storable_date


class _Weekly(ExportModel):
    day_of_week: tuple[Text, ...] = ()


class _Interval(ExportModel):
    interval_multiplier: int = 1
    daily: dict[str, Any] | None = None
    weekly: _Weekly | None = None
    monthly: dict[str, Any] | None = None
    yearly: dict[str, Any] | None = None


class _EndCondition(ExportModel):
    date_boundary: datetime | None = None
    instance_number_limit: int | None = None


class _Schedule(ExportModel):
    interval: _Interval = Field(default_factory=_Interval)
    end_condition: _EndCondition = Field(default_factory=_EndCondition)


class Recurrence(ExportModel):
    id: Text
    stopped: bool = False
    schedule: _Schedule = Field(default_factory=_Schedule)

    def is_active(self, today: date) -> bool:
        boundary = self.schedule.end_condition.date_boundary
        return not self.stopped and (boundary is None or boundary.date() > today)


def build_series_task(
    series: Recurrence, occurrences: Sequence[ParsedTask], batch: ImportBatch
) -> ParsedTask:
    """Returns an open task that is due on the first occurrence after the last completed one."""
    by_date = sorted(occurrences, key=lambda task: task.due_date or date.min)
    done_indexes = [index for index, task in enumerate(by_date) if task.completed_at]
    remaining = by_date[max(done_indexes, default=-1) + 1 :]
    template = remaining[0] if remaining else by_date[-1]
    task = replace(
        template,
        key=build_key("google tasks series", series.id),
        completed_at=None,
        details=list(template.details),
    )
    if rule := _format_rule(series.schedule):
        set_task_rule(task, rule, batch.options.time_zone, batch)
    else:
        schedule = series.schedule.model_dump(mode="json", exclude_defaults=True)
        batch.report_unsupported_rule(task, json.dumps(schedule))
    if not remaining:
        _move_to_next_occurrence(task, batch)
    return task


def _format_rule(schedule: _Schedule) -> str | None:
    """Returns `None` for a weekday of the month and for a number of occurrences."""
    interval, end_condition = schedule.interval, schedule.end_condition
    frequencies = interval.model_fields_set - {"interval_multiplier"}
    is_by_weekday = "week" in str(interval.monthly or interval.yearly)
    if len(frequencies) != 1 or is_by_weekday or end_condition.instance_number_limit:
        return None
    parts = [f"FREQ={frequencies.pop().upper()}"]
    if interval.interval_multiplier > 1:
        parts.append(f"INTERVAL={interval.interval_multiplier}")
    if interval.weekly and interval.weekly.day_of_week:
        parts.append(f"BYDAY={','.join(name[:2] for name in interval.weekly.day_of_week)}")
    if end_condition.date_boundary:
        parts.append(f"UNTIL={end_condition.date_boundary:%Y%m%d}")
    return ";".join(parts)


def _move_to_next_occurrence(task: ParsedTask, batch: ImportBatch) -> None:
    """Leaves `task` without a date if its rule is unsupported or has no further occurrence."""
    zone = batch.options.time_zone
    last_date, last_start = task.due_date, task.scheduled_start
    task.due_date = task.scheduled_start = task.scheduled_end = None
    if task.recurrence_rule is None or last_date is None:
        return
    midnight = datetime.combine(last_date, time.min)
    next_midnight = rrulestr(task.recurrence_rule, dtstart=midnight).after(midnight)
    if is_storable_date(next_midnight):
        due = get_date(next_midnight)
        if last_start:
            due = datetime.combine(due, last_start.astimezone(zone).time())
        set_task_dates(task, None, due, zone)
