import { computeBackoffMs } from '@/core/errors/backoff';
import type { Clock } from '@/core/platform/clock';

import type { Cell } from './cell';
import { CELL_REFRESH_INTERVAL_MS, type CellStorage } from './cell-storage';
import { indexCell, type IndexedCell } from './indexed-cell';

const MAX_BACKOFF_MS = 60_000;

/** A required cell. `data` is null while it loads, and after a failure. */
export interface LoadedCell {
  readonly cell: Cell;
  readonly data: IndexedCell | null;
  readonly hasFailed: boolean;
}

interface Entry {
  readonly cell: Cell;
  data: IndexedCell | null;
  isRead: boolean;
  /** Set by a fetch, so that a cell which could not be stored is not fetched over and over. */
  fetchedAtMs: number | null;
  failureCount: number;
  retryAtMs: number;
}

export interface CellLoader {
  /** Keeps exactly `cells` in memory, loading the earlier ones first. It retries failures when due. */
  require(cells: readonly Cell[]): void;
  /** Ends every backoff. */
  retryNow(): void;
  dispose(): void;
}

/**
 * Reads and indexes one cell at a time, after the call that required it has returned. Reading and
 * fetching are separate queues, so that a dead connection never delays a stored cell.
 */
export function createCellLoader(
  storage: CellStorage,
  clock: Clock,
  onChange: (cells: readonly LoadedCell[]) => void
): CellLoader {
  let entries = new Map<string, Entry>();
  let isReading = false;
  let isFetching = false;

  function report(): void {
    onChange(
      [...entries.values()].map(({ cell, data, failureCount }) => ({
        cell,
        data,
        hasFailed: failureCount > 0,
      }))
    );
  }

  function needsFetch({ cell, data, isRead, fetchedAtMs, retryAtMs }: Entry): boolean {
    const nowMs = clock.nowMs();
    const ageMs = nowMs - (fetchedAtMs ?? storage.getRecord(cell)?.fetchedAtMs ?? -Infinity);
    return isRead && nowMs >= retryAtMs && (!data || ageMs > CELL_REFRESH_INTERVAL_MS);
  }

  async function readEntry(entry: Entry): Promise<void> {
    isReading = true;
    const content = await storage.read(entry.cell);
    isReading = false;
    entry.isRead = true;
    if (content.isOk() && !entry.data) {
      entry.data = indexCell(entry.cell, content.value);
      report();
    }
    startWork();
  }

  async function fetchEntry(entry: Entry): Promise<void> {
    isFetching = true;
    const result = await storage.download(entry.cell);
    isFetching = false;
    if (result.isErr()) {
      // A stored cell that could not be read is tried again as well.
      entry.isRead = entry.data !== null;
      entry.failureCount += 1;
      entry.retryAtMs = clock.nowMs() + computeBackoffMs(entry.failureCount, MAX_BACKOFF_MS);
      if (entry.failureCount === 1) report();
    }
    startWork();
  }

  function startWork(): void {
    const queue = [...entries.values()];
    const unread = isReading ? undefined : queue.find(({ isRead }) => !isRead);
    if (unread) void readEntry(unread);
    const due = isFetching ? [] : queue.filter(needsFetch);
    // A cell that keeps timing out must not starve those that have not been tried.
    const next = due.find(({ failureCount }) => failureCount === 0) ?? due[0];
    if (next) void fetchEntry(next);
  }

  const unsubscribe = storage.subscribe((cell, content) => {
    const entry = entries.get(cell.key);
    if (!entry) return;
    Object.assign(entry, {
      data: indexCell(cell, content),
      isRead: true,
      fetchedAtMs: clock.nowMs(),
      failureCount: 0,
    });
    report();
  });

  return {
    require(cells) {
      const previous = entries;
      entries = new Map(
        cells.map((cell) => [cell.key, previous.get(cell.key) ?? createEntry(cell)])
      );
      if (entries.size !== previous.size || cells.some(({ key }) => !previous.has(key))) report();
      startWork();
    },
    retryNow() {
      for (const entry of entries.values()) entry.retryAtMs = 0;
      startWork();
    },
    dispose() {
      unsubscribe();
      entries = new Map();
    },
  };
}

function createEntry(cell: Cell): Entry {
  return { cell, data: null, isRead: false, fetchedAtMs: null, failureCount: 0, retryAtMs: 0 };
}
