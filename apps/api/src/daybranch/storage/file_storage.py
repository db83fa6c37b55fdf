import asyncio
import os
import shutil
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from typing import BinaryIO

import fsspec
import structlog
from fsspec.implementations.local import LocalFileSystem

from daybranch.core.units import MEGABYTE
from daybranch.storage.errors import (
    ServerStorageFullError,
    StoredFileMissingError,
    is_disk_full_error,
)

CHUNK_BYTES = MEGABYTE
# The smallest part that S3 accepts. By default, s3fs would buffer a whole 50 MB file.
UPLOAD_PART_BYTES = 5 * MEGABYTE
# S3 takes one request per object.
EXISTENCE_CHECK_THREAD_COUNT = 8

logger = structlog.get_logger()


class FileStorage:
    """Streams the bytes of file versions to and from a directory or an S3-compatible bucket."""

    def __init__(self, url: str) -> None:
        self._filesystem, root = fsspec.url_to_fs(url)
        self._root: str = root.rstrip("/")
        self._is_local = isinstance(self._filesystem, LocalFileSystem)
        if self._is_local:
            self._filesystem.makedirs(self._root, exist_ok=True)

    async def write(self, storage_path: str, source: BinaryIO) -> None:
        with _translate_storage_errors():
            await asyncio.to_thread(self._write_blocking, storage_path, source)

    async def read_chunks(self, storage_path: str) -> Iterator[bytes]:
        """Opens the object eagerly, so that errors precede the response. The iterator blocks."""
        with _translate_storage_errors():
            source = await asyncio.to_thread(self._open_blocking, storage_path)
        if source is None:
            logger.error("stored_file_missing", storage_path=storage_path)
            raise StoredFileMissingError
        return _iterate_chunks(source)

    async def find_missing_paths(self, storage_paths: Sequence[str]) -> set[str]:
        with _translate_storage_errors():
            return await asyncio.to_thread(self._find_missing_blocking, storage_paths)

    async def delete(self, storage_path: str) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(self._filesystem.rm_file, self._resolve_path(storage_path))

    def _open_blocking(self, storage_path: str) -> BinaryIO | None:
        try:
            source: BinaryIO = self._filesystem.open(
                self._resolve_path(storage_path), "rb", cache_type="none"
            )
        except FileNotFoundError:
            return None
        return source

    def _find_missing_blocking(self, storage_paths: Sequence[str]) -> set[str]:
        with ThreadPoolExecutor(EXISTENCE_CHECK_THREAD_COUNT) as executor:
            results = executor.map(self._filesystem.exists, map(self._resolve_path, storage_paths))
            return {path for path, exists in zip(storage_paths, results, strict=True) if not exists}

    def _write_blocking(self, storage_path: str, source: BinaryIO) -> None:
        full_path = self._resolve_path(storage_path)
        with self._filesystem.open(full_path, "wb", block_size=UPLOAD_PART_BYTES) as target:
            shutil.copyfileobj(source, target, CHUNK_BYTES)
            if self._is_local:
                # The version is acknowledged next, so its bytes must survive a power failure.
                target.flush()
                os.fsync(target.fileno())

    def _resolve_path(self, storage_path: str) -> str:
        return f"{self._root}/{storage_path}"


@contextmanager
def _translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        if is_disk_full_error(error):
            raise ServerStorageFullError from error
        # `is_outage_error` checks for `OSError`, which the S3 client's errors do not subclass.
        raise OSError("the file storage is unavailable") from error


def _iterate_chunks(source: BinaryIO) -> Iterator[bytes]:
    with source:
        while chunk := source.read(CHUNK_BYTES):
            yield chunk
