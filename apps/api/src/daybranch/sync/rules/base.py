"""The interface between the push engine and the rules of each writable table."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter

from daybranch.changes.fields import write_fields
from daybranch.changes.rejections import ChangeRejectedError, InvalidFieldError
from daybranch.changes.row_cache import RowCache
from daybranch.changes.write_context import Write
from daybranch.models.base import Fields, OwnedModel, WritableModel
from daybranch.schemas.sync import RejectionReason

ModelT = TypeVar("ModelT", bound=WritableModel)
OwnedModelT = TypeVar("OwnedModelT", bound=OwnedModel)
RowPayload = tuple[UUID, Fields]
"""The row id and the fields of one change."""


@dataclass
class Edit(Generic[ModelT]):
    """A change that has been merged with its row but not yet written to it."""

    row: ModelT
    """The row before the change. A new row already holds `payload` and its defaults."""
    is_new: bool
    updated_at: datetime
    payload: Fields
    """The fields that the device sent."""
    fields: Fields
    """The fields to write: those of `payload` that won the merge, as adjusted by the rules."""
    write_planned_rows: Callable[[], None] | None = None
    """Writes that `validate_edit` had to compute, which it leaves here for `apply_edit`."""

    def get_value(self, field_name: str) -> Any:  # noqa: ANN401
        """Returns the value that the field will have after the change."""
        if field_name in self.fields:
            return self.fields[field_name]
        if self.is_new:
            # The ORM is ten times slower to return `None` for an attribute that was never set.
            return vars(self.row).get(field_name)
        return getattr(self.row, field_name)

    def ensure_value(self, field_name: str, value: object) -> None:
        """Overrides a field, leaving its timestamp alone if it would have `value` anyway."""
        if self.get_value(field_name) != value:
            self.fields[field_name] = value

    def is_changing(self, field_name: str) -> bool:
        if field_name not in self.fields:
            return False
        return self.is_new or self.fields[field_name] != getattr(self.row, field_name)

    @property
    def is_deleting(self) -> bool:
        return self.is_changing("deleted_at") and self.fields["deleted_at"] is not None

    @property
    def is_restoring(self) -> bool:
        return not self.is_new and self.is_changing("deleted_at") and not self.is_deleting


class TableRules(Generic[ModelT]):
    """The rules of one table. An instance lives for one batch and may keep state across it."""

    model: type[ModelT]
    payload_adapter: ClassVar[TypeAdapter[Any]]
    required_fields: ClassVar[tuple[str, ...] | None] = None
    """The fields that a create must hold. `None` if devices cannot create rows."""
    update_only_fields: ClassVar[tuple[str, ...]] = ()
    """The payload fields that patch a stored value, which a create must not hold."""
    references: ClassVar[tuple[tuple[str, type[OwnedModel]], ...]] = ()
    """The fields that hold the id of another row, each with the model of that row."""

    def __init__(self, write: Write, rows: RowCache) -> None:
        self.write = write
        self.session = write.session
        self.user = write.user
        self.rows = rows

    async def prepare_batch(self, payloads: Sequence[RowPayload]) -> None:
        """Loads in bulk the rows that the batch's changes to this table will need."""
        await self.rows.load_rows(self.model, (row_id for row_id, _ in payloads))
        for field_name, model in self.references:
            target_ids = (fields.get(field_name) for _, fields in payloads)
            await self.rows.load_rows(model, filter(None, target_ids))

    def get_initial_fields(self) -> Fields:
        """Returns the fields that the server sets on a new row."""
        return {}

    def is_permitted(self, edit: Edit[ModelT]) -> bool:
        """Returns whether the caller, who can see the row, may also send `edit.payload`."""
        return True

    async def validate_edit(self, edit: Edit[ModelT]) -> None:
        """Adjusts `edit.fields` or raises `ChangeRejectedError`. Must not modify any row."""

    async def apply_edit(self, edit: Edit[ModelT]) -> None:
        """Writes a valid edit. An override adds cascades and must not reject the change."""
        if edit.is_new:
            for name, value in edit.fields.items():
                if name not in edit.payload or edit.payload[name] is not value:
                    setattr(edit.row, name, value)
            self.rows.add_row(edit.row)
        elif edit.fields:
            write_fields(edit.row, edit.fields, edit.updated_at)

    async def finish_batch(self) -> None:
        """Runs the effects that are cheaper, or only decidable, once per batch."""

    async def resolve_reference(
        self, edit: Edit[ModelT], field_name: str, model: type[OwnedModel], *, must_own: bool = True
    ) -> None:
        """Checks an optional reference, and clears it if its target is deleted or gone."""
        target_id = edit.fields.get(field_name)
        if target_id is None:
            return
        lookup = await self.rows.look_up_row(model, target_id)
        target = lookup.visible_row
        if not lookup.was_seen:
            raise ChangeRejectedError(RejectionReason.NOT_FOUND, field_name)
        if target is None or target.deleted_at is not None:
            edit.fields[field_name] = None
        elif must_own and target.owner_id != self.user.id:
            raise ChangeRejectedError(RejectionReason.FORBIDDEN, field_name)

    async def get_fixed_reference(
        self, edit: Edit[ModelT], field_name: str, model: type[OwnedModelT]
    ) -> OwnedModelT:
        """Returns the target, possibly deleted, of a reference that is required and immutable."""
        if not edit.is_new and edit.is_changing(field_name):
            raise InvalidFieldError(field_name)
        lookup = await self.rows.look_up_row(model, edit.get_value(field_name))
        if lookup.visible_row is None:
            raise ChangeRejectedError(RejectionReason.NOT_FOUND, field_name)
        return lookup.visible_row


class OwnedTableRules(TableRules[OwnedModelT]):
    """The rules of a table whose rows belong to the user who creates them."""

    def get_initial_fields(self) -> Fields:
        return {"owner_id": self.user.id}

    def is_permitted(self, edit: Edit[OwnedModelT]) -> bool:
        return edit.row.owner_id == self.user.id
