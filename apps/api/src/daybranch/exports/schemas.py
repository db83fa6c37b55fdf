from uuid import UUID

from daybranch.schemas.base import ApiModel


class MissingFile(ApiModel):
    """A file version whose bytes are not in the file storage."""

    file_id: UUID
    name: str
    version: int
