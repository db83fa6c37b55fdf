"""Renders the text files of an export. This is CPU-bound, so it runs in two worker processes."""

import asyncio
from collections.abc import Iterable
from typing import TypeVar
from zoneinfo import ZoneInfo

from daybranch.changes.pull import JsonRowsByTable
from daybranch.core.worker_process import run_in_worker_process
from daybranch.formats import conventions
from daybranch.formats.context_paths import build_context_paths
from daybranch.formats.csv.writer import render_diary_csv, render_tasks_csv
from daybranch.formats.ical.writer import render_export_calendar
from daybranch.formats.vcard.writer import render_vcards
from daybranch.schemas.rows import SoftDeletableRow
from daybranch.schemas.sync import PulledRows, TableName

Row = TypeVar("Row", bound=SoftDeletableRow)

_CSV_TABLES = (TableName.USERS, TableName.CONTEXTS, TableName.TASKS, TableName.DIARY_ENTRIES)
_ICS_AND_VCF_TABLES = (TableName.USERS, TableName.CONTEXTS, TableName.EVENTS, TableName.CONTACTS)


async def render_documents(rows_by_table: JsonRowsByTable) -> dict[str, bytes]:
    """Returns each file's content by name."""

    def join_tables(names: Iterable[TableName]) -> bytes:
        return _join_json_rows({name: rows_by_table[name] for name in names})

    csv_files, ics_and_vcf_files = await asyncio.gather(
        run_in_worker_process(_render_csv_files, join_tables(_CSV_TABLES)),
        run_in_worker_process(_render_ics_and_vcf_files, join_tables(_ICS_AND_VCF_TABLES)),
    )
    return {conventions.DATA_FILE_NAME: join_tables(TableName)} | csv_files | ics_and_vcf_files


def _join_json_rows(rows_by_table: JsonRowsByTable) -> bytes:
    """Returns the JSON of a `PulledRows` with one row on each line."""
    members = (
        b'"%b":[\n%b]' % (name.encode(), b",\n".join(rows_by_table.get(name, ())))
        for name in TableName
    )
    return b"{%b}" % b",".join(members)


def _render_csv_files(rows_json: bytes) -> dict[str, bytes]:
    rows = PulledRows.model_validate_json(rows_json)
    zone = ZoneInfo(rows.users[0].time_zone)
    paths = build_context_paths(_omit_deleted(rows.contexts))
    tasks = _omit_deleted(rows.tasks)
    diary_entries = _omit_deleted(rows.diary_entries)
    return {
        conventions.TASKS_FILE_NAME: render_tasks_csv(tasks, paths, zone),
        conventions.DIARY_FILE_NAME: render_diary_csv(diary_entries, tasks, zone),
    }


def _render_ics_and_vcf_files(rows_json: bytes) -> dict[str, bytes]:
    rows = PulledRows.model_validate_json(rows_json)
    return {
        conventions.CALENDAR_FILE_NAME: render_export_calendar(
            _omit_deleted(rows.events),
            build_context_paths(_omit_deleted(rows.contexts)),
            workday_start_minute=rows.users[0].workday_start_minute,
        ),
        conventions.CONTACTS_FILE_NAME: render_vcards(_omit_deleted(rows.contacts)),
    }


def _omit_deleted(rows: Iterable[Row]) -> list[Row]:
    return [row for row in rows if row.deleted_at is None]
