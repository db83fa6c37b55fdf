"""Applies a change of a repeating event to the rows that hold its occurrences by now.

The device made the change against `base`. Other devices may since have moved the series or split
rows from it. Such a row inherits each value that was not set on the row itself.
"""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field, replace
from datetime import date, datetime
from uuid import UUID

from daybranch.changes.fields import record_timestamps, was_written_after
from daybranch.events.series.inheritance import (
    INHERITED_FIELDS,
    INHERITED_PREFIX,
    build_inherited_fields,
    find_overriding_rows,
    has_own_value,
)
from daybranch.events.series.past_end import get_requested_deleted_at, keep_deleted_past_end
from daybranch.events.series.rows import read_schedule
from daybranch.events.series.schedule import ONE_DAY, Aspect, Schedule
from daybranch.models.base import Fields
from daybranch.models.event import SCHEDULE_FIELDS, Event

_PROMOTED_FIELDS = (
    *INHERITED_FIELDS,
    *SCHEDULE_FIELDS,
    "reminder_at",
    "split_ids",
    "original_date",
    "is_past_end",
    "field_timestamps",
    "created_at",
)


@dataclass
class RowWrite:
    fields: Fields = field(default_factory=dict)
    timestamp_keys: list[str] = field(default_factory=list)


class SeriesMerge:
    """Collects the writes of one change. No row is modified before `write_rows`."""

    def __init__(
        self,
        root: Event,
        split_rows: list[Event],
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
        self._split_rows = split_rows
        """The rows in the change's period that the device has not seen, in date order."""
        self._repeating_rows = [root, *(row for row in self._split_rows if not row.original_date)]

    def write_rows(self) -> None:
        for row, write in self.writes.items():
            with keep_deleted_past_end(row, self._updated_at):
                for name, value in write.fields.items():
                    setattr(row, name, value)
            record_timestamps(row, write.timestamp_keys, self._updated_at)

    def update_series(self, sent_fields: Fields) -> None:
        """Merges the sent schedule into the root, and it and `sent_fields` into the other rows."""
        fields = {name: sent_fields[name] for name in INHERITED_FIELDS if name in sent_fields}
        root_schedule = read_schedule(self._root)
        aspects = self._list_edited_aspects(root_schedule)
        winning_aspects = self._claim_names(self._root, aspects, prefix="")
        if not self._split_rows and root_schedule == self._base:
            period_end_date = self._sent.translate_period_end(root_schedule)
            self._set_schedule(self._root, replace(self._sent, period_end_date=period_end_date))
            return
        self._merge_schedule(self._root, winning_aspects)

        overriding_rows = {
            name: find_overriding_rows(self._split_rows, name) for name in (*fields, *aspects)
        }
        for row in self._split_rows:
            names = [name for name, rows in overriding_rows.items() if row not in rows]
            winning_names = self._claim_names(row, names, prefix=INHERITED_PREFIX)
            self.writes[row].fields |= {
                name: value for name, value in fields.items() if name in winning_names
            }
            schedule = self._merge_schedule(row, winning_names)
            # A row with an end of its own keeps it, but still returns when the series reaches it.
            if row.is_past_end and Aspect.END in (*winning_aspects, *winning_names):
                self.writes[row].fields["is_past_end"] = (
                    self._root.is_past_end or schedule.adopt_end(self._sent).is_empty
                )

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
            next_date = schedule.find_next_date(current_date)
            if (next_date or self._read_period(row).find_next_date(current_date)) == current_date:
                self._attach_row(new_row, row, *schedule.split_occurrence(current_date))
                return
        # A new rule has dropped the occurrence, so it stays where the device saw it.
        self._attach_row(new_row, self._root, read_schedule(self._root), read_schedule(new_row))

    def split_following(self, new_row: Event, day: date) -> None:
        """Hands the occurrences that `base` has from `day` on over to `new_row`."""
        for row in self._repeating_rows:
            schedule = read_schedule(row)
            current_date = schedule.translate_date(day, self._base)
            first_date = schedule.find_next_date(current_date)
            if first_date == schedule.start_date:
                self._make_alias(new_row, row)
                return
            if first_date:
                self._attach_row(new_row, row, *schedule.split_following(first_date))
                return
            period = self._read_period(row)
            if first_date := period.find_next_date(current_date):
                # An earlier end has cut these occurrences off. `new_row` holds them for its undo.
                _, later_schedule = period.split_following(first_date)
                remainder = replace(schedule, period_end_date=first_date - ONE_DAY)
                self._attach_row(new_row, row, remainder, later_schedule)
                self.writes[new_row].fields["is_past_end"] = True
                return
        self._delete_row(new_row)

    def join_occurrence(self, split_row: Event, day: date) -> None:
        """Undoes `split_occurrence`."""
        if not self._detach_row(split_row, replacement_ids=split_row.split_ids):
            return
        for row in self._repeating_rows:
            schedule = read_schedule(row)
            excluded_dates = schedule.excluded_dates - {schedule.translate_date(day, self._base)}
            self._set_schedule(row, replace(schedule, excluded_dates=excluded_dates))

    def join_following(self, split_row: Event, day: date) -> None:
        """Undoes `split_following`."""
        if not self._detach_row(split_row, replacement_ids=split_row.split_ids):
            return
        for row in reversed(self._repeating_rows):
            schedule = read_schedule(row)
            if schedule.start_date < schedule.translate_date(day, self._base):
                # Another device may have taken occurrences out of `split_row` in the meantime.
                later_dates = read_schedule(split_row).adopt_days(schedule).excluded_dates
                joined_schedule = self._join_periods(row, split_row, day)
                excluded_dates = schedule.excluded_dates | later_dates
                self._set_schedule(row, replace(joined_schedule, excluded_dates=excluded_dates))
                return

    def promote_alias(self, split_row: Event, aliases: list[Event]) -> None:
        """Undoes a split that other devices made too: one of their rows replaces `split_row`."""
        successor, *other_aliases = aliases
        fields = {name: getattr(split_row, name) for name in _PROMOTED_FIELDS}
        self.writes[successor].fields = fields | {
            "deleted_at": get_requested_deleted_at(split_row),
            "alias_of_id": None,
            "alias_ids": [alias.id for alias in other_aliases],
        }
        for alias in other_aliases:
            self.writes[alias].fields["alias_of_id"] = successor.id
        self._detach_row(split_row, replacement_ids=[successor.id])

    def _join_periods(self, row: Event, split_row: Event, day: date) -> Schedule:
        schedule, split_schedule = read_schedule(row), read_schedule(split_row)
        if split_row.is_past_end and not row.is_past_end:
            return replace(schedule, period_end_date=split_schedule.extend_to_period_end().until)
        if (schedule, split_schedule) == self._sent.split_following(day):
            joined_schedule = self._sent
        else:
            joined_schedule = schedule.adopt_end(split_schedule)
        return replace(joined_schedule, period_end_date=split_schedule.period_end_date)

    def _read_period(self, row: Event) -> Schedule:
        """Returns the schedule of `row` without an earlier end that the device has not seen."""
        schedule = read_schedule(row)
        if row is self._repeating_rows[-1]:
            return schedule.adopt_end(self._base)
        return schedule.extend_to_period_end()

    def _list_edited_aspects(self, root_schedule: Schedule) -> list[Aspect]:
        aspects = self._sent.list_changed_aspects(self._base)
        has_same_count = root_schedule.count == self._base.count == self._sent.count
        is_count_moved = self._sent.count and has_same_count and Aspect.DAYS in aspects
        if is_count_moved and any(row.is_past_end for row in self._split_rows):
            # On other days the same COUNT ends on another date, which may reach those rows.
            aspects.append(Aspect.END)
        return aspects

    def _claim_names(self, row: Event, names: Collection[str], *, prefix: str) -> list[str]:
        """Returns the `names` that no later change has written, and stamps them."""
        winning_names = [
            name for name in names if not was_written_after(row, prefix + name, self._updated_at)
        ]
        self.writes[row].timestamp_keys += [prefix + name for name in winning_names]
        return winning_names

    def _merge_schedule(self, row: Event, names: Collection[str]) -> Schedule:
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
        return schedule

    def _merge_end(self, row: Event, schedule: Schedule) -> Schedule:
        merged_schedule = schedule.adopt_end(self._sent)
        if merged_schedule.is_empty:
            self.writes[row].fields["is_past_end"] = True
            return schedule
        if row is self._repeating_rows[-1]:
            return merged_schedule
        # Each other row may grow only to the end of its period, where the next one begins.
        period = schedule.extend_to_period_end()
        if (merged_schedule.until or date.max) < (period.until or date.max):
            return replace(merged_schedule, period_end_date=period.until)
        return period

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
            self.writes[row].fields["is_past_end"] = parent.is_past_end
        if not any(has_own_value(row, aspect) for aspect in Aspect):
            self._set_schedule(row, schedule)
        self.writes[row].fields |= build_inherited_fields(row, parent)

    def _detach_row(self, row: Event, *, replacement_ids: list[UUID]) -> bool:
        """Replaces `row` in the `split_ids` of its parents. Returns whether it had a parent."""
        self.writes[row].fields |= {"alias_of_id": None, "split_ids": []}
        parents = [parent for parent in self._repeating_rows if row.id in parent.split_ids]
        for parent in parents:
            split_ids = {*parent.split_ids, *replacement_ids} - {parent.id, row.id}
            self.writes[parent].fields["split_ids"] = sorted(split_ids)
        return bool(parents)

    def _make_alias(self, row: Event, target: Event) -> None:
        self._delete_row(row)
        self.writes[row].fields["alias_of_id"] = target.id
        self.writes[target].fields["alias_ids"] = sorted({*target.alias_ids, row.id})

    def _delete_row(self, row: Event) -> None:
        self.writes[row].fields["deleted_at"] = self._updated_at
        self.writes[row].timestamp_keys.append("deleted_at")
