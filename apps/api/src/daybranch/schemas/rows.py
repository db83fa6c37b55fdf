"""The bases of each table's row and payload schemas, and the field types they share."""

from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StrictInt, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from daybranch.core.units import MINUTES_PER_DAY
from daybranch.schemas.base import ApiModel, Instant, Notes

MAX_SAFE_INTEGER = 2**53 - 1
MAX_CONFLICTING_NOTES = 10
MAX_DURATION_MINUTES = 366 * MINUTES_PER_DAY
MAX_HOURLY_RATE = 1_000_000_000

SortOrder = Annotated[StrictInt, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
Percent = Annotated[StrictInt, Field(ge=0, le=100)]
DurationMinutes = Annotated[StrictInt, Field(ge=0, le=MAX_DURATION_MINUTES)]
HourlyRate = Annotated[StrictInt, Field(ge=0, le=MAX_HOURLY_RATE)]
"""In minor units of the user's currency."""
NotesHash = Annotated[StrictInt, Field(description="The unsigned CRC-32 of a text in UTF-8.")]


class SyncedRow(ApiModel):
    id: UUID


class WritableRow(SyncedRow):
    updated_at: Instant


class SoftDeletableRow(WritableRow):
    deleted_at: Instant | None


class OwnedRow(SoftDeletableRow):
    owner_id: UUID


class NotesRow(OwnedRow):
    conflicting_notes: list[str] = Field(description="The texts that lost a concurrent edit.")


@with_config(ConfigDict(alias_generator=to_camel, extra="forbid"))
class Payload(TypedDict):
    """The changed fields of a row. A dict, because an absent field differs from a null one."""

    updated_at: Instant


class SoftDeletablePayload(Payload, total=False):
    deleted_at: Instant | None


class NotesPayload(SoftDeletablePayload, total=False):
    base_notes_hash: NotesHash | None
    conflicting_notes: Annotated[
        list[Notes],
        Field(max_length=MAX_CONFLICTING_NOTES, description="Added to the stored texts."),
    ]
    dismissed_notes_hash: NotesHash
