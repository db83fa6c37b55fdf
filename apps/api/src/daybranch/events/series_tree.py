"""The rows that now hold what a device still sees as one repeating event."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from daybranch.events.models import SCHEDULE_FIELDS, Event
from daybranch.events.schedule import Schedule
from daybranch.sync.row_cache import RowCache


@dataclass
class SeriesTree:
    root: Event
    children: dict[Event, list[Event]]
    """For each row, parents first, the rows split from it that the device has not seen."""

    def list_single_rows(self) -> list[Event]:
        return [row for row in self.children if self.is_single(row)]

    def list_repeating_rows(self) -> list[Event]:
        """Returns them in the order of the occurrences that they took over."""
        rows = [row for row in self.children if not self.is_single(row)]
        return sorted(rows, key=_get_original_start_date)

    def is_single(self, row: Event) -> bool:
        return row is not self.root and row.original_date is not None


def read_schedule(event: Event) -> Schedule:
    return Schedule.from_fields({name: getattr(event, name) for name in SCHEDULE_FIELDS})


async def load_series_tree(rows: RowCache, root: Event, seen_split_ids: list[UUID]) -> SeriesTree:
    # A row that the device split off may have turned out to be an alias of another one.
    own_rows = await _load_events(rows, sorted(set(seen_split_ids) - set(root.split_ids)))
    skipped_ids = {root.id, *seen_split_ids, *(row.alias_of_id for row in own_rows)}
    tree = SeriesTree(root, children={})
    pending_rows = [root]
    while pending_rows:
        parent = pending_rows.pop()
        # A single occurrence that was given a rule has become a series of its own.
        split_ids = [] if tree.is_single(parent) else parent.split_ids
        child_ids = sorted(set(split_ids) - skipped_ids)
        skipped_ids.update(child_ids)
        tree.children[parent] = await _load_events(rows, child_ids)
        pending_rows += tree.children[parent]
    return tree


async def _load_events(rows: RowCache, row_ids: list[UUID]) -> list[Event]:
    await rows.load_rows(Event, row_ids)
    lookups = [await rows.look_up_row(Event, row_id) for row_id in row_ids]
    return [lookup.visible_row for lookup in lookups if lookup.visible_row]


def _get_original_start_date(event: Event) -> date:
    schedule = read_schedule(event)
    return schedule.get_original_date(schedule.start_date)
