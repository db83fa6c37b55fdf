from daybranch.formats.batch import ImportBatch
from daybranch.formats.csv.table import CsvRow
from daybranch.formats.items import ParsedTask
from daybranch.formats.warning_schemas import ImportWarningCode


def add_unknown_cells(row: CsvRow, task: ParsedTask, batch: ImportBatch) -> None:
    for heading, value in row.unknown_cells:
        batch.add_detail(task, heading or "Other", value)


def report_missing_title(row: CsvRow, batch: ImportBatch) -> None:
    batch.warnings.add(
        ImportWarningCode.TITLE_MISSING, row.format_values(), line_number=row.line_number
    )
