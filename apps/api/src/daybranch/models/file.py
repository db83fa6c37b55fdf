from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.engine import Base, build_exists_filter, build_reference_column
from daybranch.models.base import OwnedModel, SoftDeletableModel, SyncedModel, ViewerId
from daybranch.models.task import Task


class File(OwnedModel):
    __tablename__ = "files"

    name: Mapped[str]
    current_version: Mapped[int]

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return (cls.owner_id == user_id) | build_exists_filter(
            FileLink,
            FileLink.file_id == cls.id,
            FileLink.deleted_at.is_(None),
            FileLink.build_visibility_filter(user_id),
        )


class FileVersion(SyncedModel):
    __tablename__ = "file_versions"
    __table_args__ = (
        UniqueConstraint("file_id", "version"),
        UniqueConstraint("file_id", "upload_id"),
    )

    file_id: Mapped[UUID] = build_reference_column("files", on_delete="CASCADE")
    version: Mapped[int]
    upload_id: Mapped[UUID | None]
    """Chosen by the client, so that a repeated upload adds no version."""
    storage_path: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    mime_type: Mapped[str]
    uploaded_at: Mapped[datetime]

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return build_exists_filter(
            File, File.id == cls.file_id, File.build_visibility_filter(user_id)
        )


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


class StorageDeletion(Base):
    """An object to remove from the file storage. A trigger adds one for each deleted version."""

    __tablename__ = "storage_deletions"

    storage_path: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
