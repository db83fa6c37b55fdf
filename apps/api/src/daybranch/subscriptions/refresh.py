"""Reads a subscription's calendar and stores the result. No session is open during a download."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.row_quota import RowQuotaError
from daybranch.changes.write_context import WriteContext, run_write
from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import NotFoundError
from daybranch.core.worker_process import MAX_PROCESS_COUNT
from daybranch.db.engine import SessionFactory
from daybranch.imports.service import build_parse_options
from daybranch.models.calendar_subscription import CalendarSubscription
from daybranch.models.unsynced.calendar_source import CalendarSource
from daybranch.models.user import User
from daybranch.scheduler.runner import JobContext
from daybranch.subscriptions.content import build_options_key, hash_content, parse_calendar
from daybranch.subscriptions.errors import CalendarError
from daybranch.subscriptions.event_rows import write_events
from daybranch.subscriptions.fetcher import CalendarFetcher

SubscriptionRows = tuple[CalendarSubscription, CalendarSource]

# Queues outside `run_in_worker_process`, whose timeout includes the wait for a process.
_parse_semaphore = asyncio.Semaphore(MAX_PROCESS_COUNT)
# One account's calendars take at most one worker process at a time.
_account_locks: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


async def load_subscription(
    session: AsyncSession, user_id: UUID, subscription_id: UUID
) -> SubscriptionRows:
    statement = select(CalendarSubscription, CalendarSource).join(CalendarSource)
    is_requested = CalendarSubscription.id == subscription_id
    is_owned = CalendarSubscription.owner_id == user_id
    row = (await session.execute(statement.where(is_requested, is_owned))).one_or_none()
    if row is None:
        raise NotFoundError("calendar subscription", subscription_id)
    subscription, source = row
    return subscription, source


@dataclass(frozen=True)
class CalendarRefresher:
    session_factory: SessionFactory
    fetcher: CalendarFetcher

    async def refresh_subscription(
        self, user_id: UUID, subscription_id: UUID, *, now: datetime
    ) -> None:
        """Updates the events. If that fails, keeps them and stores the cause."""
        async with self.session_factory() as session:
            _, source = await load_subscription(session, user_id, subscription_id)
            user = await session.get_one(User, user_id)
        try:
            await self.copy_calendar(
                user,
                source,
                lambda write: load_subscription(write.session, user_id, subscription_id),
                now=now,
            )
        except (CalendarError, RowQuotaError) as error:
            await self._record_failure(user_id, subscription_id, error.code, now=now)

    async def copy_calendar(
        self,
        user: User,
        source: CalendarSource,
        get_rows: Callable[[WriteContext], Awaitable[SubscriptionRows]],
        *,
        now: datetime,
    ) -> None:
        """Downloads `source` and, if it has changed, writes it to the rows from `get_rows`."""
        options = build_parse_options(user, now=now)
        options_key = build_options_key(options)
        has_same_options = source.options_key == options_key
        download = await self.fetcher.download_calendar(
            source.url, etag=source.etag if has_same_options else None
        )
        content_hash = await asyncio.to_thread(hash_content, download.content) if download else None
        if download is None or (has_same_options and content_hash == source.content_hash):
            await self._record_no_change(source.subscription_id, now=now)
            return

        async def write_calendar(write: WriteContext) -> None:
            subscription, stored_source = await get_rows(write)
            # A refresh that started later has already stored newer content.
            if stored_source.last_success_at > now:
                return
            await write_events(write, subscription.id, batch)
            write.update_row(subscription, {"error_code": None, "last_success_at": now})
            stored_source.last_success_at = now
            stored_source.options_key = options_key
            stored_source.etag = download.etag
            stored_source.content_hash = content_hash

        async with _account_locks.setdefault(user.id, asyncio.Lock()), _parse_semaphore:
            batch = await parse_calendar(download.content, options)
            async with self.session_factory.begin() as session:
                await run_write(session, user.id, write_calendar, now=now)

    async def _record_no_change(self, subscription_id: UUID, *, now: datetime) -> None:
        async with self.session_factory.begin() as session:
            await session.execute(
                update(CalendarSource)
                .filter_by(subscription_id=subscription_id)
                .where(CalendarSource.last_success_at < now)
                .values(last_success_at=now)
            )

    async def _record_failure(
        self, user_id: UUID, subscription_id: UUID, error_code: ErrorCode, *, now: datetime
    ) -> None:
        async def write_failure(write: WriteContext) -> None:
            subscription, source = await load_subscription(write.session, user_id, subscription_id)
            if source.last_success_at <= now and subscription.error_code != error_code:
                fields = {"error_code": error_code, "last_success_at": source.last_success_at}
                write.update_row(subscription, fields)
                # The next success must clear `error_code` even if the content is unchanged.
                source.options_key = None

        async with self.session_factory.begin() as session:
            await run_write(session, user_id, write_failure, now=now)


def create_refresher(context: JobContext) -> CalendarRefresher:
    fetcher = CalendarFetcher(context.settings.subscription_allowed_networks, context.host_resolver)
    return CalendarRefresher(context.session_factory, fetcher)
