import asyncio
from io import BytesIO
from time import monotonic

import structlog

from daybranch.storage.file_storage import FileStorage

PROBE_PATH = "health-check"
# The proxy checks every 2 s, and S3 charges for each write.
PROBE_INTERVAL_SECONDS = 10
PROBE_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


class StorageHealthCheck:
    """Writes and deletes a small object, with at most one probe running at a time."""

    def __init__(self, storage: FileStorage) -> None:
        self._storage = storage
        self._probe: asyncio.Task[bool] | None = None
        self._probe_start_time = 0.0

    async def is_writable(self) -> bool:
        is_due = monotonic() >= self._probe_start_time + PROBE_INTERVAL_SECONDS
        if self._probe is None or (self._probe.done() and is_due):
            self._probe = asyncio.create_task(self._run_probe())
            self._probe_start_time = monotonic()
        # Does not cancel the probe, whose thread would keep running.
        await asyncio.wait([self._probe], timeout=PROBE_TIMEOUT_SECONDS)
        return self._probe.done() and self._probe.result()

    async def _run_probe(self) -> bool:
        try:
            await self._storage.write(PROBE_PATH, BytesIO(b"probe"))
            await self._storage.delete(PROBE_PATH)
        except Exception as error:
            logger.exception("storage_probe_failed", exc_info=error)
            return False
        return True
