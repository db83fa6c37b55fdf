from datetime import datetime
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.write_context import WriteContext, run_write
from daybranch.core.errors import ForbiddenError, NotFoundError
from daybranch.files.errors import VersionIsCurrentError
from daybranch.models.file import File
from daybranch.models.file_version import FileVersion


async def get_visible_file(session: AsyncSession, user_id: UUID, file_id: UUID) -> File:
    """Returns a file that the user owns, or that is linked to a task that they can see."""
    file = await session.scalar(
        select(File).where(
            File.id == file_id,
            File.deleted_at.is_(None),
            File.build_visibility_filter(literal(user_id)),
        )
    )
    if file is None:
        raise NotFoundError("file", file_id)
    return file


async def get_owned_file(session: AsyncSession, user_id: UUID, file_id: UUID) -> File:
    file = await get_visible_file(session, user_id, file_id)
    if file.owner_id != user_id:
        raise ForbiddenError(f"only the owner of file {file_id} can change it")
    return file


async def get_version(session: AsyncSession, file: File, version_number: int) -> FileVersion:
    version = await session.scalar(
        select(FileVersion).filter_by(file_id=file.id, version=version_number)
    )
    if version is None:
        raise NotFoundError("version", version_number)
    return version


async def delete_old_version(
    session: AsyncSession, user_id: UUID, file_id: UUID, version_number: int, *, now: datetime
) -> None:
    async def delete_version(_write: WriteContext) -> None:
        file = await get_owned_file(session, user_id, file_id)
        if version_number == file.current_version:
            raise VersionIsCurrentError(f"version {version_number} is current; delete the file")
        await session.delete(await get_version(session, file, version_number))

    await run_write(session, user_id, delete_version, now=now)
