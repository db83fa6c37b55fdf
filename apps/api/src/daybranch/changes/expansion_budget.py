"""Bounds the CPU time that a push spends on recurrence rules while it holds its locks."""

import asyncio
import math
import time
from collections.abc import Callable
from contextvars import ContextVar
from typing import TypeVar

MAX_PUSH_CPU_SECONDS = 1.0
"""After this much, a push starts no further change, and the device sends the rest again."""
MAX_CHANGE_CPU_SECONDS = 5.0
"""One change cannot be spread over several pushes, so after this much it is rejected."""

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
    """Raises `TimeoutError` if the current `run_in_thread` call has used up its CPU time."""
    if time.thread_time() > _thread_time_deadline.get():
        raise TimeoutError(f"rule expansion exceeded {MAX_CHANGE_CPU_SECONDS} CPU-seconds")
