-- +goose Up
CREATE TABLE obstacle_cells (
    x                integer NOT NULL,
    y                integer NOT NULL,
    obstacles        json NOT NULL,
    fetched_at_ms    bigint NOT NULL,
    refresh_after_ms bigint NOT NULL,
    PRIMARY KEY (x, y)
);

-- +goose Down
DROP TABLE obstacle_cells;
