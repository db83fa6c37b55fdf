"""Merges an edit or a deletion of a repeating row into that row and its concurrent rows."""

from collections.abc import Collection
from dataclasses import replace
from datetime import date

from daybranch.events.series.inheritance import (
    INHERITED_FIELDS,
    INHERITED_PREFIX,
    find_overriding_rows,
)
from daybranch.events.series.merge import SeriesMerge
from daybranch.events.series.rows import read_schedule
from daybranch.events.series.schedule import Schedule, ScheduleFieldGroup
from daybranch.models.base import Fields
from daybranch.models.event import Event


def merge_edit(merge: SeriesMerge, sent_fields: Fields) -> None:
    """Plans the schedule of `merge.root`, and what each concurrent row inherits from the edit."""
    root_schedule = read_schedule(merge.root)
    groups = _list_edited_groups(merge, root_schedule)
    winning_groups = merge.record_winning_fields(merge.root, groups)
    if not merge.concurrent_rows and root_schedule == merge.base:
        period_end_date = merge.sent.translate_period_end(root_schedule)
        merge.set_schedule(merge.root, replace(merge.sent, period_end_date=period_end_date))
        return
    _merge_schedule(merge, merge.root, winning_groups)

    fields = {name: sent_fields[name] for name in INHERITED_FIELDS if name in sent_fields}
    overriding_rows = {
        name: find_overriding_rows(merge.concurrent_rows, name) for name in (*fields, *groups)
    }
    for row in merge.concurrent_rows:
        names = [name for name, rows in overriding_rows.items() if row not in rows]
        winning_names = merge.record_winning_fields(row, names, key_prefix=INHERITED_PREFIX)
        merge.set_fields(row, **{name: fields[name] for name in winning_names if name in fields})
        schedule = _merge_schedule(merge, row, winning_names)
        # A row that overrides the end keeps its end, but is restored once the series includes it.
        if row.is_past_end and ScheduleFieldGroup.END in (*winning_groups, *winning_names):
            is_past_end = merge.root.is_past_end or schedule.replace_end(merge.sent).is_empty
            merge.set_fields(row, is_past_end=is_past_end)


def _list_edited_groups(merge: SeriesMerge, root_schedule: Schedule) -> list[ScheduleFieldGroup]:
    groups = merge.sent.list_changed_groups(merge.base)
    has_same_count = root_schedule.count == merge.base.count == merge.sent.count
    is_count_moved = merge.sent.count and has_same_count and ScheduleFieldGroup.DAYS in groups
    if is_count_moved and any(row.is_past_end for row in merge.concurrent_rows):
        # On other days the same COUNT ends on another date, which may include those rows.
        groups.append(ScheduleFieldGroup.END)
    return groups


def _merge_schedule(merge: SeriesMerge, row: Event, names: Collection[str]) -> Schedule:
    """Copies the field groups in `names` from `merge.sent` to `row`, and returns the result."""
    schedule = read_schedule(row)
    if ScheduleFieldGroup.TIME_OF_DAY in names:
        schedule = replace(schedule, time_of_day=merge.sent.time_of_day)
    if ScheduleFieldGroup.DAYS in names:
        schedule = schedule.replace_days(merge.sent)
        if row is merge.root:
            schedule = replace(schedule, start_date=merge.sent.start_date)
    if ScheduleFieldGroup.END in names and schedule.pattern:
        schedule = _merge_end(merge, row, schedule)
    if schedule.is_empty:
        # `start_date` is an occurrence even if it is after `until`, so it must be excluded.
        schedule, _ = schedule.split_occurrence(schedule.start_date)
    merge.set_schedule(row, schedule)
    return schedule


def _merge_end(merge: SeriesMerge, row: Event, schedule: Schedule) -> Schedule:
    merged_schedule = schedule.replace_end(merge.sent)
    if merged_schedule.is_empty:
        merge.set_fields(row, is_past_end=True)
        return schedule
    if row is merge.repeating_rows[-1]:
        return merged_schedule
    # Every other row is limited to its period, after which the next row starts.
    period = schedule.extend_to_period_end()
    if (merged_schedule.until or date.max) < (period.until or date.max):
        return replace(merged_schedule, period_end_date=period.until)
    return period
