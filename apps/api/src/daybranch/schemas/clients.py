"""The billing fields that contexts and contacts share."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt

from daybranch.schemas.base import ApiModel
from daybranch.schemas.rows import DurationMinutes, HourlyRate, Payload

MAX_ROUNDING_MINUTES = 60
MAX_EXCLUDED_ENTRY_COUNT = 1000


class ClientRead(ApiModel):
    hourly_rate: int | None
    monthly_budget_minutes: int | None
    statement_rounding_minutes: int
    statement_has_notes: bool
    statement_excluded_entry_ids: list[UUID]


class ClientPayload(Payload, total=False):
    hourly_rate: HourlyRate | None
    monthly_budget_minutes: DurationMinutes | None
    statement_rounding_minutes: Annotated[StrictInt, Field(ge=1, le=MAX_ROUNDING_MINUTES)]
    statement_has_notes: StrictBool
    statement_excluded_entry_ids: Annotated[list[UUID], Field(max_length=MAX_EXCLUDED_ENTRY_COUNT)]
