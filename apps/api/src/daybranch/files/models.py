from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.database import build_reference_column
from daybranch.sync.models import OwnedModel, SoftDeletableModel, SyncedModel


class File(OwnedModel):
    __tablename__ = "files"

    name: Mapped[str]
    current_version: Mapped[int]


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


class FileLink(SoftDeletableModel):
    __tablename__ = "file_links"

    file_id: Mapped[UUID] = build_reference_column("files", on_delete="CASCADE")
    task_id: Mapped[UUID] = build_reference_column("tasks", on_delete="CASCADE")
    is_deleted_with_task: Mapped[bool] = mapped_column(default=False)
    """Whether restoring the task restores this link."""
