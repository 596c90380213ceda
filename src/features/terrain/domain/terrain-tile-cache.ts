import { computeBackoffMs } from '@/core/errors/backoff';
import { clamp } from '@/core/math/clamp';
import type { Clock } from '@/core/platform/clock';

import { TERRAIN_ZOOM, type TerrainTile, type TerrainTileRepository } from './terrain-tile';

/** 48 tiles take 6 MiB. */
const MAX_ENTRY_COUNT = 48;
const MAX_BACKOFF_MS = 60_000;
const TILES_PER_AXIS = 2 ** TERRAIN_ZOOM;

interface Entry {
  tile: TerrainTile | null;
  loading: Promise<void> | null;
  failureCount: number;
  retryAtMs: number;
}

/** Tiles in memory, the least recently used evicted first. `x` wraps at the antimeridian. */
export interface TerrainTileCache {
  /** Returns null while the tile is absent, and starts to load it unless a backoff is running. */
  get(x: number, y: number): TerrainTile | null;
  /** Resolves when the tile's current load, if any, has ended. */
  waitForTile(x: number, y: number): Promise<void>;
  /** Ends every backoff. */
  allowRetries(): void;
}

export function createTerrainTileCache(
  repository: TerrainTileRepository,
  clock: Clock
): TerrainTileCache {
  const entries = new Map<number, Entry>();

  async function loadEntry(entry: Entry, x: number, y: number): Promise<void> {
    entry.tile = (await repository.load({ z: TERRAIN_ZOOM, x, y })).unwrapOr(null);
    entry.loading = null;
    if (entry.tile) return;
    entry.failureCount += 1;
    entry.retryAtMs = clock.nowMs() + computeBackoffMs(entry.failureCount, MAX_BACKOFF_MS);
  }

  function requestEntry(unwrappedX: number, unclampedY: number): Entry {
    const x = (unwrappedX + TILES_PER_AXIS) % TILES_PER_AXIS;
    const y = clamp(unclampedY, 0, TILES_PER_AXIS - 1);
    const key = y * TILES_PER_AXIS + x;
    const entry = entries.get(key) ?? { tile: null, loading: null, failureCount: 0, retryAtMs: 0 };
    // A Map iterates in insertion order, so reinserting keeps the least recently used key first.
    entries.delete(key);
    entries.set(key, entry);
    if (entries.size > MAX_ENTRY_COUNT) entries.delete(entries.keys().next().value ?? key);
    if (!entry.tile && clock.nowMs() >= entry.retryAtMs) entry.loading ??= loadEntry(entry, x, y);
    return entry;
  }

  return {
    get: (x, y) => requestEntry(x, y).tile,
    async waitForTile(x, y) {
      await requestEntry(x, y).loading;
    },
    allowRetries() {
      for (const entry of entries.values()) entry.retryAtMs = 0;
    },
  };
}
