from sqlalchemy import ColumnElement

from daybranch.imports.restore.tables.base import TableRestore
from daybranch.models.base import Fields


class TaskChildRestore(TableRestore):
    """For a table whose rows go to Trash with their task, and return with it.

    An export lacks `is_deleted_with_task`, but such a row has the `deleted_at` of its task.
    """

    def build_stored_filter(self) -> ColumnElement[bool]:
        return super().build_stored_filter() | self.model.__table__.columns.is_deleted_with_task

    def should_add(self, row: Fields) -> bool:
        task = self.state.trashed_tasks.get(row["task_id"])
        if task is None:
            return super().should_add(row)
        return task.is_new and row["deleted_at"] in (None, task.deleted_at)

    def build_fields(self, row: Fields) -> Fields:
        return super().build_fields(row) | {"is_deleted_with_task": bool(row["deleted_at"])}
