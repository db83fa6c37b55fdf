from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from daybranch.auth.errors import AccountDeletedError
from daybranch.core.errors import UnauthorizedError
from daybranch.models.unsynced.account_deletion import AccountDeletion
from daybranch.models.unsynced.auth_session import AuthSession

JWT_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)
# The minimum time between updates of `expires_at`, so that most requests write nothing.
EXTENSION_INTERVAL = timedelta(hours=1)
DECODED_TOKEN_CACHE_SIZE = 4096

_USER_ID_AND_EXPIRY = select(AuthSession.user_id, AuthSession.expires_at).where(
    AuthSession.id == bindparam("auth_session_id")
)


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    auth_session_id: UUID


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    user_id: UUID | None
    """`None` in a token that release 1.0.0 issued."""

    @property
    def account_key(self) -> UUID:
        """The key under which the token's concurrent requests are counted."""
        return self.user_id or self.auth_session_id


def create_auth_session(
    session: AsyncSession, user_id: UUID, *, secret_key: str, now: datetime
) -> str:
    """Returns the bearer token of a new session. `expires_at` replaces the `exp` claim."""
    auth_session = AuthSession(
        id=uuid4(), user_id=user_id, created_at=now, expires_at=now + IDLE_TIMEOUT
    )
    session.add(auth_session)
    claims = {"sub": str(user_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, _load_key(secret_key), JWT_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, token: str, *, secret_key: str, now: datetime
) -> Identity:
    """Returns the user id and the session id for `token`, and extends `expires_at`."""
    claims = decode_token(token, secret_key)
    auth_session_id = claims.auth_session_id
    result = await session.execute(_USER_ID_AND_EXPIRY, {"auth_session_id": auth_session_id})
    row = result.first()
    if row is None or row.expires_at <= now:
        if await session.get(AccountDeletion, claims.account_key):
            raise AccountDeletedError
        raise UnauthorizedError("the session was revoked or has expired")

    new_expiry = now + IDLE_TIMEOUT
    if new_expiry - row.expires_at >= EXTENSION_INTERVAL:
        await session.execute(
            update(AuthSession).filter_by(id=auth_session_id).values(expires_at=new_expiry)
        )
        # Releases the row lock, which could deadlock with a revocation that has locked the user.
        await session.commit()
    return Identity(row.user_id, auth_session_id)


async def load_auth_session(session: AsyncSession, auth_session_id: UUID) -> AuthSession:
    """Returns an authenticated session with its user loaded."""
    auth_session = await session.get(
        AuthSession, auth_session_id, options=[joinedload(AuthSession.user, innerjoin=True)]
    )
    if auth_session is None:
        raise UnauthorizedError("the session was revoked during the request")
    return auth_session


def _load_key(secret_key: str) -> jwt.Key:
    return jwt.Key.from_secret(secret_key, JWT_ALGORITHM)


# Only the signature check is cached. Every request still reads the row that a revocation deletes.
@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_token(token: str, secret_key: str) -> TokenClaims:
    try:
        claims = jwt.decode(token, _load_key(secret_key), [JWT_ALGORITHM], {"require": ["sid"]})
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise UnauthorizedError("the bearer token is malformed or has a bad signature") from error
    return TokenClaims(UUID(claims["sid"]), UUID(claims["sub"]) if "sub" in claims else None)
