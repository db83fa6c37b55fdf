import asyncio
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import update

from daybranch.core.errors import NotFoundError, UnauthorizedError
from daybranch.models.calendar_subscription import CalendarSubscription
from daybranch.models.unsynced.calendar_source import CalendarSource
from daybranch.scheduler.runner import JobContext
from daybranch.subscriptions.refresh import create_refresher
from daybranch.subscriptions.service import MAX_SUBSCRIPTIONS, REFRESH_INTERVAL

MAX_CONCURRENT_DOWNLOADS = 3 * MAX_SUBSCRIPTIONS
"""Bounds the memory of a run, while one account's slow sources cannot take every slot."""


async def refresh_due_subscriptions(context: JobContext, now: datetime) -> None:
    # One statement claims the sources, so that no other process refreshes them too.
    async with context.session_factory.begin() as session:
        due_rows = await (await session.connection()).execute(
            update(CalendarSource)
            .where(CalendarSource.next_refresh_at <= now)
            .where(CalendarSource.subscription_id == CalendarSubscription.id)
            .values(next_refresh_at=now + REFRESH_INTERVAL)
            .returning(CalendarSubscription.owner_id, CalendarSource.subscription_id)
        )
    refresher = create_refresher(context)
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_DOWNLOADS)

    async def refresh_subscription(user_id: UUID, subscription_id: UUID) -> None:
        async with semaphore:
            # The subscription or its account can be deleted during the run.
            with suppress(NotFoundError, UnauthorizedError):
                await refresher.refresh_subscription(user_id, subscription_id, now=now)

    # Unlike a task group, `gather` does not cancel the other refreshes when one raises.
    results = await asyncio.gather(
        *(refresh_subscription(*row) for row in due_rows), return_exceptions=True
    )
    if errors := [result for result in results if result]:
        raise BaseExceptionGroup("refreshing calendar subscriptions failed", errors)
