import { readFileSync } from 'node:fs';
import path from 'node:path';

import { computeDeclinationDeg } from './declination';

function convertDecimalYearToMs(decimalYear: number): number {
  const year = Math.floor(decimalYear);
  const yearLengthMs = Date.UTC(year + 1) - Date.UTC(year);
  return Date.UTC(year) + (decimalYear - year) * yearLengthMs;
}

it('stays within 0.1 degrees of the WMM2025 test values', () => {
  const filePath = path.join(process.env.RECORDED_DATA_DIRECTORY!, 'wmm/WMM2025_TEST_VALUES.txt');
  const rows = readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => /^\s*\d/.test(line))
    .map((line) => line.trim().split(/\s+/).map(Number));

  const errorsDeg = rows.map(([year, altitudeKm, lat, lon, expectedDeg]) => {
    const timeMs = convertDecimalYearToMs(year!);
    const actualDeg = computeDeclinationDeg({ lat: lat!, lon: lon! }, timeMs, altitudeKm! * 1000);
    return Math.abs(actualDeg - expectedDeg!);
  });

  expect(errorsDeg).toHaveLength(100);
  expect(Math.max(...errorsDeg)).toBeLessThan(0.1);
});
