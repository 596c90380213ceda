import { Result } from 'neverthrow';

import type { LatLon } from '@/core/geo/coordinates';
import { findTile } from '@/core/geo/web-mercator';
import { clamp } from '@/core/math/clamp';

import { MAX_ZOOM_BY_DETAIL, type TileSizes } from './region-plan';
import type { RegionTileStorage } from './region-tile-storage';
import type { TileCatalog, TileLayer } from './tile-catalog';

const SAMPLE_REGION_ID = 'sample';

async function sampleLayer(
  tiles: RegionTileStorage,
  { id, urlTemplate, minZoom, maxZoom }: TileLayer,
  positions: readonly LatLon[],
  signal: AbortSignal
): Promise<TileSizes> {
  const z = clamp(MAX_ZOOM_BY_DETAIL.standard, minZoom, maxZoom);
  const downloads = positions.map((position) =>
    tiles.download(SAMPLE_REGION_ID, { ...findTile(position, z), layerId: id }, urlTemplate, signal)
  );
  return Result.combine(await Promise.all(downloads))
    .map((sizes) => ({ [id]: sizes.reduce((sum, size) => sum + size, 0) / sizes.length }))
    .unwrapOr({});
}

/** Measures the tiles at `positions`, since sizes differ tenfold between sources and landscapes. */
export async function sampleTileSizes(
  tiles: RegionTileStorage,
  catalog: TileCatalog,
  positions: readonly LatLon[],
  signal: AbortSignal
): Promise<TileSizes> {
  const layers = catalog.layers.filter(({ allowsOffline }) => allowsOffline);
  const sizes = await Promise.all(
    layers.map((layer) => sampleLayer(tiles, layer, positions, signal))
  );
  await tiles.delete(SAMPLE_REGION_ID);
  return sizes.reduce((all, layerSize) => ({ ...all, ...layerSize }), {});
}
