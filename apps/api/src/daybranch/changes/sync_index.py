"""Maintains `sync_index`, the per-user change log that a pull pages through."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Set
from functools import cache
from itertools import chain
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
    case,
    false,
    func,
    literal,
    select,
    text,
    true,
    union,
    union_all,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.selectable import CTE

from daybranch.changes.socket_events import EventType, build_notify_call
from daybranch.changes.tables import SYNCED_TABLES, SyncedTable
from daybranch.models.base import SyncedModel
from daybranch.models.sync_index_entry import SyncIndexEntry
from daybranch.models.user import User

_ROW_IDS = bindparam("row_ids", type_=ARRAY(Uuid))
_LOCKED_IDS = bindparam("locked_ids", type_=ARRAY(Uuid))
_CANDIDATE_IDS = bindparam("candidate_ids", type_=ARRAY(Uuid))
_NOTIFIED_IDS = bindparam("notified_ids", type_=ARRAY(Uuid))


class UnlockedViewersError(Exception):
    def __init__(self, user_ids: Set[UUID]) -> None:
        super().__init__(f"{len(user_ids)} users can see a changed row but are not locked")
        self.user_ids = user_ids


async def publish_changes(
    session: AsyncSession,
    changed_ids: Mapping[type[SyncedModel], Collection[UUID]],
    locked_user_ids: Set[UUID],
    related_user_ids: Set[UUID] = frozenset(),
) -> None:
    """Updates the entry of each user to whom a row is visible before or after its change.

    Sends each such user at most one event of a type. Raises `UnlockedViewersError` unless all of
    them are in `locked_user_ids`: only the lock makes a user's entries commit in cursor order.
    """
    connection = await session.connection()
    viewer_ids_by_event_type: defaultdict[EventType, set[UUID]] = defaultdict(set)
    for table in SYNCED_TABLES:
        if row_ids := changed_ids.get(table.model):
            viewer_ids = viewer_ids_by_event_type[table.event_type]
            parameters = {
                "row_ids": list(row_ids),
                "locked_ids": list(locked_user_ids),
                "candidate_ids": list(locked_user_ids | related_user_ids),
                "notified_ids": list(viewer_ids),
            }
            viewer_ids.update(await connection.scalars(_build_publish_statement(table), parameters))

    if unlocked_ids := set(chain(*viewer_ids_by_event_type.values())) - locked_user_ids:
        raise UnlockedViewersError(unlocked_ids)


@cache
def _build_publish_statement(table: SyncedTable) -> Select[UUID, None]:
    """Returns a statement that selects all viewers, writes their entries and sends the events."""
    affected = _select_affected_entries(table)
    any_row_id = func.array_agg(affected.c.row_id)[1]
    notification = build_notify_call(affected.c.user_id, table.event_type, any_row_id)
    return (
        select(affected.c.user_id, case((affected.c.user_id != all_(_NOTIFIED_IDS), notification)))
        .group_by(affected.c.user_id)
        .add_cte(_build_upsert(table, affected).cte())
    )


def _build_upsert(table: SyncedTable, affected: CTE) -> Insert:
    """Returns a statement that writes the entries in `affected` whose user is locked."""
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


def _select_affected_entries(table: SyncedTable) -> CTE:
    """Selects (row_id, user_id, is_visible, text_bytes) for each current or previous viewer."""
    model = table.model
    candidates = _select_viewer_candidates(model)
    current_viewers = (
        select(
            model.id.label("row_id"),
            candidates.c.user_id,
            true().label("is_visible"),
            _sum_text_bytes(table).label("text_bytes"),
        )
        .join_from(model, candidates, model.build_visibility_check(candidates.c.user_id))
        .where(model.id == any_(_ROW_IDS))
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
        .cte("affected")
    )


def _select_viewer_candidates(model: type[SyncedModel]) -> CTE:
    """Selects `_CANDIDATE_IDS` and each user to whom a changed row refers, even outside a team."""
    user_columns = [
        column for column in model.__table__.columns if column.references(User.__table__.c.id)
    ]
    referenced_ids = (select(column).where(model.id == any_(_ROW_IDS)) for column in user_columns)
    return (
        union(select(func.unnest(_CANDIDATE_IDS).label("user_id")), *referenced_ids)
        .cte("candidates")
        .prefix_with("MATERIALIZED")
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
        .where(User.id == any_(_LOCKED_IDS))
        .cte("start_times")
        .prefix_with("MATERIALIZED")
    )
