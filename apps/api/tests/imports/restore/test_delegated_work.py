from tests.support.exports import download_export
from tests.support.files import download_version, upload_version
from tests.support.imports import import_file, pull_live_rows
from tests.support.restores import copy_account, get_changed_counts


async def test_an_assignees_hours_are_restored_once(account, teammate, target):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    await teammate.create("diaryEntries", taskId=task_id)

    await copy_account(account, target)
    await copy_account(account, target)

    [task] = await pull_live_rows(target, "tasks")
    [entry] = (await target.pull_rows("sharedTimeEntries")).values()
    assert (entry["taskId"], entry["personName"]) == (task["id"], "Ben")


async def test_hours_that_an_assignee_withdrew_do_not_return(account, teammate):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    entry_id = await teammate.create("diaryEntries", taskId=task_id)
    export = await download_export(account)
    await teammate.delete("diaryEntries", entry_id)

    await import_file(account, export)

    assert await account.pull_rows("sharedTimeEntries") == {}


async def test_a_delivered_file_is_restored_on_its_task(account, teammate, target):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    await upload_version(teammate, content=b"Logo", taskId=task_id)

    await copy_account(account, target)

    [link] = await pull_live_rows(target, "fileLinks")
    assert (await download_version(target, link["fileId"], 1)).content == b"Logo"


async def test_the_exporting_account_gets_no_copy_of_a_delivered_file(account, teammate):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    await upload_version(teammate, taskId=task_id)

    assert get_changed_counts(await copy_account(account, account)) == ({}, {})
