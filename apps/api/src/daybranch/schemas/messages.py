from uuid import UUID

from pydantic import StrictBool

from daybranch.models.message import MessageKind, MessageTopic
from daybranch.schemas.base import Instant
from daybranch.schemas.rows import Payload, WritableRow


class MessageRead(WritableRow):
    recipient_id: UUID
    kind: MessageKind
    topic: MessageTopic | None
    ref_id: UUID | None
    comment_id: UUID | None
    actor_id: UUID | None
    actor_name: str
    subject: str
    text: str
    read: bool
    created_at: Instant


class MessagePayload(Payload, total=False):
    read: StrictBool
