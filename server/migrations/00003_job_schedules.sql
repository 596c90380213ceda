-- +goose Up
CREATE TABLE job_schedules (
    name        text PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE job_schedules;
