"""Sends events to the sockets of every server process, when the transaction commits."""

from collections.abc import Iterable
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

NOTIFY_CHANNEL = "daybranch_events"

_NOTIFY = text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))")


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


async def send_notifications(session: AsyncSession, notifications: Iterable[Notification]) -> None:
    payloads = [notification.model_dump_json() for notification in notifications]
    await session.execute(_NOTIFY, {"channel": NOTIFY_CHANNEL, "payloads": payloads})


async def close_sockets(session: AsyncSession, auth_session_ids: Iterable[UUID]) -> None:
    """Makes the sockets of revoked auth sessions verify their tokens, which closes them."""
    await send_notifications(
        session,
        (
            Notification(target_id=auth_session_id, event_type=EventType.READY)
            for auth_session_id in auth_session_ids
        ),
    )
