"""Queue the stored bytes of a deleted file version for removal"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "storage_deletions",
        sa.Column("storage_path", sa.Text, primary_key=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
    )
    # A trigger, because it also sees the versions that a foreign key's cascade deletes.
    op.execute(
        """
        CREATE FUNCTION queue_storage_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO storage_deletions (storage_path, due_at)
            VALUES (OLD.storage_path, 'epoch')
            ON CONFLICT DO NOTHING;
            RETURN NULL;
        END
        $$
        """
    )
    op.execute(
        """
        CREATE TRIGGER queue_storage_deletion AFTER DELETE ON file_versions
        FOR EACH ROW EXECUTE FUNCTION queue_storage_deletion()
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION queue_storage_deletion CASCADE")
    op.drop_table("storage_deletions")
