from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, delete, func, insert, literal, select

from daybranch.database import build_id_filter
from daybranch.scheduler import JobContext
from daybranch.sync.models import AppliedChange
from daybranch.sync.write import Write

# A change that is repeated even later still loses the merge to every newer edit.
RETENTION = timedelta(days=180)


async def find_applied_change_ids(write: Write, change_ids: Collection[UUID]) -> set[UUID]:
    statement = select(AppliedChange.change_id).where(
        build_id_filter(AppliedChange.change_id, change_ids), AppliedChange.user_id == write.user.id
    )
    return set(await write.session.scalars(statement))


async def record_applied_changes(write: Write, change_ids: Collection[UUID]) -> None:
    records = select(
        func.unnest(literal(list(change_ids), ARRAY(Uuid))),
        literal(write.user.id, Uuid),
        literal(write.now),
    )
    await write.session.execute(
        insert(AppliedChange).from_select(["change_id", "user_id", "applied_at"], records)
    )


async def purge_applied_changes(context: JobContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(AppliedChange).where(AppliedChange.applied_at < now - RETENTION)
        )
