-- +goose Up
CREATE TABLE airspace_sources (
    name           text PRIMARY KEY,
    attribution    text NOT NULL,
    imported_at_ms bigint NOT NULL
);

CREATE TABLE airspaces (
    source        text NOT NULL REFERENCES airspace_sources ON DELETE CASCADE,
    id            text NOT NULL,
    -- Longitude and latitude. Across the antimeridian, one longitude lies outside ±180.
    bounds        box NOT NULL,
    is_fis_sector boolean NOT NULL,
    body          json NOT NULL,
    PRIMARY KEY (source, id)
);
CREATE INDEX airspaces_bounds ON airspaces USING gist (bounds);

-- +goose Down
DROP TABLE airspaces;
DROP TABLE airspace_sources;
