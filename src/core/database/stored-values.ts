import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SqliteDatabase } from '@/core/platform/database';
import { parseJson } from '@/core/storage/parse-json';
import type { CreateStoredValue } from '@/core/storage/stored-value';

import { tryStorage } from './try-storage';

const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});

export function createStoredValueFactory(database: SqliteDatabase): CreateStoredValue {
  return (key, schema) => {
    const hasKey = eq(storedValues.key, key);
    return {
      get: () =>
        tryStorage(`read ${key}`, () => database.select().from(storedValues).where(hasKey).all())
          .map(([row]) => (row ? parseJson(row.value, schema) : null))
          .unwrapOr(null),
      set: (content) =>
        tryStorage(`write ${key}`, () => {
          const value = JSON.stringify(content);
          database
            .insert(storedValues)
            .values({ key, value })
            .onConflictDoUpdate({ target: storedValues.key, set: { value } })
            .run();
        }),
      clear: () =>
        tryStorage(`clear ${key}`, () => {
          database.delete(storedValues).where(hasKey).run();
        }),
    };
  };
}
