import asyncio
from uuid import UUID

import pytest
from sqlalchemy import event, func, select, text
from sqlalchemy.orm import Session

from daybranch.changes.cascades import purge_matching_rows
from daybranch.changes.fields import write_fields
from daybranch.changes.locks import lock_related_users
from daybranch.changes.write_context import begin_write, run_write
from daybranch.core.clock import get_current_time
from daybranch.messages.service import send_message
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.message import MessageKind
from daybranch.models.task import Task
from daybranch.teams.service import get_team_access, invite_member
from tests.support.changes import build_create, build_instant
from tests.support.files import upload_version
from tests.support.locks import lock_account, wait_until_blocked
from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.teams import create_team, list_message_types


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


async def test_a_private_edit_does_not_wait_for_a_teammate(account, teammate, session_factory):
    async with lock_account(session_factory, teammate):
        assert await account.push(build_create("tasks")) == []


async def test_an_upload_does_not_wait_for_a_teammate(account, teammate, session_factory):
    async with lock_account(session_factory, teammate):
        assert (await upload_version(account)).status_code == 200


async def test_an_import_does_not_wait_for_a_teammate(account, teammate, session_factory):
    async with lock_account(session_factory, teammate):
        response = await account.client.post("/imports", files={"file": b"title\nSand"})

    assert response.status_code == 200


async def test_an_assignment_does_not_wait_for_a_third_teammate(
    account, create_account, session_factory
):
    assignee, other_member = await create_account(), await create_account()
    await create_team(account, assignee, other_member)

    async with lock_account(session_factory, other_member):
        assert await account.push(build_create("tasks", assigneeId=assignee.id)) == []


async def test_a_waiting_team_change_does_not_block_a_private_edit(
    account, create_account, session_factory
):
    editor, importer = await create_account(id=UUID(int=1)), await create_account(id=UUID(int=2))
    team_id = await create_team(account, editor, importer)

    async with lock_account(session_factory, importer):
        rename_task = asyncio.create_task(
            account.client.patch(f"/teams/{team_id}", json={"name": "Workshop"})
        )
        await wait_until_blocked(session_factory)
        await editor.create("tasks")

    assert (await rename_task).status_code == 200


async def test_an_assignment_waits_for_the_assignee_and_sends_one_message(
    account, teammate, session_factory
):
    async with lock_account(session_factory, teammate):
        push_task = asyncio.create_task(account.create("tasks", assigneeId=teammate.id))
        await wait_until_blocked(session_factory)

    assert await list_message_types(teammate, await push_task) == ["task_assigned"]


async def test_an_unassignment_waits_for_the_former_assignee(account, teammate, session_factory):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    cursor = await teammate.pull_cursor()

    async with lock_account(session_factory, teammate):
        push_task = asyncio.create_task(account.update("tasks", task_id, assigneeId=None))
        await wait_until_blocked(session_factory)
    await push_task

    assert await teammate.pull_removed_ids(cursor) == {task_id}


async def test_a_repeated_attempt_merges_with_the_edit_that_it_waited_for(
    account, teammate, session_factory
):
    task_id = await account.create(
        "tasks", assigneeId=teammate.id, updatedAt=build_instant(hours=-2)
    )

    async with lock_account(session_factory, teammate) as session:
        push_task = asyncio.create_task(
            account.update("tasks", task_id, percentDone=10, updatedAt=build_instant(hours=-1))
        )
        await wait_until_blocked(session_factory)
        task = await session.get_one(Task, UUID(task_id))
        write_fields(task, {"percent_done": 80}, get_current_time())
    await push_task

    assert (await account.pull_row("tasks", task_id))["percentDone"] == 80


async def test_a_write_that_conflicts_with_a_teammates_is_repeated(
    account, teammate, session_factory
):
    entry_id = UUID(await teammate.create("diaryEntries"))

    async def purge_entry(write):
        await purge_matching_rows(write, DiaryEntry, DiaryEntry.id == entry_id)

    async def edit_entry_during_its_purge(write):
        entry = await write.session.scalar(select(DiaryEntry).filter_by(id=entry_id))
        if entry is not None:
            async with session_factory.begin() as session:
                await run_write(session, UUID(teammate.id), purge_entry, now=write.now)
            entry.note = "Edited"
        return entry

    async with session_factory.begin() as session:
        entry = await run_write(
            session, UUID(account.id), edit_entry_during_its_purge, now=get_current_time()
        )

    assert entry is None


async def test_a_row_reaches_a_viewer_outside_the_writers_teams(
    account, create_account, session_factory
):
    recipient = await create_account()

    async def notify_recipient(write):
        send_message(write, UUID(recipient.id), MessageKind.COMMENT)

    async with session_factory.begin() as session:
        await run_write(session, UUID(account.id), notify_recipient, now=get_current_time())

    assert len(await recipient.pull_rows("messages")) == 1


async def test_a_team_write_reaches_a_viewer_outside_the_writers_teams(
    account, create_account, session_factory
):
    recipient = await create_account()

    async with (
        session_factory.begin() as session,
        begin_write(session, UUID(account.id), now=get_current_time()) as write,
    ):
        send_message(write, UUID(recipient.id), MessageKind.COMMENT)

    assert len(await recipient.pull_rows("messages")) == 1


@pytest.fixture
def short_lock_timeout():
    def set_lock_timeout(_session, _transaction, connection):
        connection.execute(text("SET LOCAL lock_timeout = '1ms'"))

    event.listen(Session, "after_begin", set_lock_timeout)
    yield
    event.remove(Session, "after_begin", set_lock_timeout)


@pytest.mark.usefixtures("short_lock_timeout")
async def test_a_lock_timeout_is_answered_with_503(account, session_factory):
    async with lock_account(session_factory, account):
        response = await account.client.post("/sync", json={"changes": []})

    assert get_error(response) == (503, "service_unavailable")
