from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.write_context import WriteContext, run_write
from daybranch.core.worker_process import TIMEOUT_SECONDS, run_in_worker_process
from daybranch.formats.batch import ImportBatch, ParseOptions
from daybranch.formats.limits import check_byte_count
from daybranch.imports.errors import ImportTimeoutError, OpenTaskLimitError
from daybranch.imports.plan import ImportPlan, plan_import
from daybranch.imports.plan_writer import write_plan
from daybranch.imports.schemas import ImportCounts, ImportFormat, ImportResult, OpenTaskLimitNotice
from daybranch.imports.task_plan import count_opened_tasks
from daybranch.imports.upload import parse_upload
from daybranch.models.user import User
from daybranch.schemas.limits import get_limits
from daybranch.tasks.service import count_open_tasks


async def import_file(
    session: AsyncSession,
    user: User,
    content: bytes,
    file_name: str,
    *,
    is_dry_run: bool,
    now: datetime,
) -> ImportResult:
    """Adds and updates the items of `content` atomically. With `is_dry_run`, writes nothing."""
    check_byte_count(len(content))
    # Releases the connection during parsing.
    await session.commit()
    import_format, batch = await _parse_file(content, file_name, user, now=now)
    if is_dry_run:
        _, result = await _plan_import(session, user, import_format, batch, now=now)
        return result

    async def write_items(write: WriteContext) -> ImportResult:
        plan, result = await _plan_import(session, write.user, import_format, batch, now=now)
        if notice := result.exceeded_open_task_limit:
            raise OpenTaskLimitError(
                f"{notice.imported_count} imported and {notice.current_count} existing open tasks "
                f"exceed the limit of {notice.limit}"
            )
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
            contexts=0,
        ),
        removed_event_count=len(plan.events.removed_ids),
        duplicate_count=sum(table.unchanged_count for table in plan.tables),
        warnings=plan.warnings.to_list(),
        exceeded_open_task_limit=await _find_exceeded_limit(session, user, plan, now=now),
    )
    return plan, result


async def _find_exceeded_limit(
    session: AsyncSession, user: User, plan: ImportPlan, *, now: datetime
) -> OpenTaskLimitNotice | None:
    limit = get_limits(user, now=now).open_task_limit
    imported_count = count_opened_tasks(plan.tasks)
    if limit is None or imported_count <= 0:
        return None
    current_count = await count_open_tasks(session, user.id)
    if current_count + imported_count <= limit:
        return None
    return OpenTaskLimitNotice(
        limit=limit, current_count=current_count, imported_count=imported_count
    )
