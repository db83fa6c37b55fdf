"""Admits sync requests in arrival order.

The connection pool lets a new request overtake waiting ones, so under load some would time out.
"""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request

from daybranch.database import CONNECTION_TIMEOUT_SECONDS, POOL_SIZE

# For sockets, jobs and the other routes.
RESERVED_CONNECTION_COUNT = 4
MAX_CONCURRENT_SYNC_REQUESTS = POOL_SIZE - RESERVED_CONNECTION_COUNT


async def limit_concurrency(request: Request) -> AsyncIterator[None]:
    semaphore: asyncio.Semaphore = request.app.state.sync_semaphore
    async with asyncio.timeout(CONNECTION_TIMEOUT_SECONDS):
        await semaphore.acquire()
    try:
        yield
    finally:
        semaphore.release()
