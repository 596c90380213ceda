import { clamp } from 'date-fns/clamp';
import { useState } from 'react';

import { SECOND_MS } from '@/core/units/time-format';
import type { Flight } from '@/features/flight/domain/flight';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import { findGroundStops, selectFlownPoints } from '../../../domain/track-analysis';

export const TIME_NAMES = ['takeoffAtMs', 'landingAtMs', 'splitAtMs'] as const;

/** A split starts at the first intermediate landing, or else halfway. */
function createInitialTimes(flight: Flight, points: readonly TrackPoint[]) {
  const { takeoffAtMs, landingAtMs, landingCount } = flight;
  const [firstStop] = findGroundStops(selectFlownPoints(points, flight), landingCount);
  const splitAtMs = firstStop?.landingAtMs ?? Math.round((takeoffAtMs + landingAtMs) / 2);
  return { takeoffAtMs, landingAtMs, splitAtMs };
}

/** The three times that the screen adjusts, one at a time, in whole seconds within the track. */
export function useEditedTimes(flight: Flight, points: readonly TrackPoint[]) {
  const [times, setTimes] = useState(() => createInitialTimes(flight, points));
  const [timeName, setTimeName] = useState<(typeof TIME_NAMES)[number]>('takeoffAtMs');
  const { takeoffAtMs, landingAtMs } = times;
  const trackInterval = {
    start: points[0]?.timeMs ?? takeoffAtMs,
    end: points.at(-1)?.timeMs ?? landingAtMs,
  };

  return {
    span: { takeoffAtMs, landingAtMs },
    isDirty: takeoffAtMs !== flight.takeoffAtMs || landingAtMs !== flight.landingAtMs,
    timeName,
    setTimeName,
    timeMs: times[timeName],
    setTime(timeMs: number) {
      const roundedMs = Math.round(timeMs / SECOND_MS) * SECOND_MS;
      setTimes({ ...times, [timeName]: clamp(roundedMs, trackInterval).getTime() });
    },
  };
}
