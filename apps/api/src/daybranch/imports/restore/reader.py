"""Validates an export, which a user may have edited, independently of the target account."""

import json
import time
from contextlib import ExitStack
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from daybranch.changes.row_quota import RowLimitError, TextLimitError
from daybranch.core.recurrence import has_matching_date
from daybranch.formats.conventions import DATA_FILE_NAME
from daybranch.formats.errors import MalformedFileError
from daybranch.formats.export_archive import ExportArchive, JsonRow
from daybranch.formats.warning_log import WarningLog
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.errors import ImportTimeoutError
from daybranch.imports.restore.exported_rows import ExportedRows
from daybranch.imports.restore.registry import EXCLUDED_TABLES, RESTORED_TABLES
from daybranch.imports.restore.settings import parse_settings
from daybranch.imports.restore.tables.base import TableRestore, get_row_name
from daybranch.models.base import Fields
from daybranch.schemas.limits import Limits
from daybranch.schemas.sync import TableName

# Besides the rows that count toward `Limits`, an export has deleted rows and those of other people,
# and its JSON repeats the field names in every row.
_MAX_ROW_COUNT_FACTOR = 3
_MAX_JSON_SIZE_FACTOR = 12
MAX_RULE_CPU_SECONDS = 20


def read_export(archive: ExportArchive, directory: Path, limits: Limits) -> ExportedRows:
    """Writes the valid rows of the restored tables to `directory`. Blocks."""
    if archive.data_member.file_size > _MAX_JSON_SIZE_FACTOR * limits.text_limit_bytes:
        raise TextLimitError(f"{DATA_FILE_NAME} has {archive.data_member.file_size} bytes")
    export = _read_user(archive, directory)
    validator = _RowValidator(export.warnings)
    with ExitStack() as stack:
        files = {
            name.value: stack.enter_context(export.get_path(table.schema).open("w"))
            for name, table in RESTORED_TABLES.items()
        }
        for index, (table_name, row) in enumerate(archive.iterate_rows()):
            if index > _MAX_ROW_COUNT_FACTOR * limits.row_limit:
                raise RowLimitError(f"{DATA_FILE_NAME} has more than {index} rows")
            if row_json := validator.validate_row(table_name, row):
                files[table_name].write(f"{row_json}\n")
    return export


def _read_user(archive: ExportArchive, directory: Path) -> ExportedRows:
    user = next((row for name, row in archive.iterate_rows() if name == TableName.USERS), {})
    try:
        export = ExportedRows(directory, UUID(str(user.get("id"))))
    except ValueError as error:
        raise MalformedFileError(f"{DATA_FILE_NAME} has no user with an id") from error
    try:
        export.settings = parse_settings(user)
    except ValidationError as error:
        export.warnings.add(ImportWarningCode.ROW_INVALID, get_row_name(user), _get_field(error))
    return export


class _RowValidator:
    def __init__(self, warnings: WarningLog) -> None:
        self._warnings = warnings
        self._row_ids: set[int] = set()
        self._has_unknown_data = False
        self._rule_cpu_seconds = 0.0

    def validate_row(self, table_name: str, row: JsonRow) -> str | None:
        """Returns the JSON of `row` if it can be restored, and warns about what is left out."""
        if table_name in RESTORED_TABLES:
            return self._validate_restored_row(RESTORED_TABLES[TableName(table_name)], row)
        if table_name not in EXCLUDED_TABLES:
            self._report_unknown_data()
        elif code := EXCLUDED_TABLES[TableName(table_name)]:
            self._warnings.add(code, get_row_name(row))
        return None

    def _validate_restored_row(self, table: type[TableRestore], row: JsonRow) -> str | None:
        if not row.keys() <= table.schema.json_names:
            self._report_unknown_data()
        table.upgrade_row(row)
        row_json = json.dumps(row)
        invalid_field = self._find_invalid_field(table, row_json)
        if invalid_field and not row.get("deletedAt"):
            self._warnings.add(ImportWarningCode.ROW_INVALID, get_row_name(row), invalid_field)
        return None if invalid_field else row_json

    def _find_invalid_field(self, table: type[TableRestore], row_json: str) -> str | None:
        try:
            row = table.schema.parse_row(row_json)
        except ValidationError as error:
            return _get_field(error)
        if name := table.find_inconsistent_field(row):
            return to_camel(name)
        if row.get("recurrence_rule") and not self._has_matching_date(row):
            return "recurrenceRule"
        if row["id"].int in self._row_ids:
            return "id"
        self._row_ids.add(row["id"].int)
        return None

    def _has_matching_date(self, row: Fields) -> bool:
        """The app would not finish expanding a rule that matches no date."""
        instant = row.get("start") or row.get("scheduled_start") or row["updated_at"]
        zone = ZoneInfo("UTC" if row.get("all_day") else row["time_zone"] or "UTC")
        start_date = row.get("due_date") or instant.astimezone(zone).date()
        start_time = time.thread_time()
        is_matching = has_matching_date(row["recurrence_rule"], start_date)
        self._rule_cpu_seconds += time.thread_time() - start_time
        if self._rule_cpu_seconds > MAX_RULE_CPU_SECONDS:
            raise ImportTimeoutError(f"the rules were not checked within {MAX_RULE_CPU_SECONDS} s")
        return is_matching

    def _report_unknown_data(self) -> None:
        if not self._has_unknown_data:
            self._has_unknown_data = True
            self._warnings.add(ImportWarningCode.NEWER_EXPORT, DATA_FILE_NAME)


def _get_field(error: ValidationError) -> str:
    return str(next(iter(error.errors()[0]["loc"]), DATA_FILE_NAME))
