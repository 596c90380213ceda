import { createSyncedFlightRepository } from '@/features/flight/data/synced-flight-repository';

import type { AccountContext } from '../account-context';

export function createFlightFeature({ platform, createRecordRepository }: AccountContext) {
  const repository = createSyncedFlightRepository(createRecordRepository, platform.createId);
  return { repository };
}

export type FlightFeature = ReturnType<typeof createFlightFeature>;
