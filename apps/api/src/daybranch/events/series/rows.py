"""Loads the rows split from a change's root that its `base.split_ids` does not list."""

from dataclasses import replace
from datetime import date
from uuid import UUID

from daybranch.changes.row_cache import RowCache
from daybranch.events.series.schedule import Schedule
from daybranch.models.event import SCHEDULE_FIELDS, Event


def read_schedule(event: Event) -> Schedule:
    return Schedule.from_fields({name: getattr(event, name) for name in SCHEDULE_FIELDS})


def _get_original_date(event: Event) -> date:
    """Returns the first date of the period of `event`, minus its `moved_days`."""
    if event.original_date:
        return event.original_date
    schedule = read_schedule(event)
    return schedule.get_original_date(schedule.earliest_date)


def select_rows_in_period(rows: list[Event], root: Event, base: Schedule) -> list[Event]:
    """Returns in date order the `rows` that start within the period of `root` in `base`."""
    period = replace(base, period_start_date=_translate_earliest_date(root, base))

    def is_in_period(row: Event) -> bool:
        if row.original_date:
            return period.contains_original_date(row.original_date)
        return period.contains_date(_translate_earliest_date(row, base))

    return sorted(filter(is_in_period, rows), key=_get_original_date)


def _translate_earliest_date(event: Event, target: Schedule) -> date:
    schedule = read_schedule(event)
    return target.translate_date(schedule.earliest_date, schedule)


async def load_concurrent_rows(rows: RowCache, root: Event, known_ids: list[UUID]) -> list[Event]:
    """Returns the descendants of `root` by `split_ids`, except `known_ids` and their subtrees."""
    # If a known row is an alias, its target counts as known too.
    aliases = await _load_events(rows, set(known_ids) - set(root.split_ids))
    skipped_ids = {root.id, *known_ids, *(row.alias_of_id for row in aliases)}
    concurrent_rows: list[Event] = []
    parents = [root]
    while child_ids := {row_id for row in parents for row_id in row.split_ids} - skipped_ids:
        skipped_ids |= child_ids
        children = await _load_events(rows, child_ids)
        concurrent_rows += children
        # A single occurrence that was given a rule is a separate series.
        parents = [row for row in children if row.original_date is None]
    return concurrent_rows


async def load_aliases(rows: RowCache, target: Event) -> list[Event]:
    candidates = await _load_events(rows, set(target.alias_ids))
    return [row for row in candidates if row.alias_of_id == target.id]


async def _load_events(rows: RowCache, row_ids: set[UUID]) -> list[Event]:
    await rows.load_rows(Event, row_ids)
    lookups = [await rows.look_up_row(Event, row_id) for row_id in sorted(row_ids)]
    return [lookup.visible_row for lookup in lookups if lookup.visible_row]
