"""A recording is the entry of a completion or of a timer run.

Its id is derived from what it records, so several devices can create the same row. `created_at` is
the time of the change that supplied its times; a later write of `end` is the user's correction.
"""

from datetime import datetime

from daybranch.changes.fields import was_written_after
from daybranch.models.diary_entry import DiaryEntry

RECORDING_FIELDS = frozenset({"start", "end", "source", "deleted_at"})
"""The create of a recording sends all of these, and an edit does not."""
TIME_FIELDS = ("start", "end", "is_estimated")


def can_end_earlier(entry: DiaryEntry, end: datetime) -> bool:
    """Returns whether `end` replaces the recorded one: the earliest wins, until a user edits it."""
    is_corrected = was_written_after(entry, "end", entry.created_at)
    return entry.deleted_at is None and not is_corrected and end < entry.end
