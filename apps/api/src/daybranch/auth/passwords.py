import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

from pwdlib import PasswordHash
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.rate_limits.service import RateLimit, check_rate_limit, record_attempt

# Each argon2 hash allocates 64 MiB.
MAX_CONCURRENT_HASHES = 4
FAILED_PASSWORD_LIMIT = RateLimit("wrong passwords", max_attempts=10, window=timedelta(minutes=15))

_hasher = PasswordHash.recommended()
_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASHES, thread_name_prefix="password-hash")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_hasher.hash, _normalize_password(password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Hashes even if `password_hash` is `None`, so timing does not reveal an unknown account."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.wrap_future(
        _executor.submit(_hasher.verify, _normalize_password(password), password_hash)
    )


async def verify_password_attempt(
    session: AsyncSession,
    password: str,
    password_hash: str | None,
    *,
    rate_limit_key: str,
    now: datetime,
) -> bool:
    """Verifies `password` and counts a failure against `rate_limit_key`.

    Commits `session`, so that the hash uses no connection and a failure stays counted
    when the request is rolled back.
    """
    # A new password starts a new count, so a reset lifts the lockout for every client address.
    counter_key = f"{rate_limit_key} {password_hash}"
    await check_rate_limit(session, FAILED_PASSWORD_LIMIT, counter_key, now=now)
    await session.commit()

    is_match = await verify_password(password, password_hash)
    if is_match:
        # Concurrent attempts all pass the first check, so a match past the limit fails here.
        await check_rate_limit(session, FAILED_PASSWORD_LIMIT, counter_key, now=now)
    else:
        await record_attempt(session, FAILED_PASSWORD_LIMIT, counter_key, now=now)
    await session.commit()
    return is_match


def _normalize_password(password: str) -> str:
    """Applies NFKC, because keyboards encode an accented letter as one code point or two."""
    return unicodedata.normalize("NFKC", password)
