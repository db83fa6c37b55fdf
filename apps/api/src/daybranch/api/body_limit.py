"""Limits request bodies, which FastAPI would otherwise read in full before authentication.

FastAPI's `max_body_size` is not used, because its 413 is plain text without an error `code`.
"""

import re
from dataclasses import dataclass
from http import HTTPStatus

from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from daybranch.auth.sessions import decode_token
from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import UnauthorizedError
from daybranch.core.units import KILOBYTE, MEGABYTE
from daybranch.schemas.limits import MAX_FILE_BYTES, PREMIUM_LIMITS, Limits

MULTIPART_OVERHEAD_BYTES = 64 * KILOBYTE


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    code: ErrorCode = ErrorCode.REQUEST_TOO_LARGE
    overhead_bytes: int = 0
    """The allowance for multipart framing. The route checks the exact file size."""


def build_import_limit(limits: Limits) -> BodyLimit:
    return BodyLimit(limits.max_export_bytes, ErrorCode.IMPORT_TOO_LARGE, MULTIPART_OVERHEAD_BYTES)


DEFAULT_LIMIT = BodyLimit(64 * KILOBYTE)
LIMITS_BY_PATH_PATTERN = {
    r"/sync$": BodyLimit(10 * MEGABYTE),
    r"/files/[^/]+/versions$": BodyLimit(
        MAX_FILE_BYTES, ErrorCode.FILE_TOO_LARGE, MULTIPART_OVERHEAD_BYTES
    ),
    # `ImportRoute` lowers this to the limit of the caller's plan.
    r"/imports$": build_import_limit(PREMIUM_LIMITS),
}


class BodyTooLargeError(HTTPException):
    """An `HTTPException`, because FastAPI turns any other error in body parsing into a 400."""

    def __init__(self, limit: BodyLimit) -> None:
        unit, unit_bytes = ("MB", MEGABYTE) if limit.max_bytes >= MEGABYTE else ("KB", KILOBYTE)
        detail = f"the request exceeds the limit of {limit.max_bytes // unit_bytes} {unit}"
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)
        self.code = limit.code


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, *, secret_key: str) -> None:
        self.app = app
        self._secret_key = secret_key

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = _find_limit(scope["path"])
        headers = Headers(scope=scope)

        async def receive_if_signed() -> Message:
            if limit is not DEFAULT_LIMIT:
                self._check_token_signature(headers)
            return await receive()

        await self.app(scope, limit_body(receive_if_signed, headers, limit), send)

    def _check_token_signature(self, headers: Headers) -> None:
        """Rejects an unsigned token before the body is spooled to disk."""
        _, token = get_authorization_scheme_param(headers.get("authorization"))
        try:
            decode_token(token, self._secret_key)
        except UnauthorizedError as error:
            raise HTTPException(error.status, error.detail, error.headers) from error


def limit_body(receive: Receive, headers: Headers, limit: BodyLimit) -> Receive:
    """Returns a `receive` that raises `BodyTooLargeError` for a body over `limit`."""
    max_body_bytes = limit.max_bytes + limit.overhead_bytes
    declared_bytes = int(headers.get("content-length", "0"))
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        if declared_bytes > max_body_bytes:
            raise BodyTooLargeError(limit)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > max_body_bytes:
            raise BodyTooLargeError(limit)
        return message

    return receive_within_limit


def _find_limit(path: str) -> BodyLimit:
    for pattern, limit in LIMITS_BY_PATH_PATTERN.items():
        if re.search(pattern, path):
            return limit
    return DEFAULT_LIMIT
