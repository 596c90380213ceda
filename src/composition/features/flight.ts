import { createSyncedFlightRepository } from '@/features/flight/data/synced-flight-repository';
import { createFlightListStore } from '@/features/flight/presentation/stores/flight-list-store';

import type { AccountContext } from '../account-context';

export function createFlightFeature({ platform, createRecordRepository }: AccountContext) {
  const repository = createSyncedFlightRepository(createRecordRepository, platform.createId);
  return { repository, listStore: createFlightListStore(repository) };
}

export type FlightFeature = ReturnType<typeof createFlightFeature>;
