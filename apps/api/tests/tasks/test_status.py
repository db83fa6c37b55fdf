from tests.support.changes import (
    build_completion,
    build_create,
    build_instant,
    build_update,
    list_invalid_fields,
)


async def pull_progress(account, task_id):
    task = await account.pull_row("tasks", task_id)
    return task["status"], task["percentDone"]


async def test_completed_at_makes_a_task_done_at_100_percent(account):
    task_id = await account.create("tasks", percentDone=40)

    await account.update("tasks", task_id, completedAt=build_instant())

    assert await pull_progress(account, task_id) == ("done", 100)


async def test_done_without_completed_at_is_invalid(account):
    rejections = await account.push(build_create("tasks", status="done"))

    assert list_invalid_fields(rejections) == ["completedAt"]


async def test_100_percent_does_not_complete_a_task(account):
    task_id = await account.create("tasks", percentDone=100)

    assert await pull_progress(account, task_id) == ("open", 100)


async def test_progress_from_a_stale_device_does_not_reopen_a_task(account):
    task_id = await account.create("tasks", completedAt=build_instant())

    await account.update("tasks", task_id, status="open", percentDone=60)

    assert await pull_progress(account, task_id) == ("done", 100)


async def test_undo_of_a_completion_restores_the_progress(account):
    task_id = await account.create("tasks", percentDone=40)
    undo = build_update("tasks", task_id, status="open", percentDone=40, completedAt=None)

    await account.apply(build_completion(task_id, updatedAt=undo["payload"]["updatedAt"]), undo)

    assert await pull_progress(account, task_id) == ("open", 40)


async def test_task_without_an_assignee_is_open(account):
    task_id = await account.create("tasks", status="accepted")

    assert await pull_progress(account, task_id) == ("open", 0)


async def test_task_with_a_new_assignee_is_assigned(account, teammate):
    task_id = await account.create("tasks", assigneeId=teammate.id, status="accepted")

    assert await pull_progress(account, task_id) == ("assigned", 0)


async def test_reopened_assignment_returns_to_accepted(account, teammate):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    await teammate.apply(build_completion(task_id))

    await account.update("tasks", task_id, completedAt=None, percentDone=0)

    assert await pull_progress(account, task_id) == ("accepted", 0)


async def test_reopened_assignment_that_was_never_accepted_returns_to_assigned(account, teammate):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    await account.apply(build_completion(task_id))

    await account.update("tasks", task_id, status="accepted", completedAt=None, percentDone=0)

    assert await pull_progress(account, task_id) == ("assigned", 0)
