from collections import defaultdict
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.imports.account_state import load_stored_rows
from daybranch.imports.context_plan import normalize_context_name
from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.state import RestoreState
from daybranch.imports.restore.tables.trees import TreeRestore
from daybranch.models.base import Fields
from daybranch.models.client import DEFAULT_STATEMENT_OPTIONS
from daybranch.models.context import Context
from daybranch.schemas.contexts import ContextPayload


class ContextRestore(TreeRestore):
    """Merges a context into one with the same path, which gains the values that it lacks."""

    schema = RowSchema(Context, ContextPayload)
    unset_values = DEFAULT_STATEMENT_OPTIONS

    def __init__(self, state: RestoreState) -> None:
        super().__init__(state)
        self._stored_contexts: dict[UUID, Fields] = {}

    async def load_account_rows(self, session: AsyncSession) -> None:
        await super().load_account_rows(session)
        self._stored_contexts = await load_stored_rows(session, Context, self.ids.live_ids)

    def plan_rows(self) -> None:
        self._match_by_path()
        super().plan_rows()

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
            (context["parent_id"], normalize_context_name(context["name"])): context
            for context_id, context in self._stored_contexts.items()
            if context_id not in taken_ids
        }
        while id_pairs:
            exported_id, row_id = id_pairs.pop()
            for row in new_rows_by_parent[exported_id]:
                if context := contexts.pop((row_id, normalize_context_name(row["name"])), None):
                    self.merge_row(row, context, merged_fields={})
                    id_pairs.append((row["id"], context["id"]))
