from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.core.error_codes import ErrorCode
from daybranch.db.base import Base, build_reference_column


class RestoreStatus(StrEnum):
    PREVIEWED = auto()
    READING = auto()
    COPYING_FILES = auto()
    WRITING_ROWS = auto()
    DONE = auto()
    FAILED = auto()


class Restore(Base):
    """The import of a Daybranch export, from its preview to its result."""

    __tablename__ = "restores"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")
    storage_path: Mapped[str | None] = mapped_column(
        ForeignKey("storage_deletions.storage_path", ondelete="SET NULL"), index=True
    )
    """Locates the uploaded export. Null once that has been restored or has expired."""
    status: Mapped[RestoreStatus] = mapped_column(default=RestoreStatus.PREVIEWED)
    completed_count: Mapped[int] = mapped_column(BigInteger, default=0)
    total_count: Mapped[int] = mapped_column(BigInteger, default=0)
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    """The JSON of an `ImportResult`."""
    error_code: Mapped[ErrorCode | None]
    updated_at: Mapped[datetime]

    @property
    def is_running(self) -> bool:
        return self.status not in {
            RestoreStatus.PREVIEWED,
            RestoreStatus.DONE,
            RestoreStatus.FAILED,
        }
