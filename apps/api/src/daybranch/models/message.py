from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.models.base import ViewerId, WritableModel


class MessageKind(StrEnum):
    COMMENT = auto()
    TASK_ASSIGNED = auto()
    TASK_ACCEPTED = auto()
    TASK_DECLINED = auto()
    TASK_DONE = auto()
    MEMBER_JOINED = auto()
    OTHER = auto()


class MessageTopic(StrEnum):
    """What a message of kind `other` reports."""

    TEAM_INVITATION = auto()
    INVITATION_DECLINED = auto()
    TEAM_TRANSFERRED = auto()
    TASK_REOPENED = auto()
    TASK_RETURNED = auto()
    ASSIGNMENT_ENDED = auto()
    TASK_UNASSIGNED = auto()
    TASK_DELETED = auto()
    TASK_DUE_CHANGED = auto()
    MEMBER_LEFT = auto()
    MEMBER_REMOVED = auto()
    PLAN_EXPIRING = auto()
    PLAN_EXPIRED = auto()


MessageType = MessageKind | MessageTopic


class Message(WritableModel):
    __tablename__ = "messages"

    recipient_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")
    kind: Mapped[MessageKind]
    topic: Mapped[MessageTopic | None]
    ref_id: Mapped[UUID | None] = mapped_column(index=True)
    """The task or team that the message is about."""
    comment_id: Mapped[UUID | None]
    actor_id: Mapped[UUID | None] = build_reference_column("users", on_delete="SET NULL")
    actor_name: Mapped[str] = mapped_column(default="")
    subject: Mapped[str] = mapped_column(default="")
    """The task's title or the team's name."""
    text: Mapped[str] = mapped_column(default="")
    """An excerpt of the comment."""
    read: Mapped[bool] = mapped_column(default=False)
    email_due_at: Mapped[datetime | None] = mapped_column(index=True)
    """When to e-mail the message if it is still unread. Cleared once that is decided."""

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return cls.recipient_id == user_id
