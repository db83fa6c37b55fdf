from pydantic import TypeAdapter

from daybranch.models.message import Message
from daybranch.schemas.messages import MessagePayload
from daybranch.sync.rules.base import TableRules


class MessageRules(TableRules[Message]):
    model = Message
    payload_adapter = TypeAdapter(MessagePayload)
