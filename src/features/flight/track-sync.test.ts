import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import {
  getFlight,
  listRoutes,
  loadTrack,
  saveNotes,
  syncApps,
} from '@dev/fakes/api/synced-devices';
import { createTestApp, disposeTestApps, TEST_EMAIL, type TestApp } from '@dev/fakes/api/test-app';
import { createTestDetails, createTestPoints } from '@dev/fakes/api/test-flight';

let api: FakeApi;
let phone: TestApp;
let tablet: TestApp;

function extendTrack(app: TestApp, pointCount: number): void {
  const points = createTestPoints(pointCount);
  const { repository } = app.account.flight;
  repository.extendTrack('flight', createTestDetails(points), points)._unsafeUnwrap();
}

function editNotesOffline(): void {
  tablet.platform.network.setOnline(false);
  tablet.platform.clock.advance(10_000);
  saveNotes(tablet, 'from the tablet');
}

beforeEach(async () => {
  api = createFakeApi();
  phone = await createTestApp(api);
  tablet = await createTestApp(api);
  extendTrack(phone, 100);
  await syncApps(phone, tablet);
});
afterEach(disposeTestApps);

test('the segment is uploaded before the record that names it', () => {
  const uploads = listRoutes(api, 'P').filter((route) => !route.includes('auth'));

  expect(uploads).toEqual(['POST /files', 'PUT /flights/flight']);
});

test('another device has the same track offline, after downloading it in the background', async () => {
  tablet.platform.network.setOnline(false);

  expect(await loadTrack(tablet)).toEqual(await loadTrack(phone));
});

test('a new device lists the flight without its track, and downloads that on open', async () => {
  api.intercept = ({ route }) => (route.startsWith('GET /files') ? 'timeout' : undefined);
  const newDevice = await createTestApp(api);
  expect(getFlight(newDevice)?.body.pointCount).toBe(100);

  api.intercept = () => undefined;

  expect(await loadTrack(newDevice)).toHaveLength(100);
});

test('a segment that the server has removed is uploaded again', async () => {
  api.getAccount(TEST_EMAIL).files.clear();

  saveNotes(phone, 'edited');
  await syncApps(phone);

  expect(api.getAccount(TEST_EMAIL).files.size).toBe(1);
  expect(getFlight(phone)?.syncState).toBe('synced');
});

test('newer notes from an offline device keep a continuation that is already synced', async () => {
  editNotesOffline();
  extendTrack(phone, 250);
  await syncApps(phone);

  tablet.platform.network.setOnline(true);
  await syncApps(tablet);

  const newDevice = await createTestApp(api);
  expect(getFlight(newDevice)?.body).toMatchObject({ notes: 'from the tablet', pointCount: 250 });
  expect(await loadTrack(newDevice)).toHaveLength(250);
});

test('newer notes that are already synced keep a continuation recorded offline', async () => {
  phone.platform.network.setOnline(false);
  extendTrack(phone, 250);
  editNotesOffline();
  tablet.platform.network.setOnline(true);
  await syncApps(tablet);

  phone.platform.network.setOnline(true);
  await syncApps(phone, tablet);

  expect(getFlight(tablet)?.body).toMatchObject({ notes: 'from the tablet', pointCount: 250 });
  expect(await loadTrack(tablet)).toHaveLength(250);
});

test('newer notes do not bring back a track that was replaced on purpose', async () => {
  editNotesOffline();
  const points = createTestPoints(40);
  phone.account.flight.repository.saveWithTrack('flight', createTestDetails(points), points);
  await syncApps(phone);

  tablet.platform.network.setOnline(true);
  await syncApps(tablet, phone);

  expect(await loadTrack(phone)).toHaveLength(40);
});

test('a track of several segments loads whole', async () => {
  extendTrack(phone, 45_000);

  expect(getFlight(phone)?.body.segmentIds).toHaveLength(4);
  expect(await loadTrack(phone)).toHaveLength(45_000);
});
