from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.db.filters import build_exists_filter
from daybranch.models.base import SoftDeletableModel, ViewerId
from daybranch.models.task import Task


class Comment(SoftDeletableModel):
    __tablename__ = "comments"

    task_id: Mapped[UUID] = build_reference_column("tasks", on_delete="CASCADE")
    author_id: Mapped[UUID | None] = build_reference_column("users", on_delete="SET NULL")
    author_name: Mapped[str]
    """Stored, because a reader may no longer share a team with the author."""
    body: Mapped[str]
    file_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    """The attachments, which may not be uploaded yet. Only a `FileLink` gives access to one."""
    edited_at: Mapped[datetime | None]

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return build_exists_filter(
            Task, Task.id == cls.task_id, Task.build_visibility_filter(user_id)
        )

    @classmethod
    def build_usage_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return cls.author_id == user_id
