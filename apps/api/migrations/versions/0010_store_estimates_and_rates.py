"""Store estimated durations, the context and contact of an entry, rates and budgets"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

# A create records no field timestamps, so one for `start` or `end` means that a user edited it.
MARK_ESTIMATES = """
UPDATE diary_entries SET is_estimated = true
WHERE source = 'auto_complete' AND "end" > start
    AND field_timestamps -> 'start' IS NULL AND field_timestamps -> 'end' IS NULL
"""

COPY_REFERENCES_OF_DELETED_TASKS = """
WITH RECURSIVE paths AS (
    SELECT id AS task_id, owner_id, parent_id, context_id, contact_id FROM tasks
    WHERE id IN (SELECT unlinked_task_id FROM diary_entries)
    UNION
    SELECT task_id, paths.owner_id, parent.parent_id,
        coalesce(paths.context_id, parent.context_id), coalesce(paths.contact_id, parent.contact_id)
    FROM paths JOIN tasks AS parent ON parent.id = paths.parent_id
)
UPDATE diary_entries SET
    context_id = paths.context_id,
    contact_id = paths.contact_id,
    copied_field_names = array_remove(ARRAY[
        CASE WHEN paths.context_id IS NOT NULL THEN 'context_id' END,
        CASE WHEN paths.contact_id IS NOT NULL THEN 'contact_id' END
    ], NULL)
FROM paths
WHERE paths.parent_id IS NULL
    AND paths.task_id = unlinked_task_id AND paths.owner_id = diary_entries.owner_id
"""

REPUBLISH_CHANGED_ENTRIES = """
WITH last_changes AS (
    SELECT user_id, greatest(max(changed_at), now()) AS changed_at FROM sync_index GROUP BY user_id
), positions AS (
    SELECT id, changed_at + row_number() OVER (PARTITION BY owner_id) * interval '1 microsecond'
        AS changed_at
    FROM diary_entries JOIN last_changes ON user_id = owner_id
    WHERE is_estimated OR copied_field_names <> '{}'
)
UPDATE sync_index SET changed_at = positions.changed_at
FROM positions WHERE table_name = 'diaryEntries' AND row_id = positions.id
"""


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("estimate_on_completion", sa.Boolean, nullable=False, server_default="true"),
    )
    op.add_column("users", sa.Column("currency", sa.Text))
    op.add_column("users", sa.Column("timer_stop_logged_at", sa.DateTime(timezone=True)))
    for table_name, column_name in (("contexts", "context_id"), ("contacts", "contact_id")):
        op.add_column(table_name, sa.Column("hourly_rate", sa.Integer))
        op.add_column(table_name, sa.Column("monthly_budget_minutes", sa.Integer))
        _add_entry_reference(column_name, table_name)
    op.add_column(
        "diary_entries",
        sa.Column("is_estimated", sa.Boolean, nullable=False, server_default="false"),
    )
    op.add_column(
        "diary_entries",
        sa.Column("copied_field_names", sa.ARRAY(sa.Text), nullable=False, server_default="{}"),
    )
    op.add_column("diary_entries", sa.Column("timer_started_at", sa.DateTime(timezone=True)))
    op.create_index(None, "diary_entries", ["owner_id", "timer_started_at"])

    op.execute(MARK_ESTIMATES)
    op.execute(COPY_REFERENCES_OF_DELETED_TASKS)
    op.execute(REPUBLISH_CHANGED_ENTRIES)
    # A table with pending foreign key checks cannot be altered by a later revision.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")


def _add_entry_reference(column_name: str, table_name: str) -> None:
    op.add_column("diary_entries", sa.Column(column_name, sa.Uuid))
    op.create_index(None, "diary_entries", [column_name])
    op.create_foreign_key(
        None,
        "diary_entries",
        table_name,
        [column_name],
        ["id"],
        ondelete="SET NULL",
        deferrable=True,
        initially="DEFERRED",
    )


def downgrade() -> None:
    column_names_by_table = {
        "diary_entries": (
            "timer_started_at",
            "copied_field_names",
            "is_estimated",
            "contact_id",
            "context_id",
        ),
        "contacts": ("monthly_budget_minutes", "hourly_rate"),
        "contexts": ("monthly_budget_minutes", "hourly_rate"),
        "users": ("timer_stop_logged_at", "currency", "estimate_on_completion"),
    }
    for table_name, column_names in column_names_by_table.items():
        for column_name in column_names:
            op.drop_column(table_name, column_name)
