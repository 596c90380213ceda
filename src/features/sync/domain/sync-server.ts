import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import type { RecordFile, RecordType } from './record-repository';
import type { RecordVersion } from './record-version';

export interface SyncError extends AppError {
  readonly retryAfterMs?: number;
  /** Set when the server refused an `updatedAt` that is ahead of its clock. */
  readonly serverTimeMs?: number;
  /** Set when the server lacks files that the record names. */
  readonly missingFileIds?: readonly string[];
}

export interface RecordPage {
  readonly records: readonly RecordVersion[];
  readonly cursor: number;
  readonly hasMore: boolean;
}

export interface SyncServer {
  listRecords(type: RecordType, cursor: number): ResultAsync<RecordPage, SyncError>;
  /** Returns the version that the server holds afterwards, which may be another device's. */
  putRecord(type: RecordType, version: RecordVersion): ResultAsync<RecordVersion, SyncError>;
  uploadFile(file: RecordFile): ResultAsync<void, SyncError>;
  downloadFile(id: string): ResultAsync<Uint8Array, SyncError>;
}

/** Whether the server declined this request in particular, rather than being out of reach. */
export function isRefusal({ kind }: AppError): boolean {
  return kind === 'rejected' || kind === 'forbidden' || kind === 'notFound';
}
