"""Maintains `sync_index`, the per-user change log that a pull pages through."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    Uuid,
    all_,
    any_,
    bindparam,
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

from daybranch.changes.socket_events import EventType, build_notify_call
from daybranch.changes.tables import SYNCED_TABLES, SyncedTable
from daybranch.models.base import SyncedModel
from daybranch.models.sync_index_entry import SyncIndexEntry
from daybranch.models.user import User

_ROW_IDS = bindparam("row_ids", type_=ARRAY(Uuid))
_USER_IDS = bindparam("user_ids", type_=ARRAY(Uuid))
_NOTIFIED_IDS = bindparam("notified_ids", type_=ARRAY(Uuid))


async def publish_changes(
    session: AsyncSession,
    changed_ids: Mapping[type[SyncedModel], Collection[UUID]],
    locked_user_ids: Collection[UUID],
) -> None:
    """Updates the entry of each user to whom a row is visible before or after its change.

    Sends each such user at most one event of a type.
    """
    connection = await session.connection()
    notified_ids: defaultdict[EventType, list[UUID]] = defaultdict(list)
    for table in SYNCED_TABLES:
        if row_ids := changed_ids.get(table.model):
            parameters = {
                "row_ids": list(row_ids),
                "user_ids": list(locked_user_ids),
                "notified_ids": notified_ids[table.event_type],
            }
            user_ids = await connection.scalars(_build_publish_statement(table), parameters)
            notified_ids[table.event_type] += user_ids


@cache
def _build_publish_statement(table: SyncedTable) -> Select[UUID, None]:
    """Returns a statement that writes the entries, sends the events and selects their users."""
    entries = _build_upsert(table).returning(SyncIndexEntry.user_id, SyncIndexEntry.row_id).cte()
    any_row_id = func.array_agg(entries.c.row_id)[1]
    notification = build_notify_call(entries.c.user_id, table.event_type, any_row_id)
    return (
        select(entries.c.user_id, notification)
        .where(entries.c.user_id != all_(_NOTIFIED_IDS))
        .group_by(entries.c.user_id)
    )


def _build_upsert(table: SyncedTable) -> Insert:
    affected = _select_affected_entries(table)
    start_times = _select_start_times()
    offset = func.row_number().over(partition_by=affected.c.user_id) * text(
        "interval '1 microsecond'"
    )
    entries = select(
        affected.c.row_id,
        literal(table.name.value),
        affected.c.user_id,
        start_times.c.start + offset,
        affected.c.is_visible,
        affected.c.text_bytes,
    ).join_from(affected, start_times, start_times.c.user_id == affected.c.user_id)
    statement = insert(SyncIndexEntry).from_select(
        ["row_id", "table_name", "user_id", "changed_at", "is_visible", "text_bytes"], entries
    )
    return statement.on_conflict_do_update(
        constraint="pk_sync_index",
        set_={
            "changed_at": statement.excluded.changed_at,
            "is_visible": statement.excluded.is_visible,
            "text_bytes": statement.excluded.text_bytes,
        },
    )


def _select_affected_entries(table: SyncedTable) -> Subquery:
    """Selects (row_id, user_id, is_visible, text_bytes) for each current or previous viewer."""
    model = table.model
    viewer = aliased(User)
    current_viewers = (
        select(
            model.id.label("row_id"),
            viewer.id.label("user_id"),
            true().label("is_visible"),
            _sum_text_bytes(table).label("text_bytes"),
        )
        .join_from(model, viewer, model.build_visibility_check(viewer.id))
        .where(model.id == any_(_ROW_IDS), viewer.id == any_(_USER_IDS))
    )
    previous_viewers = select(
        SyncIndexEntry.row_id, SyncIndexEntry.user_id, false(), literal(0)
    ).where(
        SyncIndexEntry.row_id == any_(_ROW_IDS),
        SyncIndexEntry.table_name == table.name.value,
        SyncIndexEntry.is_visible,
    )
    viewers = union_all(current_viewers, previous_viewers).subquery()
    return (
        select(
            viewers.c.row_id,
            viewers.c.user_id,
            func.bool_or(viewers.c.is_visible).label("is_visible"),
            func.max(viewers.c.text_bytes).label("text_bytes"),
        )
        .group_by(viewers.c.row_id, viewers.c.user_id)
        .subquery("affected")
    )


def _sum_text_bytes(table: SyncedTable) -> ColumnElement[int]:
    columns = table.model.__table__.columns
    text_columns = (column for column in columns if isinstance(column.type, Text | ARRAY))
    return func.octet_length(func.concat("", *text_columns))


def _select_start_times() -> CTE:
    """Selects each user's lower bound for `changed_at`, which never decreases with the clock."""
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
        .cte("start_times")
        .prefix_with("MATERIALIZED")
    )
