"""Record the session and the epoch in which a row's notes were last edited"""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"

NOTES_TABLES = ("tasks", "events", "contacts", "diary_entries")


def upgrade() -> None:
    for table in NOTES_TABLES:
        op.add_column(table, sa.Column("notes_session_id", sa.Uuid))
        op.add_column(table, sa.Column("notes_epoch", sa.Uuid))
        op.add_column(table, sa.Column("epoch_start_notes_hash", sa.BigInteger))


def downgrade() -> None:
    for table in NOTES_TABLES:
        op.drop_column(table, "epoch_start_notes_hash")
        op.drop_column(table, "notes_epoch")
        op.drop_column(table, "notes_session_id")
