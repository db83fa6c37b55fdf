"""Create the initial tables"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None

ENUM = sa.String(32)
INSTANT = sa.DateTime(timezone=True)


def build_reference(
    name: str, table_name: str, on_delete: str, *, nullable: bool = True
) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey(
        f"{table_name}.id", ondelete=on_delete, deferrable=True, initially="DEFERRED"
    )
    return sa.Column(name, sa.Uuid, foreign_key, nullable=nullable, index=True)


def build_writable_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.Column("updated_at", INSTANT, nullable=False),
        sa.Column("field_timestamps", JSONB, nullable=False),
    ]


def build_owned_columns() -> list[sa.Column[Any]]:
    return [
        *build_writable_columns(),
        sa.Column("deleted_at", INSTANT),
        build_reference("owner_id", "users", "CASCADE", nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "users",
        *build_writable_columns(),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("email_confirmed", sa.Boolean, nullable=False),
        sa.Column("password_hash", sa.Text, nullable=False),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("tier", ENUM, nullable=False),
        sa.Column("trial_ends_at", INSTANT),
        sa.Column("premium_until", INSTANT),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("locale", sa.Text, nullable=False),
        sa.Column("first_day_of_week", sa.Integer, nullable=False),
        sa.Column("time_format", ENUM, nullable=False),
        sa.Column("theme", ENUM, nullable=False),
        sa.Column("notify_assignments", sa.Boolean, nullable=False),
        sa.Column("notify_comments", sa.Boolean, nullable=False),
        sa.Column("notify_team", sa.Boolean, nullable=False),
        sa.Column("notify_reminders", sa.Boolean, nullable=False),
        sa.Column("notify_by_email", sa.Boolean, nullable=False),
        sa.Column("default_reminder_minutes", sa.Integer),
        sa.Column("workday_start_minute", sa.Integer, nullable=False),
        sa.Column("workday_end_minute", sa.Integer, nullable=False),
        sa.Column("timer_started_at", INSTANT),
    )
    op.create_table(
        "contexts",
        *build_owned_columns(),
        build_reference("parent_id", "contexts", "SET NULL"),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("color", ENUM, nullable=False),
        sa.Column("sort_order", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "contacts",
        *build_owned_columns(),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("phones", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("emails", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("organization", sa.Text),
        sa.Column("notes", sa.Text, nullable=False),
    )
    op.create_table(
        "tasks",
        *build_owned_columns(),
        build_reference("assignee_id", "users", "SET NULL"),
        build_reference("parent_id", "tasks", "SET NULL"),
        build_reference("context_id", "contexts", "SET NULL"),
        build_reference("contact_id", "contacts", "SET NULL"),
        sa.Column("contact_role", ENUM),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("notes", sa.Text, nullable=False),
        sa.Column("priority", sa.Integer, nullable=False),
        sa.Column("due_date", sa.Date),
        sa.Column("scheduled_start", INSTANT),
        sa.Column("scheduled_end", INSTANT),
        sa.Column("percent_done", sa.Integer, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("sort_order", sa.BigInteger, nullable=False),
        sa.Column("completed_at", INSTANT),
        sa.Column("recurrence_rule", sa.Text),
        sa.Column("repeat_from", ENUM, nullable=False),
        sa.Column("time_zone", sa.Text),
        sa.Column("defer_until_date", sa.Date),
        sa.Column("is_someday", sa.Boolean, nullable=False),
        sa.Column("estimated_minutes", sa.Integer),
        sa.Column("reminder_at", INSTANT),
        sa.Column("reminder_minutes_before", sa.Integer),
        sa.Index(
            "ix_tasks_open_owner_id",
            "owner_id",
            postgresql_where="completed_at IS NULL AND deleted_at IS NULL",
        ),
    )
    op.add_column("users", build_reference("timer_task_id", "tasks", "SET NULL"))
    op.create_table(
        "events",
        *build_owned_columns(),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("start", INSTANT, nullable=False),
        sa.Column("end", INSTANT, nullable=False),
        sa.Column("all_day", sa.Boolean, nullable=False),
        build_reference("context_id", "contexts", "SET NULL"),
        build_reference("contact_id", "contacts", "SET NULL"),
        build_reference("task_id", "tasks", "SET NULL"),
        sa.Column("location", sa.Text, nullable=False),
        sa.Column("notes", sa.Text, nullable=False),
        sa.Column("recurrence_rule", sa.Text),
        sa.Column("time_zone", sa.Text),
        sa.Column("excluded_occurrence_starts", sa.ARRAY(INSTANT), nullable=False),
        sa.Column("reminder_at", INSTANT),
        sa.Column("reminder_minutes_before", sa.Integer),
    )
    op.create_table(
        "diary_entries",
        *build_owned_columns(),
        build_reference("task_id", "tasks", "SET NULL"),
        sa.Column("task_title", sa.Text),
        build_reference("unlinked_task_id", "tasks", "SET NULL"),
        sa.Column("start", INSTANT, nullable=False),
        sa.Column("end", INSTANT, nullable=False),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column("rating", sa.Integer),
        sa.Column("source", ENUM, nullable=False),
        sa.Column("progress_from", sa.Integer),
        sa.Column("progress_to", sa.Integer),
    )
    op.create_table(
        "comments",
        *build_writable_columns(),
        build_reference("task_id", "tasks", "CASCADE", nullable=False),
        build_reference("author_id", "users", "SET NULL"),
        sa.Column("author_name", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("deleted_at", INSTANT),
    )
    op.create_table(
        "messages",
        *build_writable_columns(),
        build_reference("recipient_id", "users", "CASCADE", nullable=False),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("topic", ENUM),
        sa.Column("ref_id", sa.Uuid),
        build_reference("actor_id", "users", "SET NULL"),
        sa.Column("actor_name", sa.Text, nullable=False),
        sa.Column("subject", sa.Text, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("read", sa.Boolean, nullable=False),
        sa.Column("email_due_at", INSTANT, index=True),
    )
    op.create_table(
        "files",
        *build_owned_columns(),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("current_version", sa.Integer, nullable=False),
    )
    op.create_table(
        "file_versions",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_reference("file_id", "files", "CASCADE", nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("upload_id", sa.Uuid),
        sa.Column("storage_path", sa.Text, nullable=False),
        sa.Column("size_bytes", sa.BigInteger, nullable=False),
        sa.Column("mime_type", sa.Text, nullable=False),
        sa.Column("uploaded_at", INSTANT, nullable=False),
        sa.UniqueConstraint("file_id", "upload_id"),
        sa.UniqueConstraint("file_id", "version"),
    )
    op.create_table(
        "file_links",
        *build_writable_columns(),
        build_reference("file_id", "files", "CASCADE", nullable=False),
        build_reference("task_id", "tasks", "CASCADE", nullable=False),
        sa.Column("is_deleted_with_task", sa.Boolean, nullable=False),
        sa.Column("deleted_at", INSTANT),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        build_reference("owner_id", "users", "CASCADE", nullable=False),
    )
    op.create_table(
        "team_members",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_reference("team_id", "teams", "CASCADE", nullable=False),
        build_reference("user_id", "users", "CASCADE"),
        sa.Column("role", ENUM, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("invited_email", sa.Text, nullable=False, index=True),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("invited_at", INSTANT, nullable=False),
        sa.Column("joined_at", INSTANT),
        sa.UniqueConstraint("team_id", "user_id"),
    )
    op.create_table(
        "sync_index",
        sa.Column("row_id", sa.Uuid, primary_key=True),
        sa.Column("table_name", sa.Text, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("changed_at", INSTANT, nullable=False),
        sa.Column("is_visible", sa.Boolean, nullable=False),
        sa.UniqueConstraint("user_id", "changed_at"),
    )
    op.create_table(
        "applied_changes",
        sa.Column("change_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("applied_at", INSTANT, nullable=False),
    )
    op.create_table("database_epoch", sa.Column("id", sa.Uuid, primary_key=True))
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_reference("user_id", "users", "CASCADE", nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.Column("expires_at", INSTANT, nullable=False),
    )
    op.create_table(
        "email_tokens",
        sa.Column("token_hash", sa.Text, primary_key=True),
        build_reference("user_id", "users", "CASCADE", nullable=False),
        sa.Column("purpose", ENUM, nullable=False),
        sa.Column("expires_at", INSTANT, nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text, primary_key=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", INSTANT, nullable=False),
    )
    op.execute("INSERT INTO database_epoch VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_column("users", "timer_task_id")
    op.drop_table("rate_limit_counters")
    op.drop_table("email_tokens")
    op.drop_table("auth_sessions")
    op.drop_table("database_epoch")
    op.drop_table("applied_changes")
    op.drop_table("sync_index")
    op.drop_table("team_members")
    op.drop_table("teams")
    op.drop_table("file_links")
    op.drop_table("file_versions")
    op.drop_table("files")
    op.drop_table("messages")
    op.drop_table("comments")
    op.drop_table("diary_entries")
    op.drop_table("events")
    op.drop_table("tasks")
    op.drop_table("contacts")
    op.drop_table("contexts")
    op.drop_table("users")
