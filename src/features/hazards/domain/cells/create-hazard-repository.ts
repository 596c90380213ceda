import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import type { BoundingBox } from '@/core/geo/coordinates';
import { sumBy } from '@/core/math/sum-by';
import type { Clock } from '@/core/platform/clock';

import {
  HAZARD_KINDS,
  type HazardKind,
  type HazardPrefetchOptions,
  type HazardRepository,
  type KindCoverage,
} from '../hazard-repository';
import { countCells, listCells } from './cell';
import { CELL_REFRESH_INTERVAL_MS, type CellStorage } from './cell-storage';

/** About 900 km square at 47° latitude. */
const MAX_PREFETCH_CELL_COUNT = 1600;
/** An assumed size of a cell in densely mapped country. */
const ESTIMATED_CELL_SIZE_BYTES = { airspaces: 100_000, obstacles: 80_000 };

const CANCELLED = createAppError('cancelled', 'The prefetch was aborted');

/** The map may be waiting for the same cell, so an abort ends the wait and not the request. */
function waitForAbort(signal: AbortSignal | undefined): Promise<Result<void, AppError>> {
  return new Promise((resolve) => signal?.addEventListener('abort', () => resolve(err(CANCELLED))));
}

function measureCoverage(storage: CellStorage, kind: HazardKind, box: BoundingBox): KindCoverage {
  const cells = listCells(kind, box);
  const records = cells.flatMap((cell) => storage.getRecord(cell) ?? []);
  return {
    cellCount: cells.length,
    storedCount: records.length,
    uncoveredCount: records.filter(({ coverage }) => coverage === 'none').length,
    sizeBytes: sumBy(records, ({ sizeBytes }) => sizeBytes),
    fetchedAtMs:
      records.length > 0 ? Math.min(...records.map(({ fetchedAtMs }) => fetchedAtMs)) : null,
  };
}

export function createHazardRepository(storage: CellStorage, clock: Clock): HazardRepository {
  async function downloadCells(
    box: BoundingBox,
    options: HazardPrefetchOptions
  ): Promise<Result<void, AppError>> {
    const {
      signal,
      onProgress,
      refreshBeforeMs = clock.nowMs() - CELL_REFRESH_INTERVAL_MS,
    } = options;
    const cellCount = countCells('airspaces', box) + countCells('obstacles', box);
    if (cellCount > MAX_PREFETCH_CELL_COUNT) {
      const message = `box covers ${cellCount} cells; the limit is ${MAX_PREFETCH_CELL_COUNT}`;
      return err(createAppError('invalidInput', message));
    }
    // Obstacles come first, so that a server without airspace data still supplies them.
    const cells = [...listCells('obstacles', box), ...listCells('airspaces', box)];
    const cancellation = waitForAbort(signal);
    for (const [index, cell] of cells.entries()) {
      if (signal?.aborted) return err(CANCELLED);
      const record = storage.getRecord(cell);
      if (!record || record.fetchedAtMs < refreshBeforeMs) {
        const downloaded = await Promise.race([storage.download(cell), cancellation]);
        if (downloaded.isErr()) return downloaded;
      }
      onProgress?.(index + 1, cellCount);
    }
    return ok();
  }

  return {
    prefetch: (box, options = {}) => new ResultAsync(downloadCells(box, options)),
    getCoverage: (box) => ({
      airspaces: measureCoverage(storage, 'airspaces', box),
      obstacles: measureCoverage(storage, 'obstacles', box),
    }),
    estimateSizeBytes: (box) =>
      HAZARD_KINDS.reduce(
        (sum, kind) => sum + countCells(kind, box) * ESTIMATED_CELL_SIZE_BYTES[kind],
        0
      ),
    pin: (pinId, box) => storage.pin(pinId, box),
    unpin: (pinId) => storage.unpin(pinId),
  };
}
