"""Add calendar subscriptions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0017"
down_revision = "0016"


def build_foreign_key(table_name: str, on_delete: str) -> sa.ForeignKey:
    return sa.ForeignKey(
        f"{table_name}.id", ondelete=on_delete, deferrable=True, initially="DEFERRED"
    )


def upgrade() -> None:
    op.create_table(
        "calendar_subscriptions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid, build_foreign_key("users", "CASCADE"), nullable=False, index=True
        ),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("host", sa.Text, nullable=False),
        sa.Column("color", sa.String(32), nullable=False),
        sa.Column("context_id", sa.Uuid, build_foreign_key("contexts", "SET NULL"), index=True),
        sa.Column("is_hidden", sa.Boolean, nullable=False),
        sa.Column("error_code", sa.String(32)),
        sa.Column("last_success_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", JSONB, nullable=False),
    )
    op.create_table(
        "calendar_sources",
        sa.Column(
            "subscription_id",
            sa.Uuid,
            sa.ForeignKey("calendar_subscriptions.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("url", sa.Text, nullable=False),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("options_key", sa.Text),
        sa.Column("etag", sa.Text),
        sa.Column("content_hash", sa.Text),
    )
    subscription_key = build_foreign_key("calendar_subscriptions", "CASCADE")
    op.add_column("events", sa.Column("subscription_id", sa.Uuid, subscription_key, index=True))
    op.add_column(
        "events", sa.Column("is_free", sa.Boolean, nullable=False, server_default="false")
    )


def downgrade() -> None:
    op.execute("DELETE FROM sync_index WHERE table_name = 'calendarSubscriptions'")
    op.execute("DELETE FROM events WHERE subscription_id IS NOT NULL")
    op.drop_column("events", "is_free")
    op.drop_column("events", "subscription_id")
    op.drop_table("calendar_sources")
    op.drop_table("calendar_subscriptions")
