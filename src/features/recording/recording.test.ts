import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import { listFlights, loadTrack, saveNotes, syncApps } from '@dev/fakes/api/synced-devices';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  type TestApp,
} from '@dev/fakes/api/test-app';
import { createTestBalloon, HOP, type Leg, type TestBalloon } from '@dev/fakes/api/test-flight';

import { HOUR_MS, MINUTE_MS } from '@/core/units/time-format';

const CLIMB: Leg = { durationS: 120, speedMps: 3, climbRateMps: 1 };

let api: FakeApi;
let app: TestApp;
let balloon: TestBalloon;

const getRecording = () => app.account.recording.store.getState();
const getQnh = () => app.account.qnh.store.getState();
const fly = (...legs: readonly Leg[]) => balloon.fly(app, ...legs);
const loadFirstTrack = () => loadTrack(app, listFlights(app)[0]?.id);

beforeEach(async () => {
  api = createFakeApi();
  app = await createTestApp(api);
  balloon = createTestBalloon();
  await getRecording().start({ balloonId: 'balloon' });
});
afterEach(disposeTestApps);

test('a landing saves the flight with its balloon', async () => {
  await fly(...HOP);

  expect(getRecording().state.phase).toBe('landed');
  expect(listFlights(app)).toMatchObject([
    { balloonId: 'balloon', landingCount: 1, isPossibleGroundMovement: false },
  ]);
});

test('stopping in the air saves every point', async () => {
  await fly(CLIMB);

  getRecording().stop();

  expect(await loadFirstTrack()).toHaveLength(120);
});

test('lifting off again continues the flight and counts a landing', async () => {
  await fly(...HOP, ...HOP);

  expect(listFlights(app)).toMatchObject([{ landingCount: 2, segmentIds: { length: 2 } }]);
});

test('notes edited elsewhere during a continuation are kept at the landing', async () => {
  await fly(...HOP, CLIMB);
  api.clock.setNowMs(app.platform.clock.nowMs());
  await syncApps(app);
  const tablet = await createTestApp(api);
  saveNotes(tablet, 'remote', listFlights(tablet)[0]?.id);
  await syncApps(tablet, app);
  expect(listFlights(app)).toMatchObject([{ notes: '' }]);

  await fly(...HOP.slice(1));

  expect(listFlights(app)).toMatchObject([{ notes: 'remote', landingCount: 2 }]);
});

test('a flight from 23:30Z to 00:45Z is one flight of 75 minutes', async () => {
  const takeoffAtMs = Date.UTC(2026, 5, 21, 23, 30);
  app.platform.clock.setNowMs(takeoffAtMs - 1000);
  await fly(CLIMB, { durationS: 73 * 60 + 1, speedMps: 3 });

  getRecording().stop();

  const landingAtMs = Date.UTC(2026, 5, 22, 0, 45);
  expect(listFlights(app)).toMatchObject([{ takeoffAtMs, landingAtMs }]);
});

test('an expired session does not stop the flight', async () => {
  await fly(CLIMB);
  api.revokeTokens();
  await syncApps(app);

  await fly(...HOP.slice(1));

  expect(app.sessionStore.getState().state.status).toBe('expired');
  expect(listFlights(app)).toHaveLength(1);
});

test('signing out saves the flight for its account', async () => {
  await fly(CLIMB);

  app.sessionStore.getState().signOut();
  await app.signIn();

  expect(await loadFirstTrack()).toHaveLength(120);
});

describe('when the process ends after 600 points', () => {
  beforeEach(() => fly(CLIMB, { durationS: 480, speedMps: 3 }));

  test('the same flight resumes with all 600', async () => {
    const { state } = getRecording();

    app = await app.relaunch({ downtimeMs: MINUTE_MS });

    expect(getRecording().state).toEqual({ ...state, phase: 'airborne' });
    getRecording().stop();
    expect(await loadFirstTrack()).toHaveLength(600);
  });

  test('fixes are recorded offline, in the background, with no screen mounted', async () => {
    app = await app.relaunch({ isOnline: false });
    app.platform.appState.setForeground(false);

    await fly({ durationS: 10, speedMps: 3 });

    getRecording().stop();
    expect(await loadFirstTrack()).toHaveLength(610);
  });

  test('a launch on the next day saves the flight up to its last point', async () => {
    const landingAtMs = app.platform.clock.nowMs();

    app = await app.relaunch({ downtimeMs: 24 * HOUR_MS });

    expect(getRecording().state.phase).toBe('idle');
    expect(listFlights(app)).toMatchObject([{ pointCount: 600, landingAtMs }]);
  });

  test('the flight is saved from its points if the checkpoint is unreadable', async () => {
    const database = app.platform.database.open(`account-${app.account.userId}.db`);
    database.run(`UPDATE stored_values SET value = '{' WHERE key = 'recording.checkpoint'`);

    app = await app.relaunch();

    expect(await loadFirstTrack()).toHaveLength(600);
  });
});

describe('when the disk fills up in flight', () => {
  const listWarningKinds = () => getRecording().warnings.map(({ kind }) => kind);

  beforeEach(async () => {
    await fly(CLIMB);
    app.platform.isDiskFull.set(true);
    await fly({ durationS: 60, speedMps: 3 });
  });

  test('the storage warning shows until a write succeeds', async () => {
    expect(listWarningKinds()).toEqual(['storageFailure']);

    app.platform.isDiskFull.set(false);
    await fly({ durationS: 6, speedMps: 3 });

    expect(listWarningKinds()).toEqual([]);
  });

  test('a stopped flight is saved whole once there is space', async () => {
    getRecording().stop();
    app.platform.isDiskFull.set(false);

    app.platform.clock.advance(5000);
    app.account.recording.recorder.process({ type: 'tick', timeMs: app.platform.clock.nowMs() });

    expect(await loadFirstTrack()).toHaveLength(180);
  });
});

describe('device services', () => {
  const getServices = () => ({
    isBackground: app.platform.location.isRunning('background'),
    isForeground: app.platform.location.isRunning('foreground'),
    isAwake: app.platform.outputs.keepAwakeTags.length > 0,
  });

  test('recording runs background updates and keeps the screen on', () => {
    expect(getServices()).toEqual({ isBackground: true, isForeground: false, isAwake: true });
  });

  test('stopping leaves the foreground updates that the map requested', async () => {
    app.account.recording.locationStore.getState().watchPosition('map', 'foreground');

    getRecording().stop();
    await flushPromises();

    expect(getServices()).toEqual({ isBackground: false, isForeground: true, isAwake: false });
  });

  test('a denied location permission blocks recording', async () => {
    getRecording().stop();
    app.platform.location.permission.set('denied');

    const result = await getRecording().start({ balloonId: null });

    expect(result._unsafeUnwrapErr().kind).toBe('permissionDenied');
    expect(getRecording().state.phase).toBe('idle');
  });
});

describe('a QNH entered by the pilot', () => {
  beforeEach(() => void getQnh().setManualQnh(1020));

  test('survives an intermediate landing and an offline restart', async () => {
    await fly(...HOP);

    app = await app.relaunch({ isOnline: false });

    expect(getQnh().qnh).toMatchObject({ source: 'manual', hpa: 1020 });
  });

  test('survives a restart more than three hours into the flight', async () => {
    await fly(CLIMB);
    app.platform.clock.advance(4 * HOUR_MS);
    await fly({ durationS: 5, speedMps: 3 });

    app = await app.relaunch();

    expect(getQnh().qnh).toMatchObject({ source: 'manual', hpa: 1020 });
  });

  test('lapses when the recorder stops', async () => {
    await fly(CLIMB);

    getRecording().stop();

    expect(getQnh().qnh.source).toBe('fallback');
  });

  test('is refused outside the possible range', () => {
    expect(getQnh().setManualQnh(102)._unsafeUnwrapErr().kind).toBe('invalidInput');
  });
});
