"""Streams the export as a ZIP archive."""

import re
from collections.abc import Iterable, Iterator, Mapping
from datetime import datetime
from itertools import chain
from pathlib import PurePosixPath
from stat import S_IFREG
from tempfile import TemporaryFile
from uuid import UUID

from anyio import from_thread, to_thread
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from stream_zip import ZIP_AUTO, MemberFile, stream_zip

from daybranch.changes.pull import JsonRowsByTable, load_pull_page
from daybranch.exports.documents import render_documents
from daybranch.models.file import File
from daybranch.models.file_version import FileVersion
from daybranch.schemas.sync import TableName
from daybranch.storage.file_storage import FileStorage, iterate_chunks

_FILE_MODE = S_IFREG | 0o600
_TEXT_COMPRESSION_LEVEL = 6
# Most uploads are compressed already.
_UPLOAD_COMPRESSION_LEVEL = 0
_UNSAFE_NAME_PART = re.compile(r"[^\w .()-]|\.{2,}")
# At four bytes a character, a name stays under the 255 bytes that file systems allow.
_MAX_STEM_LENGTH = 50
_MAX_EXTENSION_LENGTH = 10


async def export_account(
    session: AsyncSession, storage: FileStorage, user_id: UUID, *, now: datetime
) -> Iterable[bytes]:
    """Returns the chunks of the archive. Iterating blocks, and needs no database session."""
    await session.commit()
    # One snapshot, so that an edit during the export cannot repeat a row on a later page.
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    rows_by_table = await _pull_all_rows(connection, user_id, now=now)
    versions_by_path = await _load_file_versions(session, user_id)
    # Releases the connection during rendering.
    await session.commit()
    documents = await render_documents(rows_by_table)
    document_members = await to_thread.run_sync(_spool_documents, documents, now)
    return stream_zip(chain(document_members, _iterate_version_members(versions_by_path, storage)))


async def _pull_all_rows(
    connection: AsyncConnection, user_id: UUID, *, now: datetime
) -> JsonRowsByTable:
    """Loads every pull page, so that the export contains exactly the rows visible to `user_id`."""
    rows_by_table: dict[TableName, list[bytes]] = {name: [] for name in TableName}
    since = None
    while True:
        page = await load_pull_page(connection, user_id, since=since, now=now)
        for table_name, rows in page.rows_by_table.items():
            rows_by_table[table_name] += rows
        if not page.metadata.has_more:
            return rows_by_table
        since = datetime.fromisoformat(page.metadata.cursor)


async def _load_file_versions(session: AsyncSession, user_id: UUID) -> dict[str, FileVersion]:
    versions = await session.execute(
        select(File.name, FileVersion)
        .join_from(File, FileVersion)
        .where(File.owner_id == user_id, File.deleted_at.is_(None))
        .order_by(File.id, FileVersion.version)
    )
    return {_build_version_path(name, version): version for name, version in versions}


def _build_version_path(file_name: str, version: FileVersion) -> str:
    """Sanitizes `file_name`. The version prefix prevents `..` and reserved Windows names."""
    safe_name = _UNSAFE_NAME_PART.sub("_", file_name)
    stem, extension = PurePosixPath(safe_name).stem, PurePosixPath(safe_name).suffix
    short_name = f"{stem[:_MAX_STEM_LENGTH]}{extension[:_MAX_EXTENSION_LENGTH]}".rstrip(". ")
    return f"files/{version.file_id}/v{version.version}-{short_name}"


def _spool_documents(documents: Mapping[str, bytes], now: datetime) -> list[MemberFile]:
    """Moves `documents` to temporary files, so that a slow download retains no memory."""
    members: list[MemberFile] = []
    for name, content in documents.items():
        # `iterate_chunks` closes the file.
        file = TemporaryFile()  # noqa: SIM115
        file.write(content)
        file.seek(0)
        method = ZIP_AUTO(len(content), _TEXT_COMPRESSION_LEVEL)
        members.append((name, now, _FILE_MODE, method, iterate_chunks(file)))
    return members


def _iterate_version_members(
    versions_by_path: Mapping[str, FileVersion], storage: FileStorage
) -> Iterator[MemberFile]:
    for path, version in versions_by_path.items():
        method = ZIP_AUTO(version.size_bytes, _UPLOAD_COMPRESSION_LEVEL)
        chunks = from_thread.run(storage.read_chunks, version.storage_path)
        yield path, version.uploaded_at, _FILE_MODE, method, chunks
