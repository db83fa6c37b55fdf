from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.imports.context_plan import normalize_context_name
from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.state import RestoreState
from daybranch.imports.restore.tables.trees import TreeRestore
from daybranch.models.base import Fields
from daybranch.models.context import Context
from daybranch.schemas.contexts import ContextPayload


class ContextRestore(TreeRestore):
    """Merges a context into one with the same path, which gains the values that it lacks."""

    schema = RowSchema(Context, ContextPayload)

    def __init__(self, state: RestoreState) -> None:
        super().__init__(state)
        self._stored_contexts: list[Context] = []
        self._gained_fields: dict[UUID, Fields] = {}

    async def load_account_rows(self, session: AsyncSession) -> None:
        await super().load_account_rows(session)
        contexts = select(Context).filter_by(owner_id=self.state.user_id, deleted_at=None)
        self._stored_contexts = list(await session.scalars(contexts))

    def plan_rows(self) -> None:
        self._match_by_path()
        super().plan_rows()

    def should_update(self, row: Fields, row_id: UUID) -> bool:
        return bool(self._gained_fields.get(row["id"])) or super().should_update(row, row_id)

    def plan_write(self, row: Fields, row_id: UUID) -> None:
        if row["id"] not in self._gained_fields:
            super().plan_write(row, row_id)

    def build_fields(self, row: Fields) -> Fields:
        if fields := self._gained_fields.get(row["id"]):
            return fields | {"id": self.find_id(row["id"]), "updated_at": self.state.now}
        return super().build_fields(row)

    def _match_by_path(self) -> None:
        # Each pair contains the id of one context in the export and in the account.
        id_pairs: list[tuple[UUID | None, UUID | None]] = [(None, None)]
        new_rows_by_parent: defaultdict[UUID | None, list[Fields]] = defaultdict(list)
        for row in self.state.export.iterate_rows(self.schema):
            if row_id := self.ids.find_stored_id(str(row["id"])):
                id_pairs.append((row["id"], row_id))
            elif not row["deleted_at"]:
                new_rows_by_parent[row["parent_id"]].append(row)

        taken_ids = {row_id for _, row_id in id_pairs}
        contexts = {
            (context.parent_id, normalize_context_name(context.name)): context
            for context in self._stored_contexts
            if context.id not in taken_ids
        }
        while id_pairs:
            exported_id, row_id = id_pairs.pop()
            for row in new_rows_by_parent[exported_id]:
                if context := contexts.pop((row_id, normalize_context_name(row["name"])), None):
                    self._merge_row(row, context)
                    id_pairs.append((row["id"], context.id))

    def _merge_row(self, row: Fields, context: Context) -> None:
        self.matched_ids[str(row["id"])] = context.id
        self.ids.link_key(str(row["id"]), context.id)
        self._gained_fields[row["id"]] = {
            name: row[name]
            for name in row.keys() - context.field_timestamps.keys()
            if row[name] is not None and getattr(context, name) is None
        }
