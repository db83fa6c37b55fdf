from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from daybranch.changes.write_context import WriteContext
from daybranch.core.text import truncate_text
from daybranch.models.comment import Comment
from daybranch.models.message import Message, MessageKind, MessageTopic, MessageType
from daybranch.models.user import User

EMAILED_KINDS = (MessageKind.TASK_ASSIGNED, MessageKind.COMMENT)
EMAIL_DELAY = timedelta(minutes=10)
MAX_EXCERPT_LENGTH = 200


def send_message(
    write: WriteContext,
    recipient_id: UUID,
    kind_or_topic: MessageType,
    *,
    actor: User | None = None,
    ref_id: UUID | None = None,
    subject: str = "",
    comment: Comment | None = None,
) -> None:
    """Adds a message to the feed of `recipient_id`, unless that user is the `actor`."""
    if actor is not None and actor.id == recipient_id:
        return
    is_topic = isinstance(kind_or_topic, MessageTopic)
    write.add_row(
        Message(
            recipient_id=recipient_id,
            kind=MessageKind.OTHER if is_topic else kind_or_topic,
            topic=kind_or_topic if is_topic else None,
            ref_id=ref_id,
            actor_id=actor.id if actor else None,
            actor_name=actor.display_name if actor else "",
            subject=subject,
            comment_id=comment.id if comment else None,
            text=truncate_text(comment.body, MAX_EXCERPT_LENGTH) if comment else "",
            email_due_at=write.now + EMAIL_DELAY if kind_or_topic in EMAILED_KINDS else None,
        )
    )


async def replace_excerpts(write: WriteContext, comment: Comment, new_body: str | None) -> None:
    """Updates the messages about `comment` before it changes. A deletion has no `new_body`."""
    # A message that release 1.0.0 sent has no `comment_id`.
    has_same_text = Message.text == truncate_text(comment.body, MAX_EXCERPT_LENGTH)
    statement = select(Message).where(
        Message.ref_id == comment.task_id,
        Message.actor_id == write.user.id,
        Message.kind == MessageKind.COMMENT,
        func.coalesce(Message.comment_id == comment.id, has_same_text),
    )
    await write.session.flush()
    for message in await write.session.scalars(statement):
        if new_body is None:
            message.text = ""
            message.email_due_at = None
        elif message.text:
            # The excerpt of a former assignee has been cleared, and stays empty.
            message.text = truncate_text(new_body, MAX_EXCERPT_LENGTH)
