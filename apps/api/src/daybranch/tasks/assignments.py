from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from daybranch.changes.fields import convert_to_unix_ms
from daybranch.changes.teammates import select_teammate_ids
from daybranch.changes.write_context import WriteContext
from daybranch.db.filters import build_id_filter
from daybranch.models.message import MessageTopic
from daybranch.models.task import Task, TaskStatus
from daybranch.tasks.dependents import AccessChange, update_dependents
from daybranch.tasks.messages import Notice, TaskMessageQueue


def record_assignment_end(task: Task, assignee_id: UUID, ended_at: datetime) -> None:
    """Stores the time up to which the entries of `assignee_id` are shared with the owner."""
    end_time = {str(assignee_id): convert_to_unix_ms(ended_at)}
    task.assignment_end_times = task.assignment_end_times | end_time


async def unassign_former_teammates(write: WriteContext, user_ids: Collection[UUID]) -> None:
    """Unassigns each task of `user_ids` whose owner and assignee no longer share a team.

    A done task keeps its status. Its `assignee_id` is cleared too, to hide later edits.
    """
    statement = select(Task).where(
        build_id_filter(Task.owner_id, user_ids) | build_id_filter(Task.assignee_id, user_ids),
        Task.assignee_id.is_not(None),
        Task.assignee_id.not_in(select_teammate_ids(Task.owner_id)),
    )
    changes = {}
    messages = TaskMessageQueue()
    for task in await write.session.scalars(statement):
        is_open = task.completed_at is None and task.deleted_at is None
        if is_open and task.active_assignee_id is not None:
            messages.add_notice(task, Notice(task.owner_id, MessageTopic.TASK_RETURNED))
            messages.add_notice(
                task, Notice(task.active_assignee_id, MessageTopic.ASSIGNMENT_ENDED)
            )
        if task.active_assignee_id is not None:
            record_assignment_end(task, task.active_assignee_id, write.now)
        write.update_row(task, {"assignee_id": None})
        if task.status != TaskStatus.DONE:
            write.update_row(task, {"status": TaskStatus.OPEN})
        changes[task.id] = AccessChange(task, task.title, write.now)
    await messages.send_messages(write)
    await update_dependents(write, changes)
