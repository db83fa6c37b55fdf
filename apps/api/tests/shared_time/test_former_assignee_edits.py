from tests.support.assignments import take_task_back
from tests.support.changes import build_instant, build_update
from tests.support.shared_time import EARLIER_END, END, LATER_END, PAST_HOUR, list_shared_ends


async def test_former_assignee_cannot_remove_the_hours(account, teammate, task_id, entry_id):
    await take_task_back(account, teammate, task_id)

    await teammate.delete("diaryEntries", entry_id)

    assert await list_shared_ends(account) == [END]


async def test_former_assignee_can_confirm_an_estimate(account, teammate, task_id):
    entry_id = await teammate.create("diaryEntries", taskId=task_id, isEstimated=True, **PAST_HOUR)
    await take_task_back(account, teammate, task_id)

    await teammate.update("diaryEntries", entry_id, isEstimated=False)

    assert not (await account.pull_row("sharedTimeEntries", entry_id))["isEstimated"]


async def test_recovery_of_an_unlinked_entry_keeps_the_hours(account, teammate, entry_id):
    change = build_update("diaryEntries", entry_id, taskId=None)

    await teammate.apply(change | {"recovery": {"taskTitle": "Logo"}})

    assert await list_shared_ends(account) == [END]


async def test_former_assignee_cannot_remove_an_estimate_by_confirming_it(
    account, teammate, task_id
):
    entry_id = await teammate.create("diaryEntries", taskId=task_id, isEstimated=True, **PAST_HOUR)
    await take_task_back(account, teammate, task_id)

    await teammate.update("diaryEntries", entry_id, isEstimated=False, deletedAt=build_instant())

    assert await list_shared_ends(account) == [END]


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
