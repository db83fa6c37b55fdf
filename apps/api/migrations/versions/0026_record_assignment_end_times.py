"""Record when the assignment of each former assignee ended"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0026"
down_revision = "0025"

# An index entry does not change after it has published that its user lost the task.
SET_END_TIMES = """
    WITH assignments AS (
        SELECT row_id, user_id, coalesce(
            CASE WHEN assignee_id = user_id THEN declined_at END, changed_at
        ) AS ended_at
        FROM sync_index JOIN tasks ON tasks.id = row_id
        WHERE table_name = 'tasks' AND NOT is_visible
    ), end_times AS (
        SELECT row_id,
            jsonb_object_agg(user_id, floor(extract(epoch FROM ended_at) * 1000)::bigint) AS by_user
        FROM assignments GROUP BY row_id
    )
    UPDATE tasks SET assignment_end_times = by_user FROM end_times WHERE id = row_id
"""


def upgrade() -> None:
    op.add_column(
        "tasks", sa.Column("assignment_end_times", JSONB, nullable=False, server_default="{}")
    )
    op.execute(SET_END_TIMES)
    # A table with pending foreign key checks cannot be altered by a later revision.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")


def downgrade() -> None:
    op.drop_column("tasks", "assignment_end_times")
