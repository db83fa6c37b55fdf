"""Runs CPU-bound work in another process. A thread would compete with requests for the GIL."""

import gc
from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, fail_after, to_process

# Below the 60 s idle timeout of a phone's HTTP client.
TIMEOUT_SECONDS = 55
MAX_PROCESS_COUNT = 2
# With Python's default of 700, garbage collection takes a quarter of an export.
GC_ALLOCATION_THRESHOLD = 20_000

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

_limiter = CapacityLimiter(MAX_PROCESS_COUNT)


async def run_in_worker_process(
    function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Kills the process and raises `TimeoutError` after `TIMEOUT_SECONDS`."""
    with fail_after(TIMEOUT_SECONDS):
        return await to_process.run_sync(
            _call_function, function, arguments, cancellable=True, limiter=_limiter
        )


def _call_function(
    function: Callable[[*Arguments], Result], arguments: tuple[*Arguments]
) -> Result:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return function(*arguments)
