from tests.support.changes import build_instant
from tests.support.files import upload_version
from tests.support.imports import pull_live_rows
from tests.support.restores import copy_account, get_changed_counts, list_result_warnings
from tests.support.subscriptions import create_subscription


async def test_the_tier_and_the_confirmation_are_not_restored(create_account):
    source = await create_account(tier="premium", theme="dark")
    target = await create_account(email_confirmed=False)

    await copy_account(source, target)

    user = await target.pull_row("users", target.id)
    assert (user["theme"], user["tier"], user["emailConfirmed"]) == ("dark", "free", False)


async def test_a_running_timer_is_not_restored(account, target):
    await account.update("users", account.id, timerStartedAt=build_instant())

    assert get_changed_counts(await copy_account(account, target)) == ({}, {})


async def test_an_assigned_task_becomes_unassigned(account, teammate, target):
    await account.create("tasks", title="Logo", assigneeId=teammate.id)

    result = await copy_account(account, target)

    [task] = await pull_live_rows(target, "tasks")
    assert (task["assigneeId"], task["status"]) == (None, "open")
    assert list_result_warnings(result) == [("assignment_removed", "Logo", None)]


async def test_another_owners_task_is_left_out_with_its_comments_and_files(
    account, teammate, target
):
    task_id = await teammate.create("tasks", title="Logo", assigneeId=account.id)
    await upload_version(teammate, taskId=task_id)
    await account.create("comments", taskId=task_id)
    cursor = await target.pull_cursor()

    result = await copy_account(account, target)

    assert await target.pull_cursor() == cursor
    assert ("foreign_row", "Logo", None) in list_result_warnings(result)


async def test_a_teammates_comment_is_left_out(account, teammate, target):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    await account.create("comments", taskId=task_id, body="Mine")
    await teammate.create("comments", taskId=task_id, body="Theirs")

    await copy_account(account, target)

    assert [row["body"] for row in await pull_live_rows(target, "comments")] == ["Mine"]


async def test_time_on_another_owners_task_keeps_its_title(account, teammate, target):
    task_id = await teammate.create("tasks", title="Logo", assigneeId=account.id)
    await account.create("diaryEntries", taskId=task_id)

    await copy_account(account, target)

    [entry] = await pull_live_rows(target, "diaryEntries")
    assert (entry["taskId"], entry["taskTitle"]) == (None, "Logo")


async def test_a_subscription_is_left_out_with_its_events(account, target, calendar_server):
    await create_subscription(account, calendar_server.url)

    result = await copy_account(account, target)

    assert await target.pull_rows("events") == {}
    assert list_result_warnings(result) == [("subscription_skipped", "Work", None)]
