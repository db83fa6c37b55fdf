from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.calendars.errors import FeedNotFoundError
from daybranch.calendars.feed_tokens import decode_token, encode_token
from daybranch.models.unsynced.calendar_feed import CalendarFeed


async def find_token(session: AsyncSession, user_id: UUID, *, secret_key: str) -> str | None:
    feed_id = await session.scalar(select(CalendarFeed.id).filter_by(user_id=user_id))
    return encode_token(feed_id, secret_key) if feed_id else None


async def create_feed(session: AsyncSession, user_id: UUID) -> None:
    """Inserts a feed unless the user has one, so that a repeated request keeps the same token."""
    await session.execute(insert(CalendarFeed).values(user_id=user_id).on_conflict_do_nothing())


async def revoke_feed(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(CalendarFeed).filter_by(user_id=user_id))


async def get_feed(session: AsyncSession, token: str, *, secret_key: str) -> CalendarFeed:
    feed_id = decode_token(token, secret_key)
    feed = await session.get(CalendarFeed, feed_id) if feed_id else None
    if feed is None:
        raise FeedNotFoundError
    return feed
