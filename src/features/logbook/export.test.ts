import { listFlights, loadTrack } from '@dev/fakes/api/synced-devices';
import { disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createTestPoints } from '@dev/fakes/api/test-flight';
import {
  createOfflineApp,
  exportFlight,
  getLastSharedFile,
  importDocuments,
  saveEntry,
  saveTrack,
} from '@dev/fakes/api/test-logbook';
import type { FakeDocument } from '@dev/fakes/fake-documents';
import { Workbook } from 'exceljs';

import { HOUR_MS } from '@/core/units/time-format';
import type { TrackPoint } from '@/features/flight/domain/track-point';

const POINTS = createTestPoints(300);

let app: TestApp;

beforeEach(async () => {
  app = await createOfflineApp();
});
afterEach(disposeTestApps);

const decodeFile = ({ bytes }: FakeDocument) => new TextDecoder().decode(bytes);
const openWorkbook = ({ bytes }: FakeDocument) => new Workbook().xlsx.load(bytes.slice().buffer);
const listPositions = (points: readonly TrackPoint[]) =>
  points.map(({ timeMs, lat, lon, altitudeMslM }) => [timeMs, lat, lon, altitudeMslM]);

describe.each(['gpx', 'kml'] as const)('%s', (format) => {
  test('times are UTC', async () => {
    const offsetMs = Date.parse('2026-06-20T06:30+02:00') - POINTS[0]!.timeMs;
    saveTrack(
      app,
      POINTS.map((point) => ({ ...point, timeMs: point.timeMs + offsetMs }))
    );

    expect(decodeFile(await exportFlight(app, format))).toContain('>2026-06-20T04:30:00Z<');
  });

  test('the name stays text', async () => {
    saveTrack(app, POINTS, { launchSite: 'A & B' });

    expect(decodeFile(await exportFlight(app, format))).toContain('<name>A &amp; B</name>');
  });

  test.each<[string, (point: TrackPoint) => TrackPoint]>([
    ['a plain track', (point) => point],
    ['fractional seconds', (point) => ({ ...point, timeMs: point.timeMs + 437 })],
    ['no altitudes', (point) => ({ ...point, altitudeMslM: null, altitudeAglM: null })],
    ['south and west', (point) => ({ ...point, lat: -point.lat, lon: -point.lon })],
  ])('export then import gives the same points: %s', async (_name, changePoint) => {
    saveTrack(app, POINTS.map(changePoint));
    const other = await createOfflineApp();

    await importDocuments(other, await exportFlight(app, format));

    const importedPoints = await loadTrack(other, listFlights(other)[0]?.id);
    expect(listPositions(importedPoints)).toEqual(listPositions(await loadTrack(app)));
  });
});

test('points after the landing are left out', async () => {
  saveTrack(app, POINTS, { landingAtMs: POINTS[99]!.timeMs });

  expect(decodeFile(await exportFlight(app, 'gpx')).match(/<trkpt/g)).toHaveLength(100);
});

describe('xlsx', () => {
  test('a note that looks like a formula is a text cell', async () => {
    saveTrack(app, POINTS, { notes: '=1+1' });

    const workbook = await openWorkbook(await exportFlight(app, 'xlsx'));

    expect(workbook.getWorksheet('Flight')?.getCell('M2').value).toBe('=1+1');
  });

  test('a control character in a note does not damage the file', async () => {
    saveTrack(app, POINTS, { notes: 'A\u0001 & <B>' });

    const workbook = await openWorkbook(await exportFlight(app, 'xlsx'));

    expect(workbook.getWorksheet('Flight')?.getCell('M2').value).toBe('A & <B>');
  });

  test('the track sheet has a header and one row per point, in UTC', async () => {
    saveTrack(app, POINTS);

    const sheet = (await openWorkbook(await exportFlight(app, 'xlsx'))).getWorksheet('Track')!;

    expect([sheet.rowCount, sheet.getCell('A2').value, sheet.getCell('B2').value]).toEqual([
      301,
      new Date('2026-06-20T04:00:00Z'),
      47.2,
    ]);
  });

  test('the logbook totals the opening balance and the flights, without ground movement', async () => {
    saveEntry(app, '2026-06-01T06:00');
    saveEntry(app, '2026-06-02T06:00', { isPossibleGroundMovement: true });
    const balance = { flightCount: 350, durationMs: 400 * HOUR_MS, landingCount: 360 };

    await app.account.logbook.exporter.shareLogbook(balance);

    const sheet = (await openWorkbook(getLastSharedFile(app))).getWorksheet('Logbook')!;
    expect(sheet.getColumn('D').values.slice(1)).toEqual(['Flights', 350, 1, 351]);
  });
});
