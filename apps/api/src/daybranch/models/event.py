from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.models.base import NotesModel

SCHEDULE_FIELDS = (
    "start",
    "end",
    "all_day",
    "time_zone",
    "recurrence_rule",
    "moved_days",
    "period_start_date",
    "period_end_date",
    "excluded_occurrence_starts",
)


class Event(NotesModel):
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
    subscription_id: Mapped[UUID | None] = build_reference_column(
        "calendar_subscriptions", on_delete="CASCADE"
    )
    """Makes the event a read-only copy from that subscription's calendar."""
    is_free: Mapped[bool] = mapped_column(default=False, server_default="false")
    """Whether the subscription's calendar marks the event as blocking no time."""
    is_deleted_with_task: Mapped[bool] = mapped_column(default=False, server_default="false")
    """Whether restoring the task restores this block."""
    rule_before_task_deletion: Mapped[str | None]
    """The `recurrence_rule` to which a repeating block returns when its task is restored."""
    location: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    recurrence_rule: Mapped[str | None]
    time_zone: Mapped[str | None]
    excluded_occurrence_starts: Mapped[list[datetime]] = mapped_column(default=list)
    reminder_at: Mapped[datetime | None]
    reminder_minutes_before: Mapped[int | None]
    series_id: Mapped[UUID | None]
    """Shared by every row that came from one repeating event. Not a foreign key."""
    moved_days: Mapped[int] = mapped_column(default=0, server_default="0")
    """The sum of the series' moves in days. Its difference from a base translates a date."""
    split_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    """The rows split from this row, and those split from its parent before this row was."""
    original_date: Mapped[date | None]
    """For a single occurrence split from a series, its date there minus `moved_days`."""
    period_start_date: Mapped[date | None]
    """The first date of the row's period. A merged rule can move `start` to a later date."""
    period_end_date: Mapped[date | None]
    """The last date of the row's period, while a merged end sets an earlier UNTIL."""
    is_past_end: Mapped[bool] = mapped_column(default=False, server_default="false")
    """Whether the series ends before this row begins. Such a row is stored as deleted."""
    requested_deleted_at: Mapped[datetime | None]
    """While `is_past_end`, the value that devices have given to `deleted_at`."""
    alias_of_id: Mapped[UUID | None]
    """The earlier split of the same occurrences, to which changes of this row are applied."""
    alias_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    """The rows whose `alias_of_id` is, or once was, this one."""
