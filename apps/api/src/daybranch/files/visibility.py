from collections.abc import Collection
from uuid import UUID

from daybranch.changes.cascades import mark_matching_rows
from daybranch.changes.write_context import WriteContext
from daybranch.db.filters import build_id_filter
from daybranch.models.file import File
from daybranch.models.file_version import FileVersion


async def mark_files_changed(write: WriteContext, file_ids: Collection[UUID]) -> None:
    """Publishes files and their versions after a change to their visibility."""
    if file_ids:
        write.mark_changed(File, file_ids)
        await mark_matching_rows(write, FileVersion, build_id_filter(FileVersion.file_id, file_ids))
