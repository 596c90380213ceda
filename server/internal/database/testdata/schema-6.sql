-- One account's data as stored at migration 6. Later migrations must keep it readable.
INSERT INTO accounts (id, email, display_name, role, is_pro, crew_addon_slots, disclaimer_accepted_at, version)
VALUES ('00000000-0000-4000-8000-000000000001', 'pilot@example.com', 'Test Pilot', 'pilot', true, 4, '2027-01-01T06:00:00Z', 2);

INSERT INTO files (owner_id, id, content)
VALUES ('00000000-0000-4000-8000-000000000001', 'segment', '\x434c5401');

INSERT INTO records (owner_id, type, id, version, updated_at_ms, deleted, body, file_ids) VALUES
    ('00000000-0000-4000-8000-000000000001', 'flights', 'kept', 1, 1798783200000, false, '{"notes":"Föhn"}', '["segment"]'),
    ('00000000-0000-4000-8000-000000000001', 'flights', 'removed', 2, 1798783260000, true, '{}', '[]');

INSERT INTO teams (id, code, pilot_id, version)
VALUES ('00000000-0000-4000-8000-000000000002', 'ACDEFH', '00000000-0000-4000-8000-000000000001', 1);

INSERT INTO team_members (account_id, team_id, joined_version, last_seen_at)
VALUES ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002', 1, now());
