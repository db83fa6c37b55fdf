"""Reads one VEVENT, without its recurrence."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from icalendar import Component

from daybranch.formats.batch import ImportBatch, build_key
from daybranch.formats.conventions import SERIES_PROPERTY, TASK_PROPERTY
from daybranch.formats.ical.properties import (
    CalendarSource,
    get_date_value,
    get_text,
    get_triggers,
    read_end,
    read_shared_properties,
)
from daybranch.formats.items import ParsedEvent
from daybranch.formats.reminders import set_reminder
from daybranch.formats.values import MINUTE, convert_to_instant, get_date, localize_datetime
from daybranch.formats.warning_schemas import ImportWarningCode


@dataclass(frozen=True)
class EventStart:
    """An event's DTSTART, which decides how its other dates are read."""

    local_time: datetime
    """In the event's own zone. An all-day event starts at midnight in UTC."""
    is_all_day: bool

    def resolve_instant(self, value: date) -> datetime:
        """Returns the instant of `value`, taking a missing time or zone from the start."""
        if self.is_all_day:
            return convert_to_instant(get_date(value), UTC)
        if not isinstance(value, datetime):
            value = datetime.combine(value, self.local_time.time())
        return convert_to_instant(value, self.local_time.tzinfo or UTC)


def is_cancelled(component: Component) -> bool:
    return get_text(component, "STATUS").upper() == "CANCELLED"


def _is_transparent(component: Component) -> bool:
    return (
        get_text(component, "TRANSP").upper() == "TRANSPARENT"
        or get_text(component, "X-MICROSOFT-CDO-BUSYSTATUS").upper() == "FREE"
    )


def read_event(
    component: Component, source: CalendarSource, batch: ImportBatch
) -> tuple[ParsedEvent, EventStart] | None:
    """Returns `None`, with a warning, for an event that is cancelled or has no valid start."""
    title = get_text(component, "SUMMARY") or batch.translate_label("Untitled")
    if is_cancelled(component):
        batch.warnings.add(ImportWarningCode.CANCELLED_EVENT, title)
        return None
    start = _get_start(component, source)
    if start is None:
        batch.warnings.add(ImportWarningCode.ITEM_UNREADABLE, title, get_text(component, "DTSTART"))
        return None

    start_instant = start.local_time.astimezone(UTC)
    event = ParsedEvent(
        key=get_text(component, "UID") or build_key("ical", title, start_instant.isoformat()),
        title=title,
        start=start_instant,
        end=start_instant + timedelta(days=1 if start.is_all_day else 0),
        all_day=start.is_all_day,
        is_transparent=_is_transparent(component),
        location=get_text(component, "LOCATION"),
        task_key=get_text(component, TASK_PROPERTY) or None,
        series_key=get_text(component, SERIES_PROPERTY) or None,
    )
    if end := read_end(component, "DTEND", start.local_time, event, batch):
        if start.resolve_instant(end) < event.start:
            batch.report_invalid_value(event, "End", str(end))
        event.end = max(event.end, start.resolve_instant(end))
    read_shared_properties(component, event, source, batch)
    if get_text(component, "STATUS").upper() == "TENTATIVE":
        batch.add_detail(event, "Status", batch.translate_label("Tentative"))
    _read_reminder(component, event, source, batch)
    return event, start


def _read_reminder(
    component: Component, event: ParsedEvent, source: CalendarSource, batch: ImportBatch
) -> None:
    triggers = get_triggers(component, event.end - event.start)
    if event.all_day:
        # iCalendar counts from midnight. The app counts back from the start of the working day.
        workday_start = batch.options.workday_start_minute * MINUTE
        triggers = [
            min(trigger - workday_start, timedelta(0))
            if isinstance(trigger, timedelta)
            else trigger
            for trigger in triggers
        ]
    set_reminder(event, triggers, event.start, source.zone, batch)


def _get_start(component: Component, source: CalendarSource) -> EventStart | None:
    value = get_date_value(component, "DTSTART")
    if value is None:
        return None
    # Outlook writes an all-day event as local midnight with this flag.
    is_flagged_all_day = get_text(component, "X-MICROSOFT-CDO-ALLDAYEVENT").upper() == "TRUE"
    if is_flagged_all_day or not isinstance(value, datetime):
        return EventStart(localize_datetime(get_date(value), UTC), is_all_day=True)
    return EventStart(localize_datetime(value, source.zone), is_all_day=False)
