import { ok, type Result, ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Unsubscribe } from '@/core/platform/common';
import { createEmitter } from '@/core/platform/emitter';
import type { BackgroundNotice, LocationService } from '@/core/platform/location';

export type LocationMode = 'foreground' | 'background';

/** Shares the receiver between named users, in the strongest mode that any of them requests. */
export interface LocationUpdates {
  /** A request that fails stays registered, and is tried again by `refresh`. */
  request(userName: string, mode: LocationMode): ResultAsync<void, AppError>;
  release(userName: string): void;
  releaseAll(): void;
  /** Applies the requests again, for example after a permission has been granted. */
  refresh(): ResultAsync<void, AppError>;
  hasRequests(): boolean;
  /** Reports each attempt to apply the requests: its error, or null. */
  subscribe(listener: (error: AppError | null) => void): Unsubscribe;
}

export function createLocationUpdates(
  location: LocationService,
  notice: BackgroundNotice
): LocationUpdates {
  const modeByUser = new Map<string, LocationMode>();
  const attempts = createEmitter<AppError | null>();
  let lastAttempt: Promise<unknown> = Promise.resolve();

  async function applyRequests(): Promise<Result<void, AppError>> {
    if ([...modeByUser.values()].includes('background')) {
      const started = await location.startBackgroundUpdates(notice);
      // Background updates also deliver in the foreground. Without them, keep what is possible.
      if (started.isOk()) location.stopForegroundUpdates();
      else await location.startForegroundUpdates();
      return started;
    }
    const started = modeByUser.size > 0 ? await location.startForegroundUpdates() : ok();
    if (modeByUser.size === 0) location.stopForegroundUpdates();
    await location.stopBackgroundUpdates();
    return started;
  }

  /** Attempts run one after another, so a slow start cannot outlast a later stop. */
  function refresh(): ResultAsync<void, AppError> {
    const attempt = lastAttempt.then(applyRequests);
    lastAttempt = attempt;
    return new ResultAsync(attempt).andTee(() => attempts.emit(null)).orTee(attempts.emit);
  }

  return {
    request(userName, mode) {
      modeByUser.set(userName, mode);
      return refresh();
    },
    release(userName) {
      if (modeByUser.delete(userName)) void refresh();
    },
    releaseAll() {
      modeByUser.clear();
      void refresh();
    },
    refresh,
    hasRequests: () => modeByUser.size > 0,
    subscribe: attempts.subscribe,
  };
}
