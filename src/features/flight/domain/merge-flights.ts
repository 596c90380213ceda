import { type Flight, flightTimesSchema, trackFieldsSchema } from './flight';

const unite = (first: readonly string[], second: readonly string[]) => [
  ...new Set([...first, ...second]),
];

/**
 * Resolves a conflict between two versions of one flight. The newer version wins, except that a
 * segment leaves the track only by being retired. If the older version changed the track, its
 * times and summary come along.
 */
export function mergeFlightVersions(winner: Flight, loser: Flight): Flight {
  const retiredSegmentIds = unite(winner.retiredSegmentIds, loser.retiredSegmentIds);
  const segmentIds = unite(winner.segmentIds, loser.segmentIds).filter(
    (id) => !retiredSegmentIds.includes(id)
  );
  if (segmentIds.join() === winner.segmentIds.join()) return winner;
  return {
    ...winner,
    ...flightTimesSchema.parse(loser),
    ...trackFieldsSchema.parse(loser),
    gasUsedKg: loser.gasUsedKg ?? winner.gasUsedKg,
    segmentIds,
    retiredSegmentIds,
  };
}
