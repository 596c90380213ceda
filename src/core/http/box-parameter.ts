import type { BoundingBox } from '@/core/geo/coordinates';

/** Formats `box` as the API's `bbox` parameter, to about 10 m. */
export function formatBoxParameter({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].map((deg) => Number(deg.toFixed(4))).join(',');
}
