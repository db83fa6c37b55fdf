from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.models.base import OwnedModel


class DiarySource(StrEnum):
    MANUAL = auto()
    AUTO_COMPLETE = auto()
    AUTO_PROGRESS = auto()


class DiaryEntry(OwnedModel):
    __tablename__ = "diary_entries"

    task_id: Mapped[UUID | None] = build_reference_column("tasks", on_delete="SET NULL")
    task_title: Mapped[str | None]
    """The title that the task had when it was deleted or the entry's owner lost access to it."""
    unlinked_task_id: Mapped[UUID | None] = build_reference_column("tasks", on_delete="SET NULL")
    """The task to link again if it is restored or access to it returns."""
    start: Mapped[datetime]
    end: Mapped[datetime]
    note: Mapped[str] = mapped_column(default="")
    rating: Mapped[int | None]
    source: Mapped[DiarySource] = mapped_column(default=DiarySource.MANUAL)
    progress_from: Mapped[int | None]
    progress_to: Mapped[int | None]
