from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from daybranch.schemas.base import STORABLE_TEXT, Instant
from daybranch.schemas.rows import SoftDeletablePayload, SoftDeletableRow

CommentBody = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=4000), STORABLE_TEXT
]


class CommentRead(SoftDeletableRow):
    task_id: UUID
    author_id: UUID | None
    author_name: str
    body: str
    created_at: Instant


class CommentPayload(SoftDeletablePayload, total=False):
    task_id: UUID
    body: CommentBody
