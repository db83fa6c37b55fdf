"""Sends the changes that the app sends for a repeating event, and lists the stored occurrences."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from dateutil.rrule import rrulestr

from tests.support.account import Account

BASE_FIELDS = ("start", "end", "allDay", "timeZone", "recurrenceRule", "movedDays", "splitIds")


def build_times(day, hour=9):
    """Returns the fields of one hour in UTC. `day` is a date in 2027, as MM-DD."""
    return {
        "start": f"2027-{day}T{hour:02}:00:00.000Z",
        "end": f"2027-{day}T{hour + 1:02}:00:00.000Z",
    }


TUESDAYS = build_times("01-12") | {"recurrenceRule": "FREQ=WEEKLY;BYDAY=TU;COUNT=4", "movedDays": 0}
WEDNESDAYS = build_times("01-13") | {
    "recurrenceRule": "FREQ=WEEKLY;BYDAY=WE;COUNT=4",
    "movedDays": 1,
}


@dataclass
class DeviceRow:
    """One device's copy of an event. It pushes each change at once and never pulls."""

    account: Account
    id: str
    fields: dict

    async def update(self, **fields):
        is_repeating = self.fields["recurrenceRule"] is not None
        base = {"base": {name: self.fields[name] for name in BASE_FIELDS}} if is_repeating else {}
        await self.account.update("events", self.id, **fields, **base)
        self.fields = self.fields | {name: fields[name] for name in fields.keys() & self.fields}

    async def split_occurrence(self, day):
        times = build_times(day)
        row = await self._create_copy(**times, recurrenceRule=None, splitIds=[])
        await self._add_split(row, occurrenceExclusions={times["start"]: True})
        return row

    async def split_following(self, day, *, count):
        pattern = self.fields["recurrenceRule"].rpartition(";")[0]
        last_date = date.fromisoformat(f"2027-{day}") - timedelta(days=1)
        row = await self._create_copy(**build_times(day), recurrenceRule=f"{pattern};COUNT={count}")
        await self._add_split(row, recurrenceRule=f"{pattern};UNTIL={last_date:%Y%m%d}")
        return row

    async def undo_split(self, row, **fields):
        split_ids = [row_id for row_id in self.fields["splitIds"] if row_id != row.id]
        await self.update(splitIds=split_ids, **fields)
        await self.account.delete("events", row.id)

    async def _create_copy(self, **fields):
        fields = self.fields | fields
        return DeviceRow(self.account, await self.account.create("events", **fields), fields)

    async def _add_split(self, row, **fields):
        await self.update(splitIds=[*self.fields["splitIds"], row.id], **fields)


async def create_series(account, schedule=TUESDAYS):
    """Creates the series "Standup", and returns the copies of two devices."""
    fields = schedule | {"title": "Standup", "allDay": False, "timeZone": "UTC", "splitIds": []}
    event_id = await account.create("events", **fields)
    return DeviceRow(account, event_id, fields), DeviceRow(account, event_id, fields)


async def list_occurrences(account):
    """Returns each stored occurrence as "MM-DD HH:MM title location notes", in order."""
    events = (await account.pull_rows("events")).values()
    return sorted(
        f"{start:%m-%d %H:%M} {event['title']} {event['location']} {event['notes']}".strip()
        for event in events
        if event["deletedAt"] is None
        for start in _list_starts(event)
    )


def _list_starts(event):
    first_start = datetime.fromisoformat(event["start"]).replace(tzinfo=None)
    rule = event["recurrenceRule"]
    if rule is None:
        return [first_start]
    # The app's UNTIL includes its date, and dateutil reads a date as midnight.
    starts = rrulestr(f"{rule}T235959" if "UNTIL" in rule else rule, dtstart=first_start)
    excluded_dates = {start[:10] for start in event["excludedOccurrenceStarts"]}
    return [start for start in starts if f"{start:%Y-%m-%d}" not in excluded_dates]
