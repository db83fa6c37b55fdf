from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, exists, literal

from daybranch.db.base import Base


def build_id_filter(
    column: SQLColumnExpression[UUID | None], ids: Iterable[UUID]
) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, but with one array parameter, so `ids` can be of any length."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def build_exists_filter(model: type[Base], *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Returns EXISTS over `model`. Other tables refer to the enclosing queries, at any depth."""
    return exists().where(*conditions).correlate_except(model)
