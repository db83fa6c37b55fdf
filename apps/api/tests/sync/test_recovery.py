from tests.support.changes import build_create, build_instant, build_update, create_id, list_reasons


async def recover(account, change, **recovery):
    """Returns the row after `change` was sent as a recovery."""
    await account.apply(change | {"recovery": recovery})
    return await account.pull_row(change["table"], change["rowId"])


async def load_newer_fields(account, table, row_id, updated_at):
    body = {"rows": [{"table": table, "rowId": row_id, "updatedAt": updated_at}]}
    response = await account.client.post("/sync/newer-fields", json=body)
    return response.raise_for_status().json()["fieldsByRowId"].get(row_id)


async def test_update_of_a_lost_row_does_not_create_it(account):
    rename = build_update("tasks", create_id(), title="Renamed") | {"isUpdate": True}

    assert list_reasons(await account.push(rename)) == ["not_found"]


async def test_task_keeps_its_creation_time(account):
    created_at = build_instant(days=-3)

    task = await recover(account, build_create("tasks"), createdAt=created_at)

    assert task["createdAt"] == created_at


async def test_older_copy_from_another_device_loses(account):
    task = await recover(
        account, build_create("tasks", title="New"), createdAt=build_instant(days=-3)
    )
    older_copy = build_create("tasks", task["id"], title="Old", updatedAt=build_instant(days=-1))

    assert (await recover(account, older_copy))["title"] == "New"


async def test_accepted_task_stays_accepted(account, teammate):
    task = await recover(account, build_create("tasks", assigneeId=teammate.id, status="accepted"))

    assert task["status"] == "accepted"


async def test_task_of_a_lost_teammate_returns_unassigned(account, create_account):
    stranger = await create_account()

    task = await recover(account, build_create("tasks", assigneeId=stranger.id, status="accepted"))

    assert (task["assigneeId"], task["status"]) == (None, "open")


async def test_deleted_subtask_returns_under_its_deleted_parent(account):
    deleted_at = build_instant(days=-1)
    parent = await recover(account, build_create("tasks", deletedAt=deleted_at))

    child = await recover(
        account, build_create("tasks", parentId=parent["id"], deletedAt=deleted_at)
    )

    assert (child["parentId"], child["deletedAt"]) == (parent["id"], deleted_at)


async def test_entry_keeps_the_title_of_its_deleted_task(account):
    entry = await recover(account, build_create("diaryEntries", taskId=None), taskTitle="Offer")

    assert entry["taskTitle"] == "Offer"


async def test_stopped_timer_logs_no_second_entry(account):
    task_id = await account.create("tasks")
    await account.update(
        "users", account.id, timerTaskId=task_id, timerStartedAt=build_instant(hours=-1)
    )

    await recover(account, build_update("users", account.id, timerTaskId=None, timerStartedAt=None))

    assert await account.pull_rows("diaryEntries") == {}


async def test_recovery_does_not_pass_the_open_task_limit(account):
    changes = [build_create("tasks") | {"recovery": {}} for _ in range(31)]

    assert list_reasons(await account.push(*changes)) == ["open_task_limit"]


async def test_recovery_does_not_let_an_assignee_rename_a_task(account, teammate):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    rename = build_update("tasks", task_id, title="Renamed") | {"recovery": {}}

    assert list_reasons(await teammate.push(rename)) == ["forbidden"]


async def test_newer_fields_are_those_written_after_the_version(account):
    task_id = await account.create("tasks", updatedAt=build_instant(days=-2))
    await account.update("tasks", task_id, dueDate="2027-03-01")

    assert await load_newer_fields(account, "tasks", task_id, build_instant(days=-1)) == ["dueDate"]


async def test_schedule_of_a_series_with_a_later_edit_counts_as_newer(account):
    event_id = await account.create(
        "events", recurrenceRule="FREQ=DAILY", updatedAt=build_instant(days=-2)
    )
    await account.update("events", event_id, occurrenceExclusions={"2027-01-13T09:00:00Z": True})

    fields = await load_newer_fields(account, "events", event_id, build_instant(days=-1))

    assert "excludedOccurrenceStarts" in fields


async def test_newer_fields_omit_the_row_of_another_user(account, teammate):
    task_id = await account.create("tasks")

    assert await load_newer_fields(teammate, "tasks", task_id, build_instant(days=-1)) is None
