from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from daybranch.models.context import ContextColor
from daybranch.schemas.base import STORABLE_TEXT, ApiModel, ShortName

MAX_URL_LENGTH = 2000


class SubscriptionRequest(ApiModel):
    url: Annotated[
        str,
        StringConstraints(strip_whitespace=True, max_length=MAX_URL_LENGTH),
        STORABLE_TEXT,
        Field(description="An `http`, `https` or `webcal` address.", repr=False),
    ]
    name: ShortName
    color: ContextColor = ContextColor.AMBER
    context_id: UUID | None = None
