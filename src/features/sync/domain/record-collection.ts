import type { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Unsubscribe } from '@/core/platform/common';
import { createEmitter } from '@/core/platform/emitter';

import { isSameVersion, reconcileRecord } from './reconcile';
import type { RecordDefinition, RecordType } from './record-repository';
import { computeSortKey, type RecordVersion } from './record-version';
import type { FileTable, RecordTable, SyncStorage } from './sync-storage';

/** One record type's stored records, shared by its repository and the sync engine. */
export interface RecordCollection {
  readonly type: RecordType;
  read<T>(operation: (records: RecordTable, files: FileTable) => T): Result<T, AppError>;
  /** Runs one transaction, then tells subscribers the ids that `operation` returns. */
  write(
    operation: (records: RecordTable, files: FileTable) => readonly string[]
  ): Result<void, AppError>;
  /** Stores the server's versions, together with the `cursor` that follows them. */
  receive(versions: readonly RecordVersion[], cursor?: number): Result<void, AppError>;
  /** Applies the versions whose hold has ended, and indexes those that have become readable. */
  applyDeferred(): Result<void, AppError>;
  holdRemoteEdits(ids: readonly string[]): () => void;
  /** Tells the engine that a record has been queued. */
  readonly requestUpload: () => void;
  isUploading(id: string): boolean;
  setUploading(id: string, isUploading: boolean): void;
  subscribe(listener: (changedIds: readonly string[]) => void): Unsubscribe;
}

export function createRecordCollection<Body extends object>(
  definition: RecordDefinition<Body>,
  storage: SyncStorage,
  requestUpload: () => void
): RecordCollection {
  const { type } = definition;
  const changes = createEmitter<readonly string[]>();
  const holds = new Set<readonly string[]>();
  const uploadingIds = new Set<string>();

  const isHeld = (id: string) => [...holds].some((ids) => ids.includes(id));

  const write: RecordCollection['write'] = (operation) =>
    storage
      .write((tables) => operation(tables.getRecords(type), tables.files))
      .map((changedIds) => {
        if (changedIds.length > 0) changes.emit(changedIds);
      });

  /** Returns whether the stored record changed. */
  function applyVersion(records: RecordTable, remote: RecordVersion): boolean {
    const local = records.get(remote.id);
    if (local && isHeld(remote.id) && !isSameVersion(local, remote)) {
      records.putHeld(remote);
      return false;
    }
    const reconciled = reconcileRecord(definition, local, remote);
    if (reconciled === local) return false;
    records.put(reconciled);
    if (reconciled.syncState === 'local') requestUpload();
    return true;
  }

  function applyVersions(records: RecordTable, versions: readonly RecordVersion[]): string[] {
    return versions.filter((remote) => applyVersion(records, remote)).map(({ id }) => id);
  }

  function applyReleased(records: RecordTable): string[] {
    const released = records.listHeld().filter(({ id }) => !isHeld(id));
    for (const { id } of released) records.deleteHeld(id);
    return applyVersions(records, released);
  }

  function indexReadable(records: RecordTable): string[] {
    const readable = records
      .listUnreadable()
      .map((record) => ({ ...record, sortKey: computeSortKey(definition, record) }))
      .filter(({ sortKey }) => sortKey !== null);
    for (const record of readable) records.put(record);
    return readable.map(({ id }) => id);
  }

  return {
    type,
    read: (operation) => storage.read((tables) => operation(tables.getRecords(type), tables.files)),
    write,
    receive: (versions, cursor) =>
      write((records) => {
        if (cursor !== undefined) records.setCursor(cursor);
        return applyVersions(records, versions);
      }),
    applyDeferred: () => write((records) => [...applyReleased(records), ...indexReadable(records)]),
    holdRemoteEdits(ids) {
      const hold = [...ids];
      holds.add(hold);
      // If this write fails, the next launch applies the held versions.
      return () => holds.delete(hold) && write(applyReleased);
    },
    requestUpload,
    isUploading: (id) => uploadingIds.has(id),
    setUploading(id, isUploading) {
      if (isUploading) uploadingIds.add(id);
      else uploadingIds.delete(id);
      changes.emit([id]);
    },
    subscribe: changes.subscribe,
  };
}
