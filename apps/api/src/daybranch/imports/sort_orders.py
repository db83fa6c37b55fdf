from collections.abc import Iterator
from itertools import count

from daybranch.schemas.rows import MAX_SAFE_INTEGER

# The gap that the app leaves between siblings.
SORT_ORDER_GAP = 2**20


def iterate_sort_orders(*, after: int) -> Iterator[int]:
    return (min(value, MAX_SAFE_INTEGER) for value in count(after + SORT_ORDER_GAP, SORT_ORDER_GAP))
