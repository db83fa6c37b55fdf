from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.account.errors import WrongPasswordError
from daybranch.auth.email_tokens import get_token_user, revoke_email_tokens
from daybranch.auth.passwords import hash_password, verify_password_attempt
from daybranch.auth.revocation import revoke_auth_sessions, revoke_other_auth_sessions
from daybranch.auth.schemas import ConfirmEmailRequest
from daybranch.auth.service import consume_email_token, flush_new_email, queue_confirmation_mail
from daybranch.calendars.feed_service import revoke_feed
from daybranch.changes.cascades import mark_matching_rows
from daybranch.changes.write_context import begin_write
from daybranch.mail.queue import queue_mail
from daybranch.mail.templates import build_email_changed_mail, build_password_changed_mail
from daybranch.models.comment import Comment
from daybranch.models.message import Message
from daybranch.models.unsynced.account_deletion import AccountDeletion
from daybranch.models.unsynced.applied_change import AppliedChange
from daybranch.models.unsynced.auth_session import AuthSession
from daybranch.models.unsynced.email_token import TokenPurpose
from daybranch.models.user import User
from daybranch.rate_limits.service import RateLimitedError, consume_mail_quota
from daybranch.teams.membership import attach_invitations, leave_all_teams


async def check_current_password(
    session: AsyncSession, user: User, password: str, *, now: datetime
) -> None:
    if not await verify_password_attempt(
        session, password, user.password_hash, rate_limit_key=str(user.id), now=now
    ):
        raise WrongPasswordError


async def confirm_email(
    session: AsyncSession, request: ConfirmEmailRequest, *, caller_id: UUID | None, now: datetime
) -> None:
    """Requires the account's session or password, as a third party may have signed up."""
    user = await get_token_user(session, request.token, TokenPurpose.CONFIRM_EMAIL, now=now)
    if user.id != caller_id:
        if request.password is None:
            raise WrongPasswordError
        await check_current_password(session, user, request.password, now=now)
    await consume_email_token(session, request.token, TokenPurpose.CONFIRM_EMAIL, now=now)


async def change_password(
    session: AsyncSession,
    auth_session: AuthSession,
    new_password: str,
    *,
    public_url: str,
    now: datetime,
) -> None:
    """Sets the password, revokes the other sessions and queues a notice."""
    previous_hash = auth_session.user.password_hash
    new_hash = await hash_password(new_password)
    async with begin_write(session, auth_session.user_id, now=now) as write:
        user = write.user
        if user.password_hash != previous_hash:
            raise WrongPasswordError
        user.password_hash = new_hash
        await revoke_other_auth_sessions(session, auth_session)
        await revoke_email_tokens(session, user.id, TokenPurpose.RESET_PASSWORD)

    try:
        await consume_mail_quota(session, user.id, now=now)
    except RateLimitedError:
        # Otherwise a stolen session could block the change by exhausting the mail quota.
        return
    queue_mail(session, user.id, build_password_changed_mail(user, public_url=public_url), now=now)


async def change_email(
    session: AsyncSession, user_id: UUID, new_email: str, *, public_url: str, now: datetime
) -> None:
    """Replaces the address with the unconfirmed `new_email`, and queues e-mails to both."""
    async with begin_write(session, user_id, now=now) as write:
        user = write.user
        if user.email == new_email:
            return
        # An unconfirmed `user.email` may belong to a third party, who must not see `new_email`.
        if user.email_confirmed:
            notice = build_email_changed_mail(user, new_email=new_email, public_url=public_url)
            queue_mail(session, user.id, notice, now=now)
        user.email = new_email
        user.email_confirmed = False
        await flush_new_email(session)
        for purpose in TokenPurpose:
            await revoke_email_tokens(session, user.id, purpose)
        await attach_invitations(write)

    await queue_confirmation_mail(session, new_email, public_url=public_url, now=now)


async def delete_account(session: AsyncSession, user_id: UUID, *, now: datetime) -> None:
    """Deletes the user and the rows they own. Their comments on other users' tasks remain."""
    # `AppliedChange.user_id` is not indexed, so this scan runs before the users are locked.
    await session.execute(delete(AppliedChange).filter_by(user_id=user_id))
    async with begin_write(session, user_id, now=now) as write:
        # Ends every assignment in both directions, which removes shared rows from other devices.
        await leave_all_teams(write)
        await mark_matching_rows(write, Comment, Comment.author_id == user_id)
        await mark_matching_rows(write, Message, Message.actor_id == user_id)
        session_ids = await session.scalars(select(AuthSession.id).filter_by(user_id=user_id))
        session.add_all(AccountDeletion(account_key=key) for key in (user_id, *session_ids))
        await revoke_auth_sessions(session, AuthSession.user_id == user_id)
        await session.delete(write.user)


async def reset_password(
    session: AsyncSession, token: str, password: str, *, now: datetime
) -> User:
    # Rejects an invalid `token` before the expensive hash, and releases the connection during it.
    user = await get_token_user(session, token, TokenPurpose.RESET_PASSWORD, now=now)
    was_confirmed = user.email_confirmed
    await session.commit()
    password_hash = await hash_password(password)

    user = await consume_email_token(session, token, TokenPurpose.RESET_PASSWORD, now=now)
    user.password_hash = password_hash
    await revoke_auth_sessions(session, AuthSession.user_id == user.id)
    if not was_confirmed:
        # A third party may have signed up with this address and saved the feed token.
        await revoke_feed(session, user.id)
    return user
