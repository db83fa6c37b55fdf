"""Matches the items of an import to the user's existing rows."""

import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from itertools import islice
from typing import TypeVar
from uuid import UUID

from daybranch.formats.batch import ImportBatch
from daybranch.formats.items import ParsedContact, ParsedItem, ParsedTask
from daybranch.formats.keywords import normalize_keyword
from daybranch.imports.account_state import AccountState
from daybranch.imports.row_ids import RowIds

# Bounds the work for a title that is in very many lists.
_MAX_LISTS_PER_TITLE = 20
# A number's last digits are the same with and without its country code.
COMPARED_DIGIT_COUNT = 7

Item = TypeVar("Item", bound=ParsedItem)


def match_items(batch: ImportBatch, account: AccountState) -> None:
    """Records the row of each item that already has one in `assigned_ids` of its table."""
    _match_tasks(batch.tasks, account)
    _match_by_keys(batch.events, account.event_ids)
    _match_by_keys(batch.diary_entries, account.diary_entry_ids)
    _match_contacts(batch.contacts, account)


def _match_by_keys(
    items: Sequence[Item],
    ids: RowIds,
    list_former_keys: Callable[[Item], Iterable[str | None]] = lambda _item: (),
) -> None:
    """Tries one kind of key for all items before the next, less certain kind."""
    key_listers: Sequence[Callable[[Item], Iterable[str | None]]] = (
        lambda item: [item.key],
        list_former_keys,
        lambda item: [item.fallback_key],
    )
    unmatched_ids = set(ids.live_ids)
    for list_keys in key_listers:
        for item in items:
            if item.key in ids.assigned_ids or not unmatched_ids:
                continue
            row_ids = map(ids.find_stored_id, filter(None, list_keys(item)))
            if row_id := next((row_id for row_id in row_ids if row_id in unmatched_ids), None):
                ids.assigned_ids[item.key] = row_id
                unmatched_ids.remove(row_id)


def _match_tasks(tasks: Sequence[ParsedTask], account: AccountState) -> None:
    names_by_id: dict[UUID | None, str] = {context.id: context.name for context in account.contexts}
    # A task's list is its context, or the parent of that if the list has columns.
    list_names_by_context: dict[UUID | None, list[str]] = {
        context.id: [context.name, names_by_id.get(context.parent_id, "")]
        for context in account.contexts
    }

    def iterate_former_keys(task: ParsedTask) -> Iterator[str | None]:
        """Finds rows from release 1.0.0, which stored no link for `fallback_key`."""
        yield task.former_key
        if task.build_key_in_list:
            context_ids = account.context_ids_by_task_title.get(task.title, ())
            for context_id in islice(context_ids, _MAX_LISTS_PER_TITLE):
                yield from map(task.build_key_in_list, list_names_by_context.get(context_id, ()))

    _match_by_keys(tasks, account.task_ids, iterate_former_keys)


def _match_contacts(contacts: Sequence[ParsedContact], account: AccountState) -> None:
    """Several contacts may match one row, which they are then merged into."""
    index = ContactIndex()
    for stored_id, outline in account.contacts.items():
        index.add_contact(stored_id, *outline)
    ids = account.contact_ids
    for contact in contacts:
        if row_id := ids.find_stored_id(contact.key) or index.find_id(contact):
            ids.assigned_ids[contact.key] = row_id


class ContactIndex:
    """Finds the contact that has the same name as another, and one of its phones or e-mails."""

    def __init__(self) -> None:
        self._ids: dict[tuple[str, str], UUID] = {}

    def add_contact(self, row_id: UUID, name: str, phones: list[str], emails: list[str]) -> None:
        for identifier in _list_identifiers(name, phones, emails):
            self._ids.setdefault(identifier, row_id)

    def find_id(self, contact: ParsedContact) -> UUID | None:
        identifiers = _list_identifiers(contact.title, contact.phones, contact.emails)
        return next(filter(None, map(self._ids.get, identifiers)), None)


def _list_identifiers(name: str, phones: list[str], emails: list[str]) -> list[tuple[str, str]]:
    numbers = (get_phone_digits(phone)[-COMPARED_DIGIT_COUNT:] for phone in phones)
    values = filter(None, (*map(str.casefold, emails), *numbers))
    return [(normalize_keyword(name) or name, value) for value in values]


def get_phone_digits(phone: str) -> str:
    """Drops formatting and the trunk prefix: `(030) 12-34` becomes `301234`."""
    return re.sub(r"\(0\)|\D", "", phone).lstrip("0")
