from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class ImportLink(Base):
    """Maps a key of an imported item to its row, if the row's id is not derived from that key."""

    __tablename__ = "import_links"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    table_name: Mapped[str] = mapped_column(primary_key=True)
    key_hash: Mapped[UUID] = mapped_column(primary_key=True)
    row_id: Mapped[UUID]
    linked_at: Mapped[datetime]
