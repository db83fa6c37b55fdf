"""Add shared hours, assignees' reminders, comment attachments and the state of an assignment"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0019"
down_revision = "0018"

INSTANT = sa.DateTime(timezone=True)


def build_reference(name: str, table_name: str, on_delete: str) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey(
        f"{table_name}.id", ondelete=on_delete, deferrable=True, initially="DEFERRED"
    )
    return sa.Column(name, sa.Uuid, foreign_key, nullable=on_delete == "SET NULL", index=True)


def build_flag(name: str) -> sa.Column[Any]:
    return sa.Column(name, sa.Boolean, nullable=False, server_default="false")


def build_added_columns() -> list[tuple[str, sa.Column[Any]]]:
    return [
        ("tasks", build_flag("is_completed_by_assignee")),
        ("tasks", build_flag("was_unanswered")),
        ("tasks", sa.Column("declined_at", INSTANT)),
        ("events", build_flag("is_deleted_with_task")),
        ("events", sa.Column("rule_before_task_deletion", sa.Text)),
        ("diary_entries", build_flag("is_shareable")),
        ("comments", sa.Column("file_ids", sa.ARRAY(sa.Uuid), nullable=False, server_default="{}")),
        ("comments", sa.Column("edited_at", INSTANT)),
        ("messages", sa.Column("comment_id", sa.Uuid)),
        ("team_members", build_reference("inviter_id", "users", "SET NULL")),
    ]


def upgrade() -> None:
    for table_name, column in build_added_columns():
        op.add_column(table_name, column)
    op.create_index("ix_file_versions_storage_path", "file_versions", ["storage_path"])
    op.create_table(
        "shared_time_entries",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_reference("owner_id", "users", "CASCADE"),
        build_reference("task_id", "tasks", "SET NULL"),
        sa.Column("person_id", sa.Uuid, nullable=False),
        sa.Column("person_name", sa.Text, nullable=False),
        sa.Column("start", INSTANT, nullable=False),
        sa.Column("end", INSTANT, nullable=False),
        sa.Column("is_estimated", sa.Boolean, nullable=False),
        sa.Column("task_title", sa.Text),
        sa.Column("context_id", sa.Uuid),
        sa.Column("contact_id", sa.Uuid),
    )
    op.create_table(
        "task_reminders",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.Column("updated_at", INSTANT, nullable=False),
        sa.Column("field_timestamps", JSONB, nullable=False),
        sa.Column("deleted_at", INSTANT),
        sa.Column("deletion_stored_at", INSTANT),
        build_reference("owner_id", "users", "CASCADE"),
        build_reference("task_id", "tasks", "SET NULL"),
        sa.Column("reminder_at", INSTANT, nullable=False),
    )


def downgrade() -> None:
    op.execute("DELETE FROM sync_index WHERE table_name IN ('sharedTimeEntries', 'taskReminders')")
    op.drop_table("task_reminders")
    op.drop_table("shared_time_entries")
    op.drop_index("ix_file_versions_storage_path")
    for table_name, column in build_added_columns():
        op.drop_column(table_name, column.name)
