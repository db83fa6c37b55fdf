import re
import unicodedata

import charset_normalizer

from daybranch.imports.errors import UndecodableFileError
from daybranch.imports.schemas import ImportWarningCode
from daybranch.imports.warning_log import WarningLog

_WINDOWS_ENCODING = "cp1252"
_ENCODINGS = ["utf_8", "utf_16", "utf_32", _WINDOWS_ENCODING]
_LINE_BREAK = re.compile(r"\r+\n|\r")
_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufeff]")
_NON_ASCII_WORD = re.compile(r"\w{0,20}[^\x00-\x7f]\w{0,20}")


def normalize_text(text: str) -> str:
    """Returns `text` in NFC, with LF line breaks and no control characters."""
    return unicodedata.normalize("NFC", _CONTROL_CHARACTER.sub("", _LINE_BREAK.sub("\n", text)))


def decode_file(content: bytes, file_name: str, warnings: WarningLog) -> str:
    # A minimal sample makes the first encoding that decodes all of `content` win. With the
    # default sample, the statistics rank a code page above valid UTF-8 in short files.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=_ENCODINGS, steps=1, chunk_size=4, preemptive_behaviour=False
    ).best()
    if match is None:
        raise UndecodableFileError(f"the file is not text in one of {', '.join(_ENCODINGS)}")
    text = normalize_text(str(match))
    if match.encoding == _WINDOWS_ENCODING and (example := _NON_ASCII_WORD.search(text)):
        warnings.add(ImportWarningCode.ENCODING_ASSUMED, file_name, example.group())
    return text
