import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import type { RegionTile } from './region-plan';
import type { TileLayerId } from './tile-catalog';

/** Map tiles on disk. Regions share no tile, so nothing done to one can damage another. */
export interface RegionTileStorage {
  /** Replaces a stored tile only once the new one is complete. Returns its size in bytes. */
  download(
    regionId: string,
    tile: RegionTile,
    urlTemplate: string,
    signal: AbortSignal
  ): ResultAsync<number, AppError>;
  /** A `file://` template with `{z}`, `{x}` and `{y}`. */
  getUrlTemplate(regionId: string, layerId: TileLayerId): string;
  getSizeBytes(regionId: string): ResultAsync<number, AppError>;
  getFreeSpaceBytes(): number;
  delete(regionId: string): ResultAsync<void, AppError>;
}
