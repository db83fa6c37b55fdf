"""Separates the two causes of `deleted_at`: a device's deletion, and `is_past_end`.

Either can be undone while the other still applies.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from daybranch.models.event import Event


def get_requested_deleted_at(row: Event) -> datetime | None:
    """Returns the `deleted_at` that `row` would have if `is_past_end` were false."""
    return row.requested_deleted_at if row.is_past_end else row.deleted_at


@contextmanager
def keep_deleted_past_end(row: Event, updated_at: datetime) -> Iterator[None]:
    """Lets the block write `deleted_at` and `is_past_end` as independent values."""
    if row.is_past_end:
        row.deleted_at = row.requested_deleted_at
    yield
    if row.is_past_end:
        row.requested_deleted_at = row.deleted_at
        row.deleted_at = updated_at
