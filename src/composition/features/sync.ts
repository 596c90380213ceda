import { createApiSyncServer } from '@/features/sync/data/api-sync-server';
import { createSqliteSyncStorage } from '@/features/sync/data/sqlite-sync-storage';
import { createSyncEngine } from '@/features/sync/domain/sync-engine';
import { createSyncStore } from '@/features/sync/presentation/stores/sync-store';

import type { AccountResources } from '../account-context';

export function createSyncFeature(resources: AccountResources) {
  const { platform, database, api, sessionStore, addCleanup } = resources;
  const engine = createSyncEngine({
    storage: createSqliteSyncStorage(database),
    server: createApiSyncServer(api, platform.createId),
    clock: platform.clock,
    network: platform.network,
    appState: platform.appState,
  });
  addCleanup(engine.dispose);
  addCleanup(
    sessionStore.subscribe(({ state }, previous) => {
      if (state.status === 'signedIn' && previous.state.status === 'expired') void engine.syncNow();
    })
  );
  // The run starts in a microtask, after the other features have registered their record types.
  void engine.syncNow();

  return { store: createSyncStore(engine), createRepository: engine.createRepository };
}
