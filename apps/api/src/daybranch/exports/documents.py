"""Renders the text files of an export."""

from collections.abc import Iterable, Iterator
from functools import cache, partial
from itertools import chain
from uuid import UUID
from zoneinfo import ZoneInfo

from daybranch.exports.rendering import BatchRenderer, render_batches
from daybranch.exports.snapshot import JsonRows, Snapshot, parse_rows
from daybranch.formats import conventions
from daybranch.formats.context_paths import ContextPaths, build_context_paths
from daybranch.formats.csv.writer import CsvPart, join_csv_parts, render_diary_csv, render_tasks_csv
from daybranch.formats.ical.serialization import CalendarPart, join_calendar_parts
from daybranch.formats.ical.writer import render_export_events
from daybranch.formats.vcard.writer import render_vcards
from daybranch.schemas.contacts import ContactRead
from daybranch.schemas.contexts import ContextRead
from daybranch.schemas.diary import DiaryEntryRead
from daybranch.schemas.events import EventRead
from daybranch.schemas.sync import TableName
from daybranch.schemas.tasks import TaskRead


def render_documents(snapshot: Snapshot) -> dict[str, Iterator[bytes]]:
    """Returns the chunks of each file by name. A chunk is rendered only when it is read."""
    tasks = snapshot.iterate_task_tree()
    entries = snapshot.iterate_live_rows(TableName.DIARY_ENTRIES)
    events = snapshot.iterate_own_events()
    contacts = snapshot.iterate_live_rows(TableName.CONTACTS)
    return {
        conventions.DATA_FILE_NAME: _render_json(snapshot),
        conventions.TASKS_FILE_NAME: _render_csv(snapshot, tasks, _render_tasks),
        conventions.DIARY_FILE_NAME: _render_csv(snapshot, entries, _render_diary_entries),
        conventions.CALENDAR_FILE_NAME: join_calendar_parts(
            render_batches(snapshot, events, _render_events)
        ),
        conventions.CONTACTS_FILE_NAME: render_batches(snapshot, contacts, _render_contacts),
    }


def _render_json(snapshot: Snapshot) -> Iterator[bytes]:
    """Yields the JSON of a `PulledRows` with one row on each line."""
    for table_index, table_name in enumerate(TableName):
        yield b'%b"%b":[\n' % (b"," if table_index else b"{", table_name.encode())
        for batch_index, rows in enumerate(snapshot.iterate_all_rows(table_name)):
            yield (b",\n" if batch_index else b"") + b",\n".join(rows)
        yield b"]"
    yield b"}"


def _render_csv(
    snapshot: Snapshot, batches: Iterable[JsonRows], render_batch: BatchRenderer[CsvPart]
) -> Iterator[bytes]:
    # The empty batch gives a file without rows its header.
    return join_csv_parts(render_batches(snapshot, chain([[]], batches), render_batch))


def _render_tasks(snapshot: Snapshot, rows: JsonRows) -> CsvPart:
    tasks = parse_rows(TaskRead, rows)
    paths = _build_paths(snapshot, (task.context_id for task in tasks))
    return render_tasks_csv(tasks, paths, ZoneInfo(snapshot.user.time_zone))


def _render_diary_entries(snapshot: Snapshot, rows: JsonRows) -> CsvPart:
    entries = parse_rows(DiaryEntryRead, rows)
    titles_by_id = snapshot.find_task_titles(entry.task_id for entry in entries)
    return render_diary_csv(entries, titles_by_id, ZoneInfo(snapshot.user.time_zone))


def _render_events(snapshot: Snapshot, rows: JsonRows) -> CalendarPart:
    events = parse_rows(EventRead, rows)
    return render_export_events(
        events,
        _build_paths(snapshot, (event.context_id for event in events)),
        workday_start_minute=snapshot.user.workday_start_minute,
    )


def _render_contacts(_snapshot: Snapshot, rows: JsonRows) -> bytes:
    return render_vcards(parse_rows(ContactRead, rows))


def _build_paths(snapshot: Snapshot, context_ids: Iterable[UUID | None]) -> ContextPaths:
    return build_context_paths(context_ids, cache(partial(snapshot.find_live_row, ContextRead)))
