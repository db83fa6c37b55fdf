import hashlib
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.auth.errors import InvalidTokenError
from daybranch.mail.queue import queue_mail
from daybranch.mail.templates import build_confirmation_mail, build_password_reset_mail
from daybranch.models.unsynced.email_token import EmailToken, TokenPurpose
from daybranch.models.user import User

TOKEN_ENTROPY_BYTES = 32
# The footers in `mail.translations` state these lifetimes.
LIFETIMES_BY_PURPOSE = {
    TokenPurpose.CONFIRM_EMAIL: timedelta(days=7),
    TokenPurpose.RESET_PASSWORD: timedelta(hours=1),
}
MAIL_BUILDERS_BY_PURPOSE = {
    TokenPurpose.CONFIRM_EMAIL: build_confirmation_mail,
    TokenPurpose.RESET_PASSWORD: build_password_reset_mail,
}


def queue_token_mail(
    session: AsyncSession, user: User, purpose: TokenPurpose, *, public_url: str, now: datetime
) -> None:
    """E-mails a new token. Earlier ones stay valid, because e-mails can arrive out of order."""
    token = secrets.token_urlsafe(TOKEN_ENTROPY_BYTES)
    stored_token = EmailToken(
        token_hash=hash_token(token),
        user_id=user.id,
        purpose=purpose,
        expires_at=now + LIFETIMES_BY_PURPOSE[purpose],
    )
    session.add(stored_token)
    mail = MAIL_BUILDERS_BY_PURPOSE[purpose](user, token=token, public_url=public_url)
    queue_mail(session, user.id, mail, now=now, link_token=stored_token)


async def get_token_user(
    session: AsyncSession, token: str, purpose: TokenPurpose, *, now: datetime
) -> User:
    user = await session.scalar(
        select(User)
        .join(EmailToken)
        .where(
            EmailToken.token_hash == hash_token(token),
            EmailToken.purpose == purpose,
            EmailToken.expires_at > now,
        )
    )
    if user is None:
        raise InvalidTokenError
    return user


async def revoke_email_tokens(session: AsyncSession, user_id: UUID, purpose: TokenPurpose) -> None:
    await session.execute(
        delete(EmailToken).where(EmailToken.user_id == user_id, EmailToken.purpose == purpose)
    )


def hash_token(token: str) -> str:
    """Returns the SHA-256 of `token`. A random token needs no salt or key stretching."""
    return hashlib.sha256(token.encode()).hexdigest()
