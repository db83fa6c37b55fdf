"""Writes each log record to stderr as one line of JSON without secrets or user text."""

import logging
import re
import traceback
from collections.abc import Iterator

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

QUERY_STRING_PATTERN = re.compile(r'\?[^\s"]+')

_serialize_event = structlog.processors.JSONRenderer()


def configure_logging(renderer: Processor) -> None:
    """Sends the records of the server and of its libraries, Uvicorn included, to `renderer`."""
    context_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper("iso"),
    ]
    formatter_type = structlog.stdlib.ProcessorFormatter
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *context_processors,
            formatter_type.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(formatter_type(renderer, foreign_pre_chain=context_processors))
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)

    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # The access log contains query strings. `RequestLogMiddleware` replaces it.
    logging.getLogger("uvicorn.access").disabled = True
    # Uvicorn's `--log-level` applies to the server's own records too.
    logging.getLogger("daybranch").setLevel(logging.getLogger("uvicorn.error").getEffectiveLevel())


def render_redacted_json(logger: WrappedLogger, method_name: str, event: EventDict) -> str | bytes:
    # Libraries append the values involved after the first line of a message.
    first_line = str(event["event"]).partition("\n")[0]
    event["event"] = QUERY_STRING_PATTERN.sub("", first_line)
    if exc_info := event.pop("exc_info", None):
        error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
        event["exceptions"] = [_serialize_error(item) for item in _iterate_related_errors(error)]
    return _serialize_event(logger, method_name, event)


def _serialize_error(error: BaseException) -> dict[str, object]:
    """Returns the type, codes and frames of `error`. Its message can contain user text."""
    codes = {name: getattr(error, name, None) for name in ("errno", "sqlstate", "constraint_name")}
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        **{name: code for name, code in codes.items() if code is not None},
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


def _iterate_related_errors(error: object) -> Iterator[BaseException]:
    """Yields `error`, its causes and the members of its exception groups."""
    pending_errors = [error]
    visited_ids = set()
    while pending_errors:
        current = pending_errors.pop()
        if isinstance(current, BaseException) and id(current) not in visited_ids:
            visited_ids.add(id(current))
            yield current
            pending_errors.append(current.__cause__ or current.__context__)
            if isinstance(current, BaseExceptionGroup):
                pending_errors.extend(current.exceptions)
