"""Keeps query strings, such as the calendar feed's token, out of Uvicorn's access log."""

import logging


def hide_query_strings_in_access_log() -> None:
    logging.getLogger("uvicorn.access").addFilter(_remove_query_string)


def _remove_query_string(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True
