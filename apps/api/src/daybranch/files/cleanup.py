"""Deletes the stored objects that no `FileVersion` references.

The storage is not transactional, so a `FileVersion` or a `StorageDeletion` references every object
at all times. After a crash at any step, `delete_due_objects` removes the orphaned objects.
"""

from datetime import datetime, timedelta
from uuid import uuid4

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.models.file_version import FileVersion
from daybranch.models.unsynced.storage_deletion import StorageDeletion
from daybranch.scheduler.runner import JobContext
from daybranch.storage.file_storage import FileStorage

RESERVATION_TIMEOUT = timedelta(hours=1)

logger = structlog.get_logger()


async def reserve_storage_path(
    session: AsyncSession, *, now: datetime, duration: timedelta = RESERVATION_TIMEOUT
) -> str:
    """Commits a new path. Unless it is claimed, it is deleted after `duration`."""
    storage_path = uuid4().hex
    session.add(StorageDeletion(storage_path=storage_path, due_at=now + duration))
    await session.commit()
    return storage_path


async def claim_storage_path(session: AsyncSession, storage_path: str) -> None:
    """Cancels the deletion, in the transaction that adds the version."""
    if not await _remove_deletion(session, storage_path):
        raise TimeoutError(f"the reservation of storage path {storage_path} has expired")


async def delete_unclaimed_object(
    session: AsyncSession, storage: FileStorage, storage_path: str
) -> None:
    """Deletes the object unless a version references it. The scheduled job retries a failure."""
    try:
        is_due = await _remove_deletion(session, storage_path)
        if is_due and not await _is_referenced(session, storage_path):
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
    """Returns whether the row existed. Its lock serializes a concurrent claim and deletion."""
    statement = delete(StorageDeletion).filter_by(storage_path=storage_path)
    return await session.scalar(statement.returning(StorageDeletion.storage_path)) is not None


async def _is_referenced(session: AsyncSession, storage_path: str) -> bool:
    statement = select(FileVersion.id).filter_by(storage_path=storage_path).limit(1)
    return await session.scalar(statement) is not None
