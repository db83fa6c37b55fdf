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
    Uuid,
    all_,
    any_,
    bindparam,
    case,
    false,
    func,
    literal,
    null,
    select,
    text,
    union,
    union_all,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.selectable import CTE

from daybranch.changes.fields import get_text_columns
from daybranch.changes.socket_events import EventType, build_notify_call
from daybranch.changes.tables import SYNCED_TABLES, SyncedTable
from daybranch.models.base import SoftDeletableModel, SyncedModel, ViewerId
from daybranch.models.unsynced.row_usage import UsageCategory
from daybranch.models.unsynced.sync_index_entry import SyncIndexEntry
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
        affected.c.usage_category,
    ).join_from(affected, start_times, start_times.c.user_id == affected.c.user_id)
    value_names = ["changed_at", "is_visible", "text_bytes", "usage_category"]
    statement = insert(SyncIndexEntry).from_select(
        ["row_id", "table_name", "user_id", *value_names], entries
    )
    return statement.on_conflict_do_update(
        constraint="pk_sync_index",
        set_={name: statement.excluded[name] for name in value_names},
    )


def _select_affected_entries(table: SyncedTable) -> CTE:
    """Selects the new values of the entry of each current or previous viewer.

    A user for whom a row counts stays affected after losing access, as a comment's author does.
    """
    model = table.model
    candidates = _select_viewer_candidates(model)
    is_visible = model.build_visibility_check(candidates.c.user_id)
    usage_category = _build_usage_category(model, candidates.c.user_id)
    current_viewers = (
        select(
            model.id.label("row_id"),
            candidates.c.user_id,
            is_visible.label("is_visible"),
            func.octet_length(func.concat("", *get_text_columns(model))).label("text_bytes"),
            usage_category.label("usage_category"),
        )
        .join_from(model, candidates, is_visible | usage_category.is_not(None))
        .where(model.id == any_(_ROW_IDS))
    )
    previous_viewers = select(
        SyncIndexEntry.row_id, SyncIndexEntry.user_id, false(), literal(0), null()
    ).where(
        SyncIndexEntry.row_id == any_(_ROW_IDS),
        SyncIndexEntry.table_name == table.name.value,
        SyncIndexEntry.is_visible | SyncIndexEntry.usage_category.is_not(None),
    )
    viewers = union_all(current_viewers, previous_viewers).subquery()
    return (
        select(
            viewers.c.row_id,
            viewers.c.user_id,
            func.bool_or(viewers.c.is_visible).label("is_visible"),
            func.max(viewers.c.text_bytes).label("text_bytes"),
            func.max(viewers.c.usage_category).label("usage_category"),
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


def _build_usage_category(model: type[SyncedModel], user_id: ViewerId) -> ColumnElement[str]:
    is_deleted = model.deleted_at.is_not(None) if issubclass(model, SoftDeletableModel) else false()
    category = case((is_deleted, UsageCategory.DELETED.value), else_=UsageCategory.LIVE.value)
    return case((model.build_usage_filter(user_id), category))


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
