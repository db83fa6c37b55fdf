from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select

from daybranch.changes.cascades import purge_matching_rows, update_matching_rows
from daybranch.changes.edit import Edit
from daybranch.changes.rejections import ChangeRejectedError, InvalidFieldError
from daybranch.changes.row_cache import RowCache
from daybranch.changes.write_context import WriteContext
from daybranch.files.names import replace_extension
from daybranch.files.visibility import mark_files_changed
from daybranch.models.file import File
from daybranch.models.file_link import FileLink
from daybranch.models.file_version import FileVersion
from daybranch.models.task import Task
from daybranch.schemas.files import FileLinkPayload, FilePayload
from daybranch.schemas.sync import RejectionReason
from daybranch.sync.rules.base import OwnedTableRules, TableRules


class FileRules(OwnedTableRules[File]):
    """Devices rename and delete files. Only an upload creates one."""

    model = File
    payload_adapter = TypeAdapter(FilePayload)

    async def validate_edit(self, edit: Edit[File]) -> None:
        if edit.is_restoring:
            # Deleting the file removed its versions to free their space.
            raise InvalidFieldError("deleted_at")
        if "name" in edit.fields:
            # The device may have renamed the file before it pulled a version of another type.
            extension = await self.write.session.scalar(
                select(FileVersion.extension).filter_by(
                    file_id=edit.row.id, version=edit.row.current_version
                )
            )
            edit.ensure_value("name", replace_extension(edit.fields["name"], extension))

    async def apply_edit(self, edit: Edit[File]) -> None:
        if edit.is_deleting:
            await purge_matching_rows(self.write, FileVersion, FileVersion.file_id == edit.row.id)
            link_fields = {"deleted_at": edit.updated_at, "is_deleted_with_task": False}
            await update_matching_rows(
                self.write, FileLink, FileLink.file_id == edit.row.id, link_fields, edit.updated_at
            )
        await super().apply_edit(edit)


class FileLinkRules(TableRules[FileLink]):
    model = FileLink
    payload_adapter = TypeAdapter(FileLinkPayload)
    required_fields = ("file_id", "task_id")
    references = (("file_id", File), ("task_id", Task))

    def __init__(self, write: WriteContext, rows: RowCache) -> None:
        super().__init__(write, rows)
        self._file_ids: set[UUID] = set()

    async def validate_edit(self, edit: Edit[FileLink]) -> None:
        file = await self.get_immutable_reference(edit, "file_id", File)
        task = await self.get_immutable_reference(edit, "task_id", Task)
        if file.owner_id != self.user.id:
            raise ChangeRejectedError(RejectionReason.FORBIDDEN)

        if "deleted_at" in edit.fields:
            edit.ensure_value("is_deleted_with_task", False)
        if edit.get_value("deleted_at") is None:
            # A link pushed after its file or task was deleted gets the result of that cascade.
            edit.ensure_value("deleted_at", file.deleted_at or task.deleted_at)
            edit.ensure_value("is_deleted_with_task", bool(task.deleted_at and not file.deleted_at))

    async def apply_edit(self, edit: Edit[FileLink]) -> None:
        await super().apply_edit(edit)
        self._file_ids.add(edit.row.file_id)

    async def finish_batch(self) -> None:
        await mark_files_changed(self.write, self._file_ids)
