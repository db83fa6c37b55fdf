"""Merges a split, or the undo of one, into the row that now contains the split date.

Each `day` parameter is a date of `merge.base`, which is translated if the series has moved since.
"""

from dataclasses import replace
from datetime import date
from uuid import UUID

from daybranch.events.series.inheritance import (
    INHERITED_FIELDS,
    build_inherited_fields,
    has_own_value,
)
from daybranch.events.series.merge import SeriesMerge
from daybranch.events.series.past_end import get_requested_deleted_at
from daybranch.events.series.rows import read_schedule
from daybranch.events.series.schedule import ONE_DAY, Schedule, ScheduleFieldGroup
from daybranch.models.event import SCHEDULE_FIELDS, Event

_PROMOTED_FIELDS = (
    *INHERITED_FIELDS,
    *SCHEDULE_FIELDS,
    "reminder_at",
    "conflicting_notes",
    "series_id",
    "split_ids",
    "original_date",
    "is_past_end",
    "field_timestamps",
    "created_at",
)


def split_occurrence(merge: SeriesMerge, new_row: Event, day: date) -> None:
    """Excludes `day` from the series and copies that occurrence to `new_row`."""
    original_date = merge.base.get_original_date(day)
    for row in merge.concurrent_rows:
        if row.original_date and abs(row.original_date - original_date) <= merge.base.tolerance:
            _create_alias(merge, new_row, target=row)
            return

    merge.set_fields(new_row, original_date=original_date)
    for row in merge.repeating_rows:
        schedule = read_schedule(row)
        current_date = schedule.translate_date(day, merge.base)
        next_date = schedule.find_next_date(current_date)
        if (next_date or _read_period(merge, row).find_next_date(current_date)) == current_date:
            _attach_row(merge, new_row, row, *schedule.split_occurrence(current_date))
            return
    # The current rule does not select `day`, so `new_row` keeps the times that the device sent.
    _attach_row(merge, new_row, merge.root, read_schedule(merge.root), read_schedule(new_row))


def split_following(merge: SeriesMerge, new_row: Event, day: date) -> None:
    """Ends the row that contains `day` before it, and copies its later occurrences to `new_row`."""
    for row in merge.repeating_rows:
        schedule = read_schedule(row)
        current_date = schedule.translate_date(day, merge.base)
        first_date = schedule.find_next_date(current_date)
        if first_date == schedule.start_date:
            _create_alias(merge, new_row, target=row)
            return
        if first_date:
            _attach_row(merge, new_row, row, *schedule.split_following(first_date))
            return
        period = _read_period(merge, row)
        if first_date := period.find_next_date(current_date):
            # The series now ends before `day`. `new_row` is restored if that end is undone.
            _, later_schedule = period.split_following(first_date)
            remainder = replace(schedule, period_end_date=first_date - ONE_DAY)
            _attach_row(merge, new_row, row, remainder, later_schedule)
            merge.set_fields(new_row, is_past_end=True)
            return
    merge.delete_row(new_row)


def undo_occurrence_split(merge: SeriesMerge, split_row: Event, day: date) -> None:
    """Detaches `split_row` and removes the exclusion of `day`."""
    if not _detach_row(merge, split_row, replacement_ids=split_row.split_ids):
        return
    for row in merge.repeating_rows:
        schedule = read_schedule(row)
        excluded_dates = schedule.excluded_dates - {schedule.translate_date(day, merge.base)}
        merge.set_schedule(row, replace(schedule, excluded_dates=excluded_dates))


def undo_following_split(merge: SeriesMerge, split_row: Event, day: date) -> None:
    """Detaches `split_row` and extends the last row that starts before `day` over its period."""
    if not _detach_row(merge, split_row, replacement_ids=split_row.split_ids):
        return
    for row in reversed(merge.repeating_rows):
        schedule = read_schedule(row)
        if schedule.start_date < schedule.translate_date(day, merge.base):
            # Another device may have added exclusions to `split_row`.
            later_dates = read_schedule(split_row).replace_days(schedule).excluded_dates
            joined_schedule = _join_periods(merge, row, split_row, day)
            excluded_dates = schedule.excluded_dates | later_dates
            merge.set_schedule(row, replace(joined_schedule, excluded_dates=excluded_dates))
            return


def promote_alias(merge: SeriesMerge, split_row: Event, aliases: list[Event]) -> None:
    """Undoes a split that other devices made too: the first of `aliases` replaces `split_row`."""
    successor, *other_aliases = aliases
    merge.set_fields(successor, **{name: getattr(split_row, name) for name in _PROMOTED_FIELDS})
    merge.set_fields(
        successor,
        deleted_at=get_requested_deleted_at(split_row),
        alias_of_id=None,
        alias_ids=[alias.id for alias in other_aliases],
    )
    for alias in other_aliases:
        merge.set_fields(alias, alias_of_id=successor.id)
    _detach_row(merge, split_row, replacement_ids=[successor.id])


def _join_periods(merge: SeriesMerge, row: Event, split_row: Event, day: date) -> Schedule:
    schedule, split_schedule = read_schedule(row), read_schedule(split_row)
    if split_row.is_past_end and not row.is_past_end:
        return replace(schedule, period_end_date=split_schedule.extend_to_period_end().until)
    # `merge.sent` keeps a COUNT, which `replace_end` would convert to UNTIL.
    is_unchanged = (schedule, split_schedule) == merge.sent.split_following(day)
    joined_schedule = merge.sent if is_unchanged else schedule.replace_end(split_schedule)
    return replace(joined_schedule, period_end_date=split_schedule.period_end_date)


def _read_period(merge: SeriesMerge, row: Event) -> Schedule:
    """Returns the schedule of `row`, ignoring an earlier end that `merge.base` does not have."""
    schedule = read_schedule(row)
    if row is merge.repeating_rows[-1]:
        return schedule.replace_end(merge.base)
    return schedule.extend_to_period_end()


def _attach_row(
    merge: SeriesMerge, row: Event, parent: Event, parent_schedule: Schedule, schedule: Schedule
) -> None:
    """Adds `row` to `parent.split_ids`, and replaces its copied values with the current ones."""
    merge.set_schedule(parent, parent_schedule)
    merge.set_fields(parent, split_ids=[*parent.split_ids, row.id])
    merge.set_fields(row, series_id=parent.series_id or parent.id)
    if schedule.pattern:
        merge.set_fields(row, split_ids=parent.split_ids, is_past_end=parent.is_past_end)
    if not any(has_own_value(row, group) for group in ScheduleFieldGroup):
        merge.set_schedule(row, schedule)
    merge.set_fields(row, **build_inherited_fields(row, parent))


def _detach_row(merge: SeriesMerge, row: Event, *, replacement_ids: list[UUID]) -> bool:
    """Replaces `row.id` in each `split_ids` that lists it. Returns whether there was one."""
    merge.set_fields(row, alias_of_id=None, split_ids=[])
    parents = [parent for parent in merge.repeating_rows if row.id in parent.split_ids]
    for parent in parents:
        split_ids = {*parent.split_ids, *replacement_ids} - {parent.id, row.id}
        merge.set_fields(parent, split_ids=sorted(split_ids))
    return bool(parents)


def _create_alias(merge: SeriesMerge, row: Event, *, target: Event) -> None:
    merge.delete_row(row)
    merge.set_fields(row, alias_of_id=target.id)
    merge.set_fields(target, alias_ids=sorted({*target.alias_ids, row.id}))
