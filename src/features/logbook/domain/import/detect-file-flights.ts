import { forEachInSlices } from '@/core/collections/for-each-in-slices';
import { sumBy } from '@/core/math/sum-by';
import { MINUTE_MS } from '@/core/units/time-format';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import type { FlightTimes } from '@/features/flight/domain/flight';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import type { FileFix, TrackFile } from './track-file';

/** Points this long before takeoff and after landing are kept, so that both can be corrected. */
const GROUND_MARGIN_MS = 30 * MINUTE_MS;

/** The flight computer, armed for one log. */
export interface FlightDetector {
  addFix(fix: FileFix): { readonly flightState: FlightState | null };
  finish(): readonly FlightTimes[];
}

export interface FileFlight {
  readonly times: FlightTimes;
  readonly points: readonly TrackPoint[];
}

/** The file's own time, position and altitude, with the flight computer's speeds. */
function createPoint(fix: FileFix, state: FlightState | null): TrackPoint {
  const barometricAltitudeM = state?.gpsAltitudeMslM ?? fix.pressureAltitudeM;
  return {
    timeMs: fix.timeMs,
    lat: fix.lat,
    lon: fix.lon,
    altitudeMslM: fix.altitudeMslM ?? (fix.pressureAltitudeM === null ? null : barometricAltitudeM),
    altitudeAglM: null,
    speedMps: state?.groundSpeedMps ?? 0,
    verticalSpeedMps: state?.verticalSpeedMps ?? null,
  };
}

/** An export keeps its times, which the pilot may have corrected. */
function spanWholeTrack(points: readonly TrackPoint[], detected: readonly FlightTimes[]) {
  const landingCount = sumBy(detected, (flight) => flight.landingCount);
  return {
    takeoffAtMs: points[0]?.timeMs ?? 0,
    landingAtMs: points.at(-1)?.timeMs ?? 0,
    landingCount: Math.max(1, landingCount),
    isPossibleGroundMovement: detected.every((flight) => flight.isPossibleGroundMovement),
  };
}

export async function detectFileFlights(
  { fixes, isOwnExport }: TrackFile,
  detector: FlightDetector
): Promise<FileFlight[]> {
  const points: TrackPoint[] = [];
  await forEachInSlices(fixes, (fix) =>
    points.push(createPoint(fix, detector.addFix(fix).flightState))
  );
  // A speed takes two fixes, and a log that starts in the air must not start at a standstill.
  const [first, second] = points;
  if (first && second) points[0] = { ...first, speedMps: second.speedMps };
  const detected = detector.finish();
  if (isOwnExport) return [{ times: spanWholeTrack(points, detected), points }];

  return detected.map(({ takeoffAtMs, landingAtMs, landingCount, ...flight }, index) => {
    const previousLandingAtMs = detected[index - 1]?.landingAtMs ?? -Infinity;
    const nextTakeoffAtMs = detected[index + 1]?.takeoffAtMs ?? Infinity;
    const startMs = Math.max(takeoffAtMs - GROUND_MARGIN_MS, previousLandingAtMs);
    const endMs = Math.min(landingAtMs + GROUND_MARGIN_MS, nextTakeoffAtMs);
    const { isPossibleGroundMovement } = flight;
    return {
      times: { takeoffAtMs, landingAtMs, landingCount, isPossibleGroundMovement },
      points: points.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs),
    };
  });
}
