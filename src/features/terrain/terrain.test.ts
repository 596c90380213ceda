import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import { listRoutes } from '@dev/fakes/api/synced-devices';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  type TestApp,
} from '@dev/fakes/api/test-app';

import { createBoxAround } from '@/core/geo/bounding-box';
import { unprojectFromTileSpace } from '@/core/geo/web-mercator';

/** A position `column` and `row` pixels from the north-west corner of tile 2144/1436. */
const locatePixel = (column: number, row: number) =>
  unprojectFromTileSpace({ z: 12, x: 2144 + column / 256, y: 1436 + row / 256 });
const CENTER = locatePixel(128, 128);

let api: FakeApi;
let app: TestApp;

beforeEach(async () => {
  api = createFakeApi();
  app = await createTestApp(api);
});
afterEach(disposeTestApps);

async function lookUp({ lat, lon } = CENTER): Promise<number | null> {
  const elevationM = app.account.terrain.getElevationM(lat, lon);
  await flushPromises();
  return elevationM;
}

test('the elevation is null until its tile has loaded', async () => {
  expect([await lookUp(), await lookUp()]).toEqual([null, 400]);
});

test('the elevation is interpolated between pixel centres', async () => {
  const tile = Int16Array.from(
    { length: 256 * 256 },
    (_, index) => (index % 256) * 10 - (index >> 8)
  );
  api.intercept = () => ({ status: 200, data: new Uint8Array(tile.buffer) });

  expect(await app.account.terrain.loadElevationM(locatePixel(10.75, 21))).toBeCloseTo(82, 3);
});

test('the elevation is interpolated across a tile edge', async () => {
  await lookUp();
  api.elevationM = 500;

  expect(await app.account.terrain.loadElevationM(locatePixel(256.25, 128))).toBeCloseTo(475, 3);
});

test('a failed tile is requested again only after a backoff', async () => {
  api.intercept = () => 'timeout';
  await lookUp();
  await lookUp();
  expect(listRoutes(api, 'GET /terrain')).toHaveLength(1);

  app.platform.clock.advance(2000);
  await lookUp();

  expect(listRoutes(api, 'GET /terrain')).toHaveLength(2);
});

test('a tile of the wrong size is unknown terrain', async () => {
  api.intercept = () => ({ status: 200, data: new Uint8Array(100) });

  expect(await app.account.terrain.loadElevationM(CENTER)).toBeNull();
});

test('a tile is used although the disk is full', async () => {
  app.platform.isDiskFull.set(true);

  expect(await app.account.terrain.loadElevationM(CENTER)).toBe(400);
});

test('a prefetched box is available offline after a relaunch', async () => {
  await app.account.terrain.prefetch(createBoxAround(CENTER, 5000));

  app = await app.relaunch({ isOnline: false });

  expect(await app.account.terrain.loadElevationM(locatePixel(-20, 280))).toBe(400);
});

test('a box beyond the tile limit is refused', async () => {
  const result = await app.account.terrain.prefetch(createBoxAround(CENTER, 1_000_000));

  expect(result._unsafeUnwrapErr().kind).toBe('invalidInput');
});
