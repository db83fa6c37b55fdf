from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.formats.items import ParsedContact
from daybranch.imports.account_state import load_stored_rows
from daybranch.imports.contact_plan import merge_contact_fields
from daybranch.imports.matching import ContactIndex
from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.state import RestoreState
from daybranch.imports.restore.tables.base import TableRestore
from daybranch.models.base import Fields
from daybranch.models.client import DEFAULT_STATEMENT_OPTIONS
from daybranch.models.contact import Contact
from daybranch.schemas.contacts import ContactPayload


class ContactRestore(TableRestore):
    """Merges a contact into a stored one with the same name and a common phone or e-mail."""

    schema = RowSchema(Contact, ContactPayload)
    unset_values = DEFAULT_STATEMENT_OPTIONS

    def __init__(self, state: RestoreState) -> None:
        super().__init__(state)
        self._stored_contacts: dict[UUID, Fields] = {}
        self._index = ContactIndex()

    async def load_account_rows(self, session: AsyncSession) -> None:
        await super().load_account_rows(session)
        self._stored_contacts = await load_stored_rows(session, Contact, self.ids.live_ids)

    def plan_rows(self) -> None:
        for row_id, row in self._stored_contacts.items():
            self._index.add_contact(row_id, row["name"], row["phones"], row["emails"])
        super().plan_rows()

    def plan_row(self, row: Fields) -> None:
        if not row["deleted_at"] and not self.find_stored_id(str(row["id"])):
            self._match_by_details(row)
        super().plan_row(row)

    def _match_by_details(self, row: Fields) -> None:
        details = {name: row[name] for name in ("phones", "emails", "organization", "notes")}
        contact = ParsedContact(key=str(row["id"]), title=row["name"], **details)
        if row_id := self._index.find_id(contact):
            stored_row = self._stored_contacts[row_id]
            self.merge_row(row, stored_row, merge_contact_fields(contact, stored_row))
