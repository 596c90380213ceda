import { err, ok, type Result } from 'neverthrow';

import { forEachInSlices } from '@/core/collections/for-each-in-slices';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/units/time-format';

import type { FileFix, ImportFailure } from '../../domain/import/track-file';
import { UNREPORTED_FIX_VALUES } from './text-points';

const DATE_PATTERN = /^ *H[FOP]DTE(?:DATE)?:? *(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])(\d\d)/m;
/** Time, latitude, longitude, validity, pressure altitude and GPS altitude. */
const FIX_PATTERN =
  /^B([0-2]\d[0-5]\d[0-6]\d)([0-8]\d{6}[NS])((?:0\d|1[0-7])\d{6}[EW])([AV])([-\d]\d{4})([-\d]\d{4})/;
const FIRST_GPS_YEAR = 80;

export const isIgc = (text: string) => /^ *(H[FOP]DTE|B\d{13}[NS])/m.test(text);

function parseDateMs(text: string): number | null {
  const [day, month, year] = DATE_PATTERN.exec(text)?.slice(1).map(Number) ?? [];
  if (day === undefined || month === undefined || year === undefined) return null;
  return Date.UTC(year + (year < FIRST_GPS_YEAR ? 2000 : 1900), month - 1, day);
}

/** Parses degrees, thousandths of minutes and a hemisphere, such as "4626091N". */
function parseCoordinate(text: string): number {
  const degrees = Number(text.slice(0, -6)) + Number(text.slice(-6, -1)) / 60_000;
  return /[SW]$/.test(text) ? -degrees : degrees;
}

/** Records hold only the time of day, so this returns the one nearest to `previousMs`. */
function parseTimeMs(text: string, previousMs: number): number {
  const timeOfDayMs =
    Number(text.slice(0, 2)) * HOUR_MS +
    Number(text.slice(2, 4)) * MINUTE_MS +
    Number(text.slice(4, 6)) * SECOND_MS;
  return timeOfDayMs + Math.round((previousMs - timeOfDayMs) / DAY_MS) * DAY_MS;
}

function createFix(record: RegExpExecArray, timeMs: number): FileFix {
  const [, , lat = '', lon = '', validity, pressureAltitude, gpsAltitude] = record;
  return {
    ...UNREPORTED_FIX_VALUES,
    timeMs,
    lat: parseCoordinate(lat),
    lon: parseCoordinate(lon),
    // "V" marks a two-dimensional fix.
    altitudeMslM: validity === 'A' ? Number(gpsAltitude) : null,
    pressureAltitudeM: Number(pressureAltitude),
  };
}

export async function readIgc(text: string): Promise<Result<FileFix[], ImportFailure>> {
  const dateMs = parseDateMs(text);
  if (dateMs === null) return err({ cause: 'noDate' });
  const lines = text.trimEnd().split(/\r\n|\r|\n/);
  const fixes: FileFix[] = [];
  const failures: ImportFailure[] = [];

  await forEachInSlices(lines, (untrimmedLine, index) => {
    const line = untrimmedLine.trim();
    if (!line.startsWith('B')) return;
    const record = FIX_PATTERN.exec(line);
    if (record) {
      const previousMs = fixes.at(-1)?.timeMs ?? dateMs + DAY_MS / 2 - 1;
      fixes.push(createFix(record, parseTimeMs(record[1] ?? '', previousMs)));
    } else if (index < lines.length - 1) {
      // Only the last line may be incomplete, as when the logger lost power.
      failures.push({ cause: 'invalidValue', lineNumber: index + 1, value: line });
    }
  });
  return failures[0] ? err(failures[0]) : ok(fixes);
}
