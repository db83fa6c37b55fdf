"""Copies the time that an assignee logs to the owner of the task."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, func, literal, select
from sqlalchemy.orm import aliased

from daybranch.changes.fields import MILLISECOND, UNIX_EPOCH, was_written_after
from daybranch.changes.teammates import load_teammate_ids
from daybranch.changes.write_context import WriteContext
from daybranch.db.filters import build_id_filter
from daybranch.diary.task_links import load_task_references
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.shared_time_entry import SharedTimeEntry
from daybranch.models.task import Task

_MIN_INSTANT = datetime.min.replace(tzinfo=UTC)
_MAX_INSTANT = datetime.max.replace(tzinfo=UTC)
_SHARED_FIELDS = ("task_id", "start", "end", "is_estimated", "deleted_at")


async def share_changed_entries(write: WriteContext) -> None:
    """Updates the shared rows of the entries of `write.user` that `write` has changed."""
    await write.session.flush()
    entry_ids = write.changed_ids.get(DiaryEntry)
    if not entry_ids:
        return
    user_id = write.user.id
    results = (await write.session.execute(_select_entries(user_id, entry_ids))).all()
    if not results:
        return
    teammate_ids = await load_teammate_ids(write.session, user_id)

    def get_sharing_end(task: Task | None) -> datetime:
        if task is None or task.owner_id not in teammate_ids:
            return _MIN_INSTANT
        return _get_assignment_end(task, user_id)

    for entry, task, shared_entry, shared_task in results:
        if shared_entry and _is_frozen(shared_entry, entry, get_sharing_end(shared_task)):
            continue
        # A timer or an offline device can log time across the end of the assignment.
        end = min(entry.end, get_sharing_end(task))
        if entry.deleted_at is None and end > entry.start:
            _copy_entry(write, entry, task, shared_entry or SharedTimeEntry(id=entry.id), end)
        elif shared_entry:
            await write.session.delete(shared_entry)


async def detach_shared_time(write: WriteContext, task_ids: Select[UUID]) -> None:
    """Stores what the shared time of `task_ids` counts under, before those tasks are purged."""
    statement = select(SharedTimeEntry, Task).join(Task).where(Task.id.in_(task_ids))
    results = (await write.session.execute(statement)).all()
    references = await load_task_references(write.session, {task.id for _, task in results})
    for shared_entry, task in results:
        shared_entry.task_id = None
        shared_entry.task_title = task.title
        shared_entry.context_id = references[task.id].get("context_id")
        shared_entry.contact_id = references[task.id].get("contact_id")


def _select_entries(
    user_id: UUID, entry_ids: set[UUID]
) -> Select[DiaryEntry, Task, SharedTimeEntry, Task]:
    """Selects the entries that are shared or refer to another user's task. The joins are outer."""
    shared_task = aliased(Task)
    return (
        select(DiaryEntry, Task, SharedTimeEntry, shared_task)
        .select_from(DiaryEntry)
        .outerjoin(Task, Task.id == func.coalesce(DiaryEntry.task_id, DiaryEntry.unlinked_task_id))
        .outerjoin(SharedTimeEntry, SharedTimeEntry.id == DiaryEntry.id)
        .outerjoin(shared_task, shared_task.id == SharedTimeEntry.task_id)
        .where(
            build_id_filter(DiaryEntry.id, entry_ids),
            DiaryEntry.build_visibility_check(literal(user_id)),
            DiaryEntry.is_shareable,
            func.coalesce(SharedTimeEntry.person_id == user_id, Task.owner_id != user_id),
        )
    )


def _get_assignment_end(task: Task, user_id: UUID) -> datetime:
    if task.active_assignee_id == user_id:
        return _MAX_INSTANT
    end_ms = task.assignment_end_times.get(str(user_id))
    return _MIN_INSTANT if end_ms is None else UNIX_EPOCH + end_ms * MILLISECOND


def _is_frozen(shared_entry: SharedTimeEntry, entry: DiaryEntry, sharing_end: datetime) -> bool:
    """After `sharing_end`, a change can only confirm an estimate or add time before that end."""
    if not any(was_written_after(entry, name, sharing_end) for name in _SHARED_FIELDS):
        return False
    is_confirmed_work = (
        not entry.is_estimated
        and entry.deleted_at is None
        and entry.unlinked_task_id == shared_entry.task_id
        and entry.start < sharing_end
    )
    if not is_confirmed_work:
        return True
    duration = min(entry.end, sharing_end) - entry.start
    is_longer = duration > shared_entry.end - shared_entry.start
    return not (shared_entry.is_estimated or is_longer)


def _copy_entry(
    write: WriteContext, entry: DiaryEntry, task: Task, shared_entry: SharedTimeEntry, end: datetime
) -> None:
    shared_entry.owner_id = task.owner_id
    shared_entry.task_id = task.id
    shared_entry.person_id = write.user.id
    shared_entry.person_name = write.user.display_name
    shared_entry.start = entry.start
    shared_entry.end = end
    shared_entry.is_estimated = entry.is_estimated
    write.session.add(shared_entry)
