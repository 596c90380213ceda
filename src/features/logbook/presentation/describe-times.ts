import { formatTime } from '@/core/units/time-format';

import type { TimeSpan } from '../domain/track-analysis';

/** "06:30 – 07:45". */
export function describeTimes({ takeoffAtMs, landingAtMs }: TimeSpan): string {
  return `${formatTime(takeoffAtMs)} – ${formatTime(landingAtMs)}`;
}
