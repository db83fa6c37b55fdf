from dataclasses import asdict
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StrictBool, StrictInt, StringConstraints

from daybranch.core.units import MINUTES_PER_DAY
from daybranch.models.user import Theme, Tier, TimeFormat, User
from daybranch.schemas.base import STORED_ROW_CONTEXT, Instant, ShortName, TimeZoneName
from daybranch.schemas.limits import get_effective_tier, get_limits
from daybranch.schemas.rows import DurationMinutes, Payload, WritableRow

Locale = Annotated[
    str, StringConstraints(max_length=64, pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$")
]
"""A BCP 47 language tag."""
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
"""An ISO 4217 code."""
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
DayOfWeek = Annotated[StrictInt, Field(ge=0, le=6)]
DaysOfWeek = Annotated[list[DayOfWeek], Field(min_length=1, max_length=7)]
MinuteOfDay = Annotated[StrictInt, Field(ge=0, le=MINUTES_PER_DAY)]


class UserRead(WritableRow):
    email: str
    email_confirmed: bool
    display_name: str
    tier: Tier
    trial_ends_at: Instant | None
    premium_until: Instant | None
    time_zone: str
    locale: str
    first_day_of_week: int
    time_format: TimeFormat
    theme: Theme
    notify_assignments: bool
    notify_comments: bool
    notify_team: bool
    notify_reminders: bool
    notify_by_email: bool
    default_reminder_minutes: int | None
    workday_start_minute: int
    workday_end_minute: int
    working_days: list[int]
    estimate_on_completion: bool
    currency: str | None
    timer_task_id: UUID | None
    timer_source_entry_id: UUID | None
    timer_started_at: Instant | None
    open_task_limit: int | None
    storage_limit_bytes: int
    max_file_bytes: int
    row_limit: int
    text_limit_bytes: int
    max_export_bytes: int


class UserPayload(Payload, total=False):
    display_name: ShortName
    time_zone: TimeZoneName
    locale: Locale
    first_day_of_week: DayOfWeek
    time_format: TimeFormat
    theme: Theme
    notify_assignments: StrictBool
    notify_comments: StrictBool
    notify_team: StrictBool
    notify_reminders: StrictBool
    notify_by_email: StrictBool
    default_reminder_minutes: DurationMinutes | None
    workday_start_minute: MinuteOfDay
    workday_end_minute: MinuteOfDay
    working_days: DaysOfWeek
    estimate_on_completion: StrictBool
    currency: CurrencyCode | None
    timer_task_id: UUID | None
    timer_source_entry_id: UUID | None
    timer_started_at: Instant | None


def build_user_row(user: User, *, now: datetime) -> UserRead:
    """Returns the row of `user` with the tier and the limits that apply at `now`."""
    computed = {"tier": get_effective_tier(user, now=now), **asdict(get_limits(user, now=now))}
    stored = {name: getattr(user, name) for name in UserRead.model_fields.keys() - computed.keys()}
    return UserRead.model_validate(stored | computed, context=STORED_ROW_CONTEXT)
