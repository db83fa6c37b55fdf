import re
from html.parser import HTMLParser

from daybranch.formats.decoding import normalize_text

_MARKUP = re.compile(r"<br\s*/?>|</(a|b|i|u|p|li|div|span|html-blob)>", re.IGNORECASE)
_TEXT_BY_START_TAG = {"br": "\n", "p": "\n", "div": "\n", "li": "\n- "}


class _TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []
        self._link_target: str | None = None

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self.parts.append(_TEXT_BY_START_TAG.get(tag, ""))
        if tag == "a":
            self._link_target = dict(attrs).get("href")

    def handle_endtag(self, tag: str) -> None:
        if tag == "a" and self._link_target and self._link_target != self.parts[-1]:
            self.parts.append(f" ({self._link_target})")
        elif tag in {"ul", "ol"}:
            self.parts.append("\n")

    def handle_data(self, data: str) -> None:
        self.parts.append(data)


def convert_html_to_text(text: str) -> str:
    """Keeps line breaks and link targets. Returns text without markup unchanged."""
    if not _MARKUP.search(text):
        return text
    extractor = _TextExtractor()
    extractor.feed(text)
    extractor.close()
    return normalize_text("".join(extractor.parts)).strip()
