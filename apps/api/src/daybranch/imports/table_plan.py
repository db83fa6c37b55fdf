"""What an import writes to one table, and the rule that protects the user's edits.

An import never adds to a row's `field_timestamps`. So a field that is listed there was edited after
the import, and an edit that is still queued on a device wins when it arrives.
"""

from collections.abc import Collection, Iterable, Iterator
from typing import TypeVar
from uuid import UUID

from daybranch.formats.items import ParsedItem
from daybranch.formats.warning_log import WarningLog
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.row_ids import RowIds, is_own_export_key
from daybranch.models.base import Fields, OwnedModel

Item = TypeVar("Item", bound=ParsedItem)


class TablePlan:
    def __init__(
        self,
        model: type[OwnedModel],
        ids: RowIds,
        stored_rows: dict[UUID, Fields],
        warnings: WarningLog,
    ) -> None:
        self.model = model
        self.ids = ids
        self.stored_rows = stored_rows
        """The existing rows that the import may change."""
        self.warnings = warnings
        self.new_rows: dict[UUID, Fields] = {}
        self.changes: dict[UUID, Fields] = {}
        """The fields to write to each of `stored_rows`."""
        self.removed_ids: list[UUID] = []
        self.unchanged_count = 0
        self._column_names = set(model.__table__.columns.keys())

    def iterate_items(self, items: Iterable[Item]) -> Iterator[tuple[Item, Fields | None]]:
        """Yields each item that may change something, with its stored row if it has one."""
        for item in items:
            row_id = self.ids.assigned_ids.get(item.key)
            if row_id is None:
                yield item, None
            elif is_own_export_key(item.key, row_id):
                self.update_row(item, self.stored_rows[row_id], {})
            else:
                yield item, self.stored_rows[row_id]

    def select_columns(self, item: ParsedItem) -> Fields:
        return {name: value for name, value in vars(item).items() if name in self._column_names}

    def resolve_reference(self, item: ParsedItem, key: str | None) -> UUID | None:
        """Returns the id of the row in this table that `item` refers to by `key`."""
        row_id = self.ids.find_id(key) if key else None
        if key and row_id is None:
            self.warnings.add(ImportWarningCode.REFERENCE_NOT_FOUND, item.title)
        return row_id

    def add_row(self, item: ParsedItem, fields: Fields) -> UUID:
        row_id = self.ids.allocate_id(item.key)
        self.new_rows[row_id] = fields | {"id": row_id}
        self.link_item(item, row_id)
        return row_id

    def update_row(
        self,
        item: ParsedItem,
        row: Fields,
        fields: Fields,
        warning_code: ImportWarningCode = ImportWarningCode.UPDATED,
    ) -> None:
        """Plans those of `fields` that differ from `row`, and counts `item` if there are none."""
        self.link_item(item, row["id"])
        changes = {name: value for name, value in fields.items() if row[name] != value}
        if changes:
            self.changes.setdefault(row["id"], {}).update(changes)
            self.warnings.add(warning_code, item.title)
        else:
            self.unchanged_count += 1
            self.warnings.add(ImportWarningCode.DUPLICATE, item.title)

    def link_item(self, item: ParsedItem, row_id: UUID) -> None:
        self.ids.assigned_ids[item.key] = row_id
        for key in filter(None, (item.key, item.fallback_key)):
            self.ids.link_key(key, row_id)


def select_unedited_fields(
    row: Fields, fields: Fields, field_groups: Iterable[Collection[str]] = ()
) -> Fields:
    """Omits the `fields` that were edited in `row`, and all that share a group with one of them."""
    edited_names = set(row["field_timestamps"])
    edited_groups = [group for group in field_groups if not edited_names.isdisjoint(group)]
    return omit_fields(fields, edited_names.union(*edited_groups))


def omit_fields(fields: Fields, names: Collection[str]) -> Fields:
    return {name: value for name, value in fields.items() if name not in names}
