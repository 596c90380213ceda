import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { RegionContent } from '../domain/region-content';
import type { RegionTileStorage } from '../domain/region-tile-storage';
import type { LaunchAreaStore } from './stores/launch-area-store';
import type { RegionStore, RegionStoreState } from './stores/region-store';
import type { TileCatalogState, TileCatalogStore } from './stores/tile-catalog-store';

export const [OfflineContext, useOfflineFeature] = createRequiredContext<{
  readonly tileCatalogStore: TileCatalogStore;
  readonly regionStore: RegionStore;
  readonly launchAreaStore: LaunchAreaStore;
  readonly regionContent: RegionContent;
  readonly regionTiles: RegionTileStorage;
}>('OfflineContext');

/** The store changes with each step of a download, so select only what the component shows. */
export function useRegions<Selected>(select: (state: RegionStoreState) => Selected): Selected {
  return useStore(useOfflineFeature().regionStore, select);
}

export function useTileCatalog(): TileCatalogState {
  return useStore(useOfflineFeature().tileCatalogStore, (store) => store.state);
}
