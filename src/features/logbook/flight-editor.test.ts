import { getFlight, listFlights, loadTrack } from '@dev/fakes/api/synced-devices';
import { disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createTestPoints } from '@dev/fakes/api/test-flight';
import { createOfflineApp, saveTrack } from '@dev/fakes/api/test-logbook';

import { HOUR_MS } from '@/core/units/time-format';

import type { FlightEditor } from './domain/flight-editor';

const POINTS = createTestPoints(601);
const getTimeMs = (elapsedS: number) => POINTS[elapsedS]!.timeMs;

let app: TestApp;
let editor: FlightEditor;

beforeEach(async () => {
  app = await createOfflineApp();
  editor = app.account.logbook.editor;
});
afterEach(disposeTestApps);

describe('correcting the times', () => {
  const span = { takeoffAtMs: getTimeMs(100), landingAtMs: getTimeMs(200) };

  test('summarizes only the new span', async () => {
    await editor.correctTimes(saveTrack(app, POINTS), span);

    expect(getFlight(app)?.body).toMatchObject({ ...span, maxAltitudeMslM: 500 });
  });

  test('keeps every point', async () => {
    await editor.correctTimes(saveTrack(app, POINTS), span);

    expect(await loadTrack(app)).toHaveLength(601);
  });

  test('refuses a landing before the takeoff', async () => {
    const result = await editor.correctTimes(saveTrack(app, POINTS), {
      ...span,
      landingAtMs: getTimeMs(50),
    });

    expect(result._unsafeUnwrapErr().kind).toBe('invalidInput');
  });
});

describe('splitting', () => {
  test('during an intermediate landing leaves the time on the ground out', async () => {
    const points = POINTS.map((point, index) =>
      index > 200 && index <= 300 ? { ...point, speedMps: 0 } : point
    );

    await editor.split(saveTrack(app, points, { landingCount: 2 }), getTimeMs(250));

    expect(listFlights(app)).toMatchObject([
      { takeoffAtMs: getTimeMs(0), landingAtMs: getTimeMs(200), landingCount: 1 },
      { takeoffAtMs: getTimeMs(300), landingAtMs: getTimeMs(600), landingCount: 1 },
    ]);
  });

  test('shares the gas used by time', async () => {
    await editor.split(saveTrack(app, POINTS, { gasUsedKg: 40 }), getTimeMs(150));

    expect(listFlights(app)).toMatchObject([{ gasUsedKg: 10 }, { gasUsedKg: 30 }]);
  });

  test('and merging again restores the track', async () => {
    const flight = saveTrack(app, POINTS);
    const expectedPoints = await loadTrack(app);
    await editor.split(flight, getTimeMs(250));
    const firstPart = getFlight(app)!;

    await editor.merge(firstPart, editor.findMergeCandidates(firstPart)._unsafeUnwrap()[0]!);

    expect(await loadTrack(app)).toEqual(expectedPoints);
  });

  test('on a full disk leaves the flight whole', async () => {
    const flight = saveTrack(app, POINTS);
    app.platform.isDiskFull.set(true);

    await editor.split(flight, getTimeMs(250));

    expect(listFlights(app)).toMatchObject([{ pointCount: 601 }]);
  });
});

describe('merging', () => {
  test('leaves one flight with both notes and landings', async () => {
    const earlier = saveTrack(app, POINTS.slice(0, 200), { notes: 'First' }, 'earlier');
    const later = saveTrack(app, POINTS.slice(300), { notes: 'Second' }, 'later');

    await editor.merge(later, earlier);

    expect(listFlights(app)).toMatchObject([
      { takeoffAtMs: getTimeMs(0), notes: 'First\n\nSecond', landingCount: 2, pointCount: 501 },
    ]);
  });

  test('is not offered for flights three hours apart', () => {
    const laterPoints = POINTS.map((point) => ({ ...point, timeMs: point.timeMs + 3 * HOUR_MS }));
    saveTrack(app, laterPoints, {}, 'later');

    expect(editor.findMergeCandidates(saveTrack(app, POINTS))._unsafeUnwrap()).toEqual([]);
  });
});
