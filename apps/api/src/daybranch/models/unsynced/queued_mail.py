from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import Base, build_reference_column


class QueuedMail(Base):
    """An e-mail that the SMTP server has not accepted yet."""

    __tablename__ = "queued_mails"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")
    """The recipient, or the sender of an invitation."""
    token_hash: Mapped[str | None] = mapped_column(
        ForeignKey(
            "email_tokens.token_hash", ondelete="CASCADE", deferrable=True, initially="DEFERRED"
        ),
        index=True,
    )
    """The token in the e-mail's link. Revoking it deletes the e-mail."""
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    html: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime]
    expires_at: Mapped[datetime]
