"""Reads the CSV that Todoist exports for one project."""

import re
from datetime import date
from zoneinfo import ZoneInfo

from pydantic import ValidationError

from daybranch.core.units import MINUTES_PER_DAY
from daybranch.formats.batch import ImportBatch, build_key, build_normalized_key
from daybranch.formats.csv.dates import DateReader
from daybranch.formats.csv.table import CsvLayout, CsvRow, Table
from daybranch.formats.csv.task_rows import add_unknown_cells, report_missing_title
from daybranch.formats.csv.todoist_recurrence import is_recurring, parse_recurrence
from daybranch.formats.errors import UndecodableNameError
from daybranch.formats.export_model import ExportModel, Text
from daybranch.formats.items import ContextPath, ParsedTask
from daybranch.formats.keywords import normalize_keyword
from daybranch.formats.limits import MAX_IMPORT_ITEMS
from daybranch.formats.task_fields import (
    get_local_date,
    read_choice,
    read_integer,
    read_time_zone,
    schedule_task,
    set_task_dates,
    set_task_rule,
)
from daybranch.formats.values import MINUTE, get_date
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.schemas.rows import MAX_DURATION_MINUTES

_COLUMNS = (
    "type content description priority indent author responsible date date_lang timezone "
    "duration duration_unit deadline deadline_lang is_collapsed"
)
LAYOUT = CsvLayout(dict.fromkeys(_COLUMNS.split(), ""), required_columns=("type", "content"))

_PRIORITIES = {"1": 1, "2": 2, "3": 3, "4": 4}
_LABEL = re.compile(r"(?:^| )@([^\s@]+)")
_MARKDOWN_LINK = re.compile(r"\[([^\[\]]+)\]\((\w+:[^\s()]+)\)")
_ATTACHMENT = re.compile(r"\[\[file (\{(?:(?!\[\[file ).)*?\})\]\]")
# A backup appends the project's id to its name.
_PROJECT_ID_SUFFIX = re.compile(r" ?\[\w+\]$")


class _Attachment(ExportModel):
    file_name: Text = ""
    file_url: Text = ""
    # A link with a preview has these two instead.
    title: Text = ""
    url: Text = ""


def parse_todoist_table(table: Table, batch: ImportBatch) -> None:
    if "\N{REPLACEMENT CHARACTER}" in table.name:
        raise UndecodableNameError(f"the project name {table.name!r} is not UTF-8")
    rows = table.read_rows(LAYOUT)
    dates = DateReader.from_rows(rows, ("date", "deadline"), batch)
    project_name = _PROJECT_ID_SUFFIX.sub("", table.name).strip() or "Todoist"
    context_path: ContextPath = (project_name,)
    ancestors: list[tuple[int, ParsedTask]] = []

    for row in rows:
        row_type = normalize_keyword(row["type"])
        if row_type == "section":
            context_path = (project_name, row["content"])
            ancestors.clear()
        elif row_type == "note" and ancestors:
            _, previous_task = ancestors[-1]
            _read_comment(row["content"], previous_task, batch)
        elif row_type == "task" and row["content"]:
            task = _read_task(row, context_path, dates, batch)
            indent = read_integer(row["indent"], MAX_IMPORT_ITEMS, "Other", task, batch) or 1
            while ancestors and ancestors[-1][0] >= indent:
                ancestors.pop()
            if ancestors:
                _, parent = ancestors[-1]
                task.parent_key = parent.key
                task.key = build_key(parent.key, task.title)
                task.fallback_key = build_normalized_key(
                    parent.fallback_key or parent.key, task.title
                )
            batch.add_item(task)
            ancestors.append((indent, task))
        elif row_type == "task":
            report_missing_title(row, batch)
        elif row_type != "meta":
            name = row["content"] or row.format_values()
            batch.warnings.add(ImportWarningCode.ITEM_UNSUPPORTED, name)


def _read_task(
    row: CsvRow, context_path: ContextPath, dates: DateReader, batch: ImportBatch
) -> ParsedTask:
    plain_content = _LABEL.sub("", _MARKDOWN_LINK.sub(r"\1", row["content"]))
    # Todoist shows a task that starts with "* " without a checkbox.
    title = plain_content.removeprefix("* ").strip() or row["content"]
    task = ParsedTask(
        key=build_key("todoist", *context_path, title),
        fallback_key=build_normalized_key("todoist project", context_path[0], title),
        title=title,
        notes=row["description"],
        context_path=context_path,
    )
    if priority := read_choice(row["priority"], _PRIORITIES, "Priority", task, batch):
        task.priority = priority
    _read_dates(row, task, dates, batch)
    _read_duration(row, task, batch)
    for _, url in _MARKDOWN_LINK.findall(row["content"]):
        batch.add_detail(task, "Link", url)
    batch.add_detail(task, "Tags", ", ".join(_LABEL.findall(row["content"])))
    batch.add_detail(task, "Assignee", row["responsible"])
    add_unknown_cells(row, task, batch)
    return task


def _read_comment(content: str, task: ParsedTask, batch: ImportBatch) -> None:
    try:
        attachments = list(map(_Attachment.model_validate_json, _ATTACHMENT.findall(content)))
    except ValidationError:
        batch.add_detail(task, "Comment", content)
        return
    batch.add_detail(task, "Comment", _ATTACHMENT.sub("", content).strip())
    for file in attachments:
        batch.add_attachment(task, file.file_name or file.title, file.file_url or file.url)


def _read_dates(row: CsvRow, task: ParsedTask, dates: DateReader, batch: ImportBatch) -> None:
    zone = read_time_zone(row["timezone"], task, batch)
    if is_recurring(row["date"]):
        planned = _read_recurrence(row["date"], task, zone, batch)
    else:
        planned = dates.read(row["date"], task, row["date_lang"])
    if deadline := dates.read(row["deadline"], task, row["deadline_lang"]):
        set_task_dates(task, planned, get_local_date(deadline, zone), zone)
    else:
        set_task_dates(task, None, planned, zone)


def _read_recurrence(
    text: str, task: ParsedTask, zone: ZoneInfo, batch: ImportBatch
) -> date | None:
    """Sets the rule of `task` and returns its next occurrence, which the export omits."""
    recurrence = parse_recurrence(text, batch.options.today)
    if recurrence is None:
        batch.report_unsupported_rule(task, text)
        return None
    set_task_rule(task, recurrence.rule, zone, batch)
    task.repeat_from = recurrence.repeat_from
    task.has_relative_dates = True
    next_date = get_date(recurrence.next_occurrence)
    batch.warnings.add(ImportWarningCode.DATE_INFERRED, task.title, text, next_date)
    return recurrence.next_occurrence


def _read_duration(row: CsvRow, task: ParsedTask, batch: ImportBatch) -> None:
    unit_minutes = MINUTES_PER_DAY if normalize_keyword(row["duration_unit"]) == "day" else 1
    max_amount = MAX_DURATION_MINUTES // unit_minutes
    if amount := read_integer(row["duration"], max_amount, "Duration", task, batch):
        task.estimated_minutes = amount * unit_minutes
        if task.scheduled_start:
            schedule_task(task, task.scheduled_start, task.estimated_minutes * MINUTE)
