"""Restores what the exporting user owned from a Daybranch export."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory, TemporaryFile

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.write_context import WriteContext, run_write
from daybranch.files.cleanup import delete_unclaimed_object, reserve_storage_path
from daybranch.formats.export_archive import ExportArchive, VersionKey
from daybranch.imports.account_limits import check_account_limits
from daybranch.imports.restore.exported_rows import ExportedRows
from daybranch.imports.restore.plan import plan_restore, summarize_plan
from daybranch.imports.restore.progress import Progress
from daybranch.imports.restore.reader import read_export
from daybranch.imports.restore.state import VersionContent
from daybranch.imports.restore.writer import write_restore_plan
from daybranch.imports.schemas import ImportResult
from daybranch.models.unsynced.restore import RestoreStatus
from daybranch.models.user import User
from daybranch.schemas.limits import MAX_FILE_BYTES, get_limits
from daybranch.schemas.sync import TableName
from daybranch.storage.file_storage import FileStorage

FILE_RESERVATION_TIMEOUT = timedelta(hours=12)
_FILE_TABLES = (TableName.FILES, TableName.FILE_VERSIONS)

VersionContents = dict[VersionKey, VersionContent]


async def preview_restore(
    session: AsyncSession, user: User, archive: ExportArchive, *, now: datetime
) -> ImportResult:
    async with _open_export(session, user, archive, now=now) as export:
        plan = await plan_restore(session, user, export, _list_contents(archive), now=now)
        return await summarize_plan(session, user, plan)


async def restore_export(
    session: AsyncSession,
    storage: FileStorage,
    user: User,
    archive: ExportArchive,
    progress: Progress,
    *,
    now: datetime,
) -> ImportResult:
    """Copies the files, and then writes and commits all rows in one transaction."""

    async def write_rows(write: WriteContext) -> ImportResult:
        plan = await plan_restore(session, write.user, export, stored_contents, now=now)
        result = await summarize_plan(session, write.user, plan)
        check_account_limits(result)
        await write_restore_plan(write, plan, progress)
        return result

    async with _open_export(session, user, archive, now=now) as export:
        file_plan = await plan_restore(
            session, user, export, _list_contents(archive), now=now, table_names=_FILE_TABLES
        )
        check_account_limits(await summarize_plan(session, user, file_plan))
        async with _store_contents(
            session, storage, archive, file_plan.state.new_versions, progress, now=now
        ) as stored_contents:
            progress.start_step(RestoreStatus.WRITING_ROWS)
            result = await run_write(session, user.id, write_rows, now=now)
            await session.commit()
            return result


@asynccontextmanager
async def _open_export(
    session: AsyncSession, user: User, archive: ExportArchive, *, now: datetime
) -> AsyncIterator[ExportedRows]:
    # Releases the connection during reading.
    await session.commit()
    with TemporaryDirectory(prefix="daybranch-restore-") as directory:
        yield await asyncio.to_thread(
            read_export, archive, Path(directory), get_limits(user, now=now)
        )


def _list_contents(archive: ExportArchive) -> VersionContents:
    return {
        key: VersionContent(member.file_size)
        for key, member in archive.version_members.items()
        if member.file_size <= MAX_FILE_BYTES
    }


@asynccontextmanager
async def _store_contents(
    session: AsyncSession,
    storage: FileStorage,
    archive: ExportArchive,
    contents: VersionContents,
    progress: Progress,
    *,
    now: datetime,
) -> AsyncIterator[VersionContents]:
    """Copies `contents` to `storage` and yields them with their paths. An error deletes them."""
    total_bytes = sum(content.size_bytes for content in contents.values())
    progress.start_step(RestoreStatus.COPYING_FILES, total_bytes)
    stored_contents: VersionContents = {}
    try:
        for key, (size_bytes, _) in contents.items():
            path = await reserve_storage_path(session, now=now, duration=FILE_RESERVATION_TIMEOUT)
            stored_contents[key] = VersionContent(size_bytes, path)
            # Extracted first, because `storage` would report a damaged member as its own outage.
            with TemporaryFile() as file:
                await asyncio.to_thread(archive.extract_version, key, file)
                file.seek(0)
                await storage.write(path, file)
            progress.completed_count += size_bytes
        yield stored_contents
    except Exception:
        await session.rollback()
        for content in stored_contents.values():
            await delete_unclaimed_object(session, storage, content.storage_path)
        raise
