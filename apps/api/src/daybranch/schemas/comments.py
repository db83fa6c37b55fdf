from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from daybranch.schemas.base import STORABLE_TEXT, Instant
from daybranch.schemas.rows import SoftDeletablePayload, SoftDeletableRow

MAX_ATTACHMENTS = 10

CommentBody = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=4000), STORABLE_TEXT
]
"""Empty only in a comment with attachments."""


class CommentRead(SoftDeletableRow):
    task_id: UUID
    author_id: UUID | None
    author_name: str
    body: str
    file_ids: list[UUID]
    created_at: Instant
    edited_at: Instant | None


class CommentPayload(SoftDeletablePayload, total=False):
    task_id: UUID
    body: CommentBody
    file_ids: Annotated[list[UUID], Field(max_length=MAX_ATTACHMENTS)]
