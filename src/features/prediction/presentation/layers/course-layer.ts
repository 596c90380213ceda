import type { MapLayer } from '@/core/platform/map/map-scene';
import { fixedColors } from '@/core/theme/tokens';
import { formatDuration, SECOND_MS } from '@/core/units/time-format';

import type { CourseLine } from '../../domain/course-line';
import { createTickMarker } from './tick-marker';

export function createCourseLayer(course: CourseLine | null): MapLayer {
  if (!course) return { id: 'course' };
  return {
    id: 'course',
    lines: [
      {
        id: 'line',
        points: [course.start, ...course.ticks],
        stroke: { color: fixedColors.ink, width: 2 },
        outlineColor: fixedColors.white,
      },
    ],
    markers: course.ticks.map((tick) =>
      createTickMarker(
        String(tick.elapsedS),
        tick,
        fixedColors.ink,
        formatDuration(tick.elapsedS * SECOND_MS)
      )
    ),
  };
}
