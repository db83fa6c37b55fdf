"""Track the import of a Daybranch export from its preview to its result"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    user_key = sa.ForeignKey("users.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED")
    path_key = sa.ForeignKey("storage_deletions.storage_path", ondelete="SET NULL")
    op.create_table(
        "restores",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, user_key, nullable=False, index=True),
        sa.Column("storage_path", sa.Text, path_key, index=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("completed_count", sa.BigInteger, nullable=False),
        sa.Column("total_count", sa.BigInteger, nullable=False),
        sa.Column("result", JSONB),
        sa.Column("error_code", sa.String(32)),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("restores")
