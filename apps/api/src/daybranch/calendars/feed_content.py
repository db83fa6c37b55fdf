"""Renders the calendar feed, and identifies its content without rendering it."""

import hashlib
from collections.abc import Iterator
from datetime import datetime, timedelta
from importlib.metadata import version
from itertools import chain

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.exports.rendering import render_batches
from daybranch.exports.snapshot import JsonRows, Snapshot, parse_rows
from daybranch.formats.ical.serialization import CalendarPart, join_calendar_parts
from daybranch.formats.ical.writer import render_feed_events, render_feed_tasks
from daybranch.models.unsynced.calendar_feed import CalendarFeed
from daybranch.models.unsynced.sync_index_entry import SyncIndexEntry
from daybranch.rate_limits.service import RateLimit
from daybranch.schemas.events import EventRead
from daybranch.schemas.sync import TableName
from daybranch.schemas.tasks import TaskRead

REFRESH_INTERVAL = timedelta(hours=1)
# Enough for five devices that poll every 5 minutes without `If-None-Match`.
DOWNLOAD_LIMIT = RateLimit("feed downloads", max_attempts=60, window=timedelta(hours=1))

_TABLE_NAMES = (TableName.USERS, TableName.EVENTS, TableName.TASKS)
_SERVER_VERSION = version("daybranch")


async def get_feed_revision(session: AsyncSession, feed: CalendarFeed) -> str:
    """Returns a hash that changes with each release and each change that the user can see."""
    last_changed_at = await session.scalar(
        select(func.max(SyncIndexEntry.changed_at)).filter_by(user_id=feed.user_id)
    )
    return hashlib.sha256(f"{_SERVER_VERSION} {feed.id} {last_changed_at}".encode()).hexdigest()


async def render_feed(
    session: AsyncSession, snapshot: Snapshot, feed: CalendarFeed, *, now: datetime
) -> Iterator[bytes]:
    """Returns the chunks of the calendar. Iterating blocks, and uses `snapshot` but no session."""
    await snapshot.copy_rows(session, feed.user_id, _TABLE_NAMES, now=now)
    parts = chain(
        render_batches(snapshot, snapshot.iterate_own_events(), _render_events),
        render_batches(snapshot, snapshot.iterate_live_rows(TableName.TASKS), _render_tasks),
    )
    return join_calendar_parts(parts, refresh_interval=REFRESH_INTERVAL)


def _render_events(snapshot: Snapshot, rows: JsonRows) -> CalendarPart:
    events = parse_rows(EventRead, rows)
    return render_feed_events(events, workday_start_minute=snapshot.user.workday_start_minute)


def _render_tasks(snapshot: Snapshot, rows: JsonRows) -> CalendarPart:
    return render_feed_tasks(parse_rows(TaskRead, rows), user_time_zone=snapshot.user.time_zone)
