import { sql } from 'drizzle-orm';
import type { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { DatabaseService, SqliteDatabase } from '@/core/platform/database';

import { MIGRATIONS } from './migrations';
import { tryStorage } from './try-storage';

/** Applies each migration beyond `PRAGMA user_version` in a transaction of its own. */
export function migrateDatabase(database: SqliteDatabase, migrations = MIGRATIONS): void {
  const [row] = database.all<{ user_version: number }>(sql`PRAGMA user_version`);
  const appliedCount = row?.user_version ?? 0;
  migrations.slice(appliedCount).forEach((statements, index) => {
    database.transaction((transaction) => {
      for (const statement of statements) transaction.run(sql.raw(statement));
      transaction.run(sql.raw(`PRAGMA user_version = ${appliedCount + index + 1}`));
    });
  });
}

/** Opens the file `name` and brings its schema up to date. */
export function openDatabase(
  service: DatabaseService,
  name: string
): Result<SqliteDatabase, AppError> {
  return tryStorage(`open ${name}`, () => {
    const database = service.open(name);
    migrateDatabase(database);
    return database;
  });
}
