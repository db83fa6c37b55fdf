"""Serializes a calendar in parts, so that its events need not be in memory together."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import timedelta
from functools import cache
from typing import NamedTuple

from icalendar import Calendar, Event, Timezone, vText

_CALENDAR_END = b"END:VCALENDAR\r\n"


class LiteralText(vText):
    r"""User text. `vText` would write the two characters `\N` as a line break."""

    def to_ical(self) -> bytes:
        return rb"\\".join(vText(part).to_ical() for part in self.split("\\"))


class CalendarPart(NamedTuple):
    events: bytes
    time_zones: dict[str, bytes]
    """The VTIMEZONE of each TZID that `events` uses."""


def render_calendar_part(events: Sequence[Event]) -> CalendarPart:
    calendar = Calendar()
    calendar.subcomponents += events
    return CalendarPart(
        b"".join(event.to_ical() for event in events),
        {tzid: _render_time_zone(tzid) for tzid in calendar.get_missing_tzids()},
    )


def join_calendar_parts(
    parts: Iterable[CalendarPart], *, refresh_interval: timedelta | None = None
) -> Iterator[bytes]:
    """Yields the chunks of one calendar, which defines each time zone once."""
    calendar = Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", "-//Daybranch//Daybranch//EN")
    calendar.add("X-WR-CALNAME", "Daybranch")
    calendar.refresh_interval = refresh_interval
    yield calendar.to_ical().removesuffix(_CALENDAR_END)

    time_zones: dict[str, bytes] = {}
    for part in parts:
        yield part.events
        time_zones |= part.time_zones
    yield b"".join(time_zones.values()) + _CALENDAR_END


@cache
def _render_time_zone(tzid: str) -> bytes:
    return bytes(Timezone.from_tzid(tzid).to_ical())
