from datetime import datetime

from sqlalchemy import delete

from daybranch.models.unsynced.auth_session import AuthSession
from daybranch.models.unsynced.email_token import EmailToken
from daybranch.models.unsynced.rate_limit_counter import RateLimitCounter
from daybranch.scheduler.runner import JobContext


async def delete_expired_auth_rows(context: JobContext, now: datetime) -> None:
    """Reclaims space only: every query on these tables checks `expires_at` itself."""
    for model in (AuthSession, EmailToken, RateLimitCounter):
        async with context.session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at <= now))
