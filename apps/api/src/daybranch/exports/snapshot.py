"""A temporary SQLite copy of an account's rows, from which its export or feed is streamed.

Rendering sorts rows and follows their references for as long as the client downloads. With the
copy, that takes neither a PostgreSQL connection nor memory that grows with the account.
"""

import sqlite3
from collections.abc import Collection, Iterable, Iterator, Sequence
from contextlib import closing, contextmanager
from datetime import datetime
from functools import cached_property
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TypeVar
from uuid import UUID

import orjson
from anyio import to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.pull import iterate_visible_rows
from daybranch.changes.tables import SYNCED_TABLES
from daybranch.core.units import KILOBYTE
from daybranch.schemas.base import STORED_ROW_CONTEXT
from daybranch.schemas.rows import SyncedRow
from daybranch.schemas.sync import TableName
from daybranch.schemas.users import UserRead

BATCH_BYTES = 256 * KILOBYTE

Row = TypeVar("Row", bound=SyncedRow)
JsonRows = Sequence[bytes]

_TABLE_NAMES = {table.row_type: table.name for table in SYNCED_TABLES}
_CREATE_TABLE = """
    PRAGMA journal_mode = OFF;
    PRAGMA synchronous = OFF;
    CREATE TABLE all_rows (
        table_name TEXT,
        id AS (json_extract(json, '$.id')) STORED,
        parent_id AS (json_extract(json, '$.parentId')) STORED,
        sort_order AS (json_extract(json, '$.sortOrder')) STORED,
        start AS (json_extract(json, '$.start')) STORED,
        deleted_at AS (json_extract(json, '$.deletedAt')) STORED,
        json TEXT
    );
    CREATE VIEW live_rows AS SELECT * FROM all_rows WHERE deleted_at IS NULL;
    CREATE VIEW live_tasks AS SELECT * FROM live_rows WHERE table_name = 'tasks';
"""
_CREATE_INDEXES = """
    CREATE UNIQUE INDEX by_id ON all_rows (table_name, id);
    CREATE INDEX by_parent_id ON all_rows (table_name, parent_id);
    CREATE INDEX by_start ON all_rows (table_name, start);
"""
_OWN_EVENTS = """
    SELECT json FROM live_rows
    WHERE table_name = 'events' AND json_extract(json, '$.subscriptionId') IS NULL
    ORDER BY start
"""
_TASK_TITLES = """
    SELECT id, json_extract(json, '$.title') FROM live_tasks
    WHERE id IN (SELECT value FROM json_each(?))
"""
# In SQLite, the ORDER BY of a recursive query selects the next row to visit.
_TASKS_DEPTH_FIRST = """
    WITH RECURSIVE tree AS (
        SELECT id, sort_order, json, 0 AS depth FROM live_tasks AS task
        WHERE NOT EXISTS (SELECT 1 FROM live_tasks WHERE id = task.parent_id)
        UNION ALL
        SELECT task.id, task.sort_order, task.json, depth + 1
        FROM tree JOIN live_tasks AS task ON task.parent_id = tree.id
        ORDER BY depth DESC, sort_order, id
    )
    SELECT json FROM tree
"""


class Snapshot:
    """The methods other than `copy_rows` block. A live row is one that is not deleted."""

    def __init__(self, path: Path) -> None:
        self.path = path
        # A streamed response calls the methods from several threads, but never concurrently.
        self._database = sqlite3.connect(path, check_same_thread=False)
        self._database.text_factory = bytes

    def close(self) -> None:
        self._database.close()

    async def copy_rows(
        self,
        session: AsyncSession,
        user_id: UUID,
        table_names: Collection[TableName],
        *,
        now: datetime,
    ) -> None:
        """Copies the rows that `user_id` can see, in a new REPEATABLE READ transaction."""
        await session.commit()
        connection = await session.connection(
            execution_options={"isolation_level": "REPEATABLE READ"}
        )
        await to_thread.run_sync(self._database.executescript, _CREATE_TABLE)
        for table in SYNCED_TABLES:
            if table.name in table_names:
                async for rows in iterate_visible_rows(connection, table, user_id, now=now):
                    await to_thread.run_sync(self._insert_rows, table.name, rows)
        await to_thread.run_sync(self._database.executescript, _CREATE_INDEXES)

    @cached_property
    def user(self) -> UserRead:
        [user] = parse_rows(UserRead, next(self.iterate_all_rows(TableName.USERS)))
        return user

    def find_live_row(self, row_type: type[Row], row_id: UUID | None) -> Row | None:
        query = "SELECT json FROM live_rows WHERE table_name = ? AND id = ?"
        result = self._database.execute(query, (_TABLE_NAMES[row_type], str(row_id)))
        return next(iter(parse_rows(row_type, [json for (json,) in result])), None)

    def find_task_titles(self, task_ids: Iterable[UUID | None]) -> dict[UUID | None, str]:
        """Returns the titles of the live tasks among `task_ids`, without parsing their rows."""
        result = self._database.execute(_TASK_TITLES, [orjson.dumps(list(task_ids)).decode()])
        return {UUID(task_id.decode()): title.decode() for task_id, title in result}

    def iterate_all_rows(self, table_name: TableName) -> Iterator[JsonRows]:
        return self._iterate_batches("SELECT json FROM all_rows WHERE table_name = ?", table_name)

    def iterate_live_rows(self, table_name: TableName) -> Iterator[JsonRows]:
        """Yields the rows in the order of `start`, if the table has that field."""
        query = "SELECT json FROM live_rows WHERE table_name = ? ORDER BY start"
        return self._iterate_batches(query, table_name)

    def iterate_own_events(self) -> Iterator[JsonRows]:
        """Yields the live events that come from no subscription, in the order of `start`."""
        return self._iterate_batches(_OWN_EVENTS)

    def iterate_task_tree(self) -> Iterator[JsonRows]:
        """Yields the live tasks depth first, with siblings in the app's manual order."""
        return self._iterate_batches(_TASKS_DEPTH_FIRST)

    def _insert_rows(self, table_name: TableName, rows: JsonRows) -> None:
        with self._database:
            self._database.executemany(
                "INSERT INTO all_rows VALUES (?, ?)", ((table_name, row.decode()) for row in rows)
            )

    def _iterate_batches(self, query: str, *parameters: str) -> Iterator[JsonRows]:
        """Yields the result of `query` in non-empty batches of about `BATCH_BYTES`."""
        rows: list[bytes] = []
        byte_count = 0
        for (row,) in self._database.execute(query, parameters):
            rows.append(row)
            byte_count += len(row)
            if byte_count >= BATCH_BYTES:
                yield rows
                rows, byte_count = [], 0
        if rows:
            yield rows


@contextmanager
def create_temporary_snapshot() -> Iterator[Snapshot]:
    with (
        TemporaryDirectory(prefix="daybranch-snapshot-") as directory,
        closing(Snapshot(Path(directory) / "rows.sqlite")) as snapshot,
    ):
        yield snapshot


def parse_rows(row_type: type[Row], rows: JsonRows) -> list[Row]:
    return [row_type.model_validate_json(row, context=STORED_ROW_CONTEXT) for row in rows]
