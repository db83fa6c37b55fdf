import asyncio
from random import Random

import pytest

from tests.support.changes import build_create, build_delete, build_update, create_id, list_reasons

pytestmark = pytest.mark.parametrize("table", ["tasks", "contexts"])


async def test_second_of_two_opposite_moves_is_rejected(account, table):
    first_id, second_id = await account.create(table), await account.create(table)
    await account.update(table, first_id, parentId=second_id)

    rejections = await account.push(build_update(table, second_id, parentId=first_id))

    assert list_reasons(rejections) == ["parent_cycle"]
    assert (await account.pull_row(table, second_id))["parentId"] is None


async def test_one_of_two_simultaneous_opposite_moves_is_rejected(account, table):
    first_id, second_id = await account.create(table), await account.create(table)

    results = await asyncio.gather(
        account.push(build_update(table, first_id, parentId=second_id)),
        account.push(build_update(table, second_id, parentId=first_id)),
    )

    assert sorted(map(list_reasons, results)) == [[], ["parent_cycle"]]


async def test_new_row_cannot_be_its_own_parent(account, table):
    row_id = create_id()

    rejections = await account.push(build_create(table, row_id, parentId=row_id))

    assert list_reasons(rejections) == ["parent_cycle"]


async def test_cycle_through_rows_of_the_same_batch_is_rejected(account, table):
    root_id, child_id, grandchild_id = create_id(), create_id(), create_id()

    rejections = await account.push(
        build_create(table, root_id),
        build_create(table, child_id, parentId=root_id),
        build_create(table, grandchild_id, parentId=child_id),
        build_update(table, root_id, parentId=grandchild_id),
    )

    assert list_reasons(rejections) == ["parent_cycle"]


async def test_moving_a_parent_leaves_its_children_unchanged(account, table):
    parent_id, target_id = await account.create(table), await account.create(table)
    await account.apply(
        *(build_create(table, parentId=parent_id, sortOrder=index) for index in range(3))
    )
    cursor = await account.pull_cursor()

    await account.update(table, parent_id, parentId=target_id, sortOrder=-1024)

    assert (await account.pull_rows(table, cursor)).keys() == {parent_id}


@pytest.mark.parametrize("seed", range(3))
async def test_every_row_has_a_root_after_random_moves_deletes_and_restores(account, table, seed):
    random = Random(seed)
    row_ids = [create_id() for _ in range(8)]
    changes = [build_create(table, row_id) for row_id in row_ids]
    for row_id in random.choices(row_ids, k=120):
        move = build_update(table, row_id, parentId=random.choice(row_ids))
        restore = build_update(table, row_id, deletedAt=None)
        changes += random.choices([move, restore, build_delete(table, row_id)], weights=[6, 3, 1])

    for index in range(0, len(changes), 8):
        await account.push(*changes[index : index + 8])

    live_rows = [row for row in (await account.pull_rows(table)).values() if not row["deletedAt"]]
    reachable_ids = {None}
    for _ in live_rows:
        reachable_ids |= {row["id"] for row in live_rows if row["parentId"] in reachable_ids}
    assert reachable_ids - {None} == {row["id"] for row in live_rows}


async def test_cycle_through_a_new_row_and_stored_rows_is_rejected(account, table):
    root_id = await account.create(table)
    child_id = await account.create(table, parentId=root_id)
    grandchild_id = await account.create(table, parentId=child_id)
    new_id = create_id()

    rejections = await account.push(
        build_create(table, new_id, parentId=grandchild_id),
        build_update(table, root_id, parentId=new_id),
    )

    assert list_reasons(rejections) == ["parent_cycle"]
