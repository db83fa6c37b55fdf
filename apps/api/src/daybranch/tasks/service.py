from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.tasks.models import Task


async def count_open_tasks(session: AsyncSession, owner_id: UUID) -> int:
    statement = select(func.count()).where(
        Task.owner_id == owner_id, Task.completed_at.is_(None), Task.deleted_at.is_(None)
    )
    return (await session.scalars(statement)).one()


async def list_live_descendants(session: AsyncSession, task_id: UUID) -> list[Task]:
    live_task_ids = select(Task.id).where(Task.deleted_at.is_(None))
    subtree = live_task_ids.where(Task.parent_id == task_id).cte(recursive=True)
    subtree = subtree.union(live_task_ids.where(Task.parent_id == subtree.c.id))
    return list(await session.scalars(select(Task).join(subtree, subtree.c.id == Task.id)))
