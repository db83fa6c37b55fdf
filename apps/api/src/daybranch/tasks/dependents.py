"""Updates the rows that depend on a task when it is deleted, restored or reassigned."""

from collections.abc import Mapping
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from daybranch.changes.cascades import mark_matching_rows
from daybranch.changes.fields import write_fields
from daybranch.changes.write_context import WriteContext
from daybranch.db.batches import iterate_batches
from daybranch.db.filters import build_id_filter
from daybranch.diary.task_links import (
    build_linked_fields,
    build_unlinked_fields,
    load_task_references,
)
from daybranch.files.visibility import mark_files_changed
from daybranch.models.comment import Comment
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.event import Event
from daybranch.models.file_link import FileLink
from daybranch.models.message import Message
from daybranch.models.task import Task
from daybranch.tasks.blocks import build_ending_fields, build_restoring_fields
from daybranch.tasks.delivered_files import copy_delivered_files


class AccessChange(NamedTuple):
    task: Task
    title: str
    """The title at `updated_at`. Later titles must not be visible to a former assignee."""
    updated_at: datetime


AccessChanges = Mapping[UUID, AccessChange]
"""The keys are task ids."""


async def update_dependents(write: WriteContext, changes: AccessChanges) -> None:
    async for batch in iterate_batches(write.session, list(changes.items())):
        await _update_batch(write, dict(batch))


async def _update_batch(write: WriteContext, changes: AccessChanges) -> None:
    await _update_diary_entries(write, changes)
    await _update_file_links(write, changes)
    await copy_delivered_files(write, changes)
    await _update_time_blocks(write, changes)
    await _update_messages(write, changes)
    await mark_matching_rows(write, Comment, build_id_filter(Comment.task_id, changes))


async def _update_diary_entries(write: WriteContext, changes: AccessChanges) -> None:
    statement = select(
        DiaryEntry, func.coalesce(DiaryEntry.task_id, DiaryEntry.unlinked_task_id)
    ).where(
        build_id_filter(DiaryEntry.task_id, changes)
        | build_id_filter(DiaryEntry.unlinked_task_id, changes)
    )
    entries = (await write.session.execute(statement)).all()
    linked_task_ids = {entry.task_id for entry, _ in entries if entry.task_id is not None}
    references = await load_task_references(write.session, linked_task_ids)
    for entry, task_id in entries:
        task, title, updated_at = changes[task_id]
        is_available = _is_available_to(task, entry.owner_id)
        if is_available and entry.task_id is None:
            write_fields(entry, build_linked_fields(entry, task.id), updated_at)
        elif not is_available and entry.task_id is not None:
            # The owner's contexts and contacts are not visible to an assignee.
            is_owner = task.owner_id == entry.owner_id
            task_references = references[task.id] if is_owner else {"assigner_id": task.owner_id}
            fields = build_unlinked_fields(entry, task.id, title, task_references)
            write_fields(entry, fields, updated_at)


async def _update_file_links(write: WriteContext, changes: AccessChanges) -> None:
    statement = select(FileLink).where(build_id_filter(FileLink.task_id, changes))
    links = (await write.session.scalars(statement)).all()
    for link in links:
        task, _, updated_at = changes[link.task_id]
        if task.deleted_at is not None and link.deleted_at is None:
            write_fields(
                link, {"deleted_at": task.deleted_at, "is_deleted_with_task": True}, updated_at
            )
        elif task.deleted_at is None and link.is_deleted_with_task:
            write_fields(link, {"deleted_at": None, "is_deleted_with_task": False}, updated_at)
    write.mark_changed(FileLink, (link.id for link in links))
    await mark_files_changed(write, {link.file_id for link in links})


async def _update_time_blocks(write: WriteContext, changes: AccessChanges) -> None:
    statement = (
        select(Event, Task)
        .join(Task, Task.id == Event.task_id)
        .where(build_id_filter(Event.task_id, changes))
    )
    for block, task in await write.session.execute(statement):
        _, title, updated_at = changes[task.id]
        if _is_available_to(task, block.owner_id):
            fields = build_restoring_fields(block)
        else:
            # Another user learns of an offline change only now, and may have used the block.
            ended_at = updated_at if block.owner_id == write.user.id else write.now
            fields = build_ending_fields(block, ended_at) | {"title": title}
        if not _is_visible_to(task, block.owner_id):
            fields["task_id"] = None
        if fields:
            write_fields(block, fields, updated_at)


async def _update_messages(write: WriteContext, changes: AccessChanges) -> None:
    """Cancels the e-mails about a lost task. A former assignee also loses the owner's comments."""
    statement = (
        select(Message, Task)
        .join(Task, Task.id == Message.ref_id)
        .where(build_id_filter(Task.id, changes))
    )
    for message, task in await write.session.execute(statement):
        if message.email_due_at and not _is_available_to(task, message.recipient_id):
            message.email_due_at = None
        if message.text and not _is_visible_to(task, message.recipient_id):
            message.text = ""


def _is_available_to(task: Task, user_id: UUID) -> bool:
    return task.deleted_at is None and _is_visible_to(task, user_id)


def _is_visible_to(task: Task, user_id: UUID) -> bool:
    return user_id in (task.owner_id, task.active_assignee_id)
