"""Renders the text files of an export. This is CPU-bound, so it runs in a worker process."""

from collections.abc import Iterable
from typing import TypeVar
from zoneinfo import ZoneInfo

from daybranch.exports import conventions
from daybranch.exports.context_paths import build_context_paths
from daybranch.exports.csv_writer import render_diary_csv, render_tasks_csv
from daybranch.exports.ical_writer import render_export_calendar
from daybranch.exports.vcard_writer import render_vcards
from daybranch.sync.base_schemas import SoftDeletableRow
from daybranch.sync.schemas import PulledRows

Row = TypeVar("Row", bound=SoftDeletableRow)


def render_documents(rows_json: bytes) -> dict[str, bytes]:
    """Returns each file's content by name."""
    rows = PulledRows.model_validate_json(rows_json)
    [user] = rows.users
    zone = ZoneInfo(user.time_zone)
    paths = build_context_paths(_omit_deleted(rows.contexts))
    tasks = _omit_deleted(rows.tasks)
    diary_entries = _omit_deleted(rows.diary_entries)
    return {
        conventions.DATA_FILE_NAME: rows.model_dump_json(indent=2).encode(),
        conventions.TASKS_FILE_NAME: render_tasks_csv(tasks, paths, zone),
        conventions.DIARY_FILE_NAME: render_diary_csv(diary_entries, tasks, zone),
        conventions.CALENDAR_FILE_NAME: render_export_calendar(
            _omit_deleted(rows.events), paths, workday_start_minute=user.workday_start_minute
        ),
        conventions.CONTACTS_FILE_NAME: render_vcards(_omit_deleted(rows.contacts)),
    }


def _omit_deleted(rows: Iterable[Row]) -> list[Row]:
    return [row for row in rows if row.deleted_at is None]
