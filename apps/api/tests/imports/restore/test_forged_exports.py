"""Imports an export that was edited to claim a tier, an assignment or another user's rows."""

import json

import pytest

from tests.support.files import create_file, upload_version
from tests.support.imports import import_file, pull_live_rows
from tests.support.restores import build_edited_export, build_export_with_fields

OWNER_FIELDS = {"ownerId", "authorId"}


async def test_the_plan_and_the_address_stay(account, create_account):
    target = await create_account(email_confirmed=False)
    user_before = await target.pull_row("users", target.id)
    export = await build_export_with_fields(
        account,
        "users",
        id=target.id,
        tier="premium",
        premiumUntil="2099-01-01T00:00:00.000Z",
        trialEndsAt="2099-01-01T00:00:00.000Z",
        openTaskLimit=None,
        emailConfirmed=True,
    )

    await import_file(target, export)

    assert await target.pull_row("users", target.id) == user_before


async def test_a_task_cannot_be_assigned_to_a_teammate(account, teammate, create_account):
    source = await create_account()
    await source.create("tasks")
    export = await build_export_with_fields(
        source, "tasks", assigneeId=teammate.id, status="accepted"
    )

    await import_file(account, export)

    [task] = await pull_live_rows(account, "tasks")
    assert (task["assigneeId"], task["status"]) == (None, "open")


@pytest.mark.parametrize("claims_same_account", [False, True])
async def test_no_row_refers_to_a_row_of_another_user(
    account, target, create_account, claims_same_account
):
    other = await create_account()
    task_id, event_id = await other.create("tasks"), await other.create("events")
    context_id, contact_id = await other.create("contexts"), await other.create("contacts")
    file_id = await create_file(other)
    own_task_id = await account.create("tasks")
    await upload_version(account, taskId=own_task_id)
    await account.create("comments", taskId=own_task_id)
    for table in ("contexts", "events", "diaryEntries"):
        await account.create(table)
    labels = {"contextId": context_id, "contactId": contact_id}
    fields_by_table = {
        "contexts": {"parentId": context_id},
        "tasks": labels | {"parentId": task_id},
        "events": labels | {"taskId": task_id, "seriesId": event_id, "splitIds": [event_id]},
        "diaryEntries": labels | {"taskId": task_id},
        "comments": {"fileIds": [file_id]},
        "fileLinks": {"fileId": file_id},
    }

    def edit_data(data):
        user_id = data["users"][0]["id"] = target.id if claims_same_account else account.id
        for table, fields in fields_by_table.items():
            [row] = data[table]
            row |= fields | dict.fromkeys(OWNER_FIELDS & row.keys(), user_id)

    result = await import_file(target, await build_edited_export(account, edit_data))

    assert sum(result["counts"].values()) >= 5
    rows_json = json.dumps([await target.pull_rows(table) for table in fields_by_table])
    foreign_ids = (task_id, event_id, context_id, contact_id, file_id)
    assert [row_id for row_id in foreign_ids if row_id in rows_json] == []
