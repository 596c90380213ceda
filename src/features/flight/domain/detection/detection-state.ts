import { z } from 'zod';

import type { TrackPoint } from '../track-point';

const altitudesSchema = z.object({
  gpsAltitudeM: z.number().nullable(),
  pressureAltitudeM: z.number().nullable(),
});

/** Where the balloon stood still, briefly or seemingly aloft. It may prove to be the landing. */
const restSchema = altitudesSchema.extend({
  sinceMs: z.number(),
  lat: z.number(),
  lon: z.number(),
  hasBeenLeft: z.boolean(),
});

const takeoffSchema = z.object({
  takeoffAtMs: z.number(),
  takeoffAltitudes: altitudesSchema,
});

/**
 * ```
 * idle → armed → airborne ⇄ landed → idle
 *          ↑________| (ground movement)
 * ```
 * Stopping leads from every phase to `idle`.
 */
export const detectionSchema = z.discriminatedUnion('phase', [
  z.object({ phase: z.literal('idle') }),
  z.object({
    phase: z.literal('armed'),
    /** No takeoff is backdated to before this time, at which earlier movement ended. */
    earliestTakeoffMs: z.number(),
    /** After a drive, speed alone is no takeoff, or each traffic light would start a new flight. */
    isAfterDrive: z.boolean(),
  }),
  takeoffSchema.extend({
    phase: z.literal('airborne'),
    /** False until the movement proves to be a balloon's. */
    hasClimbed: z.boolean(),
    lastFixAtMs: z.number(),
    movedUntilMs: z.number(),
    rest: restSchema.nullable(),
  }),
  takeoffSchema.extend({
    phase: z.literal('landed'),
    landingAtMs: z.number(),
    /** When the landing was detected, which is also the time of the last recorded point. */
    detectedAtMs: z.number(),
  }),
]);

export type Detection = Readonly<z.infer<typeof detectionSchema>>;
export type FlightPhase = Detection['phase'];
export type DetectionIn<Phase extends FlightPhase> = Extract<Detection, { phase: Phase }>;

export type DetectionEvent =
  /** A new flight. `points` run from `takeoffAtMs` up to and including the current fix. */
  | {
      readonly type: 'flightStarted';
      readonly takeoffAtMs: number;
      readonly points: readonly TrackPoint[];
    }
  | { readonly type: 'trackPoint'; readonly point: TrackPoint }
  /** Save the flight. The points reported after `landingAtMs` were taken on the ground. */
  | {
      readonly type: 'landed';
      readonly landingAtMs: number;
      readonly isPossibleGroundMovement: boolean;
      readonly cause: 'detected' | 'stopped';
    }
  /** The flight that last landed is airborne again, and that landing was an intermediate one. */
  | {
      readonly type: 'flightContinued';
      readonly liftoffAtMs: number;
      readonly points: readonly TrackPoint[];
    }
  /** The phase is `idle` again, so background location updates can end. */
  | { readonly type: 'listeningEnded'; readonly cause: 'timeout' | 'stopped' };

export interface DetectionStep {
  readonly detection: Detection;
  readonly events: readonly DetectionEvent[];
}

export const IDLE_DETECTION: Detection = { phase: 'idle' };
