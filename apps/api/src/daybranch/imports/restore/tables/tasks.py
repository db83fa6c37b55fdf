from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.account_state import stream_results
from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.state import RestoreState, TrashedTask
from daybranch.imports.restore.tables.trees import TreeRestore
from daybranch.models.base import Fields
from daybranch.models.task import Task, TaskStatus
from daybranch.schemas.tasks import TaskPayload

_UNASSIGNED_FIELDS: Fields = {
    "assignee_id": None,
    "is_completed_by_assignee": False,
    "declined_at": None,
    "was_unanswered": False,
}


class TaskRestore(TreeRestore):
    schema = RowSchema(Task, TaskPayload)

    def __init__(self, state: RestoreState) -> None:
        super().__init__(state)
        self._open_ids: set[UUID] = set()
        self._deletion_times: dict[UUID | None, datetime] = {}

    @staticmethod
    def find_inconsistent_field(row: Fields) -> str | None:
        start, end = row["scheduled_start"], row["scheduled_end"]
        return "scheduled_end" if (start or end) and not (start and end and start < end) else None

    def build_stored_filter(self) -> ColumnElement[bool]:
        # A task that was added again would be there twice once the user takes it out of Trash.
        return true()

    async def load_account_rows(self, session: AsyncSession) -> None:
        await super().load_account_rows(session)
        tasks = select(Task.id, Task.completed_at, Task.deleted_at)
        async for task in stream_results(session, tasks.filter_by(owner_id=self.state.user_id)):
            if task.deleted_at:
                self._deletion_times[task.id] = task.deleted_at
            elif task.completed_at is None:
                self._open_ids.add(task.id)

    def skip_foreign_row(self, row: Fields) -> None:
        super().skip_foreign_row(row)
        self.state.foreign_task_titles[row["id"]] = row["title"]

    def plan_row(self, row: Fields) -> None:
        super().plan_row(row)
        if deleted_at := self._deletion_times.get(self.find_id(row["id"])):
            self.state.trashed_tasks[row["id"]] = TrashedTask(
                row["title"], deleted_at, is_new=False
            )
            if not row["deleted_at"]:
                self.state.warnings.add(ImportWarningCode.TASK_IN_TRASH, row["title"])

    def should_add(self, row: Fields) -> bool:
        return not (row["deleted_at"] and self.was_deleted_from_account(row))

    def plan_write(self, row: Fields, row_id: UUID) -> None:
        super().plan_write(row, row_id)
        is_open = not row["completed_at"] and not row["deleted_at"]
        self.state.opened_task_count += int(is_open) - int(row_id in self._open_ids)
        if is_open and row["assignee_id"]:
            self.state.warnings.add(ImportWarningCode.ASSIGNMENT_REMOVED, row["title"])
        if deleted_at := row["deleted_at"]:
            self.state.trashed_tasks[row["id"]] = TrashedTask(row["title"], deleted_at, is_new=True)

    def build_fields(self, row: Fields) -> Fields:
        fields = super().build_fields(row) | _UNASSIGNED_FIELDS
        if row["completed_at"]:
            fields |= {"status": TaskStatus.DONE, "percent_done": 100}
        else:
            fields["status"] = TaskStatus.OPEN
        if not row["deleted_at"] and row["parent_id"] in self.state.trashed_tasks:
            fields["parent_id"] = None
        return fields
