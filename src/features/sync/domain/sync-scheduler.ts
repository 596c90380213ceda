import type { Result } from 'neverthrow';

import { computeBackoffMs } from '@/core/errors/backoff';
import type { AppStateService } from '@/core/platform/app-state';
import type { Clock } from '@/core/platform/clock';
import type { NetworkService } from '@/core/platform/network';

import type { SyncError } from './sync-server';
import { describeSyncError, type SyncStatus } from './sync-status';

/** Each run costs a request per record type. Edits, reconnects and foregrounding do not wait for it. */
const SYNC_INTERVAL_MS = 5 * 60_000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** `queued` covers only the record types that have changes to send. */
export type SyncScope = 'all' | 'queued';

export interface SyncScheduler {
  /** Syncs everything, even during a backoff. Resolves when no run is left. */
  readonly syncNow: () => Promise<void>;
  /** Sends queued changes at once, unless a backoff is in progress. */
  readonly syncQueued: () => void;
  readonly dispose: () => void;
}

interface Dependencies {
  readonly clock: Clock;
  readonly network: NetworkService;
  readonly appState: AppStateService;
  readonly runSync: (scope: SyncScope) => Promise<Result<void, SyncError>>;
  readonly onStatus: (status: SyncStatus) => void;
}

/** Starts one run at a time: on request, on reconnect, on foreground, periodically and to retry. */
export function createSyncScheduler(dependencies: Dependencies): SyncScheduler {
  const { clock, network, appState, runSync, onStatus } = dependencies;
  let requestedScope: SyncScope | null = null;
  let running: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let retryAtMs = 0;
  let isDisposed = false;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void requestRun('all'), delayMs);
  }

  function handleFailure(error: SyncError): void {
    failureCount += 1;
    const backoffMs = computeBackoffMs(failureCount, MAX_BACKOFF_MS);
    const delayMs = Math.max(backoffMs, error.retryAfterMs ?? 0);
    retryAtMs = clock.nowMs() + delayMs;
    scheduleRun(delayMs);
    if (requestedScope === 'queued') requestedScope = null;
    onStatus(describeSyncError(error));
  }

  async function runOnce(scope: SyncScope): Promise<void> {
    if (!network.isOnline()) return onStatus({ status: 'offline' });
    onStatus({ status: 'syncing' });
    const result = await runSync(scope);
    if (isDisposed) return;
    if (result.isErr()) return handleFailure(result.error);
    failureCount = 0;
    retryAtMs = 0;
    if (scope === 'all') scheduleRun(SYNC_INTERVAL_MS);
    onStatus({ status: 'idle' });
  }

  async function runRequested(): Promise<void> {
    try {
      while (requestedScope && !isDisposed) {
        const scope = requestedScope;
        requestedScope = null;
        await runOnce(scope);
      }
    } finally {
      running = null;
    }
  }

  function requestRun(scope: SyncScope): Promise<void> {
    if (requestedScope !== 'all') requestedScope = scope;
    // A microtask batches the changes of one event, and runs while Android suspends timers.
    running ??= Promise.resolve().then(runRequested);
    return running;
  }

  const subscriptions = [
    network.subscribe(() => void requestRun('all')),
    appState.subscribe((isForeground) => isForeground && void requestRun('all')),
  ];

  return {
    syncNow: () => requestRun('all'),
    syncQueued() {
      if (clock.nowMs() >= retryAtMs) void requestRun('queued');
    },
    dispose() {
      isDisposed = true;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
