from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column, relationship

from daybranch.db.base import Base, build_reference_column
from daybranch.models.user import User


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its bearer token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")
