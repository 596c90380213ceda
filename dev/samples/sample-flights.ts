import { offsetPosition } from '@/core/geo/local-projection';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/units/time-format';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { writeGpx } from '@/features/logbook/data/formats/gpx';

import { computeTerrainElevationM } from '../simulator/simulated-terrain';
import { computeWindVelocity, LAUNCH_SITE } from '../simulator/simulated-world';

const GOLDEN_ANGLE_RAD = 2.4;
const DAYS_BETWEEN_FLIGHTS = 11;

export interface SampleFlightOptions {
  readonly takeoffAtMs: number;
  readonly durationMs: number;
  /** Varies the wind's direction and the heights flown. */
  readonly seed?: number;
  readonly intervalS?: number;
}

/** Rises from the ground and returns to it, with a few changes of level. */
function computeHeightM(fraction: number, seed: number): number {
  const ceilingM = 700 + ((seed * 370) % 900);
  const arch = Math.sin(Math.PI * fraction) ** 0.9;
  return ceilingM * arch * (0.62 + 0.38 * Math.sin(fraction * (13 + (seed % 5)) + seed));
}

/** A simulated flight from the simulated world's launch site, from takeoff to landing. */
export function createSampleTrack({
  takeoffAtMs,
  durationMs,
  seed = 0,
  intervalS = 1,
}: SampleFlightOptions): TrackPoint[] {
  const stepCount = durationMs / (intervalS * SECOND_MS);
  const points: TrackPoint[] = [];
  let position = offsetPosition(LAUNCH_SITE, 0, 0);
  let baseM = LAUNCH_SITE.altitudeMslM;
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    const groundM = computeTerrainElevationM(position);
    baseM += (groundM - baseM) * fraction ** 40;
    const altitudeMslM = Math.max(groundM, baseM + computeHeightM(fraction, seed));
    const { eastMps, northMps } = computeWindVelocity(altitudeMslM);
    points.push({
      ...position,
      timeMs: takeoffAtMs + step * intervalS * SECOND_MS,
      altitudeMslM,
      altitudeAglM: altitudeMslM - groundM,
      speedMps: Math.hypot(eastMps, northMps),
      verticalSpeedMps: (altitudeMslM - (points.at(-1)?.altitudeMslM ?? altitudeMslM)) / intervalS,
    });
    const turnRad = seed * GOLDEN_ANGLE_RAD - (altitudeMslM - LAUNCH_SITE.altitudeMslM) / 1200;
    position = offsetPosition(
      position,
      intervalS * (eastMps * Math.cos(turnRad) - northMps * Math.sin(turnRad)),
      intervalS * (eastMps * Math.sin(turnRad) + northMps * Math.cos(turnRad))
    );
  }
  return points;
}

/** GPX files of `flightCount` morning flights before `nowMs`, newest first. */
export function createSampleFiles(flightCount: number, nowMs: number) {
  const todayMs = nowMs - (nowMs % DAY_MS);
  return Array.from({ length: flightCount }, (_, index) => {
    const points = createSampleTrack({
      takeoffAtMs:
        todayMs - (2 + index * DAYS_BETWEEN_FLIGHTS) * DAY_MS + 7 * HOUR_MS + index * 7 * MINUTE_MS,
      durationMs: (52 + ((index * 17) % 45)) * MINUTE_MS,
      seed: index,
      intervalS: 10,
    });
    const name = `simulated-flight-${index + 1}`;
    return { name: `${name}.gpx`, text: writeGpx({ name, description: '', points }) };
  });
}
