from collections import defaultdict
from datetime import datetime, timedelta

from sqlalchemy import select, update

from daybranch.db.filters import build_id_filter
from daybranch.mail.mailer import try_send_mail
from daybranch.mail.templates import build_unread_messages_mail
from daybranch.models.message import Message
from daybranch.models.user import User
from daybranch.scheduler.runner import JobContext

RETRY_DELAY = timedelta(minutes=30)
RETRY_PERIOD = timedelta(days=1)


async def email_unread_messages(context: JobContext, now: datetime) -> None:
    """Sends each user one e-mail with the assignments and comments that they have left unread."""
    for user, messages in (await _load_due_messages(context, now)).items():
        next_due_at = None
        unread_messages = [message for message in messages if not message.read]
        if unread_messages and user.email_confirmed and user.notify_by_email:
            mail = build_unread_messages_mail(
                recipient=user.email,
                locale=user.locale,
                messages=unread_messages,
                public_url=context.settings.public_url,
            )
            is_sent = await try_send_mail(context.mailer, mail)
            if not is_sent and now - unread_messages[-1].created_at < RETRY_PERIOD:
                next_due_at = now + RETRY_DELAY
        await _set_email_due_at(context, messages, next_due_at)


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


async def _set_email_due_at(
    context: JobContext, messages: list[Message], due_at: datetime | None
) -> None:
    """Updates `email_due_at` without `begin_write`, because the column is not synced."""
    is_listed = build_id_filter(Message.id, (message.id for message in messages))
    async with context.session_factory.begin() as session:
        await session.execute(update(Message).where(is_listed).values(email_due_at=due_at))
