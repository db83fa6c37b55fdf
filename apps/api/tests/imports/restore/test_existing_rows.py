"""Imports an export into an account that has rows already."""

from tests.support.exports import download_export, read_export
from tests.support.files import create_file, download_version, upload_version
from tests.support.imports import import_file, pull_live_rows, pull_tasks_by_title
from tests.support.restores import copy_account, get_changed_counts, list_result_warnings


async def test_a_newer_export_updates_an_unedited_row(account, target):
    task_id = await account.create("tasks", title="Draft")
    await copy_account(account, target)
    await account.update("tasks", task_id, title="Final")

    result = await copy_account(account, target)

    assert get_changed_counts(result) == ({}, {"tasks": 1})
    assert list(await pull_tasks_by_title(target)) == ["Final"]


async def test_a_statement_leaves_out_the_copy_of_an_excluded_entry(account, target):
    entry_id = await account.create("diaryEntries")
    await account.create("contexts", statementExcludedEntryIds=[str(entry_id)])

    await copy_account(account, target)

    [context] = await pull_live_rows(target, "contexts")
    [entry] = await pull_live_rows(target, "diaryEntries")
    assert context["statementExcludedEntryIds"] == [entry["id"]]


async def test_a_newer_export_leaves_an_edited_row(account, target):
    task_id = await account.create("tasks", title="Draft")
    await copy_account(account, target)
    await target.update("tasks", *await target.pull_rows("tasks"), title="Mine")
    await account.update("tasks", task_id, title="Final")

    await copy_account(account, target)

    assert list(await pull_tasks_by_title(target)) == ["Mine"]


async def test_an_older_export_changes_nothing(account, target):
    task_id = await account.create("tasks", title="Draft")
    older_export = await download_export(account)
    await account.update("tasks", task_id, title="Final")
    await copy_account(account, target)

    assert get_changed_counts(await import_file(target, older_export)) == ({}, {})


async def test_a_newer_export_adds_a_later_file_version(account, target):
    file_id = await create_file(account)
    await copy_account(account, target)
    await upload_version(account, file_id, b"Second")

    await copy_account(account, target)

    [file] = await pull_live_rows(target, "files")
    assert (await download_version(target, file["id"], file["currentVersion"])).content == b"Second"


async def test_an_update_forms_no_cycle_with_a_moved_task(account, target):
    shed_id, roof_id = [await account.create("tasks", title=title) for title in ("Shed", "Roof")]
    await copy_account(account, target)
    copies = await pull_tasks_by_title(target)
    await target.update("tasks", copies["Roof"]["id"], parentId=copies["Shed"]["id"])
    await account.update("tasks", shed_id, parentId=roof_id)

    await copy_account(account, target)

    assert (await pull_tasks_by_title(target))["Shed"]["parentId"] is None


async def test_a_deleted_file_returns_once(account):
    task_id = await account.create("tasks")
    await upload_version(account, taskId=task_id)
    export = await download_export(account)
    await account.delete("files", *await account.pull_rows("files"))

    await import_file(account, export)
    await import_file(account, export)

    [link] = await pull_live_rows(account, "fileLinks")
    assert link["taskId"] == task_id
    assert (await download_version(account, link["fileId"])).content == b"Brief"


async def test_a_file_that_was_attached_again_gets_no_second_link(account):
    link_fields = {"taskId": await account.create("tasks"), "fileId": await create_file(account)}
    link_id = await account.create("fileLinks", **link_fields)
    export = await download_export(account)
    await account.delete("fileLinks", link_id)
    await account.create("fileLinks", **link_fields)

    await import_file(account, export)

    assert len(await pull_live_rows(account, "fileLinks")) == 1


async def test_a_task_in_trash_is_not_added_again(account):
    task_id = await account.create("tasks", title="Shed")
    export = await download_export(account)
    await account.delete("tasks", task_id)

    result = await import_file(account, export)

    assert get_changed_counts(result) == ({}, {})
    assert list_result_warnings(result) == [("task_in_trash", "Shed", None)]


async def test_a_task_leaves_the_restored_trash_with_its_files_and_hours(account, target):
    source_task_id = await account.create("tasks")
    await upload_version(account, taskId=source_task_id)
    await account.create("diaryEntries", taskId=source_task_id)
    await account.delete("tasks", source_task_id)
    await copy_account(account, target)
    [task_id] = await target.pull_rows("tasks")

    await target.update("tasks", task_id, deletedAt=None)

    for table in ("fileLinks", "diaryEntries"):
        assert [row["taskId"] for row in await pull_live_rows(target, table)] == [task_id]


async def test_rows_from_the_exported_csv_gain_the_diary(account, target):
    task_id = await account.create("tasks", contextId=await account.create("contexts"))
    await account.create("diaryEntries", taskId=task_id)
    await import_file(target, (await read_export(account))["tasks.csv"])

    result = await copy_account(account, target)

    assert get_changed_counts(result) == ({"diaryEntries": 1}, {})


async def test_a_context_with_the_same_path_gains_the_values_that_it_lacks(account, target):
    await account.create("contexts", name="Work", hourlyRate=9000, monthlyBudgetMinutes=60)
    await target.create("contexts", name="work", monthlyBudgetMinutes=120)

    await copy_account(account, target)

    [context] = await pull_live_rows(target, "contexts")
    assert (context["hourlyRate"], context["monthlyBudgetMinutes"]) == (9000, 120)


async def test_a_merged_context_gains_the_statement_options(account, target):
    entry_id = await account.create("diaryEntries")
    await account.create(
        "contexts",
        name="Work",
        statementRoundingMinutes=15,
        statementHasNotes=True,
        statementExcludedEntryIds=[str(entry_id)],
    )
    await target.create("contexts", name="Work")

    await copy_account(account, target)

    [context] = await pull_live_rows(target, "contexts")
    [entry] = await pull_live_rows(target, "diaryEntries")
    assert (context["statementRoundingMinutes"], context["statementHasNotes"]) == (15, True)
    assert context["statementExcludedEntryIds"] == [entry["id"]]


async def test_a_merged_context_is_recognized_after_a_rename(account, target):
    await account.create("contexts", name="Work")
    context_id = await target.create("contexts", name="Work")
    await copy_account(account, target)
    await target.update("contexts", context_id, name="Office")

    assert get_changed_counts(await copy_account(account, target)) == ({}, {})


async def test_a_contact_with_the_same_name_and_phone_is_merged(account, target):
    fields = {"name": "Ida", "phones": ["030 1234567"]}
    await account.create("contacts", **fields, emails=["ida@example.com"], hourlyRate=9000)
    await target.create("contacts", **fields)

    await copy_account(account, target)

    [contact] = await pull_live_rows(target, "contacts")
    assert (contact["emails"], contact["hourlyRate"]) == (["ida@example.com"], 9000)


async def test_a_task_refers_to_the_contact_that_its_own_was_merged_into(account, target):
    fields = {"name": "Ida", "emails": ["ida@example.com"]}
    await account.create("tasks", contactId=await account.create("contacts", **fields))
    contact_id = await target.create("contacts", **fields)

    await copy_account(account, target)

    assert [task["contactId"] for task in await pull_live_rows(target, "tasks")] == [contact_id]


async def test_a_chosen_currency_stays_with_a_warning(account, target):
    await account.update("users", account.id, currency="EUR")
    await target.update("users", target.id, currency="USD")

    result = await copy_account(account, target)

    assert (await target.pull_row("users", target.id))["currency"] == "USD"
    assert list_result_warnings(result) == [("currency_differs", "EUR", None)]


async def test_working_hours_stay_if_they_would_end_before_their_start(account, target):
    await account.update("users", account.id, workdayEndMinute=12 * 60)
    await target.update("users", target.id, workdayStartMinute=13 * 60)

    assert get_changed_counts(await copy_account(account, target)) == ({}, {})
