"""Restores one table, given its schemas and foreign keys. A subclass adds the table's own rules."""

from collections.abc import Iterator
from datetime import datetime
from typing import ClassVar
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, literal, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.row_quota import estimate_text_bytes
from daybranch.formats.decoding import normalize_text
from daybranch.formats.export_archive import JsonRow
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.account_state import fill_row_ids, stream_results
from daybranch.imports.restore.references import Reference, list_references
from daybranch.imports.restore.row_schema import RowSchema
from daybranch.imports.restore.state import RestoreState
from daybranch.imports.row_ids import RowIds, is_own_export_key
from daybranch.models.base import Fields, SoftDeletableModel
from daybranch.models.user import User

_NAME_FIELDS = ("title", "name", "body", "note", "personName", "displayName", "start", "id")


class TableRestore:
    """A `row` parameter has the ids of the export, and its key in `ids` is its id as a string."""

    schema: ClassVar[RowSchema]
    owner_field: ClassVar[str | None] = "owner_id"
    """`None` if a row belongs to the owner of the rows that it refers to."""
    unset_values: ClassVar[Fields] = {}
    """By field, the value that a merge treats like null."""

    def __init__(self, state: RestoreState) -> None:
        self.state = state
        self.model = self.schema.table.model
        self.ids = RowIds(uuid5(state.user_id, self.schema.table.name))
        self.matched_ids: dict[str, UUID] = {}
        """By key, the account's rows that `ids` would not find."""
        self.new_keys: set[str] = set()
        self.updated_keys: set[str] = set()
        self.unchanged_count = 0
        self.new_text_bytes = 0
        self._gained_fields: dict[str, Fields] = {}
        self._unedited_times: dict[UUID, datetime] = {}
        self._references = list_references(self.schema.table)
        state.ids_by_table[self.model.__tablename__] = self.ids

    @staticmethod
    def upgrade_row(row: JsonRow) -> None:
        """Adds each field that an older export lacks and for which the default would be wrong."""

    @staticmethod
    def find_inconsistent_field(row: Fields) -> str | None:
        """Returns the name of a field whose value contradicts another one."""
        return None

    def build_stored_filter(self) -> ColumnElement[bool]:
        """Returns the condition under which a row of the account is not added again."""
        model = self.model
        return model.deleted_at.is_(None) if issubclass(model, SoftDeletableModel) else true()

    async def load_account_rows(self, session: AsyncSession) -> None:
        model, user_id = self.model, self.state.user_id
        is_stored = model.build_usage_filter(literal(user_id)) & self.build_stored_filter()
        await fill_row_ids(session, user_id, model, self.ids, is_stored)
        if issubclass(model, SoftDeletableModel):
            unedited_rows = select(model.id, model.updated_at).where(
                is_stored, model.deleted_at.is_(None), model.field_timestamps == {}
            )
            async for row_id, updated_at in stream_results(session, unedited_rows):
                self._unedited_times[row_id] = updated_at

    def iterate_rows(self) -> Iterator[Fields]:
        return self.state.export.iterate_rows(self.schema)

    def plan_rows(self) -> None:
        """Gives each restored row its id in the account, and decides whether it is written."""
        # The exporting account may have been restored from this one.
        source_ids = RowIds(uuid5(self.state.export.user_id, self.schema.table.name))
        for row_id in self.ids.live_ids:
            self.matched_ids[str(source_ids.hash_key(str(row_id)))] = row_id
        for row in self.iterate_rows():
            if self.owner_field and row[self.owner_field] != self.state.export.user_id:
                self.skip_foreign_row(row)
            elif self._has_required_targets(row):
                self.plan_row(row)

    def skip_foreign_row(self, row: Fields) -> None:
        if not row.get("deleted_at") and not self.state.is_same_account:
            self.state.warnings.add(ImportWarningCode.FOREIGN_ROW, get_row_name(row))

    def merge_row(self, row: Fields, stored_row: Fields, merged_fields: Fields) -> None:
        """Makes `stored_row` the match of `row`, and updates it in place.

        It gets `merged_fields`, and the value of `row` for each null that the user has not set.
        """
        key = str(row["id"])
        self.matched_ids[key] = stored_row["id"]
        self.ids.link_key(key, stored_row["id"])
        unedited_names = row.keys() - stored_row["field_timestamps"].keys()
        missing_fields = {
            name: row[name]
            for name in unedited_names
            if stored_row[name] == self.unset_values.get(name)
        }
        self._gained_fields[key] = {
            name: value
            for name, value in (missing_fields | merged_fields).items()
            if value != stored_row[name]
        }
        stored_row |= self._gained_fields[key]

    def find_stored_id(self, key: str) -> UUID | None:
        return self.ids.find_stored_id(key) or self.matched_ids.get(key)

    def plan_row(self, row: Fields) -> None:
        key = str(row["id"])
        if row_id := self.find_stored_id(key):
            self.ids.assigned_ids[key] = row_id
            if self._gained_fields.get(key):
                self.updated_keys.add(key)
            elif self.should_update(row, row_id):
                self.updated_keys.add(key)
                self.plan_write(row, row_id)
            elif not row.get("deleted_at"):
                self.unchanged_count += 1
        elif self.should_add(row):
            self.new_keys.add(key)
            self.new_text_bytes += estimate_text_bytes(self.model, row)
            self.plan_write(row, self.ids.allocate_id(key))

    def should_add(self, row: Fields) -> bool:
        return not row.get("deleted_at")

    def should_update(self, row: Fields, row_id: UUID) -> bool:
        """Returns whether `row_id` is an unedited copy of an older export of `row`."""
        key = str(row["id"])
        return (
            row_id in self._unedited_times
            and self._unedited_times[row_id] < row["updated_at"]
            and not row["deleted_at"]
            and not is_own_export_key(key, row_id)
            and key not in self.matched_ids
            and self.ids.hash_key(key) not in self.ids.links
        )

    def plan_write(self, row: Fields, row_id: UUID) -> None:
        """Is called for each row that will be added or updated."""

    def iterate_written_rows(self, keys: set[str]) -> Iterator[Fields]:
        """Yields the columns to write for `keys`, once every table has been planned."""
        for row in self.iterate_rows() if keys else ():
            if (key := str(row["id"])) not in keys:
                continue
            if fields := self._gained_fields.get(key):
                yield self._map_references(fields) | {
                    "id": self.find_id(row["id"]),
                    "updated_at": self.state.now,
                }
            else:
                yield self.build_fields(row)

    def build_fields(self, row: Fields) -> Fields:
        fields = self._map_references(row) | {"id": self.find_id(row["id"])}
        # A time in the future would win against every edit, and keep a row from being purged.
        if "updated_at" in row:
            fields["updated_at"] = min(row["updated_at"], self.state.now)
        if deleted_at := row.get("deleted_at"):
            stored_at = row.get("deletion_stored_at") or deleted_at
            fields["deletion_stored_at"] = min(stored_at, self.state.now)
        return fields

    def find_id(self, exported_id: UUID | None) -> UUID | None:
        """Returns the id that an exported row of this table has in the account."""
        return self.ids.assigned_ids.get(str(exported_id))

    def was_deleted_from_account(self, row: Fields) -> bool:
        return not self.ids.reserved_ids.isdisjoint((row["id"], self.ids.hash_key(str(row["id"]))))

    def _has_required_targets(self, row: Fields) -> bool:
        return all(
            self._map_id(reference, row[reference.field_name])
            for reference in self._references
            if reference.is_required and row[reference.field_name]
        )

    def _map_references(self, exported_fields: Fields) -> Fields:
        """Returns a copy of `exported_fields` whose references have the ids of the account."""
        fields = dict(exported_fields)
        for reference in self._references:
            value = fields.get(reference.field_name)
            if isinstance(value, list):
                fields[reference.field_name] = [self._map_id(reference, item) for item in value]
            elif value:
                fields[reference.field_name] = self._map_id(reference, value)
        return fields

    def _map_id(self, reference: Reference, exported_id: UUID) -> UUID | None:
        """Returns `None` for a foreign key whose target is not restored."""
        state = self.state
        if reference.table_name == User.__tablename__:
            return state.user_id if exported_id == state.export.user_id else None
        key = str(exported_id)
        if reference.table_name:
            ids = state.ids_by_table.get(reference.table_name)
            return ids.assigned_ids.get(key) if ids else None
        for ids in state.ids_by_table.values():
            if key in ids.assigned_ids:
                return ids.assigned_ids[key]
        # Rows that shared the id of a deleted row, such as a `series_id`, still share one. Only an
        # id that the account has had is kept, because any other may be that of another user's row.
        return exported_id if exported_id in self.ids.reserved_ids else self.ids.hash_key(key)


def get_row_name(row: JsonRow) -> str:
    """Returns the text by which a warning identifies `row`, which may be invalid."""
    return normalize_text(str(next(filter(None, map(row.get, _NAME_FIELDS)), "")))
