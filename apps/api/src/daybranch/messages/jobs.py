from collections import defaultdict
from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.db.filters import build_id_filter
from daybranch.mail.queue import queue_mail, send_due_mails
from daybranch.mail.templates import build_unread_messages_mail
from daybranch.models.message import Message
from daybranch.models.user import User
from daybranch.scheduler.runner import JobContext


async def send_queued_mails(context: JobContext, now: datetime) -> None:
    await send_due_mails(context.session_factory, context.mailer, now)


async def email_unread_messages(context: JobContext, now: datetime) -> None:
    """Sends each user one e-mail with the assignments and comments that they have left unread."""
    for user, messages in (await _load_due_messages(context, now)).items():
        unread_messages = [message for message in messages if not message.read]
        async with context.session_factory.begin() as session:
            await _clear_email_due_at(session, messages)
            if unread_messages and user.email_confirmed and user.notify_by_email:
                mail = build_unread_messages_mail(
                    recipient=user.email,
                    locale=user.locale,
                    messages=unread_messages,
                    public_url=context.settings.public_url,
                )
                queue_mail(session, user.id, mail, now=now)
    await send_queued_mails(context, now)


async def _load_due_messages(context: JobContext, now: datetime) -> dict[User, list[Message]]:
    statement = (
        select(User, Message)
        .join(Message, Message.recipient_id == User.id)
        .where(Message.email_due_at <= now)
        .order_by(Message.created_at)
    )
    messages_by_user = defaultdict(list)
    async with context.session_factory() as session:
        for user, message in await session.execute(statement):
            messages_by_user[user].append(message)
    return messages_by_user


async def _clear_email_due_at(session: AsyncSession, messages: list[Message]) -> None:
    """Clears `email_due_at` without `begin_write`, because the column is not synced."""
    is_listed = build_id_filter(Message.id, (message.id for message in messages))
    await session.execute(update(Message).where(is_listed).values(email_due_at=None))
