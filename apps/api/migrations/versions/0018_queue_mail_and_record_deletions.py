"""Queue e-mails and record account deletions"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users.id"), nullable=False, index=True),
        sa.Column("token_hash", sa.Text, _build_foreign_key("email_tokens.token_hash"), index=True),
        sa.Column("recipient", sa.Text, nullable=False),
        sa.Column("subject", sa.Text, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("html", sa.Text, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table("account_deletions", sa.Column("account_key", sa.Uuid, primary_key=True))


def _build_foreign_key(column_name: str) -> sa.ForeignKey:
    return sa.ForeignKey(column_name, ondelete="CASCADE", deferrable=True, initially="DEFERRED")


def downgrade() -> None:
    op.drop_table("account_deletions")
    op.drop_table("queued_mails")
