"""Loads what an import needs to know about the user's existing rows."""

from collections import defaultdict
from collections.abc import AsyncIterator, Iterable
from dataclasses import dataclass
from typing import NamedTuple, TypeVarTuple
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.tables import TABLES_BY_MODEL
from daybranch.db.filters import build_exists_filter, build_id_filter
from daybranch.formats.batch import ImportBatch
from daybranch.imports.row_ids import Link, RowIds
from daybranch.models.base import Fields, OwnedModel, SyncedModel
from daybranch.models.contact import Contact
from daybranch.models.context import Context
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.event import Event
from daybranch.models.task import Task
from daybranch.models.unsynced.import_link import ImportLink
from daybranch.models.unsynced.sync_index_entry import SyncIndexEntry

# Loading yields to the event loop after each chunk.
_LOAD_CHUNK_SIZE = 1000

Columns = TypeVarTuple("Columns")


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
    task_parent_ids: dict[UUID, UUID | None]
    """The parent of each subtask."""
    context_ids_by_task_title: dict[str, set[UUID | None]]
    contacts: dict[UUID, ContactOutline]
    contexts: list[Context]
    max_task_sort_order: int


async def load_account_state(
    session: AsyncSession, user_id: UUID, batch: ImportBatch, key_namespace: UUID
) -> AccountState:
    async def load_row_ids(model: type[OwnedModel], *, is_needed: bool) -> RowIds:
        ids = RowIds(uuid5(key_namespace, TABLES_BY_MODEL[model].name))
        if is_needed:
            is_live = (model.owner_id == user_id) & model.deleted_at.is_(None)
            await fill_row_ids(session, user_id, model, ids, is_live)
        return ids

    contexts = await session.scalars(select(Context).filter_by(owner_id=user_id, deleted_at=None))
    max_task_sort_order = await session.scalar(
        select(func.max(Task.sort_order)).where(Task.owner_id == user_id)
    )
    refers_to_tasks = any(event.task_key for event in batch.events)
    refers_to_contacts = any(item.contact_key for item in (*batch.tasks, *batch.events))
    has_list_keys = any(task.build_key_in_list for task in batch.tasks)
    return AccountState(
        task_ids=await load_row_ids(Task, is_needed=bool(batch.tasks) or refers_to_tasks),
        event_ids=await load_row_ids(Event, is_needed=batch.has_calendar_data),
        contact_ids=await load_row_ids(
            Contact, is_needed=bool(batch.contacts) or refers_to_contacts
        ),
        diary_entry_ids=await load_row_ids(DiaryEntry, is_needed=bool(batch.diary_entries)),
        task_parent_ids=await _load_parent_ids(session, user_id) if batch.tasks else {},
        context_ids_by_task_title=await _load_context_ids(session, user_id)
        if has_list_keys
        else {},
        contacts=await _load_contact_outlines(session, user_id) if batch.contacts else {},
        contexts=list(contexts),
        max_task_sort_order=max_task_sort_order or 0,
    )


async def load_stored_rows(
    session: AsyncSession, model: type[SyncedModel], row_ids: Iterable[UUID]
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


async def stream_results(
    session: AsyncSession, statement: Select[*Columns]
) -> AsyncIterator[Row[*Columns]]:
    result = await session.stream(statement.execution_options(yield_per=_LOAD_CHUNK_SIZE))
    async for rows in result.partitions():
        for row in rows:
            yield row


async def fill_row_ids(
    session: AsyncSession,
    user_id: UUID,
    model: type[SyncedModel],
    ids: RowIds,
    live_filter: ColumnElement[bool],
) -> None:
    """`live_filter` selects the rows of `user_id` that an item can be matched to."""
    live_rows = select(model.id).where(live_filter)
    ids.live_ids = {row_id async for (row_id,) in stream_results(session, live_rows)}

    in_table = {"user_id": user_id, "table_name": TABLES_BY_MODEL[model].name}
    is_live = build_exists_filter(model, model.id == SyncIndexEntry.row_id, live_filter)
    other_rows = select(SyncIndexEntry.row_id).filter_by(**in_table).where(~is_live)
    ids.reserved_ids = {row_id async for (row_id,) in stream_results(session, other_rows)}

    links = select(ImportLink.key_hash, ImportLink.row_id, ImportLink.linked_at)
    async for key_hash, row_id, linked_at in stream_results(session, links.filter_by(**in_table)):
        if row_id in ids.live_ids:
            ids.links[key_hash] = Link(row_id, linked_at)


async def _load_parent_ids(session: AsyncSession, user_id: UUID) -> dict[UUID, UUID | None]:
    tasks = select(Task.id, Task.parent_id).filter_by(owner_id=user_id, deleted_at=None)
    subtasks = stream_results(session, tasks.where(Task.parent_id.is_not(None)))
    return {task_id: parent_id async for task_id, parent_id in subtasks}


async def _load_context_ids(session: AsyncSession, user_id: UUID) -> dict[str, set[UUID | None]]:
    tasks = select(Task.title, Task.context_id).filter_by(owner_id=user_id, deleted_at=None)
    context_ids_by_title = defaultdict(set)
    async for title, context_id in stream_results(session, tasks):
        context_ids_by_title[title].add(context_id)
    return context_ids_by_title


async def _load_contact_outlines(
    session: AsyncSession, user_id: UUID
) -> dict[UUID, ContactOutline]:
    contacts = (
        select(Contact.id, Contact.name, Contact.phones, Contact.emails)
        .filter_by(owner_id=user_id, deleted_at=None)
        .order_by(Contact.created_at)
    )
    return {
        contact_id: ContactOutline(name, phones, emails)
        async for contact_id, name, phones, emails in stream_results(session, contacts)
    }
