"""Derives the messages that a change to a task sends, and their recipients."""

from collections.abc import Iterator
from datetime import date
from typing import NamedTuple
from uuid import UUID

from daybranch.changes.write_context import WriteContext
from daybranch.messages.service import send_message
from daybranch.models.message import MessageKind, MessageTopic
from daybranch.models.task import Task, TaskStatus

MESSAGE_KINDS_BY_STATUS = {
    TaskStatus.ACCEPTED: MessageKind.TASK_ACCEPTED,
    TaskStatus.DECLINED: MessageKind.TASK_DECLINED,
    TaskStatus.DONE: MessageKind.TASK_DONE,
}


class TaskSnapshot(NamedTuple):
    """The fields of a task whose changes affect other users or other rows."""

    active_assignee_id: UUID | None = None
    status: TaskStatus = TaskStatus.OPEN
    due_date: date | None = None
    is_deleted: bool = False


class Notice(NamedTuple):
    recipient_id: UUID
    kind_or_topic: MessageKind | MessageTopic


def create_snapshot(task: Task) -> TaskSnapshot:
    return TaskSnapshot(
        task.active_assignee_id, task.status, task.due_date, task.deleted_at is not None
    )


class TaskMessageQueue:
    """Collects the messages of one write. A subtree that changes together sends one message."""

    def __init__(self) -> None:
        self._pending: dict[tuple[UUID | None, Notice], tuple[Task, str]] = {}

    def add_change(self, task: Task, before: TaskSnapshot) -> None:
        for notice in _list_notices(task, before):
            self._pending[task.id, notice] = task, task.title

    def send_messages(self, write: WriteContext) -> None:
        for (_, notice), (task, title) in self._pending.items():
            if (task.parent_id, notice) not in self._pending:
                send_message(write, *notice, actor=write.user, ref_id=task.id, subject=title)


def _list_notices(task: Task, before: TaskSnapshot) -> Iterator[Notice]:
    """Yields the notices for a change, including those to the actor, which `send_message` drops."""
    previous_assignee_id = None if before.is_deleted else before.active_assignee_id
    if task.deleted_at is not None:
        if previous_assignee_id is not None:
            yield Notice(previous_assignee_id, MessageTopic.TASK_DELETED)
    elif previous_assignee_id is not None and previous_assignee_id == task.assignee_id:
        yield from _list_progress_notices(task, before, previous_assignee_id)
    else:
        if previous_assignee_id is not None:
            yield Notice(previous_assignee_id, MessageTopic.TASK_UNASSIGNED)
        if task.active_assignee_id is not None and task.status != TaskStatus.DONE:
            yield Notice(task.active_assignee_id, MessageKind.TASK_ASSIGNED)


def _list_progress_notices(task: Task, before: TaskSnapshot, assignee_id: UUID) -> Iterator[Notice]:
    if task.due_date != before.due_date:
        yield Notice(assignee_id, MessageTopic.TASK_DUE_CHANGED)
    # A reopened task returns to accepted, which is not a new acceptance.
    is_reopened = before.status == TaskStatus.DONE and task.status == TaskStatus.ACCEPTED
    if task.status != before.status and task.status in MESSAGE_KINDS_BY_STATUS and not is_reopened:
        yield Notice(task.owner_id, MESSAGE_KINDS_BY_STATUS[task.status])
