import pytest

from tests.support.assignments import decline_task, leave_team, take_task_back
from tests.support.changes import END, START, build_anchor, build_instant, build_update
from tests.support.clock import get_time_after


@pytest.fixture
async def task_id(account, teammate):
    return await account.create("tasks", assigneeId=teammate.id)


async def create_block(account, task_id, *, days, **fields):
    times = {
        "start": build_instant(days=days, seconds=-1),
        "end": build_instant(days=days, hours=1),
    }
    return await account.create("events", taskId=task_id, **times, **fields)


async def list_live_event_ids(account):
    events = (await account.pull_rows("events")).values()
    return [event["id"] for event in events if not event["deletedAt"]]


@pytest.mark.parametrize("end_assignment", [take_task_back, decline_task, leave_team])
async def test_only_future_blocks_of_the_assignee_go(account, teammate, task_id, end_assignment):
    owner_block_id = await create_block(account, task_id, days=1)
    past_block_id = await create_block(teammate, task_id, days=-1)
    await create_block(teammate, task_id, days=1)

    await end_assignment(account, teammate, task_id)

    assert await list_live_event_ids(teammate) == [past_block_id]
    assert await list_live_event_ids(account) == [owner_block_id]


async def test_future_block_that_arrives_after_the_end_goes(account, teammate, task_id):
    await take_task_back(account, teammate, task_id)

    await create_block(teammate, task_id, days=1)

    assert await list_live_event_ids(teammate) == []


async def test_block_follows_a_rename_of_its_task(account, teammate, task_id):
    block_id = await create_block(teammate, task_id, days=1)
    cursor = await teammate.pull_cursor()

    await account.update("tasks", task_id, title="Renamed")

    assert (await teammate.pull_rows("events", cursor))[block_id]["title"] == "Renamed"


async def test_block_that_arrives_after_a_rename_gets_the_new_title(account, teammate, task_id):
    await account.update("tasks", task_id, title="Renamed")

    block_id = await create_block(teammate, task_id, days=1, title="Logo")

    assert (await teammate.pull_row("events", block_id))["title"] == "Renamed"


async def test_former_assignee_gets_no_later_title(account, teammate, task_id):
    await account.update("tasks", task_id, title="Logo")
    block_id = await create_block(teammate, task_id, days=-1)

    await account.apply(
        build_update("tasks", task_id, assigneeId=None),
        build_update("tasks", task_id, title="Redo the logo"),
    )

    assert (await teammate.pull_row("events", block_id))["title"] == "Logo"


async def test_future_block_goes_with_a_deleted_task(account, task_id):
    await create_block(account, task_id, days=1)

    await account.delete("tasks", task_id)

    assert await list_live_event_ids(account) == []


async def test_restore_returns_only_the_blocks_that_went_with_the_task(account, task_id):
    block_id = await create_block(account, task_id, days=1)
    await account.delete("events", await create_block(account, task_id, days=2))
    await account.delete("tasks", task_id)

    await account.update("tasks", task_id, deletedAt=None)

    assert await list_live_event_ids(account) == [block_id]


async def test_repeating_block_ends_while_its_task_is_deleted(account, task_id):
    block_id = await create_block(account, task_id, days=-3, recurrenceRule="FREQ=DAILY")

    await account.delete("tasks", task_id)
    ended_block = await account.pull_row("events", block_id)
    await account.update("tasks", task_id, deletedAt=None)

    assert ended_block["recurrenceRule"] == f"FREQ=DAILY;UNTIL={get_time_after():%Y%m%d}"
    assert (await account.pull_row("events", block_id))["recurrenceRule"] == "FREQ=DAILY"


async def test_assignee_does_not_pull_the_planning_of_the_owner(account, teammate, task_id):
    planning = {
        "scheduledStart": START,
        "scheduledEnd": END,
        "reminderMinutesBefore": 10,
        "deferUntilDate": "2027-02-01",
        "isSomeday": True,
    }

    await account.update("tasks", task_id, **planning)

    defaults = dict.fromkeys(planning) | {"isSomeday": False}
    assert planning.items() <= (await account.pull_row("tasks", task_id)).items()
    assert defaults.items() <= (await teammate.pull_row("tasks", task_id)).items()


async def test_assignee_does_not_pull_the_blocks_of_a_former_repeat(account, teammate, task_id):
    anchor = build_anchor(scheduledStart=START, scheduledEnd=END)
    occurrence = {"date": "2027-02-01", "isDone": True, "block": {"start": START, "end": END}}
    await account.update("tasks", task_id, repeatAnchor=anchor, recentOccurrences=[occurrence])

    task = await teammate.pull_row("tasks", task_id)

    assert (task["repeatAnchor"], task["recentOccurrences"]) == (None, [])
