"""End the blocks of deleted and lost tasks, and give blocks the titles of renamed tasks"""

from alembic import op

revision = "0023"
down_revision = "0022"

# Release 1.0.0 cleared `task_id` when an assignment ended. Such a block has the title of a task
# that was assigned to its owner. One that was edited afterwards is kept as an event.
SELECT_ORPHANS = """
    SELECT events.id, tasks.deleted_at AS ended_at
    FROM events JOIN tasks ON tasks.id = task_id
    WHERE tasks.deleted_at IS NOT NULL
    UNION ALL
    SELECT id, now() FROM events
    WHERE task_id IS NULL
        AND (field_timestamps ->> 'task_id')::bigint = floor(extract(epoch FROM updated_at) * 1000)
        AND EXISTS (
            SELECT FROM messages LEFT JOIN tasks ON tasks.id = ref_id
            WHERE recipient_id = events.owner_id
                AND (kind = 'task_assigned' OR topic = 'task_unassigned')
                AND events.title IN (subject, tasks.title)
        )
"""
DELETE_FUTURE_BLOCKS = """
    UPDATE events SET deleted_at = ended_at, deletion_stored_at = now(), is_deleted_with_task = true
    FROM orphans
    WHERE events.id = orphans.id AND deleted_at IS NULL AND start > now()
"""
END_REPEATING_BLOCKS = """
    UPDATE events SET
        rule_before_task_deletion = recurrence_rule,
        recurrence_rule = recurrence_rule || ';UNTIL=' || to_char(now(), 'YYYYMMDD')
    FROM orphans
    WHERE events.id = orphans.id AND deleted_at IS NULL AND recurrence_rule !~ 'UNTIL|COUNT'
"""
RENAME_BLOCKS = """
    UPDATE events SET title = tasks.title
    FROM tasks
    WHERE tasks.id = task_id AND tasks.field_timestamps ? 'title' AND events.title <> tasks.title
"""
# Moves each updated row to the end of its user's sync index, so that devices pull it again.
UPDATE_AND_REPUBLISH = """
    WITH orphans AS ({select_orphans}), updated_events AS (
        {update} RETURNING events.id, events.owner_id, events.deleted_at
    ), start_times AS (
        SELECT user_id, greatest(max(changed_at), now()) AS start FROM sync_index GROUP BY user_id
    ), entries AS (
        SELECT *, row_number() OVER (PARTITION BY owner_id) AS position FROM updated_events
    )
    UPDATE sync_index SET
        changed_at = start + position * interval '1 microsecond',
        usage_category = CASE WHEN deleted_at IS NULL THEN 'live' ELSE 'deleted' END
    FROM entries JOIN start_times ON start_times.user_id = entries.owner_id
    WHERE table_name = 'events' AND row_id = entries.id AND sync_index.user_id = entries.owner_id
"""


def upgrade() -> None:
    for update in (DELETE_FUTURE_BLOCKS, END_REPEATING_BLOCKS, RENAME_BLOCKS):
        op.execute(UPDATE_AND_REPUBLISH.format(select_orphans=SELECT_ORPHANS, update=update))
    # A table with pending foreign key checks cannot be altered by a later revision.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")


def downgrade() -> None:
    """The schema is unchanged, and revision 0022 reads the updated rows."""
