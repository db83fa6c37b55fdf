from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from daybranch.auth.models import AuthSession
from daybranch.errors import UnauthorizedError

JWT_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)
# Extending a session at most this often keeps a write out of nearly every request.
EXTENSION_INTERVAL = timedelta(hours=1)


def create_auth_session(
    session: AsyncSession, user_id: UUID, *, secret_key: str, now: datetime
) -> str:
    """Returns the bearer token of a new session. It has no `exp` claim: the row decides that."""
    auth_session = AuthSession(
        id=uuid4(), user_id=user_id, created_at=now, expires_at=now + IDLE_TIMEOUT
    )
    session.add(auth_session)
    return jwt.encode({"sid": str(auth_session.id)}, _load_key(secret_key), JWT_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, token: str, *, secret_key: str, now: datetime
) -> AuthSession:
    """Returns the session that `token` names, with its user loaded, and postpones its expiry."""
    auth_session = await session.scalar(
        select(AuthSession)
        .where(AuthSession.id == _decode_session_id(token, secret_key))
        .options(joinedload(AuthSession.user, innerjoin=True))
    )
    if auth_session is None or auth_session.expires_at <= now:
        raise UnauthorizedError("the session was revoked or has expired")

    new_expiry = now + IDLE_TIMEOUT
    if new_expiry - auth_session.expires_at >= EXTENSION_INTERVAL:
        await session.execute(
            update(AuthSession).filter_by(id=auth_session.id).values(expires_at=new_expiry)
        )
        # Holding this row's lock while waiting for the user's could deadlock with a revocation.
        await session.commit()
    return auth_session


def _load_key(secret_key: str) -> jwt.Key:
    return jwt.Key.from_secret(secret_key, JWT_ALGORITHM)


def _decode_session_id(token: str, secret_key: str) -> UUID:
    try:
        claims = jwt.decode(token, _load_key(secret_key), [JWT_ALGORITHM], {"require": ["sid"]})
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise UnauthorizedError("the bearer token is malformed or has a bad signature") from error
    return UUID(claims["sid"])
