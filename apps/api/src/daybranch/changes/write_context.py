"""Every route and job writes synced rows through `run_write` or `begin_write`."""

import json
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import JSON, event
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.expansion_budget import ExpansionBudget
from daybranch.changes.fields import add_default_fields, record_deletion_times, write_fields
from daybranch.changes.locks import load_related_user_ids, lock_related_users, lock_users
from daybranch.changes.row_quota import RowQuota, estimate_text_bytes
from daybranch.changes.sync_index import UnlockedViewersError, publish_changes
from daybranch.core.errors import UnauthorizedError
from daybranch.db.errors import is_write_conflict_error
from daybranch.models.base import Fields, SyncedModel, WritableModel
from daybranch.models.user import User

Result = TypeVar("Result")


class WriteContext:
    """The state of one write. No other write changes rows visible to `user`."""

    def __init__(self, session: AsyncSession, user: User, now: datetime) -> None:
        self.session = session
        self.user = user
        self.now = now
        self.changed_ids: defaultdict[type[SyncedModel], set[UUID]] = defaultdict(set)
        self.expansion_budget = ExpansionBudget()
        self.row_quota = RowQuota(session, user, now)

    def mark_changed(self, model: type[SyncedModel], row_ids: Iterable[UUID]) -> None:
        """Publishes rows that the ORM does not flush, such as those whose visibility changed."""
        self.changed_ids[model].update(row_ids)

    def add_row(self, row: WritableModel) -> None:
        """Adds `row` to the session, with `now` as its creation time."""
        row.created_at = row.updated_at = self.now
        self.session.add(row)

    def update_row(self, row: WritableModel, fields: Fields) -> None:
        """Sets `fields` with the timestamp `now`, so that they win over earlier offline edits."""
        write_fields(row, fields, self.now)

    async def insert_many(self, model: type[SyncedModel], rows: Iterable[Fields]) -> None:
        """Inserts `rows` with COPY. A row may omit columns that are nullable or have a default.

        Raises `RowQuotaError` if the rows exceed a storage limit of `user`.
        """
        rows = list(rows)
        text_bytes = sum(estimate_text_bytes(model, row) for row in rows)
        await self.row_quota.reserve_space(row_count=len(rows), text_bytes=text_bytes)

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


async def run_write(
    session: AsyncSession,
    user_id: UUID,
    apply_write: Callable[[WriteContext], Awaitable[Result]],
    *,
    now: datetime,
) -> Result:
    """Calls `apply_write` and publishes its changes, locking only the users who can see them.

    The first attempt locks only `user_id`. If another user can see a changed row, before or after
    the change, the attempt is rolled back and repeated with that user locked too. `apply_write`
    must therefore load the rows that it uses, and have no effect outside `session`.

    The locks last until the caller commits, so an upload, a password hash or a network request
    belongs before this call or after the commit.
    """
    lock_ids = {user_id}
    related_ids: set[UUID] = set()
    while True:
        try:
            async with session.begin_nested():
                write = _create_write(session, await lock_users(session, lock_ids), user_id, now)
                # Every change to these ids locks `user_id`, so they are constant from here on.
                related_ids = await load_related_user_ids(session, user_id)
                async with _track_flushed_rows(write):
                    result = await apply_write(write)
                await publish_changes(session, write.changed_ids, lock_ids, related_ids)
                return result
        except UnlockedViewersError as error:
            lock_ids |= error.user_ids
        except SQLAlchemyError as error:
            if not is_write_conflict_error(error) or lock_ids >= related_ids:
                raise
            lock_ids |= related_ids
        # The next attempt must not reuse the rows that this one loaded without their users' locks.
        session.expire_all()


@asynccontextmanager
async def begin_write(
    session: AsyncSession, user_id: UUID, *, now: datetime, invited_email: str | None = None
) -> AsyncIterator[WriteContext]:
    """Like `run_write`, but locks the members of the user's teams up front and runs only once.

    It is for short changes to teams and accounts. Pass `invited_email` to invite or confirm an
    address.
    """
    users = await lock_related_users(session, user_id, invited_email=invited_email)
    write = _create_write(session, users, user_id, now)
    async with _track_flushed_rows(write):
        yield write

    lock_ids = set(users)
    try:
        await publish_changes(session, write.changed_ids, lock_ids)
    except UnlockedViewersError as error:
        # Former teammates. This breaks the id order, so PostgreSQL may report a deadlock.
        await lock_users(session, error.user_ids)
        await publish_changes(session, write.changed_ids, lock_ids | error.user_ids)


def _create_write(
    session: AsyncSession, locked_users: Mapping[UUID, User], user_id: UUID, now: datetime
) -> WriteContext:
    if user_id not in locked_users:
        raise UnauthorizedError(f"user {user_id} has been deleted")
    return WriteContext(session, locked_users[user_id], now)


@asynccontextmanager
async def _track_flushed_rows(write: WriteContext) -> AsyncIterator[None]:
    """Adds each synced row that the block changes through the ORM to `write.changed_ids`."""
    session = write.session

    def record_deletions(*_arguments: object) -> None:
        record_deletion_times((*session.new, *session.dirty), write.now)

    def mark_flushed_rows(*_arguments: object) -> None:
        for row in (*session.new, *session.dirty, *session.deleted):
            if isinstance(row, SyncedModel):
                write.changed_ids[type(row)].add(row.id)

    event.listen(session.sync_session, "before_flush", record_deletions)
    event.listen(session.sync_session, "after_flush", mark_flushed_rows)
    try:
        yield
        await session.flush()
    finally:
        event.remove(session.sync_session, "before_flush", record_deletions)
        event.remove(session.sync_session, "after_flush", mark_flushed_rows)
