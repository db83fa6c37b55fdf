from datetime import date

import pytest

from tests.support.import_files import NOW, get_parent_titles, list_warnings, parse_file

HEADER = (
    "Task ID,Type,Name,Status,Project,Context,Start Date,Due Date,Completion Date,Duration,"
    "Flagged,Notes,Tags"
)
PROJECT = "1,Project,Garden,active,,,,,,,0,,"
ACTION = "1.1,Action,Order bulbs,,Garden,,2027-03-01 00:00:00 +0000,,,30m,1,,"


def parse_rows(*rows, **options):
    return parse_file("\n".join([HEADER, *rows]), **options)


def test_an_action_is_a_subtask_of_its_project():
    batch = parse_rows(PROJECT, ACTION, "1.1.1,Action,Compare prices,,Garden,,,,,,0,,")

    assert get_parent_titles(batch) == {
        "Garden": None,
        "Order bulbs": "Garden",
        "Compare prices": "Order bulbs",
    }


@pytest.mark.parametrize("source_id", ['"1,1"', "01. Jan"])
def test_the_nesting_survives_ids_that_a_spreadsheet_has_reformatted(source_id):
    batch = parse_rows(PROJECT, ACTION.replace("1.1", source_id))

    assert get_parent_titles(batch)["Order bulbs"] == "Garden"


def test_an_ordinary_export_has_no_warnings_and_no_notes():
    batch = parse_rows(PROJECT, ACTION)

    assert (list_warnings(batch), [task.notes for task in batch.tasks]) == ([], ["", ""])


@pytest.mark.parametrize("time_zone", ["Europe/Berlin", "America/Los_Angeles"])
def test_the_start_date_defers_the_task(time_zone):
    _, action = parse_rows(PROJECT, ACTION, time_zone=time_zone).tasks

    assert (action.defer_until_date, action.scheduled_start) == (date(2027, 3, 1), None)


def test_reads_the_duration_and_the_flag():
    _, action = parse_rows(PROJECT, ACTION).tasks

    assert (action.estimated_minutes, action.priority) == (30, 2)


def test_a_due_time_is_a_deadline_on_the_local_date():
    [task] = parse_rows("1,Action,Sow,,,,,2027-03-01 23:30:00 +0000,,,0,,").tasks

    assert (task.due_date, task.scheduled_start) == (date(2027, 3, 2), None)
    assert task.notes == "Due time: 00:30"


def test_the_first_tag_is_the_context():
    [task] = parse_rows('1,Action,Sow,,,Home : Yard,,,,,0,,"Home : Yard, Sunny"').tasks

    assert (task.context_path, task.notes) == (("Home", "Yard"), "Tags: Home : Yard, Sunny")


def test_a_project_on_hold_is_for_someday():
    assert parse_rows("1,Project,Pond,inactive,,,,,,,0,,").tasks[0].is_someday


@pytest.mark.parametrize("status", ["done", "dropped"])
def test_a_finished_project_is_done_with_its_remaining_actions(status):
    batch = parse_rows(PROJECT.replace("active", status), ACTION)

    assert [task.completed_at for task in batch.tasks] == [NOW, NOW]


def test_the_headings_of_a_perspective_are_not_tasks():
    batch = parse_rows("1,Yesterday", ACTION)

    assert (get_parent_titles(batch), list_warnings(batch)) == ({"Order bulbs": None}, [])
    assert batch.tasks[0].notes == "Project: Garden"
