from uuid import UUID

from pydantic import Field

from daybranch.schemas.base import ApiModel, Instant
from daybranch.schemas.rows import NotesHash
from daybranch.schemas.sync import TableName

MAX_ROWS_PER_REQUEST = 400


class RowVersion(ApiModel):
    table: TableName
    row_id: UUID
    updated_at: Instant
    notes_hash: NotesHash | None = None


class NewerFieldsRequest(ApiModel):
    rows: list[RowVersion] = Field(max_length=MAX_ROWS_PER_REQUEST)


class NewerFieldsResponse(ApiModel):
    fields_by_row_id: dict[UUID, list[str]] = Field(
        description="Omits the rows that the caller cannot see or no change can write."
    )
