from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from anyio import run_process
from sqlalchemy import select

from daybranch.changes.epoch import CURRENT_EPOCH
from daybranch.db.engine import create_database_engine
from daybranch.models.unsynced.database_epoch import DatabaseEpoch
from dev.databases import create_temporary_database, migrate_database
from tests.db.test_migrations import ROWS_AT_0004
from tests.support.changes import build_create


async def execute_statement(database_url, statement):
    engine = create_database_engine(database_url)
    async with engine.begin() as connection:
        result = await connection.scalar(statement)
    await engine.dispose()
    return result


async def read_epoch(database_url):
    return await execute_statement(database_url, select(CURRENT_EPOCH))


@pytest.fixture
async def restore_backup():
    """Dumps a database and restores it as the manual says. Returns the address of the copy."""
    async with AsyncExitStack() as stack:

        async def restore_to_new_database(source_url):
            target_url = await stack.enter_async_context(create_temporary_database("base"))
            dump = await run_process(["pg_dump", "--format=custom", source_url])
            options = ["--single-transaction", "--clean", "--if-exists", "--dbname", target_url]
            await run_process(["pg_restore", *options], input=dump.stdout)
            return target_url

        yield restore_to_new_database


@pytest.fixture
async def old_database_url():
    """A populated database that has no fingerprint yet."""
    async with create_temporary_database(revision="0004") as database_url:
        await run_process(["psql", database_url, "--command", ROWS_AT_0004])
        yield database_url


async def test_each_restore_has_a_new_epoch(database_url, restore_backup):
    urls = [database_url, await restore_backup(database_url), await restore_backup(database_url)]

    assert len({await read_epoch(url) for url in urls}) == 3


async def test_upgrade_keeps_the_epoch(old_database_url):
    epoch = await execute_statement(old_database_url, select(DatabaseEpoch.id))

    await migrate_database(old_database_url)

    assert await read_epoch(old_database_url) == epoch


async def test_restored_backup_of_an_old_revision_has_a_new_epoch(old_database_url, restore_backup):
    epoch = await execute_statement(old_database_url, select(DatabaseEpoch.id))
    restored_url = await restore_backup(old_database_url)

    await migrate_database(restored_url)

    assert await read_epoch(restored_url) != epoch


async def test_push_for_another_epoch_stores_nothing(account):
    body = {"changes": [build_create("tasks")], "databaseEpoch": str(uuid4())}

    response = await account.client.post("/sync", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "database_restored")
    assert await account.pull_rows("tasks") == {}
