-- +goose Up
CREATE TABLE records (
    owner_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    type          text NOT NULL,
    id            text NOT NULL,
    version       bigint NOT NULL,
    updated_at_ms bigint NOT NULL,
    deleted       boolean NOT NULL,
    -- Not jsonb, which rejects escaped NUL characters and lone surrogates.
    body          json NOT NULL,
    file_ids      jsonb NOT NULL,
    PRIMARY KEY (owner_id, type, id)
);
CREATE INDEX records_cursor ON records (owner_id, type, version);

CREATE TABLE files (
    owner_id    uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id          text NOT NULL,
    content     bytea NOT NULL,
    -- When the last live record stopped listing the file.
    released_at timestamptz,
    PRIMARY KEY (owner_id, id)
);
CREATE INDEX files_released_at ON files (released_at) WHERE released_at IS NOT NULL;

-- +goose Down
DROP TABLE files, records;
