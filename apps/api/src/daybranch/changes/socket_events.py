"""Sends events to the sockets of every server process, when the transaction commits."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func

NOTIFY_CHANNEL = "daybranch_events"


class EventType(StrEnum):
    READY = auto()
    """Sent only after the socket's token has been verified again."""
    MESSAGE = auto()
    TASK_CHANGED = auto()
    MEMBER_JOINED = auto()
    ROW_CHANGED = auto()


class Notification(BaseModel):
    target_id: UUID
    """The user or the auth session whose sockets are addressed."""
    event_type: EventType
    row_id: UUID | None = None


def build_notify_call(
    target_id: SQLColumnExpression[UUID],
    event_type: EventType,
    row_id: SQLColumnExpression[UUID] | None = None,
) -> ColumnElement[None]:
    """Returns an SQL expression that sends one `Notification` for each row of its statement."""
    payload = func.json_build_object(
        "target_id", target_id, "event_type", event_type.value, "row_id", row_id
    )
    return func.pg_notify(NOTIFY_CHANNEL, cast(payload, Text))
