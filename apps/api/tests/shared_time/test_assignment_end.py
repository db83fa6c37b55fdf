import pytest

from tests.support.assignments import ASSIGNMENT_ENDINGS, decline_task, leave_team, take_task_back
from tests.support.changes import build_create, build_instant, build_update, list_reasons
from tests.support.clock import set_clock_offset
from tests.support.exports import read_export
from tests.support.shared_time import END, PAST_HOUR, list_shared_ends
from tests.support.teams import create_team


@pytest.mark.usefixtures("entry_id")
@pytest.mark.parametrize("end_assignment", ASSIGNMENT_ENDINGS)
async def test_owner_keeps_the_hours(account, teammate, task_id, end_assignment):
    await end_assignment(account, teammate, task_id)

    assert await list_shared_ends(account) == [END]


async def test_entry_of_a_former_assignee_names_the_owner(account, teammate, task_id, entry_id):
    await take_task_back(account, teammate, task_id)

    assert (await teammate.pull_row("diaryEntries", entry_id))["assignerId"] == account.id


async def test_entry_that_arrives_after_the_end_names_the_owner(account, teammate, task_id):
    await take_task_back(account, teammate, task_id)

    entry_id = await teammate.create("diaryEntries", taskId=task_id)

    assert (await teammate.pull_row("diaryEntries", entry_id))["assignerId"] == account.id


@pytest.mark.parametrize("end_assignment", [take_task_back, decline_task])
async def test_time_logged_after_the_end_is_private(account, teammate, task_id, end_assignment):
    await end_assignment(account, teammate, task_id)

    await teammate.create(
        "diaryEntries", taskId=task_id, start=build_instant(minutes=1), end=build_instant(hours=1)
    )

    assert await list_shared_ends(account) == []


async def test_timer_that_runs_past_the_end_is_shared_up_to_it(app, account, teammate, task_id):
    started_at = build_instant(hours=-3)
    await teammate.update("users", teammate.id, timerTaskId=task_id, timerStartedAt=started_at)
    earliest_end = build_instant()
    await take_task_back(account, teammate, task_id)
    latest_end = build_instant()
    set_clock_offset(app, hours=1)

    await teammate.update(
        "users", teammate.id, timerStartedAt=None, updatedAt=build_instant(hours=1)
    )

    [shared_end] = await list_shared_ends(account)
    assert earliest_end <= shared_end <= latest_end


async def test_time_logged_offline_before_the_end_is_shared(account, teammate, task_id):
    offline_entry = build_create("diaryEntries", taskId=task_id, **PAST_HOUR)
    await take_task_back(account, teammate, task_id)

    await teammate.apply(offline_entry)

    assert await list_shared_ends(account) == [END]


async def test_time_logged_offline_before_a_reassignment_reaches_only_the_owner(
    account, teammate, task_id, next_assignee
):
    offline_entry = build_create("diaryEntries", taskId=task_id, **PAST_HOUR)
    await account.update("tasks", task_id, assigneeId=next_assignee.id)

    await teammate.apply(offline_entry)

    assert await list_shared_ends(account) == [END]
    assert await list_shared_ends(next_assignee) == []


async def test_timer_started_offline_before_the_end_keeps_its_task(account, teammate, task_id):
    offline_start = build_update(
        "users", teammate.id, timerTaskId=task_id, timerStartedAt=build_instant(hours=-3)
    )
    await take_task_back(account, teammate, task_id)
    await teammate.apply(offline_start)

    await teammate.update("users", teammate.id, timerTaskId=None, timerStartedAt=None)

    [shared_entry] = (await account.pull_rows("sharedTimeEntries")).values()
    assert shared_entry["taskId"] == task_id


async def test_time_before_an_offline_take_back_arrives_is_shared(account, teammate):
    task_id = await account.create(
        "tasks", assigneeId=teammate.id, updatedAt=build_instant(hours=-4)
    )
    await account.update("tasks", task_id, assigneeId=None, updatedAt=build_instant(hours=-3))
    end = build_instant(hours=-1)

    await teammate.create("diaryEntries", taskId=task_id, start=build_instant(hours=-2), end=end)

    assert await list_shared_ends(account) == [end]


async def test_time_after_an_offline_decline_is_private(account, teammate):
    task_id = await account.create(
        "tasks", assigneeId=teammate.id, updatedAt=build_instant(hours=-4)
    )
    await teammate.update("tasks", task_id, status="declined", updatedAt=build_instant(hours=-3))

    await teammate.create(
        "diaryEntries", taskId=task_id, start=build_instant(hours=-2), end=build_instant(hours=-1)
    )

    assert await list_shared_ends(account) == []


async def test_time_after_an_offline_decline_stays_private_after_a_take_back(account, teammate):
    task_id = await account.create(
        "tasks", assigneeId=teammate.id, updatedAt=build_instant(hours=-4)
    )
    await teammate.update("tasks", task_id, status="declined", updatedAt=build_instant(hours=-3))
    entry_id = await teammate.create(
        "diaryEntries", taskId=task_id, start=build_instant(hours=-2), end=build_instant(hours=-1)
    )
    await take_task_back(account, teammate, task_id)

    await teammate.update("diaryEntries", entry_id, note="Private")

    assert await list_shared_ends(account) == []


async def test_second_assignment_is_shared_up_to_its_own_end(account, teammate):
    task_id = await account.create(
        "tasks", assigneeId=teammate.id, updatedAt=build_instant(hours=-4)
    )
    await teammate.update("tasks", task_id, status="declined", updatedAt=build_instant(hours=-3))
    await account.update("tasks", task_id, assigneeId=teammate.id)
    await take_task_back(account, teammate, task_id)
    end = build_instant(hours=-1)

    await teammate.create("diaryEntries", taskId=task_id, start=build_instant(hours=-2), end=end)

    assert await list_shared_ends(account) == [end]


async def test_time_from_before_leaving_the_team_is_shared_after_joining_another(
    account, teammate, task_id
):
    offline_entry = build_create("diaryEntries", taskId=task_id, **PAST_HOUR)
    await leave_team(account, teammate, task_id)
    await create_team(account, teammate)

    await teammate.apply(offline_entry)

    assert await list_shared_ends(account) == [END]


async def test_timer_on_a_lost_task_reveals_no_later_title_and_no_context(
    account, teammate, task_id
):
    await take_task_back(account, teammate, task_id)
    context_id = await account.create("contexts", name="Secret client")
    await account.update("tasks", task_id, title="Secret plan", contextId=context_id)
    started_at = build_instant(hours=-1)
    await teammate.update("users", teammate.id, timerTaskId=task_id, timerStartedAt=started_at)

    await teammate.update("users", teammate.id, timerTaskId=None, timerStartedAt=None)

    [entry] = (await teammate.pull_rows("diaryEntries")).values()
    assert (entry["taskTitle"], entry["contextId"]) == ("Logo", None)
    assert b"Secret" not in b"".join((await read_export(teammate)).values())


async def test_timer_cannot_name_a_task_of_another_assignee(task_id, next_assignee):
    rejections = await next_assignee.push(
        build_update("users", next_assignee.id, timerTaskId=task_id, timerStartedAt=build_instant())
    )

    assert list_reasons(rejections) == ["not_found"]


@pytest.mark.parametrize("end_assignment", [take_task_back, decline_task])
async def test_later_assignment_does_not_extend_the_sharing_of_a_former_assignee(
    account, teammate, task_id, next_assignee, end_assignment
):
    await end_assignment(account, teammate, task_id)
    start = build_instant()
    await account.update("tasks", task_id, assigneeId=next_assignee.id)
    await take_task_back(account, next_assignee, task_id)

    await teammate.create("diaryEntries", taskId=task_id, start=start, end=build_instant(hours=1))

    assert await list_shared_ends(account) == []


async def test_teammate_cannot_share_time_on_a_task_of_another_assignee(task_id, next_assignee):
    rejections = await next_assignee.push(build_create("diaryEntries", taskId=task_id, **PAST_HOUR))

    assert list_reasons(rejections) == ["not_found"]


async def test_export_has_the_time_logged_offline_before_the_end(account, teammate, task_id):
    offline_entry = build_create("diaryEntries", taskId=task_id, **PAST_HOUR)
    await take_task_back(account, teammate, task_id)

    await teammate.apply(offline_entry)

    assert offline_entry["rowId"].encode() in b"".join((await read_export(account)).values())


async def test_time_pushed_together_with_a_decline_is_shared(account, teammate, task_id):
    await teammate.apply(
        build_create("diaryEntries", taskId=task_id, **PAST_HOUR),
        build_update("tasks", task_id, status="declined"),
    )

    assert await list_shared_ends(account) == [END]
