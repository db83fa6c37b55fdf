"""Reads a Daybranch export of any size from a seekable file."""

import json
import re
import shutil
from collections.abc import Iterator
from io import TextIOWrapper
from typing import IO, Any, NamedTuple
from uuid import UUID
from zipfile import ZipFile, ZipInfo

from daybranch.core.units import MEGABYTE
from daybranch.formats.conventions import DATA_FILE_NAME, IDENTIFYING_FILE_NAMES
from daybranch.formats.errors import MalformedFileError
from daybranch.formats.limits import check_byte_count
from daybranch.formats.zip_files import ZIP_SIGNATURE, is_readable_member, translate_zip_errors

MAX_ROW_LENGTH = 2 * MEGABYTE
"""In characters. The longest valid row is an event with all its conflicting notes escaped."""

_VERSION_PATH = re.compile(
    r"files/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/v(\d{1,9})-", re.ASCII
)
_TABLE_START = re.compile(r'\s*+(?:\{|\]\s*+,)\s*+"(\w+)"\s*+:\s*+\[')
_ROW_START = re.compile(r"\s*+,?\s*+(?=\{)")
_DOCUMENT_END = re.compile(r"\s*+\]\s*+\}")

JsonRow = dict[str, Any]


class VersionKey(NamedTuple):
    file_id: UUID
    version: int


class ExportArchive:
    """The methods block, and raise `MalformedFileError` for damaged content."""

    def __init__(self, archive: ZipFile, root_path: str) -> None:
        self._archive = archive
        self.data_member = archive.getinfo(root_path + DATA_FILE_NAME)
        self.version_members: dict[VersionKey, ZipInfo] = {
            VersionKey(UUID(match[1]), int(match[2])): member
            for member in archive.infolist()
            if (match := _VERSION_PATH.match(member.filename.removeprefix(root_path)))
        }

    def iterate_rows(self) -> Iterator[tuple[str, JsonRow]]:
        """Yields each row of `data.json` with the name of its table."""
        with translate_zip_errors(), self._open_member(self.data_member) as stream:
            yield from _iterate_json_rows(TextIOWrapper(stream, "utf-8-sig"))

    def extract_version(self, key: VersionKey, target: IO[bytes]) -> None:
        with translate_zip_errors(), self._open_member(self.version_members[key]) as stream:
            shutil.copyfileobj(stream, target, MEGABYTE)

    def _open_member(self, member: ZipInfo) -> IO[bytes]:
        if not is_readable_member(member):
            raise MalformedFileError(f"compression method {member.compress_type} is not supported")
        return self._archive.open(member)


def open_export_archive(file: IO[bytes]) -> ExportArchive | None:
    """Returns `None` unless `file` is an export, which may have been unpacked and zipped again."""
    file.seek(0)
    if file.read(len(ZIP_SIGNATURE)) != ZIP_SIGNATURE:
        return None
    with translate_zip_errors():
        archive = ZipFile(_LimitedReader(file))
    names = set(archive.namelist())
    directories = (
        name.removesuffix(DATA_FILE_NAME) for name in names if name.endswith(DATA_FILE_NAME)
    )
    root_paths = [
        path for path in directories if all(path + name in names for name in IDENTIFYING_FILE_NAMES)
    ]
    return ExportArchive(archive, min(root_paths, key=len)) if root_paths else None


class _LimitedReader:
    """Bounds each read, because `zipfile` loads the whole member list of an archive with one."""

    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self.seek = file.seek
        self.seekable = file.seekable
        self.tell = file.tell

    def read(self, size: int = -1) -> bytes:
        check_byte_count(size)
        return self._file.read(size)


def _iterate_json_rows(stream: IO[str]) -> Iterator[tuple[str, JsonRow]]:
    """Parses `{"table": [row, ...], ...}` with at most a few rows in memory."""
    decoder = json.JSONDecoder()
    text, index, table_name = "", 0, ""
    while True:
        if len(text) - index < MAX_ROW_LENGTH and (chunk := stream.read(MAX_ROW_LENGTH)):
            text, index = text[index:] + chunk, 0
        if table_name and (match := _ROW_START.match(text, index)):
            row, index = decoder.raw_decode(text, match.end())
            yield table_name, row
        elif match := _TABLE_START.match(text, index):
            table_name, index = match[1], match.end()
        elif _DOCUMENT_END.match(text, index):
            return
        else:
            raise MalformedFileError(f"{DATA_FILE_NAME} is not an object of row lists")
