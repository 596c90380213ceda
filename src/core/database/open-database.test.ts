import { createFakePlatform } from '@dev/fakes/fake-platform';
import { sql } from 'drizzle-orm';

import { migrateDatabase } from './open-database';

const FIRST = ['CREATE TABLE first (id TEXT)'];
const SECOND = ['CREATE TABLE second (id TEXT)'];

async function openMigrated() {
  const database = (await createFakePlatform()).database.open('test.db');
  migrateDatabase(database, [FIRST]);
  const listTables = () => database.values(sql`SELECT name FROM sqlite_master`).flat();
  return { database, listTables };
}

test('only new migrations run', async () => {
  const { database, listTables } = await openMigrated();

  migrateDatabase(database, [FIRST, SECOND]);

  expect(listTables()).toEqual(['first', 'second']);
});

test('a failing migration leaves nothing of itself behind', async () => {
  const { database, listTables } = await openMigrated();

  expect(() => migrateDatabase(database, [FIRST, [...SECOND, 'INVALID']])).toThrow();

  expect(listTables()).toEqual(['first']);
});
