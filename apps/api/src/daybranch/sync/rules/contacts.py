from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter

from daybranch.changes.cascades import update_matching_rows
from daybranch.changes.edit import Edit
from daybranch.models.contact import Contact
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.event import Event
from daybranch.models.task import Task
from daybranch.schemas.contacts import ContactPayload
from daybranch.sync.rules.base import OwnedTableRules


class ContactRules(OwnedTableRules[Contact]):
    model = Contact
    payload_adapter = TypeAdapter(ContactPayload)
    required_fields = ("name",)

    async def apply_edit(self, edit: Edit[Contact]) -> None:
        if edit.is_deleting:
            await self._detach_dependents(edit.row.id, edit.updated_at)
        await super().apply_edit(edit)

    async def _detach_dependents(self, contact_id: UUID, updated_at: datetime) -> None:
        task_fields = {"contact_id": None, "contact_role": None}
        await update_matching_rows(
            self.write, Task, Task.contact_id == contact_id, task_fields, updated_at
        )
        for model in (Event, DiaryEntry):
            await update_matching_rows(
                self.write, model, model.contact_id == contact_id, {"contact_id": None}, updated_at
            )
