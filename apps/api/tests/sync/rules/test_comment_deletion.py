import pytest


@pytest.fixture
async def comment_id(account, teammate):
    """A comment on a task of `account`, which `teammate` wrote and deleted."""
    task_id = await account.create("tasks", assigneeId=teammate.id)
    comment_id = await teammate.create("comments", taskId=task_id, body="Wrong client")
    await teammate.delete("comments", comment_id)
    return comment_id


async def test_other_side_pulls_no_text(account, comment_id):
    assert (await account.pull_row("comments", comment_id))["body"] == ""


async def test_edit_from_another_device_brings_no_text_back(account, teammate, comment_id):
    await teammate.update("comments", comment_id, body="Wrong client, sorry")

    assert (await account.pull_row("comments", comment_id))["body"] == ""
