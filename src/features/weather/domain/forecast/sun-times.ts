import { getTimes } from 'suncalc';

import type { LatLon } from '@/core/geo/coordinates';

/** Unix milliseconds. An event that does not happen that day, as near the poles, is null. */
export interface SunTimes {
  /** The start of civil twilight. */
  readonly dawnMs: number | null;
  readonly sunriseMs: number | null;
  readonly sunsetMs: number | null;
  readonly duskMs: number | null;
  readonly noonMs: number;
  readonly isAlwaysUp: boolean;
}

/** Returns the times of the solar day that contains `timeMs`, for a level horizon. */
export function computeSunTimes({ lat, lon }: LatLon, timeMs: number): SunTimes {
  const times = getTimes(new Date(timeMs), lat, lon);
  return {
    dawnMs: times.dawn?.getTime() ?? null,
    sunriseMs: times.sunrise?.getTime() ?? null,
    sunsetMs: times.sunset?.getTime() ?? null,
    duskMs: times.dusk?.getTime() ?? null,
    noonMs: times.solarNoon.getTime(),
    isAlwaysUp: times.alwaysUp ?? false,
  };
}
