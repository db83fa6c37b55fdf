"""Link the rows of a repeating event"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("events", sa.Column("moved_days", sa.Integer, nullable=False, server_default="0"))
    op.add_column(
        "events", sa.Column("split_ids", sa.ARRAY(sa.Uuid), nullable=False, server_default="{}")
    )
    op.add_column("events", sa.Column("original_date", sa.Date))
    op.add_column("events", sa.Column("alias_of_id", sa.Uuid))


def downgrade() -> None:
    for column_name in ("alias_of_id", "original_date", "split_ids", "moved_days"):
        op.drop_column("events", column_name)
