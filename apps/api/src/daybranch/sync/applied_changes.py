from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from daybranch.changes.write_context import WriteContext
from daybranch.db.filters import build_id_filter
from daybranch.models.unsynced.applied_change import AppliedChange
from daybranch.scheduler.runner import JobContext

# A change that is retried after `RETENTION` still loses the merge to every newer edit.
RETENTION = timedelta(days=180)

_CHANGE_IDS = bindparam("change_ids", type_=ARRAY(Uuid))
_USER_ID = bindparam("user_id", type_=Uuid)
_NOW = bindparam("now", type_=AppliedChange.applied_at.type)
_INSERT_NEW_IDS = (
    insert(AppliedChange)
    .from_select(
        ["change_id", "user_id", "applied_at"], select(func.unnest(_CHANGE_IDS), _USER_ID, _NOW)
    )
    .on_conflict_do_nothing()
    .returning(AppliedChange.change_id)
)


async def record_change_ids(write: WriteContext, change_ids: Collection[UUID]) -> set[UUID]:
    """Records `change_ids` as applied, and returns those that were not recorded before."""
    parameters = {"change_ids": list(change_ids), "user_id": write.user.id, "now": write.now}
    connection = await write.session.connection()
    return set((await connection.scalars(_INSERT_NEW_IDS, parameters)).all())


async def delete_change_ids(write: WriteContext, change_ids: Collection[UUID]) -> None:
    await write.session.execute(
        delete(AppliedChange)
        .where(build_id_filter(AppliedChange.change_id, change_ids))
        .filter_by(user_id=write.user.id)
    )


async def purge_applied_changes(context: JobContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(AppliedChange).where(AppliedChange.applied_at < now - RETENTION)
        )
