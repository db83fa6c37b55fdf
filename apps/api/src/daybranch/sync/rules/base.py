"""The interface between the push engine and the rules of each writable table."""

from collections.abc import Sequence
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter

from daybranch.changes.edit import Edit, ModelT
from daybranch.changes.fields import write_fields
from daybranch.changes.rejections import ChangeRejectedError, InvalidFieldError
from daybranch.changes.row_cache import RowCache
from daybranch.changes.write_context import WriteContext
from daybranch.models.base import Fields, OwnedModel
from daybranch.schemas.sync import RejectionReason

OwnedModelT = TypeVar("OwnedModelT", bound=OwnedModel)
RowPayload = tuple[UUID, Fields]
"""The row id and the fields of one change."""


class TableRules(Generic[ModelT]):
    """The rules of one table. An instance lives for one batch and may keep state across it."""

    model: type[ModelT]
    payload_adapter: ClassVar[TypeAdapter[Any]]
    required_fields: ClassVar[tuple[str, ...] | None] = None
    """The fields that a create must contain. `None` if devices cannot create rows."""
    update_only_fields: ClassVar[tuple[str, ...]] = ()
    """The payload fields that patch a stored value, which a create must not contain."""
    references: ClassVar[tuple[tuple[str, type[OwnedModel]], ...]] = ()
    """The foreign key fields, each with its target model. `prepare_batch` loads the targets."""

    def __init__(self, write: WriteContext, rows: RowCache) -> None:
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

    def can_recreate(self, payload: Fields) -> bool:
        """Returns whether `payload` may create a row with the id of one that has been purged."""
        return False

    def is_permitted(self, edit: Edit[ModelT]) -> bool:
        """Returns whether the caller may write `edit.payload` to the visible `edit.row`."""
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
        """Runs once after the last change, for effects that are batched or need the final state."""

    async def check_reference(
        self, edit: Edit[ModelT], field_name: str, model: type[OwnedModel]
    ) -> None:
        """Rejects an optional reference to a never visible row, and clears one to a purged row."""
        target_id = edit.fields.get(field_name)
        if target_id is None:
            return
        lookup = await self.rows.look_up_row(model, target_id)
        if not lookup.was_visible:
            raise ChangeRejectedError(RejectionReason.NOT_FOUND, field_name)
        if not lookup.exists:
            edit.fields[field_name] = None

    async def resolve_reference(
        self, edit: Edit[ModelT], field_name: str, model: type[OwnedModel], *, must_own: bool = True
    ) -> None:
        """Like `check_reference`, but also clears it if its target is deleted or not visible."""
        await self.check_reference(edit, field_name, model)
        target_id = edit.fields.get(field_name)
        if target_id is None:
            return
        target = (await self.rows.look_up_row(model, target_id)).visible_row
        # A recovered subtask returns to Trash under the parent that it was deleted with.
        is_recovered_deletion = edit.is_recovery and edit.payload.get("deleted_at")
        if target is None or (target.deleted_at is not None and not is_recovered_deletion):
            edit.fields[field_name] = None
        elif must_own and target.owner_id != self.user.id:
            raise ChangeRejectedError(RejectionReason.FORBIDDEN, field_name)

    async def get_immutable_reference(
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
