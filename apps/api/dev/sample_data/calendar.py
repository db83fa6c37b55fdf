from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import count
from zoneinfo import ZoneInfo

SATURDAY = 5


@dataclass(frozen=True)
class SampleCalendar:
    """Resolves `day_offset`, a number of days from today, and wall-clock times such as `09:30`."""

    now: datetime
    time_zone: str

    @property
    def overbooked_day_offset(self) -> int:
        """The first day from 5 days ahead that is not on a weekend."""
        return next(offset for offset in count(5) if self.get_date(offset).weekday() < SATURDAY)

    def get_date(self, day_offset: int) -> date:
        return self.now.astimezone(ZoneInfo(self.time_zone)).date() + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, wall_time: str) -> datetime:
        zone = ZoneInfo(self.time_zone)
        return datetime.combine(self.get_date(day_offset), time.fromisoformat(wall_time), zone)

    def get_past_instant(self, day_offset: int, wall_time: str) -> datetime:
        """Caps the result at `now`, because a future timestamp would win over real edits."""
        return min(self.get_instant(day_offset, wall_time), self.now)

    def get_utc_midnight(self, day_offset: int) -> datetime:
        return datetime.combine(self.get_date(day_offset), time.min, UTC)
