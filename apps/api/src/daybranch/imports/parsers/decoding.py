import math
import re
import unicodedata

import charset_normalizer

from daybranch.imports.errors import UndecodableFileError
from daybranch.imports.parsers.batch import ImportBatch
from daybranch.imports.parsers.keywords import index_by_keyword
from daybranch.imports.schemas import ImportWarningCode

# Excel and Outlook save in the code page of the user's language. The bytes alone do not tell
# Spanish in Windows-1252 from Polish in Windows-1250.
_DEFAULT_CODE_PAGE = "cp1252"
_CODE_PAGES_BY_LANGUAGE = index_by_keyword(
    {
        "cp1250": "bs, cs, hr, hu, pl, ro, sk, sl, sq",
        "cp1251": "be, bg, mk, ru, uk",
        "cp1253": "el",
        "cp1254": "tr",
        "cp1255": "he",
        "cp1256": "ar, fa, ur",
        "cp1257": "et, lt, lv",
        "cp932": "ja",
        "cp949": "ko",
    }
)
# The library scores real text under 0.1, and Cyrillic that is read as Latin up to 2.
_MAX_CHAOS = 0.5
_LINE_BREAK = re.compile(r"\r\r?\n|\r")
_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufeff]")
_NON_ASCII_WORD = re.compile(r"\w{0,20}[^\x00-\x7f]\w{0,20}")


def normalize_text(text: str) -> str:
    """Returns `text` in NFC, with LF line breaks and no control characters."""
    return unicodedata.normalize("NFC", _CONTROL_CHARACTER.sub("", _LINE_BREAK.sub("\n", text)))


def decode_file(content: bytes, file_name: str, batch: ImportBatch) -> str:
    code_page = _CODE_PAGES_BY_LANGUAGE.get(batch.options.language, _DEFAULT_CODE_PAGE)
    encodings = ["utf_8", "utf_16", "utf_32", code_page]
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=encodings, threshold=math.inf, preemptive_behaviour=False
    )
    # `best` would rank a code page above valid UTF-8 in a short file.
    match = min(matches, key=lambda match: encodings.index(match.encoding), default=None)
    if match is None or (match.encoding == code_page and match.chaos > _MAX_CHAOS):
        raise UndecodableFileError(f"the file is not text in one of {', '.join(encodings)}")
    text = normalize_text(str(match))
    if match.encoding == code_page and (example := _NON_ASCII_WORD.search(text)):
        batch.warnings.add(ImportWarningCode.ENCODING_ASSUMED, file_name, example.group())
    return text
