"""Writes a `RestorePlan` that was made inside the same write."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from itertools import islice

from sqlalchemy import update

from daybranch.changes.row_quota import estimate_added_bytes
from daybranch.changes.write_context import WriteContext
from daybranch.db.batches import BATCH_SIZE
from daybranch.files.cleanup import claim_storage_path
from daybranch.imports.account_state import load_stored_rows
from daybranch.imports.plan_writer import store_links
from daybranch.imports.restore.plan import RestorePlan
from daybranch.imports.restore.progress import Progress
from daybranch.models.base import Fields, SyncedModel
from daybranch.models.unsynced.restore import RestoreStatus
from daybranch.tasks.blocks import update_block_titles


async def write_restore_plan(write: WriteContext, plan: RestorePlan, progress: Progress) -> None:
    tables = plan.tables.values()
    row_count = sum(len(table.new_keys) + len(table.updated_keys) for table in tables)
    progress.start_step(RestoreStatus.WRITING_ROWS, row_count)
    for table in tables:
        async for rows in _read_batches(table.iterate_written_rows(table.new_keys), progress):
            await write.insert_many(table.model, rows)
        async for rows in _read_batches(table.iterate_written_rows(table.updated_keys), progress):
            await _replace_rows(write, table.model, rows)
        await store_links(write, table.model, table.ids)
    await update_block_titles(write)
    for content in plan.state.new_versions.values():
        await claim_storage_path(write.session, content.storage_path)
    if plan.settings:
        write.update_row(write.user, plan.settings)


async def _read_batches(rows: Iterator[Fields], progress: Progress) -> AsyncIterator[list[Fields]]:
    while batch := await asyncio.to_thread(lambda: list(islice(rows, BATCH_SIZE))):
        yield batch
        progress.completed_count += len(batch)


async def _replace_rows(write: WriteContext, model: type[SyncedModel], rows: list[Fields]) -> None:
    """Keeps the exported `updated_at`, with which a later export is compared."""
    stored_rows = await load_stored_rows(write.session, model, (row["id"] for row in rows))
    added_bytes = sum(estimate_added_bytes(model, stored_rows[row["id"]], row) for row in rows)
    await write.row_quota.reserve_space(row_count=0, text_bytes=added_bytes)
    await write.session.execute(update(model), rows)
    write.mark_changed(model, stored_rows)
