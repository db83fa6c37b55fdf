"""Updates contacts, and merges those that have the same name and a common phone or e-mail."""

from collections.abc import Sequence

from daybranch.changes.fields import convert_to_unix_ms
from daybranch.formats.items import ParsedContact
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.matching import COMPARED_DIGIT_COUNT, ContactIndex, get_phone_digits
from daybranch.imports.table_plan import TablePlan, omit_fields, select_unedited_fields
from daybranch.models.base import Fields
from daybranch.schemas.base import MAX_NOTES_LENGTH
from daybranch.schemas.contacts import MAX_CONTACT_DETAIL_COUNT


def plan_contacts(contacts: Sequence[ParsedContact], plan: TablePlan) -> None:
    # A row with values from several items only gains values: none of the items has them all.
    merged_ids = {link.row_id for link in plan.ids.links.values()}
    new_contacts = ContactIndex()
    for contact, row in plan.iterate_items(contacts):
        fields = plan.select_columns(contact) | {"name": contact.title}
        if row:
            is_known = plan.ids.find_stored_id(contact.key) == row["id"]
            if is_known and row["id"] not in merged_ids:
                plan.update_row(contact, row, select_unedited_fields(row, fields))
            else:
                _merge_into_stored_row(contact, row, plan, is_known=is_known)
                merged_ids.add(row["id"])
        elif row_id := new_contacts.find_id(contact):
            plan.new_rows[row_id] |= merge_contact_fields(contact, plan.new_rows[row_id])
            plan.link_item(contact, row_id)
            plan.warnings.add(ImportWarningCode.CONTACT_MERGED, contact.title)
        else:
            row_id = plan.add_row(contact, fields)
            new_contacts.add_contact(row_id, contact.title, contact.phones, contact.emails)


def _merge_into_stored_row(
    contact: ParsedContact, stored_row: Fields, plan: TablePlan, *, is_known: bool
) -> None:
    """If `contact` `is_known` from an earlier import, the fields edited since then stay."""
    row = stored_row | plan.changes.get(stored_row["id"], {})
    fields = merge_contact_fields(contact, row)
    if not is_known:
        plan.update_row(contact, row, fields, ImportWarningCode.CONTACT_MERGED)
        return
    link = plan.ids.links.get(plan.ids.hash_key(contact.key))
    imported_ms = convert_to_unix_ms(link.linked_at) if link else 0
    edited_names = [name for name, ms in row["field_timestamps"].items() if ms >= imported_ms]
    plan.update_row(contact, row, omit_fields(fields, edited_names))


def merge_contact_fields(contact: ParsedContact, row: Fields) -> Fields:
    """Returns the values of `row`, with those of `contact` that it lacks."""
    known_lines = {"", *row["notes"].split("\n")}
    new_lines = [line for line in contact.notes.split("\n") if line not in known_lines]
    notes = "\n".join([row["notes"], *new_lines]) if row["notes"] else contact.notes
    return {
        "phones": _merge_phones(row["phones"], contact.phones)[:MAX_CONTACT_DETAIL_COUNT],
        "emails": _merge_emails(row["emails"], contact.emails)[:MAX_CONTACT_DETAIL_COUNT],
        "organization": row["organization"] or contact.organization,
        "notes": notes[:MAX_NOTES_LENGTH],
    }


def _merge_emails(emails: list[str], other_emails: list[str]) -> list[str]:
    known_emails = set(map(str.casefold, emails))
    return emails + [email for email in other_emails if email.casefold() not in known_emails]


def _merge_phones(phones: list[str], other_phones: list[str]) -> list[str]:
    """Two numbers are the same if one only adds a prefix, such as a country code, to the other."""
    numbers_by_suffix = {
        number[-COMPARED_DIGIT_COUNT:]: number for number in map(get_phone_digits, phones)
    }

    def is_known(number: str) -> bool:
        known = numbers_by_suffix.get(number[-COMPARED_DIGIT_COUNT:])
        return known is not None and (known.endswith(number) or number.endswith(known))

    return phones + [
        phone
        for phone in other_phones
        if phone not in phones and not is_known(get_phone_digits(phone))
    ]
