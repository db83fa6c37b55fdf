from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class DatabaseEpoch(Base):
    """Contains one row. Replacing its id, as after a restore, invalidates all pull cursors."""

    __tablename__ = "database_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
