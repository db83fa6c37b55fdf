import asyncio
from collections.abc import Callable, Iterable, Iterator
from contextlib import closing
from itertools import islice
from pathlib import Path
from typing import TypeVar

from anyio import from_thread

from daybranch.core.worker_process import MAX_PROCESS_COUNT, run_in_worker_process
from daybranch.exports.snapshot import JsonRows, Snapshot

Result = TypeVar("Result")
BatchRenderer = Callable[[Snapshot, JsonRows], Result]
"""A module-level function, so that a worker process can import it."""


def render_batches(
    snapshot: Snapshot, batches: Iterable[JsonRows], render_batch: BatchRenderer[Result]
) -> Iterator[Result]:
    """Renders the batches in all worker processes, which serve other requests between two batches.

    The iterator blocks, and must run in the thread of a `StreamingResponse`.
    """

    async def render_group(group: list[JsonRows]) -> list[Result]:
        calls = (
            run_in_worker_process(_call_renderer, render_batch, snapshot.path, rows)
            for rows in group
        )
        return await asyncio.gather(*calls)

    remaining_batches = iter(batches)
    while group := list(islice(remaining_batches, MAX_PROCESS_COUNT)):
        yield from from_thread.run(render_group, group)


def _call_renderer(
    render_batch: BatchRenderer[Result], snapshot_path: Path, rows: JsonRows
) -> Result:
    with closing(Snapshot(snapshot_path)) as snapshot:
        return render_batch(snapshot, rows)
