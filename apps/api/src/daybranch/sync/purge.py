"""Permanently removes the rows whose deletion was stored more than `TRASH_RETENTION` ago."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, func, select, union

from daybranch.changes.cascades import mark_matching_rows, purge_matching_rows
from daybranch.changes.job_writes import write_for_each_user
from daybranch.changes.tables import SYNCED_TABLES
from daybranch.changes.write_context import WriteContext
from daybranch.db.engine import SessionFactory
from daybranch.diary.shared_time import detach_shared_time
from daybranch.models.base import OwnedModel, SoftDeletableModel
from daybranch.models.comment import Comment
from daybranch.models.event import Event
from daybranch.models.file_link import FileLink
from daybranch.models.task import Task
from daybranch.models.task_reminder import TaskReminder
from daybranch.models.user import User
from daybranch.scheduler.runner import JobContext

TRASH_RETENTION = timedelta(days=30)
OWNED_MODELS = [table.model for table in SYNCED_TABLES if issubclass(table.model, OwnedModel)]
TASK_CHILD_MODELS = (Comment, FileLink)


async def purge_deleted_rows(context: JobContext, now: datetime) -> None:
    await purge_rows_of_all_users(context.session_factory, now)


async def purge_rows_of_all_users(session_factory: SessionFactory, now: datetime) -> None:
    cutoff = now - TRASH_RETENTION
    await write_for_each_user(
        session_factory,
        _select_affected_owner_ids(cutoff),
        lambda write: _purge_rows_of_user(write, cutoff),
        now=now,
    )


def _build_expiry_filter(model: type[SoftDeletableModel], cutoff: datetime) -> ColumnElement[bool]:
    # A row that release 1.0.0 deleted has no `deletion_stored_at`.
    stored_at = func.coalesce(model.deletion_stored_at, model.deleted_at)
    return model.deleted_at.is_not(None) & (stored_at < cutoff)


def _select_affected_owner_ids(cutoff: datetime) -> CompoundSelect[UUID]:
    return union(
        *(
            select(model.owner_id).where(_build_expiry_filter(model, cutoff))
            for model in OWNED_MODELS
        ),
        *(
            select(Task.owner_id).join(model).where(_build_expiry_filter(model, cutoff))
            for model in TASK_CHILD_MODELS
        ),
    )


async def _purge_rows_of_user(write: WriteContext, cutoff: datetime) -> None:
    task_ids = select(Task.id).where(Task.owner_id == write.user.id).correlate(None)
    expired_task_ids = task_ids.where(_build_expiry_filter(Task, cutoff))

    await detach_shared_time(write, expired_task_ids)
    # The foreign keys clear these references; the rows only need to be published.
    await mark_matching_rows(write, Task, Task.parent_id.in_(expired_task_ids))
    await mark_matching_rows(write, Event, Event.task_id.in_(expired_task_ids))
    await mark_matching_rows(write, TaskReminder, TaskReminder.task_id.in_(expired_task_ids))
    await mark_matching_rows(write, User, User.timer_task_id.in_(expired_task_ids))

    for child in TASK_CHILD_MODELS:
        is_expired = child.task_id.in_(expired_task_ids) | _build_expiry_filter(child, cutoff)
        await purge_matching_rows(write, child, child.task_id.in_(task_ids) & is_expired)
    for model in OWNED_MODELS:
        is_owned = model.owner_id == write.user.id
        await purge_matching_rows(write, model, is_owned & (_build_expiry_filter(model, cutoff)))
