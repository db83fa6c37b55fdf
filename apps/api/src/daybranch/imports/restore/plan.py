"""Compares an export with the account. A preview and a restore use the same plan."""

import asyncio
from collections.abc import Iterable, Mapping
from copy import deepcopy
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.row_quota import Usage
from daybranch.formats.export_archive import VersionKey
from daybranch.imports.account_limits import find_exceeded_storage_limits, find_exceeded_task_limit
from daybranch.imports.restore.exported_rows import ExportedRows
from daybranch.imports.restore.registry import RESTORED_TABLES
from daybranch.imports.restore.settings import plan_settings
from daybranch.imports.restore.state import RestoreState, VersionContent
from daybranch.imports.restore.tables.base import TableRestore
from daybranch.imports.schemas import ImportCounts, ImportFormat, ImportResult
from daybranch.models.base import Fields
from daybranch.models.user import User
from daybranch.schemas.sync import TableName


@dataclass(frozen=True)
class RestorePlan:
    state: RestoreState
    tables: dict[TableName, TableRestore]
    settings: Fields


async def plan_restore(
    session: AsyncSession,
    user: User,
    export: ExportedRows,
    version_contents: Mapping[VersionKey, VersionContent],
    *,
    now: datetime,
    table_names: Iterable[TableName] = RESTORED_TABLES,
) -> RestorePlan:
    """Writes nothing, and keeps only the ids of the rows in memory."""
    state = RestoreState(user.id, now, export, version_contents, deepcopy(export.warnings))
    tables = {name: RESTORED_TABLES[name](state) for name in table_names}
    for table in tables.values():
        await table.load_account_rows(session)
        await asyncio.to_thread(table.plan_rows)
    return RestorePlan(state, tables, plan_settings(user, export.settings, state.warnings))


async def summarize_plan(session: AsyncSession, user: User, plan: RestorePlan) -> ImportResult:
    state, tables = plan.state, plan.tables
    new_counts = {name: len(table.new_keys) for name, table in tables.items()}
    updated_counts = {name: len(table.updated_keys) for name, table in tables.items()}
    # `ImportCounts` ignores the tables whose rows are no items to a user, such as file links.
    unchanged_counts = ImportCounts.model_validate(
        {name: table.unchanged_count for name, table in tables.items()}
    )
    return ImportResult(
        format=ImportFormat.DAYBRANCH,
        counts=ImportCounts.model_validate(new_counts),
        updated_counts=ImportCounts.model_validate(
            {**updated_counts, "settings": len(plan.settings)}
        ),
        removed_event_count=0,
        duplicate_count=unchanged_counts.total,
        warnings=state.warnings.to_list(),
        exceeded_open_task_limit=await find_exceeded_task_limit(
            session, user, state.opened_task_count, now=state.now
        ),
        exceeded_storage_limits=await find_exceeded_storage_limits(
            session,
            user,
            Usage(sum(new_counts.values()), sum(table.new_text_bytes for table in tables.values())),
            file_bytes=sum(content.size_bytes for content in state.new_versions.values()),
            now=state.now,
        ),
    )
