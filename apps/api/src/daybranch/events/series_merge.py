"""Applies a change of a repeating event to the rows that hold its occurrences by now.

The device made the change against `base`. Other devices may since have moved the series or split
rows from it. Such a row inherits each value that was not set on the row itself.
"""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field, replace
from datetime import date, datetime

from daybranch.events.models import Event
from daybranch.events.schedule import Aspect, Schedule
from daybranch.events.series_rows import read_schedule, select_covered_rows
from daybranch.sync.fields import record_timestamps, was_written_after
from daybranch.sync.models import Fields

INHERITED_FIELDS = (
    "title",
    "context_id",
    "contact_id",
    "task_id",
    "location",
    "notes",
    "reminder_minutes_before",
    "deleted_at",
)
INHERITED_PREFIX = "inherited/"
"""Marks the entries of `field_timestamps` that were written through an ancestor."""


@dataclass
class RowWrite:
    fields: Fields = field(default_factory=dict)
    timestamp_keys: list[str] = field(default_factory=list)


class SeriesMerge:
    """Collects the writes of one change. No row is modified before `write_rows`."""

    def __init__(
        self,
        root: Event,
        unseen_rows: list[Event],
        *,
        base: Schedule,
        sent: Schedule,
        updated_at: datetime,
    ) -> None:
        self.writes: defaultdict[Event, RowWrite] = defaultdict(RowWrite)
        self._root = root
        self._base = base
        self._sent = sent
        self._updated_at = updated_at
        self._split_rows = select_covered_rows(unseen_rows, root, base)
        self._repeating_rows = [root, *(row for row in self._split_rows if not row.original_date)]

    def write_rows(self) -> None:
        for row, write in self.writes.items():
            for name, value in write.fields.items():
                setattr(row, name, value)
            record_timestamps(row, write.timestamp_keys, self._updated_at)

    def update_series(self, sent_fields: Fields) -> None:
        """Merges the sent schedule into the root, and it and `sent_fields` into the other rows."""
        fields = {name: sent_fields[name] for name in INHERITED_FIELDS if name in sent_fields}
        aspects = self._sent.list_changed_aspects(self._base)
        winning_aspects = self._claim_names(self._root, aspects, prefix="")
        if not self._split_rows and read_schedule(self._root) == self._base:
            self._set_schedule(self._root, self._sent)
            return
        self._merge_schedule(self._root, winning_aspects)

        overriding_rows = {name: self._find_overriding_rows(name) for name in (*fields, *aspects)}
        for row in self._split_rows:
            names = [name for name, rows in overriding_rows.items() if row not in rows]
            winning_names = self._claim_names(row, names, prefix=INHERITED_PREFIX)
            self.writes[row].fields |= {
                name: value for name, value in fields.items() if name in winning_names
            }
            self._merge_schedule(row, winning_names)

    def split_occurrence(self, new_row: Event, day: date) -> None:
        """Hands the occurrence that `base` has on `day` over to `new_row`."""
        original_date = self._base.get_original_date(day)
        for row in self._split_rows:
            if row.original_date and abs(row.original_date - original_date) <= self._base.tolerance:
                self._make_alias(new_row, row)
                return

        self.writes[new_row].fields["original_date"] = original_date
        for row in self._repeating_rows:
            schedule = read_schedule(row)
            current_date = schedule.translate_date(day, self._base)
            if schedule.find_next_date(current_date) == current_date:
                self._attach_row(new_row, row, *schedule.split_occurrence(current_date))
                return
        # A new rule has dropped the occurrence, so it stays where the device saw it.
        self._attach_row(new_row, self._root, read_schedule(self._root), read_schedule(new_row))

    def split_following(self, new_row: Event, day: date) -> None:
        """Hands the occurrences that `base` has from `day` on over to `new_row`."""
        for row in self._repeating_rows:
            schedule = read_schedule(row)
            first_date = schedule.find_next_date(schedule.translate_date(day, self._base))
            if first_date == schedule.start_date:
                self._make_alias(new_row, row)
                return
            if first_date:
                self._attach_row(new_row, row, *schedule.split_following(first_date))
                return
        self._delete_row(new_row)

    def join_occurrence(self, split_row: Event, day: date) -> None:
        """Undoes `split_occurrence`."""
        if not self._detach_row(split_row):
            return
        for row in self._repeating_rows:
            schedule = read_schedule(row)
            excluded_dates = schedule.excluded_dates - {schedule.translate_date(day, self._base)}
            self._set_schedule(row, replace(schedule, excluded_dates=excluded_dates))

    def join_following(self, split_row: Event, day: date) -> None:
        """Undoes `split_following`."""
        if not self._detach_row(split_row):
            return
        for row in reversed(self._repeating_rows):
            schedule = read_schedule(row)
            split_schedule = read_schedule(split_row)
            if (schedule, split_schedule) == self._sent.split_following(day):
                self._set_schedule(row, replace(self._sent, excluded_dates=schedule.excluded_dates))
                return
            if schedule.start_date < schedule.translate_date(day, self._base):
                self._set_schedule(row, schedule.adopt_end(split_schedule))
                return

    def _find_overriding_rows(self, name: str) -> set[Event]:
        """Returns the rows whose value of `name` comes from an edit of fewer occurrences."""
        edited_rows = {row for row in self._split_rows if _has_own_value(row, name)}
        timestamps = {row.field_timestamps.get(name) for row in edited_rows} - {None}
        key = INHERITED_PREFIX + name
        return edited_rows | {
            row for row in self._split_rows if row.field_timestamps.get(key) in timestamps
        }

    def _claim_names(self, row: Event, names: Collection[str], *, prefix: str) -> list[str]:
        """Returns the `names` that no later change has written, and stamps them."""
        winning_names = [
            name for name in names if not was_written_after(row, prefix + name, self._updated_at)
        ]
        self.writes[row].timestamp_keys += [prefix + name for name in winning_names]
        return winning_names

    def _merge_schedule(self, row: Event, names: Collection[str]) -> None:
        schedule = read_schedule(row)
        if Aspect.HOURS in names:
            schedule = replace(schedule, hours=self._sent.hours)
        if Aspect.DAYS in names:
            schedule = schedule.adopt_days(self._sent)
            if row is self._root:
                schedule = replace(schedule, start_date=self._sent.start_date)
        if Aspect.END in names and schedule.pattern:
            schedule = self._merge_end(row, schedule)
        if schedule.is_empty:
            # The new days begin after this row's end, and a start is always an occurrence.
            schedule, _ = schedule.split_occurrence(schedule.start_date)
        self._set_schedule(row, schedule)

    def _merge_end(self, row: Event, schedule: Schedule) -> Schedule:
        merged_schedule = schedule.adopt_end(self._sent)
        if merged_schedule.is_empty:
            self._delete_row(row)
            return schedule
        is_shortened = (merged_schedule.until or date.max) < (schedule.until or date.max)
        # Only the last row may grow, because each other one ends where the next begins.
        return merged_schedule if is_shortened or row is self._repeating_rows[-1] else schedule

    def _set_schedule(self, row: Event, schedule: Schedule) -> None:
        stored_fields = read_schedule(row).to_fields()
        self.writes[row].fields |= {
            name: value
            for name, value in schedule.to_fields().items()
            if value != stored_fields[name]
        }

    def _attach_row(
        self, row: Event, parent: Event, parent_schedule: Schedule, schedule: Schedule
    ) -> None:
        """Makes `row`, a copy of what the device saw, a copy of `parent` as it is now."""
        self._set_schedule(parent, parent_schedule)
        self.writes[parent].fields["split_ids"] = [*parent.split_ids, row.id]
        if schedule.pattern:
            self.writes[row].fields["split_ids"] = parent.split_ids
        if not any(_has_own_value(row, aspect) for aspect in Aspect):
            self._set_schedule(row, schedule)

        timestamps = dict(row.field_timestamps)
        for name in (*INHERITED_FIELDS, *Aspect):
            key = INHERITED_PREFIX + name
            if timestamp := parent.field_timestamps.get(name, parent.field_timestamps.get(key)):
                timestamps[key] = timestamp
        self.writes[row].fields |= {
            name: getattr(parent, name)
            for name in INHERITED_FIELDS
            if not _has_own_value(row, name)
        }
        # With the parent's age, the copied values lose to an older edit that arrives by an alias.
        self.writes[row].fields |= {"field_timestamps": timestamps, "created_at": parent.created_at}

    def _detach_row(self, row: Event) -> bool:
        """Hands the rows split from `row` to its parents. Returns whether it had a parent."""
        self.writes[row].fields |= {"alias_of_id": None, "split_ids": []}
        parents = [parent for parent in self._repeating_rows if row.id in parent.split_ids]
        for parent in parents:
            split_ids = {*parent.split_ids, *row.split_ids} - {parent.id, row.id}
            self.writes[parent].fields["split_ids"] = sorted(split_ids)
        return bool(parents)

    def _make_alias(self, row: Event, target: Event) -> None:
        self._delete_row(row)
        self.writes[row].fields["alias_of_id"] = target.id

    def _delete_row(self, row: Event) -> None:
        self.writes[row].fields["deleted_at"] = self._updated_at
        self.writes[row].timestamp_keys.append("deleted_at")


def _has_own_value(row: Event, name: str) -> bool:
    # A single occurrence has no `base`, so its times are written as plain fields.
    keys = [name, "start", "recurrence_rule"] if isinstance(name, Aspect) else [name]
    return any(key in row.field_timestamps for key in keys)
