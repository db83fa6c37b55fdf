"""Finds the row of an item by its key, so that a repeated import adds nothing twice."""

from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid5


class Link(NamedTuple):
    row_id: UUID
    linked_at: datetime


@dataclass
class RowIds:
    """The ids of one user's rows in one table.

    A new row's id is derived from its item's key. Any further key reaches it through a link.
    """

    namespace: UUID
    live_ids: set[UUID] = field(default_factory=set)
    reserved_ids: set[UUID] = field(default_factory=set)
    """The ids of deleted and purged rows, which can never be used again."""
    links: dict[UUID, Link] = field(default_factory=dict)
    """The stored links to live rows, by key hash."""
    new_links: dict[UUID, UUID] = field(default_factory=dict)
    """The row ids of the links to store, by key hash."""
    assigned_ids: dict[str, UUID] = field(default_factory=dict)
    """The row id of each item of this import that has been matched or added so far, by key."""

    def hash_key(self, key: str) -> UUID:
        return uuid5(self.namespace, key)

    def find_id(self, key: str) -> UUID | None:
        """Returns the id of the row that `key` identifies, in this import or an earlier one."""
        return self.assigned_ids.get(key) or self.find_stored_id(key)

    def find_stored_id(self, key: str) -> UUID | None:
        # In the user's own export, the key is the id itself.
        with suppress(ValueError):
            if UUID(key) in self.live_ids:
                return UUID(key)
        row_id = self.hash_key(key)
        if link := self.links.get(row_id):
            return link.row_id
        while row_id in self.reserved_ids:
            row_id = uuid5(row_id, key)
        return row_id if row_id in self.live_ids else None

    def allocate_id(self, key: str) -> UUID:
        row_id = self.hash_key(key)
        # An item that was imported and then deleted can be imported again, under the next id.
        while row_id in self.reserved_ids or row_id in self.live_ids:
            row_id = uuid5(row_id, key)
        self.live_ids.add(row_id)
        self.assigned_ids[key] = row_id
        return row_id

    def link_key(self, key: str, row_id: UUID) -> None:
        if self.find_stored_id(key) != row_id:
            self.new_links[self.hash_key(key)] = row_id


def is_own_export_key(key: str, row_id: UUID) -> bool:
    """Returns whether `key` is from the user's own export, which is never newer than its row."""
    return key == str(row_id)
