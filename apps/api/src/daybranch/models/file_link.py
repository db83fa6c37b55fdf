from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.db.filters import build_exists_filter
from daybranch.models.base import SoftDeletableModel, ViewerId
from daybranch.models.task import Task


class FileLink(SoftDeletableModel):
    __tablename__ = "file_links"

    file_id: Mapped[UUID] = build_reference_column("files", on_delete="CASCADE")
    task_id: Mapped[UUID] = build_reference_column("tasks", on_delete="CASCADE")
    is_deleted_with_task: Mapped[bool] = mapped_column(default=False)
    """Whether restoring the task restores this link."""

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return build_exists_filter(
            Task, Task.id == cls.task_id, Task.build_visibility_filter(user_id)
        )

    @classmethod
    def build_usage_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        # Looked up by name, because the `File` model imports this one.
        files = cls.metadata.tables["files"]
        is_owned = (files.c.id == cls.file_id) & (files.c.owner_id == user_id)
        return exists().where(is_owned).correlate_except(files)
