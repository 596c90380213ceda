import type { MapLayer } from '@/core/platform/map/map-scene';
import { fixedColors } from '@/core/theme/tokens';
import { formatDuration, SECOND_MS } from '@/core/units/time-format';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';

import { createCourseLine } from '../../domain/course-line';
import { createTickMarker } from './tick-marker';

const TICK_MINUTES = [2, 5, 10, 15, 20, 30];

/** The time ticks of the heading line, which is `lengthMinutes` long and drawn with the balloon. */
export function createCourseLayer(
  flightState: FlightState | null,
  lengthMinutes: number
): MapLayer {
  const tickTimesS = TICK_MINUTES.filter((minutes) => minutes <= lengthMinutes).map(
    (minutes) => minutes * 60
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
