"""The dates and times of one event row, and their translation between versions of a series."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field, replace
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from enum import StrEnum
from functools import cached_property
from itertools import islice, pairwise, takewhile
from typing import Any, Self
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr
from pydantic import TypeAdapter

from daybranch.changes.expansion_budget import check_expansion_deadline
from daybranch.core.recurrence import parse_rule
from daybranch.core.recurrence_until import convert_until_to_date
from daybranch.events.series.date_index import LazyDateIndex
from daybranch.models.base import Fields
from daybranch.schemas.base import Instant

ONE_DAY = timedelta(days=1)
SHORTEST_MONTH = timedelta(days=28)
MONTHLY_TOLERANCE = timedelta(days=13)
"""The maximum distance of a moved monthly occurrence from its former date plus the moved days."""
# A rule is expanded from its start, so these bound the time that one expansion can take.
MAX_DAY_BASED_YEARS = 70
MAX_MONTH_BASED_YEARS = 500
_INSTANT_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Instant)


class ScheduleFieldGroup(StrEnum):
    """Schedule fields that merge as one value. The values are keys of `field_timestamps`."""

    TIME_OF_DAY = "schedule/hours"
    DAYS = "schedule/days"
    END = "schedule/end"


@dataclass(frozen=True)
class TimeOfDayRange:
    start_time: time
    duration: timedelta
    """In wall-clock time, so an occurrence ends at the same time on the day of a clock change."""
    all_day: bool
    time_zone: str | None


@dataclass(frozen=True)
class Schedule:
    """Dates are local to the event's zone. A date that is out of range raises `ValueError`."""

    time_of_day: TimeOfDayRange
    start_date: date
    pattern: str | None
    """The recurrence rule without COUNT and UNTIL."""
    moved_days: int
    count: int | None = None
    until: date | None = None
    excluded_dates: frozenset[date] = field(default=frozenset(), compare=False)
    period_start_date: date | None = field(default=None, compare=False)
    period_end_date: date | None = field(default=None, compare=False)

    @classmethod
    def from_fields(cls, fields: Mapping[str, Any]) -> Self:
        zone = _get_zone(fields["time_zone"], all_day=fields["all_day"])
        start = fields["start"].astimezone(zone)
        duration = _get_wall_clock_duration(fields["start"], fields["end"], zone)
        rule = fields["recurrence_rule"]
        parts = parse_rule(convert_until_to_date(rule, start)) if rule else {}
        count, until = parts.pop("COUNT", None), parts.pop("UNTIL", None)
        excluded_starts = fields.get("excluded_occurrence_starts", [])
        return cls(
            time_of_day=TimeOfDayRange(
                start.time(), duration, fields["all_day"], fields["time_zone"]
            ),
            start_date=start.date(),
            pattern=";".join(f"{name}={value}" for name, value in parts.items()) or None,
            moved_days=fields["moved_days"],
            count=int(count) if count else None,
            until=datetime.fromisoformat(until).date() if until else None,
            excluded_dates=frozenset(start.astimezone(zone).date() for start in excluded_starts),
            period_start_date=fields.get("period_start_date"),
            period_end_date=fields.get("period_end_date"),
        )

    def to_fields(self) -> Fields:
        start = self._get_start(self.start_date)
        end = start.astimezone(self.zone) + self.time_of_day.duration
        rule = self.pattern
        if rule and self.count:
            rule = f"{rule};COUNT={self.count}"
        if rule and self.until:
            rule = f"{rule};UNTIL={self.until:%Y%m%d}"
        return {
            "start": start,
            "end": _INSTANT_ADAPTER.validate_python(end.astimezone(UTC)),
            "all_day": self.time_of_day.all_day,
            "time_zone": self.time_of_day.time_zone,
            "recurrence_rule": rule,
            "moved_days": self.moved_days,
            "excluded_occurrence_starts": sorted(map(self._get_start, self.excluded_dates)),
            "period_start_date": self.period_start_date,
            "period_end_date": self.period_end_date,
        }

    @property
    def earliest_date(self) -> date:
        """The first date of the row's period, from which a new pattern selects its dates."""
        return min(self.start_date, self.period_start_date or date.max)

    @property
    def zone(self) -> tzinfo:
        return _get_zone(self.time_of_day.time_zone, all_day=self.time_of_day.all_day)

    @property
    def is_empty(self) -> bool:
        return self.until is not None and self.until < self.start_date

    @cached_property
    def is_monthly(self) -> bool:
        """Whether the first dates of `pattern` are at least a month apart, whatever its FREQ."""
        matches = islice(self._iterate_matches(), 4)
        return all(later - earlier >= SHORTEST_MONTH for earlier, later in pairwise(matches))

    @property
    def tolerance(self) -> timedelta:
        """The maximum distance between two original dates that identify the same occurrence."""
        return MONTHLY_TOLERANCE if self.is_monthly else timedelta(0)

    def get_original_date(self, day: date) -> date:
        """Returns `day` minus `moved_days`, which is its date before any move, ± `tolerance`."""
        return day - timedelta(days=self.moved_days)

    def translate_date(self, day: date, source: "Schedule") -> date:
        """Returns the date that the occurrence of `source` on `day` has in this schedule."""
        if self.moved_days == source.moved_days:
            return day
        moved_date = day + timedelta(days=self.moved_days - source.moved_days)
        return self._round_to_pattern(moved_date) if source.is_monthly else moved_date

    def translate_period_end(self, source: "Schedule") -> date | None:
        """Returns the date that `period_end_date` of `source` has in this schedule."""
        return source.period_end_date and source.extend_to_period_end().replace_days(self).until

    def contains_date(self, day: date) -> bool:
        return self.earliest_date <= day <= (self.until or date.max)

    def contains_original_date(self, original_date: date) -> bool:
        return self.contains_date(
            self._round_to_pattern(original_date + timedelta(days=self.moved_days))
        )

    def find_next_date(self, day: date) -> date | None:
        """Returns the first occurrence from `day` on, excluded or not."""
        if self.is_empty:
            return None
        return next((each_day for each_day in self._iterate_dates() if each_day >= day), None)

    def list_changed_groups(self, previous: "Schedule") -> list[ScheduleFieldGroup]:
        """Returns the groups that differ from `previous`, ignoring an end that only moved along."""
        is_changed = {
            ScheduleFieldGroup.TIME_OF_DAY: self.time_of_day != previous.time_of_day,
            ScheduleFieldGroup.DAYS: self._get_days() != previous._get_days(),
            ScheduleFieldGroup.END: self._get_end() != previous.replace_days(self)._get_end(),
        }
        return [group for group in ScheduleFieldGroup if is_changed[group]]

    def replace_days(self, source: "Schedule") -> Self:
        """Returns this period or occurrence with the `pattern` and `moved_days` of `source`."""
        start_date = source.translate_date(self.start_date, self)
        if self.pattern is None:
            return replace(self, start_date=start_date, moved_days=source.moved_days)
        earliest_date = source.translate_date(self.earliest_date, self)
        until = self.until and source.translate_date(self.until, self)
        excluded_dates = self.excluded_dates
        if source.moved_days != self.moved_days:
            if self.is_monthly and source.is_monthly:
                earliest_date = start_date
                until = until and source.translate_date(self._get_last_date(), self)
            excluded_dates = frozenset(
                source.translate_date(day, self) for day in self._list_excluded_occurrences()
            )
        return replace(
            self,
            start_date=source._remove_end().find_next_date(earliest_date) or start_date,
            period_start_date=earliest_date,
            period_end_date=source.translate_period_end(self),
            pattern=source.pattern,
            moved_days=source.moved_days,
            until=until,
            excluded_dates=excluded_dates,
        )

    def replace_end(self, source: "Schedule") -> Self:
        """Returns this schedule with `until` set to the translated last date of `source`."""
        if source.count is None and source.until is None:
            return self._remove_end()
        return replace(self, count=None, until=self.translate_date(source._get_last_date(), source))

    def extend_to_period_end(self) -> Self:
        """Returns this schedule with `until` set to `period_end_date`, if it has one."""
        return self._replace_until(self.period_end_date) if self.period_end_date else self

    def split_occurrence(self, day: date) -> tuple[Self, "Schedule"]:
        """Returns the series without the occurrence on `day`, and that occurrence alone."""
        remainder = replace(self, excluded_dates=self.excluded_dates | {day})
        return remainder, Schedule(self.time_of_day, day, pattern=None, moved_days=self.moved_days)

    def split_following(self, day: date) -> tuple[Self, Self]:
        """Returns the series before the occurrence on `day`, and the series from there on."""
        earlier_count = len(self._list_dates_through(day - ONE_DAY))
        later_schedule = replace(
            self,
            start_date=day,
            period_start_date=None,
            count=self.count and self.count - earlier_count,
            excluded_dates=frozenset(
                each_day for each_day in self.excluded_dates if each_day >= day
            ),
        )
        return self._replace_until(day - ONE_DAY), later_schedule

    def _round_to_pattern(self, day: date) -> date:
        """Returns the date within `tolerance` of `day` that the pattern selects, or else `day`."""
        if not self.is_monthly or day.year >= self._max_year:
            return day
        match = self._pattern_dates.find_next_date(day - self.tolerance)
        return match if match <= day + self.tolerance else day

    @cached_property
    def _pattern_dates(self) -> LazyDateIndex:
        """Cached, so that a move of many exclusions expands the pattern once."""
        return LazyDateIndex(self._remove_end()._iterate_dates())

    def _replace_until(self, day: date) -> Self:
        return replace(self, count=None, until=day, period_end_date=None)

    def _remove_end(self) -> Self:
        return replace(self, count=None, until=None)

    def _get_days(self) -> tuple[date, str | None, int]:
        return self.start_date, self.pattern, self.moved_days

    def _get_end(self) -> int | date | None:
        return self._get_last_date() if self.until else self.count

    def _get_last_date(self) -> date:
        """Months differ in length, so a monthly series' end moves with its last occurrence."""
        if self.until and (not self.is_monthly or self.until.year >= self._max_year):
            return self.until
        return max(self._iterate_dates())

    def _get_start(self, day: date) -> datetime:
        start = datetime.combine(day, self.time_of_day.start_time, self.zone)
        return _INSTANT_ADAPTER.validate_python(start.astimezone(UTC))

    def _list_excluded_occurrences(self) -> frozenset[date]:
        """Omits the dates that `pattern` does not select: once moved, they could match it."""
        last_date = max(self.excluded_dates, default=self.start_date)
        return self.excluded_dates.intersection(self._remove_end()._list_dates_through(last_date))

    def _list_dates_through(self, last_date: date) -> list[date]:
        return list(takewhile(lambda day: day <= last_date, self._iterate_dates()))

    def _iterate_dates(self) -> Iterator[date]:
        """As in RFC 5545, the start is the first occurrence even if the pattern skips it."""
        yield self.start_date
        for day in islice(self._iterate_matches(), self.count and self.count - 1):
            if self.until and day > self.until:
                return
            yield day
            if day.year > self._max_year:
                raise ValueError(f"{day} is too far from the series' start, {self.start_date}")

    def _iterate_matches(self) -> Iterator[date]:
        if self.pattern is None:
            return
        for match in rrulestr(self.pattern, dtstart=datetime.combine(self.start_date, time.min)):
            check_expansion_deadline()
            if match.date() > self.start_date:
                yield match.date()

    @cached_property
    def _max_year(self) -> int:
        is_month_based = self.pattern and parse_rule(self.pattern)["FREQ"] in {"MONTHLY", "YEARLY"}
        year_count = MAX_MONTH_BASED_YEARS if is_month_based else MAX_DAY_BASED_YEARS
        return self.start_date.year + year_count


def _get_wall_clock_duration(start: datetime, end: datetime, zone: tzinfo) -> timedelta:
    """Returns the elapsed time instead if a repeated hour puts `end` before `start` in `zone`."""
    duration = end.astimezone(zone) - start.astimezone(zone)
    return duration if duration > timedelta(0) else end - start


def _get_zone(time_zone: str | None, *, all_day: bool) -> tzinfo:
    return ZoneInfo(time_zone) if time_zone and not all_day else UTC
