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
  // 2: the logbook's view of the flights, and totals that triggers keep in step with every write.
  [
    `CREATE VIEW flight_entries AS SELECT
      id,
      sort_key AS takeoff_at_ms,
      (body ->> 'landingAtMs') - sort_key AS duration_ms,
      body ->> 'distanceM' AS distance_m,
      body ->> 'landingCount' AS landing_count,
      body ->> 'isPossibleGroundMovement' AS is_possible_ground_movement,
      body ->> 'balloonId' AS balloon_id,
      coalesce(body ->> 'role', 'pilotInCommand') AS role,
      coalesce(body ->> 'flightType', 'private') AS flight_type,
      coalesce(body ->> 'launchSite', '') AS launch_site,
      coalesce(body ->> 'landingSite', '') AS landing_site,
      body ->> 'notes' AS notes,
      body ->> 'maxAltitudeMslM' AS max_altitude_msl_m,
      body ->> 'maxSpeedMps' AS max_speed_mps
      FROM records WHERE type = 'flights' AND sort_key IS NOT NULL`,
    `CREATE INDEX flights_by_flight_type
      ON records (type, coalesce(body ->> 'flightType', 'private'), sort_key, id)
      WHERE type = 'flights'`,
    `CREATE TABLE flight_totals AS SELECT
      count(*) AS flight_count,
      total(duration_ms) AS duration_ms,
      total(distance_m) AS distance_m,
      total(landing_count) AS landing_count
      FROM flight_entries WHERE NOT is_possible_ground_movement`,
    `CREATE TRIGGER add_inserted_flight AFTER INSERT ON records
      WHEN NEW.type = 'flights' AND NEW.sort_key IS NOT NULL
        AND NOT NEW.body ->> 'isPossibleGroundMovement'
      BEGIN UPDATE flight_totals SET
        flight_count = flight_count + 1,
        duration_ms = duration_ms + ((NEW.body ->> 'landingAtMs') - NEW.sort_key),
        distance_m = distance_m + (NEW.body ->> 'distanceM'),
        landing_count = landing_count + (NEW.body ->> 'landingCount');
      END`,
    `CREATE TRIGGER add_updated_flight AFTER UPDATE ON records
      WHEN NEW.type = 'flights' AND NEW.sort_key IS NOT NULL
        AND NOT NEW.body ->> 'isPossibleGroundMovement'
      BEGIN UPDATE flight_totals SET
        flight_count = flight_count + 1,
        duration_ms = duration_ms + ((NEW.body ->> 'landingAtMs') - NEW.sort_key),
        distance_m = distance_m + (NEW.body ->> 'distanceM'),
        landing_count = landing_count + (NEW.body ->> 'landingCount');
      END`,
    `CREATE TRIGGER subtract_replaced_flight AFTER UPDATE ON records
      WHEN OLD.type = 'flights' AND OLD.sort_key IS NOT NULL
        AND NOT OLD.body ->> 'isPossibleGroundMovement'
      BEGIN UPDATE flight_totals SET
        flight_count = flight_count - 1,
        duration_ms = duration_ms - ((OLD.body ->> 'landingAtMs') - OLD.sort_key),
        distance_m = distance_m - (OLD.body ->> 'distanceM'),
        landing_count = landing_count - (OLD.body ->> 'landingCount');
      END`,
  ],
];
