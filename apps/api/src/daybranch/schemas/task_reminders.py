from uuid import UUID

from daybranch.schemas.base import Instant
from daybranch.schemas.rows import OwnedRow, SoftDeletablePayload


class TaskReminderRead(OwnedRow):
    task_id: UUID | None
    reminder_at: Instant


class TaskReminderPayload(SoftDeletablePayload, total=False):
    task_id: UUID | None
    reminder_at: Instant
