from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from daybranch.changes.write_context import WriteContext
from daybranch.core.text import truncate_text
from daybranch.models.message import Message, MessageKind, MessageTopic
from daybranch.models.user import User

EMAILED_KINDS = (MessageKind.TASK_ASSIGNED, MessageKind.COMMENT)
EMAIL_DELAY = timedelta(minutes=10)
MAX_EXCERPT_LENGTH = 200


def send_message(
    write: WriteContext,
    recipient_id: UUID,
    kind_or_topic: MessageKind | MessageTopic,
    *,
    actor: User | None = None,
    ref_id: UUID | None = None,
    subject: str = "",
    text: str = "",
) -> None:
    """Adds a message to the feed of `recipient_id`, unless that user is the `actor`."""
    if actor is not None and actor.id == recipient_id:
        return
    is_topic = isinstance(kind_or_topic, MessageTopic)
    write.session.add(
        Message(
            recipient_id=recipient_id,
            kind=MessageKind.OTHER if is_topic else kind_or_topic,
            topic=kind_or_topic if is_topic else None,
            ref_id=ref_id,
            actor_id=actor.id if actor else None,
            actor_name=actor.display_name if actor else "",
            subject=subject,
            text=truncate_text(text, MAX_EXCERPT_LENGTH),
            email_due_at=write.now + EMAIL_DELAY if kind_or_topic in EMAILED_KINDS else None,
            created_at=write.now,
            updated_at=write.now,
        )
    )


async def clear_excerpts(write: WriteContext, *, ref_id: UUID, text: str) -> None:
    """Removes `text` from the messages that `write.user` caused about `ref_id`."""
    statement = select(Message).where(
        Message.ref_id == ref_id,
        Message.actor_id == write.user.id,
        Message.text == truncate_text(text, MAX_EXCERPT_LENGTH),
    )
    await write.session.flush()
    for message in await write.session.scalars(statement):
        message.text = ""
        message.email_due_at = None
