"""Derives a row's id from its item's key, so that a repeated import is idempotent."""

from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID, uuid5


@dataclass
class RowIds:
    """The ids of one user's rows in one table."""

    namespace: UUID
    live_ids: set[UUID]
    used_ids: set[UUID]
    """Includes the ids of deleted and purged rows, which can never be used again."""

    def find_id(self, key: str) -> UUID | None:
        """Returns the id of the live row that `key` identifies, if there is one."""
        # In the user's own export, the key is the id itself.
        with suppress(ValueError):
            if UUID(key) in self.live_ids:
                return UUID(key)
        row_id = self._derive_id(key)
        return row_id if row_id in self.live_ids else None

    def allocate_id(self, key: str) -> UUID:
        row_id = self._derive_id(key)
        self.live_ids.add(row_id)
        return row_id

    def _derive_id(self, key: str) -> UUID:
        row_id = uuid5(self.namespace, key)
        # An item that was imported and then deleted can be imported again, under the next id.
        while row_id in self.used_ids and row_id not in self.live_ids:
            row_id = uuid5(row_id, key)
        return row_id
