"""Turns the rows of a table into a tree of tasks, whatever the source."""

from collections.abc import Callable, Iterator, Sequence

from daybranch.formats.batch import ImportBatch, build_normalized_key
from daybranch.formats.csv.table import CsvRow
from daybranch.formats.items import ParsedItem, ParsedTask
from daybranch.formats.task_tree import TaskReference, link_parents, sort_parents_first
from daybranch.formats.warning_schemas import ImportWarningCode


def iterate_task_tree(
    rows: Sequence[CsvRow],
    read_task: Callable[[CsvRow], ParsedTask],
    source_name: str,
    batch: ImportBatch,
) -> Iterator[tuple[CsvRow, ParsedTask]]:
    """Yields each row with its task, parents first, linked by the columns `id` and `parent id`.

    The `key` of a task is built from `source_name` and the titles from its root down. The caller
    may replace it: `parent_key` is read from the parent only when its child is yielded.
    """
    rows_by_line: dict[str, CsvRow] = {}
    references = []
    for row in rows:
        if not row["title"]:
            report_missing_title(row, batch)
            continue
        task = read_task(row)
        task.key = str(row.line_number)
        rows_by_line[task.key] = row
        references.append(TaskReference(task, row["id"], row["parent id"]))
    link_parents(references, batch.warnings)

    tasks_by_line = {task.key: task for task, _, _ in references}
    path_keys_by_line: dict[str | None, str] = {None: source_name}
    for task in sort_parents_first(list(tasks_by_line.values()), batch.warnings):
        line, parent_line = task.key, task.parent_key
        task.key = path_keys_by_line[line] = build_normalized_key(
            path_keys_by_line[parent_line], task.title
        )
        task.parent_key = tasks_by_line[parent_line].key if parent_line else None
        yield rows_by_line[line], task


def add_unknown_cells(row: CsvRow, item: ParsedItem, batch: ImportBatch) -> None:
    for heading, value in row.unknown_cells:
        batch.add_detail(item, heading or "Other", value)


def report_missing_title(row: CsvRow, batch: ImportBatch) -> None:
    batch.warnings.add(
        ImportWarningCode.TITLE_MISSING, row.format_values(), line_number=row.line_number
    )
