from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.models.base import Fields, NotesModel, ViewerId

LOWEST_PRIORITY = 4


class TaskStatus(StrEnum):
    OPEN = auto()
    ASSIGNED = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    DONE = auto()


class ContactRole(StrEnum):
    FOR_THEM = auto()
    BY_THEM = auto()


class RepeatFrom(StrEnum):
    DATE = auto()
    COMPLETION = auto()


class Task(NotesModel):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(
            "ix_tasks_open_owner_id",
            "owner_id",
            postgresql_where="completed_at IS NULL AND deleted_at IS NULL",
        ),
    )
    private_fields: ClassVar[Fields] = {
        "scheduled_start": None,
        "scheduled_end": None,
        "reminder_at": None,
        "reminder_minutes_before": None,
        "defer_until_date": None,
        "is_someday": False,
        "repeat_anchor": None,
        "recent_occurrences": [],
        "conflicting_notes": [],
    }

    assignee_id: Mapped[UUID | None] = build_reference_column("users", on_delete="SET NULL")
    parent_id: Mapped[UUID | None] = build_reference_column("tasks", on_delete="SET NULL")
    context_id: Mapped[UUID | None] = build_reference_column("contexts", on_delete="SET NULL")
    contact_id: Mapped[UUID | None] = build_reference_column("contacts", on_delete="SET NULL")
    contact_role: Mapped[ContactRole | None]
    title: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    priority: Mapped[int] = mapped_column(default=LOWEST_PRIORITY)
    due_date: Mapped[date | None]
    scheduled_start: Mapped[datetime | None]
    scheduled_end: Mapped[datetime | None]
    percent_done: Mapped[int] = mapped_column(default=0)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    sort_order: Mapped[int] = mapped_column(BigInteger, default=0)
    completed_at: Mapped[datetime | None]
    """Set exactly when `status` is done."""
    is_completed_by_assignee: Mapped[bool] = mapped_column(default=False, server_default="false")
    declined_at: Mapped[datetime | None]
    """The time of the latest decline. A comment that was sent with it is its reason."""
    assignment_end_times: Mapped[dict[str, int]] = mapped_column(
        JSONB, default=dict, server_default="{}"
    )
    """By user id, the Unix time in ms at which that user's latest assignment ended."""
    was_unanswered: Mapped[bool] = mapped_column(default=False, server_default="false")
    """Whether the owner completed the task before its assignee had accepted it."""
    recurrence_rule: Mapped[str | None]
    repeat_from: Mapped[RepeatFrom] = mapped_column(default=RepeatFrom.DATE)
    repeat_anchor: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    """The JSON of a `RepeatAnchor`. Null while the task's own dates are those of its series."""
    recent_occurrences: Mapped[list[dict[str, Any]]] = mapped_column(
        JSONB, default=list, server_default="[]"
    )
    """The JSON of each `PastOccurrence`, oldest first."""
    time_zone: Mapped[str | None]
    defer_until_date: Mapped[date | None]
    is_someday: Mapped[bool] = mapped_column(default=False)
    estimated_minutes: Mapped[int | None]
    reminder_at: Mapped[datetime | None]
    reminder_minutes_before: Mapped[int | None]

    @property
    def active_assignee_id(self) -> UUID | None:
        """The assignee, unless they have declined the task, which ends their access to it."""
        return None if self.status == TaskStatus.DECLINED else self.assignee_id

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        is_active_assignee = (cls.assignee_id == user_id) & (cls.status != TaskStatus.DECLINED)
        return (cls.owner_id == user_id) | is_active_assignee
