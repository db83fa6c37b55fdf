"""The inputs and the planned writes of one series merge."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime

from daybranch.changes.fields import record_timestamps, was_written_after
from daybranch.events.series.past_end import keep_deleted_past_end
from daybranch.events.series.rows import read_schedule
from daybranch.events.series.schedule import Schedule
from daybranch.models.base import Fields
from daybranch.models.event import Event


@dataclass
class RowWrite:
    fields: Fields = field(default_factory=dict)
    timestamp_keys: list[str] = field(default_factory=list)


@dataclass
class SeriesMerge:
    """No row is modified before `write_rows`, so a change can be rejected until then."""

    root: Event
    """The row that the change addresses."""
    concurrent_rows: list[Event]
    """The rows split from `root` within the period of `base` that `base` omits, in date order."""
    base: Schedule
    """The schedule of `root` on the device before the change."""
    sent: Schedule
    """The schedule of `root` on the device after the change."""
    updated_at: datetime
    writes: defaultdict[Event, RowWrite] = field(default_factory=lambda: defaultdict(RowWrite))

    @property
    def repeating_rows(self) -> list[Event]:
        """`root` and the concurrent rows that are not single occurrences, in date order."""
        return [self.root, *(row for row in self.concurrent_rows if not row.original_date)]

    def set_fields(self, row: Event, **fields: object) -> None:
        self.writes[row].fields |= fields

    def set_schedule(self, row: Event, schedule: Schedule) -> None:
        """Plans a write of the columns in which `schedule` differs from the stored one."""
        stored_fields = read_schedule(row).to_fields()
        self.writes[row].fields |= {
            name: value
            for name, value in schedule.to_fields().items()
            if value != stored_fields[name]
        }

    def delete_row(self, row: Event) -> None:
        self.set_fields(row, deleted_at=self.updated_at)
        self.writes[row].timestamp_keys.append("deleted_at")

    def record_winning_fields(
        self, row: Event, names: Collection[str], *, key_prefix: str = ""
    ) -> list[str]:
        """Returns the `names` with no timestamp after `updated_at`, and plans that timestamp."""
        winning_names = [
            name for name in names if not was_written_after(row, key_prefix + name, self.updated_at)
        ]
        self.writes[row].timestamp_keys += [key_prefix + name for name in winning_names]
        return winning_names

    def write_rows(self) -> None:
        for row, write in self.writes.items():
            with keep_deleted_past_end(row, self.updated_at):
                for name, value in write.fields.items():
                    setattr(row, name, value)
            record_timestamps(row, write.timestamp_keys, self.updated_at)
