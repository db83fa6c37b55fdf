import json
from datetime import date

import pytest

from tests.support.import_files import (
    build_archive,
    get_parent_titles,
    list_warnings,
    parse_file,
    parse_instant,
)

WEEKLY_SERIES = {
    "id": "series",
    "schedule": {"interval": {"interval_multiplier": 1, "weekly": {"day_of_week": ["MONDAY"]}}},
}


def build_task(**fields):
    return {"id": "task", "title": "Sand", "status": "needsAction"} | fields


def build_occurrence(day, **fields):
    scheduled_time = [{"current": True, "start": f"2027-01-{day:02}T08:00:00Z"}]
    return build_task(id=day, task_recurrence_id="series", scheduled_time=scheduled_time, **fields)


def build_takeout(*tasks, **list_fields):
    task_list = {"title": "Shed", "items": tasks} | list_fields
    return json.dumps({"kind": "tasks#taskLists", "items": [task_list, {"title": "Empty"}]})


def test_reads_the_archive_as_takeout_delivers_it():
    archive = build_archive({"Takeout/Tasks/Tasks.json": build_takeout(build_task(notes="Twice"))})

    [task] = parse_file(archive).tasks

    assert (task.title, task.notes, task.context_path) == ("Sand", "Twice", ("Shed",))


def test_the_status_is_case_insensitive():
    task = build_task(status="COMPLETED", completed="2027-01-05T10:00:00Z")

    [parsed_task] = parse_file(build_takeout(task)).tasks

    assert parsed_task.completed_at == parse_instant("2027-01-05T10:00Z")


def test_a_subtask_may_precede_its_parent():
    content = build_takeout(build_task(id="door", title="Door", parent="task"), build_task())

    assert get_parent_titles(parse_file(content)) == {"Sand": None, "Door": "Sand"}


@pytest.mark.parametrize(
    "fields",
    [
        {"due": "2027-03-04T00:00:00.000Z"},
        {"scheduled_time": [{"current": True, "start": "2027-03-04T05:00:00Z"}]},
    ],
)
def test_midnight_is_a_date_without_a_time(fields):
    [task] = parse_file(build_takeout(build_task(**fields)), time_zone="America/New_York").tasks

    assert (task.due_date, task.scheduled_start) == (date(2027, 3, 4), None)


def test_a_scheduled_time_at_midnight_in_utc_is_on_its_local_day():
    task = build_task(scheduled_time=[{"current": True, "start": "2027-03-05T00:00:00Z"}])

    [task] = parse_file(build_takeout(task), time_zone="America/New_York").tasks

    assert task.due_date == date(2027, 3, 4)
    assert task.scheduled_start == parse_instant("2027-03-04T19:00-05:00")


def test_a_time_schedules_the_task_with_a_reminder():
    [task] = parse_file(build_takeout(build_occurrence(11))).tasks

    assert task.scheduled_start == parse_instant("2027-01-11T08:00Z")
    assert task.reminder_minutes_before == 0


def test_a_completed_task_is_done():
    content = build_takeout(build_task(status="completed", completed="2027-01-05T10:00:00Z"))

    assert parse_file(content).tasks[0].completed_at == parse_instant("2027-01-05T10:00Z")


def test_deleted_and_blank_tasks_are_left_out():
    content = build_takeout(build_task(), build_task(deleted=True), build_task(title=""))

    assert len(parse_file(content).tasks) == 1


@pytest.mark.parametrize("open_days", [(11, 18, 25), ()])
def test_a_series_is_one_repeating_task_after_its_completed_occurrences(open_days):
    occurrences = [build_occurrence(4, status="completed"), *map(build_occurrence, open_days)]

    done, series = parse_file(build_takeout(*occurrences, recurrences=[WEEKLY_SERIES])).tasks

    assert (done.recurrence_rule, series.recurrence_rule) == (None, "FREQ=WEEKLY;BYDAY=MO")
    assert series.scheduled_start == parse_instant("2027-01-11T08:00Z")


def test_a_stopped_series_does_not_repeat():
    content = build_takeout(build_occurrence(4), recurrences=[WEEKLY_SERIES | {"stopped": True}])

    assert [task.recurrence_rule for task in parse_file(content).tasks] == [None]


def test_an_unknown_schedule_is_reported():
    content = build_takeout(build_occurrence(11), recurrences=[{"id": "series"}])

    assert list_warnings(parse_file(content)) == [("recurrence_unsupported", "Sand")]
