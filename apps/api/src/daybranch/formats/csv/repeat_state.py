"""The "repeat state" cell of a task CSV: the task's anchor and recent occurrences as JSON."""

from pydantic import ValidationError

from daybranch.formats.batch import ImportBatch
from daybranch.formats.items import ParsedTask
from daybranch.schemas.base import ApiModel
from daybranch.schemas.tasks import MAX_RECENT_OCCURRENCES, PastOccurrence, RepeatAnchor, TaskRead


class RepeatState(ApiModel):
    repeat_anchor: RepeatAnchor | None
    recent_occurrences: list[PastOccurrence]


def format_repeat_state(task: TaskRead) -> str:
    if task.repeat_anchor is None and not task.recent_occurrences:
        return ""
    return RepeatState.model_validate(task).model_dump_json()


def read_repeat_state(text: str, task: ParsedTask, batch: ImportBatch) -> None:
    if not text:
        return
    try:
        state = RepeatState.model_validate_json(text).model_dump(mode="json")
    except ValidationError:
        batch.report_invalid_value(task, "Repeat", text)
        return
    task.repeat_anchor = state["repeatAnchor"]
    task.recent_occurrences = state["recentOccurrences"][-MAX_RECENT_OCCURRENCES:]
