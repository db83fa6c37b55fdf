import re
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from daybranch.schemas.base import STORABLE_TEXT, Instant
from daybranch.schemas.rows import OwnedRow, SoftDeletablePayload, SoftDeletableRow, SyncedRow

MAX_FILE_NAME_LENGTH = 255
MIME_TYPE_PATTERN = re.compile(r"[a-z0-9][a-z0-9!#$&^_.+-]{0,126}/[a-z0-9][a-z0-9!#$&^_.+-]{0,126}")

FileName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_FILE_NAME_LENGTH),
    STORABLE_TEXT,
]


class FileRead(OwnedRow):
    name: str
    current_version: int


class FilePayload(SoftDeletablePayload, total=False):
    name: FileName


class FileVersionRead(SyncedRow):
    file_id: UUID
    version: int
    size_bytes: int
    mime_type: str
    extension: str | None
    uploaded_at: Instant


class FileLinkRead(SoftDeletableRow):
    file_id: UUID
    task_id: UUID


class FileLinkPayload(SoftDeletablePayload, total=False):
    file_id: UUID
    task_id: UUID
