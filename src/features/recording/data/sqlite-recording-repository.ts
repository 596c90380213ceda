import { eq, getTableColumns } from 'drizzle-orm';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createStoredValueFactory } from '@/core/database/stored-values';
import { tryStorage } from '@/core/database/try-storage';
import type { SqliteDatabase } from '@/core/platform/database';

import type { RecordingRepository } from '../domain/recording-repository';
import { recorderCheckpointSchema } from '../domain/recording-session';

const recordedPoints = sqliteTable('recorded_points', {
  flightId: text('flight_id').notNull(),
  timeMs: integer('time_ms').notNull(),
  lat: real('lat').notNull(),
  lon: real('lon').notNull(),
  altitudeMslM: real('altitude_msl_m'),
  altitudeAglM: real('altitude_agl_m'),
  speedMps: real('speed_mps').notNull(),
  verticalSpeedMps: real('vertical_speed_mps'),
});

const { flightId: flightIdColumn, ...pointColumns } = getTableColumns(recordedPoints);

export function createSqliteRecordingRepository(database: SqliteDatabase): RecordingRepository {
  const createStoredValue = createStoredValueFactory(database);
  const storedCheckpoint = createStoredValue('recording.checkpoint', recorderCheckpointSchema);

  return {
    getCheckpoint: storedCheckpoint.get,

    commit: (points, checkpoint) =>
      tryStorage('commit points', () =>
        database.transaction(() => {
          for (const point of points) {
            database.insert(recordedPoints).values(point).onConflictDoNothing().run();
          }
          const written = storedCheckpoint.set(checkpoint);
          // Throwing rolls the transaction back.
          if (written.isErr()) throw written.error.cause;
        })
      ),

    listPoints: (flightId) =>
      tryStorage('list points', () =>
        database
          .select(pointColumns)
          .from(recordedPoints)
          .where(eq(flightIdColumn, flightId))
          .orderBy(recordedPoints.timeMs)
          .all()
      ),

    listFlightIds: () =>
      tryStorage('list recorded flights', () =>
        database.selectDistinct({ id: flightIdColumn }).from(recordedPoints).all()
      ).map((rows) => rows.map(({ id }) => id)),

    deletePoints: (flightId) =>
      tryStorage('delete points', () => {
        database.delete(recordedPoints).where(eq(flightIdColumn, flightId)).run();
      }),
  };
}
