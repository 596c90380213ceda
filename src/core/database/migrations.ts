/**
 * The schema of an account's database. Migration N is the Nth entry, one statement per string.
 * Released entries never change; a schema change is a new entry at the end.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  // 1: stored values, synced records and their files, and the points of the flight in progress.
  [
    `CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)`,
    `CREATE TABLE records (
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      deleted INTEGER NOT NULL,
      sort_key REAL,
      sync_state TEXT NOT NULL,
      base_updated_at INTEGER NOT NULL,
      refusal_count INTEGER NOT NULL,
      failure TEXT,
      file_ids TEXT NOT NULL,
      body TEXT NOT NULL,
      PRIMARY KEY (type, id)
    )`,
    `CREATE INDEX records_by_sort_key ON records (type, sort_key, id)`,
    `CREATE INDEX records_by_sync_state ON records (sync_state, type)`,
    `CREATE TABLE held_records (
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      version TEXT NOT NULL,
      PRIMARY KEY (type, id)
    )`,
    `CREATE TABLE sync_cursors (type TEXT PRIMARY KEY, cursor INTEGER NOT NULL)`,
    `CREATE TABLE files (id TEXT PRIMARY KEY, is_uploaded INTEGER NOT NULL, content BLOB NOT NULL)`,
    `CREATE TABLE record_files (
      type TEXT NOT NULL,
      record_id TEXT NOT NULL,
      file_id TEXT NOT NULL,
      PRIMARY KEY (type, record_id, file_id)
    )`,
    `CREATE INDEX record_files_by_file_id ON record_files (file_id)`,
    `CREATE TABLE recorded_points (
      flight_id TEXT NOT NULL,
      time_ms INTEGER NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      altitude_msl_m REAL,
      altitude_agl_m REAL,
      speed_mps REAL NOT NULL,
      vertical_speed_mps REAL,
      PRIMARY KEY (flight_id, time_ms)
    ) WITHOUT ROWID`,
  ],
];
