import { createFakeApi } from '@dev/fakes/api/fake-api';
import { createAirportReply, createForecastReply } from '@dev/fakes/api/fake-weather';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  type TestApp,
} from '@dev/fakes/api/test-app';

import type { LatLon } from '@/core/geo/coordinates';
import { computeDestination } from '@/core/geo/great-circle';
import { HOUR_MS, MINUTE_MS } from '@/core/units/time-format';

import type { WeatherModelId } from './domain/forecast/forecast';

const SITE = { lat: 47.8, lon: 11.2 };

afterEach(disposeTestApps);

async function createWeatherApp() {
  const api = createFakeApi();
  const app = await createTestApp(api);
  api.intercept = ({ route, query }) => {
    const nowMs = app.platform.clock.nowMs();
    if (route === 'GET /metar/nearest') return { status: 200, data: createAirportReply(nowMs) };
    if (route !== 'GET /weather') return undefined;
    return { status: 200, data: createForecastReply(nowMs, query.model as WeatherModelId) };
  };
  const countForecastRequests = () =>
    api.requests.filter(({ route }) => route === 'GET /weather').length;
  return { api, app, countForecastRequests };
}

/** Delivers a fix with the screen locked. */
async function emitFix({ account, platform }: TestApp, position: LatLon = SITE): Promise<void> {
  await account.recording.locationUpdates.request('test', 'background');
  platform.appState.setForeground(false);
  platform.location.emitFix({
    ...position,
    timeMs: platform.clock.nowMs(),
    altitudeMslM: 600,
    accuracyM: 5,
    speedMps: 0,
    courseDeg: null,
  });
  await flushPromises();
}

const getQnh = ({ account }: TestApp) => account.qnh.store.getState().qnh;
const getForecast = ({ account }: TestApp) => account.weather.localStore.getState().forecast;

test('a fix sets the QNH from the nearest airport', async () => {
  const { app } = await createWeatherApp();

  await emitFix(app);

  expect(getQnh(app)).toMatchObject({ source: 'report', stationId: 'XSIM', hpa: 1021 });
});

test('a fix gives the flight computer the forecast wind', async () => {
  const { app } = await createWeatherApp();

  await emitFix(app);

  const { weather, recording } = app.account;
  expect(weather.inputProvider(recording.recorder.getSnapshot()).forecastWind).toMatchObject([
    { altitudeMslM: 610, fromDeg: 240, speedMps: 2 },
    { altitudeMslM: 2100, fromDeg: 240, speedMps: 8 },
  ]);
});

test.each([
  { elapsedMin: 29, distanceM: 9_000, expectedCount: 1 },
  { elapsedMin: 30, distanceM: 0, expectedCount: 2 },
  { elapsedMin: 1, distanceM: 11_000, expectedCount: 2 },
])(
  'after $elapsedMin min and $distanceM m the forecast has been fetched $expectedCount times',
  async ({ elapsedMin, distanceM, expectedCount }) => {
    const { app, countForecastRequests } = await createWeatherApp();
    await emitFix(app);

    app.platform.clock.advance(elapsedMin * MINUTE_MS);
    await emitFix(app, computeDestination(SITE, 90, distanceM));

    expect(countForecastRequests()).toBe(expectedCount);
  }
);

test('a failed request is repeated after two minutes, not with every fix', async () => {
  const { api, app, countForecastRequests } = await createWeatherApp();
  api.intercept = () => 'timeout';

  for (let minute = 0; minute <= 2; minute += 1) {
    await emitFix(app);
    app.platform.clock.advance(MINUTE_MS);
  }

  expect(countForecastRequests()).toBe(2);
});

test('the forecast is fetched as soon as the connection returns', async () => {
  const { app } = await createWeatherApp();
  app.platform.network.setOnline(false);
  await emitFix(app);

  app.platform.network.setOnline(true);
  await flushPromises();

  expect(getForecast(app)).not.toBeNull();
});

test('choosing a model changes the local forecast', async () => {
  const { app } = await createWeatherApp();
  await emitFix(app);

  app.account.weather.selectionStore.getState().selectModel('gfs');
  await flushPromises();

  expect(getForecast(app)?.model).toBe('gfs');
});

test.each([
  { downtimeH: 1, expected: { source: 'report', hpa: 1021 } },
  { downtimeH: 2, expected: { source: 'weather', hpa: 1008 } },
  { downtimeH: 13, expected: { source: 'fallback', hpa: 1013.25 } },
])('an offline start $downtimeH h later takes the $expected.source QNH', async (scenario) => {
  const { app } = await createWeatherApp();
  await emitFix(app);

  const next = await app.relaunch({ downtimeMs: scenario.downtimeH * HOUR_MS, isOnline: false });
  await emitFix(next);

  expect(getQnh(next)).toMatchObject(scenario.expected);
});

test('offline, a forecast from over 100 km away is dropped', async () => {
  const { app } = await createWeatherApp();
  await emitFix(app);
  const next = await app.relaunch({ isOnline: false });

  await emitFix(next, computeDestination(SITE, 90, 101_000));

  expect(getForecast(next)).toBeNull();
});

test('a site that was looked up earlier has a local forecast offline', async () => {
  const { app } = await createWeatherApp();
  await app.account.weather.repository.allForecasts.fetch(SITE);
  const next = await app.relaunch({ downtimeMs: 10 * HOUR_MS, isOnline: false });

  await emitFix(next);

  expect(getForecast(next)?.model).toBe('icon_d2');
});

test('the cache keeps the six most recent places', async () => {
  const { app } = await createWeatherApp();
  const { allForecasts } = app.account.weather.repository;
  const positions = Array.from({ length: 7 }, (_, index) => ({ lat: index, lon: 0 }));

  for (const position of positions) await allForecasts.fetch(position);

  const policy = { refreshAfterMs: 0, refreshAfterM: 0, maxDistanceM: 0 };
  const cached = positions.map((position) => allForecasts.readCached(position, policy)?.position);
  expect(cached).toEqual([undefined, ...positions.slice(1)]);
});
