from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, func, insert, select

from daybranch.scheduler import JobContext
from daybranch.sync.models import AppliedChange
from daybranch.sync.write import Write

# A change that is repeated even later still loses the merge to every newer edit.
RETENTION = timedelta(days=180)

_CHANGE_IDS = bindparam("change_ids", type_=ARRAY(Uuid))
_USER_ID = bindparam("user_id", type_=Uuid)
_NOW = bindparam("now", type_=AppliedChange.applied_at.type)
_APPLIED_CHANGE_IDS = select(AppliedChange.change_id).where(
    AppliedChange.change_id == any_(_CHANGE_IDS), AppliedChange.user_id == _USER_ID
)
_INSERT_APPLIED_CHANGES = insert(AppliedChange).from_select(
    ["change_id", "user_id", "applied_at"], select(func.unnest(_CHANGE_IDS), _USER_ID, _NOW)
)


async def find_applied_change_ids(write: Write, change_ids: Collection[UUID]) -> set[UUID]:
    parameters = {"change_ids": list(change_ids), "user_id": write.user.id}
    connection = await write.session.connection()
    return set(await connection.scalars(_APPLIED_CHANGE_IDS, parameters))


async def record_applied_changes(write: Write, change_ids: Collection[UUID]) -> None:
    parameters = {"change_ids": list(change_ids), "user_id": write.user.id, "now": write.now}
    connection = await write.session.connection()
    await connection.execute(_INSERT_APPLIED_CHANGES, parameters)


async def purge_applied_changes(context: JobContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(AppliedChange).where(AppliedChange.applied_at < now - RETENTION)
        )
