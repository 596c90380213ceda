import { err, ok, type Result } from 'neverthrow';

import type { LatLon } from '@/core/geo/coordinates';

import { createPolygon, isClosedLine } from '../../domain/import/create-polygon';
import type { PlaceFile, PlaceFileFailure, PlaceLabel } from '../../domain/import/place-file';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export type PlaceResult<Value> = Result<Value, PlaceFileFailure>;

export const NO_PLACES: PlaceFile = { areas: [], points: [], openLineCount: 0 };

/** Returns NaN unless `text` is a decimal number with a point. */
export function parseDecimal(text = ''): number {
  return DECIMAL_PATTERN.test(text.trim()) ? Number(text) : NaN;
}

/** Rounds to about 0.1 m, which keeps a synced outline small. `source` is quoted in the failure. */
export function createPosition(
  lat: number,
  lon: number,
  source: { readonly lineNumber: number; readonly value: string }
): PlaceResult<LatLon> {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))
    return err({ cause: 'invalidPosition', ...source });
  return ok({ lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) });
}

/** Descriptions are often HTML; the app shows plain text. */
export function createLabel(name: string, description: string): PlaceLabel {
  const note = description.replace(/<\/?[a-z][^<>]*>|&nbsp;/gi, ' ').replaceAll('&amp;', '&');
  const collapseSpaces = (text: string) => text.replace(/\s+/g, ' ').trim();
  return { name: collapseSpaces(name), note: collapseSpaces(note) };
}

export function convertRing(label: PlaceLabel, ring: readonly LatLon[]): PlaceFile {
  const shape = createPolygon(ring);
  return shape
    ? { ...NO_PLACES, areas: [{ ...label, shape }] }
    : { ...NO_PLACES, openLineCount: 1 };
}

export function convertLine(label: PlaceLabel, points: readonly LatLon[]): PlaceFile {
  return isClosedLine(points) ? convertRing(label, points) : { ...NO_PLACES, openLineCount: 1 };
}
