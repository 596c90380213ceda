import { type Flight, flightSchema } from '@/features/flight/domain/flight';
import { summarizeTrack } from '@/features/flight/domain/summarize-track';

/** Completes what the pilot typed to an entry without a track. `fields` must hold both times. */
export function createUntrackedFlight(fields: Partial<Flight>): Flight {
  return flightSchema.parse({
    ...summarizeTrack([]),
    segmentIds: [],
    retiredSegmentIds: [],
    trackEndsAtMs: null,
    isPossibleGroundMovement: false,
    landingCount: 1,
    balloonId: null,
    notes: '',
    ...fields,
  });
}
