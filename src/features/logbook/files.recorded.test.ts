import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listFlights, loadTrack } from '@dev/fakes/api/synced-devices';
import { disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import {
  createOfflineApp,
  exportFlight,
  importDocuments,
  saveTrack,
} from '@dev/fakes/api/test-logbook';
import { parseFlightCsv } from '@dev/replay/parse-flight-csv';
import { Workbook } from 'exceljs';

import type { TrackPoint } from '@/features/flight/domain/track-point';
import { detectFlights } from '@/features/recording/domain/computer/detect-flights';

const MAX_TIME_ERROR_MS = 20_000;

const resolveDataPath = (name: string) => path.join(process.env.RECORDED_DATA_DIRECTORY!, name);
const readDocument = (name: string) => ({ name, bytes: readFileSync(resolveDataPath(name)) });
const detectCsvFlights = (name: string) =>
  detectFlights(parseFlightCsv(readFileSync(resolveDataPath(name), 'utf8')));

function convertWithGpsbabel(input: Uint8Array, inputFormat: string, outputFormat: string): Buffer {
  const args = ['-t', '-i', inputFormat, '-f', '-', '-o', outputFormat, '-F', '-'];
  return execFileSync('gpsbabel', args, { input, maxBuffer: 2 ** 26 });
}

function readWithGpsbabel(bytes: Uint8Array, format: string) {
  const [header = [], ...rows] = convertWithGpsbabel(bytes, format, 'unicsv,utc=0')
    .toString()
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((row) => {
    const getCell = (name: string) => row[header.indexOf(name)] ?? '';
    return {
      timeMs: Date.parse(`${getCell('Date').replaceAll('/', '-')}T${getCell('Time')}Z`),
      lat: Number(getCell('Latitude')),
      lon: Number(getCell('Longitude')),
      altitudeMslM: Number(getCell('Altitude')),
    };
  });
}

const listPositions = (points: readonly TrackPoint[]) =>
  points.map(({ timeMs, lat, lon, altitudeMslM }) => ({ timeMs, lat, lon, altitudeMslM }));

let app: TestApp;

beforeEach(async () => {
  app = await createOfflineApp();
});
afterEach(disposeTestApps);

describe('exporting a recorded flight', () => {
  let points: TrackPoint[];

  beforeEach(async () => {
    const [flight] = detectCsvFlights('flights/flight_06.csv');
    saveTrack(app, flight!.points, { launchSite: 'A & B', notes: '<b>Überlingen</b> 🎈\u0007' });
    points = await loadTrack(app);
  });

  describe.each([
    ['gpx', 'gpx.xsd'],
    ['kml', 'kml22gx.xsd'],
  ] as const)('as %s', (format, schemaName) => {
    test('gpsbabel reads the same points and times', async () => {
      const { bytes } = await exportFlight(app, format);

      expect(readWithGpsbabel(bytes, format)).toEqual(listPositions(points));
    });

    test('the file validates against its schema', async () => {
      const { bytes } = await exportFlight(app, format);
      const args = [
        '--nonet',
        '--noout',
        '--schema',
        resolveDataPath(`schemas/${schemaName}`),
        '-',
      ];

      expect(() => execFileSync('xmllint', args, { input: bytes, stdio: 'pipe' })).not.toThrow();
    });

    test('importing it gives the same points', async () => {
      const other = await createOfflineApp();

      await importDocuments(other, await exportFlight(app, format));

      const importedPoints = await loadTrack(other, listFlights(other)[0]?.id);
      expect(listPositions(importedPoints)).toEqual(listPositions(points));
    });
  });

  test('ExcelJS reads the same latitudes from the XLSX', async () => {
    const { bytes } = await exportFlight(app, 'xlsx');

    const workbook = await new Workbook().xlsx.load(bytes.slice().buffer);

    const latitudes = workbook.getWorksheet('Track')?.getColumn('B').values.slice(2);
    expect(latitudes).toEqual(points.map(({ lat }) => lat));
  });
});

describe('importing', () => {
  function computeTimeErrorsMs(csvName: string): number[] {
    const imported = listFlights(app);
    const expected = detectCsvFlights(csvName);
    expect(imported).toHaveLength(expected.length);
    return expected.flatMap(({ takeoffAtMs, landingAtMs }, index) => [
      Math.abs(imported[index]!.takeoffAtMs - takeoffAtMs),
      Math.abs(imported[index]!.landingAtMs - landingAtMs),
    ]);
  }

  test.each(['flight_04.igc', 'flight_06.gpx', 'flight_18.gpx'])(
    '%s has the times of its CSV',
    async (name) => {
      await importDocuments(app, readDocument(`flights/${name}`));

      const errorsMs = computeTimeErrorsMs(`flights/${path.parse(name).name}.csv`);
      expect(Math.max(...errorsMs)).toBeLessThanOrEqual(MAX_TIME_ERROR_MS);
    }
  );

  test.each(['kml', 'kml,track=1', 'igc'])(
    'flight_18.gpx, converted by gpsbabel to %s, has the times of its CSV',
    async (format) => {
      const bytes = convertWithGpsbabel(readDocument('flights/flight_18.gpx').bytes, 'gpx', format);

      await importDocuments(app, { name: 'converted', bytes });

      const errorsMs = computeTimeErrorsMs('flights/flight_18.csv');
      expect(Math.max(...errorsMs)).toBeLessThanOrEqual(MAX_TIME_ERROR_MS);
    }
  );

  test.each([
    'gpx/gpsbabel_unicode_waypoints.gpx',
    'gpx/gpsvisualizer_bom_waypoint.gpx',
    'gpx/runkeeper_waypoint.gpx',
  ])('%s is refused for holding no track', async (name) => {
    const [outcome] = await importDocuments(app, readDocument(name));

    expect(outcome?.result._unsafeUnwrapErr()).toEqual({ cause: 'noTrack' });
  });

  test.each(['gpx/etrex_track.gpx', 'gpx/gpsbabel_waypoints_tracks.gpx', 'ground/drive_01.gpx'])(
    '%s is marked as possible ground movement',
    async (name) => {
      await importDocuments(app, readDocument(name));

      const marks = listFlights(app).map((flight) => flight.isPossibleGroundMovement);
      expect(new Set(marks)).toEqual(new Set([true]));
    }
  );

  test('a hike is refused for having no takeoff', async () => {
    const [outcome] = await importDocuments(app, readDocument('ground/hike_01.gpx'));

    expect(outcome?.result._unsafeUnwrapErr()).toEqual({ cause: 'noFlight' });
  });
});
