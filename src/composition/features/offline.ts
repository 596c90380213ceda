import { createApiTileCatalogRepository } from '@/features/offline/data/api-tile-catalog-repository';
import { createFileRegionTileStorage } from '@/features/offline/data/file-region-tile-storage';
import { createStoredRegionListRepository } from '@/features/offline/data/stored-region-list-repository';
import { createRegionContent } from '@/features/offline/domain/region-content';
import { createLaunchAreaStore } from '@/features/offline/presentation/stores/launch-area-store';
import {
  createRegionStore,
  type RegionStoreState,
} from '@/features/offline/presentation/stores/region-store';
import { createTileCatalogStore } from '@/features/offline/presentation/stores/tile-catalog-store';
import type { Recorder } from '@/features/recording/domain/recorder-types';
import type { Terrain } from '@/features/terrain/domain/terrain';

import type { AccountContext } from '../account-context';
import type { HazardsFeature } from './hazards';

const KEEP_AWAKE_TAG = 'offline-download';

export function createOfflineFeature(
  context: AccountContext,
  features: { readonly terrain: Terrain; readonly hazards: HazardsFeature }
) {
  const { platform, api, directory, sessionStore, createStoredValue, addCleanup } = context;
  const { clock, files, keepAwake, createId } = platform;
  const { terrain } = features;
  const hazards = features.hazards.repository;

  const catalog = createApiTileCatalogRepository(api, createStoredValue);
  const tileCatalogStore = createTileCatalogStore(catalog);
  const regionTiles = createFileRegionTileStorage(files, `${directory}/regions`);
  const regionContent = createRegionContent({ catalog, tiles: regionTiles, terrain, hazards });
  const list = createStoredRegionListRepository(createStoredValue);
  const regionStore = createRegionStore({ list, content: regionContent, clock, createId });
  const launchAreaStore = createLaunchAreaStore(hazards, terrain, clock);
  addCleanup(regionStore.getState().dispose);
  addCleanup(launchAreaStore.getState().dispose);

  // A locked phone would suspend the download.
  function keepScreenOn({ activities }: RegionStoreState): void {
    const isRunning = Object.values(activities).some((activity) => activity?.status === 'running');
    if (isRunning) keepAwake.activate(KEEP_AWAKE_TAG);
    else keepAwake.deactivate(KEEP_AWAKE_TAG);
  }
  keepScreenOn(regionStore.getState());
  addCleanup(regionStore.subscribe(keepScreenOn));
  addCleanup(() => keepAwake.deactivate(KEEP_AWAKE_TAG));

  function refresh(): void {
    void tileCatalogStore.getState().refresh();
    regionStore.getState().retryFailed();
    launchAreaStore.getState().invalidate();
  }
  refresh();
  addCleanup(platform.network.subscribe((isOnline) => isOnline && refresh()));
  addCleanup(platform.appState.subscribe((isForeground) => isForeground && refresh()));
  // A new session has a new tile token.
  addCleanup(
    sessionStore.subscribe((_, previous) => previous.state.status === 'expired' && refresh())
  );

  function followRecorder(recorder: Recorder): void {
    addCleanup(
      recorder.subscribe(({ computer: { phase, flightState } }) => {
        if (phase === 'armed' && flightState)
          launchAreaStore.getState().prepare(flightState.position);
      })
    );
  }

  return {
    tileCatalogStore,
    regionStore,
    launchAreaStore,
    regionContent,
    regionTiles,
    followRecorder,
  };
}
