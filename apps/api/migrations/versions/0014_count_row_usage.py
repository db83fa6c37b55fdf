"""Count the rows and the text that each user stores"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

NEW_ENTRIES = "SELECT user_id, usage_category, text_bytes, 1 AS sign FROM new_entries"
OLD_ENTRIES = "SELECT user_id, usage_category, text_bytes, -1 FROM old_entries"
CREATE_FUNCTION = """
CREATE FUNCTION {name}() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO row_usage (user_id, category, row_count, text_bytes)
    SELECT user_id, usage_category, sum(sign), sum(sign * text_bytes)
    FROM ({entries}) AS entries
    WHERE usage_category IS NOT NULL
    GROUP BY user_id, usage_category
    HAVING sum(sign) <> 0 OR sum(sign * text_bytes) <> 0
    ON CONFLICT (user_id, category) DO UPDATE SET
        row_count = row_usage.row_count + excluded.row_count,
        text_bytes = row_usage.text_bytes + excluded.text_bytes;
    RETURN NULL;
END
$$
"""

COUNTED_ROWS_BY_TABLE_NAME = {
    "contexts": "SELECT id, owner_id, deleted_at FROM contexts",
    "contacts": "SELECT id, owner_id, deleted_at FROM contacts",
    "tasks": "SELECT id, owner_id, deleted_at FROM tasks",
    "events": "SELECT id, owner_id, deleted_at FROM events",
    "diaryEntries": "SELECT id, owner_id, deleted_at FROM diary_entries",
    "comments": "SELECT id, author_id, deleted_at FROM comments",
    "files": "SELECT id, owner_id, deleted_at FROM files",
    "fileVersions": """
        SELECT file_versions.id, owner_id, NULL
        FROM file_versions JOIN files ON files.id = file_id
    """,
    "fileLinks": """
        SELECT file_links.id, owner_id, file_links.deleted_at
        FROM file_links JOIN files ON files.id = file_id
    """,
}
SET_CATEGORIES = """
UPDATE sync_index
SET usage_category = CASE WHEN deleted_at IS NULL THEN 'live' ELSE 'deleted' END
FROM ({rows}) AS counted_rows (id, owner_id, deleted_at)
WHERE table_name = '{table_name}' AND row_id = id AND user_id = owner_id
"""


def upgrade() -> None:
    op.add_column("sync_index", sa.Column("usage_category", sa.String(32)))
    op.create_table(
        "row_usage",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("category", sa.String(32), primary_key=True),
        sa.Column("row_count", sa.BigInteger, nullable=False),
        sa.Column("text_bytes", sa.BigInteger, nullable=False),
    )
    _create_triggers()
    for table_name, rows in COUNTED_ROWS_BY_TABLE_NAME.items():
        op.execute(SET_CATEGORIES.format(table_name=table_name, rows=rows))


def _create_triggers() -> None:
    """Entries are deleted only with their user, whose `row_usage` is deleted too."""
    op.execute(CREATE_FUNCTION.format(name="count_inserted_entries", entries=NEW_ENTRIES))
    op.execute(
        """
        CREATE TRIGGER count_inserted_entries AFTER INSERT ON sync_index
        REFERENCING NEW TABLE AS new_entries
        EXECUTE FUNCTION count_inserted_entries()
        """
    )
    entries = f"{NEW_ENTRIES} UNION ALL {OLD_ENTRIES}"
    op.execute(CREATE_FUNCTION.format(name="count_updated_entries", entries=entries))
    op.execute(
        """
        CREATE TRIGGER count_updated_entries AFTER UPDATE ON sync_index
        REFERENCING NEW TABLE AS new_entries OLD TABLE AS old_entries
        EXECUTE FUNCTION count_updated_entries()
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION count_inserted_entries, count_updated_entries CASCADE")
    op.drop_table("row_usage")
    op.drop_column("sync_index", "usage_category")
