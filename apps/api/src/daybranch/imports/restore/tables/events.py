from datetime import UTC, time
from uuid import UUID

from daybranch.core.recurrence import parse_rule
from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.state import RestoreState
from daybranch.imports.restore.tables.task_children import TaskChildRestore
from daybranch.models.base import Fields
from daybranch.models.event import Event
from daybranch.schemas.events import EventPayload


class EventRestore(TaskChildRestore):
    schema = RowSchema(Event, EventPayload)

    def __init__(self, state: RestoreState) -> None:
        super().__init__(state)
        self._split_ids: dict[UUID, list[UUID]] = {}
        """Of the repeating rows without a `series_id`, which release 1.0.0 did not have."""
        self._continuing_ids: set[UUID] = set()
        self._series_ids: dict[UUID, UUID] = {}

    @staticmethod
    def find_inconsistent_field(row: Fields) -> str | None:
        times_of_day = {row[name].astimezone(UTC).time() for name in ("start", "end")}
        if row["all_day"] and times_of_day != {time.min}:
            return "all_day"
        return "end" if row["end"] < row["start"] else None

    def plan_rows(self) -> None:
        super().plan_rows()
        self._series_ids = _derive_series_ids(
            self._split_ids, self._split_ids.keys() - self._continuing_ids
        )

    def plan_row(self, row: Fields) -> None:
        super().plan_row(row)
        if row["recurrence_rule"] and not row["series_id"]:
            self._split_ids[row["id"]] = row["split_ids"]
            # Only a row with an end is continued. Any other repeating split is its own series.
            if parse_rule(row["recurrence_rule"]).keys() & {"UNTIL", "COUNT"}:
                self._continuing_ids.update(row["split_ids"])

    def build_fields(self, row: Fields) -> Fields:
        series_id = row["series_id"] or self._series_ids.get(row["id"])
        return super().build_fields(row | {"series_id": series_id})


def _derive_series_ids(split_ids: dict[UUID, list[UUID]], first_ids: set[UUID]) -> dict[UUID, UUID]:
    """Maps each repeating row in `split_ids`, and each row split from it, to its first row."""
    series_ids: dict[UUID, UUID] = {}
    # Another row starts a series only if the first one was purged.
    for start_id in (*first_ids, *split_ids):
        stack = [start_id]
        while stack:
            row_id = stack.pop()
            if row_id not in series_ids:
                series_ids[row_id] = start_id
                stack += set(split_ids.get(row_id, ())) - first_ids
    return series_ids
