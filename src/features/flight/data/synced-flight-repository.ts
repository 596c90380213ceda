import { errAsync, Result, ResultAsync } from 'neverthrow';

import { createAppError } from '@/core/errors/app-error';
import type { CreateRecordRepository } from '@/features/sync/domain/record-repository';

import {
  DEFAULT_LOGBOOK_FIELDS,
  type Flight,
  type FlightDetails,
  flightSchema,
} from '../domain/flight';
import type { FlightRepository } from '../domain/flight-repository';
import { mergeFlightVersions } from '../domain/merge-flights';
import { summarizeTrack } from '../domain/summarize-track';
import type { TrackPoint } from '../domain/track-point';
import { decodeTrackSegment, encodeTrackSegment } from './track-segment';

/** Keeps each upload small enough for a weak signal. */
const MAX_POINTS_PER_SEGMENT = 20_000;

function splitIntoSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  return Array.from({ length: Math.ceil(points.length / MAX_POINTS_PER_SEGMENT) }, (_, index) =>
    points.slice(index * MAX_POINTS_PER_SEGMENT, (index + 1) * MAX_POINTS_PER_SEGMENT)
  );
}

/** After a merged conflict, segments can be out of order and overlap. */
function joinSegments(segments: TrackPoint[][]): TrackPoint[] {
  const points = segments.flat().sort((first, second) => first.timeMs - second.timeMs);
  return points.filter((point, index) => point.timeMs !== points[index - 1]?.timeMs);
}

export function createSyncedFlightRepository(
  createRepository: CreateRecordRepository,
  createId: () => string
): FlightRepository {
  const records = createRepository<Flight>({
    type: 'flights',
    schema: flightSchema,
    getSortKey: (flight) => flight.takeoffAtMs,
    getFileIds: (flight) => flight.segmentIds,
    merge: mergeFlightVersions,
  });

  function saveTrack(
    id: string,
    details: FlightDetails,
    points: readonly TrackPoint[],
    kept: Pick<Flight, 'segmentIds' | 'retiredSegmentIds' | 'trackEndsAtMs'>
  ) {
    const newPoints = points.filter(({ timeMs }) => timeMs > (kept.trackEndsAtMs ?? -Infinity));
    const flownPoints = points.filter(
      ({ timeMs }) => timeMs >= details.takeoffAtMs && timeMs <= details.landingAtMs
    );
    const encodedSegments = splitIntoSegments(newPoints).map((part) => encodeTrackSegment(part));
    return Result.combine(encodedSegments).andThen((segments) => {
      const files = segments.map((bytes) => ({ id: createId(), bytes }));
      const flight: Flight = {
        ...DEFAULT_LOGBOOK_FIELDS,
        ...details,
        ...summarizeTrack(flownPoints),
        pointCount: points.length,
        segmentIds: [...kept.segmentIds, ...files.map((file) => file.id)],
        retiredSegmentIds: kept.retiredSegmentIds,
        trackEndsAtMs: newPoints.at(-1)?.timeMs ?? kept.trackEndsAtMs,
      };
      return records.save(id, flight, files);
    });
  }

  const noTrack = { segmentIds: [], retiredSegmentIds: [], trackEndsAtMs: null };

  return {
    ...records,

    saveWithTrack: (id, details, points) =>
      records.get(id).andThen((stored) => {
        const { segmentIds, retiredSegmentIds } = stored?.body ?? noTrack;
        const kept = { ...noTrack, retiredSegmentIds: [...retiredSegmentIds, ...segmentIds] };
        return saveTrack(id, details, points, kept);
      }),

    extendTrack: (id, details, points) =>
      records.get(id).andThen((stored) => saveTrack(id, details, points, stored?.body ?? noTrack)),

    loadTrack: (id) =>
      records.get(id).asyncAndThen((stored) => {
        if (!stored) return errAsync(createAppError('notFound', `No flight "${id}"`));
        const segments = stored.body.segmentIds.map((segmentId) =>
          records.readFile(segmentId).andThen((bytes) => decodeTrackSegment(bytes))
        );
        return ResultAsync.combine(segments).map(joinSegments);
      }),
  };
}
