"""Builds the JSON of a `PullResponse`.

PostgreSQL renders the rows, which is several times faster than loading and serializing them.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_camel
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
)
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.sync.fields import UNIX_EPOCH
from daybranch.sync.models import DatabaseEpoch, SyncIndexEntry
from daybranch.sync.schemas import PullMetadata, RemovedRow
from daybranch.sync.tables import SYNCED_TABLES, SyncedTable

PAGE_SIZE = 2000
SQL_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
"""The `to_char` equivalent of `format_instant`."""


class RenderedRows(NamedTuple):
    row_ids: Sequence[UUID]
    json_objects: str
    """Separated by commas."""


async def render_pull_page(
    session: AsyncSession, user_id: UUID, *, since: datetime | None, now: datetime
) -> str:
    cursor = since or UNIX_EPOCH
    entries = await session.execute(
        select(SyncIndexEntry.table_name, SyncIndexEntry.row_id, SyncIndexEntry.changed_at)
        .where(_build_entry_filter(user_id, cursor))
        .order_by(SyncIndexEntry.changed_at)
        .limit(PAGE_SIZE)
    )
    changed_ids: defaultdict[str, list[UUID]] = defaultdict(list)
    for table_name, row_id, changed_at in entries.all():
        changed_ids[table_name].append(row_id)
        cursor = changed_at

    json_members = []
    removed_rows: list[RemovedRow] = []
    for table in SYNCED_TABLES:
        row_ids = changed_ids[table.name]
        visible = await _render_visible_rows(session, table, row_ids, user_id=user_id, now=now)
        json_members.append(f'"{table.name}":[{visible.json_objects}]')
        removed_ids = set(row_ids).difference(visible.row_ids)
        removed_rows.extend(RemovedRow(table=table.name, row_id=row_id) for row_id in removed_ids)

    is_page_full = sum(map(len, changed_ids.values())) == PAGE_SIZE
    remaining_count = await _count_entries(session, user_id, cursor) if is_page_full else 0
    metadata = PullMetadata(
        cursor=cursor.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ"),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        server_time=now,
        database_epoch=(await session.scalars(select(DatabaseEpoch.id))).one(),
        removed_rows=removed_rows,
    )
    return f'{metadata.model_dump_json().removesuffix("}")},"rows":{{{",".join(json_members)}}}}}'


def _build_entry_filter(user_id: UUID, cursor: datetime) -> ColumnElement[bool]:
    return (SyncIndexEntry.user_id == user_id) & (SyncIndexEntry.changed_at > cursor)


async def _count_entries(session: AsyncSession, user_id: UUID, cursor: datetime) -> int:
    statement = select(func.count()).where(_build_entry_filter(user_id, cursor))
    return (await session.scalars(statement)).one()


async def _render_visible_rows(
    session: AsyncSession, table: SyncedTable, row_ids: list[UUID], *, user_id: UUID, now: datetime
) -> RenderedRows:
    if not row_ids:
        return RenderedRows([], "")
    parameters = {"row_ids": row_ids, "viewer_id": user_id}
    if table.build_row is not None:
        statement = select(table.model).where(_build_row_filter(table))
        # The session may hold the row from before the index was read, as it does the caller's.
        statement = statement.execution_options(populate_existing=True)
        rows = (await session.scalars(statement, parameters)).all()
        json_objects = ",".join(table.build_row(row, now=now).model_dump_json() for row in rows)
        return RenderedRows([row.id for row in rows], json_objects)
    visible_ids, json_objects = (await session.execute(_select_json(table), parameters)).one()
    return RenderedRows(visible_ids or [], json_objects or "")


def _build_row_filter(table: SyncedTable) -> ColumnElement[bool]:
    is_requested = table.model.id == any_(bindparam("row_ids", type_=ARRAY(Uuid)))
    return is_requested & table.model.build_visibility_check(bindparam("viewer_id", type_=Uuid))


@cache
def _select_json(table: SyncedTable) -> Executable:
    columns = table.model.__table__.columns
    fields = [
        _format_column(columns[name]).label(to_camel(name)) for name in table.row_type.model_fields
    ]
    rows = select(*fields).where(_build_row_filter(table)).subquery()
    json_object = cast(func.row_to_json(rows.table_valued()), Text)
    return select(func.array_agg(rows.c.id), func.string_agg(json_object, ","))


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    match column.type:
        case DateTime():
            return _format_instant(column)
        case ARRAY(item_type=DateTime()):
            instants = select(_format_instant(func.unnest(column))).correlate_except(None)
            return func.array(instants.scalar_subquery())
        case _:
            return column


def _format_instant(instant: ColumnElement[Any]) -> ColumnElement[str]:
    return func.to_char(func.timezone("UTC", instant), SQL_INSTANT_FORMAT)
