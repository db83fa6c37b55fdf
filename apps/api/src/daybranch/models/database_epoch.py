from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class DatabaseEpoch(Base):
    """Holds one row. Replacing its id, as after a restore, makes devices discard their cursors."""

    __tablename__ = "database_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
