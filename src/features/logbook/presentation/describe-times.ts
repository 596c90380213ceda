import { formatDuration, formatTime, MINUTE_MS } from '@/core/units/time-format';

import type { TimeSpan } from '../domain/track-analysis';

/** "06:30 – 07:45". */
export function describeTimes({ takeoffAtMs, landingAtMs }: TimeSpan): string {
  return `${formatTime(takeoffAtMs)} – ${formatTime(landingAtMs)}`;
}

/** "1 h 15 min", in completed minutes, so that it agrees with the totals. */
export function describeFlightTime(durationMs: number): string {
  return formatDuration(durationMs - (durationMs % MINUTE_MS));
}
