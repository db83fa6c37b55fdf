from collections.abc import Iterable

import vobject
from vobject.vcard import Name

from daybranch.schemas.contacts import ContactRead


def render_vcards(contacts: Iterable[ContactRead]) -> bytes:
    return "".join(map(_render_vcard, contacts)).encode()


def _render_vcard(contact: ContactRead) -> str:
    card = vobject.vCard()
    card.add("uid").value = str(contact.id)
    card.add("fn").value = contact.name
    # vCard 3.0 requires a structured name, and address books display it in place of FN.
    given_name, _, family_name = contact.name.partition(" ")
    card.add("n").value = Name(family=family_name, given=given_name)
    for phone in contact.phones:
        card.add("tel").value = phone
    for email in contact.emails:
        card.add("email").value = email
    if contact.organization:
        card.add("org").value = [contact.organization]
    if contact.notes:
        card.add("note").value = contact.notes
    return str(card.serialize())
