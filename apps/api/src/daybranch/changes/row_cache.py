from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, any_, bindparam, select

from daybranch.changes.tables import TABLES_BY_MODEL
from daybranch.changes.write_context import WriteContext
from daybranch.models.base import SyncedModel
from daybranch.models.unsynced.sync_index_entry import SyncIndexEntry

ModelT = TypeVar("ModelT", bound=SyncedModel)

_ROW_IDS = bindparam("row_ids", type_=ARRAY(Uuid))
# Filtering by user in SQL would let the planner scan all entries of that user.
_INDEX_ENTRIES = select(SyncIndexEntry.row_id, SyncIndexEntry.user_id).where(
    SyncIndexEntry.row_id == any_(_ROW_IDS), SyncIndexEntry.table_name == bindparam("table_name")
)


@dataclass
class RowLookup(Generic[ModelT]):
    visible_row: ModelT | None = None
    exists: bool = False
    was_visible: bool = False
    """Whether the row is or was visible to the caller. Remains true after the row is purged."""


class RowCache:
    """The rows that a batch edits or refers to, each loaded once.

    A row stays visible for the whole batch, even after a change in it declines the row's task.
    """

    def __init__(self, write: WriteContext) -> None:
        self._session = write.session
        self._user_id = write.user.id
        self._lookups: dict[tuple[type[SyncedModel], UUID], RowLookup[Any]] = {}

    async def look_up_row(self, model: type[ModelT], row_id: UUID) -> RowLookup[ModelT]:
        if not self.is_loaded(model, row_id):
            await self.load_rows(model, [row_id])
        return self._lookups[model, row_id]

    def is_loaded(self, model: type[SyncedModel], row_id: UUID) -> bool:
        return (model, row_id) in self._lookups

    def add_row(self, row: SyncedModel) -> None:
        self._session.add(row)
        self._lookups[type(row), row.id] = RowLookup(row, exists=True, was_visible=True)

    async def load_rows(self, model: type[SyncedModel], row_ids: Iterable[UUID]) -> None:
        lookups: dict[UUID, RowLookup[SyncedModel]] = {
            row_id: RowLookup() for row_id in row_ids if not self.is_loaded(model, row_id)
        }
        if not lookups:
            return
        rows = await self._session.execute(
            _select_rows_with_visibility(model),
            {"row_ids": list(lookups), "viewer_id": self._user_id},
        )
        for row, is_visible in rows:
            lookups[row.id] = RowLookup(
                row if is_visible else None, exists=True, was_visible=is_visible
            )
        if invisible_ids := [
            row_id for row_id, lookup in lookups.items() if not lookup.was_visible
        ]:
            for row_id in await self._find_indexed_ids(model, invisible_ids):
                lookups[row_id].was_visible = True
        self._lookups.update({(model, row_id): lookup for row_id, lookup in lookups.items()})

    async def _find_indexed_ids(self, model: type[SyncedModel], row_ids: list[UUID]) -> list[UUID]:
        parameters = {"row_ids": row_ids, "table_name": TABLES_BY_MODEL[model].name.value}
        connection = await self._session.connection()
        entries = await connection.execute(_INDEX_ENTRIES, parameters)
        return [row_id for row_id, user_id in entries if user_id == self._user_id]


@cache
def _select_rows_with_visibility(model: type[SyncedModel]) -> Executable:
    return (
        select(model, model.build_visibility_check(bindparam("viewer_id", type_=Uuid)))
        .where(model.id == any_(_ROW_IDS))
        .execution_options(autoflush=False)
    )
