import { createFakeApi } from '@dev/fakes/api/fake-api';
import { listFlights } from '@dev/fakes/api/synced-devices';
import { createTestApp, disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createTestBalloon, type TestBalloon } from '@dev/fakes/api/test-flight';

let app: TestApp;
let balloon: TestBalloon;

const getRecording = () => app.account.recording.store.getState();

function advanceTime(durationMs: number): void {
  app.platform.clock.advance(durationMs);
  jest.advanceTimersByTime(durationMs);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  app = await createTestApp(createFakeApi());
  balloon = createTestBalloon();
  await getRecording().start({ balloonId: null });
  await balloon.fly(app, { durationS: 60, speedMps: 3, climbRateMps: 1 });
});
afterEach(() => {
  disposeTestApps();
  jest.useRealTimers();
});

test('30 s without any sensor event raises "GPS lost"', () => {
  advanceTime(30_000);

  expect(getRecording().warnings).toMatchObject([{ kind: 'gpsLost' }]);
});

test('an acknowledged warning is hidden', () => {
  advanceTime(30_000);

  getRecording().acknowledgeWarning('gpsLost');

  expect(getRecording().warnings).toEqual([]);
});

test('the barometer and the entered QNH give the altitude', async () => {
  app.account.qnh.store.getState().setManualQnh(1030);

  for (let index = 0; index < 10; index += 1) {
    app.platform.barometer.emitSample({ timeMs: app.platform.clock.nowMs(), pressureHpa: 900 });
    await balloon.fly(app, { durationS: 1, speedMps: 3 });
  }

  expect(getRecording().flightState?.altitudeMslM).toBeCloseTo(1123.7, 1);
});

test('a flight stopped on a full disk is saved later, with the sensors off', () => {
  app.platform.isDiskFull.set(true);
  getRecording().stop();
  app.platform.isDiskFull.set(false);

  advanceTime(5000);

  expect(listFlights(app)).toMatchObject([{ pointCount: 60 }]);
});

test.each(['lat', 'altitudeMslM', 'speedMps', 'courseDeg', 'accuracyM'])(
  'a fix whose %s is NaN does not prevent saving the flight',
  async (field) => {
    const { position, altitudeMslM } = getRecording().flightState!;
    app.platform.clock.advance(1000);
    const timeMs = app.platform.clock.nowMs();
    const fix = { ...position, timeMs, altitudeMslM, accuracyM: 5, speedMps: 3, courseDeg: 90 };
    app.platform.location.emitFix({ ...fix, [field]: NaN });
    await balloon.fly(app, { durationS: 10, speedMps: 3 });

    getRecording().stop();

    expect(listFlights(app)[0]?.pointCount).toBeGreaterThanOrEqual(70);
  }
);
