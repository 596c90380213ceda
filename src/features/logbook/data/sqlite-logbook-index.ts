import { and, desc, eq, inArray, lte } from 'drizzle-orm';
import { integer, real, sqliteTable, sqliteView, text } from 'drizzle-orm/sqlite-core';

import { tryStorage } from '@/core/database/try-storage';
import type { SqliteDatabase } from '@/core/platform/database';
import type { FlightType, PilotRole } from '@/features/flight/domain/flight';

import type { EntryQuery, LogbookIndex } from '../domain/logbook-index';
import { ZERO_TOTALS } from '../domain/totals';

const flightEntries = sqliteView('flight_entries', {
  id: text('id').notNull(),
  takeoffAtMs: real('takeoff_at_ms').notNull(),
  durationMs: real('duration_ms').notNull(),
  distanceM: real('distance_m').notNull(),
  landingCount: integer('landing_count').notNull(),
  isPossibleGroundMovement: integer('is_possible_ground_movement', { mode: 'boolean' }).notNull(),
  balloonId: text('balloon_id'),
  role: text('role').$type<PilotRole>().notNull(),
  flightType: text('flight_type').$type<FlightType>().notNull(),
  launchSite: text('launch_site').notNull(),
  landingSite: text('landing_site').notNull(),
  notes: text('notes').notNull(),
  maxAltitudeMslM: real('max_altitude_msl_m'),
  maxSpeedMps: real('max_speed_mps'),
}).existing();

/** One row, which triggers on the records table maintain. */
const flightTotals = sqliteTable('flight_totals', {
  flightCount: integer('flight_count').notNull(),
  durationMs: real('duration_ms').notNull(),
  distanceM: real('distance_m').notNull(),
  landingCount: integer('landing_count').notNull(),
});

function createCondition({
  maxTakeoffAtMs,
  excludesGroundMovement,
  flightType,
  roles,
}: EntryQuery) {
  return and(
    maxTakeoffAtMs === undefined ? undefined : lte(flightEntries.takeoffAtMs, maxTakeoffAtMs),
    excludesGroundMovement ? eq(flightEntries.isPossibleGroundMovement, false) : undefined,
    flightType && eq(flightEntries.flightType, flightType),
    roles && inArray(flightEntries.role, roles)
  );
}

export function createSqliteLogbookIndex(database: SqliteDatabase): LogbookIndex {
  return {
    listEntries: (query = {}) =>
      tryStorage('list logbook entries', () =>
        database
          .select()
          .from(flightEntries)
          .where(createCondition(query))
          .orderBy(desc(flightEntries.takeoffAtMs), desc(flightEntries.id))
          .limit(query.limit ?? Number.MAX_SAFE_INTEGER)
          .offset(query.offset ?? 0)
          .all()
      ),
    getTotals: () =>
      tryStorage(
        'read logbook totals',
        () => database.select().from(flightTotals).all()[0] ?? ZERO_TOTALS
      ),
  };
}
