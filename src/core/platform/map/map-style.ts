import type { MapLine, MapPolygon } from './map-scene';

export const MAP_BACKGROUND_COLOR = '#E9E7E1';
/** Covers the tiles of a dimmed scene, lightly enough to leave roads and fields legible. */
export const DIMMING_COLOR = 'rgba(0, 22, 56, 0.52)';
/** What an outline adds to the width of its line, both sides together. */
export const OUTLINE_EXTRA_WIDTH = 3;
/** The lengths of a dash and a gap, in multiples of the line's width. */
export const DASH_PATTERN = [3, 2] as const;

export function createBoundaryLine({ id, ring, stroke }: MapPolygon): MapLine {
  return { id, points: [...ring, ...ring.slice(0, 1)], stroke };
}
