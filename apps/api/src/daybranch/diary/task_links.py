"""What a diary entry stores about its task while that is deleted or inaccessible."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.db.filters import build_id_filter
from daybranch.models.base import Fields
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.task import Task

References = Mapping[str, UUID]
"""What a task counts under: any `context_id` and `contact_id`, or for an assignee `assigner_id`."""


def build_linked_fields(entry: DiaryEntry, task_id: UUID) -> Fields:
    """Returns the fields that link `entry` to `task_id` and clear what it copied from a task."""
    return dict.fromkeys(entry.copied_field_names) | build_detached_fields() | {"task_id": task_id}


def build_detached_fields() -> Fields:
    """Returns the fields of an entry without a task. A copied context or contact stays its own."""
    return {
        "task_id": None,
        "task_title": None,
        "assigner_id": None,
        "unlinked_task_id": None,
        "copied_field_names": [],
    }


def build_unlinked_fields(
    entry: DiaryEntry, task_id: UUID | None, title: str | None, references: References
) -> Fields:
    """Returns the fields that unlink `entry`, with those of `references` that it lacks."""
    own_names = {name for name in references if getattr(entry, name) is not None}
    own_names -= set(entry.copied_field_names)
    copied_fields = {name: value for name, value in references.items() if name not in own_names}
    return {
        **dict.fromkeys(entry.copied_field_names),
        **copied_fields,
        "task_id": None,
        "task_title": title,
        "unlinked_task_id": task_id,
        "copied_field_names": list(copied_fields),
    }


async def load_task_references(
    session: AsyncSession, task_ids: Collection[UUID]
) -> Mapping[UUID | None, References]:
    """Returns, by task id, the context and contact of each task or of its nearest ancestor."""
    references: dict[UUID | None, References] = {None: {}}
    if not task_ids:
        return references
    path = select(Task.id).where(build_id_filter(Task.id, task_ids)).cte(recursive=True)
    parent_id = select(Task.parent_id).where(Task.id == path.c.id).correlate(path)
    path = path.union(select(parent_id.scalar_subquery()).select_from(path))
    statement = select(Task.id, Task.parent_id, Task.context_id, Task.contact_id).where(
        Task.id == any_(func.array(select(path.c.id).scalar_subquery()))
    )
    tasks = {task.id: task for task in await session.execute(statement)}

    for task_id in task_ids:
        unresolved_tasks = []
        ancestor_id = task_id
        while ancestor_id not in references:
            unresolved_tasks.append(tasks[ancestor_id])
            ancestor_id = tasks[ancestor_id].parent_id
        for task in reversed(unresolved_tasks):
            own_fields = {"context_id": task.context_id, "contact_id": task.contact_id}
            own_references = {name: value for name, value in own_fields.items() if value}
            references[task.id] = {**references[task.parent_id], **own_references}
    return references
