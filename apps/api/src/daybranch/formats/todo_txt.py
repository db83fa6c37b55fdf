"""Reads todo.txt, with the common tags `due:`, `t:`, `rec:`, `pri:`, `id:` and `p:`."""

import re

from daybranch.formats.batch import ImportBatch, build_key, build_normalized_key
from daybranch.formats.csv.dates import DateReader
from daybranch.formats.items import ParsedTask
from daybranch.formats.task_fields import set_task_deadline, set_task_rule
from daybranch.formats.task_tree import TaskReference, link_parents
from daybranch.formats.values import convert_to_instant
from daybranch.models.task import LOWEST_PRIORITY, RepeatFrom

_DATE = r"\d{4}-\d\d-\d\d"
# Programs write the priority of a completed task before or after its completion date.
_LINE = re.compile(
    rf"(?P<done>x (?:\((?P<done_priority>[A-Z])\) )?(?:(?P<completed>{_DATE}) )?)?"
    rf"(?:\((?P<priority>[A-Z])\) )?(?:(?P<created>{_DATE}) )?(?P<text>.*)"
)
_TAG = re.compile(r"(?:^| )(due|t|rec|pri|id|p):([^\s:]+)(?= |$)")
# A phone number such as +4930123 is not a project.
_PROJECT = re.compile(r"(?:^| )\+(?![\d()-]+(?: |$))(\S+)")
_CONTEXT = re.compile(r"(?:^| )@(\S+)")
_SYNTAX = re.compile(rf"^(x |\([A-Z]\) |{_DATE} [^\d\s])|(^| )([+@][^\W\d]|due:\d)")
_FILE_NAME = re.compile(r"(^|[\W_])(todo|done)( ?\(\d+\))?\.txt$", re.IGNORECASE)
_RECURRENCE = re.compile(r"(?P<is_strict>\+)?(?P<interval>[1-9]\d{0,2})?(?P<unit>[dbwmy])")
_FREQUENCIES = {"d": "DAILY", "w": "WEEKLY", "m": "MONTHLY", "y": "YEARLY"}
_WORKDAY_RULE = "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"
_PRIORITIES = {"A": 1, "B": 2, "C": 3}
_SAMPLE_LENGTH = 20_000


def has_todo_txt_name(file_name: str) -> bool:
    return bool(_FILE_NAME.search(file_name))


def is_todo_txt(text: str, file_name: str) -> bool:
    """Any line is a valid task, so this needs the usual file name or the syntax on most lines."""
    lines = _split_lines(text[:_SAMPLE_LENGTH])
    match_count = sum(1 for line in lines if _SYNTAX.search(line))
    return has_todo_txt_name(file_name) or 2 * match_count > len(lines)


def parse_todo_txt(text: str, list_name: str, batch: ImportBatch) -> None:
    dates = DateReader((), batch)
    references = []
    for match in filter(None, map(_LINE.fullmatch, _split_lines(text))):
        tags = dict(_TAG.findall(match["text"]))
        task = _read_task(match, tags, dates, batch)
        task.fallback_key = build_normalized_key("todo.txt", list_name, task.title)
        batch.add_item(task)
        references.append(TaskReference(task, tags.get("id", ""), tags.get("p", "")))
    link_parents(references, batch.warnings)


def _split_lines(text: str) -> list[str]:
    return [" ".join(words) for line in text.split("\n") if (words := line.split())]


def _read_task(
    line: re.Match[str], tags: dict[str, str], dates: DateReader, batch: ImportBatch
) -> ParsedTask:
    text = line["text"]
    title = _strip_labels(_TAG.sub("", text)) or text
    priority = line["done_priority"] or line["priority"] or tags.get("pri", "")
    labels = [*_PROJECT.findall(text), *_CONTEXT.findall(text)]
    task = ParsedTask(
        key=build_key("todo.txt", title, line["created"] or "", tags.get("due", ""), *labels[:1]),
        title=title,
        context_path=tuple(labels[:1]),
        priority=_PRIORITIES.get(priority, LOWEST_PRIORITY),
    )
    batch.add_detail(task, "Tags", ", ".join(labels[1:]))
    start, due = (dates.read(tags.get(name, ""), task) for name in ("t", "due"))
    set_task_deadline(task, start, due, batch)
    if line["done"]:
        completed = dates.read(line["completed"] or "", task) or batch.options.now
        task.completed_at = convert_to_instant(completed, batch.options.time_zone)
    elif "rec" in tags:
        _read_recurrence(tags["rec"], task, batch)
    return task


def _strip_labels(text: str) -> str:
    """Removes the labels at both ends. One in between is a word, as in `Call @Ida today`."""
    words = text.split()
    indexes = [
        index
        for index, word in enumerate(words)
        if not (_PROJECT.match(word) or _CONTEXT.match(word))
    ]
    return " ".join(words[indexes[0] : indexes[-1] + 1]) if indexes else ""


def _read_recurrence(text: str, task: ParsedTask, batch: ImportBatch) -> None:
    """Reads `2w`, counted from completion, or `+2w`, counted from the due date."""
    match = _RECURRENCE.fullmatch(text)
    interval = int(match["interval"] or 1) if match else 1
    if match is None or (match["unit"] == "b" and interval > 1):
        batch.report_unsupported_rule(task, text)
        return
    rule = _WORKDAY_RULE if match["unit"] == "b" else f"FREQ={_FREQUENCIES[match['unit']]}"
    if interval > 1:
        rule += f";INTERVAL={interval}"
    set_task_rule(task, rule, batch.options.time_zone, batch)
    task.repeat_from = RepeatFrom.DATE if match["is_strict"] else RepeatFrom.COMPLETION
