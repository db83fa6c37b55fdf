import csv
from datetime import date
from io import StringIO

import pytest

from tests.support.import_files import get_parent_titles, list_warnings, parse_file, parse_instant

PREAMBLE = '"Date: 2027-01-08+0000"\n"Version: 7.2"\n"Status:\n0 Normal\n2 Completed"\n'
DEFAULT_CELLS = {"folder_name": "", "list_name": "Boat", "title": "Varnish", "status": "0"}


def parse_rows(*rows: dict[str, str]):
    records = [DEFAULT_CELLS | row for row in rows]
    columns = list(dict.fromkeys(column for record in records for column in record))
    output = StringIO()
    writer = csv.DictWriter(output, columns, quoting=csv.QUOTE_ALL)
    writer.writerow({column: column.replace("_", " ").title() for column in columns})
    writer.writerows(records)
    return parse_file(PREAMBLE + output.getvalue())


def test_the_folder_and_the_list_become_contexts():
    assert parse_rows({"folder_name": "Hobby"}).tasks[0].context_path == ("Hobby", "Boat")


@pytest.mark.parametrize(("priority", "expected"), [("0", 4), ("1", 3), ("3", 2), ("5", 1)])
def test_maps_the_priority(priority, expected):
    assert parse_rows({"priority": priority}).tasks[0].priority == expected


def test_a_child_row_before_its_parent_is_nested():
    batch = parse_rows(
        {"title": "Child", "task_id": "2", "parent_id": "1"}, {"title": "Parent", "task_id": "1"}
    )

    assert get_parent_titles(batch) == {"Parent": None, "Child": "Parent"}


@pytest.mark.parametrize("status", ["1", "2"])
def test_a_done_row_with_a_past_date_is_done(status):
    past = "2020-05-01T08:00:00+0000"

    [task] = parse_rows({"status": status, "due_date": past, "completed_time": past}).tasks

    assert task.completed_at == parse_instant(past)


def test_an_open_row_with_a_completed_time_stays_open():
    assert parse_rows({"completed_time": "2020-05-01T08:00:00+0000"}).tasks[0].completed_at is None


def test_an_abandoned_row_is_done_and_reported():
    batch = parse_rows({"status": "-1"})

    assert batch.tasks[0].completed_at is not None
    assert list_warnings(batch) == [("cancelled_task", "Varnish")]


def test_an_all_day_date_is_local_midnight_in_the_time_zone_of_the_row():
    [task] = parse_rows(
        {"due_date": "2027-06-09T15:00:00+0000", "timezone": "Asia/Tokyo", "is_all_day": "true"}
    ).tasks

    assert (task.due_date, task.scheduled_start) == (date(2027, 6, 10), None)


def test_a_time_range_becomes_a_block():
    start, end = "2027-06-09T08:00:00+0000", "2027-06-09T10:30:00+0000"

    [task] = parse_rows({"start_date": start, "due_date": end, "is_all_day": "false"}).tasks

    assert (task.scheduled_start, task.scheduled_end) == (parse_instant(start), parse_instant(end))


def test_reads_a_reminder():
    [task] = parse_rows({"due_date": "2027-06-09T08:00:00+0000", "reminder": "-PT30M"}).tasks

    assert task.reminder_minutes_before == 30


def test_checklist_lines_become_subtasks():
    parent, *items = parse_rows({"content": "Two coats\n▫Hull\n▪Mast\n"}).tasks

    assert parent.notes == "Two coats"
    assert [(item.title, item.parent_key, bool(item.completed_at)) for item in items] == [
        ("Hull", parent.key, False),
        ("Mast", parent.key, True),
    ]


def test_keeps_the_repeat_rule_with_its_time_zone():
    [task] = parse_rows({"repeat": "RRULE:FREQ=MONTHLY;BYDAY=2SA", "timezone": "Asia/Tokyo"}).tasks

    assert (task.recurrence_rule, task.time_zone) == ("FREQ=MONTHLY;BYDAY=2SA", "Asia/Tokyo")


def test_sorts_by_an_order_that_exceeds_32_bits():
    batch = parse_rows({"title": "B", "order": "5"}, {"title": "A", "order": "-900000000000001"})

    assert [task.title for task in batch.tasks] == ["A", "B"]
