import type { AccountContext, AccountResources } from './account-context';
import { createFlightFeature } from './features/flight';
import { createQnhFeature } from './features/qnh';
import { createRecordingFeature } from './features/recording';
import { createSyncFeature } from './features/sync';
import { createTerrainFeature } from './features/terrain';

/** Builds one account's features in dependency order. Each names the earlier ones that it uses. */
export function createAccountDependencies(resources: AccountResources) {
  const sync = createSyncFeature(resources);
  const context: AccountContext = { ...resources, createRecordRepository: sync.createRepository };

  const terrain = createTerrainFeature(context);
  const flight = createFlightFeature(context);
  const qnh = createQnhFeature(context);
  const recording = createRecordingFeature(context, { terrain, flight, qnh });

  return { userId: context.userId, sync, terrain, flight, qnh, recording };
}

export type AccountDependencies = Readonly<ReturnType<typeof createAccountDependencies>>;
