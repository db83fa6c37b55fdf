from typing import TypeVar
from uuid import UUID

from sqlalchemy import Uuid, exists, literal, select

from daybranch.contexts.models import Context
from daybranch.sync.rejections import ChangeRejectedError
from daybranch.sync.rules import Edit, OwnedTableRules
from daybranch.sync.schemas import RejectionReason
from daybranch.tasks.models import Task

TreeModelT = TypeVar("TreeModelT", Task, Context)


class TreeRules(OwnedTableRules[TreeModelT]):
    """Keeps a table with a `parent_id` free of cycles and of live rows under deleted parents."""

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
            parent = (await self.rows.look_up(self.model, parent_id)).visible_row
            if parent is None or parent.deleted_at is not None:
                edit.fields["parent_id"] = None

    async def _is_descendant(self, row_id: UUID, ancestor_id: UUID) -> bool:
        path = select(literal(row_id, Uuid).label("id")).cte(recursive=True)
        parent_id = select(self.model.parent_id).where(self.model.id == path.c.id).correlate(path)
        # A subquery forces an index lookup at each level, which a join does not.
        path = path.union(select(parent_id.scalar_subquery()).select_from(path))
        return bool(await self.session.scalar(select(exists().where(path.c.id == ancestor_id))))
