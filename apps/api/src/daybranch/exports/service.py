"""Streams the export as a ZIP archive."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from itertools import chain
from stat import S_IFREG
from uuid import UUID

from anyio import from_thread
from sqlalchemy.ext.asyncio import AsyncSession
from stream_zip import ZIP_AUTO, MemberFile, stream_zip

from daybranch.exports.documents import render_documents
from daybranch.exports.file_versions import ExportedVersion, load_exported_versions
from daybranch.exports.snapshot import Snapshot
from daybranch.formats.conventions import MISSING_FILES_FILE_NAME
from daybranch.schemas.sync import TableName
from daybranch.storage.errors import StoredFileMissingError
from daybranch.storage.file_storage import FileStorage

_FILE_MODE = S_IFREG | 0o600
_TEXT_COMPRESSION_LEVEL = 6
# Most uploads are compressed already.
_UPLOAD_COMPRESSION_LEVEL = 0
# A member's header must choose ZIP64 before its size is known. Escapes and repeated context paths
# can make a document this much larger than the snapshot.
_MAX_DOCUMENT_SIZE_FACTOR = 25


async def export_account(
    session: AsyncSession, storage: FileStorage, snapshot: Snapshot, user_id: UUID, *, now: datetime
) -> Iterable[bytes]:
    """Returns the chunks of the archive. Iterating blocks, and uses `snapshot` but no session."""
    await snapshot.copy_rows(session, user_id, set(TableName), now=now)
    versions = await load_exported_versions(session, user_id)
    return stream_zip(
        chain(_iterate_documents(snapshot, now), _iterate_files(versions, storage, now))
    )


def _iterate_documents(snapshot: Snapshot, now: datetime) -> Iterator[MemberFile]:
    max_size_bytes = _MAX_DOCUMENT_SIZE_FACTOR * snapshot.path.stat().st_size
    for name, chunks in render_documents(snapshot).items():
        yield name, now, _FILE_MODE, ZIP_AUTO(max_size_bytes, _TEXT_COMPRESSION_LEVEL), chunks


def _iterate_files(
    versions: Sequence[ExportedVersion], storage: FileStorage, now: datetime
) -> Iterator[MemberFile]:
    """Yields each version that `storage` has, and then a list of the others."""
    missing_paths = []
    for _, path, version in versions:
        try:
            chunks = from_thread.run(storage.read_chunks, version.storage_path)
        except StoredFileMissingError:
            missing_paths.append(path)
        else:
            method = ZIP_AUTO(version.size_bytes, _UPLOAD_COMPRESSION_LEVEL)
            yield path, version.uploaded_at, _FILE_MODE, method, chunks
    if missing_paths:
        content = "".join(f"{path}\n" for path in missing_paths).encode()
        yield MISSING_FILES_FILE_NAME, now, _FILE_MODE, ZIP_AUTO(len(content)), [content]
