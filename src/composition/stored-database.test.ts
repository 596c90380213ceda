import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeApi } from '@dev/fakes/api/fake-api';
import { getFlight, listFlights, loadTrack } from '@dev/fakes/api/synced-devices';
import { disposeTestApps, launchTestApp, type TestApp } from '@dev/fakes/api/test-app';
import { createFakePlatform } from '@dev/fakes/fake-platform';

// The fixture has schema version 1: one unsynced flight of 100 points, and a flight that was
// interrupted after 120. Never regenerate it; add another beside it.
const FIXTURE_PATH = path.join(__dirname, '../../dev/fixtures/phone-schema-1.sqlite');

let app: TestApp;

beforeEach(async () => {
  const databases = new Map([['account-user-1.db', new Uint8Array(readFileSync(FIXTURE_PATH))]]);
  const storage = { databases, files: new Map(), secrets: new Map() };
  const api = createFakeApi();
  api.intercept = ({ route }) => (route === 'POST /auth/verify' ? undefined : 'offline');
  app = launchTestApp(api, await createFakePlatform({ storage }));
  await app.signIn();
});
afterEach(disposeTestApps);

test('the saved flight opens with its track, and is still queued', async () => {
  expect(getFlight(app)).toMatchObject({ syncState: 'local', body: { notes: 'Calm morning' } });
  expect(await loadTrack(app)).toHaveLength(100);
});

test('the interrupted flight can be saved with all its points', () => {
  app.account.recording.store.getState().stop();

  expect(listFlights(app).map(({ pointCount }) => pointCount)).toEqual([100, 120]);
});
