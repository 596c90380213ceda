import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import { intersectsBox } from '@/core/geo/bounding-box';
import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import {
  computeTileBox,
  countTiles,
  findTile,
  listTiles,
  projectToTileSpace,
} from '@/core/geo/web-mercator';
import { clamp } from '@/core/math/clamp';

import { TERRAIN_TILE_SIZE_PX, TERRAIN_ZOOM, type TerrainTileRepository } from './terrain-tile';
import type { TerrainTileCache } from './terrain-tile-cache';

/** 512 MiB on disk, about 430 km square at 47° latitude. */
export const MAX_PREFETCH_TILE_COUNT = 4096;

export interface PrefetchOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (completedCount: number, totalCount: number) => void;
}

export interface Terrain {
  /** Metres MSL, or null until the tile is in memory. A miss starts loading it. */
  readonly getElevationM: (lat: number, lon: number) => number | null;
  /** Waits for the tile; null if it cannot be loaded. */
  loadElevationM(position: LatLon): Promise<number | null>;
  /** Keeps the tiles around `position` in memory, so that crossing a tile edge leaves no gap. */
  preloadAround(position: LatLon): void;
  /** Downloads the tiles of `box` to disk. It stops at the first error; a new call resumes. */
  prefetch(box: BoundingBox, options?: PrefetchOptions): ResultAsync<void, AppError>;
  /** Whether every tile of `box` is on disk. */
  isStored(box: BoundingBox): boolean;
  /** Deletes the tiles of `box` from disk, except those that touch one of `keptBoxes`. */
  delete(box: BoundingBox, keptBoxes: readonly BoundingBox[]): ResultAsync<void, AppError>;
}

async function downloadTiles(
  repository: TerrainTileRepository,
  box: BoundingBox,
  { signal, onProgress }: PrefetchOptions
): Promise<Result<void, AppError>> {
  const tileCount = countTiles(box, TERRAIN_ZOOM);
  if (tileCount > MAX_PREFETCH_TILE_COUNT) {
    const message = `box covers ${tileCount} tiles; the limit is ${MAX_PREFETCH_TILE_COUNT}`;
    return err(createAppError('invalidInput', message));
  }
  for (const [index, tile] of listTiles(box, TERRAIN_ZOOM).entries()) {
    if (signal?.aborted) return err(createAppError('cancelled', 'The prefetch was aborted'));
    const downloaded = await repository.download(tile);
    if (downloaded.isErr()) return downloaded;
    onProgress?.(index + 1, tileCount);
  }
  return ok();
}

export function createTerrain(cache: TerrainTileCache, repository: TerrainTileRepository): Terrain {
  const size = TERRAIN_TILE_SIZE_PX;
  const clampToTile = (index: number) => clamp(index, 0, size - 1);

  function getElevationM(lat: number, lon: number): number | null {
    const { x, y } = projectToTileSpace({ lat, lon }, TERRAIN_ZOOM);
    if (!Number.isFinite(x + y)) return null;
    const tileX = Math.floor(x);
    const tileY = Math.floor(y);
    const tile = cache.get(tileX, tileY);
    if (!tile) return null;

    // A pixel beyond the edge comes from the neighbouring tile, or else repeats the edge.
    const readPixel = (column: number, row: number): number => {
      const edgeValue = tile[clampToTile(row) * size + clampToTile(column)] ?? 0;
      if (column === clampToTile(column) && row === clampToTile(row)) return edgeValue;
      const neighbour = cache.get(
        tileX + Math.floor(column / size),
        tileY + Math.floor(row / size)
      );
      return neighbour?.[((row + size) % size) * size + ((column + size) % size)] ?? edgeValue;
    };

    const pixelX = (x - tileX) * size - 0.5;
    const pixelY = (y - tileY) * size - 0.5;
    const column = Math.floor(pixelX);
    const row = Math.floor(pixelY);
    const interpolateRow = (rowIndex: number) => {
      const westM = readPixel(column, rowIndex);
      return westM + (readPixel(column + 1, rowIndex) - westM) * (pixelX - column);
    };
    const northM = interpolateRow(row);
    return northM + (interpolateRow(row + 1) - northM) * (pixelY - row);
  }

  return {
    getElevationM,

    async loadElevationM(position) {
      const { x, y } = findTile(position, TERRAIN_ZOOM);
      await cache.waitForTile(x, y);
      return getElevationM(position.lat, position.lon);
    },

    preloadAround(position) {
      const { x, y } = findTile(position, TERRAIN_ZOOM);
      for (const offsetX of [0, -1, 1]) {
        for (const offsetY of [0, -1, 1]) cache.get(x + offsetX, y + offsetY);
      }
    },

    prefetch: (box, options = {}) =>
      new ResultAsync(downloadTiles(repository, box, options)).andTee(() => cache.allowRetries()),

    isStored: (box) => listTiles(box, TERRAIN_ZOOM).every((tile) => repository.isStored(tile)),

    delete: (box, keptBoxes) =>
      ResultAsync.combine(
        listTiles(box, TERRAIN_ZOOM)
          .filter((tile) => !keptBoxes.some((kept) => intersectsBox(kept, computeTileBox(tile))))
          .map((tile) => repository.delete(tile))
      ).map(() => undefined),
  };
}
