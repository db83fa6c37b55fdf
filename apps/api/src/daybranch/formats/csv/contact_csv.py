"""Reads the contact CSVs of Google Contacts and Outlook, in their current and earlier columns."""

import re
from collections.abc import Iterator
from itertools import permutations

from daybranch.formats.batch import ImportBatch
from daybranch.formats.contact_fields import build_contact
from daybranch.formats.conventions import unescape_formula
from daybranch.formats.csv import contact_csv_vocabulary as vocabulary
from daybranch.formats.csv.dates import parse_serial_number
from daybranch.formats.csv.table import CsvLayout, CsvRow, Table
from daybranch.formats.items import ParsedContact
from daybranch.formats.keywords import normalize_keyword
from daybranch.formats.warning_schemas import ImportWarningCode

LAYOUT = CsvLayout(
    vocabulary.ALIASES_BY_COLUMN,
    required_columns=(
        "name or first name or last name",
        " or ".join(["middle name", *vocabulary.PHONE_COLUMNS, *vocabulary.EMAIL_COLUMNS]),
    ),
    excluded_headings=(
        "task",
        "due",
        "due date",
        "deadline",
        "status",
        "aufgabe",
        "fällig am",
        "tarea",
    ),
)

_NAME_COLUMNS = ("name prefix", "first name", "middle name", "last name", "name suffix")
_VALUE_SEPARATOR = ":::"
# Google marks its own groups, and the label of a primary value, with this prefix.
_SYSTEM_PREFIX = "* "
_ZERO_DATE = re.compile(r"0+\D0+\D0+")
# Five digits cover the dates from May 1927 on. A value with four digits is a year.
_SERIAL_DATE = re.compile(r"[1-7]\d{4}")
_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)


def parse_contact_table(table: Table, batch: ImportBatch) -> None:
    for row in table.read_rows(LAYOUT):
        batch.add_item(_read_contact(row, batch))


def _read_contact(row: CsvRow, batch: ImportBatch) -> ParsedContact:
    phones = dict(_iterate_values(row, vocabulary.PHONE_COLUMNS))
    emails = dict(_iterate_values(row, vocabulary.EMAIL_COLUMNS))
    # A spreadsheet that has read a phone number as a number has lost its last digits.
    rounded_phones = list(filter(_SCIENTIFIC_NOTATION.fullmatch, phones))
    contact = build_contact(
        batch,
        name=_read_name(row),
        organization=", ".join(filter(None, (row["organization"], row["department"]))),
        phones=[phone for phone in phones if phone not in rounded_phones],
        emails=list(emails),
    )
    contact.notes = row["notes"]
    for phone in rounded_phones:
        batch.report_invalid_value(contact, "Phone", phone)
    # `phones` and `emails` store no type, so a value with a qualifier is also a detail.
    for label, qualifiers_by_value in (("Phone", phones), ("E-mail", emails)):
        for value, qualifier in qualifiers_by_value.items():
            if qualifier:
                batch.add_detail(contact, label, value, qualifier=batch.translate_label(qualifier))
    _read_details(row, contact, batch)
    return contact


def _read_name(row: CsvRow) -> str:
    parts = dict(row.cells)
    # Beside only one of the two columns, as in `Name;Vorname`, `name` is the other one.
    for column, other_column in permutations(("first name", "last name")):
        if other_column not in row.cells and _split_words(row[column]) - _split_words(row["name"]):
            parts[other_column] = parts.pop("name", "")
    return parts.get("name") or " ".join(filter(None, map(parts.get, _NAME_COLUMNS)))


def _split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", text.casefold()))


def _iterate_values(row: CsvRow, columns: dict[str, str]) -> Iterator[tuple[str, str]]:
    """Yields each value of `columns` with its qualifier, such as `work`."""
    for column, default_qualifier in columns.items():
        if not row[column]:
            continue
        label = row[f"{column} label"].removeprefix(_SYSTEM_PREFIX.strip()).strip()
        qualifier = vocabulary.QUALIFIERS.get(label, label) or default_qualifier
        for value in filter(None, map(str.strip, row[column].split(_VALUE_SEPARATOR))):
            yield unescape_formula(value).replace("\n", ", "), qualifier


def _read_details(row: CsvRow, contact: ParsedContact, batch: ImportBatch) -> None:
    for label, columns in vocabulary.DETAIL_COLUMNS_BY_LABEL.items():
        for value, qualifier in _iterate_values(row, columns):
            text = _read_date(value, contact, batch) if label in vocabulary.DATE_LABELS else value
            batch.add_detail(contact, label, text, qualifier=batch.translate_label(qualifier))
    for qualifier in ("home", "work"):
        parts = (row[f"{qualifier} {part}"] for part in vocabulary.ADDRESS_PARTS)
        address = ", ".join(filter(None, parts)).replace("\n", ", ") or row[f"{qualifier} address"]
        batch.add_detail(contact, "Address", address, qualifier=batch.translate_label(qualifier))

    groups = (name.strip() for name in row["labels"].split(_VALUE_SEPARATOR))
    tags = ", ".join(name for name in groups if not name.startswith(_SYSTEM_PREFIX))
    batch.add_detail(contact, "Tags", tags)
    for heading, value in row.unknown_cells:
        if not _is_redundant(heading, row):
            batch.add_detail(contact, heading or "Other", value)
    if row["photo"]:
        batch.warnings.add(ImportWarningCode.ATTACHMENT_SKIPPED, contact.title)


def _read_date(text: str, contact: ParsedContact, batch: ImportBatch) -> str:
    """Converts a serial number to an ISO date, and Outlook's `0/0/00` to an empty string."""
    if _SERIAL_DATE.fullmatch(text):
        value = parse_serial_number(text)
        batch.warnings.add(ImportWarningCode.DATE_INFERRED, contact.title, text, value)
        return value.isoformat()
    return "" if _ZERO_DATE.fullmatch(text) else text


def _is_redundant(heading: str, row: CsvRow) -> bool:
    keyword = normalize_keyword(heading)
    if address_part := vocabulary.ADDRESS_PART_KEYWORD.match(keyword):
        return bool(row[f"address {address_part['number']}"])
    return bool(vocabulary.METADATA_KEYWORD.fullmatch(keyword))
