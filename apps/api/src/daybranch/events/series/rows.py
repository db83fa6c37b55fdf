"""The rows that now hold what a device still sees as one repeating event."""

from dataclasses import replace
from datetime import date
from uuid import UUID

from daybranch.changes.row_cache import RowCache
from daybranch.events.series.schedule import Schedule
from daybranch.models.event import SCHEDULE_FIELDS, Event


def read_schedule(event: Event) -> Schedule:
    return Schedule.from_fields({name: getattr(event, name) for name in SCHEDULE_FIELDS})


def _get_original_date(event: Event) -> date:
    """Returns where the period of `event` began before the series was ever moved."""
    if event.original_date:
        return event.original_date
    schedule = read_schedule(event)
    return schedule.get_original_date(schedule.earliest_date)


def select_covered_rows(rows: list[Event], root: Event, base: Schedule) -> list[Event]:
    """Returns in date order the `rows` that hold a part of `root` as `base` describes it."""
    period = replace(base, period_start_date=_translate_earliest_date(root, base))

    def is_covered(row: Event) -> bool:
        if row.original_date:
            return period.covers_original_date(row.original_date)
        return period.covers_date(_translate_earliest_date(row, base))

    return sorted(filter(is_covered, rows), key=_get_original_date)


def _translate_earliest_date(event: Event, target: Schedule) -> date:
    schedule = read_schedule(event)
    return target.translate_date(schedule.earliest_date, schedule)


async def load_unseen_rows(rows: RowCache, root: Event, seen_ids: list[UUID]) -> list[Event]:
    """Returns the rows that `split_ids` leads to from `root`, without passing one in `seen_ids`."""
    # A row that the device split off may have turned out to be an alias of another one.
    aliases = await _load_events(rows, set(seen_ids) - set(root.split_ids))
    skipped_ids = {root.id, *seen_ids, *(row.alias_of_id for row in aliases)}
    unseen_rows: list[Event] = []
    parents = [root]
    while child_ids := {row_id for row in parents for row_id in row.split_ids} - skipped_ids:
        skipped_ids |= child_ids
        children = await _load_events(rows, child_ids)
        unseen_rows += children
        # A single occurrence that was given a rule has become a series of its own.
        parents = [row for row in children if row.original_date is None]
    return unseen_rows


async def load_aliases(rows: RowCache, target: Event) -> list[Event]:
    candidates = await _load_events(rows, set(target.alias_ids))
    return [row for row in candidates if row.alias_of_id == target.id]


async def _load_events(rows: RowCache, row_ids: set[UUID]) -> list[Event]:
    await rows.load_rows(Event, row_ids)
    lookups = [await rows.look_up_row(Event, row_id) for row_id in sorted(row_ids)]
    return [lookup.visible_row for lookup in lookups if lookup.visible_row]
