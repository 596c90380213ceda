import { okAsync, type ResultAsync } from 'neverthrow';

import type { RecordCollection } from './record-collection';
import type { SyncError, SyncServer } from './sync-server';

/** Stores every page that follows the collection's cursor. An interrupted pull resumes there. */
export function pullRecords(
  collection: RecordCollection,
  server: SyncServer
): ResultAsync<void, SyncError> {
  return collection
    .read((records) => records.getCursor())
    .asyncAndThen((cursor) => server.listRecords(collection.type, cursor))
    .andThrough(({ records, cursor }) =>
      records.length > 0 ? collection.receive(records, cursor) : okAsync()
    )
    .andThen(({ hasMore }) => (hasMore ? pullRecords(collection, server) : okAsync()));
}
