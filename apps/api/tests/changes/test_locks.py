import asyncio
from uuid import UUID

from sqlalchemy import func, select

from daybranch.changes.locks import lock_related_users
from daybranch.changes.write_context import begin_write
from daybranch.core.clock import get_current_time
from daybranch.teams.service import get_team_access, invite_member
from tests.support.polling import wait_until
from tests.support.teams import create_team


async def test_lock_covers_a_user_who_was_invited_during_the_wait(
    account, create_account, session_factory
):
    user_id, team_id = UUID(account.id), UUID(await create_team(account))
    invitee = await create_account()

    async with session_factory() as session, session_factory() as waiting_session:
        waiting_pid = await waiting_session.scalar(select(func.pg_backend_pid()))
        async with begin_write(
            session, user_id, now=get_current_time(), invited_email=invitee.email
        ) as write:
            await invite_member(write, await get_team_access(write, team_id), invitee.email)
        lock_task = asyncio.create_task(
            lock_related_users(waiting_session, user_id, invited_email=None)
        )
        await wait_until(lambda: session.scalar(select(func.pg_blocking_pids(waiting_pid))))
        await session.commit()

        assert UUID(invitee.id) in await lock_task
