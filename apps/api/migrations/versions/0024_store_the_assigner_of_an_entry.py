"""Store who had assigned the task of an unlinked diary entry"""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.add_column("diary_entries", sa.Column("assigner_id", sa.Uuid))


def downgrade() -> None:
    op.execute("UPDATE diary_entries SET copied_field_names = '{}' WHERE assigner_id IS NOT NULL")
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    op.drop_column("diary_entries", "assigner_id")
