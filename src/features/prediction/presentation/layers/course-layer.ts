import type { MapLayer } from '@/core/platform/map/map-scene';
import { fixedColors } from '@/core/theme/tokens';
import { formatDuration, SECOND_MS } from '@/core/units/time-format';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';

import { createCourseLine } from '../../domain/course-line';
import { createTickMarker } from './tick-marker';

const TICK_INTERVAL_MINUTES = 5;

/** Ticks along the heading line and at its end. The line itself is drawn with the balloon. */
export function createCourseLayer(
  flightState: FlightState | null,
  lengthMinutes: number
): MapLayer {
  const tickTimesS = Array.from(
    { length: Math.ceil(lengthMinutes / TICK_INTERVAL_MINUTES) },
    (_, index) => Math.min(lengthMinutes, (index + 1) * TICK_INTERVAL_MINUTES) * 60
  );
  const course = flightState && createCourseLine(flightState, tickTimesS);
  return {
    id: 'course-ticks',
    markers: course?.ticks.map((tick) => {
      const label = formatDuration(tick.elapsedS * SECOND_MS);
      return createTickMarker(String(tick.elapsedS), tick, fixedColors.ink, label);
    }),
  };
}
