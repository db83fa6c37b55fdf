from datetime import date

import pytest

from tests.support.import_files import get_parent_titles, list_warnings, parse_file, parse_instant

HEADER = "TYPE,CONTENT,PRIORITY,INDENT,DATE,DATE_LANG,TIMEZONE,DURATION,DURATION_UNIT,DEADLINE"


def parse_rows(*rows: str, file_name="Garden.csv"):
    return parse_file("\n".join([HEADER, *rows]), file_name=file_name)


def test_the_project_and_its_sections_become_contexts():
    batch = parse_rows("meta,view_style=list", "task,Rake", ",,,,", "section,Pond", "task,Skim")

    assert [task.context_path for task in batch.tasks] == [("Garden",), ("Garden", "Pond")]


@pytest.mark.parametrize("file_name", ["Garden [2203306141].csv", "Garden (1).csv"])
def test_the_project_name_omits_a_suffix_of_the_file_name(file_name):
    assert parse_rows("task,Rake", file_name=file_name).tasks[0].context_path == ("Garden",)


def test_the_parent_is_the_nearest_earlier_task_with_a_smaller_indent():
    batch = parse_rows("task,A,4,", "task,B,4,2", "task,C,4,3", "task,D,4,2", "task,E,4,1")

    assert get_parent_titles(batch) == {"A": None, "B": "A", "C": "B", "D": "A", "E": None}


def test_priority_1_is_the_highest_and_4_the_default():
    assert [task.priority for task in parse_rows("task,A,1", "task,B,").tasks] == [1, 4]


def test_a_note_row_is_added_to_the_notes_of_the_task_above():
    assert parse_rows("task,Rake", "note,Borrow one").tasks[0].notes == "Comment: Borrow one"


def test_labels_move_from_the_title_to_the_notes():
    [task] = parse_rows("task,Mail kim@example.com @desk @quick").tasks

    assert (task.title, task.notes) == ("Mail kim@example.com", "Tags: desk, quick")


def test_the_address_of_a_link_moves_from_the_title_to_the_notes():
    [task] = parse_rows("task,Read [the guide](https://example.com)").tasks

    assert (task.title, task.notes) == ("Read the guide", "Link: https://example.com")


def test_a_time_and_a_duration_become_a_block_in_the_time_zone_of_the_row():
    [task] = parse_rows("task,Rake,4,1,tomorrow at 4pm,en,America/Chicago,45,minute").tasks

    assert task.scheduled_start == parse_instant("2027-01-09T22:00Z")
    assert task.scheduled_end == parse_instant("2027-01-09T22:45Z")


def test_a_date_is_read_in_the_language_of_the_row():
    assert parse_rows("task,Rake,4,1,3 avril,fr").tasks[0].due_date == date(2027, 4, 3)


def test_a_past_date_without_a_year_stays_overdue():
    assert parse_rows("task,Rake,4,1,4 Jan,en").tasks[0].due_date == date(2027, 1, 4)


def test_a_deadline_is_the_due_date_and_the_date_defers_the_task():
    [task] = parse_rows("task,Rake,4,1,2027-02-01,en,,,,2027-02-10").tasks

    assert (task.defer_until_date, task.due_date) == (date(2027, 2, 1), date(2027, 2, 10))


@pytest.mark.parametrize(
    ("text", "expected_rule"),
    [
        ("daily", "FREQ=DAILY"),
        ("every 3 weeks", "FREQ=WEEKLY;INTERVAL=3"),
        ("every other month", "FREQ=MONTHLY;INTERVAL=2"),
        ("every friday at 4pm", "FREQ=WEEKLY;BYDAY=FR"),
        ("every mon, wed and sat", "FREQ=WEEKLY;BYDAY=MO,WE,SA"),
        ("every other tuesday", "FREQ=WEEKLY;BYDAY=TU;INTERVAL=2"),
        ("every 2 weeks on monday", "FREQ=WEEKLY;BYDAY=MO;INTERVAL=2"),
        ("every morning", "FREQ=DAILY"),
        ("every first day", "FREQ=MONTHLY;BYMONTHDAY=1"),
        ("every 3rd of the month", "FREQ=MONTHLY;BYMONTHDAY=3"),
        ("every month on the 1st and 15th", "FREQ=MONTHLY;BYMONTHDAY=1,15"),
        ("every last workday", "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1"),
        ("every workday", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"),
        ("every 15th", "FREQ=MONTHLY;BYMONTHDAY=15"),
        ("every last day", "FREQ=MONTHLY;BYMONTHDAY=-1"),
        ("every 3rd sunday", "FREQ=MONTHLY;BYDAY=3SU"),
        ("every 14 jun", "FREQ=YEARLY;BYMONTH=6;BYMONTHDAY=14"),
        ("jeden Montag um 9 Uhr", "FREQ=WEEKLY;BYDAY=MO"),
        ("cada 3 de abril", "FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=3"),
        ("cada 2 días", "FREQ=DAILY;INTERVAL=2"),
    ],
)
def test_a_recurring_date_becomes_a_rule(text, expected_rule):
    assert parse_rows(f'task,Rake,4,1,"{text}"').tasks[0].recurrence_rule == expected_rule


def test_a_recurring_task_is_due_at_its_next_occurrence():
    assert parse_rows("task,Rake,4,1,every monday").tasks[0].due_date == date(2027, 1, 11)


def test_an_exclamation_mark_repeats_from_completion():
    assert parse_rows("task,Rake,4,1,every! 3 days").tasks[0].repeat_from == "completion"


def test_a_recurring_date_that_cannot_be_parsed_is_reported_and_kept_in_the_notes():
    batch = parse_rows("task,Rake,4,1,every 2 hours")

    assert batch.tasks[0].notes == "Repeat: every 2 hours"
    assert list_warnings(batch) == [("recurrence_unsupported", "Rake")]


def test_an_attachment_in_a_comment_gives_its_name_and_link():
    attachment = '[[file {"file_name":"plan.pdf","file_url":"https://example.com/1"}]]'

    [task] = parse_file(f"TYPE\tCONTENT\ntask\tSand\nnote\tSee this {attachment}").tasks

    assert task.notes == "Comment: See this\nAttachment: plan.pdf (https://example.com/1)"
