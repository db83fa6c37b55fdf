from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.db.filters import build_exists_filter
from daybranch.models.base import SyncedModel, ViewerId
from daybranch.models.file import File


class FileVersion(SyncedModel):
    __tablename__ = "file_versions"
    __table_args__ = (
        UniqueConstraint("file_id", "version"),
        UniqueConstraint("file_id", "upload_id"),
    )

    file_id: Mapped[UUID] = build_reference_column("files", on_delete="CASCADE")
    version: Mapped[int]
    upload_id: Mapped[UUID | None]
    """The client's idempotency key: a repeated upload adds no version."""
    storage_path: Mapped[str] = mapped_column(index=True)
    """A version and its copies share one stored object."""
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    mime_type: Mapped[str]
    extension: Mapped[str | None]
    """From the uploaded name, such as `.pdf`. Replaces that of `File.name` in a download."""
    uploaded_at: Mapped[datetime]

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return build_exists_filter(
            File, File.id == cls.file_id, File.build_visibility_filter(user_id)
        )

    @classmethod
    def build_usage_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return build_exists_filter(File, File.id == cls.file_id, File.owner_id == user_id)
