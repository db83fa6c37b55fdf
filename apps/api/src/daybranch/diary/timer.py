"""Logs each run of the timer exactly once, in whatever order the devices' changes arrive.

A run is identified by its start. It ends at its first stop or at the start of the next run,
whichever is earlier.
"""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from daybranch.changes.fields import MILLISECOND, UNIX_EPOCH, add_default_fields, write_fields
from daybranch.changes.row_cache import RowCache
from daybranch.changes.write_context import WriteContext
from daybranch.diary.recordings import can_end_earlier
from daybranch.diary.task_fields import build_task_fields
from daybranch.models.base import Fields
from daybranch.models.diary_entry import DiaryEntry

TIMER_FIELDS = ("timer_started_at", "timer_task_id", "timer_source_entry_id")
"""The fields of the user that store the current `Run`."""
MIN_DURATION = timedelta(minutes=1)
"""A shorter run that no device has logged was a double tap, or a start that was undone."""
MAX_UNCONFIRMED_DURATION = timedelta(hours=12)
"""A longer run was probably forgotten. The app asks about it; the server logs it as estimated."""
MAX_COPIED_NOTE_LENGTH = 200
"""The text limit does not apply to a run that the server logs, so its note is truncated."""
_USER_ID_BIT_COUNT = 80
_TIME_BIT_COUNT = 48


class Run(NamedTuple):
    start: datetime
    task_id: UUID | None
    source_entry_id: UUID | None


def get_run_entry_id(user_id: UUID, started_at: datetime) -> UUID:
    """Returns `user_id` with its first 48 bits replaced by `started_at`, as the app derives it."""
    time_bits = (started_at - UNIX_EPOCH) // MILLISECOND % (1 << _TIME_BIT_COUNT)
    return UUID(int=time_bits << _USER_ID_BIT_COUNT | user_id.int % (1 << _USER_ID_BIT_COUNT))


class Timer:
    """The runs of `write.user`: the current one is on the user row, the others are entries."""

    def __init__(self, write: WriteContext, rows: RowCache) -> None:
        self._write = write
        self._user = write.user
        self._rows = rows

    async def start_run(self, run: Run, updated_at: datetime) -> bool:
        """Ends the preceding run. Returns whether this run is now the current one, or else logs it.

        A start that has an entry already is the Undo of a stop. It resumes that run, and discards
        a run that began before `updated_at`.
        """
        is_resuming = await self._find_entry(get_run_entry_id(self._user.id, run.start)) is not None
        if not is_resuming:
            await self.end_run_at(run.start)
        next_start = await self.find_next_start(updated_at if is_resuming else run.start)
        if next_start is not None:
            await self._log_run(run, next_start)
        return next_start is None

    async def end_run_at(self, end: datetime) -> None:
        """Ends the run that was the current one at `end`, if there was one."""
        started_at = self._user.timer_started_at
        if started_at is not None and started_at < end:
            run = Run(started_at, self._user.timer_task_id, self._user.timer_source_entry_id)
            await self._log_run(run, end)
            self.clear_current_run(min(end, self._write.now))
            return
        entry = await self._write.session.scalar(
            select(DiaryEntry)
            .where(DiaryEntry.owner_id == self._user.id, DiaryEntry.timer_started_at < end)
            .order_by(DiaryEntry.timer_started_at.desc())
            .limit(1)
        )
        if entry is not None and can_end_earlier(entry, end):
            self._write_times(entry, entry.start, end)

    async def find_next_start(self, after: datetime) -> datetime | None:
        """Returns the first start of a run after `after`. One in the future is a clock error."""
        logged_start = await self._write.session.scalar(
            select(DiaryEntry.timer_started_at)
            .where(DiaryEntry.owner_id == self._user.id, DiaryEntry.timer_started_at > after)
            .order_by(DiaryEntry.timer_started_at)
            .limit(1)
        )
        starts = filter(None, (logged_start, self._user.timer_started_at))
        return min((start for start in starts if after < start <= self._write.now), default=None)

    def clear_current_run(self, updated_at: datetime) -> None:
        write_fields(self._user, dict.fromkeys(TIMER_FIELDS), updated_at)

    async def _find_entry(self, entry_id: UUID) -> DiaryEntry | None:
        return (await self._rows.look_up_row(DiaryEntry, entry_id)).visible_row

    async def _build_source_fields(self, run: Run) -> Fields:
        """Returns the fields that the entry of `run` copies from the entry that it continues."""
        source = await self._find_entry(run.source_entry_id) if run.source_entry_id else None
        if source is None:
            return {}
        note = (
            (source.task_title or source.note).strip().partition("\n")[0][:MAX_COPIED_NOTE_LENGTH]
        )
        return {"context_id": source.context_id, "contact_id": source.contact_id, "note": note}

    async def _log_run(self, run: Run, end: datetime) -> None:
        start = run.start
        entry_id = get_run_entry_id(self._user.id, start)
        lookup = await self._rows.look_up_row(DiaryEntry, entry_id)
        entry = lookup.visible_row
        if not lookup.exists:
            fields = {"id": entry_id, "owner_id": self._user.id, "updated_at": start}
            entry = DiaryEntry(**add_default_fields(DiaryEntry, fields), start=start, end=end)
            write_fields(entry, await self._build_source_fields(run), start)
            task_fields = await build_task_fields(self._write, self._rows, entry, run.task_id)
            write_fields(entry, task_fields | {"timer_started_at": start}, start)
            self._rows.add_row(entry)
        if entry is not None:
            self._write_times(entry, start, end)

    def _write_times(self, entry: DiaryEntry, start: datetime, end: datetime) -> None:
        logged_at = min(end, self._write.now)
        fields: Fields = {
            "start": start,
            "end": end,
            "is_estimated": end - start > MAX_UNCONFIRMED_DURATION,
            "created_at": logged_at,
            # A shorter run is stored as deleted, so that it still ends the run before it.
            "deleted_at": None if end - start >= MIN_DURATION else logged_at,
        }
        write_fields(entry, fields, logged_at)
