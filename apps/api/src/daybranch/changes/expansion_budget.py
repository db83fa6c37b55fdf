"""Bounds the CPU time that a push spends on recurrence rules while its users are locked."""

import asyncio
import math
import time
from collections.abc import Callable
from contextvars import ContextVar
from typing import TypeVar

MAX_PUSH_CPU_SECONDS = 1.0
"""Past this CPU time, a push blocks its remaining changes, and the device retries them."""
MAX_CHANGE_CPU_SECONDS = 5.0
"""Past this CPU time, a single change is rejected, because it cannot be split across pushes."""

ResultT = TypeVar("ResultT")

_thread_time_deadline: ContextVar[float] = ContextVar("thread_time_deadline", default=math.inf)


class ExpansionBudget:
    def __init__(self) -> None:
        self._spent_cpu_seconds = 0.0

    @property
    def is_exhausted(self) -> bool:
        return self._spent_cpu_seconds > MAX_PUSH_CPU_SECONDS

    async def run_in_thread(self, expand: Callable[[], ResultT]) -> ResultT:
        """Calls `expand` off the event loop and counts its CPU time, also if it raises."""
        return await asyncio.to_thread(self._run_with_deadline, expand)

    def _run_with_deadline(self, expand: Callable[[], ResultT]) -> ResultT:
        start_time = time.thread_time()
        # `to_thread` runs each call in a copy of the context, so the deadline needs no reset.
        _thread_time_deadline.set(start_time + MAX_CHANGE_CPU_SECONDS)
        try:
            return expand()
        finally:
            self._spent_cpu_seconds += time.thread_time() - start_time


def check_expansion_deadline() -> None:
    """Raises `TimeoutError` once the `run_in_thread` call exceeds `MAX_CHANGE_CPU_SECONDS`."""
    if time.thread_time() > _thread_time_deadline.get():
        raise TimeoutError(f"rule expansion exceeded {MAX_CHANGE_CPU_SECONDS} CPU-seconds")
