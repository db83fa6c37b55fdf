from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.tables.base import TableRestore
from daybranch.models.contact import Contact
from daybranch.schemas.contacts import ContactPayload


class ContactRestore(TableRestore):
    schema = RowSchema(Contact, ContactPayload)
