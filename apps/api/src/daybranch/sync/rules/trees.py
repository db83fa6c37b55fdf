from collections.abc import Collection, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import ChangeRejectedError
from daybranch.db.filters import build_id_filter
from daybranch.models.context import Context
from daybranch.models.task import Task
from daybranch.schemas.sync import RejectionReason
from daybranch.sync.rules.base import OwnedTableRules, RowPayload

TreeModelT = TypeVar("TreeModelT", Task, Context)


class TreeRules(OwnedTableRules[TreeModelT]):
    """Prevents `parent_id` cycles, and non-deleted rows under deleted parents."""

    async def prepare_batch(self, payloads: Sequence[RowPayload]) -> None:
        await super().prepare_batch(payloads)
        new_parent_ids = set()
        for row_id, fields in payloads:
            row = (await self.rows.look_up_row(self.model, row_id)).visible_row
            if row is not None and fields.get("parent_id") not in (None, row.parent_id):
                new_parent_ids.add(fields["parent_id"])
        if new_parent_ids:
            await self._load_paths_to_root(new_parent_ids)

    async def validate_parent(self, edit: Edit[TreeModelT]) -> None:
        if edit.fields.get("parent_id") == edit.row.id:
            raise ChangeRejectedError(RejectionReason.PARENT_CYCLE)
        await self.resolve_reference(edit, "parent_id", self.model)
        parent_id = edit.get_value("parent_id")
        if parent_id is None or edit.is_new:
            return
        if edit.is_changing("parent_id") and await self._is_descendant(parent_id, edit.row.id):
            raise ChangeRejectedError(RejectionReason.PARENT_CYCLE)
        if edit.is_restoring:
            parent = (await self.rows.look_up_row(self.model, parent_id)).visible_row
            if parent is None or parent.deleted_at is not None:
                edit.fields["parent_id"] = None

    async def _is_descendant(self, row_id: UUID, ancestor_id: UUID) -> bool:
        """Follows `parent_id` through cached rows, which include the batch's unflushed moves."""
        current_id: UUID | None = row_id
        path_ids = set()
        while current_id is not None and current_id not in path_ids:
            path_ids.add(current_id)
            if not self.rows.is_loaded(self.model, current_id):
                await self._load_paths_to_root([current_id])
            row = (await self.rows.look_up_row(self.model, current_id)).visible_row
            current_id = row.parent_id if row else None
        return ancestor_id in path_ids

    async def _load_paths_to_root(self, row_ids: Collection[UUID]) -> None:
        model = self.model
        path = select(model.id).where(build_id_filter(model.id, row_ids)).cte(recursive=True)
        parent_id = select(model.parent_id).where(model.id == path.c.id).correlate(path)
        # A subquery forces an index lookup at each level, which a join does not.
        path = path.union(select(parent_id.scalar_subquery()).select_from(path))
        path_ids = await self.session.scalars(
            select(path.c.id).where(path.c.id.is_not(None)).execution_options(autoflush=False)
        )
        await self.rows.load_rows(model, path_ids)
