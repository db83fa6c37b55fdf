import pytest

from tests.support.changes import build_create


@pytest.fixture(autouse=True)
def small_batches(monkeypatch):
    monkeypatch.setattr("daybranch.db.batches.BATCH_SIZE", 2)


async def test_a_deletion_cascades_through_several_batches(account):
    task_id = await account.create("tasks")
    for _ in range(5):
        subtask_id = await account.create("tasks", parentId=task_id)
        await account.create("diaryEntries", taskId=subtask_id)

    await account.delete("tasks", task_id)

    entries = (await account.pull_rows("diaryEntries")).values()
    assert [entry["taskId"] for entry in entries] == [None] * 5


async def test_the_changes_of_several_batches_are_all_published(account):
    context_id = await account.create("contexts")
    await account.apply(*(build_create("tasks", contextId=context_id) for _ in range(5)))
    cursor = await account.pull_cursor()

    await account.delete("contexts", context_id)

    tasks = (await account.pull_rows("tasks", cursor)).values()
    assert [task["contextId"] for task in tasks] == [None] * 5
