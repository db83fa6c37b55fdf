from uuid import UUID

from sqlalchemy import ColumnElement, delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.calendars.errors import FeedNotFoundError
from daybranch.calendars.feed_tokens import decode_token, encode_token
from daybranch.core.worker_process import run_in_worker_process
from daybranch.formats.ical.writer import render_feed_calendar
from daybranch.models.base import Fields, OwnedModel
from daybranch.models.calendar_feed import CalendarFeed
from daybranch.models.event import Event
from daybranch.models.task import Task
from daybranch.models.user import User
from daybranch.schemas.events import EventRead
from daybranch.schemas.tasks import TaskRead


async def find_token(session: AsyncSession, user_id: UUID, *, secret_key: str) -> str | None:
    feed_id = await session.scalar(select(CalendarFeed.id).filter_by(user_id=user_id))
    return encode_token(feed_id, secret_key) if feed_id else None


async def create_feed(session: AsyncSession, user_id: UUID) -> None:
    """Inserts a feed unless the user has one, so that a repeated request keeps the same token."""
    await session.execute(insert(CalendarFeed).values(user_id=user_id).on_conflict_do_nothing())


async def revoke_feed(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(CalendarFeed).filter_by(user_id=user_id))


async def render_feed(session: AsyncSession, token: str, *, secret_key: str) -> bytes:
    feed_id = decode_token(token, secret_key)
    feed = await session.get(CalendarFeed, feed_id) if feed_id else None
    if feed is None:
        raise FeedNotFoundError
    user = await session.get_one(User, feed.user_id)
    events = await _load_live_rows(session, Event, feed.user_id)
    may_have_block = Task.scheduled_start.is_not(None) | Task.repeat_anchor.is_not(None)
    tasks = await _load_live_rows(session, Task, feed.user_id, may_have_block)
    # Releases the connection during rendering.
    await session.commit()
    return await run_in_worker_process(_render_rows, events, tasks, user.workday_start_minute)


async def _load_live_rows(
    session: AsyncSession, model: type[OwnedModel], user_id: UUID, *filters: ColumnElement[bool]
) -> list[Fields]:
    rows = await session.execute(
        select(model.__table__).where(
            model.build_visibility_filter(literal(user_id)), model.deleted_at.is_(None), *filters
        )
    )
    return [dict(row) for row in rows.mappings()]


def _render_rows(events: list[Fields], tasks: list[Fields], workday_start_minute: int) -> bytes:
    return render_feed_calendar(
        [EventRead.model_validate(event) for event in events],
        [TaskRead.model_validate(task) for task in tasks],
        workday_start_minute=workday_start_minute,
    )
