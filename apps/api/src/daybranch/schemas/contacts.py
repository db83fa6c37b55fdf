from typing import Annotated

from pydantic import Field, StringConstraints

from daybranch.schemas.base import STORABLE_TEXT, Notes
from daybranch.schemas.clients import ClientPayload, ClientRead
from daybranch.schemas.rows import NotesPayload, NotesRow

MAX_CONTACT_NAME_LENGTH = 120
MAX_CONTACT_DETAIL_LENGTH = 320
MAX_CONTACT_DETAIL_COUNT = 50

ContactName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_CONTACT_NAME_LENGTH),
    STORABLE_TEXT,
]
ContactDetail = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_CONTACT_DETAIL_LENGTH),
    STORABLE_TEXT,
]
ContactDetails = Annotated[list[ContactDetail], Field(max_length=MAX_CONTACT_DETAIL_COUNT)]


class ContactRead(ClientRead, NotesRow):
    name: str
    phones: list[str]
    emails: list[str]
    organization: str | None
    notes: str


class ContactPayload(ClientPayload, NotesPayload, total=False):
    name: ContactName
    phones: ContactDetails
    emails: ContactDetails
    organization: ContactDetail | None
    notes: Notes
