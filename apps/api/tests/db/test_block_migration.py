import json
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import asyncpg
import pytest

from dev.databases import create_temporary_database, migrate_database

ROWS_AT_0004 = (Path(__file__).parents[1] / "support" / "rows_at_0004.sql").read_text()
DELETED_TASK_ID, RENAMED_TASK_ID = uuid4(), uuid4()
UPDATED_AT_MS = 1735776000000
UNLINKED = {"task_id": UPDATED_AT_MS}
# By case: the title, the task, the days until the start, the rule and the field timestamps.
EVENTS = {
    "future of deleted task": ("Logo", DELETED_TASK_ID, 1, None, {}),
    "past of deleted task": ("Logo", DELETED_TASK_ID, -1, None, {}),
    "series of deleted task": ("Logo", DELETED_TASK_ID, -1, "FREQ=DAILY", {}),
    "future of lost task": ("Logo", None, 1, None, UNLINKED),
    "edited after the loss": ("Logo", None, 1, None, {"task_id": UPDATED_AT_MS - 1}),
    "plain event": ("Logo", None, 1, None, {}),
    "never assigned": ("Dentist", None, 1, None, UNLINKED),
    "of renamed task": ("Old title", RENAMED_TASK_ID, 1, None, {}),
}
INSERT_TASK = """
    INSERT INTO tasks (
        id, deleted_at, owner_id, created_at, updated_at, field_timestamps, title, notes, priority,
        percent_done, status, sort_order, repeat_from, is_someday
    )
    SELECT $1, CASE WHEN $2 THEN now() END, id, now(), now(), '{"title": 1}', 'Logo', '', 4,
        0, 'open', 1, 'date', false
    FROM users
"""
INSERT_MESSAGE = """
    INSERT INTO messages (
        id, recipient_id, kind, subject, actor_name, text, read, created_at, updated_at,
        field_timestamps
    )
    SELECT gen_random_uuid(), id, 'task_assigned', 'Logo', 'Ben', '', true, now(), now(), '{}'
    FROM users
"""
INSERT_EVENT = """
    INSERT INTO events (
        notes, title, task_id, start, recurrence_rule, field_timestamps, id, owner_id, "end",
        all_day, location, excluded_occurrence_starts, created_at, updated_at
    )
    SELECT $1, $2, $3, now() + $4, $5, $6, gen_random_uuid(), id, now() + $4,
        false, '', '{}', '2025-01-01Z', '2025-01-02Z'
    FROM users
"""
INSERT_INDEX_ENTRIES = """
    INSERT INTO sync_index (row_id, table_name, user_id, changed_at, is_visible)
    SELECT id, 'events', owner_id, now() - row_number() OVER () * interval '1 second', true
    FROM events ON CONFLICT DO NOTHING
"""
SELECT_EVENTS = """
    SELECT events.*, changed_at > $1 AS is_republished FROM events JOIN sync_index ON row_id = id
"""


@pytest.fixture(scope="module")
async def events():
    """The rows of `EVENTS` by case, stored at revision 0008 and then upgraded."""
    async with create_temporary_database(revision="0004") as database_url:
        connection = await asyncpg.connect(database_url)
        await connection.execute(ROWS_AT_0004)
        await migrate_database(database_url, revision="0008")
        await connection.executemany(
            INSERT_TASK, [(DELETED_TASK_ID, True), (RENAMED_TASK_ID, False)]
        )
        await connection.execute(INSERT_MESSAGE)
        for case, (title, task_id, days, rule, timestamps) in EVENTS.items():
            await connection.execute(
                INSERT_EVENT, case, title, task_id, timedelta(days), rule, json.dumps(timestamps)
            )
        await connection.execute(INSERT_INDEX_ENTRIES)
        cursor = await connection.fetchval("SELECT max(changed_at) FROM sync_index")

        await migrate_database(database_url)

        rows = await connection.fetch(SELECT_EVENTS, cursor)
        await connection.close()
    return {row["notes"]: row for row in rows if row["notes"] in EVENTS}


def test_only_future_blocks_without_a_task_are_deleted(events):
    deleted_cases = {case for case, row in events.items() if row["deleted_at"]}

    assert deleted_cases == {"future of deleted task", "future of lost task"}


def test_endless_series_of_a_deleted_task_ends(events):
    assert events["series of deleted task"]["recurrence_rule"].startswith("FREQ=DAILY;UNTIL=")


def test_block_gets_the_title_of_its_renamed_task(events):
    assert events["of renamed task"]["title"] == "Logo"


def test_only_updated_rows_are_republished(events):
    assert {case for case, row in events.items() if row["is_republished"]} == {
        "future of deleted task",
        "series of deleted task",
        "future of lost task",
        "of renamed task",
    }
