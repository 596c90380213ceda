import type { AppError, AppErrorKind } from '@/core/errors/app-error';
import { computeBackoffMs } from '@/core/errors/backoff';

const MAX_RETRY_COUNT = 6;
const MAX_RETRY_DELAY_MS = 60_000;
const TRANSIENT_KINDS: readonly AppErrorKind[] = [
  'offline',
  'timeout',
  'rateLimited',
  'unavailable',
  'server',
];

export type DownloadActivity =
  | { readonly status: 'queued' }
  | { readonly status: 'running' }
  | { readonly status: 'failed'; readonly error: AppError };

export type DownloadActivities = Readonly<Partial<Record<string, DownloadActivity>>>;

export interface DownloadQueue {
  enqueue(id: string): void;
  /** Resolves once the download has stopped writing. */
  cancel(id: string): Promise<void>;
  /** Queues the downloads whose failure may have passed. */
  retryFailed(): void;
  dispose(): void;
}

/** Runs one download at a time, and retries a transient failure with backoff. */
export function createDownloadQueue(
  run: (id: string, signal: AbortSignal) => Promise<AppError | null>,
  onChange: (activities: DownloadActivities) => void
): DownloadQueue {
  const activities = new Map<string, DownloadActivity>();
  let running: { id: string; controller: AbortController; finished: Promise<void> } | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setActivity(id: string, activity: DownloadActivity | null): void {
    if (activity) activities.set(id, activity);
    else activities.delete(id);
    onChange(Object.fromEntries(activities));
  }

  function recordOutcome(id: string, error: AppError | null): void {
    setActivity(id, error && { status: 'failed', error });
    failureCount = error ? failureCount + 1 : 0;
    if (!error || failureCount > MAX_RETRY_COUNT) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(queueFailed, computeBackoffMs(failureCount, MAX_RETRY_DELAY_MS));
  }

  function runNext(): void {
    const id = [...activities].find(([, { status }]) => status === 'queued')?.[0];
    if (running || id === undefined) return;
    const controller = new AbortController();
    setActivity(id, { status: 'running' });
    const finished = run(id, controller.signal).then((error) => {
      running = null;
      if (!controller.signal.aborted) recordOutcome(id, error);
      runNext();
    });
    running = { id, controller, finished };
  }

  function queueFailed(): void {
    for (const [id, activity] of activities) {
      if (activity.status === 'failed' && TRANSIENT_KINDS.includes(activity.error.kind))
        setActivity(id, { status: 'queued' });
    }
    runNext();
  }

  return {
    enqueue(id) {
      if (activities.get(id)?.status === 'running') return;
      failureCount = 0;
      setActivity(id, { status: 'queued' });
      runNext();
    },
    async cancel(id) {
      setActivity(id, null);
      if (running?.id !== id) return;
      running.controller.abort();
      await running.finished;
    },
    retryFailed() {
      failureCount = 0;
      queueFailed();
    },
    dispose() {
      clearTimeout(retryTimer);
      activities.clear();
      running?.controller.abort();
    },
  };
}
