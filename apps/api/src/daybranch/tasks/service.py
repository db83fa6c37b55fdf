from uuid import UUID

from sqlalchemy import Uuid, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.tasks.models import Task


async def count_open_tasks(session: AsyncSession, owner_id: UUID) -> int:
    statement = select(func.count()).where(
        Task.owner_id == owner_id, Task.completed_at.is_(None), Task.deleted_at.is_(None)
    )
    return (await session.scalars(statement)).one()


async def list_live_descendants(session: AsyncSession, task_id: UUID) -> list[Task]:
    subtree = select(literal(task_id, Uuid).label("id")).cte(recursive=True)
    child_ids = select(Task.id).where(Task.parent_id == subtree.c.id, Task.deleted_at.is_(None))
    # Arrays force index lookups. With stale statistics, a join scans the table at every level.
    children = func.unnest(func.array(child_ids.correlate(subtree).scalar_subquery()))
    subtree = subtree.union(select(children).select_from(subtree))
    is_in_subtree = Task.id == any_(func.array(select(subtree.c.id).scalar_subquery()))
    return list(await session.scalars(select(Task).where(is_in_subtree, Task.id != task_id)))
