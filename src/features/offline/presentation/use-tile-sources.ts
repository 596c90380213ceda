import { useMemo } from 'react';

import { useIsOnline } from '@/core/context/use-is-online';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { selectTileSources, type TileSources } from '../domain/tile-sources';
import { useOfflineFeature, useTileCatalog } from './offline-context';
import { useRegionList } from './use-region-list';

/** Returns the stored and network tiles of the chosen base layer. */
export function useTileSources(): TileSources {
  const { regionTiles } = useOfflineFeature();
  const state = useTileCatalog();
  const regions = useRegionList();
  const isOnline = useIsOnline();
  const [chosenId] = useSetting('baseLayer');

  return useMemo(
    () =>
      selectTileSources({
        networkLayers: state.status === 'loaded' ? state.catalog.layers : [],
        regions,
        chosenId,
        isOnline,
        getUrlTemplate: (regionId, layerId) => regionTiles.getUrlTemplate(regionId, layerId),
      }),
    [state, regions, chosenId, isOnline, regionTiles]
  );
}
