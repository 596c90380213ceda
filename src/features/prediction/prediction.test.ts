import { createFakeApi } from '@dev/fakes/api/fake-api';
import { createTestApp, disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createTestBalloon, type TestBalloon } from '@dev/fakes/api/test-flight';

import { estimateWind } from './domain/estimate-wind';

let app: TestApp;
let balloon: TestBalloon;

function estimateMeasuredWind({ account }: TestApp, altitudeMslM: number) {
  const { timeMs, measuredWind } = account.recording.recorder.getSnapshot().computer;
  return estimateWind({ timeMs, measured: measuredWind, forecast: null }, altitudeMslM);
}

beforeEach(async () => {
  app = await createTestApp(createFakeApi());
  balloon = createTestBalloon();
  await app.account.recording.store.getState().start({ balloonId: null });
});
afterEach(disposeTestApps);

test('the wind of the layers flown through survives a restart in flight', async () => {
  await balloon.fly(
    app,
    { durationS: 200, speedMps: 3, climbRateMps: 1 },
    { durationS: 300, speedMps: 6, climbRateMps: 1 }
  );

  const relaunched = await app.relaunch();
  await balloon.fly(relaunched, { durationS: 10, speedMps: 6 });

  expect(estimateMeasuredWind(relaunched, 480)).toMatchObject({
    source: 'measured',
    eastMps: expect.closeTo(3, 0),
    northMps: expect.closeTo(0, 0),
  });
});

test('the steering aids follow the active waypoint', async () => {
  await balloon.fly(app, { durationS: 120, speedMps: 3, climbRateMps: 1 });
  const { waypoints, prediction } = app.account;
  const waypoint = waypoints.store.getState().add({ lat: 47.2, lon: 8.52 })._unsafeUnwrap();
  waypoints.store.getState().setActive(waypoint.id);

  prediction.steeringStore.getState().refresh();

  expect(prediction.steeringStore.getState().steering?.best?.missDistanceM).toBeLessThan(10);
});
