import type { LoggedFix } from '@/features/recording/domain/computer/detect-flights';

const HEADER = 'epoch_s,lat,lon,gps_altitude_m,pressure_altitude_m';

function parseRow(row: string, lineNumber: number): LoggedFix {
  const cells = row.split(',').map((cell) => (cell.trim() === '' ? null : Number(cell)));
  const [timeS = null, lat = null, lon = null, altitudeMslM = null, pressureAltitudeM] = cells;
  const hasInvalidCell = cells.some((cell) => cell !== null && !Number.isFinite(cell));
  if (timeS === null || lat === null || lon === null || hasInvalidCell) {
    throw new Error(`line ${lineNumber}: expected numbers for ${HEADER}, received "${row}"`);
  }
  return {
    timeMs: Math.round(timeS * 1000),
    lat,
    lon,
    altitudeMslM,
    pressureAltitudeM,
    accuracyM: null,
    speedMps: null,
    courseDeg: null,
  };
}

/** Parses a flight log with one fix per row. Both altitudes may be empty. */
export function parseFlightCsv(text: string): LoggedFix[] {
  const [header = '', ...rows] = text.trim().split(/\r\n|\r|\n/);
  if (header.trim() !== HEADER) {
    throw new Error(`line 1: expected the header "${HEADER}", received "${header.slice(0, 80)}"`);
  }
  return rows.flatMap((row, index) => (row.trim() === '' ? [] : [parseRow(row, index + 2)]));
}
