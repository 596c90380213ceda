import { createErrorResponse } from '@dev/fakes/api/fake-account';
import { createFakeApi, type FakeApi, type FakeOutcome } from '@dev/fakes/api/fake-api';
import { getFlight, listRoutes, saveNotes, syncApps } from '@dev/fakes/api/synced-devices';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  type TestApp,
} from '@dev/fakes/api/test-app';

import { MINUTE_MS } from '@/core/units/time-format';

let api: FakeApi;
let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  api = createFakeApi();
  app = await createTestApp(api);
});
afterEach(() => {
  disposeTestApps();
  jest.useRealTimers();
});

const getSyncState = () => app.account.sync.store.getState();

async function advanceTime(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

async function saveWithOutcome(outcome: FakeOutcome): Promise<void> {
  api.intercept = ({ route }) => (route === 'PUT /flights/flight' ? outcome : undefined);
  saveNotes(app, 'notes');
  await flushPromises();
}

test('a change goes from local through uploading to synced by itself', async () => {
  const states: unknown[] = [];
  app.account.flight.repository.subscribe(() => states.push(getFlight(app)?.syncState));

  saveNotes(app, 'notes');
  await flushPromises();

  expect([...new Set(states)]).toEqual(['local', 'uploading', 'synced']);
});

test('a change made offline is counted, and stays local', async () => {
  app.platform.network.setOnline(false);
  saveNotes(app, 'notes');

  await advanceTime(60 * MINUTE_MS);

  expect(getSyncState()).toMatchObject({ state: { status: 'offline' }, unsyncedCount: 1 });
  expect(getFlight(app)?.syncState).toBe('local');
});

test('reconnecting uploads a queued change', async () => {
  app.platform.network.setOnline(false);
  saveNotes(app, 'notes');
  await flushPromises();

  app.platform.network.setOnline(true);
  await flushPromises();

  expect(getFlight(app)?.syncState).toBe('synced');
});

test('returning to the foreground syncs', async () => {
  app.platform.appState.setForeground(false);
  api.requests.length = 0;

  app.platform.appState.setForeground(true);
  await flushPromises();

  expect(listRoutes(api, 'GET /flights')).toHaveLength(1);
});

test('sync repeats every five minutes', async () => {
  api.requests.length = 0;

  await advanceTime(15 * MINUTE_MS);

  expect(listRoutes(api, 'GET /flights')).toHaveLength(3);
});

describe.each<[string, FakeOutcome]>([
  ['no route to the server', 'offline'],
  ['a timeout', 'timeout'],
  ['429', createErrorResponse(429, 'rate_limited')],
  ['500', createErrorResponse(500, 'internal')],
  ['503', createErrorResponse(503, 'unavailable')],
  ["a proxy's 403", { status: 403, data: 'Forbidden' }],
  ["a captive portal's page", { status: 200, data: '', headers: { 'content-type': 'text/html' } }],
])('after %s', (_, outcome) => {
  beforeEach(() => saveWithOutcome(outcome));

  test('the record is retried with backoff and never fails', async () => {
    await advanceTime(MINUTE_MS + 30_000);

    expect(listRoutes(api, 'PUT')).toHaveLength(6);
    expect(getFlight(app)?.syncState).toBe('local');
  });
});

test('a retry waits for Retry-After', async () => {
  const headers = { 'retry-after': '30' };
  await saveWithOutcome({ ...createErrorResponse(429, 'rate_limited'), headers });

  await advanceTime(29_000);

  expect(listRoutes(api, 'PUT')).toHaveLength(1);
});

describe('a record that the server keeps refusing', () => {
  beforeEach(async () => {
    await saveWithOutcome(createErrorResponse(422, 'invalid_value'));
    saveNotes(app, 'notes', 'other');
    await advanceTime(10 * MINUTE_MS);
  });

  test('fails after three attempts, with the reason and its data', () => {
    expect(listRoutes(api, 'PUT /flights/flight')).toHaveLength(3);
    expect(getFlight(app)).toMatchObject({
      syncState: 'failed',
      failure: { kind: 'rejected', code: 'invalid_value' },
      body: { notes: 'notes' },
    });
  });

  test('does not block other records', () => {
    expect(getFlight(app, 'other')?.syncState).toBe('synced');
  });

  test('is uploaded on retry', async () => {
    api.intercept = () => undefined;

    app.account.flight.repository.retry('flight');
    await flushPromises();

    expect(getFlight(app)).toMatchObject({ syncState: 'synced', failure: null });
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    api.revokeTokens();
    saveNotes(app, 'notes');
    await syncApps(app);
  });

  test('sync asks for sign-in and keeps the change', () => {
    expect(getSyncState()).toMatchObject({ state: { status: 'signInRequired' }, unsyncedCount: 1 });
  });

  test('signing in again uploads the change', async () => {
    await app.signIn();

    expect(getFlight(app)?.syncState).toBe('synced');
  });
});

test('saving on a full disk returns a storage error', () => {
  saveNotes(app, 'notes');
  app.platform.isDiskFull.set(true);

  const result = app.account.flight.repository.update('flight', { notes: 'edited' });

  expect(result._unsafeUnwrapErr().kind).toBe('storage');
});
