import asyncio
import json

import pytest

from tests.support.changes import END, build_completion, build_create, build_update, list_reasons
from tests.support.files import create_file
from tests.support.teams import create_team, send_invitation


@pytest.fixture
async def task_id(account, teammate):
    return await account.create("tasks", title="Draft", assigneeId=teammate.id)


async def test_unrelated_user_cannot_be_the_assignee(account, create_account):
    unrelated_account = await create_account()

    rejections = await account.push(build_create("tasks", assigneeId=unrelated_account.id))

    assert list_reasons(rejections) == ["assignee_not_teammate"]


async def test_invitee_cannot_be_the_assignee(account, create_account):
    invitee = await create_account()
    await send_invitation(account, await create_team(account), invitee.email)

    rejections = await account.push(build_create("tasks", assigneeId=invitee.id))

    assert list_reasons(rejections) == ["assignee_not_teammate"]


async def test_owner_pulls_the_progress_of_the_assignee(account, teammate, task_id):
    cursor = await account.pull_cursor()

    await teammate.update("tasks", task_id, status="accepted", percentDone=30)

    task = (await account.pull_rows("tasks", cursor))[task_id]
    assert (task["status"], task["percentDone"]) == ("accepted", 30)


@pytest.mark.parametrize(
    "fields", [{"dueDate": "2027-01-15"}, {"assigneeId": None}, {"sortOrder": 1}]
)
async def test_assignee_cannot_edit_other_fields(teammate, task_id, fields):
    rejections = await teammate.push(build_update("tasks", task_id, percentDone=10, **fields))

    assert list_reasons(rejections) == ["forbidden"]


async def test_assignee_cannot_add_a_subtask(teammate, task_id):
    assert list_reasons(await teammate.push(build_create("tasks", parentId=task_id))) == [
        "forbidden"
    ]


async def test_assignee_does_not_see_an_unassigned_subtask(account, teammate, task_id):
    await account.create("tasks", parentId=task_id)

    assert (await teammate.pull_rows("tasks")).keys() == {task_id}


async def test_new_assignee_pulls_the_earlier_comments(account, teammate):
    task_id = await account.create("tasks")
    comment_id = await account.create("comments", taskId=task_id)
    cursor = await teammate.pull_cursor()

    await account.update("tasks", task_id, assigneeId=teammate.id)

    assert (await teammate.pull_rows("comments", cursor))[comment_id]["authorName"] == "Anna"


async def test_task_and_its_attachments_are_removed_for_a_former_assignee(
    account, teammate, task_id
):
    comment_id = await teammate.create("comments", taskId=task_id)
    file_id = await create_file(account)
    link_id = await account.create("fileLinks", fileId=file_id, taskId=task_id)
    [version_id] = await teammate.pull_rows("fileVersions")
    cursor = await teammate.pull_cursor()

    await account.update("tasks", task_id, assigneeId=None)

    assert await teammate.pull_removed_ids(cursor) == {
        task_id,
        comment_id,
        file_id,
        link_id,
        version_id,
    }


async def test_comment_excerpts_are_removed_for_a_former_assignee(account, teammate, task_id):
    await account.create("comments", taskId=task_id, body="Confidential")

    await account.update("tasks", task_id, assigneeId=None)

    messages = await teammate.pull_rows("messages")
    assert {message["text"] for message in messages.values()} == {""}


async def test_former_assignee_does_not_receive_later_edits(account, teammate, task_id):
    await account.update("tasks", task_id, assigneeId=None)
    cursor = await teammate.pull_cursor()

    await account.update("tasks", task_id, title="Private")

    assert await teammate.pull_cursor() == cursor


async def test_diary_of_a_former_assignee_keeps_the_hours(account, teammate, task_id):
    entry_id = await teammate.create("diaryEntries", taskId=task_id)

    await account.update("tasks", task_id, assigneeId=None)

    entry = await teammate.pull_row("diaryEntries", entry_id)
    assert (entry["taskId"], entry["taskTitle"], entry["end"]) == (None, "Draft", END)


async def test_offline_entry_of_a_former_assignee_gets_the_last_visible_title(
    account, teammate, task_id
):
    await account.update("tasks", task_id, assigneeId=None)
    await account.update("tasks", task_id, title="Private")

    entry_id = await teammate.create("diaryEntries", taskId=task_id)

    assert (await teammate.pull_row("diaryEntries", entry_id))["taskTitle"] == "Draft"


async def test_former_assignee_does_not_receive_a_title_set_later_in_the_batch(
    account, teammate, task_id
):
    await teammate.create("diaryEntries", taskId=task_id)

    await account.apply(
        build_update("tasks", task_id, assigneeId=None),
        build_update("tasks", task_id, title="Private"),
    )

    assert "Private" not in json.dumps(await teammate.pull())


async def test_time_block_of_a_former_assignee_becomes_a_plain_event(account, teammate, task_id):
    event_id = await teammate.create("events", taskId=task_id)

    await account.update("tasks", task_id, assigneeId=None)

    assert (await teammate.pull_row("events", event_id))["taskId"] is None


async def test_former_assignee_cannot_comment(account, teammate, task_id):
    await account.update("tasks", task_id, assigneeId=None)

    assert list_reasons(await teammate.push(build_create("comments", taskId=task_id))) == [
        "not_found"
    ]


async def test_declined_task_is_removed_for_the_assignee(teammate, task_id):
    await teammate.update("tasks", task_id, status="declined")

    assert await teammate.pull_rows("tasks") == {}


async def test_owner_sees_the_decline_and_its_comment(account, teammate, task_id):
    comment = build_create("comments", taskId=task_id)

    await teammate.apply(comment, build_update("tasks", task_id, status="declined"))

    assert (await account.pull_row("tasks", task_id))["status"] == "declined"
    assert comment["rowId"] in await account.pull_rows("comments")


async def test_completing_a_declined_task_does_not_share_it_again(account, teammate, task_id):
    await teammate.update("tasks", task_id, status="declined")

    await account.apply(build_completion(task_id))

    assert await teammate.pull_rows("tasks") == {}


async def test_declined_task_can_be_assigned_to_the_same_person_again(account, teammate, task_id):
    await teammate.update("tasks", task_id, status="declined")

    await account.update("tasks", task_id, assigneeId=teammate.id)

    assert (await teammate.pull_row("tasks", task_id))["status"] == "assigned"


async def test_simultaneous_assignments_in_both_directions_all_succeed(account, teammate):
    # An account runs one push at a time, so more requests at once would only wait for admission.
    for _ in range(10):
        await asyncio.gather(
            account.create("tasks", assigneeId=teammate.id),
            teammate.create("tasks", assigneeId=account.id),
        )

    assert len(await account.pull_rows("tasks")) == 20
