"""Applies a batch of changes: loads its rows once, merges in memory and flushes together."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.edit import Edit
from daybranch.changes.fields import add_default_fields, select_winning_fields
from daybranch.changes.rejections import ChangeRejectedError, InvalidFieldError
from daybranch.changes.row_cache import RowCache
from daybranch.changes.write_context import WriteContext, run_write
from daybranch.models.base import NotesModel, SoftDeletableModel, WritableModel
from daybranch.schemas.sync import RejectedChange, RejectionReason, TableName, UnvalidatedChange
from daybranch.sync.applied_changes import delete_change_ids, record_change_ids
from daybranch.sync.notes import (
    NOTES_HASH_FIELDS,
    PushOrigin,
    merge_conflicting_notes,
    record_notes_origin,
)
from daybranch.sync.parsing import ParsedChange, parse_change
from daybranch.sync.recovery import add_recovered_fields
from daybranch.sync.rules.base import RowPayload, TableRules
from daybranch.sync.storage_limits import StorageLimits
from daybranch.sync.writable_tables import RULES_BY_TABLE

ParseResult = ParsedChange | RejectedChange


async def apply_changes(
    session: AsyncSession,
    user_id: UUID,
    changes: Sequence[UnvalidatedChange],
    origin: PushOrigin,
    *,
    now: datetime,
) -> list[RejectedChange]:
    """Applies `changes` in order and returns those that were rejected."""
    return await run_write(
        session, user_id, lambda write: _apply_batch(write, changes, origin), now=now
    )


async def _apply_batch(
    write: WriteContext, changes: Sequence[UnvalidatedChange], origin: PushOrigin
) -> list[RejectedChange]:
    results = [_try_parse_change(change, write.now) for change in changes]
    parsed_changes = [result for result in results if isinstance(result, ParsedChange)]
    batch = Batch(write, origin, StorageLimits(write, parsed_changes))
    await batch.load_state(parsed_changes)
    for change, result in zip(changes, results, strict=True):
        await batch.process_change(change, result)
    await batch.finish()
    return batch.rejected_changes


def _try_parse_change(change: UnvalidatedChange, now: datetime) -> ParseResult:
    try:
        return parse_change(change, now=now)
    except ChangeRejectedError as error:
        return _build_rejection(change, error)


def _build_rejection(change: UnvalidatedChange, error: ChangeRejectedError) -> RejectedChange:
    return RejectedChange(
        id=change.id, row_id=change.row_id, reason=error.reason, field=error.field
    )


class Batch:
    def __init__(
        self, write: WriteContext, origin: PushOrigin, storage_limits: StorageLimits
    ) -> None:
        self.rejected_changes: list[RejectedChange] = []
        self._write = write
        self._origin = origin
        self._storage_limits = storage_limits
        self._rows = RowCache(write)
        self._rules = {table: rules(write, self._rows) for table, rules in RULES_BY_TABLE.items()}
        self._unapplied_ids: set[UUID] = set()
        self._blocked_row_ids: set[str] = set()

    async def load_state(self, changes: Sequence[ParsedChange]) -> None:
        change_ids = [change.id for change in changes]
        self._unapplied_ids = await record_change_ids(self._write, change_ids)
        payloads_by_table: defaultdict[TableName, list[RowPayload]] = defaultdict(list)
        for change in changes:
            payloads_by_table[change.table].append((change.row_id, change.fields))
        for table, payloads in payloads_by_table.items():
            await self._rules[table].prepare_batch(payloads)

    async def process_change(self, change: UnvalidatedChange, result: ParseResult) -> None:
        if isinstance(result, ParsedChange) and result.id not in self._unapplied_ids:
            return
        # An exhausted budget also blocks changes without a rule, so that all keep their order.
        if change.row_id in self._blocked_row_ids or self._write.expansion_budget.is_exhausted:
            blocked_error = ChangeRejectedError(RejectionReason.BLOCKED)
            self._add_rejection(_build_rejection(change, blocked_error))
        elif isinstance(result, RejectedChange):
            self._add_rejection(result)
        else:
            try:
                await self._apply_change(result)
            except ChangeRejectedError as error:
                self._add_rejection(_build_rejection(change, error))

    async def finish(self) -> None:
        for rules in self._rules.values():
            await rules.finish_batch()
        if self._unapplied_ids:
            # A rejected change can be retried with the same id.
            await delete_change_ids(self._write, self._unapplied_ids)

    def _add_rejection(self, rejection: RejectedChange) -> None:
        self._blocked_row_ids.add(rejection.row_id)
        self.rejected_changes.append(rejection)

    async def _apply_change(self, change: ParsedChange) -> None:
        rules = self._rules[change.table]
        lookup = await self._rows.look_up_row(rules.model, change.row_id)
        if lookup.visible_row is not None:
            edit = _build_update(lookup.visible_row, change)
        elif lookup.exists or (lookup.was_visible and not rules.can_recreate(change.fields)):
            raise ChangeRejectedError(RejectionReason.NOT_FOUND)
        else:
            edit = _build_create(rules, change)
        edit.is_recovery = change.recovery is not None
        if not rules.is_permitted(edit):
            raise ChangeRejectedError(RejectionReason.FORBIDDEN)
        await rules.validate_edit(edit)
        if change.recovery:
            add_recovered_fields(edit, change.recovery)
        if isinstance(edit.row, NotesModel):
            merge_conflicting_notes(edit, self._origin)
            record_notes_origin(edit, self._origin)
        await self._storage_limits.check_edit(edit)
        await rules.apply_edit(edit)
        self._unapplied_ids.remove(change.id)


def _build_update(row: WritableModel, change: ParsedChange) -> Edit[Any]:
    fields = select_winning_fields(row, change.fields, change.updated_at)
    if isinstance(row, SoftDeletableModel) and row.deleted_at and fields.get("deleted_at"):
        # The stored `deleted_at` identifies the subtasks that were deleted with the row.
        fields["deleted_at"] = row.deleted_at
    return Edit(
        row, is_new=False, updated_at=change.updated_at, payload=change.fields, fields=fields
    )


def _build_create(rules: TableRules[Any], change: ParsedChange) -> Edit[Any]:
    is_delete = change.fields.get("deleted_at") and change.recovery is None
    if rules.required_fields is None or change.is_update or is_delete:
        raise ChangeRejectedError(RejectionReason.NOT_FOUND)
    for field_name in rules.required_fields:
        if field_name not in change.fields:
            raise InvalidFieldError(field_name)
    for field_name in (*rules.update_only_fields, *NOTES_HASH_FIELDS):
        if field_name in change.fields:
            raise InvalidFieldError(field_name)
    initial_fields = {
        "id": change.row_id,
        "created_at": change.updated_at,
        "updated_at": change.updated_at,
        **rules.get_initial_fields(),
        **change.fields,
    }
    row = rules.model(**add_default_fields(rules.model, initial_fields))
    return Edit(
        row,
        is_new=True,
        updated_at=change.updated_at,
        payload=change.fields,
        fields=dict(change.fields),
    )
