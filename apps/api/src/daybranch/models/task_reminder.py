from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from daybranch.db.base import build_reference_column
from daybranch.models.base import OwnedModel


class TaskReminder(OwnedModel):
    """An assignee's private reminder. The reminder on the task row is its owner's."""

    __tablename__ = "task_reminders"

    task_id: Mapped[UUID | None] = build_reference_column("tasks", on_delete="SET NULL")
    reminder_at: Mapped[datetime]
