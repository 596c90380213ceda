import { createErrorResponse } from '@dev/fakes/api/fake-account';
import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import {
  disposeTestApps,
  flushPromises,
  launchTestApp,
  type TestApp,
} from '@dev/fakes/api/test-app';
import { createFakePlatform } from '@dev/fakes/fake-platform';
import { errAsync, okAsync } from 'neverthrow';

import { type AppErrorKind, createAppError } from '@/core/errors/app-error';
import { createBoxAround } from '@/core/geo/bounding-box';
import type { BoundingBox } from '@/core/geo/coordinates';
import { DAY_MS, MINUTE_MS } from '@/core/units/time-format';

import { getLaunchArea, listMissingData } from './domain/area-readiness';
import { listRegionTiles, selectStoredLayers } from './domain/region-plan';
import type { TileLayer } from './domain/tile-catalog';

const LAUNCH_SITE = { lat: 47.8, lon: 11.2 };
const HOME_BOX = createBoxAround(LAUNCH_SITE, 4000);
const WIDE_BOX = createBoxAround(LAUNCH_SITE, 15_000);
const STREET: TileLayer = {
  id: 'street',
  urlTemplate: 'https://tiles.invalid/{z}/{x}/{y}',
  attribution: 'Street',
  minZoom: 0,
  maxZoom: 17,
  isOverlay: false,
  allowsOffline: true,
};
const LAYERS = selectStoredLayers({ layers: [STREET] }, ['street'], 'standard');
const HOME_TILE_COUNT = listRegionTiles({ box: HOME_BOX, layers: LAYERS }).length;

let api: FakeApi;
let app: TestApp;
let storedFiles: Map<string, Uint8Array>;
let tileRequestCount: number;
/** Returns a tile's only byte, or the kind of its failure. */
let answerTile: () => number | AppErrorKind;
let providers: { hasObstacles: boolean; allowsOffline: boolean };

function answerProviders(route: string) {
  const metadata = { coverage: 'full', dataAt: api.clock.nowMs(), attribution: '' };
  const layers = [{ ...STREET, allowsOffline: providers.allowsOffline }];
  if (route === 'GET /tile-layers')
    return { status: 200, data: { layers, terrainAttribution: 'Terrain' } };
  if (route === 'GET /airspaces') return { status: 200, data: { ...metadata, airspaces: [] } };
  if (route !== 'GET /obstacles') return undefined;
  return providers.hasObstacles
    ? { status: 200, data: { ...metadata, obstacles: [] } }
    : createErrorResponse(503, 'provider_unavailable');
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  providers = { hasObstacles: true, allowsOffline: true };
  storedFiles = new Map();
  tileRequestCount = 0;
  answerTile = () => 1;
  api = createFakeApi();
  api.intercept = ({ route }) => answerProviders(route);
  const platform = await createFakePlatform({
    startTimeMs: api.clock.nowMs(),
    storage: { databases: new Map(), files: storedFiles, secrets: new Map() },
    fetchBytes: () => {
      tileRequestCount += 1;
      const answer = answerTile();
      return typeof answer === 'number'
        ? okAsync(Uint8Array.of(answer))
        : errAsync(createAppError(answer, 'tile request failed'));
    },
  });
  app = launchTestApp(api, platform);
  await app.signIn();
});
afterEach(() => {
  disposeTestApps();
  jest.useRealTimers();
});

const getStore = () => app.account.offline.regionStore.getState();
const findRegion = (id: string) => getStore().regions.find((region) => region.id === id);
const listMissing = (box: BoundingBox) =>
  listMissingData(box, app.account.hazards.repository, app.account.terrain);

function listTileBytes(regionId: string): (number | undefined)[] {
  return [...storedFiles].filter(([path]) => path.includes(regionId)).map(([, bytes]) => bytes[0]);
}

async function addRegion(box = HOME_BOX): Promise<string> {
  getStore().add({ name: 'Region', box, layers: LAYERS, sizeBytes: 0 })._unsafeUnwrap();
  await flushPromises();
  return getStore().regions[0]?.id ?? '';
}

/** Answers `count` more tile requests with `byte`, and later ones with `answerLater`. */
function answerTilesUntil(count: number, answerLater: typeof answerTile, byte = 1): void {
  const lastCount = tileRequestCount + count;
  answerTile = () => (tileRequestCount <= lastCount ? byte : answerLater());
}

describe('a region', () => {
  it('holds tiles, terrain, airspace and obstacles after a cold start offline', async () => {
    const id = await addRegion();

    app = await app.relaunch({ isOnline: false });

    expect(findRegion(id)).toMatchObject({ download: null, downloadedAtMs: api.clock.nowMs() });
    expect(listTileBytes(id)).toHaveLength(HOME_TILE_COUNT);
    expect(listMissing(HOME_BOX)).toEqual([]);
  });

  it('completes where the layer has no tiles', async () => {
    answerTilesUntil(5, () => 'notFound');
    expect(findRegion(await addRegion())?.download).toBeNull();
  });

  it('resumes after a restart without fetching its stored tiles again', async () => {
    answerTilesUntil(12, () => 'offline');
    const id = await addRegion();
    answerTile = () => 1;
    tileRequestCount = 0;

    app = await app.relaunch();

    expect(findRegion(id)?.download).toBeNull();
    expect(tileRequestCount).toBe(HOME_TILE_COUNT - 12);
  });

  it('starts when the connection returns', async () => {
    app.platform.network.setOnline(false);
    const id = await addRegion();
    expect(getStore().activities[id]).toMatchObject({ error: { kind: 'offline' } });

    app.platform.network.setOnline(true);
    await flushPromises();

    expect(findRegion(id)?.download).toBeNull();
  });

  it('stays cancelled across a restart, until it is resumed', async () => {
    answerTilesUntil(6, () => {
      getStore().regions.forEach(({ id }) => getStore().cancel(id));
      return 'cancelled';
    });
    const id = await addRegion();
    answerTile = () => 1;

    app = await app.relaunch();
    expect(listTileBytes(id)).toHaveLength(6);

    getStore().download(id);
    await flushPromises();
    expect(listTileBytes(id)).toHaveLength(HOME_TILE_COUNT);
  });

  it('gets everything else while obstacles are unavailable, and is not called complete', async () => {
    providers.hasObstacles = false;
    const id = await addRegion();

    expect(listTileBytes(id)).toHaveLength(HOME_TILE_COUNT);
    expect(listMissing(HOME_BOX)).not.toContain('terrain');
    expect(findRegion(id)?.downloadedAtMs).toBeNull();
  });

  it('retries a failing provider by itself', async () => {
    providers.hasObstacles = false;
    const id = await addRegion();
    providers.hasObstacles = true;

    jest.advanceTimersByTime(2000);
    await flushPromises();

    expect(findRegion(id)?.download).toBeNull();
  });

  it('downloads no tile of a layer whose licence has changed', async () => {
    providers.allowsOffline = false;
    const id = await addRegion();

    expect(getStore().activities[id]).toMatchObject({ error: { kind: 'forbidden' } });
    expect(tileRequestCount).toBe(0);
  });
});

describe('an update', () => {
  it('replaces the tiles and the hazards', async () => {
    const id = await addRegion();
    app.platform.clock.advance(MINUTE_MS);
    answerTile = () => 2;

    getStore().download(id);
    await flushPromises();

    expect(new Set(listTileBytes(id))).toEqual(new Set([2]));
    expect(app.account.hazards.repository.getCoverage(HOME_BOX).obstacles.fetchedAtMs).toBe(
      app.platform.clock.nowMs()
    );
  });

  it('leaves the region whole, with its old date, when interrupted', async () => {
    const id = await addRegion();
    const downloadedAtMs = app.platform.clock.nowMs();
    app.platform.clock.advance(DAY_MS);
    answerTilesUntil(6, () => 'offline', 2);

    getStore().download(id);
    await flushPromises();

    expect(listTileBytes(id)).toHaveLength(HOME_TILE_COUNT);
    expect(findRegion(id)?.downloadedAtMs).toBe(downloadedAtMs);
  });
});

describe('a full disk', () => {
  it('stops the download and leaves an earlier region whole', async () => {
    const homeId = await addRegion();
    answerTilesUntil(6, () => {
      app.platform.isDiskFull.set(true);
      return 1;
    });

    const wideId = await addRegion(WIDE_BOX);
    expect(getStore().activities[wideId]).toMatchObject({ error: { kind: 'storage' } });

    app = await app.relaunch({ isOnline: false });
    expect(findRegion(homeId)?.download).toBeNull();
    expect(listTileBytes(homeId)).toHaveLength(HOME_TILE_COUNT);
    expect(listMissing(HOME_BOX)).toEqual([]);
  });

  it('does not keep a deletion from freeing the tiles', async () => {
    const id = await addRegion();
    app.platform.isDiskFull.set(true);

    await getStore().remove(id);

    expect(listTileBytes(id)).toEqual([]);
  });
});

test('deleting a region keeps what an overlapping one needs', async () => {
  const homeId = await addRegion();
  const wideId = await addRegion(WIDE_BOX);

  (await getStore().remove(wideId))._unsafeUnwrap();

  expect(getStore().regions.map(({ id }) => id)).toEqual([homeId]);
  expect(listTileBytes(wideId)).toEqual([]);
  expect(listTileBytes(homeId)).toHaveLength(HOME_TILE_COUNT);
  expect([listMissing(HOME_BOX), listMissing(WIDE_BOX)]).toEqual([[], ['terrain']]);
});

describe('arming', () => {
  async function reportFix(): Promise<void> {
    const { clock, location } = app.platform;
    clock.advance(1000);
    location.emitFix({
      ...LAUNCH_SITE,
      timeMs: clock.nowMs(),
      altitudeMslM: 400,
      accuracyM: 5,
      speedMps: 0,
      courseDeg: null,
    });
    await flushPromises();
  }

  async function arm(): Promise<void> {
    (await app.account.recording.store.getState().start({ balloonId: null }))._unsafeUnwrap();
    await reportFix();
  }

  it('fetches hazards and terrain around the launch point', async () => {
    await arm();
    expect(listMissing(getLaunchArea(LAUNCH_SITE))).toEqual([]);
  });

  it('names what is missing while offline', async () => {
    app.platform.network.setOnline(false);
    await arm();
    expect(app.account.offline.launchAreaStore.getState().state).toMatchObject({
      status: 'checked',
      missing: ['airspaces', 'obstacles', 'terrain'],
    });
  });

  it('fetches as soon as there is signal', async () => {
    app.platform.network.setOnline(false);
    await arm();

    app.platform.network.setOnline(true);
    await reportFix();

    expect(app.account.offline.launchAreaStore.getState().state).toMatchObject({ missing: [] });
  });
});
