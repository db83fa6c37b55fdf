from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar

from daybranch.models.base import Fields, WritableModel

ModelT = TypeVar("ModelT", bound=WritableModel)


@dataclass
class Edit(Generic[ModelT]):
    """A change that has been merged with its row but not yet written to it."""

    row: ModelT
    """The row before the change. A new row already contains `payload` and its defaults."""
    is_new: bool
    updated_at: datetime
    payload: Fields
    """The fields that the device sent."""
    fields: Fields
    """The fields to write: those of `payload` that won the merge, as adjusted by the rules."""
    is_recovery: bool = False
    """Whether the change sends back a state that the server had before a restore."""
    write_planned_rows: Callable[[], None] | None = None
    """Writes that `validate_edit` had to compute, which it leaves here for `apply_edit`."""

    def get_value(self, field_name: str) -> Any:  # noqa: ANN401
        """Returns the value that the field will have after the change."""
        if field_name in self.fields:
            return self.fields[field_name]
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
