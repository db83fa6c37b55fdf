from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import InvalidFieldError
from daybranch.models.base import Fields
from daybranch.models.diary_entry import DiaryEntry, DiarySource
from daybranch.models.message import Message
from daybranch.models.task import Task
from daybranch.schemas.diary import DiaryEntryPayload
from daybranch.sync.rules.base import OwnedTableRules


class DiaryEntryRules(OwnedTableRules[DiaryEntry]):
    model = DiaryEntry
    payload_adapter = TypeAdapter(DiaryEntryPayload)
    required_fields = ("start", "end")
    references = (("task_id", Task),)

    async def validate_edit(self, edit: Edit[DiaryEntry]) -> None:
        start, end = edit.get_value("start"), edit.get_value("end")
        if end < start or (end == start and edit.get_value("source") == DiarySource.MANUAL):
            raise InvalidFieldError("end")

        task_id = edit.fields.get("task_id")
        if task_id is None:
            return
        await self.resolve_reference(edit, "task_id", Task, must_own=False)
        if edit.fields["task_id"] is None:
            edit.fields |= await self._build_unlinked_task_fields(task_id)
        else:
            edit.fields |= {"task_title": None, "unlinked_task_id": None}

    async def _build_unlinked_task_fields(self, task_id: UUID) -> Fields:
        """Returns `task_title` and `unlinked_task_id` for a deleted or inaccessible task."""
        lookup = await self.rows.look_up_row(Task, task_id)
        if lookup.visible_row is not None:
            return {"task_title": lookup.visible_row.title, "unlinked_task_id": task_id}
        # The caller may no longer read the current title. Their messages store an earlier one.
        last_known_title = await self.session.scalar(
            select(Message.subject)
            .filter_by(recipient_id=self.user.id, ref_id=task_id)
            .order_by(Message.created_at.desc())
            .limit(1)
        )
        return {
            "task_title": last_known_title,
            "unlinked_task_id": task_id if lookup.exists else None,
        }
