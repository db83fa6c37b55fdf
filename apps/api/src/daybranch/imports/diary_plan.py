from collections.abc import Sequence

from daybranch.formats.items import ParsedDiaryEntry
from daybranch.imports.context_plan import ContextPlan
from daybranch.imports.table_plan import TablePlan, select_unedited_fields

_FIELD_GROUPS = (("start", "end"),)


def plan_diary_entries(
    entries: Sequence[ParsedDiaryEntry], plan: TablePlan, *, contexts: ContextPlan
) -> None:
    for entry, row in plan.iterate_items(entries):
        fields = plan.select_columns(entry) | {"note": entry.notes}
        if row is None:
            plan.add_row(entry, fields | contexts.build_fields(entry.context_path))
        elif "task_id" in row["field_timestamps"]:
            # The user has linked it to a task, whose owner may have been shown these hours.
            plan.update_row(entry, row, {})
        else:
            fields = select_unedited_fields(row, fields, _FIELD_GROUPS)
            plan.update_row(entry, row, fields | contexts.build_fields(entry.context_path, row))
