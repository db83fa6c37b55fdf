import pytest
from hypothesis import HealthCheck, given, settings, strategies

from daybranch.sync.writable_tables import RULES_BY_TABLE
from tests.support.changes import (
    REQUIRED_FIELDS,
    build_create,
    build_delete,
    build_update,
    create_id,
    list_invalid_fields,
    list_reasons,
)

TABLE_FIELD_PAIRS = [
    (table, field)
    for table in REQUIRED_FIELDS
    for field in RULES_BY_TABLE[table].payload_adapter.json_schema()["properties"]
]
JSON_SCALARS = strategies.one_of(
    strategies.none(),
    strategies.booleans(),
    strategies.integers(),
    strategies.floats(),
    strategies.text(strategies.characters()),
    strategies.dates().map(str),
    strategies.datetimes().map(lambda instant: f"{instant.isoformat()}-12:00"),
)


@settings(derandomize=True, deadline=None, max_examples=40, suppress_health_check=list(HealthCheck))
@given(value=JSON_SCALARS | strategies.lists(JSON_SCALARS, max_size=2))
async def test_no_value_in_any_field_fails_the_batch(create_account, value):
    account = await create_account(tier="premium")
    changes = [build_create(table, **{field: value}) for table, field in TABLE_FIELD_PAIRS]
    valid_change = build_create("tasks")

    await account.push(*changes, valid_change)

    assert valid_change["rowId"] in await account.pull_rows("tasks")


@pytest.mark.parametrize(
    ("table", "field", "value"),
    [
        ("tasks", "title", "a\x00b"),
        ("tasks", "title", "lone \ud83c"),
        ("tasks", "title", " \n "),
        ("tasks", "title", "x" * 201),
        ("tasks", "title", None),
        ("tasks", "notes", "x" * 20_001),
        ("tasks", "notes", "\udfff"),
        ("tasks", "sortOrder", 2**63),
        ("tasks", "sortOrder", float("nan")),
        ("tasks", "priority", 0),
        ("tasks", "priority", True),
        ("tasks", "percentDone", 101),
        ("tasks", "estimatedMinutes", 2**31),
        ("tasks", "status", "paused"),
        ("tasks", "dueDate", "2027-02-30"),
        ("tasks", "reminderAt", "0001-01-01T00:00:00+14:00"),
        ("tasks", "reminderAt", "2027-01-12T09:00:00"),
        ("tasks", "timeZone", "../etc"),
        ("tasks", "parentId", "inbox"),
        ("tasks", "ownerId", None),
        ("tasks", "updatedAt", 12345),
        ("contexts", "color", "black"),
        ("contacts", "phones", ["1"] * 51),
        ("contacts", "emails", ["a\x00"]),
        ("events", "location", "\x00"),
        ("diaryEntries", "rating", 4),
    ],
    ids=lambda value: ascii(value)[:20],
)
async def test_invalid_value_rejects_only_its_change(account, table, field, value):
    changes = [build_create(table), build_create(table, **{field: value}), build_create(table)]

    rejections = await account.push(*changes)

    assert list_invalid_fields(rejections) == [field]
    assert (await account.pull_rows(table)).keys() == {changes[0]["rowId"], changes[2]["rowId"]}


@pytest.mark.parametrize(
    ("field", "value"),
    [("payload", None), ("payload", []), ("table", "invoices"), ("op", "merge"), ("rowId", "1")],
)
async def test_malformed_change_is_rejected_with_its_ids(account, field, value):
    change = build_create("tasks") | {field: value}

    rejections = await account.push(change, build_create("tasks"))

    assert rejections == [
        {"id": change["id"], "rowId": change["rowId"], "reason": "invalid", "field": field}
    ]


async def test_field_name_with_a_lone_surrogate_is_invalid(account):
    rejections = await account.push(build_create("tasks", **{"\ud83c": 1}))

    assert list_reasons(rejections) == ["invalid"]


async def test_create_without_a_required_field_names_it(account):
    rejections = await account.push(build_update("tasks", create_id(), notes="No title"))

    assert list_invalid_fields(rejections) == ["title"]


async def test_later_changes_to_a_rejected_row_are_blocked(account):
    task_id = await account.create("tasks")

    rejections = await account.push(
        build_update("tasks", task_id, title=""), build_update("tasks", task_id, priority=1)
    )

    assert list_reasons(rejections) == ["invalid", "blocked"]


async def test_rejected_change_writes_none_of_its_fields(account):
    task_id = await account.create("tasks")
    expected_task = await account.pull_row("tasks", task_id)

    await account.push(build_update("tasks", task_id, title="Edited", contextId=create_id()))

    assert await account.pull_row("tasks", task_id) == expected_task


async def test_rejected_change_can_be_retried_with_the_same_id(account):
    context_id = create_id()
    change = build_create("tasks", contextId=context_id)
    await account.push(change)

    await account.apply(build_create("contexts", context_id), change)

    assert change["rowId"] in await account.pull_rows("tasks")


async def test_delete_of_an_unknown_row_is_not_found(account):
    assert list_reasons(await account.push(build_delete("tasks", create_id()))) == ["not_found"]


@pytest.mark.parametrize("table", ["users", "messages", "files"])
async def test_device_cannot_create_rows_that_the_server_creates(account, table):
    assert list_reasons(await account.push(build_update(table, create_id()))) == ["not_found"]


async def test_batch_of_501_changes_is_rejected_with_the_limit(account):
    response = await account.client.post("/sync", json={"changes": [build_create("tasks")] * 501})

    assert response.status_code == 422
    assert "500" in response.json()["detail"]


async def test_payload_with_1000_fields_is_rejected_as_a_whole(account):
    change = build_create("tasks", **{f"field{index}": 0 for index in range(1000)})

    assert list_invalid_fields(await account.push(change)) == ["payload"]


@pytest.mark.parametrize(
    "instant",
    ["9998-12-31T23:00:00-05:00", "1000-01-01T00:00:00+05:00", "9999-12-31T23:00:00-05:00"],
)
async def test_an_instant_whose_utc_year_is_out_of_range_is_invalid(account, instant):
    rejections = await account.push(build_create("tasks", reminderAt=instant))

    assert list_invalid_fields(rejections) == ["reminderAt"]
