from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.api.concurrency_limit import (
    AccountConcurrencyLimit,
    ConcurrencyLimit,
    get_account_key,
)
from daybranch.core.clock import get_current_time
from daybranch.core.settings import Settings
from daybranch.core.worker_process import MAX_PROCESS_COUNT

# The dependencies are coroutines because FastAPI runs plain functions in a thread pool.


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_request_time() -> datetime:
    return get_current_time()


AppSettings = Annotated[Settings, Depends(get_settings)]
RequestTime = Annotated[datetime, Depends(get_request_time)]


# Otherwise one account's requests could fill the pool while they wait for the lock on their user.
_account_session_limit = AccountConcurrencyLimit(4)


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Commits when the route returns and rolls back when it raises."""
    async with (
        _account_session_limit.admit_request(get_account_key(connection)),
        connection.app.state.session_factory() as session,
    ):
        yield session
        await session.commit()


# With the default scope, the commit would run after the response has been sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]


_bulk_request_limit = ConcurrencyLimit(2 * MAX_PROCESS_COUNT)
_account_bulk_request_limit = AccountConcurrencyLimit(1)


@asynccontextmanager
async def admit_bulk_request(account_key: UUID | None) -> AsyncIterator[None]:
    async with _account_bulk_request_limit.admit_request(account_key), _bulk_request_limit:
        yield


async def limit_bulk_requests(connection: HTTPConnection) -> AsyncIterator[None]:
    async with admit_bulk_request(get_account_key(connection)):
        yield


BULK_REQUEST_LIMIT = Depends(limit_bulk_requests, scope="function")
"""Limits the routes that keep a whole file in memory or copy all rows of an account."""
