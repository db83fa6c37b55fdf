"""Writes the API's OpenAPI document to `openapi.json` in the server's root directory."""

import json
from collections.abc import Iterable
from datetime import timedelta
from pathlib import Path
from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy.sql.elements import KeyedColumnElement

from daybranch.changes.tables import SYNCED_TABLES
from daybranch.diary.timer import MAX_UNCONFIRMED_DURATION
from daybranch.main import create_base_app

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
APP_CONSTANTS = {"MAX_UNCONFIRMED_MINUTES": MAX_UNCONFIRMED_DURATION // timedelta(minutes=1)}
"""The limits that the app applies too, but that belong to no field of a schema."""


def render_openapi_document() -> str:
    document = create_base_app().openapi()
    _add_row_defaults(document["components"]["schemas"])
    return json.dumps(document | {"x-constants": APP_CONSTANTS}, indent=2) + "\n"


def _add_row_defaults(schemas: dict[str, Any]) -> None:
    """Copies each synced column's default to its row schema, from which the app's are generated."""
    for table in SYNCED_TABLES:
        fields = table.row_type.model_fields
        properties = schemas[table.row_type.__name__]["properties"]
        columns = [column for column in table.model.__table__.columns if column.name in fields]
        for name, default in get_column_defaults(columns).items():
            properties[fields[name].alias]["default"] = to_jsonable_python(default)


def get_column_defaults(columns: Iterable[KeyedColumnElement[Any]]) -> dict[str, object]:
    """Returns the constant defaults of `columns` by name. Ids and timestamps are not constant."""
    defaults: dict[str, object] = {}
    for column in columns:
        if column.default is None:
            if column.server_default is not None:
                raise ValueError(f"column {column} has a server_default, so it needs a default")
            if column.nullable:
                defaults[column.name] = None
        elif column.default.is_scalar:
            defaults[column.name] = column.default.arg
        elif isinstance(collection := column.default.arg(None), list | dict):
            defaults[column.name] = collection
    return defaults


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
