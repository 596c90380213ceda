import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type SqliteDatabase = BaseSQLiteDatabase<'sync', unknown>;

/** Like Drizzle's queries, both methods throw when storage fails. */
export interface DatabaseService {
  /**
   * Opens the file `name`, creating it if necessary, with foreign keys enforced. Repeated calls
   * return the same connection.
   */
  open(name: string): SqliteDatabase;
  /** Closes and deletes the file `name`, if it exists. */
  delete(name: string): void;
}
