from datetime import date
from pathlib import Path
from uuid import uuid4

import asyncpg
import pytest

from dev.databases import create_temporary_database, migrate_database

ROWS_AT_0004 = (Path(__file__).parents[1] / "support" / "rows_at_0004.sql").read_text()
RULE = "FREQ=WEEKLY"
ORIGINAL_DATE = date(2027, 1, 19)
# By title: the rule, the original date and the titles in `split_ids`.
EVENTS = {
    "root": (RULE, None, ["single", "later part", "own series"]),
    "single": (None, ORIGINAL_DATE, []),
    "later part": (RULE, None, ["single", "later single"]),
    "later single": (None, ORIGINAL_DATE, []),
    "own series": (RULE, ORIGINAL_DATE, []),
    "plain": (None, None, []),
}
INSERT_EVENT = """
    INSERT INTO events (
        id, title, recurrence_rule, original_date, split_ids, owner_id, start, "end", all_day,
        location, notes, excluded_occurrence_starts, created_at, updated_at, field_timestamps
    )
    SELECT $1, $2, $3, $4, $5, id, now(), now(), false, '', '', '{}', now(), now(), '{}' FROM users
"""
INSERT_INDEX_ENTRY = """
    INSERT INTO sync_index (row_id, table_name, user_id, changed_at, is_visible)
    SELECT $1, 'events', id, clock_timestamp(), true FROM users
"""
SELECT_EVENTS = """
    SELECT id, title, series_id, changed_at > $1 AS is_republished
    FROM events JOIN sync_index ON row_id = id
"""


@pytest.fixture(scope="module")
async def events():
    """The rows of `EVENTS` by title, stored at revision 0008 and then upgraded."""
    async with create_temporary_database(revision="0004") as database_url:
        connection = await asyncpg.connect(database_url)
        await connection.execute(ROWS_AT_0004)
        await migrate_database(database_url, revision="0008")
        ids = {title: uuid4() for title in EVENTS}
        for title, (rule, original_date, split_titles) in EVENTS.items():
            split_ids = [ids[split_title] for split_title in split_titles]
            await connection.execute(
                INSERT_EVENT, ids[title], title, rule, original_date, split_ids
            )
            await connection.execute(INSERT_INDEX_ENTRY, ids[title])
        cursor = await connection.fetchval("SELECT max(changed_at) FROM sync_index")

        await migrate_database(database_url)

        rows = await connection.fetch(SELECT_EVENTS, cursor)
        await connection.close()
    return {row["title"]: row for row in rows if row["title"] in EVENTS}


def test_rows_that_were_split_from_one_series_share_an_id(events):
    series_id = events["root"]["series_id"]

    titles = {title for title, row in events.items() if row["series_id"] == series_id}

    assert titles == {"root", "single", "later part", "later single"}


def test_occurrence_with_a_rule_of_its_own_is_a_separate_series(events):
    assert events["own series"]["series_id"] == events["own series"]["id"]


def test_only_the_rows_of_a_series_are_republished(events):
    assert [title for title, row in events.items() if not row["is_republished"]] == ["plain"]
