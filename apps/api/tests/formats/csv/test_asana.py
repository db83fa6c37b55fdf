from datetime import date

from tests.support.import_files import get_parent_titles, list_warnings, parse_file, parse_instant

HEADER = (
    "Task ID,Created At,Completed At,Last Modified,Name,Section/Column,Assignee,Assignee Email,"
    "Start Date,Due Date,Tags,Notes,Projects,Parent task"
)
TASK = "1209000000000001,2027-01-02,,2027-01-03,Launch,Doing,,,2027-02-01,2027-02-15,,,Website,"
SUBTASK = "1209000000000002,2027-01-02,2027-01-05,2027-01-05,Write copy,,,,,,,,,Launch"


def parse_rows(*rows):
    return parse_file("\n".join([HEADER, *rows]))


def test_an_ordinary_export_has_no_warnings_and_no_notes():
    batch = parse_rows(TASK, SUBTASK)

    assert (list_warnings(batch), [task.notes for task in batch.tasks]) == ([], ["", ""])


def test_the_project_and_the_section_are_nested_contexts():
    assert parse_rows(TASK).tasks[0].context_path == ("Website", "Doing")


def test_the_default_section_is_no_context():
    [task] = parse_rows(TASK.replace("Doing", "Untitled section")).tasks

    assert task.context_path == ("Website",)


def test_reads_the_start_and_due_dates():
    [task] = parse_rows(TASK).tasks

    assert (task.defer_until_date, task.due_date) == (date(2027, 2, 1), date(2027, 2, 15))


def test_a_subtask_names_its_parent_by_title():
    assert get_parent_titles(parse_rows(TASK, SUBTASK))["Write copy"] == "Launch"


def test_a_task_with_a_completion_date_is_done():
    _, task = parse_rows(TASK, SUBTASK).tasks

    assert task.completed_at == parse_instant("2027-01-05T00:00+01:00")


def test_ids_that_a_spreadsheet_has_rounded_do_not_identify_a_task():
    row = TASK.replace("1209000000000001", "1.209E+15")

    assert parse_rows(row).tasks[0].key != parse_rows(row.replace("Launch", "Plan")).tasks[0].key
