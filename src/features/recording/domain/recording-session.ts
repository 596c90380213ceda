import { z } from 'zod';

import { flightTimesSchema } from '@/features/flight/domain/flight';

import { flightCheckpointSchema } from './computer/flight-computer-state';

const openFlightSchema = z.object({
  id: z.string(),
  balloonId: z.string().nullable(),
  takeoffAtMs: z.number(),
  /** The landings so far. */
  landingCount: z.number(),
});

const endedFlightSchema = openFlightSchema.extend(flightTimesSchema.shape);
export type EndedFlight = Readonly<z.infer<typeof endedFlightSchema>>;

const recordingSessionSchema = z.object({
  /** The balloon chosen when arming. */
  balloonId: z.string().nullable(),
  /** The flight that is airborne, or has landed and can still continue. */
  flight: openFlightSchema.nullable(),
  /** Landed flights that are not in the logbook yet. Only a storage failure keeps one here. */
  unsavedFlights: z.array(endedFlightSchema),
  lastLandingAtMs: z.number().nullable(),
  lastStopAtMs: z.number().nullable(),
});

/** What the recorder knows beyond the flight computer's state. */
export type RecordingSession = Readonly<z.infer<typeof recordingSessionSchema>>;

export const EMPTY_SESSION: RecordingSession = {
  balloonId: null,
  flight: null,
  unsavedFlights: [],
  lastLandingAtMs: null,
  lastStopAtMs: null,
};

export const recorderCheckpointSchema = z.object({
  savedAtMs: z.number(),
  session: recordingSessionSchema,
  /** Null if this release cannot read it. The flight is then saved from its points. */
  computer: flightCheckpointSchema.nullable().catch(null),
});
export type RecorderCheckpoint = Readonly<z.infer<typeof recorderCheckpointSchema>>;
