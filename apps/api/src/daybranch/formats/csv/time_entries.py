"""Reads the detailed reports of Toggl Track and Clockify as diary entries."""

import re
from datetime import date, datetime, timedelta

from daybranch.formats.batch import ImportBatch, build_normalized_key
from daybranch.formats.conventions import unescape_formula
from daybranch.formats.csv.dates import DateReader
from daybranch.formats.csv.table import CsvLayout, CsvRow, Table
from daybranch.formats.csv.task_csv_vocabulary import BOOLEANS
from daybranch.formats.csv.time_of_day import parse_time_of_day
from daybranch.formats.items import ParsedDiaryEntry, ParsedItem
from daybranch.formats.keywords import normalize_keyword
from daybranch.formats.values import convert_to_instant, get_date, parse_number
from daybranch.formats.warning_schemas import ImportWarningCode

LAYOUT = CsvLayout(
    {
        "client": "kunde, cliente",
        "project": "projekt, proyecto",
        "task": "activity, aufgabe, tarea",
        "description": "beschreibung, descripción",
        "user": "member, benutzer, usuario",
        "email": "correo electrónico",
        "tags": "etiquetas",
        "billable": "abrechenbar, facturable",
        "start date": "startdatum, fecha de inicio",
        "start time": "startzeit, hora de inicio",
        "end date": "stop date, enddatum, fecha de finalización",
        "end time": "endzeit, hora de finalización",
        "stop time": "",
        "duration": "duration (h), dauer (h), duración (h)",
        "hours": "duration (decimal), dauer (dezimal), duración (decimal)",
    },
    required_columns=(
        "start date",
        "start time",
        "end time or stop time or duration or hours",
        # A task list can also have a start time and an end time.
        "user or client or billable or stop time or hours",
    ),
    excluded_headings=("title", "subject", "due date", "status", "priority"),
)

_CLOCK_DURATION = re.compile(r"(\d{1,3}):(\d\d)(?::(\d\d))?")
_MAX_HOURS = 1000
_EMPTY_VALUE = "-"


def is_time_report(table: Table) -> bool:
    """Returns whether `table`, which may lack start times, lists tracked durations for clients."""
    columns = set(LAYOUT.map_columns(table.header.record.values).values())
    if "duration" not in columns or columns.isdisjoint(("client", "billable")):
        return False
    # Unlike an estimate in a task list, a tracked duration has seconds.
    return all(row["duration"].count(":") == 2 for row in table.read_rows(LAYOUT))


def parse_time_entry_table(table: Table, batch: ImportBatch) -> None:
    rows = table.read_rows(LAYOUT)
    for row in rows:
        row.cells.update({name: "" for name, text in row.cells.items() if text == _EMPTY_VALUE})
    dates = DateReader.from_rows(rows, ("start date", "end date"), batch)
    entries = []
    for row in rows:
        if entry := _read_entry(row, dates, batch):
            entries.append((row, entry))
        else:
            name = row["description"] or row.format_values()
            batch.warnings.add(ImportWarningCode.ITEM_UNREADABLE, name, line_number=row.line_number)

    names = (_get_person(row) for row, _ in entries)
    people = {normalize_keyword(name): name for name in names if name}.values()
    if len(people) > 1:
        for person in people:
            batch.warnings.add(ImportWarningCode.SEVERAL_PEOPLE, person)
    # On a plan without billing, no entry is billable.
    uses_billing = any(map(_is_billable, rows))
    for row, entry in entries:
        if len(people) > 1:
            batch.add_detail(entry, "Person", _get_person(row))
        if uses_billing and not _is_billable(row):
            batch.add_detail(entry, "Billable", row["billable"])
        batch.add_item(entry)


def _get_person(row: CsvRow) -> str:
    return row["user"] or row["email"]


def _is_billable(row: CsvRow) -> bool:
    return BOOLEANS.get(normalize_keyword(row["billable"]), False)


def _read_entry(row: CsvRow, dates: DateReader, batch: ImportBatch) -> ParsedDiaryEntry | None:
    """Returns `None` if the row has no valid start or no length, as a running timer has."""
    title = unescape_formula(row["description"] or row["task"] or row["project"])
    item = ParsedItem(key="", title=title)
    zone = batch.options.time_zone
    written_start = dates.read_with_time(row["start date"], row["start time"], item)
    if not isinstance(written_start, datetime):
        return None
    start = convert_to_instant(written_start, zone)
    local_start = start.astimezone(zone).replace(tzinfo=None)
    if local_end := _read_end(row, local_start, item, dates):
        end = convert_to_instant(local_end, zone)
    else:
        end = start + (_read_duration(row) or timedelta(0))
    if end <= start:
        return None

    context_path = (row["client"], row["project"])
    person = _get_person(row)
    # Entries from a timesheet can share a start, and a spreadsheet may drop the seconds.
    times = (instant.isoformat(timespec="minutes") for instant in (start, end))
    entry = ParsedDiaryEntry(
        key=build_normalized_key("time", person, *times),
        fallback_key=build_normalized_key(
            "time", person, str(local_start.date()), *context_path, title
        ),
        title=title,
        notes=title,
        start=start,
        end=end,
        context_path=context_path,
    )
    if row["description"]:
        batch.add_detail(entry, "Task", row["task"])
    batch.add_detail(entry, "Tags", row["tags"])
    return entry


def _read_end(row: CsvRow, start: datetime, item: ParsedItem, dates: DateReader) -> datetime | None:
    """Returns `None` if the end is missing, invalid, or not after `start`."""
    end_time = parse_time_of_day(row["end time"] or row["stop time"])
    if end_time is None:
        return None
    end_date: date | None = start.date()
    if not row["end date"] and end_time < start.time():
        end_date = start.date() + timedelta(days=1)
    elif row["end date"] not in {"", row["start date"]}:
        end_date = dates.read(row["end date"], item)
    end = datetime.combine(get_date(end_date), end_time) if end_date else None
    return end if end and end > start else None


def _read_duration(row: CsvRow) -> timedelta | None:
    if match := _CLOCK_DURATION.fullmatch(row["duration"]):
        hours, minutes, seconds = map(int, match.groups(default="0"))
        return timedelta(hours=hours, minutes=minutes, seconds=seconds)
    decimal_hours = parse_number(row["hours"] or row["duration"])
    if decimal_hours is not None and 0 <= decimal_hours < _MAX_HOURS:
        return timedelta(minutes=round(60 * decimal_hours))
    return None
