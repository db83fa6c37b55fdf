"""Derives the messages that a change to a task sends, and their recipients."""

from collections.abc import Iterator
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from daybranch.changes.write_context import WriteContext
from daybranch.messages.service import send_message
from daybranch.models.message import Message, MessageKind, MessageTopic, MessageType
from daybranch.models.task import Task, TaskStatus

MESSAGE_KINDS_BY_STATUS = {
    TaskStatus.ACCEPTED: MessageKind.TASK_ACCEPTED,
    TaskStatus.DECLINED: MessageKind.TASK_DECLINED,
}
INVERSE_TYPES: dict[MessageType, MessageType] = {
    MessageKind.TASK_DONE: MessageTopic.TASK_REOPENED,
    MessageTopic.TASK_REOPENED: MessageKind.TASK_DONE,
}
UNDO_WINDOW = timedelta(minutes=1)


class TaskSnapshot(NamedTuple):
    """The fields of a task whose changes affect other users or other rows."""

    active_assignee_id: UUID | None = None
    status: TaskStatus = TaskStatus.OPEN
    due_date: date | None = None
    is_deleted: bool = False


class Notice(NamedTuple):
    recipient_id: UUID
    kind_or_topic: MessageType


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
            self.add_notice(task, notice)

    def add_notice(self, task: Task, notice: Notice) -> None:
        inverse_type = INVERSE_TYPES.get(notice.kind_or_topic)
        inverse_key = inverse_type and (task.id, Notice(notice.recipient_id, inverse_type))
        if inverse_key and inverse_key in self._pending:
            del self._pending[inverse_key]
        else:
            self._pending[task.id, notice] = task, task.title

    async def send_messages(self, write: WriteContext) -> None:
        for (_, notice), (task, title) in self._pending.items():
            if notice.recipient_id == write.user.id or (task.parent_id, notice) in self._pending:
                continue
            if undone_message := await _find_undone_message(write, task, notice):
                await write.session.delete(undone_message)
            else:
                send_message(write, *notice, actor=write.user, ref_id=task.id, subject=title)


async def _find_undone_message(write: WriteContext, task: Task, notice: Notice) -> Message | None:
    """Returns the actor's message that `notice` reverts, if it is unread or in `UNDO_WINDOW`."""
    if notice.kind_or_topic not in INVERSE_TYPES:
        return None
    is_reversible = (Message.kind == MessageKind.TASK_DONE) | (
        Message.topic == MessageTopic.TASK_REOPENED
    )
    statement = select(Message).where(Message.ref_id == task.id, is_reversible)
    message = await write.session.scalar(statement.order_by(Message.created_at.desc()).limit(1))
    if message is None or message.recipient_id != notice.recipient_id:
        return None
    is_inverse = (message.topic or message.kind) == INVERSE_TYPES[notice.kind_or_topic]
    is_recent = write.now - message.created_at < UNDO_WINDOW
    return message if is_inverse and (is_recent or not message.read) else None


def _list_notices(task: Task, before: TaskSnapshot) -> Iterator[Notice]:
    """Yields the notices for a change, including those to the actor, which are never sent."""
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
    if task.status == before.status:
        return
    if TaskStatus.DONE in (task.status, before.status):
        is_done = task.status == TaskStatus.DONE
        message_type = MessageKind.TASK_DONE if is_done else MessageTopic.TASK_REOPENED
        yield Notice(task.owner_id, message_type)
        yield Notice(assignee_id, message_type)
    elif task.status in MESSAGE_KINDS_BY_STATUS:
        yield Notice(task.owner_id, MESSAGE_KINDS_BY_STATUS[task.status])
