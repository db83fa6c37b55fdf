from datetime import date

import pytest

from tests.support.import_files import list_warnings, parse_file, parse_instant


def parse_due_dates(*texts: str, **options):
    return parse_file("\n".join(["title;due", *(f"Sand;{text}" for text in texts)]), **options)


@pytest.mark.parametrize(
    "text",
    [
        "2027/03/14",
        "20270314",
        "14.03.2027",
        "14.3.27",
        "So., 14.03.2027",
        "14/03/2027",
        "3/14/2027",
        "3/14/2027 12:00:00 AM",
        "2027-03-14T00:00:00Z",
        "14 Mar 2027",
        "14-Mar-27",
        "March 14th, 2027",
        "14. März 2027",
        "14 de marzo de 2027",
        "14 March",
        "14.3.",
        "46460",
    ],
)
def test_reads_each_format_of_a_date(text):
    [task] = parse_due_dates(text, time_zone="America/Denver").tasks

    assert (task.due_date, task.scheduled_start) == (date(2027, 3, 14), None)


@pytest.mark.parametrize(
    ("locale", "expected_date", "expected_code"),
    [
        ("en-US", date(2027, 3, 4), "date_month_first"),
        ("en-GB", date(2027, 4, 3), "date_day_first"),
        ("de-DE", date(2027, 4, 3), "date_day_first"),
    ],
)
def test_an_ambiguous_date_follows_the_locale_and_is_reported(locale, expected_date, expected_code):
    batch = parse_due_dates("03/04/2027", locale=locale)

    [warning] = batch.warnings.to_list()
    assert batch.tasks[0].due_date == warning.items[0].resolved_date == expected_date
    assert warning.code == expected_code


def test_an_unambiguous_date_decides_the_order_for_the_whole_file():
    batch = parse_due_dates("03/04/2027", "25/04/2027", locale="en-US")

    assert batch.tasks[0].due_date == date(2027, 4, 3)


def test_a_leading_weekday_does_not_change_the_order_of_day_and_month():
    assert parse_due_dates("Thu, 03/04/2027", locale="en-US").tasks[0].due_date == date(2027, 3, 4)


@pytest.mark.parametrize(
    "text",
    [
        "14.03.2027 14:00",
        "14.03.2027 14.00 Uhr",
        "14/03/2027 2:00 p. m.",
        "14 March at 14",
        "March 14, 2027 3:00 PM (GMT+2)",
        "3/14/2027 08:00:00 -0500",
    ],
)
def test_reads_each_format_of_a_time(text):
    assert parse_due_dates(text).tasks[0].scheduled_start == parse_instant("2027-03-14T13:00Z")


def test_a_time_zone_abbreviation_is_reported():
    assert list_warnings(parse_due_dates("3/14/2027 14:00 CST")) == [("time_zone_assumed", "Sand")]


def test_a_relative_date_is_resolved_and_reported():
    batch = parse_due_dates("in 5 days")

    assert batch.tasks[0].due_date == date(2027, 1, 13)
    assert list_warnings(batch) == [("date_inferred", "Sand")]


@pytest.mark.parametrize(
    "text",
    [
        "soon",
        "n/a",
        "3",
        "March",
        "March 2027",
        "2027-02-30",
        "2027-14-03",
        "31/31/27",
        "0001-01-01",
        "on 03/04/2027",
    ],
)
def test_text_without_a_day_is_reported_instead_of_guessed(text):
    batch = parse_due_dates(text)

    assert batch.tasks[0].due_date is None
    assert list_warnings(batch) == [("invalid_value", "Sand")]
