"""Splits a vCard file into cards of decoded lines.

`vobject.readComponents` aborts the whole file at the first line that it cannot decode, so
this module calls the library's line parser instead.
"""

from dataclasses import dataclass, field
from io import StringIO
from typing import Any

from vobject.base import ContentLine, ParseError, getLogicalLines, parseLine
from vobject.icalendar import stringToTextValues

from daybranch.formats.decoding import normalize_text
from daybranch.formats.errors import MalformedFileError, UndecodableTextError

# Gmail and Apple also escape the colon.
_ESCAPED_CHARACTERS = '\\;,:"Nn'


@dataclass(frozen=True)
class CardLine:
    name: str
    components: list[str]
    """The unescaped value, split at its unescaped semicolons."""
    group: str | None
    types: list[str]
    is_binary: bool

    @property
    def text(self) -> str:
        return ";".join(self.components).strip()

    @property
    def parts(self) -> list[str]:
        """The components of a structured value, such as a name or an address."""
        return [part.strip() for part in self.components]


@dataclass
class Card:
    lines: list[CardLine] = field(default_factory=list)
    unreadable_lines: list[str] = field(default_factory=list)

    def get_lines(self, name: str) -> list[CardLine]:
        return [line for line in self.lines if line.name == name and any(line.parts)]


def read_cards(text: str) -> list[Card]:
    cards = []
    card: Card | None = None
    for line, line_number in getLogicalLines(StringIO(text), allowQP=True):
        marker = line.strip().upper()
        if marker == "BEGIN:VCARD" and card is None:
            card = Card()
        elif marker == "END:VCARD" and card is not None:
            cards.append(card)
            card = None
        elif marker in {"BEGIN:VCARD", "END:VCARD"}:
            raise MalformedFileError(f"{marker} on line {line_number} is out of order")
        elif marker and card is not None:
            try:
                card.lines.append(_parse_line(line))
            except (ParseError, ValueError, LookupError, TypeError):
                card.unreadable_lines.append(line)
    if card is not None:
        raise MalformedFileError("the vCard file is incomplete: the last card has no END:VCARD")
    return cards


def _parse_line(text: str) -> CardLine:
    name, parameters, value, group = parseLine(text)
    # The library recognizes QUOTED-PRINTABLE only in upper case. Its type stub wrongly
    # declares the parameters as a dict.
    upper_parameters: Any = [[part.upper() for part in parameter] for parameter in parameters]
    try:
        line = ContentLine(name, upper_parameters, value, group)
    except UnicodeDecodeError as error:
        # A value that is invalid in its declared CHARSET makes only this line unreadable.
        if any(parameter[0] == "CHARSET" for parameter in upper_parameters):
            raise
        raise UndecodableTextError(f"{name} is not UTF-8 and has no CHARSET") from error
    types = ",".join([*line.params.get("TYPE", []), *line.singletonparams]).lower().split(",")
    encodings = {*line.params.get("ENCODING", []), *line.singletonparams}
    return CardLine(
        name=line.name,
        components=stringToTextValues(normalize_text(line.value), ";", _ESCAPED_CHARACTERS),
        group=group,
        types=types,
        is_binary=bool(encodings & {"B", "BASE64"}),
    )
