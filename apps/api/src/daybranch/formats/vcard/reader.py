"""Reads contacts from vCard 2.1, 3.0 and 4.0."""

import re

from daybranch.formats.batch import ImportBatch
from daybranch.formats.contact_fields import build_contact
from daybranch.formats.items import ParsedContact
from daybranch.formats.limits import check_item_count
from daybranch.formats.vcard.lines import Card, CardLine, read_cards
from daybranch.formats.warning_schemas import ImportWarningCode

_LABELS_BY_PROPERTY = {
    "ADR": "Address",
    "ANNIVERSARY": "Anniversary",
    "BDAY": "Birthday",
    "CATEGORIES": "Tags",
    "EMAIL": "E-mail",
    "IMPP": "Messaging",
    "LABEL": "Address",
    "NICKNAME": "Nickname",
    "ORG": "Organization",
    "RELATED": "Related",
    "ROLE": "Position",
    "TEL": "Phone",
    "TITLE": "Position",
    "URL": "Link",
    "X-ABDATE": "Date",
    "X-ABRELATEDNAMES": "Related",
    "X-MS-ANNIVERSARY": "Anniversary",
    "X-MS-IMADDRESS": "Messaging",
}
_MEDIA_PROPERTIES = {"PHOTO", "LOGO", "SOUND", "KEY"}
_METADATA_PROPERTY = re.compile(
    r"VERSION|PRODID|REV|UID|KIND|CLASS|PROFILE|SORT-STRING|CLIENTPIDMAP|X-ID|X-ETAG"
    r"|X-AB(LABEL|ADR|UID|SHOWAS)|X-(MS-OL|FC|IMAGE|ADDRESSING|SHARED-PHOTO).*"
)
_VENDOR_PREFIX = re.compile(r"^X-(MS-)?")
_UNINFORMATIVE_TYPES = {"", "pref", "voice", "internet"}
_APPLE_LABEL = re.compile(r"_\$!<(.*)>!\$_")
_COMPACT_DATE = re.compile(r"^(\d{4})(\d\d)(\d\d)$")


def parse_vcards(text: str, batch: ImportBatch) -> None:
    check_item_count(text.upper().count("BEGIN:VCARD"))
    for card in read_cards(text):
        contact = _read_fields(card, batch)
        if _is_group(card):
            batch.warnings.add(ImportWarningCode.ITEM_UNSUPPORTED, contact.title)
            continue
        _read_details(card, contact, batch)
        if any(map(_is_media, card.lines)):
            batch.warnings.add(ImportWarningCode.ATTACHMENT_SKIPPED, contact.title)
        for line in card.unreadable_lines:
            batch.warnings.add(ImportWarningCode.LINE_UNREADABLE, contact.title, line)
        batch.add_item(contact)


def _is_group(card: Card) -> bool:
    kinds = (*card.get_lines("KIND"), *card.get_lines("X-ADDRESSBOOKSERVER-KIND"))
    return any(line.text.lower() == "group" for line in kinds)


def _read_fields(card: Card, batch: ImportBatch) -> ParsedContact:
    names = map(_format_value, (*card.get_lines("FN"), *card.get_lines("N")))
    organizations = map(_format_value, card.get_lines("ORG"))
    contact = build_contact(
        batch,
        name=next(filter(None, names), ""),
        organization=next(filter(None, organizations), ""),
        phones=[_format_value(line) for line in card.get_lines("TEL")],
        emails=[_format_value(line) for line in card.get_lines("EMAIL")],
    )
    if uids := card.get_lines("UID"):
        contact.key = uids[0].text
    contact.notes = "\n\n".join(dict.fromkeys(line.text for line in card.get_lines("NOTE")))
    return contact


def _read_details(card: Card, contact: ParsedContact, batch: ImportBatch) -> None:
    labels_by_group = {
        line.group: _APPLE_LABEL.sub(r"\1", line.text)
        for line in card.get_lines("X-ABLABEL")
        if line.group
    }
    for line in card.lines:
        if not _is_detail(line, card):
            continue
        types = [name for name in line.types if name not in _UNINFORMATIVE_TYPES]
        qualifier = labels_by_group.get(line.group or "") or ", ".join(
            map(batch.translate_label, types)
        )
        value = _format_value(line)
        # `phones` and `emails` store no type, so only a value with a qualifier needs a detail.
        if line.name in {"TEL", "EMAIL"} and not qualifier:
            continue
        if line.name == "ORG" and value == contact.organization:
            continue
        label = _LABELS_BY_PROPERTY.get(line.name) or _format_property_name(line.name)
        batch.add_detail(contact, label, value, qualifier=qualifier)


def _is_media(line: CardLine) -> bool:
    return line.is_binary or line.name in _MEDIA_PROPERTIES


def _is_detail(line: CardLine, card: Card) -> bool:
    if line.name == "LABEL":
        return not card.get_lines("ADR")
    has_own_field = line.name in {"FN", "N", "NOTE"}
    return not (_is_media(line) or has_own_field or _METADATA_PROPERTY.fullmatch(line.name))


def _format_property_name(name: str) -> str:
    """Converts `X-PHONETIC-LAST-NAME` to words. A `name` with digits is an encoded identifier."""
    if any(map(str.isdigit, name)):
        return "Other"
    return _VENDOR_PREFIX.sub("", name).replace("-", " ").capitalize()


def _format_value(line: CardLine) -> str:
    match line.name:
        case "N":
            family, given, middle, prefix, suffix, *_ = [*line.parts, "", "", "", ""]
            return " ".join(filter(None, (prefix, given, middle, family, suffix)))
        case "ADR" | "ORG":
            return ", ".join(part.replace("\n", ", ") for part in line.parts if part)
        case "TEL" | "EMAIL":
            return line.text.removeprefix("tel:").removeprefix("mailto:")
        case "BDAY" | "ANNIVERSARY" | "X-MS-ANNIVERSARY":
            return _COMPACT_DATE.sub(r"\1-\2-\3", line.text)
        case _:
            return line.text
