"""Writes an `ImportPlan` that was made inside the same write."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from daybranch.changes.cascades import update_matching_rows
from daybranch.changes.row_quota import estimate_added_bytes
from daybranch.changes.tables import TABLES_BY_MODEL
from daybranch.changes.write_context import WriteContext
from daybranch.db.batches import iterate_batches
from daybranch.db.filters import build_exists_filter, build_id_filter
from daybranch.imports.plan import ImportPlan
from daybranch.imports.row_ids import RowIds
from daybranch.models.base import Fields, OwnedModel, SyncedModel
from daybranch.models.context import Context
from daybranch.models.unsynced.import_link import ImportLink
from daybranch.tasks.blocks import update_block_titles


async def write_plan(write: WriteContext, plan: ImportPlan) -> None:
    await insert_rows(write, Context, plan.contexts.rows)
    for table in plan.tables:
        await insert_rows(write, table.model, list(table.new_rows.values()))
        await update_rows(write, table.model, table.changes, table.stored_rows)
        if table.removed_ids:
            is_removed = build_id_filter(table.model.id, table.removed_ids)
            deletion = {"deleted_at": write.now}
            await update_matching_rows(write, table.model, is_removed, deletion, write.now)
        await store_links(write, table.model, table.ids)
    await update_block_titles(write)


async def insert_rows(write: WriteContext, model: type[OwnedModel], rows: list[Fields]) -> None:
    async for chunk in iterate_batches(write.session, rows):
        await write.insert_many(model, (row | {"owner_id": write.user.id} for row in chunk))


async def update_rows(
    write: WriteContext,
    model: type[OwnedModel],
    changes: dict[UUID, Fields],
    stored_rows: dict[UUID, Fields],
) -> None:
    """Leaves `field_timestamps` as it is, for the reasons given in `table_plan`."""
    updates: list[Fields] = []
    added_bytes = 0
    for row_id, fields in changes.items():
        added_bytes += estimate_added_bytes(model, stored_rows[row_id], fields)
        updated_at = max(write.now, stored_rows[row_id]["updated_at"])
        updates.append({**fields, "id": row_id, "updated_at": updated_at})
    await write.row_quota.reserve_space(row_count=0, text_bytes=added_bytes)
    # SQLAlchemy sends consecutive updates of the same columns as one statement.
    updates.sort(key=sorted)
    async for chunk in iterate_batches(write.session, updates):
        await write.session.execute(update(model), chunk)
        write.mark_changed(model, (fields["id"] for fields in chunk))


async def _delete_purged_links(write: WriteContext, model: type[SyncedModel]) -> None:
    await write.session.execute(
        delete(ImportLink)
        .filter_by(user_id=write.user.id, table_name=TABLES_BY_MODEL[model].name)
        .where(~build_exists_filter(model, model.id == ImportLink.row_id))
    )


async def store_links(write: WriteContext, model: type[SyncedModel], ids: RowIds) -> None:
    links = ids.new_links
    if not links:
        return
    await _delete_purged_links(write, model)
    values = select(
        literal(write.user.id),
        literal(TABLES_BY_MODEL[model].name.value),
        func.unnest(literal(list(links.keys()), ARRAY(Uuid))),
        func.unnest(literal(list(links.values()), ARRAY(Uuid))),
        literal(write.now, ImportLink.linked_at.type),
    )
    column_names = ["user_id", "table_name", "key_hash", "row_id", "linked_at"]
    statement = insert(ImportLink).from_select(column_names, values)
    await write.session.execute(
        statement.on_conflict_do_update(
            index_elements=ImportLink.__table__.primary_key,
            set_={"row_id": statement.excluded.row_id, "linked_at": write.now},
        )
    )
