import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { MapTileSource } from '@/core/platform/map/map-scene';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { selectVisibleLayers } from '../domain/tile-catalog';
import { useOfflineFeature } from './offline-context';

/** Returns the tiles of the chosen base layer, and the credit that must show with them. */
export function useTileSources(): { tileSources: readonly MapTileSource[]; attribution: string } {
  const state = useStore(useOfflineFeature().tileCatalogStore, (store) => store.state);
  const [baseLayer] = useSetting('baseLayer');

  return useMemo(() => {
    const layers = state.status === 'loaded' ? selectVisibleLayers(state.catalog, baseLayer) : [];
    const attribution = [...new Set(layers.map((layer) => layer.attribution))].join(' · ');
    return { tileSources: layers, attribution };
  }, [state, baseLayer]);
}
