from sqlalchemy import select

from daybranch.models.unsynced.row_usage import RowUsage
from daybranch.sync.purge import purge_rows_of_all_users
from tests.support.clock import get_time_after
from tests.support.files import upload_version


async def get_plan(account):
    return (await account.client.get("/billing/plan")).json()


async def test_an_edit_changes_the_text_usage_by_its_difference(account):
    task_id = await account.create("tasks", notes="x" * 100)
    initial_bytes = (await get_plan(account))["textUsedBytes"]

    await account.update("tasks", task_id, notes="x" * 30)

    assert (await get_plan(account))["textUsedBytes"] == initial_bytes - 70


async def test_an_assigned_task_and_its_message_do_not_count_for_the_assignee(account, teammate):
    await account.create("tasks", assigneeId=teammate.id)

    assert (await get_plan(teammate))["rowCount"] == 0


async def test_a_file_counts_with_its_version_and_link_for_its_owner(account, teammate):
    await upload_version(account, taskId=await account.create("tasks", assigneeId=teammate.id))

    assert [(await get_plan(user))["rowCount"] for user in (account, teammate)] == [4, 0]


async def test_a_comment_counts_for_its_author(account, teammate):
    await teammate.create("comments", taskId=await account.create("tasks", assigneeId=teammate.id))

    assert [(await get_plan(user))["rowCount"] for user in (account, teammate)] == [1, 1]


async def test_a_comment_still_counts_for_an_author_who_lost_access(account, teammate):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    await teammate.create("comments", taskId=task_id)

    await account.update("tasks", task_id, assigneeId=None)

    assert [(await get_plan(user))["rowCount"] for user in (account, teammate)] == [1, 1]


async def test_a_purged_row_leaves_no_usage(account, session_factory):
    await account.delete("tasks", await account.create("tasks"))

    await purge_rows_of_all_users(session_factory, get_time_after(days=31))

    async with session_factory() as session:
        totals = await session.execute(select(RowUsage.row_count, RowUsage.text_bytes))
    assert set(totals) == {(0, 0)}
