import asyncio

from tests.support.changes import (
    build_completion,
    build_create,
    build_delete,
    build_instant,
    build_reopening,
    build_update,
    list_reasons,
)


async def create_tasks(account, count, **fields):
    changes = [build_create("tasks", **fields) for _ in range(count)]
    await account.apply(*changes)
    return [change["rowId"] for change in changes]


async def test_only_the_31st_task_of_a_batch_is_rejected(account):
    changes = [build_create("tasks") for _ in range(31)]

    [rejection] = await account.push(*changes)

    assert (rejection["id"], rejection["reason"]) == (changes[30]["id"], "open_task_limit")


async def test_simultaneous_creates_cannot_exceed_the_limit(account):
    await create_tasks(account, 29)

    await asyncio.gather(*(account.push(build_create("tasks")) for _ in range(5)))

    assert len(await account.pull_rows("tasks")) == 30


async def test_premium_user_has_no_limit(create_account):
    account = await create_account(tier="premium")

    assert await account.push(*(build_create("tasks") for _ in range(31))) == []


async def test_reopening_is_rejected_at_the_limit(account):
    await create_tasks(account, 30)
    done_id = await account.create("tasks", completedAt=build_instant())

    assert list_reasons(await account.push(build_reopening(done_id))) == ["open_task_limit"]


async def test_restoring_is_rejected_at_the_limit(account):
    deleted_id = await account.create("tasks")
    await account.delete("tasks", deleted_id)
    await create_tasks(account, 30)

    rejections = await account.push(build_update("tasks", deleted_id, deletedAt=None))

    assert list_reasons(rejections) == ["open_task_limit"]


async def test_completion_allows_a_create_later_in_the_batch(account):
    task_ids = await create_tasks(account, 29)

    rejections = await account.push(
        build_create("tasks"), build_completion(task_ids[0]), build_create("tasks")
    )

    assert rejections == []


async def test_deleted_subtasks_allow_creates_later_in_the_batch(account):
    parent_id = await account.create("tasks")
    subtasks = [build_create("tasks", parentId=parent_id) for _ in range(29)]
    replacements = [build_create("tasks") for _ in range(30)]

    assert await account.push(*subtasks, build_delete("tasks", parent_id), *replacements) == []


async def test_tasks_over_the_limit_stay_editable_after_a_downgrade(create_account):
    account = await create_account(tier="premium")
    task_ids = await create_tasks(account, 35)
    (await account.client.post("/billing/cancel")).raise_for_status()

    assert await account.push(build_update("tasks", task_ids[0], title="Edited")) == []


async def test_assigned_tasks_do_not_count_toward_the_limit_of_the_assignee(account, teammate):
    await create_tasks(account, 30, assigneeId=teammate.id)

    assert await teammate.push(build_create("tasks")) == []


async def test_assignee_cannot_reopen_a_task_past_the_limit_of_its_owner(account, teammate):
    done_id = await account.create("tasks", assigneeId=teammate.id, completedAt=build_instant())
    await create_tasks(account, 30)

    assert list_reasons(await teammate.push(build_reopening(done_id))) == ["open_task_limit"]
