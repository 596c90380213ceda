-- +goose Up
CREATE TABLE teams (
    id       uuid PRIMARY KEY,
    code     text NOT NULL UNIQUE,
    pilot_id uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
    -- Incremented by every change that connected members must learn of.
    version  bigint NOT NULL
);

CREATE TABLE team_members (
    account_id           uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    team_id              uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    joined_version       bigint NOT NULL,
    last_seen_at         timestamptz NOT NULL,
    position             jsonb,
    position_received_at timestamptz
) WITH (fillfactor = 50); -- Every row is rewritten every 10 s, which free space keeps within its page.
CREATE INDEX team_members_team_id ON team_members (team_id);

CREATE TABLE team_removals (
    team_id    uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    PRIMARY KEY (team_id, account_id)
);
CREATE INDEX team_removals_account_id ON team_removals (account_id);

CREATE TABLE team_notices (
    team_id         uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    id              text NOT NULL,
    sender_id       uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind            text NOT NULL,
    -- json, because jsonb refuses a NUL in the location's name.
    location        json,
    composed_at     timestamptz NOT NULL,
    created_version bigint NOT NULL,
    -- The team's version when the sender last had to be told the delivery state.
    updated_version bigint NOT NULL,
    PRIMARY KEY (team_id, id)
);
CREATE INDEX team_notices_sender_id ON team_notices (sender_id);

CREATE TABLE team_notice_receipts (
    team_id    uuid NOT NULL,
    notice_id  text NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    PRIMARY KEY (team_id, notice_id, account_id),
    FOREIGN KEY (team_id, notice_id) REFERENCES team_notices ON DELETE CASCADE
);
CREATE INDEX team_notice_receipts_account_id ON team_notice_receipts (account_id);

-- +goose Down
DROP TABLE team_notice_receipts, team_notices, team_removals, team_members, teams;
