"""Makes the event rows of a subscription equal to its calendar, writing only the differences."""

import asyncio
from dataclasses import dataclass, field
from operator import itemgetter
from uuid import UUID, uuid5

from sqlalchemy import select

from daybranch.changes.cascades import purge_matching_rows
from daybranch.changes.write_context import WriteContext
from daybranch.db.filters import build_id_filter
from daybranch.formats.batch import ImportBatch
from daybranch.formats.items import ParsedEvent
from daybranch.imports.account_state import load_stored_rows
from daybranch.imports.plan_writer import insert_rows, update_rows
from daybranch.models.base import Fields
from daybranch.models.event import Event
from daybranch.schemas.limits import get_limits

RESERVED_STORAGE_RATIO = 0.1
"""The part of each storage limit that new events leave free for the user's own changes."""

# Reminders are omitted, because the calendar's own app already shows them.
_COPIED_FIELDS = (
    "title",
    "start",
    "end",
    "all_day",
    "location",
    "notes",
    "recurrence_rule",
    "time_zone",
    "excluded_occurrence_starts",
)
_get_content_key = itemgetter("title", "start", "end")


@dataclass
class _EventDiff:
    new_rows: list[Fields] = field(default_factory=list)
    changes: dict[UUID, Fields] = field(default_factory=dict)
    removed_ids: set[UUID] = field(default_factory=set)


async def write_events(write: WriteContext, subscription_id: UUID, batch: ImportBatch) -> None:
    """Raises `RowQuotaError` if the account has no space for the events of `batch`."""
    stored_ids = select(Event.id).filter_by(subscription_id=subscription_id)
    stored_rows = await load_stored_rows(
        write.session, Event, await write.session.scalars(stored_ids)
    )
    diff = await asyncio.to_thread(_compare_events, subscription_id, batch, stored_rows)

    await update_rows(write, Event, diff.changes, stored_rows)
    if diff.new_rows:
        limits = get_limits(write.user, now=write.now)
        await write.row_quota.reserve_space(
            row_count=int(limits.row_limit * RESERVED_STORAGE_RATIO),
            text_bytes=int(limits.text_limit_bytes * RESERVED_STORAGE_RATIO),
        )
        await insert_rows(write, Event, diff.new_rows)
    if diff.removed_ids:
        await purge_matching_rows(write, Event, build_id_filter(Event.id, diff.removed_ids))


def _compare_events(
    subscription_id: UUID, batch: ImportBatch, stored_rows: dict[UUID, Fields]
) -> _EventDiff:
    events_by_id = {uuid5(subscription_id, event.key): event for event in batch.events}
    unreadable_ids = {uuid5(subscription_id, key) for key in batch.unreadable_event_keys}
    diff = _EventDiff(
        removed_ids={
            row_id
            for row_id in stored_rows.keys() - events_by_id.keys()
            if unreadable_ids.isdisjoint((row_id, stored_rows[row_id]["series_id"]))
        }
    )
    # Some generators give every event a new UID in each response.
    unmatched_rows = {
        _get_content_key(stored_rows[row_id]): stored_rows[row_id] for row_id in diff.removed_ids
    }
    for row_id, event in events_by_id.items():
        fields = _build_fields(subscription_id, event)
        row = stored_rows.get(row_id) or unmatched_rows.pop(_get_content_key(fields), None)
        if row is None:
            diff.new_rows.append(fields | {"id": row_id})
            continue
        diff.removed_ids.discard(row["id"])
        if changes := {name: value for name, value in fields.items() if row[name] != value}:
            diff.changes[row["id"]] = changes
    return diff


def _build_fields(subscription_id: UUID, event: ParsedEvent) -> Fields:
    return {name: getattr(event, name) for name in _COPIED_FIELDS} | {
        "subscription_id": subscription_id,
        "series_id": uuid5(subscription_id, event.series_key) if event.series_key else None,
        "is_free": event.is_transparent,
    }
