import { z } from 'zod';

import type { SyncedRecord } from '@/features/sync/domain/record-repository';

/** Keeps a flight's record far below the server's size limit. */
export const MAX_NOTES_LENGTH = 10_000;

/** The figures that lists and totals show without loading the track. Null without a track. */
export const trackSummarySchema = z.object({
  pointCount: z.number(),
  /** The length of the path flown. */
  distanceM: z.number(),
  maxAltitudeMslM: z.number().nullable(),
  maxAltitudeAglM: z.number().nullable(),
  maxSpeedMps: z.number().nullable(),
  maxClimbRateMps: z.number().nullable(),
  /** Positive downwards. */
  maxDescentRateMps: z.number().nullable(),
  /** At most 40 positions for a thumbnail, from takeoff to landing. */
  outline: z.array(z.object({ lat: z.number(), lon: z.number() })),
});
export type TrackSummary = z.infer<typeof trackSummarySchema>;

export const flightTimesSchema = z.object({
  takeoffAtMs: z.number(),
  landingAtMs: z.number(),
  landingCount: z.number(),
  /** No height was gained over the terrain. Such an entry counts toward no total. */
  isPossibleGroundMovement: z.boolean(),
});
export type FlightTimes = z.infer<typeof flightTimesSchema>;

const trackFilesSchema = z.object({
  /** The files that hold the track's points. */
  segmentIds: z.array(z.string()),
  /** Segments that were replaced on purpose, which a conflicting edit must not bring back. */
  retiredSegmentIds: z.array(z.string()),
  /** The time of the track's last point; null without a track. */
  trackEndsAtMs: z.number().nullable(),
});

/** Everything that follows from the track. */
export const trackFieldsSchema = trackSummarySchema.extend(trackFilesSchema.shape);
export type TrackFields = z.infer<typeof trackFieldsSchema>;

export const PILOT_ROLES = ['pilotInCommand', 'dual', 'instructor'] as const;
export type PilotRole = (typeof PILOT_ROLES)[number];

export const FLIGHT_TYPES = [
  'private',
  'commercial',
  'competition',
  'training',
  'proficiencyCheck',
  'flightReview',
] as const;
export type FlightType = (typeof FLIGHT_TYPES)[number];

/** What the pilot adds in the logbook. */
const logbookFieldsSchema = z.object({
  launchSite: z.string().default(''),
  landingSite: z.string().default(''),
  role: z.enum(PILOT_ROLES).default('pilotInCommand'),
  flightType: z.enum(FLIGHT_TYPES).default('private'),
});
export const DEFAULT_LOGBOOK_FIELDS = logbookFieldsSchema.parse({});

/** A saved flight. Until its first landing, a flight exists only in the recorder. */
export const flightSchema = z.object({
  ...flightTimesSchema.shape,
  ...trackFieldsSchema.shape,
  ...logbookFieldsSchema.shape,
  balloonId: z.string().nullable(),
  /** The estimate at landing, inflation included; absent when no gas was tracked. */
  gasUsedKg: z.number().optional(),
  notes: z.string(),
});

export type Flight = Readonly<z.infer<typeof flightSchema>>;
export type FlightRecord = SyncedRecord<Flight>;
export type FlightDetails = Readonly<Omit<z.input<typeof flightSchema>, keyof TrackFields>>;

export function computeFlightDurationMs({ takeoffAtMs, landingAtMs }: FlightTimes): number {
  return landingAtMs - takeoffAtMs;
}
