from uuid import UUID

from daybranch.contexts.models import ContextColor
from daybranch.schemas import ShortName
from daybranch.sync.base_schemas import OwnedRow, SoftDeletablePayload, SortOrder


class ContextRead(OwnedRow):
    parent_id: UUID | None
    name: str
    color: ContextColor
    sort_order: int


class ContextPayload(SoftDeletablePayload, total=False):
    parent_id: UUID | None
    name: ShortName
    color: ContextColor
    sort_order: SortOrder
