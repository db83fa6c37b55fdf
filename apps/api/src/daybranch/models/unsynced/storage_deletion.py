from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class StorageDeletion(Base):
    """An object to remove from the file storage. A trigger adds one for each deleted version."""

    __tablename__ = "storage_deletions"

    storage_path: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
