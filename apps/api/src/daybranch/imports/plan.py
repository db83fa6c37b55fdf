"""Decides what an import writes. A dry run and a real import use the same plan."""

import asyncio
from collections.abc import Iterable
from copy import deepcopy
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.formats.batch import ImportBatch
from daybranch.formats.warning_log import WarningLog
from daybranch.imports.account_state import (
    AccountState,
    load_account_state,
    load_series_row_ids,
    load_stored_rows,
)
from daybranch.imports.contact_plan import plan_contacts
from daybranch.imports.context_plan import ContextPlan
from daybranch.imports.diary_plan import plan_diary_entries
from daybranch.imports.event_plan import (
    find_covered_series_ids,
    find_mentioned_event_ids,
    plan_events,
)
from daybranch.imports.matching import match_items
from daybranch.imports.row_ids import RowIds
from daybranch.imports.table_plan import TablePlan
from daybranch.imports.task_plan import plan_tasks
from daybranch.models.base import OwnedModel
from daybranch.models.contact import Contact
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.event import Event
from daybranch.models.task import Task


@dataclass(frozen=True)
class ImportPlan:
    contexts: ContextPlan
    contacts: TablePlan
    tasks: TablePlan
    events: TablePlan
    diary_entries: TablePlan
    warnings: WarningLog
    """Those of the parsers, and those of the plan."""

    @property
    def tables(self) -> tuple[TablePlan, ...]:
        return self.contacts, self.tasks, self.events, self.diary_entries


async def plan_import(
    session: AsyncSession, user_id: UUID, batch: ImportBatch, *, key_namespace: UUID
) -> ImportPlan:
    """Compares `batch` with the rows that were imported under `key_namespace`. Writes nothing."""
    account = await load_account_state(session, user_id, batch, key_namespace)
    await asyncio.to_thread(match_items, batch, account)
    warnings = deepcopy(batch.warnings)

    async def load_table(
        model: type[OwnedModel], ids: RowIds, extra_ids: Iterable[UUID] = ()
    ) -> TablePlan:
        rows = await load_stored_rows(session, model, [*ids.assigned_ids.values(), *extra_ids])
        return TablePlan(model, ids, rows, warnings)

    mentioned_ids = await asyncio.to_thread(find_mentioned_event_ids, batch, account.event_ids)
    series_ids = await asyncio.to_thread(find_covered_series_ids, batch, account.event_ids)
    mentioned_ids |= await load_series_row_ids(session, user_id, series_ids)
    plan = ImportPlan(
        contexts=ContextPlan(account.contexts),
        contacts=await load_table(Contact, account.contact_ids),
        tasks=await load_table(Task, account.task_ids),
        events=await load_table(Event, account.event_ids, mentioned_ids),
        diary_entries=await load_table(DiaryEntry, account.diary_entry_ids),
        warnings=warnings,
    )
    await asyncio.to_thread(_fill_plan, plan, batch, account)
    return plan


def _fill_plan(plan: ImportPlan, batch: ImportBatch, account: AccountState) -> None:
    # In this order, a row's references are planned before the row itself.
    contexts, contacts, now = plan.contexts, plan.contacts, batch.options.now
    plan_contacts(batch.contacts, contacts)
    plan_tasks(
        batch.tasks, plan.tasks, contexts=contexts, contacts=contacts, account=account, now=now
    )
    plan_events(batch, plan.events, contexts=contexts, contacts=contacts, tasks=plan.tasks)
    plan_diary_entries(batch.diary_entries, plan.diary_entries, contexts=contexts)
