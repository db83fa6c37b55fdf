from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.models.base import NotesModel


class DiarySource(StrEnum):
    MANUAL = auto()
    AUTO_COMPLETE = auto()
    AUTO_PROGRESS = auto()


class DiaryEntry(NotesModel):
    __tablename__ = "diary_entries"
    __table_args__ = (Index(None, "owner_id", "timer_started_at"),)
    notes_field = "note"

    task_id: Mapped[UUID | None] = build_reference_column("tasks", on_delete="SET NULL")
    task_title: Mapped[str | None]
    """The title that the task had when it was deleted or the entry's owner lost access to it."""
    assigner_id: Mapped[UUID | None]
    """The owner of that task, if it was another user's."""
    unlinked_task_id: Mapped[UUID | None] = build_reference_column("tasks", on_delete="SET NULL")
    """The task to link again if it is restored or access to it returns."""
    context_id: Mapped[UUID | None] = build_reference_column("contexts", on_delete="SET NULL")
    """Null if the entry counts under its task's context. `contact_id` works the same way."""
    contact_id: Mapped[UUID | None] = build_reference_column("contacts", on_delete="SET NULL")
    copied_field_names: Mapped[list[str]] = mapped_column(default=list)
    """Those of `context_id` and `contact_id` that were copied from the deleted task."""
    start: Mapped[datetime]
    end: Mapped[datetime]
    is_estimated: Mapped[bool] = mapped_column(default=False)
    """Whether the duration is a guess that the user has neither confirmed nor corrected."""
    is_shareable: Mapped[bool] = mapped_column(default=True, server_default="false")
    """False for an entry that release 1.0.0 stored, when all logged time was private."""
    timer_started_at: Mapped[datetime | None]
    """The start of the timer run that the entry logs. Unlike `start`, it is never edited."""
    note: Mapped[str] = mapped_column(default="")
    rating: Mapped[int | None]
    source: Mapped[DiarySource] = mapped_column(default=DiarySource.MANUAL)
    progress_from: Mapped[int | None]
    progress_to: Mapped[int | None]
