"""Index the task or team that a message is about"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index("ix_messages_ref_id", "messages", ["ref_id"])


def downgrade() -> None:
    op.drop_index("ix_messages_ref_id")
