"""Loads what an import needs to know about the user's existing rows."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.tables import TABLES_BY_MODEL
from daybranch.db.filters import build_id_filter
from daybranch.formats.batch import ImportBatch
from daybranch.imports.row_ids import Link, RowIds
from daybranch.models.base import Fields, OwnedModel
from daybranch.models.contact import Contact
from daybranch.models.context import Context
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.event import Event
from daybranch.models.import_link import ImportLink
from daybranch.models.sync_index_entry import SyncIndexEntry
from daybranch.models.task import Task

# Loading yields to the event loop after each chunk.
_LOAD_CHUNK_SIZE = 1000


class TaskOutline(NamedTuple):
    parent_id: UUID | None
    context_id: UUID | None
    title: str


class ContactOutline(NamedTuple):
    name: str
    phones: list[str]
    emails: list[str]


@dataclass(frozen=True)
class AccountState:
    """Is empty for a table that the import neither writes nor refers to."""

    task_ids: RowIds
    event_ids: RowIds
    contact_ids: RowIds
    diary_entry_ids: RowIds
    tasks: dict[UUID, TaskOutline]
    contacts: dict[UUID, ContactOutline]
    contexts: list[Context]
    max_task_sort_order: int


async def load_account_state(
    session: AsyncSession, user_id: UUID, batch: ImportBatch, key_namespace: UUID
) -> AccountState:
    async def load_row_ids(model: type[OwnedModel], *, is_needed: bool) -> RowIds:
        ids = RowIds(uuid5(key_namespace, TABLES_BY_MODEL[model].name))
        if is_needed:
            await _fill_row_ids(session, user_id, model, ids)
        return ids

    contexts = await session.scalars(select(Context).filter_by(owner_id=user_id, deleted_at=None))
    max_task_sort_order = await session.scalar(
        select(func.max(Task.sort_order)).where(Task.owner_id == user_id)
    )
    refers_to_tasks = any(event.task_key for event in batch.events)
    refers_to_contacts = any(item.contact_key for item in (*batch.tasks, *batch.events))
    return AccountState(
        task_ids=await load_row_ids(Task, is_needed=bool(batch.tasks) or refers_to_tasks),
        event_ids=await load_row_ids(Event, is_needed=batch.has_calendar_data),
        contact_ids=await load_row_ids(
            Contact, is_needed=bool(batch.contacts) or refers_to_contacts
        ),
        diary_entry_ids=await load_row_ids(DiaryEntry, is_needed=bool(batch.diary_entries)),
        tasks=await _load_task_outlines(session, user_id) if batch.tasks else {},
        contacts=await _load_contact_outlines(session, user_id) if batch.contacts else {},
        contexts=list(contexts),
        max_task_sort_order=max_task_sort_order or 0,
    )


async def load_stored_rows(
    session: AsyncSession, model: type[OwnedModel], row_ids: Iterable[UUID]
) -> dict[UUID, Fields]:
    """Returns every column of each row, by id."""
    unique_ids = list(set(row_ids))
    rows: dict[UUID, Fields] = {}
    for start in range(0, len(unique_ids), _LOAD_CHUNK_SIZE):
        is_in_chunk = build_id_filter(model.id, unique_ids[start : start + _LOAD_CHUNK_SIZE])
        result = await session.execute(select(model.__table__).where(is_in_chunk))
        rows.update((row.id, row._asdict()) for row in result)
    return rows


async def load_series_row_ids(
    session: AsyncSession, user_id: UUID, series_ids: set[UUID]
) -> set[UUID]:
    if not series_ids:
        return set()
    statement = select(Event.id).filter_by(owner_id=user_id, deleted_at=None)
    return set(await session.scalars(statement.where(build_id_filter(Event.series_id, series_ids))))


async def _fill_row_ids(
    session: AsyncSession, user_id: UUID, model: type[OwnedModel], ids: RowIds
) -> None:
    in_table = {"user_id": user_id, "table_name": TABLES_BY_MODEL[model].name}
    live_ids = await session.scalars(select(model.id).filter_by(owner_id=user_id, deleted_at=None))
    ids.live_ids.update(live_ids)
    ids.used_ids.update(await session.scalars(select(SyncIndexEntry.row_id).filter_by(**in_table)))
    links = await session.execute(
        select(ImportLink.key_hash, ImportLink.row_id, ImportLink.linked_at).filter_by(**in_table)
    )
    for key_hash, row_id, linked_at in links:
        if row_id in ids.live_ids:
            ids.links[key_hash] = Link(row_id, linked_at)


async def _load_task_outlines(session: AsyncSession, user_id: UUID) -> dict[UUID, TaskOutline]:
    statement = select(Task.id, Task.parent_id, Task.context_id, Task.title)
    rows = await session.execute(statement.filter_by(owner_id=user_id, deleted_at=None))
    return {row.id: TaskOutline(row.parent_id, row.context_id, row.title) for row in rows}


async def _load_contact_outlines(
    session: AsyncSession, user_id: UUID
) -> dict[UUID, ContactOutline]:
    statement = select(Contact.id, Contact.name, Contact.phones, Contact.emails)
    rows = await session.execute(
        statement.filter_by(owner_id=user_id, deleted_at=None).order_by(Contact.created_at)
    )
    return {row.id: ContactOutline(row.name, row.phones, row.emails) for row in rows}
