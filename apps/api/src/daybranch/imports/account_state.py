from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.imports.row_ids import RowIds
from daybranch.models.base import OwnedModel
from daybranch.models.contact import Contact
from daybranch.models.context import Context
from daybranch.models.event import Event
from daybranch.models.sync_index_entry import SyncIndexEntry
from daybranch.models.task import Task
from daybranch.schemas.sync import TableName


@dataclass(frozen=True)
class AccountState:
    """The ids, contexts and sort order of the user's existing rows."""

    task_ids: RowIds
    event_ids: RowIds
    contact_ids: RowIds
    contexts: list[Context]
    max_task_sort_order: int


async def load_account_state(session: AsyncSession, user_id: UUID) -> AccountState:
    contexts = await session.scalars(select(Context).filter_by(owner_id=user_id, deleted_at=None))
    max_task_sort_order = await session.scalar(
        select(func.max(Task.sort_order)).where(Task.owner_id == user_id)
    )
    return AccountState(
        task_ids=await _load_row_ids(session, user_id, Task, TableName.TASKS),
        event_ids=await _load_row_ids(session, user_id, Event, TableName.EVENTS),
        contact_ids=await _load_row_ids(session, user_id, Contact, TableName.CONTACTS),
        contexts=list(contexts),
        max_task_sort_order=max_task_sort_order or 0,
    )


async def _load_row_ids(
    session: AsyncSession, user_id: UUID, model: type[OwnedModel], table_name: TableName
) -> RowIds:
    live_ids = await session.scalars(select(model.id).filter_by(owner_id=user_id, deleted_at=None))
    used_ids = await session.scalars(
        select(SyncIndexEntry.row_id).filter_by(user_id=user_id, table_name=table_name)
    )
    return RowIds(uuid5(user_id, table_name), set(live_ids), set(used_ids))
