"""Every route and job writes synced rows inside `begin_write`."""

import json
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, event
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.expansion_budget import ExpansionBudget
from daybranch.changes.fields import add_default_fields, write_fields
from daybranch.changes.locks import lock_related_users
from daybranch.changes.sync_index import publish_changes
from daybranch.core.errors import UnauthorizedError
from daybranch.models.base import Fields, SyncedModel, WritableModel
from daybranch.models.user import User


class WriteContext:
    """The state of one `begin_write` block. No other write changes rows visible to `user`."""

    def __init__(self, session: AsyncSession, user: User, now: datetime) -> None:
        self.session = session
        self.user = user
        self.now = now
        self.changed_ids: defaultdict[type[SyncedModel], set[UUID]] = defaultdict(set)
        self.expansion_budget = ExpansionBudget()

    def mark_changed(self, model: type[SyncedModel], row_ids: Iterable[UUID]) -> None:
        """Publishes rows that the ORM does not flush, such as those whose visibility changed."""
        self.changed_ids[model].update(row_ids)

    def update_row(self, row: WritableModel, fields: Fields) -> None:
        """Sets `fields` with the timestamp `now`, so that they win over earlier offline edits."""
        write_fields(row, fields, self.now)

    async def insert_many(self, model: type[SyncedModel], rows: Iterable[Fields]) -> None:
        """Inserts `rows` with COPY. A row may omit columns that are nullable or have a default."""
        column_names = model.__table__.columns.keys()
        json_names = [column.name for column in model.__table__.c if isinstance(column.type, JSON)]
        initial_fields = {"created_at": self.now, "updated_at": self.now}

        def build_record(row: Fields) -> list[Any]:
            fields = add_default_fields(model, initial_fields | row)
            for name in json_names:
                if fields.get(name) is not None:
                    fields[name] = json.dumps(fields[name])
            self.changed_ids[model].add(fields["id"])
            return [fields.get(name) for name in column_names]

        connection = await self.session.connection()
        asyncpg_connection: Any = (await connection.get_raw_connection()).driver_connection
        await asyncpg_connection.copy_records_to_table(
            model.__tablename__, columns=column_names, records=map(build_record, rows)
        )


@asynccontextmanager
async def begin_write(
    session: AsyncSession, user_id: UUID, *, now: datetime, invited_email: str | None = None
) -> AsyncIterator[WriteContext]:
    """Locks the affected users, and on exit publishes each synced row that the block flushed.

    The locks last until the caller commits, so an upload, a password hash or an SMTP call belongs
    before the block or after the commit. Pass `invited_email` to invite or confirm an address.
    """
    users = await lock_related_users(session, user_id, invited_email=invited_email)
    if user_id not in users:
        raise UnauthorizedError(f"user {user_id} has been deleted")
    write = WriteContext(session, users[user_id], now)

    def mark_flushed_rows(*_arguments: object) -> None:
        for row in (*session.new, *session.dirty, *session.deleted):
            if isinstance(row, SyncedModel):
                write.changed_ids[type(row)].add(row.id)

    event.listen(session.sync_session, "after_flush", mark_flushed_rows)
    try:
        yield write
        await session.flush()
    finally:
        event.remove(session.sync_session, "after_flush", mark_flushed_rows)
    await publish_changes(session, write.changed_ids, users.keys())
