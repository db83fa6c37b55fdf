from random import Random
from uuid import UUID

import pytest

from daybranch.sync.purge import purge_deleted_rows
from tests.support.changes import START, build_create, build_delete, build_update
from tests.support.clock import get_time_after
from tests.support.files import create_file
from tests.support.teams import create_team

TABLES = ["tasks", "contexts", "contacts", "events", "diaryEntries", "comments", "fileLinks"]
STEP_COUNT = 40


class Replica:
    """The cache of one device, kept current by incremental pulls."""

    def __init__(self, account):
        self.account = account
        self.cursor = None
        self.rows = {}

    async def pull(self):
        for page in await self.account.pull_pages(self.cursor):
            self.cursor = page["cursor"]
            for table, rows in page["rows"].items():
                self.rows |= {(table, row["id"]): row for row in rows}
            for removed in page["removedRows"]:
                self.rows.pop((removed["table"], removed["rowId"]), None)
        return self.rows


def build_random_change(random, replica, user_ids):
    def choose_id(table):
        row_ids = [row_id for name, row_id in replica.rows if name == table]
        return random.choice(row_ids or [None])

    table = random.choice([*TABLES, "tasks", "tasks", "tasks"])
    fields = {
        "tasks": random.choice(
            [
                {"assigneeId": random.choice([None, *user_ids])},
                {"assigneeId": random.choice(user_ids), "parentId": choose_id("tasks")},
                {"contextId": choose_id("contexts"), "contactId": choose_id("contacts")},
                {"status": random.choice(["accepted", "declined"])},
                {"completedAt": random.choice([None, START])},
            ]
        ),
        "contexts": {"parentId": choose_id("contexts")},
        "contacts": {},
        "events": {"taskId": choose_id("tasks"), "contextId": choose_id("contexts")},
        "diaryEntries": {"taskId": choose_id("tasks")},
        "comments": {"taskId": choose_id("tasks")},
        "fileLinks": {"taskId": choose_id("tasks"), "fileId": choose_id("files")},
    }[table]
    new_id = str(UUID(int=random.getrandbits(128)))
    row_id = choose_id(table) or new_id
    changes = [
        build_create(table, new_id, **fields),
        build_update(table, row_id, **fields),
        build_delete(table, row_id),
        build_update(table, row_id, deletedAt=None),
    ]
    return random.choices(changes, weights=[3, 4, 1, 1])[0]


@pytest.mark.parametrize("seed", range(3))
async def test_incremental_pulls_converge_on_a_first_pull(create_account, job_context, seed):
    random = Random(seed)
    accounts = [await create_account() for _ in range(3)]
    team_id = await create_team(*accounts)
    replicas = [Replica(account) for account in accounts]
    user_ids = [account.id for account in accounts]
    for account in accounts:
        await create_file(account)

    for replica in random.choices(replicas, k=STEP_COUNT):
        await replica.account.push(
            *(build_random_change(random, replica, user_ids) for _ in range(8))
        )
        await replica.pull()
    await accounts[1].client.post(f"/teams/{team_id}/leave")
    await purge_deleted_rows(job_context, get_time_after(days=31))

    for replica in replicas:
        assert await replica.pull() == await Replica(replica.account).pull()
