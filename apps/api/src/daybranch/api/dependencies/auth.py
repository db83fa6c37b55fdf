from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from daybranch.api.dependencies.common import (
    AppSettings,
    DatabaseSession,
    RequestTime,
    open_session,
)
from daybranch.auth.sessions import Identity, authenticate_token, load_auth_session
from daybranch.models.unsynced.auth_session import AuthSession
from daybranch.models.user import User

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def authenticate_request(
    credentials: BearerCredentials,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> Identity:
    return await authenticate_token(
        session, credentials.credentials, secret_key=settings.secret_key.get_secret_value(), now=now
    )


CurrentIdentity = Annotated[Identity, Depends(authenticate_request)]


async def authenticate_in_own_session(
    request: Request, credentials: BearerCredentials, settings: AppSettings, now: RequestTime
) -> Identity:
    async with asynccontextmanager(open_session)(request) as session:
        return await authenticate_request(credentials, session, settings, now)


SessionlessIdentity = Annotated[Identity, Depends(authenticate_in_own_session)]
"""For a route that waits for another server, and must not occupy a session of the account."""


async def get_current_auth_session(
    identity: CurrentIdentity, session: DatabaseSession
) -> AuthSession:
    return await load_auth_session(session, identity.auth_session_id)


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
"""The caller, loaded without a lock."""


async def find_caller_id(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> UUID | None:
    if credentials is None:
        return None
    return (await authenticate_request(credentials, session, settings, now)).user_id


OptionalCallerId = Annotated[UUID | None, Depends(find_caller_id)]
"""`None` without a bearer token. An invalid one still fails the request."""


async def get_client_address(request: Request) -> str:
    """Returns the peer's IP address, or the one forwarded by a proxy in `FORWARDED_ALLOW_IPS`."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
