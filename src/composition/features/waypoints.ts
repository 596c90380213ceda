import { createSyncedWaypointRepository } from '@/features/waypoints/data/synced-waypoint-repository';
import { createWaypointStore } from '@/features/waypoints/presentation/stores/waypoint-store';

import type { AccountContext } from '../account-context';

export function createWaypointsFeature({ platform, createRecordRepository }: AccountContext) {
  const repository = createSyncedWaypointRepository(createRecordRepository, platform.clock);
  return { repository, store: createWaypointStore(repository, platform) };
}

export type WaypointsFeature = ReturnType<typeof createWaypointsFeature>;
