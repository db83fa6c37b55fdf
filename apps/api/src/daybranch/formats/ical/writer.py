from collections.abc import Sequence
from datetime import UTC, datetime, timedelta, tzinfo
from zoneinfo import ZoneInfo

from icalendar import Alarm, Event, vRecur

from daybranch.core.recurrence_until import convert_until_to_instant
from daybranch.formats.context_paths import ContextPaths
from daybranch.formats.conventions import (
    CONTACT_PROPERTY,
    CONTEXT_PROPERTY,
    SERIES_PROPERTY,
    TASK_PROPERTY,
)
from daybranch.formats.ical.serialization import CalendarPart, LiteralText, render_calendar_part
from daybranch.models.task import RepeatFrom
from daybranch.schemas.events import EventRead
from daybranch.schemas.tasks import TaskRead

MAX_POSTPONED_DAYS = 366
"""Bounds the EXDATE count of a task. One that is postponed further has no later blocks."""


def render_export_events(
    events: Sequence[EventRead], paths: ContextPaths, *, workday_start_minute: int
) -> CalendarPart:
    """Renders `events` with the references that only an import into Daybranch reads."""
    components = []
    for event in events:
        component = _build_event(event, workday_start_minute)
        references = {
            CONTEXT_PROPERTY: paths.get(event.context_id),
            CONTACT_PROPERTY: event.contact_id,
            TASK_PROPERTY: event.task_id,
            SERIES_PROPERTY: event.series_id,
        }
        for name, value in references.items():
            if value:
                component.add(name, LiteralText(str(value)), parameters={"VALUE": "TEXT"})
        components.append(component)
    return render_calendar_part(components)


def render_feed_events(events: Sequence[EventRead], *, workday_start_minute: int) -> CalendarPart:
    return render_calendar_part([_build_event(event, workday_start_minute) for event in events])


def render_feed_tasks(tasks: Sequence[TaskRead], *, user_time_zone: str) -> CalendarPart:
    """Renders each block as an event, because Google and Apple Calendar ignore to-dos in a feed."""
    blocks = []
    for task in tasks:
        blocks += _build_blocks(task, ZoneInfo(task.time_zone or user_time_zone))
    return render_calendar_part(blocks)


def _build_component(row: EventRead | TaskRead) -> Event:
    component = Event()
    component.add("UID", str(row.id))
    component.add("DTSTAMP", row.updated_at)
    component.add("SUMMARY", LiteralText(row.title))
    if row.notes:
        component.add("DESCRIPTION", LiteralText(row.notes))
    return component


def _build_blocks(task: TaskRead, zone: tzinfo) -> list[Event]:
    """Returns the block of `task`, and the later blocks of its series as one repeating event."""
    blocks = []
    if task.scheduled_start:
        block = _build_component(task)
        block.add("DTSTART", task.scheduled_start)
        block.add("DTEND", task.scheduled_end)
        blocks.append(block)
    if later_blocks := _build_later_blocks(task, zone):
        blocks.append(later_blocks)
    return blocks


def _build_later_blocks(task: TaskRead, zone: tzinfo) -> Event | None:
    """Returns `None` unless the rule of `task` alone determines the dates of its later blocks."""
    dates = task.repeat_anchor or task
    if not (task.recurrence_rule and dates.scheduled_start and dates.scheduled_end):
        return None
    if task.completed_at or task.is_someday or task.repeat_from == RepeatFrom.COMPLETION:
        return None
    start = dates.scheduled_start.astimezone(zone)
    postponed_days = _count_postponed_days(task, start)
    if dates.due_date not in {None, start.date()} or postponed_days > MAX_POSTPONED_DAYS:
        return None

    component = _build_component(task)
    component.uid = f"{task.id}-later"
    component.add("DTSTART", start)
    component.add("DTEND", dates.scheduled_end.astimezone(zone))
    component.add("RRULE", vRecur.from_ical(convert_until_to_instant(task.recurrence_rule, zone)))
    # The series continues after the current occurrence. An EXDATE that matches none has no effect.
    for day_index in range(postponed_days + 1):
        component.add("EXDATE", start + timedelta(days=day_index))
    return component


def _count_postponed_days(task: TaskRead, series_start: datetime) -> int:
    """Returns the days from `series_start` to the later of the block and due date, at least 0."""
    series_date = series_start.date()
    block_date = (task.scheduled_start or series_start).astimezone(series_start.tzinfo).date()
    return (max(series_date, block_date, task.due_date or series_date) - series_date).days


def _build_event(event: EventRead, workday_start_minute: int) -> Event:
    component = _build_component(event)
    # Only a rule needs a zone: it repeats at the same wall-clock time across DST transitions.
    zone = ZoneInfo(event.time_zone) if event.recurrence_rule and event.time_zone else UTC
    times = [("DTSTART", event.start), ("DTEND", event.end)]
    if rule := event.recurrence_rule:
        rule = rule if event.all_day else convert_until_to_instant(rule, zone)
        component.add("RRULE", vRecur.from_ical(rule))
        excluded_starts = _list_excluded_starts(event, UTC if event.all_day else zone)
        times += [("EXDATE", start) for start in excluded_starts]
    for name, instant in times:
        component.add(name, instant.date() if event.all_day else instant.astimezone(zone))
    if event.location:
        component.add("LOCATION", LiteralText(event.location))
    if event.reminder_at or event.reminder_minutes_before is not None:
        component.add_component(_build_alarm(event, workday_start_minute))
    return component


def _list_excluded_starts(event: EventRead, zone: tzinfo) -> list[datetime]:
    """Returns each excluded date at the time of day of `event.start`, as EXDATE requires."""
    start_time = event.start.astimezone(zone).time()
    dates = {start.astimezone(zone).date() for start in event.excluded_occurrence_starts}
    return [datetime.combine(date, start_time, zone) for date in sorted(dates)]


def _build_alarm(event: EventRead, workday_start_minute: int) -> Alarm:
    alarm = Alarm()
    alarm.add("ACTION", "DISPLAY")
    alarm.add("DESCRIPTION", LiteralText(event.title))
    if event.reminder_at:
        alarm.add("TRIGGER", event.reminder_at.astimezone(UTC), parameters={"VALUE": "DATE-TIME"})
    else:
        # For an all-day event, the app counts from the working day and iCalendar from midnight.
        start_minute = workday_start_minute if event.all_day else 0
        alarm.add("TRIGGER", timedelta(minutes=start_minute - (event.reminder_minutes_before or 0)))
    return alarm
