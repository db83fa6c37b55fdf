from collections.abc import Callable, Iterable, Iterator
from contextlib import closing
from pathlib import Path
from typing import TypeVar

from anyio import from_thread

from daybranch.core.worker_process import run_in_worker_process
from daybranch.exports.snapshot import JsonRows, Snapshot

Result = TypeVar("Result")
BatchRenderer = Callable[[Snapshot, JsonRows], Result]
"""A module-level function, so that a worker process can import it."""


def render_batches(
    snapshot: Snapshot, batches: Iterable[JsonRows], render_batch: BatchRenderer[Result]
) -> Iterator[Result]:
    """Renders each batch in a worker process, which serves other requests between two batches.

    The iterator blocks, and must run in the thread of a `StreamingResponse`.
    """
    for rows in batches:
        yield from_thread.run(
            run_in_worker_process, _call_renderer, render_batch, snapshot.path, rows
        )


def _call_renderer(
    render_batch: BatchRenderer[Result], snapshot_path: Path, rows: JsonRows
) -> Result:
    with closing(Snapshot(snapshot_path)) as snapshot:
        return render_batch(snapshot, rows)
