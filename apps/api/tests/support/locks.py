from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import text

from daybranch.changes.locks import lock_users
from tests.support.polling import wait_until

BLOCKED_CONNECTION_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@asynccontextmanager
async def lock_account(session_factory, account):
    """Locks the user for the duration of the block, as a long write of theirs does."""
    async with session_factory.begin() as session:
        await lock_users(session, [UUID(account.id)])
        yield session


async def wait_until_blocked(session_factory, connection_count=1):
    """Waits until at least `connection_count` connections wait for a lock."""

    async def is_blocked():
        async with session_factory() as session:
            return await session.scalar(BLOCKED_CONNECTION_COUNT) >= connection_count

    await wait_until(is_blocked)
