import asyncio
import inspect

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01


async def wait_until(predicate):
    """Polls `predicate`, which may be a coroutine function, until it returns a true value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
