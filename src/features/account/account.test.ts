import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import { getFlight, listFlights, listRoutes, saveNotes } from '@dev/fakes/api/synced-devices';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  TEST_EMAIL,
  type TestApp,
} from '@dev/fakes/api/test-app';
import { sql } from 'drizzle-orm';

import { getAccountDatabaseName, getAccountDirectory } from './data/local-account-data';

const OTHER_EMAIL = 'other@example.com';

let api: FakeApi;
let app: TestApp;

beforeEach(async () => {
  api = createFakeApi();
  app = await createTestApp(api);
});
afterEach(disposeTestApps);

const getSession = () => app.sessionStore.getState();

function saveUnsyncedAndSignOut(): void {
  saveNotes(app, 'unsynced');
  getSession().signOut();
}

test('a wrong code is refused, and leaves the session valid', async () => {
  const result = await getSession().verifyCode(TEST_EMAIL, '000000');

  expect(result._unsafeUnwrapErr()).toMatchObject({ kind: 'unauthorized', code: 'invalid_code' });
  expect(getSession().state.status).toBe('signedIn');
});

test('requesting a code without a connection is an offline error', async () => {
  app.platform.network.setOnline(false);

  expect((await getSession().requestCode(TEST_EMAIL))._unsafeUnwrapErr().kind).toBe('offline');
});

test('an offline launch has the cached profile', async () => {
  await getSession().updateProfile({ displayName: 'Pilot', role: 'pilot' });
  await getSession().acceptDisclaimer();

  app = await app.relaunch({ isOnline: false });

  expect(getSession().state).toMatchObject({
    status: 'signedIn',
    user: { displayName: 'Pilot', role: 'pilot', disclaimerAcceptedAt: api.clock.nowMs() },
  });
});

test('a launch refreshes the user', async () => {
  api.getAccount(TEST_EMAIL).user.crewAddonSlots = 4;

  app = await app.relaunch();

  expect(getSession().state).toMatchObject({ user: { crewAddonSlots: 4 } });
});

test('a renewed token replaces the stored one', async () => {
  const { user } = api.getAccount(TEST_EMAIL);
  api.intercept = () => ({ status: 200, data: user, headers: { 'x-session-token': 'renewed' } });
  await getSession().refreshUser();
  api.intercept = () => 'offline';

  await app.relaunch();

  expect(api.requests.at(-1)?.token).toBe('renewed');
});

test('an expired session keeps the local data visible', async () => {
  saveNotes(app, 'notes');
  api.revokeTokens();

  app = await app.relaunch();

  expect(getSession().state.status).toBe('expired');
  expect(listFlights(app)).toHaveLength(1);
});

test('sign-out ends the session on the server', async () => {
  const token = api.requests.at(-1)?.token;

  getSession().signOut();
  await flushPromises();

  expect(api.requests.at(-1)).toMatchObject({ route: 'POST /auth/sign-out', token });
});

test('sign-out removes scheduled and posted notifications', async () => {
  const { notifications, outputs, clock } = app.platform;
  const notification = { title: 'Title', body: 'Body', channel: 'alarm' } as const;
  await notifications.post({ ...notification, id: 'posted' });
  await notifications.schedule({ ...notification, id: 'scheduled' }, clock.nowMs() + 60_000);

  getSession().signOut();

  expect(outputs).toMatchObject({ scheduledNotifications: [], postedNotifications: [] });
});

test('sign-out deletes exported files', async () => {
  const { userId, logbook, weather } = app.account;
  const getSizeBytes = () => app.platform.files.getSizeBytes(getAccountDirectory(userId));
  (await logbook.exporter.shareLogbook(null))._unsafeUnwrap();
  (await weather.briefingPrinter.sharePdf('<p>Wind</p>', 'briefing.pdf'))._unsafeUnwrap();
  expect((await getSizeBytes())._unsafeUnwrap()).toBeGreaterThan(0);

  getSession().signOut();
  await flushPromises();

  expect((await getSizeBytes())._unsafeUnwrap()).toBe(0);
});

test("another account neither sees nor uploads the first account's flights", async () => {
  saveUnsyncedAndSignOut();

  await app.signIn(OTHER_EMAIL);

  expect(listFlights(app)).toEqual([]);
  expect(listRoutes(api, 'PUT')).toEqual([]);
});

test('unsynced flights are uploaded when their account signs in again', async () => {
  saveUnsyncedAndSignOut();

  await app.signIn();

  expect(getFlight(app)).toMatchObject({ syncState: 'synced', body: { notes: 'unsynced' } });
});

test('deleting the account clears its database and files', async () => {
  const { userId, terrain } = app.account;
  await terrain.loadElevationM({ lat: 47, lon: 8 });
  expect(app.platform.files.exists(getAccountDirectory(userId))).toBe(true);

  (await getSession().deleteAccount())._unsafeUnwrap();

  const database = app.platform.database.open(getAccountDatabaseName(userId));
  expect(database.all(sql`SELECT name FROM sqlite_master`)).toEqual([]);
  expect(app.platform.files.exists(getAccountDirectory(userId))).toBe(false);
  expect(app.accountStore.getState().status).toBe('signedOut');
});

test('a deletion that does not reach the server keeps everything', async () => {
  saveNotes(app, 'notes');
  app.platform.network.setOnline(false);

  const result = await getSession().deleteAccount();

  expect(result.isErr()).toBe(true);
  expect(listFlights(app)).toHaveLength(1);
});
