from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import structlog
from aiohttp.abc import AbstractResolver
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from daybranch.core.clock import get_current_time
from daybranch.core.settings import Settings
from daybranch.db.engine import SessionFactory
from daybranch.mail.mailer import Mailer
from daybranch.storage.file_storage import FileStorage

# Shorter than any deployment cycle, so that frequent restarts cannot starve a daily job.
FIRST_RUN_DELAY = timedelta(minutes=1)

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory
    mailer: Mailer
    file_storage: FileStorage
    host_resolver: AbstractResolver | None
    """Resolves the hosts of calendar subscriptions. `None` selects the system's resolver."""


@dataclass(frozen=True)
class ScheduledJob:
    function: Callable[[JobContext, datetime], Awaitable[None]]
    """Takes the current time. Must be idempotent, because every worker process schedules it."""
    interval: timedelta
    is_exclusive: bool = True
    """False for a job that claims its rows itself. The lock occupies a connection for a run."""


async def run_job(job: ScheduledJob, context: JobContext) -> None:
    """Runs `job` unless it is exclusive and another worker process is running it."""
    if not job.is_exclusive:
        await job.function(context, get_current_time())
        return
    lock_key = func.hashtext(job.function.__qualname__)
    async with context.session_factory.begin() as lock_session:
        if await lock_session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            await job.function(context, get_current_time())
        else:
            logger.info("job_skipped", job=job.function.__name__)


@contextmanager
def run_scheduler(jobs: Sequence[ScheduledJob], context: JobContext) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for index, job in enumerate(jobs):
        # A running job uses two connections, so starting all at once would exhaust the pool.
        first_run_delay = min(FIRST_RUN_DELAY, job.interval) * (1 + index / len(jobs))
        scheduler.add_job(
            run_job,
            "interval",
            args=(job, context),
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time() + first_run_delay,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
