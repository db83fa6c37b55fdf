from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.imports.account_state import stream_results
from daybranch.imports.restore.state import RestoreState
from daybranch.imports.restore.tables.base import TableRestore
from daybranch.models.base import Fields


class TreeRestore(TableRestore):
    """Prevents `parent_id` cycles, which an update can form with rows that the user has moved."""

    def __init__(self, state: RestoreState) -> None:
        super().__init__(state)
        self._parent_ids: dict[UUID, UUID | None] = {}
        """With the ids of the account."""
        self._exported_parent_ids: dict[UUID, UUID | None] = {}
        """The `parent_id` in the export of each written row, by the row's id in the account."""

    async def load_account_rows(self, session: AsyncSession) -> None:
        await super().load_account_rows(session)
        columns = self.model.__table__.columns
        children = select(columns.id, columns.parent_id).where(
            columns.owner_id == self.state.user_id, columns.parent_id.is_not(None)
        )
        async for row_id, parent_id in stream_results(session, children):
            self._parent_ids[row_id] = parent_id

    def plan_rows(self) -> None:
        super().plan_rows()
        for row_id, exported_id in self._exported_parent_ids.items():
            self._parent_ids[row_id] = self.find_id(exported_id)
        self._break_cycles()

    def plan_write(self, row: Fields, row_id: UUID) -> None:
        self._exported_parent_ids[row_id] = row["parent_id"]

    def build_fields(self, row: Fields) -> Fields:
        fields = super().build_fields(row)
        return fields | {"parent_id": self._parent_ids[fields["id"]]}

    def _break_cycles(self) -> None:
        visited_ids: set[UUID] = set()
        for start_id in self._exported_parent_ids:
            path: list[UUID] = []
            row_id: UUID | None = start_id
            while row_id and row_id not in visited_ids:
                visited_ids.add(row_id)
                path.append(row_id)
                row_id = self._parent_ids.get(row_id)
            if row_id in path:
                cycle = path[path.index(row_id) :]
                written_id = next(item for item in cycle if item in self._exported_parent_ids)
                self._parent_ids[written_id] = None
