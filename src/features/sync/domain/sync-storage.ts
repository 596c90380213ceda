import type { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import type { RecordFile, RecordQuery, RecordType, SortKeyRange } from './record-repository';
import type { LocalRecord, RecordVersion } from './record-version';

export interface UnsyncedCounts {
  /** Records and deletions that the server does not have yet, failed ones included. */
  readonly unsyncedCount: number;
  readonly failedCount: number;
}

export interface RecordTable {
  get(id: string): LocalRecord | null;
  /** Lists the records that have a sort key. */
  list(query: RecordQuery): LocalRecord[];
  count(range: SortKeyRange): number;
  listQueuedIds(): string[];
  /** Lists the live records without a sort key. */
  listUnreadable(): LocalRecord[];
  /** Also deletes the files that no record names any longer. */
  put(record: LocalRecord): void;
  getCursor(): number;
  setCursor(cursor: number): void;
  listHeld(): RecordVersion[];
  putHeld(version: RecordVersion): void;
  deleteHeld(id: string): void;
}

export interface FileTable {
  get(id: string): Uint8Array | null;
  put(file: RecordFile, options: { readonly isUploaded: boolean }): void;
  /** True for a file that is on the phone and not known to be on the server. */
  needsUpload(id: string): boolean;
  setUploaded(id: string, isUploaded: boolean): void;
  /** Lists the files that records name and the phone lacks, highest sort key first. */
  listMissingIds(): string[];
}

export interface SyncTables {
  readonly files: FileTable;
  getRecords(type: RecordType): RecordTable;
  countUnsynced(): UnsyncedCounts;
}

/** The tables throw when storage fails, so they are reachable only inside these two calls. */
export interface SyncStorage {
  read<T>(operation: (tables: SyncTables) => T): Result<T, AppError>;
  /** Runs `operation` in one transaction. */
  write<T>(operation: (tables: SyncTables) => T): Result<T, AppError>;
}
