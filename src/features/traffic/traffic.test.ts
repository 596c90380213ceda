import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import { createTestApp, disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createTestBalloon, type TestBalloon } from '@dev/fakes/api/test-flight';

import type { ApiSchemas } from '@/core/http/api-types';
import { computeVolumeDefaults } from '@/features/balloons/domain/balloon';

import { assessReception } from './presentation/stores/traffic-store';

const CLIMB = { durationS: 60, speedMps: 3, climbRateMps: 2 };
const NEARBY_TARGET = {
  icao24: '4b1a2c',
  callsign: '',
  category: 'glider',
  lat: 47.209,
  lon: 8.5,
  isOnGround: false,
  pressureAltitudeM: 520,
} as const;

let api: FakeApi;
let app: TestApp;
let balloon: TestBalloon;
let targets: Omit<ApiSchemas['TrafficTarget'], 'seenAt'>[];

const countPolls = () => api.requests.filter(({ route }) => route === 'GET /traffic').length;
const listWarnings = () => app.account.recording.store.getState().warnings;
const getReception = () =>
  assessReception(
    app.account.traffic.store.getState().state,
    app.platform.network.isOnline(),
    app.platform.clock.nowMs()
  );

async function takeOff(balloonId: string | null = null): Promise<void> {
  (await app.account.recording.store.getState().start({ balloonId }))._unsafeUnwrap();
  await balloon.fly(app, CLIMB);
}

async function countPollsInOneMinute(speedMps: number): Promise<number> {
  const previousCount = countPolls();
  await balloon.fly(app, { durationS: 60, speedMps });
  return countPolls() - previousCount;
}

beforeEach(async () => {
  targets = [];
  api = createFakeApi();
  // The server's clock stands still, so it soon differs from the phone's by minutes.
  api.intercept = ({ route }) => {
    if (route !== 'GET /traffic') return undefined;
    const serverTime = api.clock.nowMs();
    const data: ApiSchemas['TrafficList'] = {
      targets: targets.map((target) => ({ ...target, seenAt: serverTime - 2000 })),
      coverage: 'partial',
      dataAt: serverTime,
      serverTime,
      pollIntervalMs: 1000,
      attribution: '',
    };
    return { status: 200, data };
  };
  app = await createTestApp(api);
  balloon = createTestBalloon();
});
afterEach(disposeTestApps);

test('traffic warns in the background, whatever the clock of the server says', async () => {
  app.platform.appState.setForeground(false);
  await takeOff();
  await balloon.fly(app, { durationS: 120, speedMps: 3 });
  targets = [NEARBY_TARGET];
  await balloon.fly(app, { durationS: 11, speedMps: 3 });
  expect(listWarnings()).toMatchObject([{ kind: 'traffic', category: 'glider' }]);
});

test('an empty sky is polled every 10 s, and nearby traffic every 3 s', async () => {
  await takeOff();
  expect(await countPollsInOneMinute(3)).toBe(6);
  targets = [NEARBY_TARGET];
  await balloon.fly(app, { durationS: 10, speedMps: 3 });
  expect(await countPollsInOneMinute(3)).toBe(20);
});

test('nothing is polled on the ground in the background', async () => {
  app.platform.appState.setForeground(false);
  (await app.account.recording.store.getState().start({ balloonId: null }))._unsafeUnwrap();
  expect(await countPollsInOneMinute(0)).toBe(0);
});

test('nothing is polled for crew, whose map shows no traffic', async () => {
  (await app.sessionStore.getState().updateProfile({ role: 'crew' }))._unsafeUnwrap();
  (await app.account.recording.locationUpdates.request('map', 'foreground'))._unsafeUnwrap();
  expect(await countPollsInOneMinute(0)).toBe(0);
});

test('when the connection ends, targets warn for up to a minute and the state is offline', async () => {
  targets = [NEARBY_TARGET];
  await takeOff();
  api.intercept = ({ route }) => (route === 'GET /traffic' ? 'timeout' : undefined);
  await balloon.fly(app, { durationS: 30, speedMps: 3 });
  expect(listWarnings()).toHaveLength(1);
  expect(getReception()).toBe('offline');

  await balloon.fly(app, { durationS: 31, speedMps: 3 });
  expect(listWarnings()).toEqual([]);
});

test('a failing provider is unavailable, not an empty sky', async () => {
  api.intercept = ({ route }) =>
    route === 'GET /traffic'
      ? { status: 503, data: { code: 'provider_unavailable', message: '' } }
      : undefined;
  await takeOff();
  expect(getReception()).toBe('unavailable');
});

test('the transponder of the armed balloon does not warn', async () => {
  const draft = {
    name: 'D-OTEST',
    registration: '',
    icaoAddress: '4B1A2C',
    envelopeVolumeM3: 3000,
    emptyMassKg: 250,
    mtowKg: 1000,
    maxEnvelopeTempC: 120,
    ...computeVolumeDefaults(3000),
    cylinders: [],
  };
  app.account.balloons.profileStore.getState().save('own', draft)._unsafeUnwrap();
  targets = [NEARBY_TARGET, { ...NEARBY_TARGET, icao24: '3c6444' }];
  await takeOff('own');
  expect(listWarnings().map(({ id }) => id)).toEqual(['traffic:3c6444']);
});
