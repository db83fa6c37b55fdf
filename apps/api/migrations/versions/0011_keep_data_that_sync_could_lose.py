"""Store the arrival of a deletion, conflicting notes and the database's fingerprint"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

NOTES_TABLES = ("tasks", "events", "contacts", "diary_entries")
SOFT_DELETABLE_TABLES = (*NOTES_TABLES, "contexts", "comments", "files", "file_links")


def upgrade() -> None:
    for table in SOFT_DELETABLE_TABLES:
        op.add_column(table, sa.Column("deletion_stored_at", sa.DateTime(timezone=True)))
    for table in NOTES_TABLES:
        op.add_column(
            table,
            sa.Column("conflicting_notes", sa.ARRAY(sa.Text), nullable=False, server_default="{}"),
        )

    # A backup of an earlier revision has no fingerprint. Only its restore writes the epoch and an
    # index entry in the same transaction.
    op.execute(
        """
        UPDATE database_epoch SET id = gen_random_uuid()
        WHERE EXISTS (SELECT FROM sync_index WHERE sync_index.xmin = database_epoch.xmin)
        """
    )
    op.add_column("database_epoch", sa.Column("fingerprint", sa.Text))
    op.execute(
        """
        UPDATE database_epoch SET fingerprint = concat_ws(
            '/',
            (SELECT system_identifier FROM pg_control_system()),
            (SELECT oid FROM pg_database WHERE datname = current_database()),
            tableoid
        )
        """
    )
    op.alter_column("database_epoch", "fingerprint", nullable=False)


def downgrade() -> None:
    op.drop_column("database_epoch", "fingerprint")
    for table in NOTES_TABLES:
        op.drop_column(table, "conflicting_notes")
    for table in SOFT_DELETABLE_TABLES:
        op.drop_column(table, "deletion_stored_at")
