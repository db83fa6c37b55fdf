from pydantic import Field

from daybranch.schemas.base import ApiModel


class CalendarFeedStatus(ApiModel):
    path: str | None = Field(
        description="The secret address, relative to the API's. Null while the feed is off."
    )
