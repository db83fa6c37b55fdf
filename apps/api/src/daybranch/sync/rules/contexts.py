from datetime import datetime

from pydantic import TypeAdapter

from daybranch.changes.cascades import update_matching_rows
from daybranch.changes.edit import Edit
from daybranch.models.calendar_subscription import CalendarSubscription
from daybranch.models.context import Context
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.event import Event
from daybranch.models.task import Task
from daybranch.schemas.contexts import ContextPayload
from daybranch.sync.rules.trees import TreeRules


class ContextRules(TreeRules[Context]):
    model = Context
    payload_adapter = TypeAdapter(ContextPayload)
    required_fields = ("name",)
    references = (("parent_id", Context),)

    async def validate_edit(self, edit: Edit[Context]) -> None:
        await self.validate_parent(edit)
        parent_id = edit.fields.get("parent_id")
        if edit.is_new and parent_id is not None and "color" not in edit.fields:
            edit.fields["color"] = (await self.session.get_one(Context, parent_id)).color

    async def apply_edit(self, edit: Edit[Context]) -> None:
        is_deleting = edit.is_deleting
        await super().apply_edit(edit)
        if is_deleting:
            await self._detach_dependents(edit.row, edit.updated_at)

    async def _detach_dependents(self, context: Context, updated_at: datetime) -> None:
        is_child = Context.parent_id == context.id
        await update_matching_rows(
            self.write, Context, is_child, {"parent_id": context.parent_id}, updated_at
        )
        for model in (Task, Event, DiaryEntry, CalendarSubscription):
            is_in_context = model.context_id == context.id
            await update_matching_rows(
                self.write, model, is_in_context, {"context_id": None}, updated_at
            )
