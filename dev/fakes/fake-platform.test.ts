import { sql } from 'drizzle-orm';
import { okAsync } from 'neverthrow';

import type { LocationFix } from '@/core/platform/location';

import { createFakePlatform } from './fake-platform';

const BYTES = Uint8Array.of(1, 2, 3);
const FIX: LocationFix = {
  lat: 47.8,
  lon: 11.2,
  timeMs: 0,
  altitudeMslM: 600,
  accuracyM: 5,
  speedMps: 0,
  courseDeg: null,
};

test('a committed row survives a restart', async () => {
  const platform = await createFakePlatform();
  platform.database.open('test.db').run(sql`create table points as select 7 as id`);

  const restarted = await platform.restart();

  expect(restarted.database.open('test.db').all(sql`select id from points`)).toEqual([{ id: 7 }]);
});

test('foreign keys stay enforced after a snapshot', async () => {
  const { database } = await createFakePlatform();
  const connection = database.open('test.db');
  connection.run(sql`create table points (id integer)`);

  database.saveSnapshots();

  expect(connection.all(sql`pragma foreign_keys`)).toEqual([{ foreign_keys: 1 }]);
});

test('moving a directory replaces the destination', async () => {
  const { files } = await createFakePlatform();
  await files.writeBytes('region/old.png', BYTES);
  await files.writeBytes('staging/12/new.png', BYTES);

  await files.move('staging', 'region');

  expect((await files.list('region'))._unsafeUnwrap()).toEqual([{ name: '12', isDirectory: true }]);
});

test('a download fails with a storage error on a full disk', async () => {
  const platform = await createFakePlatform({ fetchBytes: () => okAsync(BYTES) });
  platform.isDiskFull.set(true);

  const result = await platform.files.download('http://tiles.invalid/0.png', '0.png');

  expect(result._unsafeUnwrapErr().kind).toBe('storage');
});

test('foreground updates deliver no fix in the background', async () => {
  const { location, appState } = await createFakePlatform();
  const listener = jest.fn();
  location.subscribe(listener);
  await location.startForegroundUpdates();

  appState.setForeground(false);
  location.emitFix(FIX);

  expect(listener).not.toHaveBeenCalled();
});
