from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class AppliedChange(Base):
    """Records the id of a pushed change, so that a retry is idempotent."""

    __tablename__ = "applied_changes"

    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    """Not a foreign key: records expire by age, which saves a check for each pushed change."""
    applied_at: Mapped[datetime]
