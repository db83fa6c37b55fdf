from datetime import timedelta

import pytest

from daybranch.formats.errors import NonTaskTableError
from tests.support.import_files import list_warnings, parse_file, parse_instant

CLOCKIFY_FILE = (
    "Project,Client,Description,Task,User,Billable,Start Date,Start Time,End Date,End Time,"
    "Duration (h)\n"
    "Website,Acme,Kick-off,General,Sam,Yes,01/14/2027,09:00:00 AM,01/14/2027,10:30:00 AM,01:30:00"
)
FILES_BY_SOURCE = {
    "Clockify": CLOCKIFY_FILE,
    "Clockify in German": "Projekt;Kunde;Beschreibung;Startdatum;Startzeit;Enddatum;Endzeit\n"
    "Website;Acme;Kick-off;14.01.2027;09:00;14.01.2027;10:30",
    "Clockify in Spanish": "Proyecto,Cliente,Descripción,Fecha de inicio,Hora de inicio,"
    'Duración (decimal)\nWebsite,Acme,Kick-off,14/01/2027,09:00:00,"1,50"',
    "Toggl": "Description,Duration,Member,Client,Project,Tags,Start date,Start time,Stop date,"
    "Stop time\nKick-off,1:30:00,Sam,Acme,Website,-,2027-01-14,09:00:00,2027-01-14,10:30:00",
    "earlier Toggl": "User,Client,Project,Description,Start date,Start time,Duration,Amount ()\n"
    "Sam,Acme,Website,Kick-off,2027-01-14,09:00:00,01:30:00,",
}


def parse_rows(*rows):
    header = "User,Description,Billable,Start date,Start time,End time"
    return parse_file("\n".join([header, *rows]))


@pytest.mark.parametrize("source", FILES_BY_SOURCE)
def test_a_row_is_a_diary_entry_under_its_client_and_project(source):
    batch = parse_file(FILES_BY_SOURCE[source])

    [entry] = batch.diary_entries
    assert entry.start == parse_instant("2027-01-14T09:00+01:00")
    assert entry.end - entry.start == timedelta(minutes=90)
    assert (entry.context_path, batch.tasks, list_warnings(batch)) == (("Acme", "Website"), [], [])


def test_the_note_has_the_description_and_the_task():
    assert parse_file(CLOCKIFY_FILE).diary_entries[0].notes == "Kick-off\n\nTask: General"


def test_a_dash_is_an_empty_value():
    assert parse_file(FILES_BY_SOURCE["Toggl"]).diary_entries[0].notes == "Kick-off"


def test_an_end_time_before_the_start_time_is_on_the_next_day():
    [entry] = parse_rows("Sam,Deploy,No,2027-01-14,23:30,00:15").diary_entries

    assert entry.end - entry.start == timedelta(minutes=45)


def test_several_people_are_named_in_a_warning_and_in_the_notes():
    batch = parse_rows("Sam,Call,No,2027-01-14,9:00,9:30", "Ida,Call,No,2027-01-14,9:00,9:30")

    assert list_warnings(batch) == [("several_people", "Sam"), ("several_people", "Ida")]
    assert batch.diary_entries[1].notes == "Call\n\nPerson: Ida"


def test_a_row_without_times_names_no_further_person():
    batch = parse_rows("Sam,Call,No,2027-01-14,9:00,9:30", "Total,,,,,")

    assert list_warnings(batch) == [("item_unreadable", "Total")]


def test_an_entry_that_is_not_billable_says_so_if_others_are():
    batch = parse_rows("Sam,Call,Yes,2027-01-14,9:00,9:30", "Sam,Lunch,No,2027-01-14,12:00,13:00")

    assert [entry.notes for entry in batch.diary_entries] == ["Call", "Lunch\n\nBillable: No"]


@pytest.mark.parametrize(
    "times", ["2027-01-14,9:00,", "2027-01-14,soon,9:30", ",9:00,9:30", "2027-01-14,9:00,9:00"]
)
def test_a_row_without_a_start_or_a_length_is_reported(times):
    batch = parse_rows(f"Sam,Call,No,{times}")

    assert batch.diary_entries == []
    assert ("item_unreadable", "Call") in list_warnings(batch)


@pytest.mark.parametrize(
    "content",
    [
        "Project,Client,Task,Time (h),Time (decimal)\nWebsite,Acme,General,1:30,1.50",
        "Project,Client,Title,Duration\nWebsite,Acme,Kick-off,01:30:00",
        "Project,Task,Billable,Start Date,Duration (h)\nWebsite,General,Yes,01/14/2027,01:30:00",
    ],
)
def test_a_report_without_start_times_is_rejected(content):
    with pytest.raises(NonTaskTableError):
        parse_file(content)


@pytest.mark.parametrize(
    "content",
    [
        "Task,Client,Duration\nSand,Acme,2 h",
        "Task,Client,Duration,Due\nSand,Acme,01:30:00,2027-01-14",
    ],
)
def test_a_task_list_with_clients_and_estimates_is_not_a_time_report(content):
    assert len(parse_file(content).tasks) == 1


def test_a_task_list_with_times_is_not_a_time_report():
    batch = parse_file(
        "Task,Description,Start date,Start time,End time\nSand,,2027-01-14,9:00,9:30"
    )

    assert (len(batch.tasks), batch.diary_entries) == (1, [])
