"""E-mails are stored in the transaction that causes them, and sent after its commit."""

import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.core.clock import get_current_time
from daybranch.db.engine import SessionFactory
from daybranch.mail.mailer import Mailer, OutgoingMail, RecipientRejectedError
from daybranch.models.unsynced.email_token import EmailToken
from daybranch.models.unsynced.queued_mail import QueuedMail

# By attempt. The last one repeats.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 60, 120, 300, 900)]
RETRY_PERIOD = timedelta(days=3)
ATTEMPT_TIMEOUT = timedelta(seconds=60)
# After this time, another process retries an e-mail whose sending process has exited.
LEASE_DURATION = ATTEMPT_TIMEOUT + timedelta(seconds=30)

logger = structlog.get_logger()


def queue_mail(
    session: AsyncSession,
    user_id: UUID,
    mail: OutgoingMail,
    *,
    now: datetime,
    link_token: EmailToken | None = None,
) -> None:
    """Queues `mail` for `RETRY_PERIOD`, or while the `link_token` that it contains is valid."""
    session.add(
        QueuedMail(
            user_id=user_id,
            token_hash=link_token.token_hash if link_token else None,
            recipient=mail.recipient,
            subject=mail.subject,
            text=mail.text,
            html=mail.html,
            due_at=now,
            expires_at=link_token.expires_at if link_token else now + RETRY_PERIOD,
        )
    )


async def send_due_mails(session_factory: SessionFactory, mailer: Mailer, now: datetime) -> None:
    """Attempts each e-mail that is due at `now`. Concurrent calls attempt different ones."""
    await _delete_expired_mails(session_factory, now)
    while queued_mail := await _lease_next_mail(session_factory, now):
        is_finished = await _attempt_delivery(mailer, queued_mail)
        async with session_factory.begin() as session:
            if is_finished:
                await session.execute(delete(QueuedMail).filter_by(id=queued_mail.id))
            else:
                await _schedule_retry(session, queued_mail)


async def _delete_expired_mails(session_factory: SessionFactory, now: datetime) -> None:
    statement = delete(QueuedMail).where(QueuedMail.expires_at <= now)
    async with session_factory.begin() as session:
        for subject in await session.scalars(statement.returning(QueuedMail.subject)):
            logger.error("mail_expired", subject=subject)


async def _lease_next_mail(session_factory: SessionFactory, now: datetime) -> QueuedMail | None:
    """Postpones `due_at` instead of keeping a lock, so that an attempt occupies no connection."""
    statement = (
        select(QueuedMail)
        .where(QueuedMail.due_at <= now)
        .order_by(QueuedMail.attempt_count, QueuedMail.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        if queued_mail := await session.scalar(statement):
            queued_mail.attempt_count += 1
            # After slow attempts, `now` can be more than `LEASE_DURATION` ago.
            queued_mail.due_at = max(now, get_current_time()) + LEASE_DURATION
    return queued_mail


async def _attempt_delivery(mailer: Mailer, row: QueuedMail) -> bool:
    """Returns whether `row` needs no further attempt. A failure is logged and never raised."""
    try:
        async with asyncio.timeout(ATTEMPT_TIMEOUT.total_seconds()):
            await mailer.send(OutgoingMail(row.recipient, row.subject, row.text, row.html))
    except Exception as error:
        logger.exception("mail_delivery_failed", subject=row.subject, exc_info=error)
        return isinstance(error, RecipientRejectedError)
    return True


async def _schedule_retry(session: AsyncSession, row: QueuedMail) -> None:
    attempted_at = row.due_at - LEASE_DURATION
    due_at = attempted_at + RETRY_DELAYS[min(row.attempt_count, len(RETRY_DELAYS)) - 1]
    await session.execute(update(QueuedMail).filter_by(id=row.id).values(due_at=due_at))
