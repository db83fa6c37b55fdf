from collections.abc import Sequence
from typing import NamedTuple

from daybranch.formats.items import ParsedTask
from daybranch.formats.values import parse_integer
from daybranch.formats.warning_log import WarningLog
from daybranch.formats.warning_schemas import ImportWarningCode


class TaskReference(NamedTuple):
    """A task with the ids from its CSV row, which are unique only within that file."""

    task: ParsedTask
    source_id: str
    source_parent_id: str


def link_parents(references: Sequence[TaskReference], warnings: WarningLog) -> None:
    """Sets each `parent_key`. A row references its parent by id or, as a fallback, by title.

    If several rows have that id or title, the nearest earlier one is used, or else the first.
    """
    tasks_by_title = {task.title: task for task, _, _ in reversed(references)}
    tasks_by_id = {_normalize_id(source_id): task for task, source_id, _ in reversed(references)}
    for task, source_id, parent_id in references:
        parent = tasks_by_id.get(_normalize_id(parent_id)) or tasks_by_title.get(parent_id)
        if parent_id and parent:
            task.parent_key = parent.key
        elif parent_id:
            warnings.add(ImportWarningCode.REFERENCE_NOT_FOUND, task.title, parent_id)
        tasks_by_id[_normalize_id(source_id)] = tasks_by_title[task.title] = task


def _normalize_id(source_id: str) -> str:
    # Data tools write a column that has empty cells as decimals, so `7.0` must match `7`.
    number = parse_integer(source_id)
    return source_id.casefold() if number is None else str(number)


def sort_parents_first(tasks: Sequence[ParsedTask], warnings: WarningLog) -> list[ParsedTask]:
    """Sorts `tasks` stably by depth. Clears one `parent_key` in each cycle."""
    tasks_by_key: dict[str | None, ParsedTask] = {task.key: task for task in tasks}
    depths: dict[str | None, int] = {}
    for task in tasks:
        unvisited_chain: dict[str, ParsedTask] = {}
        ancestor: ParsedTask | None = task
        while ancestor and ancestor.key not in depths:
            unvisited_chain[ancestor.key] = ancestor
            if ancestor.parent_key in unvisited_chain:
                warnings.add(ImportWarningCode.REFERENCE_NOT_FOUND, ancestor.title)
                ancestor.parent_key = None
            ancestor = tasks_by_key.get(ancestor.parent_key)
        for member in reversed(unvisited_chain.values()):
            depths[member.key] = depths.get(member.parent_key, 0) + 1
    return sorted(tasks, key=lambda task: depths[task.key])
