import { ok, Result } from 'neverthrow';
import { z } from 'zod';

import type { AppError } from '@/core/errors/app-error';
import { latLonSchema } from '@/core/geo/coordinates-schema';
import type { Clock } from '@/core/platform/clock';
import type {
  CreateRecordRepository,
  SyncedRecord,
} from '@/features/sync/domain/record-repository';

import type { Waypoint } from '../domain/waypoint';
import type { WaypointRepository } from '../domain/waypoint-repository';

const waypointBodySchema = latLonSchema.extend({
  name: z.string(),
  createdAtMs: z.number(),
  /**
   * Records sync one by one, so two devices can each activate a waypoint. Every device then takes
   * the latest activation as the only one.
   */
  activatedAtMs: z.number().nullable(),
});
type WaypointRecord = SyncedRecord<z.infer<typeof waypointBodySchema>>;

/** Returns the records that claim to be active, latest activation first. */
function listActivated(records: readonly WaypointRecord[]): WaypointRecord[] {
  return records
    .filter(({ body }) => body.activatedAtMs !== null)
    .sort(
      (first, second) =>
        Number(second.body.activatedAtMs) - Number(first.body.activatedAtMs) ||
        (first.id < second.id ? -1 : 1)
    );
}

function convertRecords(records: readonly WaypointRecord[]): Waypoint[] {
  const activeId = listActivated(records)[0]?.id;
  return records.map(({ id, body: { name, lat, lon, createdAtMs } }) => ({
    id,
    name,
    position: { lat, lon },
    createdAtMs,
    isActive: id === activeId,
  }));
}

export function createSyncedWaypointRepository(
  createRecordRepository: CreateRecordRepository,
  clock: Clock
): WaypointRepository {
  const records = createRecordRepository({
    type: 'waypoints',
    schema: waypointBodySchema,
    getSortKey: (body) => body.createdAtMs,
  });

  function deactivateAll(activated: readonly WaypointRecord[]): Result<void, AppError> {
    const results = activated.map(({ id }) => records.update(id, { activatedAtMs: null }));
    return Result.combine(results).map(() => undefined);
  }

  function setActive(id: string | null): Result<void, AppError> {
    return records.list().andThen((stored) => {
      const activated = listActivated(stored);
      const activatedAtMs = Math.max(clock.nowMs(), (activated[0]?.body.activatedAtMs ?? 0) + 1);
      const activation = id === null ? ok() : records.update(id, { activatedAtMs });
      return activation.andThen(() => deactivateAll(activated.filter((other) => other.id !== id)));
    });
  }

  return {
    list: () => records.list({ order: 'descending' }).map(convertRecords),
    insert: ({ id, name, position: { lat, lon }, createdAtMs, isActive }) =>
      records
        .save(id, { name, lat, lon, createdAtMs, activatedAtMs: null })
        .andThen(() => (isActive ? setActive(id) : ok())),
    rename: (id, name) => records.update(id, { name }),
    // Superseded activations are cleared first, so that none takes over from a removed waypoint.
    remove: (id) =>
      records
        .list()
        .andThen((stored) => deactivateAll(listActivated(stored).slice(1)))
        .andThen(() => records.remove(id)),
    setActive,
    subscribe: (listener) => records.subscribe(listener),
  };
}
