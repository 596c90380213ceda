import { createFakeApi, type FakeApi, type FakeOutcome } from '@dev/fakes/api/fake-api';
import { syncApps } from '@dev/fakes/api/synced-devices';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  type TestApp,
} from '@dev/fakes/api/test-app';
import { createTestBalloon } from '@dev/fakes/api/test-flight';
import { errAsync } from 'neverthrow';

import { createAppError } from '@/core/errors/app-error';
import { createBoxAround } from '@/core/geo/bounding-box';
import { offsetPosition } from '@/core/geo/local-projection';
import type { ApiSchemas } from '@/core/http/api-types';
import { DAY_MS } from '@/core/units/time-format';

import { listEvictableKeys } from './data/cell-manifest';
import { listCells } from './domain/cells/cell';
import { assessData } from './domain/data-status';
import { HAZARD_KINDS, type HazardCoverage, type HazardKind } from './domain/hazard-repository';

const LAUNCH_SITE = { lat: 47.2, lon: 8.5 };
const REGION = createBoxAround(LAUNCH_SITE, 10_000);
const LOW_TAKEOFF = { durationS: 40, speedMps: 3, climbRateMps: 1 };
const POWER_LINE: ApiSchemas['Obstacle'] = {
  id: 'way/1',
  type: 'power_line',
  heightM: 60,
  isHeightEstimated: true,
  coordinates: [-500, 500]
    .map((northM) => offsetPosition(LAUNCH_SITE, 450, northM))
    .flatMap(({ lon, lat }) => [lon, lat]),
};

let api: FakeApi;
let app: TestApp;
let coverage: ApiSchemas['Coverage'];

function answerHazards(route: string): FakeOutcome | undefined {
  const source = { dataAt: api.clock.nowMs(), attribution: 'Test data' };
  if (route === 'GET /airspaces')
    return { status: 200, data: { airspaces: [], coverage, ...source } };
  if (route !== 'GET /obstacles') return undefined;
  return { status: 200, data: { obstacles: [POWER_LINE], coverage: 'full', ...source } };
}

const countRequests = () =>
  api.requests.filter(({ route }) => /airspaces|obstacles/.test(route)).length;
const listWarningIds = () => app.account.recording.store.getState().warnings.map(({ id }) => id);

function getDataState(kind: HazardKind) {
  const cells = app.account.hazards.store.getState().cells[kind];
  return assessData(kind, cells, createBoxAround(LAUNCH_SITE, 3000), app.platform.clock.nowMs())
    .state;
}

function isFullyStored(coverage: HazardCoverage): boolean {
  return HAZARD_KINDS.every((kind) => coverage[kind].storedCount === coverage[kind].cellCount);
}

async function takeOff(): Promise<void> {
  (await app.account.recording.store.getState().start({ balloonId: null }))._unsafeUnwrap();
  await createTestBalloon().fly(app, LOW_TAKEOFF);
}

beforeEach(async () => {
  coverage = 'full';
  api = createFakeApi();
  api.intercept = ({ route }) => answerHazards(route);
  app = await createTestApp(api);
});
afterEach(disposeTestApps);

describe('in flight', () => {
  test('a power line warns in the background, with nothing mounted', async () => {
    app.platform.appState.setForeground(false);
    await takeOff();
    expect(listWarningIds()).toEqual(['obstacle:way/1']);
    expect(app.platform.outputs.postedNotifications).toMatchObject([{ title: 'Power line' }]);
  });

  test('each cell is fetched once', async () => {
    await takeOff();
    const boxes = api.requests
      .filter(({ route }) => route === 'GET /obstacles')
      .map(({ query }) => query.bbox);
    expect(boxes).toContain('8.5,47,8.75,47.25');
    expect(new Set(boxes).size).toBe(boxes.length);
  });

  test('prefetched cells warn after a cold start without a connection', async () => {
    (await app.account.hazards.repository.prefetch(REGION))._unsafeUnwrap();
    app = await app.relaunch({ isOnline: false, downtimeMs: 3 * DAY_MS });
    await takeOff();
    expect(listWarningIds()).toEqual(['obstacle:way/1']);
    expect(getDataState('obstacles')).toBe('current');
  });

  test('a request that never ends does not hold back stored cells', async () => {
    (await app.account.hazards.repository.prefetch(REGION))._unsafeUnwrap();
    api.intercept = ({ route }) => (route === 'GET /obstacles' ? new Promise(() => {}) : undefined);
    app = await app.relaunch({ downtimeMs: 3 * DAY_MS });
    await takeOff();
    expect(listWarningIds()).toEqual(['obstacle:way/1']);
  });

  test('a stored cell survives a failed read', async () => {
    (await app.account.hazards.repository.prefetch(REGION))._unsafeUnwrap();
    app = await app.relaunch({ isOnline: false });
    const readBytes = jest.spyOn(app.platform.files, 'readBytes');
    readBytes.mockReturnValue(errAsync(createAppError('storage', 'The file is locked')));
    app.account.hazards.store.getState().followPosition(LAUNCH_SITE);
    await flushPromises();
    expect(getDataState('obstacles')).toBe('missing');

    readBytes.mockRestore();
    await takeOff();
    expect(listWarningIds()).toEqual(['obstacle:way/1']);
  });

  test('cells that cannot be stored still warn', async () => {
    app.platform.isDiskFull.set(true);
    await takeOff();
    expect(listWarningIds()).toContain('obstacle:way/1');
  });

  test('a sensitive area from another device warns', async () => {
    const other = await createTestApp(api);
    const shape = { type: 'circle', center: LAUNCH_SITE, radiusM: 500 } as const;
    other.account.hazards.sensitiveAreaStore
      .getState()
      .save(null, {
        name: 'Farm',
        shape,
        minimumHeightAglM: 300,
        isLandingProhibited: true,
        note: '',
      })
      ._unsafeUnwrap();
    await syncApps(other, app);
    await takeOff();
    expect(app.account.recording.store.getState().warnings).toContainEqual(
      expect.objectContaining({ kind: 'sensitiveArea', name: 'Farm' })
    );
  });
});

describe('the state of the data', () => {
  test('is missing without a connection, and recovers with it', async () => {
    app.platform.network.setOnline(false);
    await takeOff();
    expect(getDataState('obstacles')).toBe('missing');

    app.platform.network.setOnline(true);
    await flushPromises();
    expect(getDataState('obstacles')).toBe('current');
  });

  test('is missing where the server has no source', async () => {
    coverage = 'none';
    await takeOff();
    expect(getDataState('airspaces')).toBe('missing');
  });

  test('is missing after a malformed answer', async () => {
    api.intercept = ({ route }) =>
      route === 'GET /obstacles' ? { status: 200, data: {} } : undefined;
    await takeOff();
    expect(getDataState('obstacles')).toBe('missing');
  });

  test('is old after 28 days offline', async () => {
    (await app.account.hazards.repository.prefetch(REGION))._unsafeUnwrap();
    app = await app.relaunch({ isOnline: false, downtimeMs: 29 * DAY_MS });
    await takeOff();
    expect(getDataState('airspaces')).toBe('old');
  });

  test('is missing when a stored file is lost', async () => {
    (await app.account.hazards.repository.prefetch(REGION))._unsafeUnwrap();
    await app.platform.files.delete(`accounts/${app.account.userId}/hazards`);
    app = await app.relaunch({ isOnline: false });
    await takeOff();
    expect(getDataState('obstacles')).toBe('missing');
    expect(isFullyStored(app.account.hazards.repository.getCoverage(REGION))).toBe(false);
  });
});

describe('a prefetch', () => {
  test('that was cancelled resumes without fetching a cell twice', async () => {
    const { repository } = app.account.hazards;
    const controller = new AbortController();
    const cancelled = await repository.prefetch(REGION, {
      signal: controller.signal,
      onProgress: (completedCount) => completedCount === 2 && controller.abort(),
    });
    expect(cancelled._unsafeUnwrapErr().kind).toBe('cancelled');
    expect(isFullyStored(repository.getCoverage(REGION))).toBe(false);

    (await repository.prefetch(REGION))._unsafeUnwrap();
    expect(isFullyStored(repository.getCoverage(REGION))).toBe(true);
    expect(countRequests()).toBe(5);
  });

  test('that updates onto a full disk leaves the stored cells whole', async () => {
    const { repository } = app.account.hazards;
    (await repository.prefetch(REGION))._unsafeUnwrap();
    app.platform.isDiskFull.set(true);
    const update = await repository.prefetch(REGION, { refreshBeforeMs: Infinity });
    expect(update._unsafeUnwrapErr().kind).toBe('storage');

    app.platform.isDiskFull.set(false);
    app = await app.relaunch({ isOnline: false });
    await takeOff();
    expect(listWarningIds()).toEqual(['obstacle:way/1']);
  });

  test('of a continent is refused before any request', async () => {
    const result = await app.account.hazards.repository.prefetch(
      createBoxAround(LAUNCH_SITE, 2_000_000)
    );
    expect(result._unsafeUnwrapErr().kind).toBe('invalidInput');
    expect(countRequests()).toBe(0);
  });
});

test('eviction takes the oldest unpinned cells', () => {
  const createRecord = (fetchedAtMs: number) => ({
    fetchedAtMs,
    sizeBytes: 100,
    coverage: 'full' as const,
  });
  const records = {
    airspaces_8_47: createRecord(1),
    airspaces_1_1: createRecord(2),
    airspaces_2_2: createRecord(3),
  };
  expect(listEvictableKeys({ records, pins: { region: REGION } }, 100)).toEqual(['airspaces_1_1']);
});

test('a box across the antimeridian has cells on both sides', () => {
  const cells = listCells('airspaces', { south: -17.5, west: 179.5, north: -17.2, east: -179.5 });
  expect(cells.map(({ key }) => key)).toEqual(['airspaces_179_-18', 'airspaces_-180_-18']);
});
