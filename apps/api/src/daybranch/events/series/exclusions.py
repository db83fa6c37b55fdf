"""Last-write-wins for each excluded occurrence of a repeating event.

A patch writes the occurrences that it names, and each gets its own entry in `field_timestamps`.
A whole list writes every occurrence.
"""

from datetime import datetime

from daybranch.changes.edit import Edit
from daybranch.changes.fields import record_timestamps, was_written_after
from daybranch.models.event import Event
from daybranch.schemas.base import format_instant
from daybranch.schemas.events import MAX_PATCHED_OCCURRENCES

LIST_FIELD = "excluded_occurrence_starts"
PATCH_FIELD = "occurrence_exclusions"
TIMESTAMP_KEY_PREFIX = f"{LIST_FIELD}/"


def merge_excluded_starts(edit: Edit[Event]) -> list[datetime]:
    """Returns the starts that are excluded after `edit`."""
    stored_starts = set(edit.row.excluded_occurrence_starts)
    exclusions: dict[datetime, bool] = dict.fromkeys(edit.get_value(LIST_FIELD), True)
    for start in sorted(stored_starts.symmetric_difference(exclusions)):
        if _has_later_patch(edit, start):
            exclusions[start] = start in stored_starts
    exclusions |= _select_winning_patch(edit)
    return [start for start, is_excluded in exclusions.items() if is_excluded]


def record_patch_timestamps(edit: Edit[Event]) -> None:
    if patch := _select_winning_patch(edit):
        record_timestamps(edit.row, map(get_timestamp_key, patch), edit.updated_at)
        _drop_oldest_timestamps(edit.row)


def _select_winning_patch(edit: Edit[Event]) -> dict[datetime, bool]:
    if was_written_after(edit.row, LIST_FIELD, edit.updated_at):
        return {}
    return {
        start: is_excluded
        for start, is_excluded in edit.fields.get(PATCH_FIELD, {}).items()
        if not _has_later_patch(edit, start)
    }


def _has_later_patch(edit: Edit[Event], start: datetime) -> bool:
    return was_written_after(edit.row, get_timestamp_key(start), edit.updated_at)


def _drop_oldest_timestamps(event: Event) -> None:
    """Bounds the row's size, since a restored occurrence keeps its timestamp."""
    timestamps = event.field_timestamps
    keys = [key for key in timestamps if key.startswith(TIMESTAMP_KEY_PREFIX)]
    oldest_keys = set(sorted(keys, key=lambda key: timestamps[key])[:-MAX_PATCHED_OCCURRENCES])
    event.field_timestamps = {key: timestamps[key] for key in timestamps.keys() - oldest_keys}


def get_timestamp_key(start: datetime) -> str:
    return TIMESTAMP_KEY_PREFIX + format_instant(start)
