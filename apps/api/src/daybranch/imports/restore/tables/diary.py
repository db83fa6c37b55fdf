from functools import cached_property
from uuid import UUID

from daybranch.formats.export_archive import JsonRow
from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.tables.base import TableRestore
from daybranch.models.base import Fields
from daybranch.models.diary_entry import DiaryEntry, DiarySource
from daybranch.models.task import Task
from daybranch.schemas.base import Title
from daybranch.schemas.diary import DiaryEntryPayload


class DiaryEntryRestore(TableRestore):
    schema = RowSchema(DiaryEntry, DiaryEntryPayload, task_title=Title | None)

    @staticmethod
    def upgrade_row(row: JsonRow) -> None:
        # An export of 1.0.0 does not tell which fields were edited, so any write after the
        # completion, which is stamped with its `end`, may have been a correction of the times.
        is_completion = row.get("source") == DiarySource.AUTO_COMPLETE
        is_unedited = row.get("updatedAt") == row.get("end")
        has_duration = row.get("start") != row.get("end")
        row.setdefault("isEstimated", is_completion and is_unedited and has_duration)

    @staticmethod
    def find_inconsistent_field(row: Fields) -> str | None:
        return "end" if row["end"] < row["start"] else None

    def build_fields(self, row: Fields) -> Fields:
        fields = super().build_fields(row)
        # An export lacks `unlinked_task_id`, so the title identifies the entry's task in Trash.
        task_id = row["task_id"] or self._trashed_ids_by_title.get(row["task_title"])
        if task_id and (task := self.state.trashed_tasks.get(task_id)):
            unlinked_id = self.state.ids_by_table[Task.__tablename__].assigned_ids[str(task_id)]
            fields |= {"task_id": None, "task_title": task.title, "unlinked_task_id": unlinked_id}
        elif task_id in self.state.foreign_task_titles:
            fields["task_title"] = self.state.foreign_task_titles[task_id]
        return fields

    @cached_property
    def _trashed_ids_by_title(self) -> dict[str, UUID | None]:
        """The value is `None` for a title that several tasks have."""
        ids: dict[str, UUID | None] = {}
        for task_id, task in self.state.trashed_tasks.items():
            ids[task.title] = None if task.title in ids else task_id
        return ids
