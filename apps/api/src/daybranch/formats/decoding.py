"""Decodes an upload. Code pages cannot be detected reliably, so none is guessed."""

import codecs
import re
import unicodedata

from daybranch.formats.errors import BinaryFileError, UndecodableTextError

# UTF-32 comes first, because its little-endian mark starts with that of UTF-16.
_ENCODINGS_BY_BOM = {
    codecs.BOM_UTF32_LE: "utf-32",
    codecs.BOM_UTF32_BE: "utf-32",
    codecs.BOM_UTF16_LE: "utf-16",
    codecs.BOM_UTF16_BE: "utf-16",
}
# With its folded lines. The vCard parser applies the CHARSET of a quoted-printable value.
_LINE_WITH_CHARSET = re.compile(
    rb'^(?![^:\n]*QUOTED-PRINTABLE)[^:\n]*;CHARSET="?([\w-]+).*(?:\n[ \t].*)*',
    re.MULTILINE | re.IGNORECASE,
)
_HEAD_BYTES = 1024
"""More than one NUL within this many leading bytes marks a binary file."""
_ISO_2022_ESCAPE = b"\x1b$"
_LINE_BREAK = re.compile(r"\r\r?\n|\r")
_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufeff]")


def normalize_text(text: str) -> str:
    """Returns `text` in NFC, with LF line breaks and no control characters."""
    return unicodedata.normalize("NFC", _CONTROL_CHARACTER.sub("", _LINE_BREAK.sub("\n", text)))


def decode_file(content: bytes) -> str:
    """Decodes `content` as UTF-8, unless a byte order mark or a CHARSET declares an encoding."""
    encodings = (name for mark, name in _ENCODINGS_BY_BOM.items() if content.startswith(mark))
    encoding = next(encodings, None)
    if encoding is None and content[:_HEAD_BYTES].rstrip(b"\x00").count(b"\x00") > 1:
        raise BinaryFileError("the file is binary, or UTF-16 without a byte order mark")
    try:
        text = content.decode(encoding) if encoding else _apply_charsets(content).decode()
    except (UnicodeError, LookupError) as error:
        raise UndecodableTextError(f"the file must be saved as UTF-8: {error}") from error
    return normalize_text(text)


def _apply_charsets(content: bytes) -> bytes:
    """Converts each line with a CHARSET parameter to UTF-8."""
    # An editor that saves a vCard as UTF-8 leaves its former CHARSET parameters in place.
    is_utf8 = content.decode(errors="ignore").encode() == content
    if is_utf8 and _ISO_2022_ESCAPE not in content:
        return content
    return _LINE_WITH_CHARSET.sub(lambda line: line[0].decode(line[1].decode()).encode(), content)
