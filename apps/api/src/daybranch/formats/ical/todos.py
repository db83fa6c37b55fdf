from datetime import datetime, timedelta

from icalendar import Component

from daybranch.formats.batch import ImportBatch, build_key
from daybranch.formats.ical.properties import (
    CalendarSource,
    get_properties,
    get_text,
    get_triggers,
    read_date_value,
    read_end,
    read_shared_properties,
)
from daybranch.formats.items import ParsedTask
from daybranch.formats.reminders import set_reminder
from daybranch.formats.task_fields import (
    mark_task_cancelled,
    read_choice,
    read_integer,
    set_task_dates,
    set_task_rule,
)
from daybranch.formats.values import convert_to_instant, find_iana_zone

# Apps with three levels write 1, 5 and 9; 0 means none.
_PRIORITIES = {"1": 1, "2": 1, "3": 2, "4": 2, "5": 3, "6": 4, "7": 4, "8": 4, "9": 4, "0": 4}


def add_todo(component: Component, source: CalendarSource, batch: ImportBatch) -> None:
    title = get_text(component, "SUMMARY") or batch.translate_label("Untitled")
    key = get_text(component, "UID") or build_key("ical", title, get_text(component, "DUE"))
    task = ParsedTask(key=key, title=title, parent_key=_get_parent_uid(component))
    read_shared_properties(component, task, source, batch)
    task.context_path = task.context_path or (source.name,)
    priority_text = get_text(component, "PRIORITY")
    if priority := read_choice(priority_text, _PRIORITIES, "Priority", task, batch):
        task.priority = priority
    _read_schedule(component, task, source, batch)
    _read_completion(component, task, source, batch)
    batch.add_detail(task, "Location", get_text(component, "LOCATION"))
    batch.add_item(task)


def _get_parent_uid(component: Component) -> str | None:
    for relation in get_properties(component, "RELATED-TO"):
        if str(relation.params.get("RELTYPE", "PARENT")).upper() == "PARENT":
            return str(relation).strip() or None
    return None


def _read_schedule(
    component: Component, task: ParsedTask, source: CalendarSource, batch: ImportBatch
) -> None:
    start = read_date_value(component, "DTSTART", task, batch)
    due = read_end(component, "DUE", start, task, batch)
    zone = source.zone
    if isinstance(anchor := due or start, datetime) and anchor.tzname() != "UTC":
        zone = find_iana_zone(str(anchor.tzinfo)) or zone
    set_task_dates(task, start, due, zone)
    set_task_rule(task, get_text(component, "RRULE"), zone, batch)
    triggers = get_triggers(component, duration=timedelta(0))
    set_reminder(task, triggers, task.scheduled_start or task.due_date, zone, batch)


def _read_completion(
    component: Component, task: ParsedTask, source: CalendarSource, batch: ImportBatch
) -> None:
    percent_text = get_text(component, "PERCENT-COMPLETE")
    task.percent_done = read_integer(percent_text, 100, "Progress", task, batch) or 0
    status = get_text(component, "STATUS").upper()
    completed = read_date_value(component, "COMPLETED", task, batch)
    if status == "COMPLETED" or (completed and not status):
        task.completed_at = convert_to_instant(completed or batch.options.now, source.zone)
    elif status == "CANCELLED":
        mark_task_cancelled(task, batch)
