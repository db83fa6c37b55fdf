from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter

from daybranch.changes.edit import Edit
from daybranch.changes.fields import write_fields
from daybranch.changes.rejections import ChangeRejectedError, InvalidFieldError
from daybranch.changes.row_cache import RowCache
from daybranch.changes.teammates import load_teammate_ids
from daybranch.changes.write_context import WriteContext
from daybranch.db.batches import iterate_batches
from daybranch.models.contact import Contact
from daybranch.models.context import Context
from daybranch.models.task import Task
from daybranch.models.user import User
from daybranch.schemas.limits import get_limits
from daybranch.schemas.sync import RejectionReason
from daybranch.schemas.tasks import TaskPayload
from daybranch.sync.rules.base import RowPayload
from daybranch.sync.rules.recurrence import validate_recurrence
from daybranch.sync.rules.trees import TreeRules
from daybranch.tasks.assignments import record_assignment_end
from daybranch.tasks.dependents import AccessChange, update_dependents
from daybranch.tasks.messages import TaskMessageQueue, TaskSnapshot, create_snapshot
from daybranch.tasks.service import count_open_tasks
from daybranch.tasks.status import normalize_status
from daybranch.tasks.subtasks import SubtaskIndex

ASSIGNEE_FIELDS = {"status", "percent_done", "completed_at"}


class TaskRules(TreeRules[Task]):
    model = Task
    payload_adapter = TypeAdapter(TaskPayload)
    required_fields = ("title",)
    references = (("parent_id", Task), ("context_id", Context), ("contact_id", Contact))

    def __init__(self, write: WriteContext, rows: RowCache) -> None:
        super().__init__(write, rows)
        self._open_task_counts: dict[UUID, int] = {}
        self._teammate_ids: set[UUID | None] | None = None
        self._access_changes: dict[UUID, AccessChange] = {}
        self._messages = TaskMessageQueue()
        self._subtasks = SubtaskIndex()

    async def prepare_batch(self, payloads: Sequence[RowPayload]) -> None:
        await super().prepare_batch(payloads)
        if any(fields.get("deleted_at") for _, fields in payloads):
            # A move or restore can attach a subtree to a task that the batch deletes later.
            root_ids = [
                task_id
                for task_id, fields in payloads
                if fields.keys() & {"deleted_at", "parent_id"}
            ]
            await self._subtasks.load_subtrees(self.session, root_ids)

    def is_permitted(self, edit: Edit[Task]) -> bool:
        return super().is_permitted(edit) or edit.payload.keys() <= ASSIGNEE_FIELDS

    async def validate_edit(self, edit: Edit[Task]) -> None:
        _validate_schedule(edit)
        await self.validate_parent(edit)
        await self.resolve_reference(edit, "context_id", Context)
        await self.resolve_reference(edit, "contact_id", Contact)
        if edit.get_value("contact_id") is None:
            edit.ensure_value("contact_role", None)
        await self._validate_assignee(edit)
        await self._validate_recurrence(edit)
        normalize_status(edit, self.user.id)
        if _get_open_count_delta(edit) > 0:
            await self._check_open_task_limit(edit.row.owner_id)

    async def apply_edit(self, edit: Edit[Task]) -> None:
        task = edit.row
        before = TaskSnapshot() if edit.is_new else create_snapshot(task)
        is_deleting = edit.is_deleting
        if task.owner_id in self._open_task_counts:
            self._open_task_counts[task.owner_id] += _get_open_count_delta(edit)
        await super().apply_edit(edit)
        self._subtasks.add_task(task)
        if not edit.is_new or edit.get_value("assignee_id") is not None:
            self._record_change(task, before, edit.updated_at)
        if is_deleting:
            await self._delete_descendants(task, edit.updated_at)

    async def finish_batch(self) -> None:
        await self._messages.send_messages(self.write)
        await update_dependents(self.write, self._access_changes)

    async def _validate_assignee(self, edit: Edit[Task]) -> None:
        if not edit.is_changing("assignee_id") or edit.fields["assignee_id"] is None:
            return
        if self._teammate_ids is None:
            self._teammate_ids = await load_teammate_ids(self.session, self.user.id)
        if edit.fields["assignee_id"] in self._teammate_ids:
            return
        if not edit.is_recovery:
            raise ChangeRejectedError(RejectionReason.ASSIGNEE_NOT_TEAMMATE)
        # The membership was lost in the same restore.
        edit.fields["assignee_id"] = None

    async def _validate_recurrence(self, edit: Edit[Task]) -> None:
        if edit.get_value("recurrence_rule") is None:
            return
        if edit.get_value("assignee_id") is not None:
            # Completing a repeating task moves its dates, which an assignee may not do.
            raise InvalidFieldError(
                "recurrence_rule" if edit.is_changing("recurrence_rule") else "assignee_id"
            )
        start = edit.get_value("due_date") or edit.get_value("scheduled_start") or edit.updated_at
        await validate_recurrence(self.write, edit, start)

    async def _check_open_task_limit(self, owner_id: UUID) -> None:
        owner = (
            self.user if owner_id == self.user.id else await self.session.get_one(User, owner_id)
        )
        limit = get_limits(owner, now=self.write.now).open_task_limit
        if limit is None:
            return
        if owner_id not in self._open_task_counts:
            self._open_task_counts[owner_id] = await count_open_tasks(self.session, owner_id)
        if self._open_task_counts[owner_id] >= limit:
            raise ChangeRejectedError(RejectionReason.OPEN_TASK_LIMIT)

    async def _delete_descendants(self, task: Task, updated_at: datetime) -> None:
        descendants = self._subtasks.list_live_descendants(task.id)
        async for batch in iterate_batches(self.session, descendants):
            for descendant in batch:
                before = create_snapshot(descendant)
                write_fields(descendant, {"deleted_at": task.deleted_at}, updated_at)
                self._record_change(descendant, before, updated_at)
        self._open_task_counts.pop(task.owner_id, None)

    def _record_change(self, task: Task, before: TaskSnapshot, updated_at: datetime) -> None:
        after = create_snapshot(task)
        if after != before:
            self._messages.add_change(task, before)
        if (
            after.is_deleted != before.is_deleted
            or after.active_assignee_id != before.active_assignee_id
        ):
            self._access_changes[task.id] = AccessChange(task, task.title, updated_at)
        assignee_id = before.active_assignee_id
        if assignee_id is not None and assignee_id != after.active_assignee_id:
            # The assignee has the task until an offline change by its owner arrives.
            ended_at = updated_at if assignee_id == self.user.id else self.write.now
            record_assignment_end(task, assignee_id, ended_at)


def _validate_schedule(edit: Edit[Task]) -> None:
    start, end = edit.get_value("scheduled_start"), edit.get_value("scheduled_end")
    if start is None and end is not None:
        raise InvalidFieldError("scheduled_start")
    if start is not None and (end is None or end <= start):
        raise InvalidFieldError("scheduled_end")


def _get_open_count_delta(edit: Edit[Task]) -> int:
    was_open = not edit.is_new and edit.row.completed_at is None and edit.row.deleted_at is None
    is_open = edit.get_value("completed_at") is None and edit.get_value("deleted_at") is None
    return int(is_open) - int(was_open)
