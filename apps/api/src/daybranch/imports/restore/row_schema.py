"""Derives the validation of an exported row from the schemas of its table."""

from collections.abc import Mapping
from typing import Any, get_type_hints

from pydantic import create_model

from daybranch.changes.fields import add_default_fields
from daybranch.changes.tables import TABLES_BY_MODEL
from daybranch.models.base import Fields, SyncedModel
from daybranch.schemas.base import ApiModel

# Their column defaults are generated values, which cannot stand in for exported ones.
_REQUIRED_FIELDS = {"id", "created_at", "updated_at"}


class RowSchema:
    """Accepts the fields that a pull returns, within the limits that apply to a push.

    A field that an older export lacks gets its column's default.
    """

    def __init__(
        self, model: type[SyncedModel], payload_type: type | None, **field_types: object
    ) -> None:
        """`field_types` limits the fields that `payload_type` does not."""
        self.table = TABLES_BY_MODEL[model]
        payload_types = get_type_hints(payload_type, include_extras=True) if payload_type else {}
        types, defaults = payload_types | field_types, _get_defaults(model)
        fields: dict[str, Any] = {
            name: (types.get(name, field.rebuild_annotation()), defaults.get(name, ...))
            for name, field in self.table.row_type.model_fields.items()
        }
        self._row_type = create_model(f"Exported{model.__name__}", __base__=ApiModel, **fields)
        self.json_names = {field.alias for field in self._row_type.model_fields.values()}

    def parse_row(self, row_json: str) -> Fields:
        """Raises `ValidationError`. Ignores a key that is not in `json_names`."""
        return vars(self._row_type.model_validate_json(row_json))


def _get_defaults(model: type[SyncedModel]) -> Mapping[str, object]:
    nulls = {column.name: None for column in model.__table__.columns if column.nullable}
    defaults = nulls | add_default_fields(model, {})
    return {name: defaults[name] for name in defaults.keys() - _REQUIRED_FIELDS}
