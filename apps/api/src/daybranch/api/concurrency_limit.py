import asyncio

from daybranch.db.engine import CONNECTION_TIMEOUT_SECONDS


class ConcurrencyLimit:
    """Admits `max_count` requests at a time, in arrival order.

    A request that waits longer than `timeout_seconds` raises `TimeoutError`, which becomes a 503.
    """

    def __init__(self, max_count: int, timeout_seconds: float = CONNECTION_TIMEOUT_SECONDS) -> None:
        self._semaphore = asyncio.Semaphore(max_count)
        self._timeout_seconds = timeout_seconds

    async def __aenter__(self) -> None:
        async with asyncio.timeout(self._timeout_seconds):
            await self._semaphore.acquire()

    async def __aexit__(self, *_error_info: object) -> None:
        self._semaphore.release()
