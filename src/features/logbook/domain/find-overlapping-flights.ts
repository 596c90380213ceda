import type { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import { DAY_MS } from '@/core/units/time-format';
import type { FlightRecord } from '@/features/flight/domain/flight';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';

import type { TimeSpan } from './track-analysis';

/** Bounds the search; longer than any gas balloon race. */
const MAX_FLIGHT_DURATION_MS = 7 * DAY_MS;

/** A negative result is the gap between the two. */
export function computeOverlapMs(first: TimeSpan, second: TimeSpan): number {
  return (
    Math.min(first.landingAtMs, second.landingAtMs) -
    Math.max(first.takeoffAtMs, second.takeoffAtMs)
  );
}

export function findOverlappingFlights(
  flights: FlightRepository,
  span: TimeSpan
): Result<FlightRecord[], AppError> {
  return flights
    .list({ minSortKey: span.takeoffAtMs - MAX_FLIGHT_DURATION_MS, maxSortKey: span.landingAtMs })
    .map((records) => records.filter(({ body }) => computeOverlapMs(body, span) > 0));
}
