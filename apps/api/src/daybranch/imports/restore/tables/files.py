from collections.abc import Iterator
from functools import cached_property
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt, StringConstraints
from sqlalchemy import literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.formats.export_archive import VersionKey
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.account_state import stream_results
from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.state import RestoreState, WrittenFile
from daybranch.imports.restore.tables.base import TableRestore
from daybranch.imports.restore.tables.task_children import TaskChildRestore
from daybranch.models.base import Fields
from daybranch.models.file import File
from daybranch.models.file_link import FileLink
from daybranch.models.file_version import FileVersion
from daybranch.schemas.files import MIME_TYPE_PATTERN, FileLinkPayload, FilePayload

# Both become headers of a download.
MimeType = Annotated[str, StringConstraints(pattern=f"^{MIME_TYPE_PATTERN.pattern}$")]
Extension = Annotated[str, StringConstraints(pattern=r"^\.[A-Za-z0-9]{1,15}$")]


class FileVersionRestore(TableRestore):
    """Adds the versions of a new file, and the later versions of an updated one."""

    schema = RowSchema(
        FileVersion,
        None,
        version=Annotated[StrictInt, Field(ge=1)],
        mime_type=MimeType,
        extension=Extension | None,
    )
    owner_field = None

    def should_add(self, row: Fields) -> bool:
        file, key = self.state.written_files.get(row["file_id"]), _get_version_key(row)
        if file is None or key.version <= file.stored_version or key in self.state.new_versions:
            return False
        if key not in self.state.version_contents:
            self.state.warnings.add(ImportWarningCode.FILE_MISSING, file.name, f"v{key.version}")
        return key in self.state.version_contents

    def plan_write(self, row: Fields, row_id: UUID) -> None:
        key = _get_version_key(row)
        self.state.new_versions[key] = self.state.version_contents[key]

    def build_fields(self, row: Fields) -> Fields:
        return super().build_fields(row) | self.state.new_versions[_get_version_key(row)]._asdict()


class FileRestore(TableRestore):
    schema = RowSchema(File, FilePayload)

    def __init__(self, state: RestoreState) -> None:
        super().__init__(state)
        self._stored_versions: dict[UUID, int] = {}

    async def load_account_rows(self, session: AsyncSession) -> None:
        await super().load_account_rows(session)
        files = select(File.id, File.current_version).filter_by(owner_id=self.state.user_id)
        async for file_id, version in stream_results(session, files):
            self._stored_versions[file_id] = version

    def iterate_rows(self) -> Iterator[Fields]:
        """Another account also gets the files that assignees delivered, which have content."""
        for row in super().iterate_rows():
            is_copied = row["id"] in self._latest_versions and not self.state.is_same_account
            yield row | {"owner_id": self.state.export.user_id} if is_copied else row

    def should_add(self, row: Fields) -> bool:
        if row["deleted_at"]:
            return False
        if row["id"] not in self._latest_versions:
            self.state.warnings.add(ImportWarningCode.FILE_MISSING, row["name"])
        return row["id"] in self._latest_versions

    def plan_write(self, row: Fields, row_id: UUID) -> None:
        stored_version = self._stored_versions.get(row_id, 0)
        self.state.written_files[row["id"]] = WrittenFile(row["name"], stored_version)

    def build_fields(self, row: Fields) -> Fields:
        stored_version = self.state.written_files[row["id"]].stored_version
        version = max(stored_version, self._latest_versions.get(row["id"], 0))
        return super().build_fields(row) | {"current_version": version}

    @cached_property
    def _latest_versions(self) -> dict[UUID, int]:
        """By file id, the latest of the exported versions that have their content."""
        keys = map(_get_version_key, self.state.export.iterate_rows(FileVersionRestore.schema))
        return dict(sorted(key for key in keys if key in self.state.version_contents))


class FileLinkRestore(TaskChildRestore):
    schema = RowSchema(FileLink, FileLinkPayload)
    owner_field = None

    def __init__(self, state: RestoreState) -> None:
        super().__init__(state)
        self._linked_pairs: set[tuple[UUID, UUID]] = set()

    async def load_account_rows(self, session: AsyncSession) -> None:
        await super().load_account_rows(session)
        links = select(FileLink.file_id, FileLink.task_id).where(
            FileLink.build_usage_filter(literal(self.state.user_id)), self.build_stored_filter()
        )
        async for file_id, task_id in stream_results(session, links):
            self._linked_pairs.add((file_id, task_id))

    def should_add(self, row: Fields) -> bool:
        # A file that was detached and attached again has a link with another id.
        fields = self.build_fields(row)
        is_linked = (fields["file_id"], fields["task_id"]) in self._linked_pairs
        return not is_linked and super().should_add(row)


def _get_version_key(version_row: Fields) -> VersionKey:
    return VersionKey(version_row["file_id"], version_row["version"])
