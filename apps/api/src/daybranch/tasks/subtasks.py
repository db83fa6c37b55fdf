from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.db.batches import iterate_rows
from daybranch.db.filters import build_id_filter
from daybranch.models.task import Task


class SubtaskIndex:
    """Finds descendants among loaded tasks, so that a delete needs no flush and no query."""

    def __init__(self) -> None:
        self._tasks_by_parent_id: defaultdict[UUID | None, dict[UUID, Task]] = defaultdict(dict)

    async def load_subtrees(self, session: AsyncSession, root_ids: Collection[UUID]) -> None:
        subtree = select(Task.id).where(build_id_filter(Task.id, root_ids)).cte(recursive=True)
        child_ids = select(Task.id).where(Task.parent_id == subtree.c.id, Task.deleted_at.is_(None))
        # Arrays force index lookups. With stale statistics, a join scans the table at every level.
        children = func.unnest(func.array(child_ids.correlate(subtree).scalar_subquery()))
        subtree = subtree.union(select(children).select_from(subtree))
        is_in_subtree = Task.id == any_(func.array(select(subtree.c.id).scalar_subquery()))
        async for task in iterate_rows(session, select(Task).where(is_in_subtree)):
            self.add_task(task)

    def add_task(self, task: Task) -> None:
        """Indexes `task` by `parent_id`. Must be called again after `parent_id` changes."""
        self._tasks_by_parent_id[task.parent_id][task.id] = task

    def list_live_descendants(self, task_id: UUID) -> list[Task]:
        descendants = []
        parent_ids = [task_id]
        while parent_ids:
            parent_id = parent_ids.pop()
            for task in self._tasks_by_parent_id[parent_id].values():
                # A task that has moved is still listed under its previous parent.
                if task.parent_id == parent_id and task.deleted_at is None:
                    descendants.append(task)
                    parent_ids.append(task.id)
        return descendants
