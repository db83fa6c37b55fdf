from dataclasses import dataclass
from datetime import datetime
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.row_cache import RowCache
from daybranch.changes.write_context import WriteContext, run_write
from daybranch.core.errors import NotFoundError
from daybranch.files.cleanup import (
    claim_storage_path,
    delete_unclaimed_object,
    reserve_storage_path,
)
from daybranch.files.names import find_extension, replace_extension
from daybranch.files.quota import check_upload_limits
from daybranch.files.service import get_owned_file
from daybranch.files.visibility import mark_files_changed
from daybranch.models.file import File
from daybranch.models.file_link import FileLink
from daybranch.models.file_version import FileVersion
from daybranch.models.task import Task
from daybranch.storage.file_storage import FileStorage


@dataclass(frozen=True)
class Upload:
    file_id: UUID
    name: str
    """The name of a new file. A later version uses only its extension."""
    mime_type: str
    content: BinaryIO
    size_bytes: int
    upload_id: UUID | None = None
    task_id: UUID | None = None


async def upload_version(
    session: AsyncSession, storage: FileStorage, user_id: UUID, upload: Upload, *, now: datetime
) -> FileVersion:
    """Stores `upload` as the next version of its file, and commits.

    The bytes are written first, so the user's lock covers only the quota check and the numbering.
    """
    storage_path = await reserve_storage_path(session, now=now)
    try:
        await storage.write(storage_path, upload.content)
        version = await run_write(
            session, user_id, lambda write: _add_version(write, upload, storage_path), now=now
        )
        await session.commit()
    finally:
        await session.rollback()
        await delete_unclaimed_object(session, storage, storage_path)
    return version


async def _add_version(write: WriteContext, upload: Upload, storage_path: str) -> FileVersion:
    file = await _get_or_create_file(write, upload)
    if existing_version := await _find_version_by_upload_id(write, upload):
        return existing_version
    await check_upload_limits(write.session, write.user, upload.size_bytes, now=write.now)
    await write.row_quota.reserve_space(row_count=1, text_bytes=0)

    write.update_row(file, {"current_version": file.current_version + 1})
    version = FileVersion(
        file_id=file.id,
        version=file.current_version,
        upload_id=upload.upload_id,
        storage_path=storage_path,
        size_bytes=upload.size_bytes,
        mime_type=upload.mime_type,
        extension=find_extension(upload.name),
        uploaded_at=write.now,
    )
    # Sets no field timestamp, so that an earlier offline rename still applies.
    file.name = replace_extension(file.name, version.extension)
    write.session.add(version)
    await claim_storage_path(write.session, storage_path)
    if upload.task_id is not None:
        await _link_task(write, file, upload.task_id)
    return version


async def _find_version_by_upload_id(write: WriteContext, upload: Upload) -> FileVersion | None:
    if upload.upload_id is None:
        return None
    statement = select(FileVersion).filter_by(file_id=upload.file_id, upload_id=upload.upload_id)
    return (await write.session.scalars(statement)).one_or_none()


async def _get_or_create_file(write: WriteContext, upload: Upload) -> File:
    lookup = await RowCache(write).look_up_row(File, upload.file_id)
    if lookup.exists or lookup.was_visible:
        return await get_owned_file(write.session, write.user.id, upload.file_id)

    file = File(
        id=upload.file_id,
        owner_id=write.user.id,
        name=upload.name,
        current_version=0,
        field_timestamps={},
    )
    write.add_row(file)
    return file


async def _link_task(write: WriteContext, file: File, task_id: UUID) -> None:
    lookup = await RowCache(write).look_up_row(Task, task_id)
    if not lookup.was_visible:
        raise NotFoundError("task", task_id)
    task = lookup.visible_row
    if task is None:
        # The task was purged or taken back while the upload was queued. The file gets no link.
        return

    existing_link = select(FileLink.id).where(
        FileLink.file_id == file.id,
        FileLink.task_id == task_id,
        FileLink.deleted_at.is_(None) | FileLink.is_deleted_with_task,
    )
    if await write.session.scalar(existing_link) is None:
        write.add_row(
            FileLink(
                file_id=file.id,
                task_id=task_id,
                deleted_at=task.deleted_at,
                is_deleted_with_task=task.deleted_at is not None,
            )
        )
        await mark_files_changed(write, [file.id])
