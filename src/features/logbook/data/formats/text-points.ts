import { parseISO } from 'date-fns/parseISO';
import { err, ok, type Result } from 'neverthrow';

import { forEachInSlices } from '@/core/collections/for-each-in-slices';

import type { FileFix, ImportFailure } from '../../domain/import/track-file';

/** Receivers without a date write 1970 or 1901, before GPS existed. */
const EARLIEST_TIME_MS = Date.UTC(1980, 0, 1);
const MAX_ALTITUDE_M = 50_000;
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?(Z|[+-][\d:]+)?$/;

/** A point as GPX and KML spell it. A missing value is an empty string. */
export interface TextPoint {
  readonly lineNumber: number;
  readonly time: string;
  readonly lat: string;
  readonly lon: string;
  readonly altitude: string;
}

export const UNREPORTED_FIX_VALUES = { accuracyM: null, speedMps: null, courseDeg: null } as const;

/** A time without an offset is UTC, as GPX defines it. Returns NaN for any other notation. */
function parseTimeMs(text: string): number {
  const match = DATE_TIME_PATTERN.exec(text);
  return match ? parseISO(match[1] ? text : `${text}Z`).getTime() : NaN;
}

/** Returns NaN for empty text, and for a magnitude over `limit`. */
function parseDecimal(text: string, limit: number): number {
  const value = text.trim() === '' ? NaN : Number(text.replace(',', '.'));
  return Math.abs(value) <= limit ? value : NaN;
}

function parsePoint(point: TextPoint): Result<FileFix, ImportFailure> {
  const values = {
    time: parseTimeMs(point.time),
    lat: parseDecimal(point.lat, 90),
    lon: parseDecimal(point.lon, 180),
  };
  const invalidName = (['time', 'lat', 'lon'] as const).find((name) => Number.isNaN(values[name]));
  if (invalidName) {
    return err({ cause: 'invalidValue', lineNumber: point.lineNumber, value: point[invalidName] });
  }
  // Devices write NaN or 1e25 for an unknown altitude.
  const altitudeM = parseDecimal(point.altitude, MAX_ALTITUDE_M);
  return ok({
    ...UNREPORTED_FIX_VALUES,
    timeMs: values.time,
    lat: values.lat,
    lon: values.lon,
    altitudeMslM: Number.isNaN(altitudeM) ? null : altitudeM,
    pressureAltitudeM: null,
  });
}

/** Skips points without a time, such as a planned route stored beside the recorded track. */
export async function parseTextPoints(
  points: readonly TextPoint[]
): Promise<Result<FileFix[], ImportFailure>> {
  if (points.length === 0) return err({ cause: 'noTrack' });
  const fixes: FileFix[] = [];
  const failures: ImportFailure[] = [];
  await forEachInSlices(
    points.filter(({ time }) => time !== ''),
    (point) =>
      parsePoint(point).match(
        (fix) => fix.timeMs >= EARLIEST_TIME_MS && fixes.push(fix),
        (failure) => failures.push(failure)
      )
  );
  if (failures[0]) return err(failures[0]);
  return fixes.length > 0 ? ok(fixes) : err({ cause: 'noTimes' });
}

/** "2026-06-20T04:30:00Z", with milliseconds only where the time has any. */
export function formatUtcTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('.000Z', 'Z');
}
