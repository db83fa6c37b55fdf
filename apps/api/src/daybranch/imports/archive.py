"""Reads the ZIP files that other apps export, and workbooks."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import PurePosixPath
from zipfile import ZipFile, ZipInfo

from daybranch.formats.batch import ImportBatch
from daybranch.formats.errors import SpreadsheetFormatError
from daybranch.formats.limits import check_item_count
from daybranch.formats.todo_txt import has_todo_txt_name
from daybranch.formats.warning_log import WarningLog
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.formats.zip_files import ZIP_SIGNATURE, is_readable_member, translate_zip_errors

_UTF8_NAME_FLAG = 0x800
_IMPORTABLE_SUFFIXES = {".csv", ".tsv", ".xlsx", ".ics", ".vcf", ".json"}
# Excel, OpenDocument and Numbers files are ZIP archives too.
_WORKBOOK_MEMBER = "xl/workbook.xml"
_OTHER_SPREADSHEET_MEMBERS = {"xl/workbook.bin", "content.xml", "Index/Document.iwa"}


def is_archive(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def is_workbook(content: bytes) -> bool:
    if not is_archive(content):
        return False
    with _open_archive(content) as archive:
        return _WORKBOOK_MEMBER in archive.namelist()


def decompress_archive(content: bytes, batch: ImportBatch) -> bytes:
    """Returns an uncompressed copy of `content`, which a library cannot inflate past the limit."""
    output = BytesIO()
    with _open_archive(content) as archive, ZipFile(output, "w") as copy:
        members = [member for member in archive.infolist() if is_readable_member(member)]
        for name, member_content in dict(_read_members(archive, members, batch)).items():
            copy.writestr(ZipInfo(name), member_content)
    return output.getvalue()


def read_archive_members(content: bytes, batch: ImportBatch) -> list[tuple[str, bytes]]:
    """Returns the name and content of each importable member, and warns about the others."""
    with _open_archive(content) as archive:
        return _read_members(archive, _select_members(archive, batch.warnings), batch)


def _read_members(
    archive: ZipFile, members: list[ZipInfo], batch: ImportBatch
) -> list[tuple[str, bytes]]:
    check_item_count(len(members))
    batch.count_unpacked_bytes(sum(member.file_size for member in members))
    return [(_decode_name(member), _read_member(archive, member)) for member in members]


@contextmanager
def _open_archive(content: bytes) -> Iterator[ZipFile]:
    with translate_zip_errors(), ZipFile(BytesIO(content)) as archive:
        yield archive


def _decode_name(member: ZipInfo) -> str:
    # macOS writes UTF-8 names without the flag, and `zipfile` decodes those as CP437.
    encoding = "utf-8" if member.flag_bits & _UTF8_NAME_FLAG else "cp437"
    return member.orig_filename.encode(encoding).decode(errors="replace")


def _read_member(archive: ZipFile, member: ZipInfo) -> bytes:
    # Without a size, `read` inflates the whole stream even if the header declares less.
    with archive.open(member) as stream:
        return stream.read(member.file_size)


def _select_members(archive: ZipFile, warnings: WarningLog) -> list[ZipInfo]:
    names = set(archive.namelist())
    if names & _OTHER_SPREADSHEET_MEMBERS:
        raise SpreadsheetFormatError("the workbook is not in the .xlsx format")

    members = []
    for member in archive.infolist():
        path = PurePosixPath(member.filename)
        if member.is_dir() or path.name.startswith("."):
            continue
        if (
            path.suffix.lower() in _IMPORTABLE_SUFFIXES or has_todo_txt_name(path.name)
        ) and is_readable_member(member):
            members.append(member)
        else:
            warnings.add(ImportWarningCode.FILE_SKIPPED, _decode_name(member))
    return members
