-- One account in the schema of revision 0004.
INSERT INTO users (
    id, created_at, updated_at, field_timestamps, email, email_confirmed, password_hash,
    display_name, tier, time_zone, locale, first_day_of_week, time_format, theme,
    notify_assignments, notify_comments, notify_team, notify_reminders, notify_by_email,
    workday_start_minute, workday_end_minute
) VALUES (
    '00000000-0000-4000-8000-000000000001', '2025-01-01Z', '2025-01-02Z', '{}', 'ana@example.com',
    true, '', 'Ana', 'free', 'Europe/Berlin', 'de', 1, '24h', 'dark',
    true, true, true, true, true, 480, 1020
);

INSERT INTO tasks (
    id, owner_id, created_at, updated_at, field_timestamps, title, notes, priority, due_date,
    percent_done, status, sort_order, recurrence_rule, repeat_from, is_someday
) VALUES (
    '00000000-0000-4000-8000-000000000002', (SELECT id FROM users), '2025-01-01Z', '2025-01-02Z',
    '{}', 'Pay rent', 'By transfer', 2, '2027-02-01', 40, 'open', 1, 'FREQ=MONTHLY', 'date', false
);

INSERT INTO events (
    id, owner_id, task_id, created_at, updated_at, field_timestamps, title, start, "end", all_day,
    location, notes, recurrence_rule, time_zone, excluded_occurrence_starts, reminder_minutes_before
) VALUES (
    '00000000-0000-4000-8000-000000000003', (SELECT id FROM users), (SELECT id FROM tasks),
    '2025-01-01Z', '2025-01-02Z',
    '{"excluded_occurrence_starts/2027-01-19T09:00:00.000Z": 1735776000000}',
    'Standup', '2027-01-12 09:00Z', '2027-01-12 10:00Z', false, 'Lyon', 'Agenda',
    'FREQ=WEEKLY;BYDAY=TU;COUNT=6', 'Europe/Berlin', '{2027-01-19 09:00Z, 2027-02-02 09:00Z}', 10
);

INSERT INTO sync_index (row_id, table_name, user_id, changed_at, is_visible) VALUES
    ((SELECT id FROM users), 'users', (SELECT id FROM users), '2025-01-02 00:00:01Z', true),
    ((SELECT id FROM tasks), 'tasks', (SELECT id FROM users), '2025-01-02 00:00:02Z', true),
    ((SELECT id FROM events), 'events', (SELECT id FROM users), '2025-01-02 00:00:03Z', true);
