from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base


class RateLimitCounter(Base):
    """Counts attempts in a fixed window that starts with the first one."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    """Hashed, so that the table stores no e-mail or client address."""
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
