import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  deleteDatabaseSync,
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseService } from '../database';

// In WAL mode, NORMAL keeps every commit through a crash of the app without an fsync per commit.
const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON;';

/**
 * Drizzle prepares a statement for each query and never finalizes it, and neither does garbage
 * collection, so native memory would grow with every fix. The returned client prepares each SQL
 * text once; closing it finalizes them all.
 */
function createCachingClient(client: SQLiteDatabase): SQLiteDatabase {
  const statementBySql = new Map<string, SQLiteStatement>();
  const cachingClient: SQLiteDatabase = Object.create(client);
  cachingClient.prepareSync = (sql) => {
    const statement = statementBySql.get(sql) ?? client.prepareSync(sql);
    statementBySql.set(sql, statement);
    return statement;
  };
  return cachingClient;
}

function openConnection(name: string) {
  const client = openDatabaseSync(name);
  client.execSync(CONNECTION_PRAGMAS);
  return drizzle(createCachingClient(client));
}

export function createExpoDatabaseService(): DatabaseService {
  const connections = new Map<string, ReturnType<typeof openConnection>>();

  function open(name: string) {
    const connection = connections.get(name) ?? openConnection(name);
    connections.set(name, connection);
    return connection;
  }

  return {
    open,
    delete: (name) => {
      // `deleteDatabaseSync` throws for a missing file and leaves the WAL file behind. Opening
      // creates the former, and closing removes the latter.
      open(name).$client.closeSync();
      connections.delete(name);
      deleteDatabaseSync(name);
    },
  };
}
