"""Store a user's working days"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column(
            "working_days", sa.ARRAY(sa.Integer), nullable=False, server_default="{1,2,3,4,5}"
        ),
    )


def downgrade() -> None:
    op.drop_column("users", "working_days")
