"""Finds the origin of a split row's value from its key in `field_timestamps`.

- `<name>`: an edit of the row itself set the value.
- `inherited/<name>`: an edit of an ancestor set it. The ancestor stores the same timestamp under
  `<name>`.

A name is one of `INHERITED_FIELDS` or a `ScheduleFieldGroup`.
"""

from daybranch.events.series.past_end import get_requested_deleted_at
from daybranch.events.series.schedule import ScheduleFieldGroup
from daybranch.models.base import Fields
from daybranch.models.event import Event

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


def has_own_value(row: Event, name: str) -> bool:
    # A single occurrence has no `base`, so its times are written as plain fields.
    keys = [name, "start", "recurrence_rule"] if isinstance(name, ScheduleFieldGroup) else [name]
    return any(key in row.field_timestamps for key in keys)


def find_overriding_rows(split_rows: list[Event], name: str) -> set[Event]:
    """Returns the `split_rows` whose value of `name` comes from an edit of one of `split_rows`.

    `split_ids` lists siblings as well as children, so it cannot tell whose value a row inherited.
    The timestamp identifies the edit instead. Two edits in one millisecond count as the same.
    """
    edited_rows = {row for row in split_rows if has_own_value(row, name)}
    edit_timestamps = {row.field_timestamps.get(name) for row in edited_rows} - {None}
    inheriting_rows = {
        row
        for row in split_rows
        if row.field_timestamps.get(INHERITED_PREFIX + name) in edit_timestamps
    }
    return edited_rows | inheriting_rows


def build_inherited_fields(row: Event, parent: Event) -> Fields:
    """Returns the values of `parent` that `row` has not set itself, and their timestamps."""
    parent_values = {name: getattr(parent, name) for name in INHERITED_FIELDS}
    parent_values["deleted_at"] = get_requested_deleted_at(parent)
    values = {name: value for name, value in parent_values.items() if not has_own_value(row, name)}

    timestamps = dict(row.field_timestamps)
    for name in (*INHERITED_FIELDS, *ScheduleFieldGroup):
        key = INHERITED_PREFIX + name
        if timestamp := parent.field_timestamps.get(name, parent.field_timestamps.get(key)):
            timestamps[key] = timestamp
    # With the parent's `created_at`, the copied values lose to an older edit sent to an alias.
    return values | {"field_timestamps": timestamps, "created_at": parent.created_at}
