"""Reads the CSV that OmniFocus exports. A project becomes a task, with its actions as subtasks."""

from datetime import datetime

from daybranch.formats.batch import ImportBatch
from daybranch.formats.csv import task_csv
from daybranch.formats.csv.dates import DateReader
from daybranch.formats.csv.table import CsvLayout, CsvRow, Table
from daybranch.formats.csv.task_csv_vocabulary import BOOLEANS
from daybranch.formats.csv.task_rows import iterate_task_tree
from daybranch.formats.items import ParsedTask
from daybranch.formats.keywords import index_by_keyword
from daybranch.formats.task_fields import (
    FLAGGED_PRIORITY,
    mark_task_cancelled,
    read_choice,
    read_integer,
    set_task_deadline,
)
from daybranch.formats.values import drop_midnight
from daybranch.schemas.rows import MAX_DURATION_MINUTES

LAYOUT = CsvLayout(
    {
        "id": "task id",
        "type": "",
        "title": "name",
        "availability": "status",
        "project": "",
        "first tag": "context",
        "available from": "start date, defer date",
        "deadline": "due date",
        "completed at": "completion date",
        "duration": "",
        "flagged": "",
        "notes": "",
        "tags": "",
    },
    required_columns=("id", "type", "title", "flagged"),
)

_STATUSES = index_by_keyword(
    {
        "open": "active, available, next, blocked, remaining",
        "on hold": "inactive, on hold",
        "done": "done, completed",
        "dropped": "dropped",
    }
)
_TAG_PATH_SEPARATOR = " : "


def parse_omnifocus_table(table: Table, batch: ImportBatch) -> None:
    # A perspective's headings, such as "Yesterday", are rows with only an id and a type.
    rows = [row for row in table.read_rows(LAYOUT) if row["title"] or row["flagged"]]
    _fill_parent_ids(rows)
    dates = DateReader.from_rows(rows, ("available from", "deadline", "completed at"), batch)
    former_keys = task_csv.build_keys_by_line(table, batch.options)
    tree = iterate_task_tree(rows, lambda row: _read_task(row, dates, batch), "omnifocus", batch)
    completion_times: dict[str | None, datetime | None] = {}
    for row, task in tree:
        task.former_key = former_keys.get(row.line_number)
        # The remaining actions of a done or dropped project have no status of their own.
        task.completed_at = task.completed_at or completion_times.get(task.parent_key)
        batch.add_item(task)
        completion_times[task.key] = task.completed_at


def _fill_parent_ids(rows: list[CsvRow]) -> None:
    """The parent of `1.2.3` is `1.2`. Without such a row, it is the project with the given name."""
    for row in rows:
        # A spreadsheet may write `1.2` as `1,2`, and `2` as `2.0`.
        row.cells["id"] = row["id"].replace(",", ".").removesuffix(".0")
    source_ids = {row["id"] for row in rows if row["id"]}
    project_titles = {row["title"] for row in rows if row["type"].casefold() == "project"}
    for row in rows:
        if (parent_id := row["id"].rpartition(".")[0]) in source_ids:
            row.cells["parent id"] = parent_id
        elif row["project"] in project_titles:
            row.cells["parent id"] = row["project"]


def _read_task(row: CsvRow, dates: DateReader, batch: ImportBatch) -> ParsedTask:
    task = task_csv.read_task(row, dates, batch)
    start = drop_midnight(dates.read(row["available from"], task))
    set_task_deadline(task, start, dates.read(row["deadline"], task), batch)
    minutes = row["duration"].removesuffix("m")
    task.estimated_minutes = read_integer(minutes, MAX_DURATION_MINUTES, "Duration", task, batch)
    if read_choice(row["flagged"], BOOLEANS, "Priority", task, batch):
        task.priority = FLAGGED_PRIORITY
    _read_status(row["availability"], task, batch)

    first_tag = row["first tag"] or row["tags"].partition(", ")[0]
    task.context_path = tuple(first_tag.split(_TAG_PATH_SEPARATOR))
    if row["tags"] != first_tag:
        batch.add_detail(task, "Tags", row["tags"])
    if not row["parent id"]:
        batch.add_detail(task, "Project", row["project"])
    return task


def _read_status(text: str, task: ParsedTask, batch: ImportBatch) -> None:
    match read_choice(text, _STATUSES, "Status", task, batch):
        case "on hold":
            task.is_someday = True
        case "done":
            task.completed_at = task.completed_at or batch.options.now
        case "dropped":
            mark_task_cancelled(task, batch)
