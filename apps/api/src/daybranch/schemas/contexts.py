from uuid import UUID

from daybranch.models.context import ContextColor
from daybranch.schemas.base import ShortName
from daybranch.schemas.rows import (
    DurationMinutes,
    HourlyRate,
    OwnedRow,
    SoftDeletablePayload,
    SortOrder,
)


class ContextRead(OwnedRow):
    parent_id: UUID | None
    name: str
    color: ContextColor
    sort_order: int
    hourly_rate: int | None
    monthly_budget_minutes: int | None


class ContextPayload(SoftDeletablePayload, total=False):
    parent_id: UUID | None
    name: ShortName
    color: ContextColor
    sort_order: SortOrder
    hourly_rate: HourlyRate | None
    monthly_budget_minutes: DurationMinutes | None
