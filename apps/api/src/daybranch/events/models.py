from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.database import build_reference_column
from daybranch.sync.models import OwnedModel


class Event(OwnedModel):
    __tablename__ = "events"

    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    all_day: Mapped[bool] = mapped_column(default=False)
    """An all-day event runs from a UTC midnight to an exclusive UTC midnight."""
    context_id: Mapped[UUID | None] = build_reference_column("contexts", on_delete="SET NULL")
    contact_id: Mapped[UUID | None] = build_reference_column("contacts", on_delete="SET NULL")
    task_id: Mapped[UUID | None] = build_reference_column("tasks", on_delete="SET NULL")
    """Makes the event a personal time block for that task."""
    location: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    recurrence_rule: Mapped[str | None]
    time_zone: Mapped[str | None]
    excluded_occurrence_starts: Mapped[list[datetime]] = mapped_column(default=list)
    reminder_at: Mapped[datetime | None]
    reminder_minutes_before: Mapped[int | None]
