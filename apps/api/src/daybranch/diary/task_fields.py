from uuid import UUID

from sqlalchemy import select

from daybranch.changes.row_cache import RowCache
from daybranch.changes.write_context import WriteContext
from daybranch.diary.task_links import (
    References,
    build_detached_fields,
    build_linked_fields,
    build_unlinked_fields,
    load_task_references,
)
from daybranch.models.base import Fields
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.message import Message
from daybranch.models.task import Task


async def build_task_fields(
    write: WriteContext, rows: RowCache, entry: DiaryEntry, task_id: UUID | None
) -> Fields:
    """Returns the fields that give `entry` a task, which may be deleted or inaccessible by now."""
    if task_id is None:
        return build_detached_fields()
    lookup = await rows.look_up_row(Task, task_id)
    task = lookup.visible_row
    if task is not None and task.deleted_at is None:
        return build_linked_fields(entry, task_id)
    title = task.title if task else await _load_last_known_title(write, task_id)
    if not lookup.exists:
        return build_unlinked_fields(entry, None, title, {})
    return build_unlinked_fields(entry, task_id, title, await _load_references(write, task_id))


async def _load_references(write: WriteContext, task_id: UUID) -> References:
    task = await write.session.get_one(Task, task_id)
    if task.owner_id != write.user.id:
        return {"assigner_id": task.owner_id}
    return (await load_task_references(write.session, [task_id]))[task_id]


async def _load_last_known_title(write: WriteContext, task_id: UUID) -> str | None:
    """The caller may no longer read the current title. Their messages store an earlier one."""
    return await write.session.scalar(
        select(Message.subject)
        .filter_by(recipient_id=write.user.id, ref_id=task_id)
        .order_by(Message.created_at.desc())
        .limit(1)
    )
