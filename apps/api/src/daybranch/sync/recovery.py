"""Supports devices that send their rows back after a backup was restored."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.edit import Edit
from daybranch.changes.epoch import load_epoch
from daybranch.changes.fields import record_timestamps, select_winning_fields, was_written_after
from daybranch.changes.tables import TABLES_BY_MODEL
from daybranch.db.filters import build_id_filter
from daybranch.events.series.inheritance import INHERITED_PREFIX
from daybranch.models.base import NotesModel, WritableModel
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.event import SCHEDULE_FIELDS, Event
from daybranch.schemas.newer_fields import RowVersion
from daybranch.schemas.sync import Recovery
from daybranch.sync.notes import is_lost_text
from daybranch.sync.writable_tables import RULES_BY_TABLE


def add_recovered_fields(edit: Edit[Any], recovery: Recovery) -> None:
    """Adds the values of `recovery`, which the server otherwise derives, to a validated `edit`."""
    if isinstance(edit.row, DiaryEntry) and recovery.task_title and "task_id" in edit.fields:
        edit.fields["task_title"] = None if edit.fields["task_id"] else recovery.task_title
        if not edit.is_new and edit.payload["task_id"] is None:
            # A device does not pull `unlinked_task_id`, without which shared time would be removed.
            edit.fields["unlinked_task_id"] = edit.row.task_id or edit.row.unlinked_task_id
    if edit.is_new and recovery.created_at:
        edit.fields["created_at"] = recovery.created_at
        # Without these, each field would count as written at `created_at`.
        record_timestamps(edit.row, edit.payload, edit.updated_at)


async def load_newer_fields(
    session: AsyncSession, user_id: UUID, versions: Sequence[RowVersion]
) -> dict[UUID, list[str]]:
    """Returns, by row id, the JSON names of the fields written after the version's `updated_at`."""
    epoch = await load_epoch(session)
    fields_by_row_id = {}
    for table, rules in RULES_BY_TABLE.items():
        versions_by_id = {version.row_id: version for version in versions if version.table == table}
        if not versions_by_id:
            continue
        model = rules.model
        statement = select(model).where(
            build_id_filter(model.id, versions_by_id),
            model.build_visibility_check(literal(user_id)),
        )
        for row in await session.scalars(statement):
            version = versions_by_id[row.id]
            names = _find_newer_fields(row, version.updated_at)
            if isinstance(row, NotesModel) and is_lost_text(row, version.notes_hash, epoch):
                # A push keeps the text even though it loses.
                names -= {row.notes_field, "conflicting_notes"}
            fields_by_row_id[row.id] = sorted(map(to_camel, names))
    return fields_by_row_id


def _find_newer_fields(row: WritableModel, updated_at: datetime) -> set[str]:
    fields = dict.fromkeys(TABLES_BY_MODEL[type(row)].row_type.model_fields)
    names = fields.keys() - select_winning_fields(row, fields, updated_at).keys()
    if isinstance(row, Event):
        names |= {
            name for name in fields if was_written_after(row, INHERITED_PREFIX + name, updated_at)
        }
        # The series merge writes these fields without a timestamp of their own.
        if (row.recurrence_rule or row.original_date) and row.updated_at > updated_at:
            names |= fields.keys() & {*SCHEDULE_FIELDS, "split_ids"}
    return names
