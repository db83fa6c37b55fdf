"""Reads the CSV that Asana exports for a project or for My tasks."""

import re

from daybranch.formats.batch import ImportBatch, build_key
from daybranch.formats.csv import task_csv
from daybranch.formats.csv.dates import DateReader
from daybranch.formats.csv.table import CsvLayout, CsvRow, Table
from daybranch.formats.csv.task_rows import iterate_task_tree
from daybranch.formats.items import ParsedTask

LAYOUT = CsvLayout(
    {
        "id": "task id",
        "created at": "",
        "completed at": "",
        "last modified": "",
        "title": "name",
        "section": "section/column, column",
        "assignee": "",
        "assignee email": "",
        "start date": "",
        "due date": "",
        "tags": "",
        "notes": "",
        "projects": "",
        "parent id": "parent task id, parent task",
        "priority": "priorität, prioridad",
    },
    required_columns=("id", "created at", "last modified", "title"),
)

_DEFAULT_SECTION = re.compile(
    r"\(no section\)|untitled section|unbenannter abschnitt|sección sin (nombre|título)",
    re.IGNORECASE,
)
# A comma inside a project's name is usually followed by a space.
_PROJECT_SEPARATOR = re.compile(r",(?! )")


def parse_asana_table(table: Table, batch: ImportBatch) -> None:
    rows = table.read_rows(LAYOUT)
    dates = DateReader.from_rows(rows, ("created at", *task_csv.DATE_COLUMNS), batch)
    former_keys = task_csv.build_keys_by_line(table, batch.options)
    tree = iterate_task_tree(rows, lambda row: _read_task(row, dates, batch), table.name, batch)
    for row, task in tree:
        # A spreadsheet rounds a 16-digit id to a value such as `1.20902E+15`, which is not unique.
        if row["id"].isdecimal():
            task.key, task.fallback_key = build_key("asana", row["id"]), task.key
        task.former_key = former_keys.get(row.line_number)
        batch.add_item(task)


def _read_task(row: CsvRow, dates: DateReader, batch: ImportBatch) -> ParsedTask:
    task = task_csv.read_task(row, dates, batch)
    first_project, *other_projects = _PROJECT_SEPARATOR.split(row["projects"])
    if first_project:
        section = "" if _DEFAULT_SECTION.fullmatch(row["section"]) else row["section"]
        task.context_path = (first_project, section)
    batch.add_detail(task, "Project", ", ".join(other_projects))
    batch.add_detail(task, "Tags", row["tags"])
    batch.add_detail(task, "Assignee", row["assignee"] or row["assignee email"])
    return task
