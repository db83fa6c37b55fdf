"""Reads the CSV that Outlook exports for a task folder, which is a list in Microsoft To Do."""

import re

from daybranch.formats.batch import ImportBatch, build_normalized_key
from daybranch.formats.csv import task_csv
from daybranch.formats.csv.dates import DateReader
from daybranch.formats.csv.table import CsvLayout, CsvRow, Table
from daybranch.formats.csv.task_csv_vocabulary import BOOLEANS, IS_DONE_BY_STATUS
from daybranch.formats.csv.task_rows import iterate_task_tree
from daybranch.formats.items import ParsedTask
from daybranch.formats.keywords import index_by_keyword, normalize_keyword
from daybranch.formats.task_fields import read_choice
from daybranch.formats.values import convert_to_instant, parse_number

# `private`, `sensitivity`, `actual work` and `schedule priority` always have a value, and are
# listed so that it stays out of the notes.
LAYOUT = CsvLayout(
    {
        "title": "subject, betreff, asunto",
        "start date": "beginnt am, fecha de comienzo, fecha de inicio",
        "due date": "fällig am, fecha de vencimiento, vencimiento",
        "has reminder": "reminder on/off, erinnerung ein/aus, aviso activado/desactivado",
        "reminder date": "erinnerungsdatum, erinnerung am, fecha de aviso, fecha del aviso",
        "reminder time": "erinnerungszeit, erinnerung um, hora de aviso, hora del aviso",
        "completed at": "date completed, erledigt am, fecha de finalización",
        "progress": "% complete, % erledigt, % abgeschlossen, % completado",
        "estimated minutes": "total work, gesamtaufwand, trabajo total",
        "actual work": "ist-aufwand, trabajo real",
        "categories": "kategorien, categorías",
        "notes": "notizen, notas",
        "priority": "priorität, prioridad",
        "state": "status, estado",
        "private": "privat, privado",
        "sensitivity": "vertraulichkeit, confidencialidad, carácter",
        "schedule priority": "schedule+ priorität, prioridad de schedule+",
    },
    required_columns=("title", "has reminder or reminder date or sensitivity", "progress"),
)

_DATE_COLUMNS = ("start date", "due date", "reminder date", "completed at")
_NO_DATE = re.compile(r"none|keine( angabe)?|ohne|ningun[oa]|0\D0\D00|.*\D4501", re.IGNORECASE)
_CATEGORY_SEPARATOR = re.compile(r"[;,] *")
_SWITCH_VALUES = BOOLEANS | index_by_keyword({True: "on, ein", False: "off, aus"})
_OPEN_STATES = index_by_keyword(
    {
        "deferred": "deferred, zurückgestellt, aplazada",
        "waiting": "waiting on someone else, wartet auf jemand anderen, "
        "a la espera de otra persona",
    }
)


def parse_outlook_table(table: Table, batch: ImportBatch) -> None:
    rows = table.read_rows(LAYOUT)
    for row in rows:
        row.cells.update({name: "" for name in _DATE_COLUMNS if _NO_DATE.fullmatch(row[name])})
    dates = DateReader.from_rows(rows, _DATE_COLUMNS, batch)
    former_keys = task_csv.build_keys_by_line(table, batch.options)
    tree = iterate_task_tree(
        rows, lambda row: _read_task(row, table.name, dates, batch), table.name, batch
    )
    for row, task in tree:
        task.key, task.fallback_key = _build_content_key(task), task.key
        task.former_key = former_keys.get(row.line_number)
        batch.add_item(task)


def _build_content_key(task: ParsedTask) -> str:
    """A title recurs in other lists, and in each finished occurrence of a repeating task."""
    state = "done" if task.completed_at else "open"
    return build_normalized_key("outlook", task.title, str(task.due_date), task.notes, state)


def _read_task(row: CsvRow, list_name: str, dates: DateReader, batch: ImportBatch) -> ParsedTask:
    task = task_csv.read_task(row, dates, batch)
    task.estimated_minutes = task.estimated_minutes or None
    first_category, *other_categories = _CATEGORY_SEPARATOR.split(row["categories"])
    task.context_path = (first_category or list_name,)
    batch.add_detail(task, "Tags", ", ".join(other_categories))
    _read_state(row, task, batch)

    has_reminder = read_choice(row["has reminder"], _SWITCH_VALUES, "Reminder", task, batch)
    if has_reminder is not False:
        reminder = dates.read_with_time(row["reminder date"], row["reminder time"], task)
        zone = batch.options.time_zone
        task.reminder_at = convert_to_instant(reminder, zone) if reminder else None
    return task


def _read_state(row: CsvRow, task: ParsedTask, batch: ImportBatch) -> None:
    # Outlook writes progress as a fraction, so `1.000` is 100%.
    is_done = parse_number(row["progress"]) == 1
    if not is_done:
        task_csv.read_progress(row["progress"], task, batch)
    match _OPEN_STATES.get(normalize_keyword(row["state"])):
        case "deferred":
            task.is_someday = True
        case "waiting":
            batch.add_detail(task, "Status", row["state"])
        case _:
            is_done = read_choice(row["state"], IS_DONE_BY_STATUS, "Status", task, batch) or is_done
    if is_done or task.percent_done == 100:
        task.completed_at = task.completed_at or batch.options.now
