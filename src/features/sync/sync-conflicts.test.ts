import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import {
  getFlight,
  listFlights,
  listRoutes,
  saveNotes,
  syncApps,
} from '@dev/fakes/api/synced-devices';
import { createTestApp, disposeTestApps, TEST_EMAIL, type TestApp } from '@dev/fakes/api/test-app';

import { HOUR_MS } from '@/core/units/time-format';

let api: FakeApi;
let phone: TestApp;
let tablet: TestApp;

beforeEach(async () => {
  api = createFakeApi();
  phone = await createTestApp(api);
  tablet = await createTestApp(api);
  saveNotes(phone, 'original');
  await syncApps(phone, tablet);
});
afterEach(disposeTestApps);

const getServerRecord = () => api.getAccount(TEST_EMAIL).getRecord('flights', 'flight');
const listNotes = () => [phone, tablet].map((app) => getFlight(app)?.body.notes);

function editOffline(app: TestApp, notes: string, afterMs: number, id?: string): void {
  app.platform.network.setOnline(false);
  app.platform.clock.advance(afterMs);
  saveNotes(app, notes, id);
}

async function reconnectApps(...apps: TestApp[]): Promise<void> {
  for (const app of apps) {
    app.platform.network.setOnline(true);
    await syncApps(app);
  }
  await syncApps(...apps);
}

function writeOnServer(fields: Record<string, unknown>): void {
  const stored = getServerRecord()!;
  const body = { ...stored.body, ...fields };
  const write = { ...stored, updatedAt: stored.updatedAt + 1, body };
  api.getAccount(TEST_EMAIL).putRecord('flights', 'flight', write);
}

test('a record reaches the second device', () => {
  expect(getFlight(tablet)).toMatchObject({ syncState: 'synced', body: { notes: 'original' } });
});

test('the newest edit wins, although the older one is uploaded last', async () => {
  editOffline(phone, 'older', 1000);
  editOffline(tablet, 'newer', 2000);

  await reconnectApps(tablet, phone);

  expect(listNotes()).toEqual(['newer', 'newer']);
});

test('the loser of a tie adopts the stored version', async () => {
  editOffline(phone, 'first', 1000);
  editOffline(tablet, 'second', 1000);

  await reconnectApps(phone, tablet);

  expect(listNotes()).toEqual(['first', 'first']);
});

test('an edit on a device whose clock is behind beats the version that it changed', async () => {
  editOffline(tablet, 'edited', -HOUR_MS);

  await reconnectApps(tablet, phone);

  expect(listNotes()).toEqual(['edited', 'edited']);
});

test('an edit stamped an hour ahead is restamped with the time of the server', async () => {
  api.clock.advance(5000);
  editOffline(phone, 'ahead', HOUR_MS);

  await reconnectApps(phone);

  expect(getServerRecord()?.updatedAt).toBe(api.clock.nowMs());
});

test('the retry of a restamped edit does not overwrite a later edit', async () => {
  api.clock.advance(5000);
  const isRestamped = (body: unknown) =>
    (body as { updatedAt?: number } | undefined)?.updatedAt === api.clock.nowMs();
  api.intercept = ({ body }) => (isRestamped(body) ? 'timeout' : undefined);
  editOffline(phone, 'ahead', HOUR_MS);
  await reconnectApps(phone);
  api.intercept = () => undefined;
  api.clock.advance(20_000);
  editOffline(tablet, 'later', 10_000);

  await reconnectApps(tablet, phone);

  expect(listNotes()).toEqual(['later', 'later']);
});

test('an old edit that is uploaded late still reaches the other device', async () => {
  editOffline(phone, 'old', -HOUR_MS, 'late');
  saveNotes(tablet, 'recent');
  await syncApps(tablet, tablet);

  await reconnectApps(phone, tablet);

  expect(getFlight(tablet, 'late')?.body.notes).toBe('old');
});

test('a deletion reaches the other device', async () => {
  phone.account.flight.repository.remove('flight');

  await syncApps(phone, tablet);

  expect(listFlights(tablet)).toEqual([]);
});

test('an edit made during an upload is uploaded too', async () => {
  api.intercept = ({ route }) => {
    if (route.startsWith('PUT') && getFlight(phone)?.body.notes === 'first') {
      saveNotes(phone, 'second');
    }
    return undefined;
  };
  saveNotes(phone, 'first');

  await syncApps(phone, tablet);

  expect(listNotes()).toEqual(['second', 'second']);
});

test('a new device receives every page', async () => {
  for (let index = 0; index < 450; index += 1) {
    api.getAccount(TEST_EMAIL).putRecord('flights', `copy-${index}`, getServerRecord()!);
  }

  const { repository } = (await createTestApp(api)).account.flight;

  expect(repository.count()._unsafeUnwrap()).toBe(451);
});

test('fields written by a newer release survive an edit', async () => {
  writeOnServer({ futureField: { value: 7 } });
  await syncApps(phone);
  saveNotes(phone, 'edited');

  await syncApps(phone);

  expect(getServerRecord()?.body).toMatchObject({ notes: 'edited', futureField: { value: 7 } });
});

test('a record that this release cannot read is hidden and left unchanged', async () => {
  writeOnServer({ takeoffAtMs: 'future format' });
  api.requests.length = 0;

  await syncApps(phone);

  expect(phone.account.flight.repository.count()._unsafeUnwrap()).toBe(0);
  expect(listRoutes(api, 'PUT')).toEqual([]);
});

describe('while remote edits are held', () => {
  let release: () => void;

  beforeEach(async () => {
    release = phone.account.flight.repository.holdRemoteEdits(['flight']);
    saveNotes(tablet, 'remote');
    await syncApps(tablet, phone);
  });

  test('the record does not change', () => {
    expect(getFlight(phone)?.body.notes).toBe('original');
  });

  test('ending the hold applies the edit', () => {
    release();

    expect(getFlight(phone)?.body.notes).toBe('remote');
  });

  test('a relaunch without the hold applies the edit', async () => {
    const relaunched = await phone.relaunch({ isOnline: false });

    expect(getFlight(relaunched)?.body.notes).toBe('remote');
  });
});
