from uuid import UUID

from pydantic import Field, StrictBool

from daybranch.core.error_codes import ErrorCode
from daybranch.models.context import ContextColor
from daybranch.schemas.base import Instant, ShortName
from daybranch.schemas.rows import Payload, WritableRow


class CalendarSubscriptionRead(WritableRow):
    owner_id: UUID
    name: str
    host: str
    color: ContextColor
    context_id: UUID | None
    is_hidden: bool
    error_code: ErrorCode | None = Field(description="Why the latest refresh failed.")
    last_success_at: Instant | None = Field(description="Exact while `errorCode` is set.")


class CalendarSubscriptionPayload(Payload, total=False):
    name: ShortName
    color: ContextColor
    context_id: UUID | None
    is_hidden: StrictBool
