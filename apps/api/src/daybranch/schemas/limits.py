from dataclasses import dataclass
from datetime import datetime

from daybranch.core.units import GIGABYTE, MEGABYTE
from daybranch.models.user import Tier, User

MAX_FILE_BYTES = 50 * MEGABYTE
MAX_IMPORT_BYTES = 20 * MEGABYTE


@dataclass(frozen=True)
class Limits:
    open_task_limit: int | None
    storage_limit_bytes: int
    """For files. `row_limit` and `text_limit_bytes` are for rows."""
    row_limit: int
    text_limit_bytes: int
    max_export_bytes: int
    """The largest export that can be imported: the files, and the rows in several formats."""
    max_file_bytes: int = MAX_FILE_BYTES


FREE_LIMITS = Limits(
    open_task_limit=30,
    storage_limit_bytes=100 * MEGABYTE,
    row_limit=200_000,
    text_limit_bytes=50 * MEGABYTE,
    max_export_bytes=250 * MEGABYTE,
)
PREMIUM_LIMITS = Limits(
    open_task_limit=None,
    storage_limit_bytes=10 * GIGABYTE,
    row_limit=2_000_000,
    text_limit_bytes=GIGABYTE,
    max_export_bytes=13 * GIGABYTE,
)


def get_effective_tier(user: User, *, now: datetime) -> Tier:
    """Returns `Tier.FREE` if `user.tier` has expired at `now`. A null end date never expires."""
    expires_at = user.trial_ends_at if user.tier == Tier.TRIAL else user.premium_until
    return Tier.FREE if expires_at is not None and expires_at <= now else user.tier


def get_limits(user: User, *, now: datetime) -> Limits:
    return FREE_LIMITS if get_effective_tier(user, now=now) == Tier.FREE else PREMIUM_LIMITS
