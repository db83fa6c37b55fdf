from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from daybranch.api.concurrency_limit import AccountConcurrencyLimit, get_account_key
from daybranch.exports.snapshot import Snapshot, create_temporary_snapshot

# Two, so that a retry need not wait until the server notices that its predecessor disconnected.
_account_snapshot_limit = AccountConcurrencyLimit(2)


@asynccontextmanager
async def reserve_snapshot(account_key: UUID | None) -> AsyncIterator[Snapshot]:
    """Yields an empty snapshot. The limit bounds an account's disk space and worker time."""
    async with _account_snapshot_limit.admit_request(account_key):
        with create_temporary_snapshot() as snapshot:
            yield snapshot


async def open_caller_snapshot(request: Request) -> AsyncIterator[Snapshot]:
    async with reserve_snapshot(get_account_key(request)) as snapshot:
        yield snapshot


async def open_response_stack() -> AsyncIterator[AsyncExitStack]:
    async with AsyncExitStack() as stack:
        yield stack


# With the default scope, both stay open until a streamed response has been sent.
CallerSnapshot = Annotated[Snapshot, Depends(open_caller_snapshot)]
ResponseStack = Annotated[AsyncExitStack, Depends(open_response_stack)]
