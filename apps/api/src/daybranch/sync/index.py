"""Maintains `sync_index`, the per-user change log that a pull pages through."""

from collections.abc import Collection, Mapping, Sequence
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    false,
    func,
    literal,
    select,
    text,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased
from sqlalchemy.sql.selectable import CTE, Subquery

from daybranch.realtime.events import build_notify_call
from daybranch.sync.models import SyncedModel, SyncIndexEntry
from daybranch.sync.tables import SYNCED_TABLES, SyncedTable
from daybranch.users.models import User

_USER_IDS = bindparam("user_ids", type_=ARRAY(Uuid))


async def publish_changes(
    session: AsyncSession,
    changed_ids: Mapping[type[SyncedModel], Collection[UUID]],
    locked_user_ids: Collection[UUID],
) -> None:
    """Updates the entry of each user who could see a row before or after its change.

    Sends each such user at most one event of a type.
    """
    tables = tuple(table for table in SYNCED_TABLES if changed_ids.get(table.model))
    if not tables:
        return
    parameters = {f"{table.name}_ids": list(changed_ids[table.model]) for table in tables}
    connection = await session.connection()
    await connection.execute(
        _build_publication(tables), parameters | {"user_ids": list(locked_user_ids)}
    )


@lru_cache
def _build_publication(tables: tuple[SyncedTable, ...]) -> Executable:
    """Returns one statement that writes the entries and sends the events."""
    entries = _select_affected_entries(tables)
    notification = build_notify_call(
        entries.c.user_id, entries.c.event_type, func.array_agg(entries.c.row_id)[1]
    )
    return (
        select(notification)
        .group_by(entries.c.user_id, entries.c.event_type)
        .add_cte(_build_upsert(entries).cte())
    )


def _build_upsert(entries: CTE) -> Insert:
    clocks = _select_user_clocks()
    position = func.row_number().over(
        partition_by=entries.c.user_id, order_by=entries.c.table_index
    )
    values = select(
        *entries.c["row_id", "table_name", "user_id", "is_visible", "text_bytes"],
        (clocks.c.start + position * text("interval '1 microsecond'")).label("changed_at"),
    ).join_from(entries, clocks, clocks.c.user_id == entries.c.user_id)
    statement = insert(SyncIndexEntry).from_select(values.selected_columns.keys(), values)
    return statement.on_conflict_do_update(
        constraint="pk_sync_index",
        set_={
            name: statement.excluded[name] for name in ("changed_at", "is_visible", "text_bytes")
        },
    )


def _select_affected_entries(tables: Sequence[SyncedTable]) -> CTE:
    """Selects one entry for each changed row and each of its current or previous viewers."""
    queries = []
    for table_index, table in enumerate(tables):
        viewers = _select_viewers(table)
        query = select(
            viewers.c.row_id,
            viewers.c.user_id,
            func.bool_or(viewers.c.is_visible).label("is_visible"),
            func.max(viewers.c.text_bytes).label("text_bytes"),
            literal(table_index).label("table_index"),
            literal(table.name.value).label("table_name"),
            literal(table.event_type.value).label("event_type"),
        )
        queries.append(query.group_by(viewers.c.row_id, viewers.c.user_id))
    return union_all(*queries).cte("entries")


def _select_viewers(table: SyncedTable) -> Subquery:
    model = table.model
    row_ids = bindparam(f"{table.name}_ids", type_=ARRAY(Uuid))
    viewer = aliased(User)
    current_viewers = (
        select(
            model.id.label("row_id"),
            viewer.id.label("user_id"),
            true().label("is_visible"),
            _sum_text_bytes(table).label("text_bytes"),
        )
        .join_from(model, viewer, model.build_visibility_check(viewer.id))
        .where(model.id == any_(row_ids), viewer.id == any_(_USER_IDS))
    )
    previous_viewers = select(
        SyncIndexEntry.row_id, SyncIndexEntry.user_id, false(), literal(0)
    ).where(
        SyncIndexEntry.row_id == any_(row_ids),
        SyncIndexEntry.table_name == table.name.value,
        SyncIndexEntry.is_visible,
    )
    return union_all(current_viewers, previous_viewers).subquery()


def _sum_text_bytes(table: SyncedTable) -> ColumnElement[int]:
    total: ColumnElement[int] = literal(0)
    for column in table.model.__table__.columns:
        if isinstance(column.type, Text | ARRAY):
            total += func.coalesce(func.octet_length(cast(column, Text)), 0)
    return total


def _select_user_clocks() -> CTE:
    """Selects the time after which each user's new entries start, even if the clock went back."""
    last_changed_at = (
        select(SyncIndexEntry.changed_at)
        .where(SyncIndexEntry.user_id == User.id)
        .order_by(SyncIndexEntry.changed_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    return (
        select(User.id.label("user_id"), func.greatest(last_changed_at, func.now()).label("start"))
        .where(User.id == any_(_USER_IDS))
        .cte("clocks")
        .prefix_with("MATERIALIZED")
    )
