import { toRadians } from '@/core/geo/angles';
import { computeBoxCenter, computeLongitudeSpanDeg } from '@/core/geo/bounding-box';
import type { BoundingBox } from '@/core/geo/coordinates';
import { METRES_PER_DEGREE } from '@/core/geo/local-projection';
import { countTiles, listTiles, type TileCoordinate } from '@/core/geo/web-mercator';
import { clamp } from '@/core/math/clamp';
import type { HazardRepository } from '@/features/hazards/domain/hazard-repository';
import { TERRAIN_TILE_SIZE_BYTES, TERRAIN_ZOOM } from '@/features/terrain/domain/terrain-tile';

import type { RegionPlan, StoredLayer } from './offline-region';
import { selectVisibleLayers, type TileCatalog, type TileLayerId } from './tile-catalog';

/** The map opens at zoom 13 in flight; 15 shows single fields, at 16 times the size. */
export const MAX_ZOOM_BY_DETAIL = { standard: 13, high: 15 } as const;
export type Detail = keyof typeof MAX_ZOOM_BY_DETAIL;

export const MAX_REGION_SIDE_M = 200_000;
/** A download never takes the space that recording a flight needs. */
export const RESERVED_SPACE_BYTES = 200_000_000;
/** For a layer that has not been sampled. Tiles range from a few to over a hundred kilobytes. */
const ESTIMATED_TILE_SIZE_BYTES = 40_000;

export interface RegionTile extends TileCoordinate {
  readonly layerId: TileLayerId;
}

/** The average size of a tile in bytes, for the layers that have been sampled. */
export type TileSizes = Readonly<Partial<Record<TileLayerId, number>>>;

export type PlanProblem = 'tooLarge' | 'noSpace';

/** Adds the base layer under an overlay, and leaves out layers whose licence forbids storing. */
export function selectStoredLayers(
  catalog: TileCatalog,
  chosenIds: readonly TileLayerId[],
  detail: Detail
): StoredLayer[] {
  const allowedLayers = catalog.layers.filter((layer) => layer.allowsOffline);
  const chosenLayers = allowedLayers.filter(({ id }) => chosenIds.includes(id));
  const hasBase = chosenLayers.some(({ isOverlay }) => !isOverlay);
  const layers = hasBase
    ? chosenLayers
    : chosenLayers.flatMap(({ id }) => selectVisibleLayers(allowedLayers, id));
  return [...new Set(layers)].map(({ id, attribution, minZoom, maxZoom, isOverlay }) => ({
    id,
    attribution,
    minZoom,
    maxZoom: clamp(MAX_ZOOM_BY_DETAIL[detail], minZoom, maxZoom),
    isOverlay,
  }));
}

function listLevels(layers: readonly StoredLayer[]): { layerId: TileLayerId; z: number }[] {
  const levelCount = Math.max(0, ...layers.map(({ maxZoom }) => maxZoom + 1));
  const zooms = Array.from({ length: levelCount }, (_, z) => z);
  return zooms.flatMap((z) =>
    layers
      .filter(({ minZoom, maxZoom }) => z >= minZoom && z <= maxZoom)
      .map(({ id }) => ({ layerId: id, z }))
  );
}

/** Always in the same order, coarsest first, so that a part of a download is already a map. */
export function listRegionTiles({ box, layers }: RegionPlan): RegionTile[] {
  return listLevels(layers).flatMap(({ layerId, z }) =>
    listTiles(box, z).map((tile) => ({ ...tile, layerId }))
  );
}

export function computeTerrainSizeBytes(box: BoundingBox): number {
  return countTiles(box, TERRAIN_ZOOM) * TERRAIN_TILE_SIZE_BYTES;
}

export function estimateRegionSizeBytes(
  { box, layers }: RegionPlan,
  tileSizes: TileSizes,
  hazards: Pick<HazardRepository, 'estimateSizeBytes'>
): number {
  const tileBytes = listLevels(layers).reduce(
    (sum, { layerId, z }) =>
      sum + countTiles(box, z) * (tileSizes[layerId] ?? ESTIMATED_TILE_SIZE_BYTES),
    0
  );
  return tileBytes + computeTerrainSizeBytes(box) + hazards.estimateSizeBytes(box);
}

export function measureBox(box: BoundingBox): { widthM: number; heightM: number } {
  const longitudeScale = Math.cos(toRadians(computeBoxCenter(box).lat));
  return {
    widthM: computeLongitudeSpanDeg(box) * METRES_PER_DEGREE * longitudeScale,
    heightM: (box.north - box.south) * METRES_PER_DEGREE,
  };
}

export function findPlanProblem(
  box: BoundingBox,
  sizeBytes: number,
  freeSpaceBytes: number
): PlanProblem | null {
  const { widthM, heightM } = measureBox(box);
  if (Math.max(widthM, heightM) > MAX_REGION_SIDE_M) return 'tooLarge';
  return sizeBytes + RESERVED_SPACE_BYTES > freeSpaceBytes ? 'noSpace' : null;
}
