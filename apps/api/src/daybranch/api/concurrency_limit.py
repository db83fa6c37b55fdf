import asyncio
from contextlib import AbstractAsyncContextManager, nullcontext
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi.requests import HTTPConnection
from fastapi.security.utils import get_authorization_scheme_param

from daybranch.auth.sessions import decode_token
from daybranch.core.errors import UnauthorizedError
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


class AccountConcurrencyLimit:
    """A `ConcurrencyLimit` for each account.

    Enter it before a limit that all accounts share, so that one account's waiting requests do not
    queue ahead of another's.
    """

    def __init__(self, max_count: int) -> None:
        self._max_count = max_count
        self._limits: WeakValueDictionary[UUID, ConcurrencyLimit] = WeakValueDictionary()

    def admit_request(self, account_key: UUID | None) -> AbstractAsyncContextManager[None]:
        """An `account_key` of `None` is not limited."""
        if account_key is None:
            return nullcontext()
        return self._limits.setdefault(account_key, ConcurrencyLimit(self._max_count))


def get_account_key(connection: HTTPConnection) -> UUID | None:
    """Identifies the caller without a query. Returns `None` unless the bearer token is signed."""
    _, token = get_authorization_scheme_param(connection.headers.get("authorization"))
    try:
        claims = decode_token(token, connection.app.state.settings.secret_key.get_secret_value())
    except UnauthorizedError:
        return None
    return claims.account_key
