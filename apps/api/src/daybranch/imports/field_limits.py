"""Truncates parsed values to their field limits, and appends the full values to the notes."""

from daybranch.core.text import truncate_text
from daybranch.formats.batch import ImportBatch
from daybranch.formats.items import ParsedContact, ParsedItem
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.schemas.base import MAX_NOTES_LENGTH, MAX_SHORT_NAME_LENGTH, MAX_TITLE_LENGTH
from daybranch.schemas.contacts import (
    MAX_CONTACT_DETAIL_COUNT,
    MAX_CONTACT_DETAIL_LENGTH,
    MAX_CONTACT_NAME_LENGTH,
)
from daybranch.schemas.events import MAX_LOCATION_LENGTH


def apply_field_limits(batch: ImportBatch) -> None:
    for titled_item in (*batch.tasks, *batch.events):
        titled_item.title = _truncate_line(
            titled_item.title, MAX_TITLE_LENGTH, "Title", titled_item, batch
        )
    for item in (*batch.tasks, *batch.events, *batch.diary_entries):
        item.context_path = tuple(
            _truncate_line(name, MAX_SHORT_NAME_LENGTH, "Context", item, batch)
            for name in item.context_path
            if name
        )
    for event in batch.events:
        event.location = _truncate_field(
            event.location, MAX_LOCATION_LENGTH, "Location", event, batch
        )
    for contact in batch.contacts:
        _apply_contact_limits(contact, batch)
    for parsed_item in (*batch.tasks, *batch.events, *batch.contacts, *batch.diary_entries):
        _merge_details_into_notes(parsed_item, batch)


def _apply_contact_limits(contact: ParsedContact, batch: ImportBatch) -> None:
    contact.title = _truncate_line(contact.title, MAX_CONTACT_NAME_LENGTH, "Name", contact, batch)
    contact.phones = _truncate_list(contact.phones, "Phone", contact, batch)
    contact.emails = _truncate_list(contact.emails, "E-mail", contact, batch)
    if contact.organization:
        contact.organization = _truncate_line(
            contact.organization, MAX_CONTACT_DETAIL_LENGTH, "Organization", contact, batch
        )


def _truncate_field(
    text: str, max_length: int, label: str, item: ParsedItem, batch: ImportBatch
) -> str:
    if len(text) > max_length:
        batch.add_detail(item, label, text)
        batch.warnings.add(ImportWarningCode.TEXT_TRUNCATED, item.title)
    return truncate_text(text, max_length)


def _truncate_line(
    text: str, max_length: int, label: str, item: ParsedItem, batch: ImportBatch
) -> str:
    line = text.replace("\n", " ").replace("\t", " ").replace("\N{NO-BREAK SPACE}", " ")
    return _truncate_field(line.strip(), max_length, label, item, batch)


def _truncate_list(
    values: list[str], label: str, item: ParsedItem, batch: ImportBatch
) -> list[str]:
    if excess_values := values[MAX_CONTACT_DETAIL_COUNT:]:
        batch.add_detail(item, label, ", ".join(excess_values))
        batch.warnings.add(ImportWarningCode.TEXT_TRUNCATED, item.title)
    return [
        _truncate_line(value, MAX_CONTACT_DETAIL_LENGTH, label, item, batch)
        for value in values[:MAX_CONTACT_DETAIL_COUNT]
    ]


def _merge_details_into_notes(item: ParsedItem, batch: ImportBatch) -> None:
    details = "\n".join(dict.fromkeys(item.details))
    notes = "\n\n".join(filter(None, (item.notes, details)))
    if len(notes) > MAX_NOTES_LENGTH:
        batch.warnings.add(ImportWarningCode.NOTES_TRUNCATED, item.title)
    item.notes = truncate_text(notes, MAX_NOTES_LENGTH)
    item.details = []
