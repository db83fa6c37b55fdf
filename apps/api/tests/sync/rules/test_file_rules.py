import pytest

from tests.support.changes import (
    build_create,
    build_delete,
    build_update,
    list_invalid_fields,
    list_reasons,
)
from tests.support.files import create_file


@pytest.fixture
async def file_id(account):
    return await create_file(account)


@pytest.fixture
async def task_id(account):
    return await account.create("tasks")


@pytest.fixture
async def link_id(account, file_id, task_id):
    return await account.create("fileLinks", fileId=file_id, taskId=task_id)


async def is_linked(account, link_id):
    return (await account.pull_row("fileLinks", link_id))["deletedAt"] is None


async def test_file_is_renamed(account, file_id):
    await account.update("files", file_id, name=" отчёт.txt ")

    assert (await account.pull_row("files", file_id))["name"] == "отчёт.txt"


async def test_deleting_a_file_removes_its_versions(account, file_id):
    version_ids = set(await account.pull_rows("fileVersions"))
    cursor = await account.pull_cursor()

    await account.delete("files", file_id)

    assert await account.pull_removed_ids(cursor) == version_ids


async def test_deleting_a_file_deletes_its_links(account, file_id, link_id):
    await account.delete("files", file_id)

    assert not await is_linked(account, link_id)


async def test_deleted_file_cannot_be_restored(account, file_id):
    await account.delete("files", file_id)

    rejections = await account.push(build_update("files", file_id, deletedAt=None))

    assert list_invalid_fields(rejections) == ["deletedAt"]


async def test_deleting_a_task_unlinks_its_files(account, task_id, link_id):
    await account.delete("tasks", task_id)

    assert not await is_linked(account, link_id)


async def test_restoring_a_task_relinks_its_files(account, task_id, link_id):
    await account.delete("tasks", task_id)

    await account.update("tasks", task_id, deletedAt=None)

    assert await is_linked(account, link_id)


async def test_restoring_a_task_skips_a_link_that_the_user_removed(account, task_id, link_id):
    await account.apply(build_delete("fileLinks", link_id), build_delete("tasks", task_id))

    await account.update("tasks", task_id, deletedAt=None)

    assert not await is_linked(account, link_id)


async def test_restoring_a_task_skips_a_file_deleted_meanwhile(account, file_id, task_id, link_id):
    await account.delete("tasks", task_id)
    await account.delete("files", file_id)

    await account.update("tasks", task_id, deletedAt=None)

    assert not await is_linked(account, link_id)


async def test_link_to_a_task_in_trash_appears_when_it_is_restored(account, file_id, task_id):
    await account.delete("tasks", task_id)
    link_id = await account.create("fileLinks", fileId=file_id, taskId=task_id)

    await account.update("tasks", task_id, deletedAt=None)

    assert await is_linked(account, link_id)


async def test_link_cannot_move_to_another_task(account, link_id):
    change = build_update("fileLinks", link_id, taskId=await account.create("tasks"))

    assert list_invalid_fields(await account.push(change)) == ["taskId"]


async def test_linking_sends_the_file_and_its_versions_to_the_assignee(account, teammate, file_id):
    task_id = await account.create("tasks", assigneeId=teammate.id)

    await account.create("fileLinks", fileId=file_id, taskId=task_id)

    assert file_id in await teammate.pull_rows("files")
    assert len(await teammate.pull_rows("fileVersions")) == 1


async def test_unlinking_removes_the_file_from_the_assignee(
    account, teammate, file_id, task_id, link_id
):
    await account.update("tasks", task_id, assigneeId=teammate.id)
    cursor = await teammate.pull_cursor()

    await account.delete("fileLinks", link_id)

    assert file_id in await teammate.pull_removed_ids(cursor)


async def test_assignee_keeps_a_file_that_another_of_their_tasks_links(account, teammate, file_id):
    task_ids = [await account.create("tasks", assigneeId=teammate.id) for _ in range(2)]
    await account.apply(
        *(build_create("fileLinks", fileId=file_id, taskId=task_id) for task_id in task_ids)
    )

    await account.update("tasks", task_ids[0], assigneeId=None)

    assert file_id in await teammate.pull_rows("files")


@pytest.mark.usefixtures("link_id")
async def test_assignee_cannot_link_the_file_to_their_own_task(account, teammate, file_id, task_id):
    await account.update("tasks", task_id, assigneeId=teammate.id)
    change = build_create("fileLinks", fileId=file_id, taskId=await teammate.create("tasks"))

    assert list_reasons(await teammate.push(change)) == ["forbidden"]
