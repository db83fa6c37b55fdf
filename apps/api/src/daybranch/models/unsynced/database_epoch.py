from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class DatabaseEpoch(Base):
    """Contains one row. `changes/epoch.py` derives the current epoch from it."""

    __tablename__ = "database_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    fingerprint: Mapped[str]
    """Identifies the cluster, database and table in which this column was first written."""
