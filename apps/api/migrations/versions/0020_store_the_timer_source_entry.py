"""Store the entry that the running timer continues"""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.add_column("users", sa.Column("timer_source_entry_id", sa.Uuid))


def downgrade() -> None:
    op.drop_column("users", "timer_source_entry_id")
