from uuid import UUID

from daybranch.models.context import ContextColor
from daybranch.schemas.base import ShortName
from daybranch.schemas.clients import ClientPayload, ClientRead
from daybranch.schemas.rows import OwnedRow, SoftDeletablePayload, SortOrder


class ContextRead(ClientRead, OwnedRow):
    parent_id: UUID | None
    name: str
    color: ContextColor
    sort_order: int


class ContextPayload(ClientPayload, SoftDeletablePayload, total=False):
    parent_id: UUID | None
    name: ShortName
    color: ContextColor
    sort_order: SortOrder
