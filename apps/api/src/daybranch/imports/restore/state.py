from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from daybranch.formats.export_archive import VersionKey
from daybranch.formats.warning_log import WarningLog
from daybranch.imports.restore.exported_rows import ExportedRows
from daybranch.imports.row_ids import RowIds


class VersionContent(NamedTuple):
    size_bytes: int
    storage_path: str = ""
    """Empty until the bytes have been copied to the file storage."""


class TrashedTask(NamedTuple):
    title: str
    deleted_at: datetime
    is_new: bool


class WrittenFile(NamedTuple):
    name: str
    stored_version: int
    """The account's current version before the restore, or 0 for a new file."""


@dataclass
class RestoreState:
    """What the tables of one restore share. A UUID key is the id of a row in the export."""

    user_id: UUID
    now: datetime
    export: ExportedRows
    version_contents: Mapping[VersionKey, VersionContent]
    warnings: WarningLog
    ids_by_table: dict[str, RowIds] = field(default_factory=dict)
    """By the table's name in the database."""
    trashed_tasks: dict[UUID, TrashedTask] = field(default_factory=dict)
    """The tasks that are in the account's Trash after the restore."""
    foreign_task_titles: dict[UUID, str] = field(default_factory=dict)
    """Of the tasks that other people had assigned to the user."""
    written_files: dict[UUID, WrittenFile] = field(default_factory=dict)
    new_versions: dict[VersionKey, VersionContent] = field(default_factory=dict)
    opened_task_count: int = 0
    """The amount by which the number of open tasks grows."""

    @property
    def is_same_account(self) -> bool:
        return self.export.user_id == self.user_id
