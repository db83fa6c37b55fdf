from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.core.units import MEGABYTE
from daybranch.files.errors import FileTooLargeError, StorageQuotaExceededError
from daybranch.models.file import File
from daybranch.models.file_version import FileVersion
from daybranch.models.user import User
from daybranch.schemas.limits import get_limits


async def get_storage_used_bytes(session: AsyncSession, owner_id: UUID) -> int:
    statement = select(func.sum(FileVersion.size_bytes)).join(File).where(File.owner_id == owner_id)
    return int(await session.scalar(statement) or 0)


async def check_upload_limits(
    session: AsyncSession, user: User, size_bytes: int, *, now: datetime
) -> None:
    limits = get_limits(user, now=now)
    if size_bytes > limits.max_file_bytes:
        raise FileTooLargeError(
            f"{size_bytes} bytes exceed the limit of {limits.max_file_bytes // MEGABYTE} MB a file"
        )
    used_bytes = await get_storage_used_bytes(session, user.id)
    if used_bytes + size_bytes > limits.storage_limit_bytes:
        raise StorageQuotaExceededError(
            f"{size_bytes} new and {used_bytes} used bytes exceed the storage quota of "
            f"{limits.storage_limit_bytes // MEGABYTE} MB"
        )
