from types import SimpleNamespace

import pytest

from tests.support.changes import build_create, list_reasons


@pytest.fixture
async def work(account):
    """An entry on a subtask that has a contact, under a project that has a context."""
    context_id, contact_id = await account.create("contexts"), await account.create("contacts")
    project_id = await account.create("tasks", contextId=context_id)
    task_id = await account.create("tasks", parentId=project_id, contactId=contact_id)
    entry_id = await account.create("diaryEntries", taskId=task_id)
    return SimpleNamespace(
        context_id=context_id, contact_id=contact_id, task_id=task_id, entry_id=entry_id
    )


async def pull_references(account, entry_id):
    entry = await account.pull_row("diaryEntries", entry_id)
    return entry["contextId"], entry["contactId"]


async def test_an_entry_keeps_the_context_and_contact_of_its_deleted_task(account, work):
    await account.delete("tasks", work.task_id)

    assert await pull_references(account, work.entry_id) == (work.context_id, work.contact_id)


async def test_an_entry_that_arrives_after_the_deletion_gets_them_too(account, work):
    await account.delete("tasks", work.task_id)

    entry_id = await account.create("diaryEntries", taskId=work.task_id, contextId=None)

    assert await pull_references(account, entry_id) == (work.context_id, work.contact_id)


async def test_a_restore_clears_the_copied_references(account, work):
    await account.delete("tasks", work.task_id)

    await account.update("tasks", work.task_id, deletedAt=None)

    assert await pull_references(account, work.entry_id) == (None, None)


async def test_a_deletion_keeps_the_own_context_of_an_entry(account, work):
    own_context_id = await account.create("contexts")
    await account.update("diaryEntries", work.entry_id, contextId=own_context_id)

    await account.delete("tasks", work.task_id)

    assert await pull_references(account, work.entry_id) == (own_context_id, work.contact_id)


async def test_a_restore_keeps_a_context_that_was_chosen_in_between(account, work):
    await account.delete("tasks", work.task_id)
    own_context_id = await account.create("contexts")
    await account.update("diaryEntries", work.entry_id, contextId=own_context_id)

    await account.update("tasks", work.task_id, deletedAt=None)

    assert await pull_references(account, work.entry_id) == (own_context_id, None)


async def test_no_task_detaches_an_entry_from_its_deleted_task(account, work):
    await account.delete("tasks", work.task_id)

    await account.update("diaryEntries", work.entry_id, taskId=None, taskTitle=None)
    await account.update("tasks", work.task_id, deletedAt=None)

    entry = await account.pull_row("diaryEntries", work.entry_id)
    assert (entry["taskId"], entry["taskTitle"]) == (None, None)
    assert entry["contextId"] == work.context_id


@pytest.mark.parametrize(("table", "field"), [("contexts", "contextId"), ("contacts", "contactId")])
async def test_deleting_a_context_or_contact_clears_it_on_entries(account, table, field):
    row_id = await account.create(table)
    entry_id = await account.create("diaryEntries", **{field: row_id})

    await account.delete(table, row_id)

    assert await pull_references(account, entry_id) == (None, None)


async def test_an_entry_cannot_refer_to_the_context_of_another_user(account, create_account):
    context_id = await (await create_account()).create("contexts")

    rejections = await account.push(build_create("diaryEntries", contextId=context_id))

    assert list_reasons(rejections) == ["not_found"]
