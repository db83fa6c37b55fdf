"""Give the rows of a repeating event a shared series id"""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

# Moves each changed row to the end of its user's sync index, so that devices pull it again.
REPUBLISH_EVENTS = """
    WITH start_times AS (
        SELECT user_id, greatest(max(changed_at), now()) AS start FROM sync_index GROUP BY user_id
    ), entries AS (
        SELECT id, owner_id, row_number() OVER (PARTITION BY owner_id) AS position
        FROM events WHERE series_id IS NOT NULL
    )
    UPDATE sync_index SET changed_at = start + position * interval '1 microsecond'
    FROM entries JOIN start_times ON start_times.user_id = entries.owner_id
    WHERE table_name = 'events' AND row_id = entries.id AND sync_index.user_id = entries.owner_id
"""


def upgrade() -> None:
    op.add_column("events", sa.Column("series_id", sa.Uuid))
    connection = op.get_bind()
    repeating_rows = connection.execute(
        sa.text(
            "SELECT id, split_ids, original_date FROM events "
            "WHERE recurrence_rule IS NOT NULL ORDER BY start, id"
        )
    )
    if series_ids := _derive_series_ids(repeating_rows.mappings().all()):
        connection.execute(
            sa.text("UPDATE events SET series_id = :series_id WHERE id = :id"),
            [{"id": row_id, "series_id": series_id} for row_id, series_id in series_ids.items()],
        )
        op.execute(REPUBLISH_EVENTS)


def _derive_series_ids(repeating_rows: Sequence[sa.RowMapping]) -> dict[UUID, UUID]:
    """Maps the ids that `split_ids` connects to the id of the first of their `repeating_rows`."""
    # A single occurrence that was given a rule is a separate series.
    separate_ids = {row["id"] for row in repeating_rows if row["original_date"]}
    linked_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for row in repeating_rows:
        for split_id in set(row["split_ids"]) - separate_ids:
            linked_ids[row["id"]].add(split_id)
            linked_ids[split_id].add(row["id"])

    series_ids: dict[UUID, UUID] = {}
    for row in repeating_rows:
        stack = [row["id"]]
        while stack:
            row_id = stack.pop()
            if row_id not in series_ids:
                series_ids[row_id] = row["id"]
                stack += linked_ids[row_id]
    return series_ids


def downgrade() -> None:
    op.drop_column("events", "series_id")
