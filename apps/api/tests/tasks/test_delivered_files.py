import pytest

from daybranch.files.cleanup import delete_due_objects
from tests.support.assignments import ASSIGNMENT_ENDINGS, take_task_back
from tests.support.clock import get_time_after
from tests.support.files import download_version, upload_version


@pytest.fixture
async def task_id(account, teammate):
    return await account.create("tasks", assigneeId=teammate.id)


async def deliver_file(assignee, task_id):
    """Returns the id of a file with two versions that is attached to a comment without text."""
    file_id = (await upload_version(assignee, content=b"First", taskId=task_id)).json()["fileId"]
    await assignee.create("comments", taskId=task_id, body="", fileIds=[file_id])
    await upload_version(assignee, file_id, b"Second")
    return file_id


@pytest.mark.parametrize("end_assignment", ASSIGNMENT_ENDINGS)
async def test_owner_gets_a_copy_of_all_versions(
    account, teammate, task_id, job_context, end_assignment
):
    await deliver_file(teammate, task_id)

    await end_assignment(account, teammate, task_id)
    await delete_due_objects(job_context, get_time_after(days=1))

    [copy] = (await account.pull_rows("files")).values()
    contents = [(await download_version(account, copy["id"], number)).content for number in (1, 2)]
    assert (copy["ownerId"], contents) == (account.id, [b"First", b"Second"])


async def test_comment_and_link_refer_to_the_copy(account, teammate, task_id):
    await deliver_file(teammate, task_id)

    await take_task_back(account, teammate, task_id)

    [copy_id] = await account.pull_rows("files")
    [comment] = (await account.pull_rows("comments")).values()
    links = (await account.pull_rows("fileLinks")).values()
    assert comment["fileIds"] == [copy_id]
    assert [link["fileId"] for link in links if not link["deletedAt"]] == [copy_id]


async def test_version_added_after_the_end_is_private(account, teammate, task_id):
    file_id = await deliver_file(teammate, task_id)
    await take_task_back(account, teammate, task_id)

    (await upload_version(teammate, file_id, taskId=task_id)).raise_for_status()

    assert (await download_version(account, file_id, 3)).status_code == 404


async def test_copy_made_in_trash_returns_with_the_task(account, teammate, task_id):
    await deliver_file(teammate, task_id)
    await account.delete("tasks", task_id)
    await take_task_back(account, teammate, task_id)

    await account.update("tasks", task_id, deletedAt=None)

    links = (await account.pull_rows("fileLinks")).values()
    linked_ids = [link["fileId"] for link in links if not link["deletedAt"]]
    assert linked_ids == list(await account.pull_rows("files"))


async def test_bytes_are_removed_with_the_last_file_that_uses_them(
    account, teammate, task_id, job_context, storage_directory
):
    file_id = await deliver_file(teammate, task_id)
    await take_task_back(account, teammate, task_id)
    [copy_id] = await account.pull_rows("files")

    await teammate.delete("files", file_id)
    await account.delete("files", copy_id)
    await delete_due_objects(job_context, get_time_after(days=1))

    assert list(storage_directory.iterdir()) == []
