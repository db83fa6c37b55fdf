from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.account.errors import WrongPasswordError
from daybranch.auth.email_tokens import get_token_user, revoke_email_tokens
from daybranch.auth.passwords import hash_password, verify_password_attempt
from daybranch.auth.revocation import revoke_auth_sessions, revoke_other_auth_sessions
from daybranch.auth.service import consume_email_token, create_confirmation_mail, flush_new_email
from daybranch.calendars.feed_service import revoke_feed
from daybranch.changes.cascades import mark_matching_rows
from daybranch.changes.write_context import begin_write
from daybranch.mail.mailer import OutgoingMail
from daybranch.mail.templates import build_email_changed_mail, build_password_changed_mail
from daybranch.models.applied_change import AppliedChange
from daybranch.models.auth_session import AuthSession
from daybranch.models.comment import Comment
from daybranch.models.email_token import TokenPurpose
from daybranch.models.message import Message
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


async def change_password(
    session: AsyncSession,
    auth_session: AuthSession,
    new_password: str,
    *,
    public_url: str,
    now: datetime,
) -> OutgoingMail | None:
    """Sets the password and revokes the other sessions. Returns the e-mail to send, if any."""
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
        return None
    return build_password_changed_mail(user, public_url=public_url)


async def change_email(
    session: AsyncSession, user_id: UUID, new_email: str, *, public_url: str, now: datetime
) -> list[OutgoingMail]:
    """Replaces the address with the unconfirmed `new_email`. Returns the e-mails to send."""
    mails: list[OutgoingMail] = []
    async with begin_write(session, user_id, now=now) as write:
        user = write.user
        if user.email == new_email:
            return mails
        # An unconfirmed `user.email` may belong to a third party, who must not see `new_email`.
        if user.email_confirmed:
            mails.append(build_email_changed_mail(user, new_email=new_email, public_url=public_url))
        user.email = new_email
        user.email_confirmed = False
        await flush_new_email(session)
        for purpose in TokenPurpose:
            await revoke_email_tokens(session, user.id, purpose)
        await attach_invitations(write)

    if mail := await create_confirmation_mail(session, new_email, public_url=public_url, now=now):
        mails.append(mail)
    return mails


async def delete_account(session: AsyncSession, user_id: UUID, *, now: datetime) -> None:
    """Deletes the user and the rows they own. Their comments on other users' tasks remain."""
    # `AppliedChange.user_id` is not indexed, so this scan runs before the users are locked.
    await session.execute(delete(AppliedChange).filter_by(user_id=user_id))
    async with begin_write(session, user_id, now=now) as write:
        # Ends every assignment in both directions, which removes shared rows from other devices.
        await leave_all_teams(write)
        await mark_matching_rows(write, Comment, Comment.author_id == user_id)
        await mark_matching_rows(write, Message, Message.actor_id == user_id)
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
