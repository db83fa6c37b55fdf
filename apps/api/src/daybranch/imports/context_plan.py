import unicodedata
from collections.abc import Sequence
from itertools import cycle
from typing import NamedTuple
from uuid import UUID, uuid4

from daybranch.formats.items import ContextPath
from daybranch.formats.limits import check_item_count
from daybranch.imports.sort_orders import iterate_sort_orders
from daybranch.models.base import Fields
from daybranch.models.context import Context, ContextColor


class _KnownContext(NamedTuple):
    id: UUID
    color: ContextColor


class ContextPlan:
    """Matches context paths to the user's contexts by name, and builds rows for the others."""

    def __init__(self, contexts: Sequence[Context]) -> None:
        self.rows: list[Fields] = []
        self._contexts = {
            (context.parent_id, normalize_context_name(context.name)): _KnownContext(
                context.id, context.color
            )
            for context in contexts
        }
        self._contexts_by_id: dict[UUID | None, Context] = {row.id: row for row in contexts}
        self._colors = cycle(ContextColor)
        self._sort_orders = iterate_sort_orders(
            after=max((context.sort_order for context in contexts), default=0)
        )

    def build_fields(self, path: ContextPath, stored_row: Fields | None = None) -> Fields:
        """Returns the `context_id` for `path`, unless the user decided that of `stored_row`."""
        if stored_row and self._is_context_edited(stored_row):
            return {}
        return {"context_id": self._resolve_path(path)}

    def _is_context_edited(self, row: Fields) -> bool:
        """Renaming or moving a context counts as an edit of every row inside it."""
        context = self._contexts_by_id.get(row["context_id"])
        while context and context.field_timestamps.keys().isdisjoint(("name", "parent_id")):
            context = self._contexts_by_id.get(context.parent_id)
        return context is not None or "context_id" in row["field_timestamps"]

    def _resolve_path(self, path: ContextPath) -> UUID | None:
        context: _KnownContext | None = None
        for name in path:
            key = (context.id if context else None, normalize_context_name(name))
            if key not in self._contexts:
                self._contexts[key] = self._add_row(name, parent=context)
            context = self._contexts[key]
        return context.id if context else None

    def _add_row(self, name: str, parent: _KnownContext | None) -> _KnownContext:
        context = _KnownContext(uuid4(), parent.color if parent else next(self._colors))
        self.rows.append(
            {
                "id": context.id,
                "parent_id": parent.id if parent else None,
                "name": name,
                "color": context.color,
                "sort_order": next(self._sort_orders),
            }
        )
        check_item_count(len(self.rows))
        return context


def normalize_context_name(name: str) -> str:
    return unicodedata.normalize("NFKC", name).casefold()
