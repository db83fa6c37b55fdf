from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.tables.base import TableRestore
from daybranch.models.base import Fields
from daybranch.models.shared_time_entry import SharedTimeEntry
from daybranch.schemas.base import ShortName, Title


class SharedTimeEntryRestore(TableRestore):
    """A restore ends every assignment, and the owner keeps its hours."""

    schema = RowSchema(SharedTimeEntry, None, person_name=ShortName, task_title=Title | None)
    owner_field = None

    @staticmethod
    def find_inconsistent_field(row: Fields) -> str | None:
        return "end" if row["end"] <= row["start"] else None

    def should_add(self, row: Fields) -> bool:
        # The exporting account lacks a row only if the assignee has withdrawn it.
        return not self.state.is_same_account

    def build_fields(self, row: Fields) -> Fields:
        user_ids = {"owner_id": self.state.user_id, "person_id": row["person_id"]}
        return super().build_fields(row) | user_ids
