"""Reads the JSON that Trello exports for one board."""

from collections import defaultdict
from operator import attrgetter
from typing import Any

from pydantic import ConfigDict
from pydantic.alias_generators import to_camel

from daybranch.formats.batch import ImportBatch, build_key
from daybranch.formats.csv.dates import DateReader
from daybranch.formats.csv.task_csv_vocabulary import DONE_STATUSES
from daybranch.formats.export_model import ExportModel, Keyword, Text
from daybranch.formats.items import ParsedTask
from daybranch.formats.json.document import validate_document
from daybranch.formats.keywords import normalize_keyword
from daybranch.formats.task_fields import set_task_deadline
from daybranch.formats.values import MINUTE, convert_to_instant
from daybranch.schemas.rows import MAX_DURATION_MINUTES


class _Entity(ExportModel):
    model_config = ConfigDict(alias_generator=to_camel)

    id: Text = ""
    name: Text = ""
    pos: float = 0
    closed: bool = False
    """Whether the card or list is archived."""


class _Label(_Entity):
    color: Text = ""


class _Attachment(_Entity):
    url: Text = ""


class _Member(_Entity):
    full_name: Text = ""


class _Card(_Entity):
    desc: Text = ""
    id_list: Text = ""
    id_members: tuple[Text, ...] = ()
    start: Text = ""
    due: Text = ""
    due_complete: bool = False
    due_reminder: int = -1
    """Minutes before `due`, or -1 for no reminder."""
    date_completed: Text = ""
    date_last_activity: Text = ""
    labels: tuple[_Label, ...] = ()
    attachments: tuple[_Attachment, ...] = ()


class _CheckItem(_Entity):
    state: Keyword = ""
    due: Text = ""


class _Checklist(_Entity):
    id_card: Text = ""
    check_items: tuple[_CheckItem, ...] = ()


class _ActionData(ExportModel):
    text: Text = ""
    card: _Entity | None = None


class _Action(ExportModel):
    type: Keyword = ""
    data: _ActionData | None = None


class _Board(_Entity):
    lists: tuple[_Entity, ...]
    cards: tuple[_Card, ...]
    checklists: tuple[_Checklist, ...] = ()
    members: tuple[_Member, ...] = ()
    actions: tuple[_Action, ...] = ()
    """The board's last 1,000 actions, newest first."""


_get_position = attrgetter("pos")


def is_trello_board(document: dict[str, Any]) -> bool:
    return "lists" in document and "cards" in document


def parse_trello_board(document: dict[str, Any], batch: ImportBatch) -> None:
    _BoardReader(validate_document(_Board, document), batch).add_cards()


class _BoardReader:
    def __init__(self, board: _Board, batch: ImportBatch) -> None:
        self._board = board
        self._batch = batch
        self._dates = DateReader((), batch)
        self._lists = defaultdict(_Entity, {card_list.id: card_list for card_list in board.lists})
        self._member_names = {member.id: member.full_name for member in board.members}
        self._checklists_by_card: dict[str, list[_Checklist]] = defaultdict(list)
        for checklist in sorted(board.checklists, key=_get_position):
            self._checklists_by_card[checklist.id_card].append(checklist)
        self._comments_by_card: dict[str, list[str]] = defaultdict(list)
        for action in reversed(board.actions):
            if action.type == "commentcard" and action.data and action.data.card:
                self._comments_by_card[action.data.card.id].append(action.data.text)

    def add_cards(self) -> None:
        cards = sorted(
            self._board.cards, key=lambda card: (self._lists[card.id_list].pos, card.pos)
        )
        for card in cards:
            task = self._build_task(card)
            task.notes = card.desc
            task.context_path = (self._board.name, self._lists[card.id_list].name)
            self._read_dates(card, task)
            self._read_completion(card, task)
            self._read_details(card, task)
            self._batch.add_item(task)
            self._add_checklists(self._checklists_by_card[card.id], task)

    def _build_task(self, entity: _Entity) -> ParsedTask:
        title = entity.name or self._batch.translate_label("Untitled")
        return ParsedTask(key=build_key("trello", entity.id or title), title=title)

    def _read_dates(self, card: _Card, task: ParsedTask) -> None:
        due = self._dates.read(card.due, task)
        set_task_deadline(task, self._dates.read(card.start, task), due, self._batch)
        if due and 0 <= card.due_reminder <= MAX_DURATION_MINUTES:
            due_instant = convert_to_instant(due, self._batch.options.time_zone)
            task.reminder_at = due_instant - card.due_reminder * MINUTE

    def _read_completion(self, card: _Card, task: ParsedTask) -> None:
        card_list = self._lists[card.id_list]
        is_archived = card.closed or card_list.closed
        if is_archived:
            self._batch.add_detail(task, "Status", self._batch.translate_label("Archived"))
        if is_archived or card.due_complete or normalize_keyword(card_list.name) in DONE_STATUSES:
            options = self._batch.options
            completed = self._dates.read(card.date_completed or card.date_last_activity, task)
            task.completed_at = convert_to_instant(completed or options.now, options.time_zone)

    def _read_details(self, card: _Card, task: ParsedTask) -> None:
        labels = (label.name or label.color for label in card.labels)
        self._batch.add_detail(task, "Tags", ", ".join(filter(None, labels)))
        member_names = map(self._member_names.get, card.id_members)
        self._batch.add_detail(task, "Assignee", ", ".join(filter(None, member_names)))
        for attachment in card.attachments:
            self._batch.add_attachment(task, attachment.name, attachment.url)
        for comment in self._comments_by_card[card.id]:
            self._batch.add_detail(task, "Comment", comment)

    def _add_checklists(self, checklists: list[_Checklist], card_task: ParsedTask) -> None:
        """Adds the items as subtasks. If a card has several checklists, each is a subtask too."""
        for checklist in checklists:
            parent = card_task
            if len(checklists) > 1:
                states = {item.state for item in checklist.check_items}
                parent = self._add_subtask(checklist, card_task, is_done=states == {"complete"})
            for item in sorted(checklist.check_items, key=_get_position):
                task = self._add_subtask(item, parent, is_done=item.state == "complete")
                set_task_deadline(task, None, self._dates.read(item.due, task), self._batch)

    def _add_subtask(self, entity: _Entity, parent: ParsedTask, *, is_done: bool) -> ParsedTask:
        task = self._build_task(entity)
        task.parent_key = parent.key
        task.context_path = parent.context_path
        task.completed_at = parent.completed_at or (self._batch.options.now if is_done else None)
        self._batch.add_item(task)
        return task
