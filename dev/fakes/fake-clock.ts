import type { Clock } from '@/core/platform/clock';

export interface FakeClock extends Clock {
  setNowMs(timeMs: number): void;
  advance(durationMs: number): void;
}

/** A clock that moves only on request. */
export function createFakeClock(startTimeMs: number): FakeClock {
  let currentTimeMs = startTimeMs;
  return {
    nowMs: () => currentTimeMs,
    setNowMs: (timeMs) => {
      currentTimeMs = timeMs;
    },
    advance: (durationMs) => {
      currentTimeMs += durationMs;
    },
  };
}
