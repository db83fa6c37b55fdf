from pydantic import TypeAdapter

from daybranch.changes.edit import Edit
from daybranch.models.task import Task
from daybranch.models.task_reminder import TaskReminder
from daybranch.schemas.task_reminders import TaskReminderPayload
from daybranch.sync.rules.base import OwnedTableRules


class TaskReminderRules(OwnedTableRules[TaskReminder]):
    model = TaskReminder
    payload_adapter = TypeAdapter(TaskReminderPayload)
    required_fields = ("task_id", "reminder_at")
    references = (("task_id", Task),)

    async def validate_edit(self, edit: Edit[TaskReminder]) -> None:
        await self.resolve_reference(edit, "task_id", Task, must_own=False)
