import { err, ok } from 'neverthrow';

import { createAppError } from '@/core/errors/app-error';
import type { Clock } from '@/core/platform/clock';

import { createEdit, createTombstone } from './create-edit';
import type { RecordCollection } from './record-collection';
import type { RecordDefinition, RecordRepository, SyncedRecord } from './record-repository';
import { type LocalRecord, parseBody, QUEUED } from './record-version';

interface Dependencies<Body extends object> {
  readonly definition: RecordDefinition<Body>;
  readonly collection: RecordCollection;
  readonly clock: Clock;
  readonly readFile: RecordRepository<Body>['readFile'];
}

export function createRecordRepository<Body extends object>({
  definition,
  collection,
  clock,
  readFile,
}: Dependencies<Body>): RecordRepository<Body> {
  function toSyncedRecord(record: LocalRecord): SyncedRecord<Body> | null {
    const { id, updatedAt, failure } = record;
    const body = parseBody(definition, record);
    const isUploading = record.syncState === 'local' && collection.isUploading(id);
    const syncState = isUploading ? 'uploading' : record.syncState;
    return body && { id, body, updatedAt, syncState, failure };
  }

  function queueChange(id: string, change: (stored: LocalRecord) => LocalRecord | null) {
    return collection
      .write((records) => {
        const stored = records.get(id);
        const changed = stored && change(stored);
        if (!changed) return [];
        records.put(changed);
        return [id];
      })
      .andTee(collection.requestUpload);
  }

  const get: RecordRepository<Body>['get'] = (id) =>
    collection.read((records) => records.get(id)).map((record) => record && toSyncedRecord(record));

  const save: RecordRepository<Body>['save'] = (id, body, newFiles = []) => {
    // A body that fails the schema would be stored but never shown again.
    const { data, error } = definition.schema.safeParse(body);
    if (error) {
      const message = `Invalid body for ${definition.type} record "${id}": ${error.message}`;
      return err(createAppError('invalidInput', message));
    }
    return collection
      .write((records, files) => {
        for (const file of newFiles) files.put(file, { isUploaded: false });
        records.put(createEdit(definition, records.get(id), { id, body: data }, clock.nowMs()));
        return [id];
      })
      .andTee(collection.requestUpload);
  };

  return {
    get,
    list: (query = {}) =>
      collection
        .read((records) => records.list(query))
        .map((records) => records.flatMap((record) => toSyncedRecord(record) ?? [])),
    count: (range = {}) => collection.read((records) => records.count(range)),
    save,
    update: (id, changes) =>
      get(id)
        .andThen((record) =>
          record ? ok(record) : err(createAppError('notFound', `No ${definition.type} "${id}"`))
        )
        .andThen(({ body }) => save(id, { ...body, ...changes })),
    remove: (id) =>
      queueChange(id, (stored) => (stored.deleted ? null : createTombstone(stored, clock.nowMs()))),
    retry: (id) =>
      queueChange(id, (stored) =>
        stored.syncState === 'failed' ? { ...stored, ...QUEUED } : null
      ),
    readFile,
    holdRemoteEdits: collection.holdRemoteEdits,
    subscribe: collection.subscribe,
  };
}
