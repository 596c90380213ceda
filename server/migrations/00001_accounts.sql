-- +goose Up
CREATE TABLE accounts (
    id                     uuid PRIMARY KEY,
    email                  text NOT NULL UNIQUE,
    display_name           text NOT NULL DEFAULT '',
    role                   text CHECK (role IN ('pilot', 'crew')),
    is_pro                 boolean NOT NULL DEFAULT false,
    trial_ends_at          timestamptz,
    crew_addon_slots       integer NOT NULL DEFAULT 0 CHECK (crew_addon_slots >= 0),
    disclaimer_accepted_at timestamptz,
    -- The last sync cursor issued for this account.
    version                bigint NOT NULL DEFAULT 0,
    created_at             timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    request_id    uuid NOT NULL UNIQUE,
    -- Null until the worker has generated the code.
    code_hash     bytea,
    attempt_count integer NOT NULL,
    is_used       boolean NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE sign_in_codes, sessions, accounts;
