"""Record the text size of each row in the sync index"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "sync_index", sa.Column("text_bytes", sa.Integer, nullable=False, server_default="0")
    )


def downgrade() -> None:
    op.drop_column("sync_index", "text_bytes")
