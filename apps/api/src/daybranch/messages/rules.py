from pydantic import TypeAdapter

from daybranch.messages.models import Message
from daybranch.messages.schemas import MessagePayload
from daybranch.sync.rules import TableRules


class MessageRules(TableRules[Message]):
    model = Message
    payload_adapter = TypeAdapter(MessagePayload)
