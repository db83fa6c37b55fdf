import pytest

from tests.support.changes import (
    END,
    START,
    build_create,
    build_delete,
    build_instant,
    build_update,
    list_invalid_fields,
    list_reasons,
)

ALL_DAY_FIELDS = {
    "allDay": True,
    "start": "2027-06-10T00:00:00.000Z",
    "end": "2027-06-11T00:00:00.000Z",
}


async def test_new_context_takes_the_color_of_its_parent(account):
    parent = build_create("contexts", color="rose")
    child = build_create("contexts", parentId=parent["rowId"])

    await account.apply(parent, child)

    assert (await account.pull_row("contexts", child["rowId"]))["color"] == "rose"


async def test_deleting_a_context_moves_its_children_to_its_parent(account):
    root_id = await account.create("contexts")
    middle_id = await account.create("contexts", parentId=root_id)
    leaf_id = await account.create("contexts", parentId=middle_id)

    await account.delete("contexts", middle_id)

    assert (await account.pull_row("contexts", leaf_id))["parentId"] == root_id


@pytest.mark.parametrize("table", ["tasks", "events"])
@pytest.mark.parametrize(
    ("target_table", "field"), [("contexts", "contextId"), ("contacts", "contactId")]
)
async def test_delete_clears_even_a_newer_reference(account, table, target_table, field):
    target_id = await account.create(target_table, updatedAt=build_instant(days=-2))
    row_id = await account.create(table, **{field: target_id})
    cursor = await account.pull_cursor()

    await account.delete(target_table, target_id, updatedAt=build_instant(days=-1))

    assert (await account.pull_rows(table, cursor))[row_id][field] is None


async def test_delete_clears_a_reference_that_the_same_batch_created(account):
    context_id = await account.create("contexts")
    change = build_create("tasks", contextId=context_id)

    await account.apply(change, build_delete("contexts", context_id))

    assert (await account.pull_row("tasks", change["rowId"]))["contextId"] is None


async def test_deleting_a_contact_clears_the_role_on_its_tasks(account):
    contact_id = await account.create("contacts")
    task_id = await account.create("tasks", contactId=contact_id, contactRole="for_them")

    await account.delete("contacts", contact_id)

    assert (await account.pull_row("tasks", task_id))["contactRole"] is None


@pytest.mark.parametrize(
    ("table", "fields", "expected_field"),
    [
        ("events", {"start": END, "end": START}, "end"),
        ("events", {"allDay": True}, "start"),
        ("diaryEntries", {"start": END, "end": START, "source": "auto_complete"}, "end"),
        ("diaryEntries", {"start": START, "end": START}, "end"),
        ("tasks", {"scheduledStart": START, "scheduledEnd": START}, "scheduledEnd"),
        ("tasks", {"scheduledStart": START}, "scheduledEnd"),
        ("tasks", {"scheduledEnd": END}, "scheduledStart"),
    ],
)
async def test_inconsistent_times_are_invalid(account, table, fields, expected_field):
    rejections = await account.push(build_create(table, **fields))

    assert list_invalid_fields(rejections) == [expected_field]


async def test_automatic_diary_entry_may_have_no_duration(account):
    change = build_create("diaryEntries", start=START, end=START, source="auto_progress")

    assert await account.push(change) == []


async def test_all_day_event_keeps_its_utc_midnights(create_account):
    account = await create_account(time_zone="Pacific/Auckland")

    event_id = await account.create("events", **ALL_DAY_FIELDS)

    assert ALL_DAY_FIELDS.items() <= (await account.pull_row("events", event_id)).items()


async def test_later_move_wins_against_an_earlier_switch_to_all_day(account):
    event_id = await account.create("events", updatedAt=build_instant(days=-2))
    await account.update("events", event_id, start=START, end=END)

    await account.update("events", event_id, **ALL_DAY_FIELDS, updatedAt=build_instant(days=-1))

    event = await account.pull_row("events", event_id)
    assert (event["allDay"], event["start"]) == (False, START)


async def test_user_edits_their_preferences(account):
    preferences = {
        "timeZone": "Asia/Kolkata",
        "locale": "de-DE",
        "timeFormat": "12h",
        "workingDays": [0, 6],
    }

    await account.update("users", account.id, **preferences)

    assert preferences.items() <= (await account.pull_row("users", account.id)).items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("tier", "premium"),
        ("emailConfirmed", True),
        ("email", "a@example.com"),
        ("workdayEndMinute", 0),
        ("workingDays", []),
    ],
)
async def test_user_cannot_write_a_protected_or_inconsistent_field(account, field, value):
    rejections = await account.push(build_update("users", account.id, **{field: value}))

    assert list_invalid_fields(rejections) == [field]


async def test_timer_cannot_run_on_a_task_of_an_unrelated_user(account, create_account):
    task_id = await (await create_account()).create("tasks")

    rejections = await account.push(build_update("users", account.id, timerTaskId=task_id))

    assert list_reasons(rejections) == ["not_found"]
