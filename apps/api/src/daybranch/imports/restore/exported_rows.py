from collections.abc import Iterator
from pathlib import Path
from uuid import UUID

from daybranch.formats.warning_log import WarningLog
from daybranch.imports.restore.row_schema import RowSchema
from daybranch.models.base import Fields


class ExportedRows:
    """The valid rows of an export, in one JSON Lines file for each table."""

    def __init__(self, directory: Path, user_id: UUID) -> None:
        self._directory = directory
        self.user_id = user_id
        """The id of the account that made the export."""
        self.settings: Fields = {}
        self.warnings = WarningLog()

    def get_path(self, schema: RowSchema) -> Path:
        return self._directory / f"{schema.table.name}.jsonl"

    def iterate_rows(self, schema: RowSchema) -> Iterator[Fields]:
        """The iterator blocks."""
        with self.get_path(schema).open() as lines:
            yield from map(schema.parse_row, lines)
