import pytest
from sqlalchemy import update

from daybranch.models.diary_entry import DiaryEntry
from daybranch.sync.purge import purge_rows_of_all_users
from tests.support.assignments import ASSIGNMENT_ENDINGS, decline_task, leave_team, take_task_back
from tests.support.changes import build_create, build_instant, build_update, list_reasons
from tests.support.clock import get_time_after, set_clock_offset
from tests.support.exports import read_export
from tests.support.teams import create_team

START = "2026-01-12T09:00:00.000Z"
END = "2026-01-12T10:00:00.000Z"
EARLIER_END = "2026-01-12T09:30:00.000Z"
LATER_END = "2026-01-12T12:00:00.000Z"
PAST_HOUR = {"start": START, "end": END}


@pytest.fixture
async def task_id(account, teammate):
    return await account.create("tasks", title="Logo", assigneeId=teammate.id)


@pytest.fixture
async def entry_id(teammate, task_id):
    return await teammate.create(
        "diaryEntries", taskId=task_id, note="Tedious", rating=1, **PAST_HOUR
    )


@pytest.fixture
async def next_assignee(account, create_account):
    next_assignee = await create_account(display_name="Cara")
    await create_team(account, next_assignee)
    return next_assignee


async def list_shared_ends(account):
    return [row["end"] for row in (await account.pull_rows("sharedTimeEntries")).values()]


async def test_owner_gets_the_times_without_note_or_rating(account, teammate, task_id, entry_id):
    assert await account.pull_row("sharedTimeEntries", entry_id) == {
        "id": entry_id,
        "taskId": task_id,
        "personId": teammate.id,
        "personName": "Ben",
        "start": START,
        "end": END,
        "isEstimated": False,
        "taskTitle": None,
        "contextId": None,
        "contactId": None,
    }


async def test_export_of_the_owner_has_the_hours_but_no_note(account, entry_id):
    content = b"".join((await read_export(account)).values())

    assert entry_id.encode() in content
    assert b"Tedious" not in content
    assert b'"rating":' not in content


async def test_edit_reaches_the_owner(account, teammate, entry_id):
    await teammate.update("diaryEntries", entry_id, end=LATER_END)

    assert await list_shared_ends(account) == [LATER_END]


@pytest.mark.parametrize("fields", [{"deletedAt": START}, {"taskId": None}])
async def test_removed_time_leaves_the_owner(account, teammate, entry_id, fields):
    cursor = await account.pull_cursor()

    await teammate.update("diaryEntries", entry_id, **fields)

    assert await account.pull_removed_ids(cursor) == {entry_id}


async def test_timer_run_that_the_server_logs_is_shared(account, teammate, task_id):
    first_start, second_start = build_instant(minutes=-50), build_instant(minutes=-20)
    await teammate.update("users", teammate.id, timerTaskId=task_id, timerStartedAt=first_start)

    await teammate.update("users", teammate.id, timerTaskId=None, timerStartedAt=second_start)

    assert await list_shared_ends(account) == [second_start]


async def test_entry_of_release_1_0_0_stays_private(account, teammate, task_id, session_factory):
    entry_id = await teammate.create("diaryEntries", **PAST_HOUR)
    async with session_factory.begin() as session:
        await session.execute(update(DiaryEntry).values(is_shareable=False, task_id=task_id))

    await teammate.update("diaryEntries", entry_id, end=LATER_END)

    assert await list_shared_ends(account) == []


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


async def test_former_assignee_cannot_remove_the_hours(account, teammate, task_id, entry_id):
    await take_task_back(account, teammate, task_id)

    await teammate.delete("diaryEntries", entry_id)

    assert await list_shared_ends(account) == [END]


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


async def test_former_assignee_can_confirm_an_estimate(account, teammate, task_id):
    entry_id = await teammate.create("diaryEntries", taskId=task_id, isEstimated=True, **PAST_HOUR)
    await take_task_back(account, teammate, task_id)

    await teammate.update("diaryEntries", entry_id, isEstimated=False)

    assert not (await account.pull_row("sharedTimeEntries", entry_id))["isEstimated"]


async def test_recovery_of_an_unlinked_entry_keeps_the_hours(account, teammate, entry_id):
    change = build_update("diaryEntries", entry_id, taskId=None)

    await teammate.apply(change | {"recovery": {"taskTitle": "Logo"}})

    assert await list_shared_ends(account) == [END]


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


async def test_former_assignee_cannot_remove_an_estimate_by_confirming_it(
    account, teammate, task_id
):
    entry_id = await teammate.create("diaryEntries", taskId=task_id, isEstimated=True, **PAST_HOUR)
    await take_task_back(account, teammate, task_id)

    await teammate.update("diaryEntries", entry_id, isEstimated=False, deletedAt=build_instant())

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


async def test_former_assignee_can_add_earlier_work_to_an_entry(
    account, teammate, task_id, entry_id
):
    await take_task_back(account, teammate, task_id)

    await teammate.update("diaryEntries", entry_id, end=LATER_END)

    assert await list_shared_ends(account) == [LATER_END]


async def test_former_assignee_cannot_shorten_the_hours(account, teammate, task_id, entry_id):
    await take_task_back(account, teammate, task_id)

    await teammate.update("diaryEntries", entry_id, end=EARLIER_END)

    assert await list_shared_ends(account) == [END]


async def test_correction_before_the_end_is_shared_despite_a_later_note(
    account, teammate, task_id, entry_id
):
    offline_correction = build_update("diaryEntries", entry_id, end=EARLIER_END)
    await take_task_back(account, teammate, task_id)

    await teammate.apply(offline_correction, build_update("diaryEntries", entry_id, note="Done"))

    assert await list_shared_ends(account) == [EARLIER_END]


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


async def test_hours_keep_the_title_and_context_of_a_purged_task(
    account, task_id, entry_id, session_factory
):
    context_id = await account.create("contexts")
    await account.update("tasks", task_id, contextId=context_id)
    await account.delete("tasks", task_id)

    await purge_rows_of_all_users(session_factory, get_time_after(days=31))

    row = await account.pull_row("sharedTimeEntries", entry_id)
    assert (row["taskId"], row["taskTitle"], row["contextId"]) == (None, "Logo", context_id)
