import type { Result, ResultAsync } from 'neverthrow';
import type { ZodType } from 'zod';

import type { AppError } from '@/core/errors/app-error';
import type { Unsubscribe } from '@/core/platform/common';

export type RecordType =
  | 'flights'
  | 'balloons'
  | 'cylinders'
  | 'load-sheets'
  | 'waypoints'
  | 'settings'
  | 'sensitive-areas';

/** `failed` means that the server refused the record repeatedly; being offline is `local`. */
export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

export type SyncFailure = Pick<AppError, 'kind' | 'code' | 'message'>;

export interface SyncedRecord<Body> {
  readonly id: string;
  readonly body: Body;
  /** Unix time in milliseconds. */
  readonly updatedAt: number;
  readonly syncState: SyncState;
  /** The server's reason while `syncState` is `failed`, otherwise null. */
  readonly failure: SyncFailure | null;
}

/** Immutable content that records name by id. */
export interface RecordFile {
  readonly id: string;
  readonly bytes: Uint8Array;
}

export interface RecordDefinition<Body extends object> {
  readonly type: RecordType;
  /** A field added after a release must be optional or have a default. */
  readonly schema: ZodType<Body>;
  /** The indexed order of `list`. Records with equal keys, or without any, are ordered by id. */
  getSortKey?(body: Body): number;
  /** The files that are uploaded before the record and downloaded after it. */
  getFileIds?(body: Body): readonly string[];
  /**
   * Carries over from the older of two versions what must not be lost. Returns `winner` itself when
   * nothing is missing; any other result is stored as a new edit.
   */
  merge?(winner: Body, loser: Body): Body;
}

/** An inclusive range of sort keys. */
export interface SortKeyRange {
  readonly minSortKey?: number;
  readonly maxSortKey?: number;
}

export interface RecordQuery extends SortKeyRange {
  /** Ascending when omitted. */
  readonly order?: 'ascending' | 'descending';
  readonly limit?: number;
  readonly offset?: number;
}

/**
 * The records of one type in the phone's database. Writes are committed on return and sync later.
 * A record that does not match the schema is kept, but not returned.
 */
export interface RecordRepository<Body extends object> {
  get(id: string): Result<SyncedRecord<Body> | null, AppError>;
  list(query?: RecordQuery): Result<SyncedRecord<Body>[], AppError>;
  count(range?: SortKeyRange): Result<number, AppError>;
  /** Commits the record and its new `files` together. Fields unknown to the schema are kept. */
  save(id: string, body: Body, files?: readonly RecordFile[]): Result<void, AppError>;
  /** Saves `changes` over the stored body. A missing record is a `notFound` error. */
  update(id: string, changes: Partial<Body>): Result<void, AppError>;
  remove(id: string): Result<void, AppError>;
  /** Queues a `failed` record again. */
  retry(id: string): Result<void, AppError>;
  /** Reads a file that a record names, downloading it if it is not on the phone yet. */
  readFile(fileId: string): ResultAsync<Uint8Array, AppError>;
  /** Defers other devices' edits of these records until the returned function is called. */
  holdRemoteEdits(ids: readonly string[]): () => void;
  /** Reports local edits, remote edits and changes of `syncState`. */
  subscribe(listener: (changedIds: readonly string[]) => void): Unsubscribe;
}

export type CreateRecordRepository = <Body extends object>(
  definition: RecordDefinition<Body>
) => RecordRepository<Body>;
