from datetime import date

import pytest

from tests.support.import_files import (
    NOW,
    get_parent_titles,
    list_warnings,
    parse_file,
    parse_instant,
)


def parse_line(line):
    [task] = parse_file(line, file_name="todo.txt").tasks
    return task


def test_reads_the_priority_and_the_dates():
    task = parse_line("(A) 2027-01-02 Sand the door due:2027-03-04 t:2027-03-01")

    assert (task.title, task.priority) == ("Sand the door", 1)
    assert (task.defer_until_date, task.due_date) == (date(2027, 3, 1), date(2027, 3, 4))


def test_the_first_project_is_the_context_and_other_labels_are_notes():
    task = parse_line("@home Sand the door +Shed")

    assert (task.title, task.context_path, task.notes) == ("Sand the door", ("Shed",), "Tags: home")


def test_a_label_inside_the_sentence_stays_in_the_title():
    assert parse_line("Ask @Ida about +Shed paint @phone").title == "Ask @Ida about +Shed paint"


@pytest.mark.parametrize(
    ("line", "expected_time"),
    [
        ("x 2027-01-05 2027-01-02 Sand pri:B", parse_instant("2027-01-05T00:00+01:00")),
        ("x (B) 2027-01-05 2027-01-02 Sand", parse_instant("2027-01-05T00:00+01:00")),
        ("x 2027-01-05 (B) 2027-01-02 Sand", parse_instant("2027-01-05T00:00+01:00")),
        ("x (B) Sand", NOW),
    ],
)
def test_reads_a_completed_task(line, expected_time):
    task = parse_line(line)

    assert (task.title, task.priority, task.completed_at) == ("Sand", 2, expected_time)


@pytest.mark.parametrize(
    "line",
    [
        "x-ray at 9:30",
        "(b) Mail ida@example.com about 2+2",
        "Call +4930123456",
        "Read https://example.com/t:1",
    ],
)
def test_text_that_only_resembles_the_syntax_stays_in_the_title(line):
    assert parse_line(line).title == line


@pytest.mark.parametrize(
    ("tag", "expected_rule", "expected_origin"),
    [
        ("rec:2w", "FREQ=WEEKLY;INTERVAL=2", "completion"),
        ("rec:+1m", "FREQ=MONTHLY", "date"),
        ("rec:+1b", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "date"),
    ],
)
def test_reads_a_recurrence(tag, expected_rule, expected_origin):
    task = parse_line(f"Sand {tag}")

    assert (task.recurrence_rule, task.repeat_from) == (expected_rule, expected_origin)


def test_an_unsupported_recurrence_is_reported():
    assert list_warnings(parse_file("(A) Sand rec:3b")) == [("recurrence_unsupported", "Sand")]


def test_a_task_may_name_its_parent():
    batch = parse_file("Roof p:1\nShed id:1", file_name="todo.txt")

    assert get_parent_titles(batch) == {"Shed": None, "Roof": "Shed"}


def test_a_file_with_another_name_is_recognized_by_its_syntax():
    assert len(parse_file("(A) Sand\nPaint +Shed\nSweep", file_name="work.txt").tasks) == 3


def test_a_line_that_equals_a_csv_heading_is_a_task():
    assert len(parse_file("Sand\nSummary\nPaint", file_name="todo.txt").tasks) == 3
