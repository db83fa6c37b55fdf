"""Bounds the temporary disk space that an account's imports use."""

from collections.abc import Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param

from daybranch.api.body_limit import build_import_limit, limit_body
from daybranch.api.concurrency_limit import AccountConcurrencyLimit, get_account_key
from daybranch.api.dependencies.common import open_session
from daybranch.auth.sessions import authenticate_token
from daybranch.core.clock import get_current_time
from daybranch.models.user import User
from daybranch.schemas.limits import Limits, get_limits

# Two, so that a retry need not wait until the server notices that its predecessor disconnected.
_account_upload_limit = AccountConcurrencyLimit(2)


class ImportRoute(APIRoute):
    """Applies the limit of the caller's plan before FastAPI spools the body to disk."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            limit = build_import_limit(await _load_caller_limits(request))
            receive = limit_body(request.receive, request.headers, limit)
            async with _account_upload_limit.admit_request(get_account_key(request)):
                return await handle_request(Request(request.scope, receive))

        return handle_request if self.body_field is None else handle_upload


async def _load_caller_limits(request: Request) -> Limits:
    _, token = get_authorization_scheme_param(request.headers.get("authorization"))
    secret_key = request.app.state.settings.secret_key.get_secret_value()
    now = get_current_time()
    async with asynccontextmanager(open_session)(request) as session:
        identity = await authenticate_token(session, token, secret_key=secret_key, now=now)
        return get_limits(await session.get_one(User, identity.user_id), now=now)
