"""Builds the JSON of a `PullResponse`.

PostgreSQL renders the rows, because loading them into Pydantic models more than doubles the
duration of a first pull.
"""

from collections.abc import AsyncIterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

import orjson
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from daybranch.changes.epoch import CURRENT_EPOCH
from daybranch.changes.fields import UNIX_EPOCH
from daybranch.changes.tables import SYNCED_TABLES, SyncedTable
from daybranch.core.units import MEGABYTE
from daybranch.db.batches import BATCH_SIZE
from daybranch.models.base import SyncedModel
from daybranch.models.unsynced.database_epoch import DatabaseEpoch
from daybranch.models.unsynced.sync_index_entry import SyncIndexEntry
from daybranch.schemas.sync import PullMetadata, RemovedRow, TableName

PAGE_SIZE = 4000
PAGE_TEXT_BYTES = MEGABYTE
"""Ends a page of long notes early, so that it arrives within the app's request timeout."""
SQL_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
"""The `to_char` equivalent of `format_instant`, given that connections are set to UTC."""

_MAX_CURSOR = datetime.max.replace(tzinfo=UTC)
_VIEWER_ID = bindparam("viewer_id", type_=Uuid)
_IS_NEW_ENTRY = (SyncIndexEntry.user_id == _VIEWER_ID) & (
    SyncIndexEntry.changed_at > bindparam("since")
)
_PRECEDING_TEXT_BYTES = (
    func.sum(SyncIndexEntry.text_bytes).over(order_by=SyncIndexEntry.changed_at, rows=(None, 0))
    - SyncIndexEntry.text_bytes
)
_NEXT_ENTRIES = (
    select(SyncIndexEntry, (_PRECEDING_TEXT_BYTES < PAGE_TEXT_BYTES).label("is_in_page"))
    .where(_IS_NEW_ENTRY)
    .order_by(SyncIndexEntry.changed_at)
    .limit(bindparam("page_size"))
    .subquery()
)
_SUMMARY_BY_TABLE = (
    select(
        _NEXT_ENTRIES.c.table_name,
        func.count().label("entry_count"),
        func.max(_NEXT_ENTRIES.c.changed_at).filter(_NEXT_ENTRIES.c.is_in_page).label("cursor"),
        func.array_agg(_NEXT_ENTRIES.c.row_id)
        .filter(_NEXT_ENTRIES.c.is_in_page, ~_NEXT_ENTRIES.c.is_visible)
        .label("removed_ids"),
    )
    .group_by(_NEXT_ENTRIES.c.table_name)
    .subquery()
)
_EPOCH_AND_SUMMARIES = select(
    CURRENT_EPOCH.label("database_epoch"), _SUMMARY_BY_TABLE
).outerjoin_from(DatabaseEpoch, _SUMMARY_BY_TABLE, true())
_ENTRY_COUNT = select(func.count()).where(_IS_NEW_ENTRY)


@dataclass(frozen=True)
class PullPage:
    metadata: PullMetadata
    rows_by_table: Mapping[TableName, Sequence[bytes]]

    def render_json(self) -> bytes:
        """Returns the JSON of a `PullResponse`."""
        rows = {
            name.value: [orjson.Fragment(row) for row in self.rows_by_table.get(name, ())]
            for name in TableName
        }
        return orjson.dumps(self.metadata.model_dump(mode="json") | {"rows": rows})


async def load_pull_page(
    connection: AsyncConnection, user_id: UUID, *, since: datetime | None, now: datetime
) -> PullPage:
    since = since or UNIX_EPOCH
    parameters = {"viewer_id": user_id, "since": since, "page_size": PAGE_SIZE}
    summaries = (await connection.execute(_EPOCH_AND_SUMMARIES, parameters)).all()
    cursors_by_table = {
        summary.table_name: summary.cursor for summary in summaries if summary.cursor
    }
    cursor = max(cursors_by_table.values(), default=since)
    rows_by_table = {
        table.name: await _render_rows(connection, table, parameters | {"cursor": cursor}, now)
        for table in SYNCED_TABLES
        if table.name in cursors_by_table
    }
    removed_rows = [
        RemovedRow(table=summary.table_name, row_id=row_id)
        for summary in summaries
        for row_id in summary.removed_ids or ()
    ]

    entry_count = sum(summary.entry_count or 0 for summary in summaries)
    row_count = sum(map(len, rows_by_table.values())) + len(removed_rows)
    remaining_count = 0
    # An entry has no row if `PAGE_TEXT_BYTES` or a concurrent write moved it to a later page.
    if entry_count == PAGE_SIZE or row_count < entry_count:
        result = await connection.execute(_ENTRY_COUNT, parameters | {"since": cursor})
        remaining_count = result.scalar_one()
    metadata = PullMetadata(
        cursor=cursor.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ"),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        server_time=now,
        database_epoch=summaries[0].database_epoch,
        removed_rows=removed_rows,
    )
    return PullPage(metadata, rows_by_table)


async def iterate_visible_rows(
    connection: AsyncConnection, table: SyncedTable, user_id: UUID, *, now: datetime
) -> AsyncIterator[Sequence[bytes]]:
    """Yields, in batches, the JSON of each row of `table` that a first pull would return."""
    parameters = {"viewer_id": user_id, "since": UNIX_EPOCH, "cursor": _MAX_CURSOR}
    if table.build_row is None:
        statement = _select_json_rows(table).execution_options(yield_per=BATCH_SIZE)
        async for rows in (await connection.stream_scalars(statement, parameters)).partitions():
            yield rows
    else:
        yield await _render_rows(connection, table, parameters, now)


async def _render_rows(
    connection: AsyncConnection, table: SyncedTable, parameters: dict[str, Any], now: datetime
) -> Sequence[bytes]:
    """Returns the JSON of each of the page's rows of `table`."""
    if table.build_row is None:
        return (await connection.scalars(_select_json_rows(table), parameters)).all()
    rows = await connection.execute(select(table.model).where(_build_row_filter(table)), parameters)
    return [to_json(table.build_row(row, now=now)) for row in rows]


def _build_row_filter(table: SyncedTable) -> ColumnElement[bool]:
    row_ids = select(SyncIndexEntry.row_id).where(
        _IS_NEW_ENTRY,
        SyncIndexEntry.changed_at <= bindparam("cursor"),
        SyncIndexEntry.table_name == table.name.value,
    )
    # An array, because a join lets the planner scan the rows of every user.
    is_in_page = table.model.id == any_(func.array(row_ids.scalar_subquery()))
    return is_in_page & table.model.build_visibility_check(_VIEWER_ID)


@cache
def _select_json_rows(table: SyncedTable) -> Select[bytes]:
    fields = [
        _select_field(table.model, name).label(to_camel(name))
        for name in table.row_type.model_fields
    ]
    rows = select(*fields).where(_build_row_filter(table)).subquery()
    return select(func.convert_to(cast(func.row_to_json(rows.table_valued()), Text), "UTF8"))


def _select_field(model: type[SyncedModel], name: str) -> ColumnElement[Any]:
    columns = model.__table__.columns
    value = _format_column(columns[name])
    if name not in model.private_fields:
        return value
    public_value = literal(model.private_fields[name], value.type)
    return case((columns.owner_id == _VIEWER_ID, value), else_=public_value)


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    match column.type:
        case DateTime():
            return func.to_char(column, SQL_INSTANT_FORMAT)
        case ARRAY(item_type=DateTime()):
            instants = select(func.to_char(func.unnest(column), SQL_INSTANT_FORMAT))
            return func.array(instants.correlate_except(None).scalar_subquery())
        case _:
            return column
