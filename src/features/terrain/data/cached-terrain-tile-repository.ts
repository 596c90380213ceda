import { err, ok, okAsync, type Result } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import type { TileCoordinate } from '@/core/geo/web-mercator';
import type { ApiClient } from '@/core/http/api-client';
import type { FileService } from '@/core/platform/files';

import {
  TERRAIN_TILE_SIZE_BYTES,
  type TerrainTile,
  type TerrainTileRepository,
} from '../domain/terrain-tile';

const DOWNLOAD_TIMEOUT_MS = 60_000;

function checkLength(bytes: Uint8Array): Result<Uint8Array, AppError> {
  if (bytes.length === TERRAIN_TILE_SIZE_BYTES) return ok(bytes);
  const message = `Terrain tile has ${bytes.length} bytes, expected ${TERRAIN_TILE_SIZE_BYTES}`;
  return err(createAppError('unexpected', message));
}

/** The wire format is little-endian, like every phone. The copy aligns the buffer. */
function decodeTile(bytes: Uint8Array): TerrainTile {
  return new Int16Array(new Uint8Array(bytes).buffer);
}

export function createCachedTerrainTileRepository(
  api: ApiClient,
  files: FileService,
  directory: string
): TerrainTileRepository {
  const getPath = ({ x, y }: TileCoordinate) => `${directory}/${x}-${y}.bin`;
  const fetchTile = ({ x, y }: TileCoordinate) =>
    api
      .getBytes('/terrain/{x}/{y}', { path: { x, y }, timeoutMs: DOWNLOAD_TIMEOUT_MS })
      .andThen(checkLength);

  return {
    load: (tile) =>
      files
        .readBytes(getPath(tile))
        .andThen(checkLength)
        // A tile that cannot be written is still used.
        .orElse(() => fetchTile(tile).andTee((bytes) => files.writeBytes(getPath(tile), bytes)))
        .map(decodeTile),

    isStored: (tile) => files.exists(getPath(tile)),
    delete: (tile) => files.delete(getPath(tile)),

    download: (tile) =>
      files
        .getSizeBytes(getPath(tile))
        .andThen((sizeBytes) =>
          sizeBytes === TERRAIN_TILE_SIZE_BYTES
            ? okAsync()
            : fetchTile(tile).andThen((bytes) => files.writeBytes(getPath(tile), bytes))
        ),
  };
}
