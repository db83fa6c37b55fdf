"""Keep what the undo of a change to a repeating event needs"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("events", sa.Column("period_end_date", sa.Date))
    op.add_column(
        "events", sa.Column("is_past_end", sa.Boolean, nullable=False, server_default="false")
    )
    op.add_column("events", sa.Column("requested_deleted_at", sa.DateTime(timezone=True)))
    op.add_column(
        "events", sa.Column("alias_ids", sa.ARRAY(sa.Uuid), nullable=False, server_default="{}")
    )


def downgrade() -> None:
    for column_name in ("alias_ids", "requested_deleted_at", "is_past_end", "period_end_date"):
        op.drop_column("events", column_name)
