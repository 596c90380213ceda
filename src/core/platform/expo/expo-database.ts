import { drizzle } from 'drizzle-orm/expo-sqlite';
import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';

import type { DatabaseService } from '../database';

// In WAL mode, NORMAL keeps every commit through a crash of the app without an fsync per commit.
const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON;';

function openConnection(name: string) {
  const client = openDatabaseSync(name);
  client.execSync(CONNECTION_PRAGMAS);
  return drizzle(client);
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
