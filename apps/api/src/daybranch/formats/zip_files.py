import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipInfo

from daybranch.formats.errors import MalformedFileError

ZIP_SIGNATURE = b"PK\x03\x04"


def is_readable_member(member: ZipInfo) -> bool:
    # `zipfile` does not bound the output of the other compression methods.
    return member.compress_type in {ZIP_STORED, ZIP_DEFLATED}


@contextmanager
def translate_zip_errors() -> Iterator[None]:
    try:
        yield
    # `zipfile` raises `RuntimeError` for an encrypted member.
    except (BadZipFile, EOFError, RuntimeError, ValueError, zlib.error) as error:
        raise MalformedFileError(f"the ZIP archive cannot be read: {error}") from error
