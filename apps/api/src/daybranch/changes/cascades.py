from datetime import datetime

from sqlalchemy import ColumnElement, delete, select

from daybranch.changes.fields import write_fields
from daybranch.changes.write_context import WriteContext
from daybranch.db.batches import iterate_rows
from daybranch.models.base import Fields, SyncedModel, WritableModel


async def update_matching_rows(
    write: WriteContext,
    model: type[WritableModel],
    condition: ColumnElement[bool],
    fields: Fields,
    updated_at: datetime,
) -> None:
    """Writes `fields` to each matching row, even where they were edited after `updated_at`."""
    async for row in iterate_rows(write.session, select(model).where(condition)):
        write_fields(row, fields, updated_at)


async def mark_matching_rows(
    write: WriteContext, model: type[SyncedModel], condition: ColumnElement[bool]
) -> None:
    write.mark_changed(model, await write.session.scalars(select(model.id).where(condition)))


async def purge_matching_rows(
    write: WriteContext, model: type[SyncedModel], condition: ColumnElement[bool]
) -> None:
    statement = delete(model).where(condition).returning(model.id)
    write.mark_changed(model, await write.session.scalars(statement))
