from datetime import date, time, timedelta
from io import BytesIO

import pytest
from openpyxl import Workbook

from daybranch.formats.errors import ImportTooLargeError, TitleColumnMissingError, TooManyItemsError
from tests.support.import_files import build_archive, list_warnings, parse_file, parse_instant


def build_workbook(**rows_by_sheet) -> Workbook:
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    return workbook


def save_workbook(workbook: Workbook) -> bytes:
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_sheets(**rows_by_sheet):
    return parse_file(save_workbook(build_workbook(**rows_by_sheet)))


def test_a_workbook_gives_the_tasks_of_the_same_csv_file():
    batch = parse_sheets(
        Tasks=[["Shed"], [], ["Title", "Due date", "Priority"], ["Öl", date(2027, 3, 4), 2]]
    )

    assert batch.tasks == parse_file("Title,Due date,Priority\nÖl,2027-03-04,2").tasks


def test_reads_cells_that_hold_a_time_or_a_duration():
    [entry] = parse_sheets(
        Report=[
            ["User", "Description", "Start Date", "Start Time", "Duration (h)"],
            ["Sam", "Kick-off", date(2027, 1, 14), time(9), timedelta(hours=25)],
        ]
    ).diary_entries

    assert entry.end == parse_instant("2027-01-15T10:00+01:00")


def test_a_cell_formatted_as_a_percentage_is_read_as_shown():
    workbook = build_workbook(Tasks=[["Title", "Progress"], ["Sand", 1]])
    workbook["Tasks"]["B2"].number_format = "0%"

    assert parse_file(save_workbook(workbook)).tasks[0].percent_done == 100


def test_reads_every_sheet_and_names_those_that_it_skips():
    batch = parse_sheets(
        Cover=[["Plans for 2027"]], Shed=[["Title"], ["Sand"]], Pond=[["Title"], ["Dig"]]
    )

    assert [task.title for task in batch.tasks] == ["Sand", "Dig"]
    assert list_warnings(batch) == [("file_skipped", "Cover")]


def test_a_hidden_sheet_is_not_read():
    workbook = build_workbook(Shed=[["Title"], ["Sand"]], Options=[["Name"], ["High"]])
    workbook["Options"].sheet_state = "hidden"

    assert len(parse_file(save_workbook(workbook)).tasks) == 1


def test_reads_a_workbook_inside_an_archive():
    content = save_workbook(build_workbook(Tasks=[["Title"], ["Sand"]]))

    assert len(parse_file(build_archive({"tasks.xlsx": content})).tasks) == 1


def test_a_sheet_without_a_title_column_is_rejected_with_its_headings():
    with pytest.raises(TitleColumnMissingError) as error:
        parse_sheets(Costs=[["Invoice", "Amount"], ["A-1", 12]])

    assert error.value.found_values == ["Invoice", "Amount"]


def test_the_size_limit_applies_after_unpacking():
    with pytest.raises(ImportTooLargeError):
        parse_file(build_archive({"xl/workbook.xml": " " * 21 * 1024**2}))


def test_a_small_workbook_that_spans_millions_of_cells_is_rejected():
    with pytest.raises(TooManyItemsError):
        parse_sheets(Tasks=[{"XFD": "x"}] * 400)
