import pytest

from daybranch.formats.errors import MalformedFileError
from tests.support.import_files import (
    build_calendar,
    build_component,
    build_event,
    list_warnings,
    parse_file,
    parse_instant,
)

START = "DTSTART:20270503T100000Z"


def parse_event(*lines: str):
    return parse_file(build_calendar(build_event(*lines)))


def build_alarm(trigger: str) -> str:
    return build_component("VALARM", "ACTION:DISPLAY", trigger)


def test_the_end_of_an_all_day_event_is_exclusive():
    [event] = parse_event("DTSTART;VALUE=DATE:20270503", "DTEND;VALUE=DATE:20270507").events

    assert event.all_day
    assert event.start == parse_instant("2027-05-03T00:00Z")
    assert event.end == parse_instant("2027-05-07T00:00Z")


def test_an_all_day_event_without_an_end_lasts_one_day():
    [event] = parse_event("DTSTART;VALUE=DATE:20270503").events

    assert event.end == parse_instant("2027-05-04T00:00Z")


def test_the_all_day_flag_of_outlook_overrides_local_midnight():
    [event] = parse_event(
        "DTSTART;TZID=Asia/Tokyo:20270503T000000", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"
    ).events

    assert (event.all_day, event.start) == (True, parse_instant("2027-05-03T00:00Z"))


def test_resolves_a_windows_time_zone_name():
    [event] = parse_event("DTSTART;TZID=SA Pacific Standard Time:20270503T100000").events

    assert event.start == parse_instant("2027-05-03T15:00Z")


def test_a_time_without_a_zone_is_in_the_zone_of_the_user():
    [event] = parse_event("DTSTART:20270503T100000").events

    assert event.start == parse_instant("2027-05-03T08:00Z")


def test_an_unknown_time_zone_is_reported():
    batch = parse_event("DTSTART;TZID=Harbour Time:20270503T100000")

    assert list_warnings(batch) == [("time_zone_assumed", "Rehearsal")]


def test_a_duration_replaces_the_end():
    assert parse_event(START, "DURATION:PT90M").events[0].end == parse_instant("2027-05-03T11:30Z")


@pytest.mark.parametrize("end", ["DTEND:20270502T100000Z", "DTEND:later", "DURATION:P9999999D"])
def test_an_invalid_end_is_reported(end):
    batch = parse_event(START, end)

    assert batch.events[0].end == batch.events[0].start
    assert list_warnings(batch) == [("invalid_value", "Rehearsal")]


def test_a_cancelled_event_is_skipped_and_named():
    batch = parse_event(START, "STATUS:CANCELLED")

    assert (batch.events, list_warnings(batch)) == ([], [("cancelled_event", "Rehearsal")])


@pytest.mark.parametrize("start", ["20271345", "100000", "PT1H"])
def test_an_event_with_an_invalid_start_does_not_affect_the_others(start):
    invalid_event = build_event(f"DTSTART:{start}", title="Broken", uid="event-2")

    batch = parse_file(build_calendar(invalid_event, build_event(START)))

    assert [event.title for event in batch.events] == ["Rehearsal"]
    assert list_warnings(batch) == [("item_unreadable", "Broken")]


def test_keeps_the_first_alarm_and_reports_the_others():
    batch = parse_event(START, build_alarm("TRIGGER:-PT20M"), build_alarm("TRIGGER:-P1D"))

    assert batch.events[0].reminder_minutes_before == 20
    assert list_warnings(batch) == [("reminders_skipped", "Rehearsal")]


def test_an_alarm_relative_to_the_end_becomes_an_absolute_reminder():
    batch = parse_event(START, "DURATION:PT1H", build_alarm("TRIGGER;RELATED=END:-PT10M"))

    assert batch.events[0].reminder_at == parse_instant("2027-05-03T10:50Z")


@pytest.mark.parametrize(("trigger", "expected_minutes"), [("-PT7H", 16 * 60), ("PT9H", 0)])
def test_an_all_day_alarm_counts_back_from_the_start_of_the_working_day(trigger, expected_minutes):
    batch = parse_event("DTSTART;VALUE=DATE:20270503", build_alarm(f"TRIGGER:{trigger}"))

    assert batch.events[0].reminder_minutes_before == expected_minutes


def test_details_without_a_field_are_added_to_the_notes():
    [event] = parse_event(
        START,
        "DESCRIPTION:Act 2",
        "URL:https://example.com",
        "ATTENDEE;CN=Ida:mailto:i@example.com",
    ).events

    assert event.notes == "Act 2\n\nLink: https://example.com\nAttendees: Ida (i@example.com)"


def test_html_in_a_google_description_becomes_text():
    event = build_event(START, 'DESCRIPTION:<b>Act 2</b><br><a href="https://example.com">Map</a>')

    batch = parse_file(build_calendar("PRODID:-//Google Inc//Google Calendar//EN", event))

    assert batch.events[0].notes == "Act 2\nMap (https://example.com)"


def test_a_journal_entry_is_skipped_and_named():
    batch = parse_file(build_calendar(build_component("VJOURNAL", "SUMMARY:Thoughts")))

    assert list_warnings(batch) == [("item_unsupported", "Thoughts")]


def test_a_truncated_calendar_is_rejected():
    with pytest.raises(MalformedFileError):
        parse_file(build_calendar(build_event(START)).removesuffix("END:VCALENDAR\r\n"))
