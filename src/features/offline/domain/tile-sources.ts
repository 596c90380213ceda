import type { MapTileSource } from '@/core/platform/map/map-scene';

import type { OfflineRegion } from './offline-region';
import type { RegionTileStorage } from './region-tile-storage';
import { selectVisibleLayers, type TileLayer, type TileLayerId } from './tile-catalog';

export interface TileSources {
  readonly tileSources: readonly MapTileSource[];
  /** The credit that must show with them. */
  readonly attribution: string;
}

interface TileSourceInputs {
  readonly networkLayers: readonly TileLayer[];
  readonly regions: readonly OfflineRegion[];
  readonly chosenId: TileLayerId;
  readonly isOnline: boolean;
  readonly getUrlTemplate: RegionTileStorage['getUrlTemplate'];
}

/**
 * Stored tiles lie under the network's, and show wherever those fail to load, also when the phone
 * still reports a connection. A region without the chosen layer shows its own base layer.
 */
export function selectTileSources(inputs: TileSourceInputs): TileSources {
  const { networkLayers, regions, chosenId, isOnline, getUrlTemplate } = inputs;
  const stored = regions.flatMap((region) =>
    selectVisibleLayers(region.layers, chosenId).map((layer) => ({
      ...layer,
      // A new id makes the map read again the tiles that it found missing.
      id: `${region.id} ${layer.id} ${region.downloadedAtMs}`,
      urlTemplate: getUrlTemplate(region.id, layer.id),
    }))
  );
  // A map that cannot enlarge tiles limits its camera to the highest `maxZoom`.
  const zoomLimit =
    isOnline || stored.length === 0 ? Infinity : Math.max(...stored.map(({ maxZoom }) => maxZoom));
  const network = selectVisibleLayers(networkLayers, chosenId).map((layer) => ({
    ...layer,
    maxZoom: Math.min(layer.maxZoom, zoomLimit),
  }));

  const sources = [
    ...stored.filter(({ isOverlay }) => !isOverlay),
    ...stored.filter(({ isOverlay }) => isOverlay),
    ...network,
  ];
  const attribution = [...new Set(sources.map((source) => source.attribution))].join(' · ');
  return { tileSources: sources, attribution };
}
