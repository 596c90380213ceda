import { simplifyPolyline } from '@/core/geo/simplify-polyline';
import type { TrackPoint } from '@/features/flight/domain/track-point';

const MAX_TAIL_LENGTH = 60;
const SIMPLIFICATION_TOLERANCE_M = 2;

/** A simplified part of the track. It never changes, so what is drawn from it can be cached. */
export interface TrackChunk {
  readonly id: string;
  /** The number of tails that it covers: a power of two. */
  readonly tailCount: number;
  readonly points: readonly TrackPoint[];
}

/** The track for the map. Each part starts with the last point of the part before it. */
export interface LiveTrack {
  /** Oldest first: at most 10 for a ten-hour flight. */
  readonly chunks: readonly TrackChunk[];
  /** The latest points, unsimplified. */
  readonly tail: readonly TrackPoint[];
}

export const EMPTY_LIVE_TRACK: LiveTrack = { chunks: [], tail: [] };

function createChunk(points: readonly TrackPoint[], tailCount: number): TrackChunk {
  return { id: `${points[0]?.timeMs}-${tailCount}`, tailCount, points };
}

/** Joins chunks of equal size, like the carry of a binary counter. */
function appendChunk(chunks: readonly TrackChunk[], chunk: TrackChunk): readonly TrackChunk[] {
  const last = chunks.at(-1);
  if (last?.tailCount !== chunk.tailCount) return [...chunks, chunk];
  const joined = createChunk(last.points.concat(chunk.points.slice(1)), 2 * chunk.tailCount);
  return appendChunk(chunks.slice(0, -1), joined);
}

export function appendToLiveTrack({ chunks, tail }: LiveTrack, point: TrackPoint): LiveTrack {
  const points = [...tail, point];
  if (points.length <= MAX_TAIL_LENGTH) return { chunks, tail: points };
  const chunk = createChunk(simplifyPolyline(points, SIMPLIFICATION_TOLERANCE_M), 1);
  return { chunks: appendChunk(chunks, chunk), tail: [point] };
}
