import re
from http import HTTPStatus
from itertools import islice

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError

MAX_JSON_ITEMS = 100_000
"""A parsed key or value uses about 100 bytes of memory, regardless of its JSON length."""
MIN_ITEM_BYTES = len("0,")

_JSON_ITEM = re.compile(
    rb"""
    " (?: [^"\\\0]++ | \\[^\0] )*+ "?  # A string. NUL ends it, so that UTF-16 cannot hide items.
    | [\[{]                           # The start of an array or object
    | [-+.\w]+                        # A number, true, false or null
    """,
    re.VERBOSE,
)


class TooManyJsonItemsError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.REQUEST_TOO_LARGE

    def __init__(self) -> None:
        super().__init__(f"the request exceeds the limit of {MAX_JSON_ITEMS} JSON keys and values")


def check_json_item_count(body: bytes) -> None:
    """Raises if `body` has more than `MAX_JSON_ITEMS` keys and values, without parsing it."""
    if len(body) < MAX_JSON_ITEMS * MIN_ITEM_BYTES:
        return
    if any(islice(_JSON_ITEM.finditer(body), MAX_JSON_ITEMS, None)):
        raise TooManyJsonItemsError
