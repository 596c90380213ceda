import { offsetPosition } from '@/core/geo/local-projection';
import type { FlightDetails } from '@/features/flight/domain/flight';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import { flushPromises, type TestApp } from './test-app';

const LAUNCH_SITE = { lat: 47.2, lon: 8.5 };
const TAKEOFF_AT_MS = Date.UTC(2026, 5, 20, 4);

/** A curving, climbing track with one point a second. */
export function createTestPoints(pointCount: number): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    timeMs: TAKEOFF_AT_MS + index * 1000,
    ...offsetPosition(LAUNCH_SITE, 4 * index, 200 * Math.sin(index / 300)),
    altitudeMslM: 400 + index / 2,
    altitudeAglM: index / 2,
    speedMps: 4,
    verticalSpeedMps: 0.5,
  }));
}

export function createTestDetails(points: readonly TrackPoint[] = []): FlightDetails {
  return {
    balloonId: null,
    notes: '',
    takeoffAtMs: points[0]?.timeMs ?? TAKEOFF_AT_MS,
    landingAtMs: points.at(-1)?.timeMs ?? TAKEOFF_AT_MS,
    landingCount: 1,
    isPossibleGroundMovement: false,
  };
}

export interface Leg {
  readonly durationS: number;
  readonly speedMps?: number;
  readonly climbRateMps?: number;
}

/** Takes off, climbs to 120 m, descends, and stands still until the landing is detected. */
export const HOP: readonly Leg[] = [
  { durationS: 120, speedMps: 3, climbRateMps: 1 },
  { durationS: 120, speedMps: 3, climbRateMps: -1 },
  { durationS: 120 },
];

export interface TestBalloon {
  /** Drifts east, advancing the app's clock and emitting one exact fix a second. */
  fly(app: TestApp, ...legs: readonly Leg[]): Promise<void>;
}

/** Starts on the fake API's terrain. It keeps its position across relaunches of the app. */
export function createTestBalloon(): TestBalloon {
  let eastM = 0;
  let altitudeMslM = 400;
  return {
    async fly({ platform }, ...legs) {
      for (const { durationS, speedMps = 0, climbRateMps = 0 } of legs) {
        for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
          eastM += speedMps;
          altitudeMslM += climbRateMps;
          platform.clock.advance(1000);
          platform.location.emitFix({
            ...offsetPosition(LAUNCH_SITE, eastM, 0),
            timeMs: platform.clock.nowMs(),
            altitudeMslM,
            accuracyM: 5,
            speedMps,
            courseDeg: speedMps > 0 ? 90 : null,
          });
          await flushPromises();
        }
      }
    },
  };
}
