from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.models.task import Task


async def count_open_tasks(session: AsyncSession, owner_id: UUID) -> int:
    statement = select(func.count()).where(
        Task.owner_id == owner_id, Task.completed_at.is_(None), Task.deleted_at.is_(None)
    )
    return (await session.scalars(statement)).one()
