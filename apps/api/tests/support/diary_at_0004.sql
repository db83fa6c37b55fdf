-- Diary entries for the account of rows_at_0004.sql. Each note names its case.
INSERT INTO contexts (id, owner_id, created_at, updated_at, field_timestamps, name, color, sort_order)
SELECT gen_random_uuid(), id, '2025-01-01Z', '2025-01-01Z', '{}', 'Acme', 'blue', 0 FROM users;

INSERT INTO tasks (
    id, parent_id, context_id, deleted_at, owner_id, created_at, updated_at, field_timestamps,
    title, notes, priority, percent_done, status, sort_order, repeat_from, is_someday
)
SELECT
    task.id::uuid, parent_id::uuid, context_id, deleted_at, users.id, '2025-01-01Z', '2025-01-01Z',
    '{}', 'Website', '', 4, 0, 'open', 0, 'date', false
FROM users, (VALUES
    ('00000000-0000-4000-8000-0000000000a1', NULL, (SELECT id FROM contexts), NULL),
    ('00000000-0000-4000-8000-0000000000a2', '00000000-0000-4000-8000-0000000000a1', NULL, now())
) AS task (id, parent_id, context_id, deleted_at);

INSERT INTO diary_entries (
    note, source, field_timestamps, unlinked_task_id, id, owner_id, created_at, updated_at,
    start, "end"
)
SELECT
    note, source, timestamps::jsonb, unlinked_task_id::uuid, gen_random_uuid(), users.id,
    '2025-01-01Z', '2025-01-02Z', '2025-01-01 09:00Z', '2025-01-01 10:00Z'
FROM users, (VALUES
    ('completed', 'auto_complete', '{"note": 1735776000000}', NULL),
    ('corrected', 'auto_complete', '{"start": 1735776000000, "end": 1735776000000}', NULL),
    ('unlinked', 'manual', '{}', '00000000-0000-4000-8000-0000000000a2')
) AS entry (note, source, timestamps, unlinked_task_id);

INSERT INTO sync_index (row_id, table_name, user_id, changed_at, is_visible)
SELECT id, 'diaryEntries', owner_id, '2025-01-03Z'::timestamptz + row_number() OVER () * interval '1s', true
FROM diary_entries;
