"""Keeps a previewed export in the file storage, and restores it while the app polls.

The export is thus uploaded once, and its restore can outlast a request timeout or a locked phone.
"""

import asyncio
from dataclasses import asdict
from datetime import datetime, timedelta
from tempfile import TemporaryFile
from typing import BinaryIO
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.core.clock import get_current_time
from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError, NotFoundError
from daybranch.db.errors import is_outage_error
from daybranch.files.cleanup import delete_unclaimed_object, reserve_storage_path
from daybranch.formats.errors import MalformedFileError
from daybranch.formats.export_archive import open_export_archive
from daybranch.imports.errors import RestoreRunningError
from daybranch.imports.restore.progress import Progress
from daybranch.imports.restore.service import restore_export
from daybranch.imports.schemas import ImportResult
from daybranch.models.base import Fields
from daybranch.models.unsynced.restore import Restore, RestoreStatus
from daybranch.models.user import User
from daybranch.scheduler.runner import JobContext
from daybranch.storage.errors import is_disk_full_error
from daybranch.storage.file_storage import FileStorage

PROGRESS_INTERVAL_SECONDS = 0.5
PROGRESS_TIMEOUT = timedelta(minutes=1)
"""A running restore that stores no progress for this long has lost its process."""

logger = structlog.get_logger()

# Bounds the database connections, memory and temporary files of this process's restores.
_running_limit = asyncio.Semaphore(2)


async def store_export(
    session: AsyncSession, storage: FileStorage, user_id: UUID, file: BinaryIO, *, now: datetime
) -> UUID:
    """Returns the id of a new restore of `file`, which can be started until its path expires."""
    restore = Restore(user_id=user_id, updated_at=now)
    restore.storage_path = await reserve_storage_path(session, now=now)
    file.seek(0)
    await storage.write(restore.storage_path, file)
    session.add(restore)
    await session.flush()
    return restore.id


async def discard_restores(
    session: AsyncSession, storage: FileStorage, user_id: UUID, *, now: datetime
) -> None:
    """Deletes the user's earlier restores. Raises `RestoreRunningError` if one is running."""
    for restore in await _lock_restores(session, now=now, user_id=user_id):
        if restore.is_running:
            raise RestoreRunningError(f"restore {restore.id} has not finished")
        await session.delete(restore)
        if restore.storage_path:
            await delete_unclaimed_object(session, storage, restore.storage_path)


async def get_restore(
    session: AsyncSession, user_id: UUID, restore_id: UUID, *, now: datetime
) -> Restore:
    restores = await _lock_restores(session, now=now, user_id=user_id, id=restore_id)
    if not restores:
        raise NotFoundError("restore", restore_id)
    return restores[0]


def mark_as_started(restore: Restore, *, now: datetime) -> bool:
    """Returns whether the caller must call `run_restore`, which a repeated request must not."""
    if restore.is_running or restore.status == RestoreStatus.DONE:
        return False
    if restore.storage_path is None:
        raise NotFoundError("the export of restore", restore.id)
    restore.status, restore.error_code, restore.updated_at = RestoreStatus.READING, None, now
    return True


async def run_restore(context: JobContext, restore: Restore) -> None:
    """Restores the stored export, and writes the progress and the outcome to `restore`'s row."""
    progress = Progress()
    task = asyncio.create_task(_restore_stored_export(context, restore, progress))
    try:
        while not task.done():
            await _update_restore(context, restore.id, asdict(progress))
            await asyncio.wait([task], timeout=PROGRESS_INTERVAL_SECONDS)
        outcome = {"status": RestoreStatus.DONE, "result": task.result().model_dump(mode="json")}
    except ApiError as error:
        outcome = {"status": RestoreStatus.FAILED, "error_code": error.code}
    except Exception as error:
        logger.exception("restore_failed", exc_info=error)
        outcome = {"status": RestoreStatus.FAILED, "error_code": _get_error_code(error)}
    finally:
        task.cancel()
    await _update_restore(context, restore.id, outcome)


async def _lock_restores(session: AsyncSession, *, now: datetime, **columns: UUID) -> list[Restore]:
    restores = list(await session.scalars(select(Restore).filter_by(**columns).with_for_update()))
    for restore in restores:
        if restore.is_running and now - restore.updated_at > PROGRESS_TIMEOUT:
            restore.status, restore.error_code = RestoreStatus.FAILED, ErrorCode.SERVICE_UNAVAILABLE
    return restores


async def _restore_stored_export(
    context: JobContext, restore: Restore, progress: Progress
) -> ImportResult:
    storage, storage_path = context.file_storage, str(restore.storage_path)
    async with _running_limit, context.session_factory() as session:
        with TemporaryFile() as file:
            await asyncio.to_thread(file.writelines, await storage.read_chunks(storage_path))
            archive = await asyncio.to_thread(open_export_archive, file)
            if archive is None:
                raise MalformedFileError(f"the stored export {storage_path} is damaged")
            user = await session.get_one(User, restore.user_id)
            result = await restore_export(
                session, storage, user, archive, progress, now=get_current_time()
            )
        await delete_unclaimed_object(session, storage, storage_path)
        return result


async def _update_restore(context: JobContext, restore_id: UUID, fields: Fields) -> None:
    statement = update(Restore).filter_by(id=restore_id)
    async with context.session_factory.begin() as session:
        await session.execute(statement.values(**fields, updated_at=get_current_time()))


def _get_error_code(error: Exception) -> ErrorCode:
    if is_disk_full_error(error):
        return ErrorCode.SERVER_STORAGE_FULL
    return ErrorCode.SERVICE_UNAVAILABLE if is_outage_error(error) else ErrorCode.INTERNAL_ERROR
