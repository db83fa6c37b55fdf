from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Integer
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.models.base import ViewerId, WritableModel


class Tier(StrEnum):
    FREE = auto()
    TRIAL = auto()
    PREMIUM = auto()


class TimeFormat(StrEnum):
    TWELVE_HOUR = "12h"
    TWENTY_FOUR_HOUR = "24h"


class Theme(StrEnum):
    SYSTEM = auto()
    LIGHT = auto()
    DARK = auto()


class User(WritableModel):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    """Trimmed and in lower case."""
    email_confirmed: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str]
    display_name: Mapped[str]

    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    """The tier last granted, which may have expired. Read it through `get_effective_tier`."""
    trial_ends_at: Mapped[datetime | None]
    premium_until: Mapped[datetime | None]

    time_zone: Mapped[str] = mapped_column(default="UTC")
    locale: Mapped[str] = mapped_column(default="en")
    first_day_of_week: Mapped[int] = mapped_column(default=1)
    """0 is Sunday."""
    time_format: Mapped[TimeFormat] = mapped_column(default=TimeFormat.TWENTY_FOUR_HOUR)
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    notify_assignments: Mapped[bool] = mapped_column(default=True)
    notify_comments: Mapped[bool] = mapped_column(default=True)
    notify_team: Mapped[bool] = mapped_column(default=True)
    notify_reminders: Mapped[bool] = mapped_column(default=True)
    notify_by_email: Mapped[bool] = mapped_column(default=True)
    default_reminder_minutes: Mapped[int | None]
    workday_start_minute: Mapped[int] = mapped_column(default=9 * 60)
    workday_end_minute: Mapped[int] = mapped_column(default=18 * 60)
    working_days: Mapped[list[int]] = mapped_column(
        ARRAY(Integer), default=lambda: [1, 2, 3, 4, 5], server_default="{1,2,3,4,5}"
    )
    """0 is Sunday."""
    estimate_on_completion: Mapped[bool] = mapped_column(default=True)
    currency: Mapped[str | None]
    """The ISO 4217 code of all hourly rates. Null until the user sets the first rate."""

    timer_task_id: Mapped[UUID | None] = build_reference_column(
        "tasks", on_delete="SET NULL", use_alter=True
    )
    timer_source_entry_id: Mapped[UUID | None]
    """The entry that the current run continues. It may be purged, so this is no foreign key."""
    timer_started_at: Mapped[datetime | None]
    timer_stop_logged_at: Mapped[datetime | None]
    """The `updated_at` of a stop whose entry has arrived and whose change to this row has not."""

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return cls.id == user_id
