from datetime import timedelta

import pytest

from daybranch.tasks import messages
from tests.support.assignments import delete_assignee_account, leave_team
from tests.support.changes import START, build_completion, build_create, build_reopening
from tests.support.teams import get_member_id, list_message_types, list_messages


@pytest.fixture
async def task_id(account, teammate):
    return await account.create("tasks", title="Draft", assigneeId=teammate.id)


async def test_assignment_message_names_the_actor_and_the_task(account, teammate, task_id):
    [message] = await list_messages(teammate, task_id)

    expected = {
        "kind": "task_assigned",
        "actorId": account.id,
        "actorName": "Anna",
        "subject": "Draft",
        "read": False,
    }
    assert expected.items() <= message.items()


@pytest.mark.parametrize(
    ("fields", "expected_types"),
    [
        ({"status": "accepted"}, ["task_accepted"]),
        ({"status": "declined"}, ["task_declined"]),
        ({"status": "done", "completedAt": START}, ["task_done"]),
        ({"percentDone": 50}, []),
    ],
)
async def test_owner_is_messaged_about_the_status(
    account, teammate, task_id, fields, expected_types
):
    await teammate.update("tasks", task_id, **fields)

    assert await list_message_types(account, task_id) == expected_types


@pytest.mark.parametrize(
    ("fields", "expected_types"),
    [
        ({"assigneeId": None}, ["task_unassigned"]),
        ({"dueDate": "2027-01-15"}, ["task_due_changed"]),
        ({"deletedAt": START}, ["task_deleted"]),
        ({"title": "Edited"}, []),
    ],
)
async def test_assignee_is_messaged_about_edits(account, teammate, task_id, fields, expected_types):
    await account.update("tasks", task_id, **fields)

    assert await list_message_types(teammate, task_id) == ["task_assigned", *expected_types]


async def test_nobody_is_messaged_about_their_own_action(account, task_id):
    await account.apply(build_create("comments", taskId=task_id), build_completion(task_id))

    assert await list_messages(account, task_id) == []


async def test_undo_withdraws_the_message_of_a_completion(account, teammate, task_id):
    await teammate.apply(build_completion(task_id))

    await teammate.update("tasks", task_id, completedAt=None)

    assert await list_message_types(account, task_id) == []


@pytest.mark.parametrize("first_push_size", [0, 1, 2])
async def test_complete_undo_complete_sends_one_message(
    account, teammate, task_id, first_push_size
):
    changes = [build_completion(task_id), build_reopening(task_id), build_completion(task_id)]

    await teammate.apply(*changes[:first_push_size])
    await teammate.apply(*changes[first_push_size:])

    assert await list_message_types(account, task_id) == ["task_done"]


async def test_owner_who_read_of_a_completion_is_told_of_a_later_reopening(
    account, teammate, task_id, monkeypatch
):
    monkeypatch.setattr(messages, "UNDO_WINDOW", timedelta(0))
    await teammate.apply(build_completion(task_id))
    [message] = await list_messages(account, task_id)
    await account.update("messages", message["id"], read=True)

    await teammate.apply(build_reopening(task_id))

    assert await list_message_types(account, task_id) == ["task_done", "task_reopened"]


async def test_assignee_is_told_when_the_owner_completes(account, teammate, task_id):
    await account.apply(build_completion(task_id))

    assert await list_message_types(teammate, task_id) == ["task_assigned", "task_done"]


async def test_each_round_of_changes_is_reported(account, teammate, task_id):
    await teammate.apply(build_completion(task_id))
    await account.apply(build_reopening(task_id))
    await teammate.apply(build_completion(task_id))

    assert await list_message_types(teammate, task_id) == ["task_assigned", "task_reopened"]
    assert await list_message_types(account, task_id) == ["task_done", "task_done"]


@pytest.mark.parametrize("end_membership", [leave_team, delete_assignee_account])
async def test_owner_is_told_that_a_task_has_returned(account, teammate, task_id, end_membership):
    await end_membership(account, teammate, task_id)

    assert await list_message_types(account, task_id) == ["task_returned"]


async def test_removed_member_is_told_that_an_assignment_ended(account, teammate, team_id, task_id):
    member_id = await get_member_id(teammate, team_id)

    await account.client.delete(f"/teams/{team_id}/members/{member_id}")

    assert await list_message_types(teammate, task_id) == ["task_assigned", "assignment_ended"]


async def test_reassignment_after_a_decline_is_a_new_assignment(account, teammate, task_id):
    await teammate.update("tasks", task_id, status="declined")

    await account.update("tasks", task_id, status="assigned")

    assert await list_message_types(teammate, task_id) == ["task_assigned", "task_assigned"]


async def test_subtask_assigned_with_its_parent_sends_no_message(account, teammate):
    parent = build_create("tasks", assigneeId=teammate.id)
    child = build_create("tasks", assigneeId=teammate.id, parentId=parent["rowId"])

    await account.apply(parent, child)

    assert await list_messages(teammate, child["rowId"]) == []


async def test_subtask_assigned_later_sends_its_own_message(account, teammate, task_id):
    child_id = await account.create("tasks", assigneeId=teammate.id, parentId=task_id)

    assert await list_message_types(teammate, child_id) == ["task_assigned"]


async def test_comment_message_contains_an_excerpt(account, teammate, task_id):
    await teammate.create("comments", taskId=task_id, body="x" * 4000)

    [message] = await list_messages(account, task_id)

    assert (message["kind"], message["text"]) == ("comment", "x" * 199 + "…")


async def test_edit_marks_a_comment_and_updates_its_message(account, teammate, task_id):
    comment_id = await teammate.create("comments", taskId=task_id, body="By Monday")

    await teammate.update("comments", comment_id, body="By Friday")

    [message] = await list_messages(account, task_id)
    assert (message["commentId"], message["text"]) == (comment_id, "By Friday")
    assert (await account.pull_row("comments", comment_id))["editedAt"] is not None


async def test_deleting_a_comment_clears_its_excerpt(account, teammate, task_id):
    comment_id = await teammate.create("comments", taskId=task_id, body="Sent by mistake")

    await teammate.delete("comments", comment_id)

    [message] = await list_messages(account, task_id)
    assert message["text"] == ""


async def test_repeated_change_sends_no_second_message(account, teammate, task_id):
    comment = build_create("comments", taskId=task_id)
    await teammate.apply(comment)

    await teammate.apply(comment)

    assert await list_message_types(account, task_id) == ["comment"]
