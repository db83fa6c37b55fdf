"""Builds the JSON of a `PullResponse`.

PostgreSQL renders the rows, which is several times faster than loading and serializing them.
"""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Executable,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.sync.fields import UNIX_EPOCH
from daybranch.sync.models import DatabaseEpoch, SyncIndexEntry
from daybranch.sync.schemas import PullMetadata, RemovedRow
from daybranch.sync.tables import SYNCED_TABLES, SyncedTable
from daybranch.users.limits import MEGABYTE

PAGE_SIZE = 4000
PAGE_TEXT_BYTES = MEGABYTE
"""Ends a page of long notes early, so that it arrives within the app's request timeout."""
SQL_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
"""The `to_char` equivalent of `format_instant`, given that connections are set to UTC."""

_VIEWER_ID = bindparam("viewer_id", type_=Uuid)
_IS_NEW_ENTRY = (SyncIndexEntry.user_id == _VIEWER_ID) & (
    SyncIndexEntry.changed_at > bindparam("since")
)
_PRECEDING_TEXT_BYTES = (
    func.sum(SyncIndexEntry.text_bytes).over(order_by=SyncIndexEntry.changed_at)
    - SyncIndexEntry.text_bytes
)
_PAGE = (
    select(SyncIndexEntry, _PRECEDING_TEXT_BYTES.label("preceding_text_bytes"))
    .where(_IS_NEW_ENTRY)
    .order_by(SyncIndexEntry.changed_at)
    .limit(bindparam("page_size"))
    .subquery()
)
_PAGE_SUMMARY_BY_TABLE = (
    select(
        _PAGE.c.table_name,
        func.max(_PAGE.c.changed_at).label("last_changed_at"),
        func.array_agg(_PAGE.c.row_id).filter(~_PAGE.c.is_visible).label("removed_ids"),
    )
    .where(_PAGE.c.preceding_text_bytes < PAGE_TEXT_BYTES)
    .group_by(_PAGE.c.table_name)
    .subquery()
)
_EPOCH_AND_PAGE_SUMMARIES = select(
    DatabaseEpoch.id.label("database_epoch"), _PAGE_SUMMARY_BY_TABLE
).outerjoin_from(DatabaseEpoch, _PAGE_SUMMARY_BY_TABLE, true())
_ENTRY_COUNT = select(func.count()).where(_IS_NEW_ENTRY)


async def render_pull_page(
    session: AsyncSession, user_id: UUID, *, since: datetime | None, now: datetime
) -> str:
    since = since or UNIX_EPOCH
    parameters = {"viewer_id": user_id, "since": since, "page_size": PAGE_SIZE}
    connection = await session.connection()
    rows = (await connection.execute(_EPOCH_AND_PAGE_SUMMARIES, parameters)).all()
    database_epoch = rows[0].database_epoch
    summaries = [row for row in rows if row.table_name is not None]
    cursor = max((summary.last_changed_at for summary in summaries), default=since)
    changed_table_names = {summary.table_name for summary in summaries}

    json_members = []
    for table in SYNCED_TABLES:
        json_array = "[]"
        if table.name in changed_table_names:
            json_array = await _render_rows(session, table, parameters | {"cursor": cursor}, now)
        json_members.append(f'"{table.name}":{json_array}')

    remaining_count = 0
    if summaries:
        # Counted last, to include the entries that a concurrent write has moved out of this page.
        result = await connection.execute(_ENTRY_COUNT, parameters | {"since": cursor})
        remaining_count = result.scalar_one()
    metadata = PullMetadata(
        cursor=cursor.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ"),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        server_time=now,
        database_epoch=database_epoch,
        removed_rows=[
            RemovedRow(table=summary.table_name, row_id=row_id)
            for summary in summaries
            for row_id in summary.removed_ids or ()
        ],
    )
    return f'{metadata.model_dump_json().removesuffix("}")},"rows":{{{",".join(json_members)}}}}}'


async def _render_rows(
    session: AsyncSession, table: SyncedTable, parameters: dict[str, Any], now: datetime
) -> str:
    """Returns the page's rows of `table` as a JSON array."""
    if table.build_row is None:
        return await session.scalar(_select_json_array(table), parameters) or "[]"
    # The session may hold a row from before the index was read, as it does the caller's.
    statement = (
        select(table.model)
        .where(_build_row_filter(table))
        .execution_options(populate_existing=True)
    )
    rows = await session.scalars(statement, parameters)
    return to_json([table.build_row(row, now=now) for row in rows]).decode()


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
def _select_json_array(table: SyncedTable) -> Executable:
    columns = table.model.__table__.columns
    fields = [
        _format_column(columns[name]).label(to_camel(name)) for name in table.row_type.model_fields
    ]
    rows = select(*fields).where(_build_row_filter(table)).subquery()
    return select(cast(func.json_agg(rows.table_valued()), Text))


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    match column.type:
        case DateTime():
            return func.to_char(column, SQL_INSTANT_FORMAT)
        case ARRAY(item_type=DateTime()):
            instants = select(func.to_char(func.unnest(column), SQL_INSTANT_FORMAT))
            return func.array(instants.correlate_except(None).scalar_subquery())
        case _:
            return column
