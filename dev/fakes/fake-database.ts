import { drizzle } from 'drizzle-orm/sql-js';
import type { Database, SqlJsStatic } from 'sql.js';

import type { DatabaseService, SqliteDatabase } from '@/core/platform/database';
import { createEmitter, type Emitter, type Observable } from '@/core/platform/emitter';

const ENABLE_FOREIGN_KEYS = 'PRAGMA foreign_keys = ON';
const READ_QUERY = /^\s*select\b/i;
const GROWING_QUERY = /^\s*(insert|update|replace)\b/i;

export interface FakeDatabaseService extends DatabaseService {
  /** Reports every statement that may write, before it runs. */
  readonly subscribeToWrites: Emitter<void>['subscribe'];
  /** Copies each database that has changed into `snapshots`. Call it outside a transaction. */
  saveSnapshots(): void;
}

interface Connection {
  readonly client: Database;
  readonly database: SqliteDatabase;
}

/** In-memory SQLite databases, each opened from its entry in `snapshots`, if it has one. */
export function createFakeDatabaseService(
  sqlJs: SqlJsStatic,
  snapshots: Map<string, Uint8Array>,
  isDiskFull: Observable<boolean>
): FakeDatabaseService {
  const connections = new Map<string, Connection>();
  const changedNames = new Set<string>();
  const writes = createEmitter<void>();

  function openConnection(name: string): Connection {
    // sql.js writes into the array that it is given.
    const client = new sqlJs.Database(snapshots.get(name)?.slice());
    client.run(ENABLE_FOREIGN_KEYS);

    function logQuery(query: string): void {
      if (READ_QUERY.test(query)) return;
      if (isDiskFull.get() && GROWING_QUERY.test(query)) {
        throw new Error('database or disk is full');
      }
      changedNames.add(name);
      writes.emit();
    }

    return { client, database: drizzle(client, { logger: { logQuery } }) };
  }

  return {
    open: (name) => {
      const connection = connections.get(name) ?? openConnection(name);
      connections.set(name, connection);
      return connection.database;
    },
    delete: (name) => {
      connections.get(name)?.client.close();
      connections.delete(name);
      snapshots.delete(name);
    },
    subscribeToWrites: writes.subscribe,
    saveSnapshots: () => {
      for (const [name, { client }] of connections) {
        if (!changedNames.delete(name)) continue;
        snapshots.set(name, client.export());
        // Exporting reopens the connection, which resets its pragmas.
        client.run(ENABLE_FOREIGN_KEYS);
      }
    },
  };
}
