"""Bounds the database connections and the memory that sync requests use together."""

from collections.abc import Callable, Coroutine
from contextlib import nullcontext
from tempfile import SpooledTemporaryFile
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from daybranch.api.concurrency_limit import (
    AccountConcurrencyLimit,
    ConcurrencyLimit,
    get_account_key,
)
from daybranch.api.json_limit import check_json_item_count
from daybranch.core.units import KILOBYTE, MEGABYTE
from daybranch.db.engine import POOL_SIZE

# For sockets, jobs and the other routes.
RESERVED_CONNECTION_COUNT = 3
MAX_SMALL_BODY_BYTES = 64 * KILOBYTE

# The connection pool lets a new request overtake waiting ones, so under load some would time out.
_request_limit = ConcurrencyLimit(POOL_SIZE - RESERVED_CONNECTION_COUNT)
_large_body_limit = ConcurrencyLimit(2)
_account_pull_limit = AccountConcurrencyLimit(2)
# A second push would only occupy a connection while it waits for the lock on its user.
_account_push_limit = AccountConcurrencyLimit(1)


class SyncRoute(APIRoute):
    """Parses a body only after the request is admitted. FastAPI would do that first."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_pull(request: Request) -> Response:
            async with _account_pull_limit.admit_request(get_account_key(request)), _request_limit:
                return await handle_request(request)

        async def handle_push(request: Request) -> Response:
            # Received before admission, so that a slow sender delays no other request.
            with SpooledTemporaryFile(MEGABYTE) as body_file:
                async for chunk in request.stream():
                    body_file.write(chunk)
                is_large = body_file.tell() > MAX_SMALL_BODY_BYTES
                async with (
                    _account_push_limit.admit_request(get_account_key(request)),
                    _large_body_limit if is_large else nullcontext(),
                    _request_limit,
                ):
                    body_file.seek(0)
                    # Not in a thread, whose allocator would keep the memory for itself.
                    body = body_file.read()
                    check_json_item_count(body)
                    return await handle_request(_replace_body(request, body))

        return handle_pull if self.body_field is None else handle_push


def _replace_body(request: Request, body: bytes) -> Request:
    async def receive_body() -> Message:
        return {"type": "http.request", "body": body}

    return Request(request.scope, receive_body)
