"""Selects and names the uploaded files that an export contains."""

import re
import unicodedata
from pathlib import PurePosixPath
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.exports.schemas import MissingFile
from daybranch.files.names import replace_extension
from daybranch.models.file import File
from daybranch.models.file_link import FileLink
from daybranch.models.file_version import FileVersion
from daybranch.models.task import Task
from daybranch.storage.file_storage import FileStorage

# Letters, combining marks and numbers.
_SAFE_UNICODE_CATEGORIES = ("L", "M", "N")
_SAFE_PUNCTUATION = " ._()-"
# At four bytes a character, a name stays under the 255 bytes that file systems allow.
_MAX_STEM_LENGTH = 50
_MAX_EXTENSION_LENGTH = 10


class ExportedVersion(NamedTuple):
    file_name: str
    archive_path: str
    version: FileVersion


async def load_exported_versions(session: AsyncSession, user_id: UUID) -> list[ExportedVersion]:
    """Loads the versions of the user's files, and of those delivered on the user's tasks."""
    own_ids = select(File.id).filter_by(owner_id=user_id)
    attached_ids = (
        select(FileLink.file_id)
        .join(Task, Task.id == FileLink.task_id)
        .where(Task.owner_id == user_id, FileLink.deleted_at.is_(None))
    )
    versions = await session.execute(
        select(File.name, FileVersion)
        .join_from(File, FileVersion)
        .where(File.id.in_(own_ids.union(attached_ids)), File.deleted_at.is_(None))
        .order_by(File.id, FileVersion.version)
    )
    return [_build_exported_version(file_name, version) for file_name, version in versions]


async def list_missing_files(
    session: AsyncSession, storage: FileStorage, user_id: UUID
) -> list[MissingFile]:
    versions = await load_exported_versions(session, user_id)
    # Releases the connection during the storage requests.
    await session.commit()
    missing_paths = await storage.find_missing_paths(
        [item.version.storage_path for item in versions]
    )
    return [
        MissingFile(file_id=version.file_id, name=file_name, version=version.version)
        for file_name, _, version in versions
        if version.storage_path in missing_paths
    ]


def _build_exported_version(file_name: str, version: FileVersion) -> ExportedVersion:
    version_name = replace_extension(file_name, version.extension)
    return ExportedVersion(version_name, _build_archive_path(version_name, version), version)


def _build_archive_path(file_name: str, version: FileVersion) -> str:
    """The version prefix prevents `..` and reserved Windows names."""
    name = PurePosixPath(_sanitize_name(file_name))
    short_name = f"{name.stem[:_MAX_STEM_LENGTH]}{name.suffix[:_MAX_EXTENSION_LENGTH]}".rstrip(". ")
    return f"files/{version.file_id}/v{version.version}-{short_name}"


def _sanitize_name(file_name: str) -> str:
    characters = (
        character if _is_safe_character(character) else "_"
        for character in unicodedata.normalize("NFC", file_name)
    )
    return re.sub(r"\.{2,}", "_", "".join(characters))


def _is_safe_character(character: str) -> bool:
    return character in _SAFE_PUNCTUATION or unicodedata.category(character).startswith(
        _SAFE_UNICODE_CATEGORIES
    )
