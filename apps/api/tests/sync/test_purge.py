import pytest
from sqlalchemy import func, select

from daybranch.models.unsynced.applied_change import AppliedChange
from daybranch.sync.applied_changes import purge_applied_changes
from daybranch.sync.purge import purge_deleted_rows
from tests.support.changes import build_create, build_instant, list_reasons
from tests.support.clock import get_time_after
from tests.support.files import create_file


@pytest.fixture
def run_purge(job_context):
    return lambda *, days: purge_deleted_rows(job_context, get_time_after(days=days))


@pytest.fixture
async def purged_task_id(account, run_purge):
    task_id = await account.create("tasks")
    await account.delete("tasks", task_id)
    await run_purge(days=31)
    return task_id


@pytest.mark.parametrize("table", ["tasks", "contexts", "contacts", "events", "diaryEntries"])
async def test_only_deleted_rows_are_removed_after_30_days(account, run_purge, table):
    await account.create(table)
    deleted_id = await account.create(table)
    await account.delete(table, deleted_id)
    cursor = await account.pull_cursor()

    await run_purge(days=31)

    assert await account.pull_removed_ids(cursor) == {deleted_id}


async def test_task_stays_in_trash_for_29_days(account, run_purge):
    task_id = await account.create("tasks")
    await account.delete("tasks", task_id)

    await run_purge(days=29)

    assert task_id in await account.pull_rows("tasks")


@pytest.mark.parametrize("table", ["tasks", "contexts", "contacts", "events", "diaryEntries"])
@pytest.mark.parametrize(("days", "is_kept"), [(29, True), (31, False)])
async def test_retention_counts_from_the_arrival_of_a_late_delete(
    account, run_purge, table, days, is_kept
):
    row_id = await account.create(table, updatedAt=build_instant(days=-40))
    await account.delete(table, row_id, updatedAt=build_instant(days=-31))

    await run_purge(days=days)

    assert (row_id in await account.pull_rows(table)) == is_kept


async def test_rows_that_a_late_delete_cascades_to_are_kept_with_their_task(account, run_purge):
    project_id = await account.create("tasks", updatedAt=build_instant(days=-40))
    subtask_id = await account.create("tasks", parentId=project_id)
    await account.create("comments", taskId=subtask_id)
    await account.create("fileLinks", taskId=subtask_id, fileId=await create_file(account))
    await account.delete("tasks", project_id, updatedAt=build_instant(days=-31))
    cursor = await account.pull_cursor()

    await run_purge(days=29)

    assert await account.pull_removed_ids(cursor) == set()


async def test_restoring_a_task_clears_its_deletion_time(account):
    task_id = await account.create("tasks")
    await account.delete("tasks", task_id)

    await account.update("tasks", task_id, deletedAt=None)

    assert (await account.pull_row("tasks", task_id))["deletionStoredAt"] is None


async def test_comments_and_links_are_removed_for_the_assignee_with_their_task(
    account, teammate, run_purge
):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    comment_id = await teammate.create("comments", taskId=task_id)
    link_id = await account.create("fileLinks", taskId=task_id, fileId=await create_file(account))
    await account.delete("tasks", task_id)
    cursor = await teammate.pull_cursor()

    await run_purge(days=31)

    assert await teammate.pull_removed_ids(cursor) == {task_id, comment_id, link_id}


async def test_deleted_comment_of_a_live_task_is_removed(account, run_purge):
    comment_id = await account.create("comments", taskId=await account.create("tasks"))
    await account.delete("comments", comment_id)

    await run_purge(days=31)

    assert await account.pull_rows("comments") == {}


async def test_past_time_block_outlives_its_purged_task(account, run_purge):
    task_id = await account.create("tasks")
    event_id = await account.create(
        "events", taskId=task_id, start=build_instant(hours=-2), end=build_instant(hours=-1)
    )
    await account.delete("tasks", task_id)
    cursor = await account.pull_cursor()

    await run_purge(days=31)

    assert (await account.pull_rows("events", cursor))[event_id]["taskId"] is None


async def test_change_to_a_purged_row_does_not_create_it_again(account, purged_task_id):
    assert list_reasons(await account.push(build_create("tasks", purged_task_id))) == ["not_found"]


async def test_diary_entry_for_a_purged_task_is_kept_without_it(account, purged_task_id):
    entry_id = await account.create("diaryEntries", taskId=purged_task_id)

    assert (await account.pull_row("diaryEntries", entry_id))["taskId"] is None


@pytest.mark.parametrize(("days", "expected_count"), [(179, 1), (181, 0)])
async def test_applied_change_ids_are_kept_for_180_days(account, job_context, days, expected_count):
    await account.create("tasks")

    await purge_applied_changes(job_context, get_time_after(days=days))

    async with job_context.session_factory() as session:
        assert await session.scalar(select(func.count(AppliedChange.change_id))) == expected_count
