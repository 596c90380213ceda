import { count, eq } from 'drizzle-orm';

import { tryStorage } from '@/core/database/try-storage';
import type { SqliteDatabase } from '@/core/platform/database';

import type { LocalRecord } from '../domain/record-version';
import type { SyncStorage, SyncTables } from '../domain/sync-storage';
import { createFileTable } from './file-table';
import { createRecordTable } from './record-table';
import { records } from './sync-tables';

export function createSqliteSyncStorage(database: SqliteDatabase): SyncStorage {
  function countRecords(syncState: LocalRecord['syncState']): number {
    const query = database.select({ value: count() }).from(records);
    return query.where(eq(records.syncState, syncState)).all()[0]?.value ?? 0;
  }

  const tables: SyncTables = {
    files: createFileTable(database),
    getRecords: (type) => createRecordTable(database, type),
    countUnsynced() {
      const failedCount = countRecords('failed');
      return { unsyncedCount: countRecords('local') + failedCount, failedCount };
    },
  };

  return {
    read: (operation) => tryStorage('read records', () => operation(tables)),
    // There is one synchronous connection, so the tables' queries run inside the transaction.
    write: (operation) =>
      tryStorage('write records', () => database.transaction(() => operation(tables))),
  };
}
