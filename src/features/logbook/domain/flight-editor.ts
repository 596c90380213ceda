import { err, ok, Result, type ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import { HOUR_MS, MINUTE_MS } from '@/core/units/time-format';
import type { BalloonRecords } from '@/features/balloons/domain/balloon-records';
import {
  computeFlightDurationMs,
  type Flight,
  type FlightDetails,
  type FlightRecord,
} from '@/features/flight/domain/flight';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import { computeOverlapMs } from './find-overlapping-flights';
import { findGroundStops, selectFlownPoints, type TimeSpan } from './track-analysis';

export const MIN_FLIGHT_DURATION_MS = MINUTE_MS;
/** The time between merged flights counts as flight time, like any intermediate landing. */
const MAX_MERGE_GAP_MS = 2 * HOUR_MS;

export type FlightEdit = ResultAsync<void, AppError>;

/** Edits that concern a track. None loses a point: each saves the new before removing the old. */
export interface FlightEditor {
  correctTimes(flight: FlightRecord, span: TimeSpan): FlightEdit;
  split(flight: FlightRecord, splitAtMs: number): FlightEdit;
  /** The tracked flights just before and after `flight` that are close enough to merge. */
  findMergeCandidates(flight: FlightRecord): Result<FlightRecord[], AppError>;
  /** Keeps the id of `flight` and removes `other`. */
  merge(flight: FlightRecord, other: FlightRecord): FlightEdit;
}

export function isLongEnough({ takeoffAtMs, landingAtMs }: TimeSpan): boolean {
  return landingAtMs - takeoffAtMs >= MIN_FLIGHT_DURATION_MS;
}

/**
 * A split during an intermediate landing leaves the time on the ground out of both parts.
 * The gas used is shared by time.
 */
export function planSplit(
  flight: Flight,
  points: readonly TrackPoint[],
  splitAtMs: number
): [FlightDetails, FlightDetails] {
  const stops = findGroundStops(selectFlownPoints(points, flight), flight.landingCount);
  const stop = stops.find((each) => each.landingAtMs <= splitAtMs && splitAtMs <= each.liftoffAtMs);
  const landingCount = 1 + stops.filter(({ liftoffAtMs }) => liftoffAtMs < splitAtMs).length;
  const { gasUsedKg } = flight;
  const firstGasKg =
    gasUsedKg && (gasUsedKg * (splitAtMs - flight.takeoffAtMs)) / computeFlightDurationMs(flight);
  return [
    {
      ...flight,
      landingAtMs: stop?.landingAtMs ?? splitAtMs,
      landingCount,
      landingSite: '',
      gasUsedKg: firstGasKg,
    },
    {
      ...flight,
      gasUsedKg: gasUsedKg && gasUsedKg - (firstGasKg ?? 0),
      takeoffAtMs: stop?.liftoffAtMs ?? splitAtMs,
      landingCount: Math.max(1, flight.landingCount - landingCount),
      launchSite: '',
      notes: '',
    },
  ];
}

function combineFlights(kept: Flight, other: Flight): FlightDetails {
  const [earlier, later] = kept.takeoffAtMs <= other.takeoffAtMs ? [kept, other] : [other, kept];
  return {
    ...kept,
    takeoffAtMs: earlier.takeoffAtMs,
    landingAtMs: Math.max(earlier.landingAtMs, later.landingAtMs),
    landingCount: earlier.landingCount + later.landingCount,
    isPossibleGroundMovement: kept.isPossibleGroundMovement && other.isPossibleGroundMovement,
    gasUsedKg:
      kept.gasUsedKg === undefined ? other.gasUsedKg : kept.gasUsedKg + (other.gasUsedKg ?? 0),
    balloonId: kept.balloonId ?? other.balloonId,
    launchSite: earlier.launchSite,
    landingSite: later.landingSite,
    notes: [earlier.notes, later.notes].filter(Boolean).join('\n\n'),
  };
}

function combineTracks(first: readonly TrackPoint[], second: readonly TrackPoint[]): TrackPoint[] {
  const pointsByTime = new Map([...first, ...second].map((point) => [point.timeMs, point]));
  return [...pointsByTime.values()].sort((earlier, later) => earlier.timeMs - later.timeMs);
}

function checkDurations(spans: readonly TimeSpan[]): Result<void, AppError> {
  const span = spans.find((each) => !isLongEnough(each));
  if (!span) return ok();
  const message = `takeoffAtMs ${span.takeoffAtMs} to landingAtMs ${span.landingAtMs} is under ${MIN_FLIGHT_DURATION_MS} ms`;
  return err(createAppError('invalidInput', message));
}

interface Dependencies {
  readonly flights: FlightRepository;
  readonly loadSheets: BalloonRecords['loadSheets'];
  readonly createId: () => string;
}

export function createFlightEditor({ flights, loadSheets, createId }: Dependencies): FlightEditor {
  const adoptLoadSheet = (id: string, otherId: string) =>
    Result.combine([loadSheets.get(id), loadSheets.get(otherId)]).andThen(([sheet, otherSheet]) =>
      !sheet && otherSheet ? loadSheets.save(id, otherSheet.body) : ok()
    );

  return {
    correctTimes: ({ id, body }, span) =>
      checkDurations([span])
        .asyncAndThen(() => flights.loadTrack(id))
        .andThen((points) => flights.extendTrack(id, { ...body, ...span }, points)),

    split: ({ id, body }, splitAtMs) =>
      flights.loadTrack(id).andThen((points) => {
        const [first, second] = planSplit(body, points, splitAtMs);
        const firstPoints = points.filter(({ timeMs }) => timeMs <= splitAtMs);
        const secondPoints = points.filter(({ timeMs }) => timeMs >= splitAtMs);
        return checkDurations([first, second])
          .andThen(() => flights.saveWithTrack(createId(), second, secondPoints))
          .andThen(() => flights.saveWithTrack(id, first, firstPoints));
      }),

    findMergeCandidates: ({ body }) =>
      flights
        .list({ maxSortKey: body.takeoffAtMs - 1, order: 'descending', limit: 1 })
        .andThen((previous) =>
          flights
            .list({ minSortKey: body.takeoffAtMs + 1, limit: 1 })
            .map((next) => [...previous, ...next])
        )
        .map((neighbours) =>
          neighbours.filter(
            ({ body: other }) =>
              other.pointCount > 0 && -computeOverlapMs(body, other) <= MAX_MERGE_GAP_MS
          )
        ),

    merge: (flight, other) =>
      flights
        .loadTrack(flight.id)
        .andThen((points) =>
          flights.loadTrack(other.id).map((otherPoints) => combineTracks(points, otherPoints))
        )
        .andThen((points) =>
          flights.saveWithTrack(flight.id, combineFlights(flight.body, other.body), points)
        )
        .andThen(() => adoptLoadSheet(flight.id, other.id))
        .andThen(() => flights.remove(other.id)),
  };
}
