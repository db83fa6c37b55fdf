from dataclasses import replace
from datetime import date, datetime, timedelta

import pytest

from daybranch.events.series.schedule import Schedule, ScheduleFieldGroup


def build_schedule(rule, start="2027-01-12T09:00Z", *, moved_days=0, time_zone="UTC", hours=1):
    start_time = datetime.fromisoformat(start)
    return Schedule.from_fields(
        {
            "start": start_time,
            "end": start_time + timedelta(hours=hours),
            "all_day": False,
            "time_zone": time_zone,
            "recurrence_rule": rule,
            "moved_days": moved_days,
        }
    )


TUESDAYS = build_schedule("FREQ=WEEKLY;BYDAY=TU;UNTIL=20270202")
WEDNESDAYS = build_schedule(
    "FREQ=WEEKLY;BYDAY=WE;UNTIL=20270203", "2027-01-13T09:00Z", moved_days=1
)


def test_dates_are_local_to_the_time_zone():
    schedule = build_schedule("FREQ=DAILY", time_zone="Pacific/Honolulu")

    assert schedule.start_date == date(2027, 1, 11)


@pytest.mark.parametrize(
    ("schedule", "expected"),
    [
        (
            build_schedule("FREQ=WEEKLY;BYDAY=TU;UNTIL=20270202", "2027-01-12T14:00Z"),
            ScheduleFieldGroup.TIME_OF_DAY,
        ),
        (WEDNESDAYS, ScheduleFieldGroup.DAYS),
        (build_schedule("FREQ=WEEKLY;BYDAY=TU"), ScheduleFieldGroup.END),
    ],
)
def test_edit_changes_one_field_group(schedule, expected):
    assert schedule.list_changed_groups(TUESDAYS) == [expected]


def test_weekly_date_is_translated_by_the_moved_days():
    assert WEDNESDAYS.translate_date(date(2027, 1, 26), TUESDAYS) == date(2027, 1, 27)


def test_monthly_date_is_translated_to_the_nearest_date_of_the_pattern():
    source = build_schedule("FREQ=MONTHLY;BYMONTHDAY=27", "2027-01-27T09:00Z")
    moved = build_schedule("FREQ=MONTHLY;BYMONTHDAY=2", "2027-02-02T09:00Z", moved_days=6)

    assert moved.translate_date(date(2027, 2, 27), source) == date(2027, 3, 2)


def test_exclusions_move_with_the_days():
    schedule = replace(TUESDAYS, excluded_dates=frozenset({date(2027, 1, 19)}))

    assert schedule.replace_days(WEDNESDAYS).excluded_dates == {date(2027, 1, 20)}


def test_end_is_translated_from_a_moved_schedule():
    unbounded_schedule = build_schedule("FREQ=WEEKLY;BYDAY=TU")

    assert unbounded_schedule.replace_end(WEDNESDAYS).until == date(2027, 2, 2)


def test_split_divides_the_count():
    earlier, later = build_schedule("FREQ=WEEKLY;COUNT=6").split_following(date(2027, 1, 26))

    assert (earlier.until, later.count) == (date(2027, 1, 25), 4)


def test_occurrence_ends_at_the_same_wall_clock_time_after_a_clock_change():
    nights = build_schedule("FREQ=DAILY", "2027-03-20T21:00Z", time_zone="Europe/Berlin", hours=8)

    _, occurrence = nights.split_occurrence(date(2027, 3, 27))

    assert occurrence.to_fields()["end"] == datetime.fromisoformat("2027-03-28T06:00+02:00")
