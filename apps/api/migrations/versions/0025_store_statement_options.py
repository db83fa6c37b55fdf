"""Store the statement options of contexts and contacts"""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"

TABLE_NAMES = ("contacts", "contexts")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(
            table_name,
            sa.Column("statement_rounding_minutes", sa.Integer, server_default="1", nullable=False),
        )
        op.add_column(
            table_name,
            sa.Column("statement_has_notes", sa.Boolean, server_default="false", nullable=False),
        )
        op.add_column(
            table_name,
            sa.Column(
                "statement_excluded_entry_ids",
                sa.ARRAY(sa.Uuid),
                server_default="{}",
                nullable=False,
            ),
        )


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "statement_excluded_entry_ids")
        op.drop_column(table_name, "statement_has_notes")
        op.drop_column(table_name, "statement_rounding_minutes")
