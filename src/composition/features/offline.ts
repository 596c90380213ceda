import { createApiTileCatalogRepository } from '@/features/offline/data/api-tile-catalog-repository';
import { createTileCatalogStore } from '@/features/offline/presentation/stores/tile-catalog-store';

import type { AccountContext } from '../account-context';

export function createOfflineFeature(context: AccountContext) {
  const { platform, api, sessionStore, createStoredValue, addCleanup } = context;
  const tileCatalogStore = createTileCatalogStore(
    createApiTileCatalogRepository(api, createStoredValue)
  );

  const refreshCatalog = () => void tileCatalogStore.getState().refresh();
  refreshCatalog();
  addCleanup(platform.network.subscribe((isOnline) => isOnline && refreshCatalog()));
  addCleanup(platform.appState.subscribe((isForeground) => isForeground && refreshCatalog()));
  // A new session has a new tile token.
  addCleanup(
    sessionStore.subscribe((_, previous) => previous.state.status === 'expired' && refreshCatalog())
  );

  return { tileCatalogStore };
}

export type OfflineFeature = ReturnType<typeof createOfflineFeature>;
