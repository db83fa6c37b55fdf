from datetime import datetime

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.auth.email_tokens import get_token_user, queue_token_mail, revoke_email_tokens
from daybranch.auth.errors import EmailTakenError, InvalidCredentialsError
from daybranch.auth.passwords import hash_password, verify_password_attempt
from daybranch.auth.revocation import revoke_auth_sessions
from daybranch.auth.schemas import SignUpRequest
from daybranch.changes.write_context import begin_write
from daybranch.models.unsynced.auth_session import AuthSession
from daybranch.models.unsynced.email_token import TokenPurpose
from daybranch.models.user import User
from daybranch.rate_limits.service import (
    MAIL_LIMIT,
    consume_mail_quota,
    parse_rate_limit,
    record_attempt,
)
from daybranch.teams.membership import attach_invitations


async def sign_up(
    session: AsyncSession,
    request: SignUpRequest,
    *,
    client_address: str,
    rate_limit: str,
    now: datetime,
) -> User:
    await record_attempt(session, parse_rate_limit("sign-ups", rate_limit), client_address, now=now)
    # Persists the attempt count, and releases the connection during the hash.
    await session.commit()

    default_fields = {"display_name": request.email.partition("@")[0]}
    fields = request.model_dump(by_alias=False, exclude={"password"}, exclude_none=True)
    password_hash = await hash_password(request.password)
    user = User(
        **default_fields | fields, password_hash=password_hash, created_at=now, updated_at=now
    )
    await insert_user(session, user, now=now)
    return user


async def insert_user(session: AsyncSession, user: User, *, now: datetime) -> None:
    session.add(user)
    await flush_new_email(session)
    async with begin_write(session, user.id, now=now) as write:
        write.mark_changed(User, [user.id])


async def sign_in(
    session: AsyncSession, email: str, password: str, *, client_address: str, now: datetime
) -> User:
    password_hash = await session.scalar(select(User.password_hash).filter_by(email=email))
    is_match = await verify_password_attempt(
        session, password, password_hash, rate_limit_key=f"{email} {client_address}", now=now
    )
    # Filtering by `password_hash` fails the sign-in if the password changed during verification.
    user = await _lock_user(session, email=email, password_hash=password_hash) if is_match else None
    if user is None:
        raise InvalidCredentialsError
    return user


async def sign_out(session: AsyncSession, auth_session: AuthSession) -> None:
    await revoke_auth_sessions(session, AuthSession.id == auth_session.id)


async def queue_confirmation_mail(
    session: AsyncSession, email: str, *, public_url: str, now: datetime
) -> None:
    """Queues an e-mail with a new link, if an unconfirmed account has `email`."""
    if user := await _lock_user(session, email=email, email_confirmed=False):
        await consume_mail_quota(session, user.id, now=now)
        queue_token_mail(session, user, TokenPurpose.CONFIRM_EMAIL, public_url=public_url, now=now)


async def queue_password_reset_mail(
    session: AsyncSession, email: str, *, client_address: str, public_url: str, now: datetime
) -> None:
    """Queues an e-mail with a new link, if `email` has an account."""
    # The request is unauthenticated, so it does not count against the user's mail quota.
    await record_attempt(session, MAIL_LIMIT, client_address, now=now)
    await record_attempt(session, MAIL_LIMIT, email, now=now)
    if user := await _lock_user(session, email=email):
        queue_token_mail(session, user, TokenPurpose.RESET_PASSWORD, public_url=public_url, now=now)


async def flush_new_email(session: AsyncSession) -> None:
    """Flushes a new `User.email`. Only the unique constraint detects a duplicate without a race."""
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error


async def consume_email_token(
    session: AsyncSession, token: str, purpose: TokenPurpose, *, now: datetime
) -> User:
    """Consumes `token` and returns its user, locked. Any e-mailed token confirms the address."""
    user = await get_token_user(session, token, purpose, now=now)
    async with begin_write(session, user.id, now=now, invited_email=user.email) as write:
        # A concurrent request may have consumed or revoked the token while this one waited.
        await get_token_user(session, token, purpose, now=now)
        await revoke_email_tokens(session, user.id, purpose)
        write.user.email_confirmed = True
        await attach_invitations(write)
    return write.user


async def _lock_user(session: AsyncSession, **column_values: object) -> User | None:
    """Locks the matching user, so that their address and password stay the same until commit."""
    statement = select(User).filter_by(**column_values).with_for_update(key_share=True)
    return (await session.scalars(statement)).one_or_none()
