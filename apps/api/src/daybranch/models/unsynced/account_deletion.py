from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class AccountDeletion(Base):
    """Distinguishes a deleted account from one that a restored backup lacks."""

    __tablename__ = "account_deletions"

    account_key: Mapped[UUID] = mapped_column(primary_key=True)
    """The id of the user or of one of their sessions: `TokenClaims.account_key` can be either."""
