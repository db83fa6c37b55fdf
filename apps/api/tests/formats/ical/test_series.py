from datetime import date

import pytest

from tests.support.import_files import (
    NOW,
    build_calendar,
    build_component,
    build_event,
    list_warnings,
    parse_file,
    parse_instant,
)

START = "DTSTART;TZID=Europe/Madrid:20270503T100000"
CUSTOM_START = "DTSTART;TZID=Custom:20270503T100000"
WEEKLY_EVENT = build_event(START, "RRULE:FREQ=WEEKLY")
SECOND_OCCURRENCE_ID = "RECURRENCE-ID;TZID=Europe/Madrid:20270510T100000"
SECOND_START = parse_instant("2027-05-10T08:00Z")


def parse_components(*components: str):
    return parse_file(build_calendar(*components))


def build_custom_zone(offset: str) -> str:
    observance = build_component(
        "STANDARD", "DTSTART:19700101T000000", f"TZOFFSETFROM:{offset}", f"TZOFFSETTO:{offset}"
    )
    return build_component("VTIMEZONE", "TZID:Custom", observance)


def test_a_repeating_event_stays_one_row():
    [event] = parse_components(WEEKLY_EVENT).events

    assert (event.recurrence_rule, event.time_zone) == ("FREQ=WEEKLY", "Europe/Madrid")


@pytest.mark.parametrize(
    ("until", "expected_date"),
    [("20270510T080000Z", "20270510"), ("20270510T075959Z", "20270509")],
)
def test_until_becomes_the_last_local_date_with_an_occurrence(until, expected_date):
    [event] = parse_components(build_event(START, f"RRULE:FREQ=DAILY;UNTIL={until}")).events

    assert event.recurrence_rule == f"FREQ=DAILY;UNTIL={expected_date}"


@pytest.mark.parametrize(
    "exclusion",
    [
        "EXDATE;TZID=Europe/Madrid:20270510T100000",
        "EXDATE:20270510T080000Z",
        "EXDATE;VALUE=DATE:20270510",
    ],
)
def test_reads_an_excluded_occurrence(exclusion):
    [event] = parse_components(build_event(START, "RRULE:FREQ=WEEKLY", exclusion)).events

    assert event.excluded_occurrence_starts == [SECOND_START]


def test_a_moved_occurrence_becomes_an_exclusion_and_a_single_event():
    override = build_event(SECOND_OCCURRENCE_ID, "DTSTART:20270511T120000Z")

    series, moved = parse_components(override, WEEKLY_EVENT).events

    assert series.excluded_occurrence_starts == [SECOND_START]
    assert (moved.start, moved.recurrence_rule) == (parse_instant("2027-05-11T12:00Z"), None)


def test_a_cancelled_occurrence_becomes_only_an_exclusion():
    override = build_event(SECOND_OCCURRENCE_ID, "STATUS:CANCELLED")

    [series] = parse_components(WEEKLY_EVENT, override).events

    assert series.excluded_occurrence_starts == [SECOND_START]


def test_an_additional_date_becomes_a_single_event():
    batch = parse_components(build_event(START, "RRULE:FREQ=YEARLY", "RDATE:20270510T080000Z"))

    assert [event.start for event in batch.events if not event.recurrence_rule] == [SECOND_START]


def test_a_series_in_a_custom_time_zone_is_expanded_and_the_warning_has_the_last_date():
    event = build_event(CUSTOM_START, "RRULE:FREQ=WEEKLY;UNTIL=20270517T070000Z")

    batch = parse_components(build_custom_zone("+0300"), event)

    [warning] = batch.warnings.to_list()
    assert [event.start.day for event in batch.events] == [3, 10, 17]
    assert (warning.code, warning.items[0].resolved_date) == ("series_expanded", date(2027, 5, 17))


def test_a_long_expanded_series_keeps_its_upcoming_occurrences():
    event = build_event("DTSTART;TZID=Custom:20150101T100000", "RRULE:FREQ=DAILY")

    batch = parse_components(build_custom_zone("+0300"), event)

    assert (len(batch.events), (batch.events[-1].start - NOW).days) == (1000, 729)
    assert ("past_occurrences_skipped", "Rehearsal") in list_warnings(batch)


def test_a_custom_time_zone_does_not_apply_to_the_next_file():
    parse_components(build_custom_zone("+0300"), build_event(CUSTOM_START))

    batch = parse_components(build_custom_zone("-0300"), build_event(CUSTOM_START))

    assert batch.events[0].start == parse_instant("2027-05-03T13:00Z")


@pytest.mark.parametrize(
    "rule", ["FREQ=DAILY;BYMONTHDAY=30;BYMONTH=2", "FREQ=OFTEN", "FREQ=DAILY;INTERVAL=0"]
)
def test_an_invalid_rule_leaves_a_single_event_and_a_warning(rule):
    batch = parse_components(build_event(START, f"RRULE:{rule}"))

    assert [event.notes for event in batch.events] == [f"Repeat: {rule}"]
    assert list_warnings(batch) == [("recurrence_unsupported", "Rehearsal")]
