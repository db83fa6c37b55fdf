"""The sources that export tables. Each is a column mapping with a function for its rules."""

from collections.abc import Callable
from typing import NamedTuple

from daybranch.formats.batch import ImportBatch
from daybranch.formats.csv import (
    asana,
    contact_csv,
    omnifocus,
    outlook_tasks,
    task_csv,
    ticktick,
    time_entries,
    todoist,
)
from daybranch.formats.csv.table import Table
from daybranch.imports.schemas import ImportFormat


class _Source(NamedTuple):
    format: ImportFormat
    parse_table: Callable[[Table, ImportBatch], None]


# If two layouts know as many of a table's columns, the earlier one reads it.
_SOURCES_BY_LAYOUT = {
    ticktick.LAYOUT: _Source(ImportFormat.TICKTICK, ticktick.parse_ticktick_table),
    todoist.LAYOUT: _Source(ImportFormat.TODOIST, todoist.parse_todoist_table),
    omnifocus.LAYOUT: _Source(ImportFormat.OMNIFOCUS, omnifocus.parse_omnifocus_table),
    outlook_tasks.LAYOUT: _Source(ImportFormat.OUTLOOK_TASKS, outlook_tasks.parse_outlook_table),
    asana.LAYOUT: _Source(ImportFormat.ASANA, asana.parse_asana_table),
    task_csv.LAYOUT: _Source(ImportFormat.TASK_CSV, task_csv.parse_task_table),
    time_entries.LAYOUT: _Source(ImportFormat.TIME_ENTRIES, time_entries.parse_time_entry_table),
    contact_csv.LAYOUT: _Source(ImportFormat.CONTACT_CSV, contact_csv.parse_contact_table),
}
LAYOUTS = tuple(_SOURCES_BY_LAYOUT)


def parse_table(table: Table, batch: ImportBatch) -> ImportFormat:
    source = _SOURCES_BY_LAYOUT[table.header.layout]
    source.parse_table(table, batch)
    return source.format
