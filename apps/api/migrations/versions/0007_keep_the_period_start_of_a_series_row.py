"""Keep the start of the period that a row of a repeating event holds"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("events", sa.Column("period_start_date", sa.Date))


def downgrade() -> None:
    op.drop_column("events", "period_start_date")
