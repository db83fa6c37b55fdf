"""Reads the events and to-dos of an iCalendar file."""

import re
from collections import defaultdict

from icalendar import Alarm, Calendar, Component, Todo
from icalendar.timezone import tzp

from daybranch.formats.batch import ImportBatch
from daybranch.formats.errors import MalformedFileError, UnsupportedFormatError
from daybranch.formats.ical.properties import CalendarSource, get_text
from daybranch.formats.ical.series import add_event_series
from daybranch.formats.ical.todos import add_todo
from daybranch.formats.limits import check_item_count
from daybranch.formats.values import find_iana_zone
from daybranch.formats.warning_schemas import ImportWarningCode

# These are half of the lines of a typical export, and parsing time is proportional to lines.
_METADATA_PROPERTY = re.compile(
    r"^(DTSTAMP|CREATED|LAST-MODIFIED|SEQUENCE|TRANSP(?=:OPAQUE)|CLASS"
    r"|X-MICROSOFT-(?!CDO-ALLDAY|CDO-BUSYSTATUS:FREE)[A-Z-]+)[:;].*\n([ \t].*\n)*",
    re.MULTILINE,
)
_PARSE_ERRORS = (ValueError, TypeError, LookupError, AttributeError, OverflowError, OSError)

# By default, only an event records an invalid property instead of failing the whole file.
Todo.ignore_exceptions = True
Alarm.ignore_exceptions = True


def parse_icalendar(text: str, batch: ImportBatch) -> None:
    for calendar in _read_calendars(text):
        source = CalendarSource(
            name=get_text(calendar, "X-WR-CALNAME"),
            zone=find_iana_zone(get_text(calendar, "X-WR-TIMEZONE")) or batch.options.time_zone,
            has_html_descriptions="Google" in get_text(calendar, "PRODID"),
        )
        events_by_uid: dict[str | int, list[Component]] = defaultdict(list)
        for index, component in enumerate(calendar.subcomponents):
            if component.name == "VEVENT":
                events_by_uid[get_text(component, "UID") or index].append(component)
            elif component.name == "VTODO":
                add_todo(component, source, batch)
            elif component.name != "VTIMEZONE":
                name = get_text(component, "SUMMARY") or batch.translate_label("Untitled")
                batch.warnings.add(ImportWarningCode.ITEM_UNSUPPORTED, name)
        for components in events_by_uid.values():
            add_event_series(components, source, batch)


def _read_calendars(text: str) -> list[Calendar]:
    upper_text = text.upper()
    check_item_count(upper_text.count("\nBEGIN:VEVENT") + upper_text.count("\nBEGIN:VTODO"))
    # The library silently drops a component that is never closed.
    if upper_text.count("\nBEGIN:") + 1 != upper_text.count("\nEND:"):
        raise MalformedFileError("the iCalendar file is incomplete: BEGIN and END do not match")
    # This empties the library's global VTIMEZONE cache. Otherwise one user's definition of
    # "Customized Time Zone" would apply to every later file that uses the name.
    tzp.use_zoneinfo()
    try:
        calendars = Calendar.from_ical(_METADATA_PROPERTY.sub("", text), multiple=True)
    except _PARSE_ERRORS as error:
        raise MalformedFileError(f"the iCalendar file cannot be read: {error!s:.200}") from error
    for calendar in calendars:
        _check_calendar(calendar)
    return calendars


def _check_calendar(calendar: Calendar) -> None:
    if get_text(calendar, "VERSION") == "1.0":
        raise UnsupportedFormatError("the file is vCalendar 1.0, not iCalendar 2.0")
    # Every conversion in a custom zone iterates over all of its earlier offset transitions.
    for observance in (*calendar.walk("STANDARD"), *calendar.walk("DAYLIGHT")):
        if any("FREQ=YEARLY" not in rule for rule in get_text(observance, "RRULE").split()):
            raise MalformedFileError("a VTIMEZONE has a transition rule without FREQ=YEARLY")
