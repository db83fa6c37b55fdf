"""Finds the fields of a table that reference another row."""

from collections.abc import Iterator
from functools import cache
from typing import NamedTuple

from sqlalchemy import ARRAY, Uuid

from daybranch.changes.tables import SyncedTable


class Reference(NamedTuple):
    field_name: str
    table_name: str | None
    """The target's name in the database. `None` for one or more ids with no foreign key."""
    is_required: bool = False
    """Whether a row that has this reference cannot exist without its target."""


@cache
def list_references(table: SyncedTable) -> list[Reference]:
    return list(_iterate_references(table))


def _iterate_references(table: SyncedTable) -> Iterator[Reference]:
    for column in table.model.__table__.columns:
        if column.primary_key or column.name not in table.row_type.model_fields:
            continue
        value_type = column.type.item_type if isinstance(column.type, ARRAY) else column.type
        if key := next(iter(column.foreign_keys), None):
            yield Reference(column.name, key.column.table.name, key.ondelete == "CASCADE")
        elif isinstance(value_type, Uuid):
            yield Reference(column.name, None)
