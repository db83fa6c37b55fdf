import pytest

from tests.support.changes import build_create, create_id, list_reasons

pytestmark = pytest.mark.parametrize(
    ("table", "field", "target_table"),
    [
        ("tasks", "parentId", "tasks"),
        ("tasks", "contextId", "contexts"),
        ("tasks", "contactId", "contacts"),
        ("contexts", "parentId", "contexts"),
        ("events", "contextId", "contexts"),
        ("events", "contactId", "contacts"),
        ("events", "taskId", "tasks"),
        ("diaryEntries", "taskId", "tasks"),
    ],
)


async def test_reference_to_a_row_of_the_same_batch_is_stored(account, table, field, target_table):
    target = build_create(target_table)
    change = build_create(table, **{field: target["rowId"]})

    await account.apply(target, change)

    assert (await account.pull_row(table, change["rowId"]))[field] == target["rowId"]


async def test_reference_to_a_deleted_row_is_stored_as_null(account, table, field, target_table):
    target_id = await account.create(target_table)
    await account.delete(target_table, target_id)

    row_id = await account.create(table, **{field: target_id})

    assert (await account.pull_row(table, row_id))[field] is None


async def test_reference_to_an_unknown_row_is_not_found(account, table, field, target_table):
    rejections = await account.push(build_create(table, **{field: create_id()}))

    assert list_reasons(rejections) == ["not_found"]


async def test_reference_to_a_row_of_an_unrelated_user_is_not_found(
    account, create_account, table, field, target_table
):
    target_id = await (await create_account()).create(target_table)

    rejections = await account.push(build_create(table, **{field: target_id}))

    assert list_reasons(rejections) == ["not_found"]
