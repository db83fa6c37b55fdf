"""Rate limits, counted in PostgreSQL so that they apply across server processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError
from daybranch.models.unsynced.rate_limit_counter import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


MAIL_LIMIT = RateLimit("e-mails", max_attempts=30, window=timedelta(hours=1))


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED

    def __init__(self, limit: RateLimit, *, retry_after: timedelta) -> None:
        super().__init__(
            f"the limit is {limit.max_attempts} {limit.name} "
            f"in {limit.window.total_seconds():.0f} seconds",
            headers={"Retry-After": str(math.ceil(retry_after.total_seconds()))},
        )


def parse_rate_limit(name: str, rate: str) -> RateLimit:
    """Parses a `rate` such as `20/hour`."""
    max_attempts, unit = rate.split("/")
    return RateLimit(name, int(max_attempts), timedelta(**{f"{unit}s": 1}))


async def record_attempt(
    session: AsyncSession, limit: RateLimit, key: str, *, now: datetime
) -> None:
    """Counts one attempt by `key`, and raises if it exceeds `limit`. A rollback reverts it."""
    has_expired = RateLimitCounter.expires_at <= now
    new_expiry = now + limit.window
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key_hash=_hash_key(limit, key), attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((has_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((has_expired, new_expiry), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(limit, retry_after=expires_at - now)


async def check_rate_limit(
    session: AsyncSession, limit: RateLimit, key: str, *, now: datetime
) -> None:
    """Raises if `key` has reached `limit`, without counting an attempt."""
    expires_at = await session.scalar(
        select(RateLimitCounter.expires_at).where(
            RateLimitCounter.key_hash == _hash_key(limit, key),
            RateLimitCounter.attempt_count >= limit.max_attempts,
            RateLimitCounter.expires_at > now,
        )
    )
    if expires_at is not None:
        raise RateLimitedError(limit, retry_after=expires_at - now)


async def consume_mail_quota(session: AsyncSession, user_id: UUID, *, now: datetime) -> None:
    """Counts one e-mail that the user triggered."""
    await record_attempt(session, MAIL_LIMIT, str(user_id), now=now)


def _hash_key(limit: RateLimit, key: str) -> str:
    return hashlib.sha256(f"{limit.name}:{key}".encode()).hexdigest()
