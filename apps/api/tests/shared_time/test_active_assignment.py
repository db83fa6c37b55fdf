import pytest
from sqlalchemy import update

from daybranch.models.diary_entry import DiaryEntry
from daybranch.sync.purge import purge_rows_of_all_users
from tests.support.changes import build_instant
from tests.support.clock import get_time_after
from tests.support.exports import read_export
from tests.support.shared_time import END, LATER_END, PAST_HOUR, START, list_shared_ends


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


async def test_hours_keep_the_title_and_context_of_a_purged_task(
    account, task_id, entry_id, session_factory
):
    context_id = await account.create("contexts")
    await account.update("tasks", task_id, contextId=context_id)
    await account.delete("tasks", task_id)

    await purge_rows_of_all_users(session_factory, get_time_after(days=31))

    row = await account.pull_row("sharedTimeEntries", entry_id)
    assert (row["taskId"], row["taskTitle"], row["contextId"]) == (None, "Logo", context_id)
