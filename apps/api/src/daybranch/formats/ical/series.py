"""Turns the VEVENTs that share a UID into a repeating event and its exceptions."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime, time, timedelta
from itertools import islice, takewhile

from dateutil.rrule import rrulestr
from icalendar import Component, vDDDLists, vRecur

from daybranch.core.recurrence_until import convert_until_to_date
from daybranch.formats.batch import ImportBatch, build_key
from daybranch.formats.ical.events import EventStart, is_cancelled, read_event
from daybranch.formats.ical.properties import (
    CalendarSource,
    format_property,
    get_date_value,
    get_properties,
    get_text,
)
from daybranch.formats.items import ParsedEvent
from daybranch.formats.values import find_iana_zone, is_storable_date, is_storable_rule
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.schemas.events import MAX_EXCLUDED_OCCURRENCES

EXPANSION_HORIZON = timedelta(days=730)
MAX_EXPANDED_OCCURRENCES = 1000
_MAX_SCANNED_OCCURRENCES = 20_000
_TIME_OF_DAY_PARTS = {"BYHOUR", "BYMINUTE", "BYSECOND"}


def add_event_series(
    components: Sequence[Component], source: CalendarSource, batch: ImportBatch
) -> None:
    masters = [component for component in components if "RECURRENCE-ID" not in component]
    overrides = [component for component in components if "RECURRENCE-ID" in component]
    overridden_starts = [
        start for override in overrides if (start := get_date_value(override, "RECURRENCE-ID"))
    ]
    # A component that cannot be read does not say that its event is gone.
    is_readable = all(is_cancelled(item) or get_date_value(item, "DTSTART") for item in components)
    uid = get_text(components[0], "UID")
    if uid and not is_readable:
        batch.unreadable_event_keys.add(uid)
    elif uid:
        batch.covered_event_keys.update(_build_override_key(uid, item) for item in overrides)
        if masters:
            batch.covered_event_keys.add(uid)
        else:
            batch.detached_overrides.setdefault(uid, []).extend(overridden_starts)

    for master in masters:
        _add_master(master, overridden_starts, source, batch)
    for override in overrides:
        if masters and "SUMMARY" not in override:
            override.add("SUMMARY", get_text(masters[0], "SUMMARY"))
        _add_override(override, source, batch)


def _build_override_key(series_key: str, component: Component) -> str:
    return build_key(series_key, get_text(component, "RECURRENCE-ID"))


def _add_override(component: Component, source: CalendarSource, batch: ImportBatch) -> None:
    if not (result := read_event(component, source, batch)):
        return
    event, _ = result
    event.series_key = event.series_key or event.key
    event.key = _build_override_key(event.key, component)
    if scope := get_properties(component, "RECURRENCE-ID")[0].params.get("RANGE"):
        batch.report_unsupported_rule(event, f"RANGE={scope}")
    batch.add_item(event)


def _add_master(
    component: Component, overridden_starts: list[date], source: CalendarSource, batch: ImportBatch
) -> None:
    if not (result := read_event(component, source, batch)):
        return
    event, start = result
    if "RRULE" in component or "RDATE" in component:
        event.series_key = event.series_key or event.key
    exclusions = [*_read_date_list(component, "EXDATE", event, batch), *overridden_starts]
    excluded_starts = {start.resolve_instant(value) for value in exclusions}
    extra_starts = set(
        map(start.resolve_instant, _read_date_list(component, "RDATE", event, batch))
    )
    if exclusion_rule := get_text(component, "EXRULE"):
        batch.report_invalid_value(event, "Repeat", f"EXRULE:{exclusion_rule}")

    rule = get_text(component, "RRULE")
    zone = source.zone if event.all_day else find_iana_zone(str(start.local_time.tzinfo))
    is_storable = rule and is_storable_rule(rule, start.local_time.date())
    if zone and is_storable and len(excluded_starts) <= MAX_EXCLUDED_OCCURRENCES:
        _add_occurrences(event, sorted(extra_starts - excluded_starts - {event.start}), batch)
        event.recurrence_rule = convert_until_to_date(rule, start.local_time)
        event.time_zone = zone.key
        event.excluded_occurrence_starts = sorted(excluded_starts)
        batch.add_item(event)
        return

    for recurrence in get_properties(component, "RRULE"):
        try:
            extra_starts.update(_expand_rule(recurrence, start, batch.options.now))
        except (ValueError, TypeError, OverflowError):
            batch.report_unsupported_rule(event, format_property(recurrence))
    if extra_starts:
        _add_expanded_series(event, start, {event.start, *extra_starts} - excluded_starts, batch)
    elif event.start not in excluded_starts:
        batch.add_item(event)


def _read_date_list(
    component: Component, name: str, event: ParsedEvent, batch: ImportBatch
) -> list[date]:
    dates: list[date] = []
    for date_list in get_properties(component, name):
        values = [entry.dt for entry in date_list.dts] if isinstance(date_list, vDDDLists) else []
        # A period is a tuple that begins with its start.
        starts = [value[0] if isinstance(value, tuple) else value for value in values]
        valid_starts = list(filter(is_storable_date, starts))
        dates += valid_starts
        is_valid = starts and valid_starts == starts
        if not is_valid and (text := format_property(date_list)):
            batch.report_invalid_value(event, "Repeat", f"{name}:{text}")
    return dates


def _expand_rule(recurrence: object, start: EventStart, now: datetime) -> list[datetime]:
    """Returns the starts up to `EXPANSION_HORIZON`. Raises `ValueError` for an invalid rule."""
    if not isinstance(recurrence, vRecur) or not _has_occurrences(recurrence, start):
        raise ValueError(f"cannot expand the rule {recurrence!r}")
    last_start = max(now, start.local_time) + EXPANSION_HORIZON
    for until in recurrence.get("UNTIL", []):
        until_time = until if isinstance(until, datetime) else datetime.combine(until, time.max)
        if is_storable_date(until_time):
            last_start = min(last_start, start.resolve_instant(until_time))
    # dateutil rejects an UNTIL whose type differs from that of DTSTART, as in many real files.
    unbounded_rule = _format_rule(recurrence, without={"UNTIL"})
    local_starts = rrulestr(unbounded_rule, dtstart=start.local_time.replace(tzinfo=None))
    starts = map(start.resolve_instant, islice(local_starts, _MAX_SCANNED_OCCURRENCES))
    return list(takewhile(lambda instant: instant <= last_start, starts))


def _has_occurrences(recurrence: vRecur, start: EventStart) -> bool:
    """Returns whether `recurrence` matches any date. Expanding an empty rule takes seconds."""
    rule = _format_rule(recurrence, without={"UNTIL", "COUNT", *_TIME_OF_DAY_PARTS})
    daily_rule = rule.replace("HOURLY", "DAILY").replace("MINUTELY", "DAILY")
    return is_storable_rule(daily_rule, start.local_time.date())


def _format_rule(recurrence: vRecur, *, without: set[str]) -> str:
    parts = format_property(recurrence).split(";")
    return ";".join(part for part in parts if part.partition("=")[0] not in without)


def _add_expanded_series(
    event: ParsedEvent, start: EventStart, all_starts: set[datetime], batch: ImportBatch
) -> None:
    starts = sorted(all_starts)
    # Above `MAX_EXPANDED_OCCURRENCES`, past occurrences are dropped before upcoming ones.
    excess_count = max(0, len(starts) - MAX_EXPANDED_OCCURRENCES)
    first_index = min(excess_count, bisect_left(starts, batch.options.now))
    kept_starts = starts[first_index : first_index + MAX_EXPANDED_OCCURRENCES]
    if not kept_starts:
        return
    _add_occurrences(event, kept_starts, batch)
    zone = start.local_time.tzinfo
    last_date = kept_starts[-1].astimezone(zone).date()
    batch.warnings.add(ImportWarningCode.SERIES_EXPANDED, event.title, resolved_date=last_date)
    if first_index > 0:
        # An earlier import may have added the skipped occurrences, and they stay.
        batch.covered_event_keys.discard(event.key)
        first_date = kept_starts[0].astimezone(zone).date()
        batch.warnings.add(
            ImportWarningCode.PAST_OCCURRENCES_SKIPPED, event.title, resolved_date=first_date
        )


def _add_occurrences(event: ParsedEvent, starts: Sequence[datetime], batch: ImportBatch) -> None:
    for start in starts:
        offset = start - event.start
        batch.add_item(
            replace(
                event,
                key=build_key(event.key, start.isoformat()),
                start=start,
                end=event.end + offset,
                reminder_at=event.reminder_at + offset if event.reminder_at else None,
                details=list(event.details),
            )
        )
