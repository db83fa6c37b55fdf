import asyncio
from datetime import datetime
from os import SEEK_END
from typing import BinaryIO
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.write_context import WriteContext, run_write
from daybranch.core.worker_process import TIMEOUT_SECONDS, run_in_worker_process
from daybranch.formats.batch import ImportBatch, ParseOptions
from daybranch.formats.export_archive import open_export_archive
from daybranch.formats.limits import check_byte_count
from daybranch.imports.account_limits import check_account_limits, find_exceeded_task_limit
from daybranch.imports.errors import ImportTimeoutError
from daybranch.imports.plan import ImportPlan, plan_import
from daybranch.imports.plan_writer import write_plan
from daybranch.imports.restore.background import discard_restores, store_export
from daybranch.imports.restore.progress import Progress
from daybranch.imports.restore.service import preview_restore, restore_export
from daybranch.imports.schemas import ImportCounts, ImportFormat, ImportResult
from daybranch.imports.task_plan import count_opened_tasks
from daybranch.imports.upload import parse_upload
from daybranch.models.user import User
from daybranch.storage.file_storage import FileStorage


async def import_file(
    session: AsyncSession,
    storage: FileStorage,
    user: User,
    file: BinaryIO,
    file_name: str,
    *,
    is_dry_run: bool,
    now: datetime,
) -> ImportResult:
    """Adds and updates the items of `file` atomically. With `is_dry_run`, changes none."""
    archive = await asyncio.to_thread(open_export_archive, file)
    if archive is None:
        content = await asyncio.to_thread(_read_content, file)
        return await _import_items(
            session, user, content, file_name, is_dry_run=is_dry_run, now=now
        )

    await discard_restores(session, storage, user.id, now=now)
    if not is_dry_run:
        return await restore_export(session, storage, user, archive, Progress(), now=now)
    result = await preview_restore(session, user, archive, now=now)
    if result.counts.total or result.updated_counts.total:
        result.restore_id = await store_export(session, storage, user.id, file, now=now)
    return result


def _read_content(file: BinaryIO) -> bytes:
    check_byte_count(file.seek(0, SEEK_END))
    file.seek(0)
    return file.read()


async def _import_items(
    session: AsyncSession,
    user: User,
    content: bytes,
    file_name: str,
    *,
    is_dry_run: bool,
    now: datetime,
) -> ImportResult:
    # Releases the connection during parsing.
    await session.commit()
    import_format, batch = await _parse_file(content, file_name, user, now=now)
    if is_dry_run:
        _, result = await _plan_import(session, user, import_format, batch, now=now)
        return result

    async def write_items(write: WriteContext) -> ImportResult:
        plan, result = await _plan_import(session, write.user, import_format, batch, now=now)
        check_account_limits(result)
        await write_plan(write, plan)
        return result

    return await run_write(session, user.id, write_items, now=now)


def build_parse_options(user: User, *, now: datetime) -> ParseOptions:
    return ParseOptions(
        now=now,
        time_zone=ZoneInfo(user.time_zone),
        locale=user.locale,
        workday_start_minute=user.workday_start_minute,
    )


async def _parse_file(
    content: bytes, file_name: str, user: User, *, now: datetime
) -> tuple[ImportFormat, ImportBatch]:
    options = build_parse_options(user, now=now)
    try:
        return await run_in_worker_process(parse_upload, content, file_name, options)
    except TimeoutError as error:
        raise ImportTimeoutError(f"the file was not parsed within {TIMEOUT_SECONDS} s") from error


async def _plan_import(
    session: AsyncSession,
    user: User,
    import_format: ImportFormat,
    batch: ImportBatch,
    *,
    now: datetime,
) -> tuple[ImportPlan, ImportResult]:
    plan = await plan_import(session, user.id, batch, key_namespace=user.id)
    result = ImportResult(
        format=import_format,
        counts=ImportCounts(
            tasks=len(plan.tasks.new_rows),
            events=len(plan.events.new_rows),
            contacts=len(plan.contacts.new_rows),
            diary_entries=len(plan.diary_entries.new_rows),
            contexts=len(plan.contexts.rows),
        ),
        updated_counts=ImportCounts(
            tasks=len(plan.tasks.changes),
            events=len(plan.events.changes),
            contacts=len(plan.contacts.changes),
            diary_entries=len(plan.diary_entries.changes),
        ),
        removed_event_count=len(plan.events.removed_ids),
        duplicate_count=sum(table.unchanged_count for table in plan.tables),
        warnings=plan.warnings.to_list(),
        exceeded_open_task_limit=await find_exceeded_task_limit(
            session, user, count_opened_tasks(plan.tasks), now=now
        ),
        exceeded_storage_limits=[],
    )
    return plan, result
