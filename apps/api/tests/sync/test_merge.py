import asyncio

import pytest

from tests.support.changes import build_completion, build_create, build_instant


@pytest.fixture
async def task_id(account):
    return await account.create("tasks", updatedAt=build_instant(days=-10))


async def test_edits_to_different_fields_are_both_kept(account, task_id):
    await account.update("tasks", task_id, title="From the phone")
    await account.update("tasks", task_id, dueDate="2027-01-15", updatedAt=build_instant(hours=-1))

    task = await account.pull_row("tasks", task_id)

    assert (task["title"], task["dueDate"]) == ("From the phone", "2027-01-15")


async def test_earlier_edit_loses_without_a_rejection(account, task_id):
    await account.update("tasks", task_id, title="Later")

    await account.update("tasks", task_id, title="Earlier", updatedAt=build_instant(hours=-1))

    assert (await account.pull_row("tasks", task_id))["title"] == "Later"


async def test_tie_goes_to_the_later_arrival(account, task_id):
    updated_at = build_instant(hours=-1)

    await account.update("tasks", task_id, title="First", updatedAt=updated_at)
    await account.update("tasks", task_id, title="Second", updatedAt=updated_at)

    assert (await account.pull_row("tasks", task_id))["title"] == "Second"


async def test_defaults_take_the_time_of_the_create(account, task_id):
    await account.update("tasks", task_id, priority=1, updatedAt=build_instant(days=-11))

    assert (await account.pull_row("tasks", task_id))["priority"] == 4


async def test_later_edit_wins_against_a_clock_that_is_an_hour_fast(account, task_id):
    await account.update("tasks", task_id, title="Fast clock", updatedAt=build_instant(hours=1))

    await account.update("tasks", task_id, title="Later")

    assert (await account.pull_row("tasks", task_id))["title"] == "Later"


async def test_row_keeps_the_latest_updated_at(account, task_id):
    updated_at = build_instant(hours=-1)
    await account.update("tasks", task_id, title="Later", updatedAt=updated_at)

    await account.update("tasks", task_id, notes="Earlier", updatedAt=build_instant(hours=-2))

    assert (await account.pull_row("tasks", task_id))["updatedAt"] == updated_at


async def test_create_repeated_after_a_lost_response_keeps_a_later_edit(account):
    create = build_create("tasks", updatedAt=build_instant(hours=1))
    await account.apply(create)
    await account.update("tasks", create["rowId"], title="Edited")

    await account.apply(create)

    assert [task["title"] for task in (await account.pull_rows("tasks")).values()] == ["Edited"]


async def test_change_sent_twice_at_once_creates_one_row(account):
    create = build_create("tasks")

    await asyncio.gather(account.apply(create), account.apply(create))

    assert len(await account.pull_rows("tasks")) == 1


async def test_change_repeated_within_a_batch_creates_one_row(account):
    create = build_create("tasks")

    await account.apply(create, create)

    assert len(await account.pull_rows("tasks")) == 1


async def test_second_delete_keeps_the_first_deleted_at(account, task_id):
    deleted_at = build_instant(hours=-1)
    await account.delete("tasks", task_id, updatedAt=deleted_at)

    await account.delete("tasks", task_id)

    assert (await account.pull_row("tasks", task_id))["deletedAt"] == deleted_at


async def test_edit_after_a_delete_is_kept_without_restoring_the_row(account, task_id):
    await account.delete("tasks", task_id)

    await account.update("tasks", task_id, title="Edited offline")

    task = await account.pull_row("tasks", task_id)
    assert task["title"] == "Edited offline"
    assert task["deletedAt"] is not None


async def test_earlier_delete_loses_to_a_restore(account, task_id):
    await account.delete("tasks", task_id, updatedAt=build_instant(hours=-2))
    await account.update("tasks", task_id, deletedAt=None)

    await account.delete("tasks", task_id, updatedAt=build_instant(hours=-1))

    assert (await account.pull_row("tasks", task_id))["deletedAt"] is None


async def test_stale_completion_of_a_done_task_keeps_newer_tasks(account, task_id):
    await account.apply(build_completion(task_id))
    newer_id = await account.create("tasks")

    await account.apply(build_completion(task_id, updatedAt=build_instant(days=-4)))

    statuses = {
        row_id: task["status"] for row_id, task in (await account.pull_rows("tasks")).items()
    }
    assert statuses == {task_id: "done", newer_id: "open"}
