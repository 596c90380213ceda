import { listFlights } from '@dev/fakes/api/synced-devices';
import { disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createOfflineApp, importDocuments, saveTrack } from '@dev/fakes/api/test-logbook';
import { createSampleTrack } from '@dev/samples/sample-flights';
import { errAsync } from 'neverthrow';

import { createAppError } from '@/core/errors/app-error';
import { DAY_MS, MINUTE_MS } from '@/core/units/time-format';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import { writeGpx } from './data/formats/gpx';
import { MAX_FILE_SIZE_BYTES } from './domain/import/track-file';

const TAKEOFF_AT_MS = Date.UTC(2026, 5, 20, 4);
const createTrack = (takeoffAtMs: number) =>
  createSampleTrack({ takeoffAtMs, durationMs: 30 * MINUTE_MS, intervalS: 5 });
const POINTS = createTrack(TAKEOFF_AT_MS);

/** Holds the last position for `durationMin`. */
const appendRest = (points: readonly TrackPoint[], durationMin: number) => [
  ...points,
  ...Array.from({ length: durationMin * 12 }, (_, index) => ({
    ...points.at(-1)!,
    timeMs: points.at(-1)!.timeMs + (index + 1) * 5000,
  })),
];

/** A GPX file as another app writes it. */
function createDocument(points: readonly TrackPoint[]) {
  const text = writeGpx({ name: '', description: '', points }).replace('Crownline', 'Other');
  return { name: 'track.gpx', bytes: new TextEncoder().encode(text) };
}

let app: TestApp;

beforeEach(async () => {
  app = await createOfflineApp();
});
afterEach(disposeTestApps);

test('the landing is found in a log that runs on', async () => {
  await importDocuments(app, createDocument(appendRest(POINTS, 15)));

  const errorMs = Math.abs(listFlights(app)[0]!.landingAtMs - POINTS.at(-1)!.timeMs);
  expect(errorMs).toBeLessThanOrEqual(20_000);
});

test('a log of two days gives two flights', async () => {
  const points = [...appendRest(POINTS, 15), ...createTrack(TAKEOFF_AT_MS + DAY_MS)];

  await importDocuments(app, createDocument(points));

  expect(listFlights(app)).toHaveLength(2);
});

test("another device's track of a logged flight is a duplicate", async () => {
  saveTrack(app, createTrack(TAKEOFF_AT_MS + MINUTE_MS));

  const [outcome] = await importDocuments(app, createDocument(POINTS));

  expect(outcome?.result._unsafeUnwrap()).toMatchObject([{ id: 'flight', isDuplicate: true }]);
});

test('ground movement at the same time does not make a flight a duplicate', async () => {
  saveTrack(app, POINTS, { isPossibleGroundMovement: true });

  await importDocuments(app, createDocument(POINTS));

  expect(listFlights(app)).toHaveLength(2);
});

test('a file that cannot be read does not stop the others', async () => {
  const outcomes = await importDocuments(
    app,
    { name: 'empty.gpx', bytes: new Uint8Array() },
    createDocument(POINTS)
  );

  expect(outcomes.map(({ result }) => result.isOk())).toEqual([false, true]);
});

test('a track that never moves holds no flight', async () => {
  const [outcome] = await importDocuments(app, createDocument(appendRest(POINTS.slice(0, 1), 5)));

  expect(outcome?.result._unsafeUnwrapErr()).toEqual({ cause: 'noFlight' });
});

test('an oversized file is refused without being read', async () => {
  const readBytes = jest.fn(() => errAsync(createAppError('storage', 'unexpected read')));
  const { importStore } = app.account.logbook;

  await importStore
    .getState()
    .importDocuments([{ name: 'big.gpx', sizeBytes: MAX_FILE_SIZE_BYTES + 1, readBytes }]);

  expect(importStore.getState().state).toMatchObject({
    outcomes: [{ result: { error: { cause: 'tooLarge' } } }],
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a full disk is reported as the cause', async () => {
  app.platform.isDiskFull.set(true);

  const [outcome] = await importDocuments(app, createDocument(POINTS));

  expect(outcome?.result._unsafeUnwrapErr().cause).toBe('storage');
});

test('stopping keeps the files that were finished', async () => {
  const { importStore } = app.account.logbook;
  app.account.flight.repository.subscribe(importStore.getState().cancel);

  await importDocuments(
    app,
    createDocument(POINTS),
    createDocument(createTrack(TAKEOFF_AT_MS + DAY_MS))
  );

  expect(listFlights(app)).toHaveLength(1);
});
