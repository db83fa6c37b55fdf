from datetime import date

import pytest

from tests.support.import_files import NOW, list_warnings, parse_file, parse_instant

HEADER = "Subject,Due Date,Reminder On/Off,Reminder Date,Reminder Time,% Complete,Categories,Status"
DEFERRED = "Renew lease,12/16/2027,True,12/15/2027,9:00:00 AM,0.000,Work,Deferred"
COMPLETED = "File report,1/5/2027,False,,,1.000,Work,Completed"


def parse_rows(*rows):
    return parse_file("\n".join([HEADER, *rows]))


def test_an_ordinary_export_has_no_warnings_and_no_notes():
    batch = parse_rows(DEFERRED, COMPLETED)

    assert (list_warnings(batch), [task.notes for task in batch.tasks]) == ([], ["", ""])


def test_the_first_category_is_the_context():
    [task] = parse_rows("Call,,False,,,0.000,Work;Phone,Not Started").tasks

    assert (task.context_path, task.notes) == (("Work",), "Tags: Phone")


def test_the_file_name_is_the_context_of_a_task_without_a_category():
    batch = parse_file(f"{HEADER}\nMilk,,False,,,0.000,,Not Started", file_name="Groceries.CSV")

    assert batch.tasks[0].context_path == ("Groceries",)


def test_reads_the_reminder_in_the_time_zone_of_the_user():
    assert parse_rows(DEFERRED).tasks[0].reminder_at == parse_instant("2027-12-15T09:00+01:00")


def test_a_reminder_that_is_off_is_left_out():
    assert parse_rows(DEFERRED.replace("True", "False")).tasks[0].reminder_at is None


def test_a_deferred_task_is_for_someday():
    assert parse_rows(DEFERRED).tasks[0].is_someday


def test_a_completed_task_is_done():
    _, task = parse_rows(DEFERRED, COMPLETED).tasks

    assert (task.completed_at, task.due_date) == (NOW, date(2027, 1, 5))


def test_progress_is_a_fraction():
    assert parse_rows("Call,,False,,,0.250,,In Progress").tasks[0].percent_done == 25


@pytest.mark.parametrize("text", ["None", "0/0/00", "1/1/4501"])
def test_a_placeholder_is_no_date(text):
    batch = parse_rows(f"Call,{text},False,,,0.000,,Not Started")

    assert (batch.tasks[0].due_date, list_warnings(batch)) == (None, [])


def test_a_german_export_gives_the_same_task():
    batch = parse_file(
        "Betreff,Fällig am,Erinnerung Ein/Aus,Erinnerungsdatum,Erinnerungszeit,% erledigt,"
        'Kategorien,Status\nRenew lease,16.12.2027,Ein,15.12.2027,09:00:00,"0,000",Work,'
        "Zurückgestellt"
    )

    assert batch.tasks[0].is_someday
    assert batch.tasks[0].reminder_at == parse_rows(DEFERRED).tasks[0].reminder_at
