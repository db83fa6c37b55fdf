"""Keeps the file storage free of objects that no version refers to.

The storage is not transactional, so every object is at all times named either by a version or by
a `StorageDeletion`. A crash at any step then leaves only work for the scheduled job.
"""

from datetime import datetime, timedelta
from uuid import uuid4

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.models.storage_deletion import StorageDeletion
from daybranch.scheduler.runner import JobContext
from daybranch.storage.file_storage import FileStorage

RESERVATION_TIMEOUT = timedelta(hours=1)

logger = structlog.get_logger()


async def reserve_storage_path(session: AsyncSession, *, now: datetime) -> str:
    """Commits a new path, whose object is deleted unless `claim_storage_path` follows in time."""
    storage_path = uuid4().hex
    session.add(StorageDeletion(storage_path=storage_path, due_at=now + RESERVATION_TIMEOUT))
    await session.commit()
    return storage_path


async def claim_storage_path(session: AsyncSession, storage_path: str) -> None:
    """Cancels the deletion, in the transaction that adds the version."""
    if not await _remove_deletion(session, storage_path):
        raise TimeoutError(f"the reservation of storage path {storage_path} has expired")


async def delete_unclaimed_object(
    session: AsyncSession, storage: FileStorage, storage_path: str
) -> None:
    """Deletes the object unless a version has claimed it. A failure is left for the next job."""
    try:
        if await _remove_deletion(session, storage_path):
            await storage.delete(storage_path)
        await session.commit()
    except Exception as error:
        logger.exception("storage_deletion_failed", storage_path=storage_path, exc_info=error)
        await session.rollback()


async def delete_due_objects(context: JobContext, now: datetime) -> None:
    due_paths = select(StorageDeletion.storage_path).where(StorageDeletion.due_at <= now)
    async with context.session_factory() as session:
        for storage_path in (await session.scalars(due_paths)).all():
            await delete_unclaimed_object(session, context.file_storage, storage_path)


async def _remove_deletion(session: AsyncSession, storage_path: str) -> bool:
    """The row lock lets only one of a claim and a deletion succeed."""
    statement = delete(StorageDeletion).filter_by(storage_path=storage_path)
    return await session.scalar(statement.returning(StorageDeletion.storage_path)) is not None
