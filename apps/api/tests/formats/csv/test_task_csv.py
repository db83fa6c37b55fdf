import unicodedata
from datetime import date

import pytest

from daybranch.formats.errors import InvalidQuoteError, NonTaskTableError, TitleColumnMissingError
from tests.support.import_files import (
    NOW,
    get_parent_titles,
    list_warnings,
    parse_file,
    parse_instant,
)

CLEAN_FILE = "title,due date,priority\nÖl für señor Núñez,2027-03-14,1\nSweep,,4\n"
SAVED_FILES = {
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "spaces after commas": CLEAN_FILE.replace(",", ", "),
    "CRLF": CLEAN_FILE.replace("\n", "\r\n"),
    "CR": CLEAN_FILE.replace("\n", "\r"),
    "BOM": CLEAN_FILE.encode("utf-8-sig"),
    "UTF-16": CLEAN_FILE.encode("utf-16"),
    "NFD": unicodedata.normalize("NFD", CLEAN_FILE),
    "header case": CLEAN_FILE.replace("title,due date", "TITLE ,Due_Date"),
    "German header": CLEAN_FILE.replace("title,due date,priority", "Aufgabe,Fällig am,Priorität"),
    "blank rows": CLEAN_FILE.replace("\n", "\n\n,,\n  \n"),
    "title above the header": f"Task\n\n{CLEAN_FILE}",
    "Excel separator line": f"sep=,\n{CLEAN_FILE}",
    "repeated header": f"{CLEAN_FILE}title,due date,priority\n",
    "decimal numbers": CLEAN_FILE.replace(",1\n", ",1.0\n"),
    "priority names": CLEAN_FILE.replace(",1\n", ",Urgent\n"),
    "totals row": f"{CLEAN_FILE}Total,,5\n",
    "code fence": f"```csv\n{CLEAN_FILE}```\n",
}


@pytest.mark.parametrize("variant", SAVED_FILES)
def test_a_file_as_people_save_it_gives_the_tasks_of_a_clean_one(variant):
    assert parse_file(SAVED_FILES[variant]).tasks == parse_file(CLEAN_FILE).tasks


@pytest.mark.parametrize("minutes", ["1,000", "1.000"])
def test_a_number_with_a_possible_thousands_separator_is_reported(minutes):
    batch = parse_file(f"title;estimated minutes\nSand;{minutes}")

    assert list_warnings(batch) == [("invalid_value", "Sand")]


def test_a_last_row_that_sums_no_column_is_a_task():
    assert parse_file(f"{CLEAN_FILE}Total,,2").tasks[-1].title == "Total"


def test_reads_the_fields_of_a_task():
    [task] = parse_file(
        "title,notes,due,priority,context\nSand,Grit 120,2027-03-14,2,Home / Shed"
    ).tasks

    assert (task.title, task.notes, task.priority) == ("Sand", "Grit 120", 2)
    assert (task.due_date, task.context_path) == (date(2027, 3, 14), ("Home", "Shed"))


def test_a_comma_in_a_single_column_file_is_text():
    assert parse_file("title\nBuy nails, glue").tasks[0].title == "Buy nails, glue"


def test_an_unknown_column_is_added_to_the_notes():
    [task] = parse_file("title,notes,Cost\nSand,Grit 120,12 EUR").tasks

    assert task.notes == "Grit 120\n\nCost: 12 EUR"


@pytest.mark.parametrize("priority", ["7", "-1", "1.5", "NaN", "inf", "#N/A", "about 2"])
def test_an_invalid_value_is_reported_and_kept_in_the_notes(priority):
    batch = parse_file(f"title,priority\nSand,{priority}")

    assert (batch.tasks[0].priority, batch.tasks[0].notes) == (4, f"Priority: {priority}")
    assert list_warnings(batch) == [("invalid_value", "Sand")]


def test_labels_in_notes_are_in_the_language_of_the_user():
    assert parse_file("title,priority\nSand,9", locale="de-DE").tasks[0].notes == "Priorität: 9"


def test_a_row_without_a_title_is_named_in_a_warning():
    [warning] = parse_file("title,notes\nSand,\n\n,Grit 120").warnings.to_list()

    assert warning.code == "title_missing"
    assert (warning.items[0].name, warning.items[0].line_number) == ("Grit 120", 4)


def test_a_task_with_a_relative_date_has_the_same_key_on_another_day():
    content = "title,due\nSand,tomorrow"

    assert (
        parse_file(content).tasks[0].key
        == parse_file(content, now=NOW.replace(day=20)).tasks[0].key
    )


def test_a_long_title_is_shortened_and_kept_in_the_notes():
    [task] = parse_file(f"title\n{'x' * 250}").tasks

    assert len(task.title) == 200
    assert task.notes == f"Title: {'x' * 250}"


@pytest.mark.parametrize("status", ["done", "TRUE", "x", "✓", "Erledigt"])
def test_reads_a_done_status(status):
    assert parse_file(f"title,status\nSand,{status}").tasks[0].completed_at == NOW


def test_a_date_in_the_status_column_is_the_completion_date():
    [task] = parse_file("title,completed\nSand,2027-01-05").tasks

    assert task.completed_at == parse_instant("2027-01-05T00:00+01:00")


@pytest.mark.parametrize("progress", ["50", "50 %", "0.500", "0,5"])
def test_reads_progress_as_a_percentage_or_a_fraction(progress):
    assert parse_file(f"title;progress\nSand;{progress}").tasks[0].percent_done == 50


def test_a_due_time_schedules_the_task_in_the_time_zone_of_the_user():
    [task] = parse_file("title,due\nSand,2027-03-14 09:30").tasks

    assert task.scheduled_start == parse_instant("2027-03-14T08:30Z")


def test_a_child_may_precede_its_parent():
    batch = parse_file("id,parent id,title\n2,1.0,Child\n1,,Parent")

    assert list(get_parent_titles(batch).items()) == [("Parent", None), ("Child", "Parent")]


def test_a_parent_may_be_named_by_its_title():
    batch = parse_file("name,parent task\nParent,\nChild,Parent")

    assert get_parent_titles(batch)["Child"] == "Parent"


def test_a_repeated_id_names_the_nearest_earlier_row():
    batch = parse_file("id,parent id,title\n1,,Shed\n2,1,Roof\n1,,Pond\n2,1,Pump")

    assert get_parent_titles(batch) == {"Shed": None, "Roof": "Shed", "Pond": None, "Pump": "Pond"}


def test_a_missing_parent_is_reported():
    batch = parse_file("id,parent id,title\n1,9,Child")

    assert list_warnings(batch) == [("reference_not_found", "Child")]


def test_a_parent_cycle_is_broken_and_reported():
    batch = parse_file("id,parent id,title\n1,2,A\n2,1,B")

    assert get_parent_titles(batch) == {"A": "B", "B": None}
    assert list_warnings(batch) == [("reference_not_found", "B")]


def test_nesting_is_not_limited_by_the_recursion_depth():
    rows = [f"{level},{level - 1 or ''},Level {level}" for level in range(3000, 0, -1)]

    batch = parse_file("\n".join(["id,parent id,title", *rows]))

    assert batch.tasks[-1].title == "Level 3000"


def test_an_unclosed_quote_is_rejected_with_its_line():
    with pytest.raises(InvalidQuoteError, match="line 3"):
        parse_file('title,notes\nSand,\n"Paint,\nSweep,')


@pytest.mark.parametrize(
    ("content", "expected_headings"),
    [
        ("notes,due date\nGrit 120,2027-03-14", ["notes", "due date"]),
        ("Costs\nInvoice;Amount\nA-1;12,50", ["Invoice", "Amount"]),
        ("Key,Type\nA-1,Task\nA-2,Bug", ["Key", "Type"]),
    ],
)
def test_a_table_without_a_title_column_is_rejected_with_its_headings(content, expected_headings):
    with pytest.raises(TitleColumnMissingError) as error:
        parse_file(content)

    assert error.value.found_values == expected_headings


def test_a_table_of_events_is_rejected():
    with pytest.raises(NonTaskTableError):
        parse_file("Subject,Start Date,Start Time,All day event\nDentist,1/15/2027,9:00 AM,False")
