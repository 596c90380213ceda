const INITIAL_DELAY_MS = 2_000;

/**
 * Doubles from 2 s with each consecutive failure, up to `maxDelayMs`. Up to a quarter is taken off
 * at random, so that phones do not all return at once after an outage.
 */
export function computeBackoffMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(maxDelayMs, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round(delayMs * (1 - Math.random() / 4));
}
