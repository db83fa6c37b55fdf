from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base, build_reference_column


class TokenPurpose(StrEnum):
    CONFIRM_EMAIL = auto()
    RESET_PASSWORD = auto()


class EmailToken(Base):
    """A single-use token that was sent to the user's current address."""

    __tablename__ = "email_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")
    purpose: Mapped[TokenPurpose]
    expires_at: Mapped[datetime]
