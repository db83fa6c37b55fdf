"""Reads the iCalendar properties that events and to-dos share."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from icalendar import Component, vBinary, vCategory, vDDDLists, vDDDTypes, vRecur

from daybranch.formats.batch import ImportBatch
from daybranch.formats.conventions import CONTACT_PROPERTY, CONTEXT_PROPERTY, parse_context_path
from daybranch.formats.html_text import convert_html_to_text
from daybranch.formats.items import SchedulableItem
from daybranch.formats.reminders import MAX_TRIGGER_OFFSET, Trigger
from daybranch.formats.values import is_storable_date
from daybranch.formats.warning_schemas import ImportWarningCode


@dataclass(frozen=True)
class CalendarSource:
    name: str
    zone: ZoneInfo
    """The time zone of values without a TZID."""
    has_html_descriptions: bool


def get_properties(component: Component, name: str) -> list[Any]:
    """Returns the values of `name` as a list, which icalendar does only for repeated properties."""
    # Faster than `Component.get`, which raises and catches an error for a missing property.
    if name not in component:
        return []
    value = component[name]
    return value if isinstance(value, list) else [value]


def format_property(value: object) -> str:
    if isinstance(value, vRecur | vDDDTypes | vDDDLists):
        # `to_ical` returns text for a time of day, and bytes for every other value.
        content = value.to_ical()
        return content.decode() if isinstance(content, bytes) else content
    return str(value).strip()


def get_text(component: Component, name: str) -> str:
    return "\n".join(map(format_property, get_properties(component, name)))


def get_time_value(component: Component, name: str) -> object:
    """Returns the date, datetime or duration of a property; `None` if it is missing or invalid."""
    properties = get_properties(component, name)
    return None if not properties or isinstance(properties[0], str) else properties[0].dt


def get_date_value(component: Component, name: str) -> date | None:
    value = get_time_value(component, name)
    return value if is_storable_date(value) else None


def read_date_value(
    component: Component, name: str, item: SchedulableItem, batch: ImportBatch
) -> date | None:
    """Like `get_date_value`, but reports an invalid value."""
    value = get_date_value(component, name)
    if value is None and (text := get_text(component, name)):
        batch.report_invalid_value(item, "Date", text)
    return value


def read_end(
    component: Component, name: str, start: date | None, item: SchedulableItem, batch: ImportBatch
) -> date | None:
    """Returns the property `name` (DTEND or DUE), or else `start` plus DURATION."""
    if name in component or "DURATION" not in component:
        return read_date_value(component, name, item, batch)
    duration = get_time_value(component, "DURATION")
    if start and isinstance(duration, timedelta):
        with suppress(OverflowError):
            if is_storable_date(start + duration):
                return start + duration
    batch.report_invalid_value(item, "Duration", get_text(component, "DURATION"))
    return None


def get_triggers(component: Component, duration: timedelta) -> list[Trigger]:
    triggers: list[Trigger] = []
    for alarm in component.walk("VALARM"):
        trigger = get_time_value(alarm, "TRIGGER")
        # Apple Calendar writes a placeholder alarm whose action is NONE.
        if get_text(alarm, "ACTION").upper() == "NONE":
            continue
        if isinstance(trigger, timedelta) and abs(trigger) <= MAX_TRIGGER_OFFSET:
            is_relative_to_end = get_properties(alarm, "TRIGGER")[0].params.get("RELATED") == "END"
            triggers.append(trigger + duration if is_relative_to_end else trigger)
        else:
            triggers.append(trigger if isinstance(trigger, datetime) else None)
    return triggers


def read_shared_properties(
    component: Component, item: SchedulableItem, source: CalendarSource, batch: ImportBatch
) -> None:
    description = get_text(component, "DESCRIPTION")
    item.notes = convert_html_to_text(description) if source.has_html_descriptions else description
    item.context_path = parse_context_path(get_text(component, CONTEXT_PROPERTY))
    item.contact_key = get_text(component, CONTACT_PROPERTY) or None

    for name in ("URL", "CONFERENCE", "X-GOOGLE-CONFERENCE"):
        batch.add_detail(item, "Link", get_text(component, name))
    batch.add_detail(item, "Comment", get_text(component, "COMMENT"))
    batch.add_detail(item, "Organizer", _format_calendar_addresses(component, "ORGANIZER"))
    batch.add_detail(item, "Attendees", _format_calendar_addresses(component, "ATTENDEE"))
    for categories in get_properties(component, "CATEGORIES"):
        if isinstance(categories, vCategory):
            batch.add_detail(item, "Tags", ", ".join(map(str, categories.cats)).strip())
    for attachment in get_properties(component, "ATTACH"):
        if isinstance(attachment, vBinary) or "ENCODING" in attachment.params:
            batch.warnings.add(ImportWarningCode.ATTACHMENT_SKIPPED, item.title)
        else:
            batch.add_detail(item, "Attachment", str(attachment))
    if any(property_name is None for property_name, _ in component.errors):
        batch.warnings.add(ImportWarningCode.LINE_UNREADABLE, item.title)
    if zone_name := _find_unknown_zone_name(component):
        batch.warnings.add(ImportWarningCode.TIME_ZONE_ASSUMED, item.title, zone_name)


def _find_unknown_zone_name(component: Component) -> str | None:
    """Returns the first TZID that icalendar could not resolve and parsed as a naive datetime."""
    for name in ("DTSTART", "DTEND", "DUE"):
        value = get_time_value(component, name)
        is_naive = isinstance(value, datetime) and value.tzinfo is None
        if is_naive and (zone_name := get_properties(component, name)[0].params.get("TZID")):
            return str(zone_name)
    return None


def _format_calendar_addresses(component: Component, name: str) -> str:
    people = []
    for person in get_properties(component, name):
        address = str(person).strip().removeprefix("mailto:").removeprefix("MAILTO:")
        display_name = person.params.get("CN", address)
        people.append(address if display_name == address else f"{display_name} ({address})")
    return ", ".join(people)
