import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { TileCoordinate } from '@/core/geo/web-mercator';

export const TERRAIN_ZOOM = 12;
export const TERRAIN_TILE_SIZE_PX = 256;
export const TERRAIN_TILE_SIZE_BYTES = TERRAIN_TILE_SIZE_PX ** 2 * Int16Array.BYTES_PER_ELEMENT;

/** Metres MSL at each pixel's centre, row by row from the north-west. Sea is 0. */
export type TerrainTile = Int16Array;

export interface TerrainTileRepository {
  /** Reads the tile from disk, or else downloads it. */
  load(tile: TileCoordinate): ResultAsync<TerrainTile, AppError>;
  /** Downloads the tile to disk, unless it is there. */
  download(tile: TileCoordinate): ResultAsync<void, AppError>;
  isStored(tile: TileCoordinate): boolean;
  delete(tile: TileCoordinate): ResultAsync<void, AppError>;
}
