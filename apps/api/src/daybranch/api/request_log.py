import logging
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from daybranch.api.error_handlers import build_error_response

REQUEST_ID_HEADER = "X-Request-Id"

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs each request with its `X-Request-Id`, and converts unhandled errors to responses.

    Starlette's default error handler omits the CORS headers and makes Uvicorn close the connection.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception as error:
                logger.exception("request_failed", exc_info=error)
                if status is not None:
                    # The response has started. Closing the connection marks its body as incomplete.
                    raise
                await build_error_response(error)(scope, receive, send_with_request_id)
            finally:
                _log_request(scope, status, duration_seconds=perf_counter() - start_time)


def _log_request(scope: Scope, status: int | None, *, duration_seconds: float) -> None:
    # Logs the route template, because `scope["path"]` can contain user text.
    route = getattr(scope.get("route"), "path", None)
    logger.log(
        # The proxy polls /health every few seconds.
        logging.DEBUG if route == "/health" else logging.INFO,
        "request_finished",
        method=scope["method"],
        route=route,
        status=status,
        duration_ms=round(duration_seconds * 1000),
    )
