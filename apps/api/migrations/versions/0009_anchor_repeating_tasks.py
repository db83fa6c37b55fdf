"""Store the series dates and the recent occurrences of a repeating task"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("tasks", sa.Column("repeat_anchor", JSONB))
    op.add_column(
        "tasks", sa.Column("recent_occurrences", JSONB, nullable=False, server_default="[]")
    )


def downgrade() -> None:
    op.drop_column("tasks", "recent_occurrences")
    op.drop_column("tasks", "repeat_anchor")
