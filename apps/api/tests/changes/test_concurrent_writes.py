import asyncio
from itertools import permutations
from random import Random

import pytest

from tests.support.changes import build_completion, build_create, build_delete, build_update
from tests.support.teams import create_team

PUSH_COUNT = 10


def choose_change(random, task_ids, user_ids):
    task_id = random.choice(task_ids)
    return random.choice(
        [
            build_update("tasks", task_id, assigneeId=random.choice([None, *user_ids])),
            build_update("tasks", task_id, percentDone=random.randrange(100)),
            build_update("tasks", task_id, deletedAt=None),
            build_completion(task_id),
            build_delete("tasks", task_id),
            build_create("comments", taskId=task_id),
            build_create("diaryEntries", taskId=task_id),
            build_create("contacts"),
        ]
    )


def apply_pages(pages):
    """Returns the rows, by table and id, that a device has after pulling `pages`."""
    rows = {}
    for page in pages:
        rows |= {(table, row["id"]): row for table in page["rows"] for row in page["rows"][table]}
        for removed_row in page["removedRows"]:
            rows.pop((removed_row["table"], removed_row["rowId"]), None)
    return rows


@pytest.mark.parametrize("seed", range(2))
async def test_pulls_between_concurrent_writes_of_teammates_miss_no_row(create_account, seed):
    random = Random(seed)
    accounts = [await create_account() for _ in range(3)]
    await create_team(*accounts)
    user_ids = [account.id for account in accounts]
    task_ids = [
        await owner.create("tasks", assigneeId=assignee.id)
        for owner, assignee in permutations(accounts, 2)
    ]

    async def push_and_pull(account):
        pages = await account.pull_pages()
        for _ in range(PUSH_COUNT):
            change_count = random.randint(1, 8)
            await account.push(
                *(choose_change(random, task_ids, user_ids) for _ in range(change_count))
            )
            pages += await account.pull_pages(pages[-1]["cursor"])
        return pages

    pages_by_account = await asyncio.gather(*map(push_and_pull, accounts))

    for account, pages in zip(accounts, pages_by_account, strict=True):
        last_pages = await account.pull_pages(pages[-1]["cursor"])
        assert apply_pages(pages + last_pages) == apply_pages(await account.pull_pages())
