import json
from pathlib import Path

import asyncpg
import pytest

from dev.databases import create_temporary_database, migrate_database

ROWS_AT_0004 = (Path(__file__).parents[1] / "support" / "rows_at_0004.sql").read_text()
ASSIGNEE_ID = "00000000-0000-4000-8000-0000000000aa"
DECLINED_AT_MS = 1735776000000
ACCESS_LOST_AT_MS = 1735779600000
INSERT_FORMER_ASSIGNEE = f"""
    CREATE TEMPORARY TABLE assignee AS SELECT * FROM users;
    UPDATE assignee SET id = '{ASSIGNEE_ID}', email = 'ben@example.com';
    INSERT INTO users SELECT * FROM assignee;
    INSERT INTO sync_index (row_id, table_name, user_id, changed_at, is_visible)
    SELECT id, 'tasks', '{ASSIGNEE_ID}', to_timestamp({ACCESS_LOST_AT_MS} / 1000), false FROM tasks
"""
DECLINE_TASK = f"""
    UPDATE tasks SET status = 'declined', assignee_id = '{ASSIGNEE_ID}',
        declined_at = to_timestamp({DECLINED_AT_MS} / 1000)
"""


@pytest.fixture
async def database_url():
    async with create_temporary_database(revision="0004") as database_url:
        yield database_url


@pytest.fixture
async def connection(database_url):
    """Connects to a database at revision 0008 whose one task has a former assignee."""
    connection = await asyncpg.connect(database_url)
    await connection.execute(ROWS_AT_0004)
    await migrate_database(database_url, revision="0008")
    await connection.execute(INSERT_FORMER_ASSIGNEE)
    yield connection
    await connection.close()


async def load_end_times(connection):
    return json.loads(await connection.fetchval("SELECT assignment_end_times FROM tasks"))


async def test_assignment_ended_with_the_loss_of_access(database_url, connection):
    await migrate_database(database_url)

    assert await load_end_times(connection) == {ASSIGNEE_ID: ACCESS_LOST_AT_MS}


async def test_declined_assignment_ended_with_the_decline(database_url, connection):
    await migrate_database(database_url, revision="0025")
    await connection.execute(DECLINE_TASK)

    await migrate_database(database_url)

    assert await load_end_times(connection) == {ASSIGNEE_ID: DECLINED_AT_MS}
