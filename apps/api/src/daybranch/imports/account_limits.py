"""Finds the limits of the user's plan that an import would exceed."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.row_quota import RowLimitError, TextLimitError, Usage, load_usage
from daybranch.files.errors import StorageQuotaExceededError
from daybranch.files.quota import get_storage_used_bytes
from daybranch.imports.errors import OpenTaskLimitError
from daybranch.imports.schemas import (
    ImportResult,
    OpenTaskLimitNotice,
    StorageLimitName,
    StorageLimitNotice,
)
from daybranch.models.user import User
from daybranch.schemas.limits import get_limits
from daybranch.tasks.service import count_open_tasks

_ERROR_TYPES = {
    StorageLimitName.FILES: StorageQuotaExceededError,
    StorageLimitName.ROWS: RowLimitError,
    StorageLimitName.TEXT: TextLimitError,
}


async def find_exceeded_task_limit(
    session: AsyncSession, user: User, imported_count: int, *, now: datetime
) -> OpenTaskLimitNotice | None:
    limit = get_limits(user, now=now).open_task_limit
    if limit is None or imported_count <= 0:
        return None
    current_count = await count_open_tasks(session, user.id)
    if current_count + imported_count <= limit:
        return None
    return OpenTaskLimitNotice(
        limit=limit, current_count=current_count, imported_count=imported_count
    )


async def find_exceeded_storage_limits(
    session: AsyncSession, user: User, added: Usage, *, file_bytes: int, now: datetime
) -> list[StorageLimitNotice]:
    limits, used = get_limits(user, now=now), await load_usage(session, user, now=now)
    used_file_bytes = await get_storage_used_bytes(session, user.id)
    amounts = {
        StorageLimitName.FILES: (used_file_bytes, file_bytes, limits.storage_limit_bytes),
        StorageLimitName.ROWS: (used.row_count, added.row_count, limits.row_limit),
        StorageLimitName.TEXT: (used.text_bytes, added.text_bytes, limits.text_limit_bytes),
    }
    return [
        StorageLimitNotice(name=name, limit=limit, total=used_amount + added_amount)
        for name, (used_amount, added_amount, limit) in amounts.items()
        if added_amount > 0 and used_amount + added_amount > limit
    ]


def check_account_limits(result: ImportResult) -> None:
    if task_notice := result.exceeded_open_task_limit:
        raise OpenTaskLimitError(
            f"{task_notice.imported_count} imported and {task_notice.current_count} existing open "
            f"tasks exceed the limit of {task_notice.limit}"
        )
    for notice in result.exceeded_storage_limits:
        raise _ERROR_TYPES[notice.name](f"{notice.total} exceeds {notice.name} of {notice.limit}")
