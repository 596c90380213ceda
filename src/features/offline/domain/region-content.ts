import { err, ok, Result, type ResultAsync, safeTry } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import { sumBy } from '@/core/math/sum-by';
import { HAZARD_KINDS, type HazardRepository } from '@/features/hazards/domain/hazard-repository';
import type { Terrain } from '@/features/terrain/domain/terrain';

import type { DownloadProgress, OfflineRegion, RegionPlan } from './offline-region';
import {
  computeTerrainSizeBytes,
  estimateRegionSizeBytes,
  listRegionTiles,
  RESERVED_SPACE_BYTES,
  type TileSizes,
} from './region-plan';
import type { RegionTileStorage } from './region-tile-storage';
import type { TileCatalog, TileCatalogRepository } from './tile-catalog';

const PARALLEL_TILE_COUNT = 6;
/** Each step's share of the progress bar. */
const SHARES = { hazards: 0.1, terrain: 0.15, tiles: 0.75 };

interface RegionContentSources {
  readonly catalog: TileCatalogRepository;
  readonly tiles: RegionTileStorage;
  readonly terrain: Terrain;
  readonly hazards: HazardRepository;
}

interface DownloadOptions {
  readonly signal: AbortSignal;
  readonly onProgress: (progress: Partial<DownloadProgress>) => void;
}

/** The tiles, terrain, airspace and obstacles of regions. */
export interface RegionContent {
  estimateSizeBytes(plan: RegionPlan, tileSizes: TileSizes): number;
  /** Continues `region.download`, and returns the region's size in bytes. */
  download(region: OfflineRegion, options: DownloadOptions): ResultAsync<number, AppError>;
  /** Keeps the terrain and hazards that `otherRegions` share with it. */
  delete(
    region: OfflineRegion,
    otherRegions: readonly OfflineRegion[]
  ): ResultAsync<void, AppError>;
}

function checkFreeSpace(tiles: RegionTileStorage): Result<void, AppError> {
  if (tiles.getFreeSpaceBytes() >= RESERVED_SPACE_BYTES) return ok();
  return err(createAppError('storage', `free space is below ${RESERVED_SPACE_BYTES} bytes`));
}

async function downloadTiles(
  tiles: RegionTileStorage,
  catalog: TileCatalog,
  region: OfflineRegion,
  { signal, onProgress }: DownloadOptions
): Promise<Result<unknown, AppError>> {
  const regionTiles = listRegionTiles(region);
  let tileCount = region.download?.tileCount ?? 0;
  while (tileCount < regionTiles.length) {
    if (signal.aborted) return err(createAppError('cancelled', 'The download was aborted'));
    const hasSpace = checkFreeSpace(tiles);
    if (hasSpace.isErr()) return hasSpace;

    const batch = regionTiles.slice(tileCount, tileCount + PARALLEL_TILE_COUNT);
    const downloads = batch.map(async (tile) => {
      const layer = catalog.layers.find(({ id }) => id === tile.layerId);
      return layer?.allowsOffline
        ? tiles.download(region.id, tile, layer.urlTemplate, signal)
        : err(createAppError('forbidden', `layer ${tile.layerId} may no longer be stored`));
    });
    // Waits for the whole batch, so that no write follows a deletion.
    const downloaded = Result.combine(await Promise.all(downloads));
    if (downloaded.isErr()) return downloaded;

    tileCount += batch.length;
    onProgress({ tileCount, fraction: 1 - SHARES.tiles * (1 - tileCount / regionTiles.length) });
  }
  return ok();
}

function downloadRegion(
  sources: RegionContentSources,
  region: OfflineRegion,
  options: DownloadOptions
): ResultAsync<number, AppError> {
  const { tiles, terrain, hazards } = sources;
  const { signal, onProgress } = options;
  const { id, box } = region;

  return safeTry(async function* () {
    yield* checkFreeSpace(tiles);
    // A new catalog has a valid tile token and the current licence terms.
    const catalog = yield* sources.catalog.fetch();
    const hasTerrain = catalog.terrainAttribution !== undefined;
    yield* hazards.pin(id, box);

    const hazardResult = await hazards.prefetch(box, {
      signal,
      refreshBeforeMs: region.download?.startedAtMs,
      onProgress: (count, total) => onProgress({ fraction: (SHARES.hazards * count) / total }),
    });
    // One failing provider does not hold back the others' data.
    if (hazardResult.isErr() && hazardResult.error.kind !== 'unavailable') yield* hazardResult;
    if (hasTerrain) {
      yield* terrain.prefetch(box, {
        signal,
        onProgress: (count, total) =>
          onProgress({ fraction: SHARES.hazards + (SHARES.terrain * count) / total }),
      });
    }
    yield* await downloadTiles(tiles, catalog, region, options);
    yield* hazardResult;

    const coverage = hazards.getCoverage(box);
    const hazardBytes = sumBy(HAZARD_KINDS, (kind) => coverage[kind].sizeBytes);
    const tileBytes = yield* tiles.getSizeBytes(id);
    return ok(tileBytes + hazardBytes + (hasTerrain ? computeTerrainSizeBytes(box) : 0));
  });
}

export function createRegionContent(sources: RegionContentSources): RegionContent {
  const { tiles, terrain, hazards } = sources;
  return {
    estimateSizeBytes: (plan, tileSizes) => estimateRegionSizeBytes(plan, tileSizes, hazards),
    download: (region, options) => downloadRegion(sources, region, options),
    delete: ({ id, box }, otherRegions) =>
      tiles
        .delete(id)
        .andThen(() =>
          terrain.delete(
            box,
            otherRegions.map((other) => other.box)
          )
        )
        .andThen(() => hazards.unpin(id)),
  };
}
