from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import CompoundSelect, Select

from daybranch.changes.write_context import WriteContext, run_write
from daybranch.core.errors import UnauthorizedError
from daybranch.db.engine import SessionFactory


async def write_for_each_user(
    session_factory: SessionFactory,
    user_id_query: Select[UUID] | CompoundSelect[UUID],
    apply_write: Callable[[WriteContext], Awaitable[None]],
    *,
    now: datetime,
) -> None:
    """Runs `apply_write` in one transaction per selected user, to keep lock durations short."""
    async with session_factory() as session:
        user_ids = (await session.scalars(user_id_query)).all()

    for user_id in user_ids:
        # `run_write` raises this if the user was deleted after `user_id_query` ran.
        with suppress(UnauthorizedError):
            async with session_factory.begin() as session:
                await run_write(session, user_id, apply_write, now=now)
