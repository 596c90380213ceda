import { err, errAsync, ok, okAsync, type Result, type ResultAsync } from 'neverthrow';

import type { RecordCollection } from './record-collection';
import type { LocalRecord } from './record-version';
import { isRefusal, type SyncError, type SyncServer } from './sync-server';

const MAX_REFUSAL_COUNT = 3;

/** Changes the record that was sent, unless the user has edited it since. */
function updateSentRecord(
  collection: RecordCollection,
  sent: LocalRecord,
  changes: Partial<LocalRecord>
) {
  return collection.write((records) => {
    if (records.get(sent.id)?.updatedAt !== sent.updatedAt) return [];
    records.put({ ...sent, ...changes });
    return [sent.id];
  });
}

function setUploaded(collection: RecordCollection, ids: readonly string[], isUploaded: boolean) {
  return collection.write((_, files) => {
    for (const id of ids) files.setUploaded(id, isUploaded);
    return [];
  });
}

function uploadFile(collection: RecordCollection, server: SyncServer, id: string) {
  return collection
    .read((_, files) => (files.needsUpload(id) ? files.get(id) : null))
    .asyncAndThen((bytes) =>
      bytes
        ? server.uploadFile({ id, bytes }).andThen(() => setUploaded(collection, [id], true))
        : okAsync()
    );
}

function sendRecord(collection: RecordCollection, server: SyncServer, record: LocalRecord) {
  return record.fileIds
    .reduce<ResultAsync<void, SyncError>>(
      (previous, id) => previous.andThen(() => uploadFile(collection, server, id)),
      okAsync()
    )
    .andThen(() => server.putRecord(collection.type, record))
    .andThen((stored) => collection.receive([stored]));
}

/** Removes the cause of a refusal that the phone can fix. Returns null for any other error. */
function correctRefusal(collection: RecordCollection, sent: LocalRecord, error: SyncError) {
  if (error.missingFileIds) return setUploaded(collection, error.missingFileIds, false);
  if (error.serverTimeMs === undefined) return null;
  // The new stamp is stored, so that a retry cannot overtake another device's later edit.
  const updatedAt = Math.max(error.serverTimeMs, sent.baseUpdatedAt + 1);
  return updateSentRecord(collection, sent, { updatedAt });
}

/** Succeeds when the record has become `failed`, since there is then nothing left to retry. */
function countRefusal(collection: RecordCollection, sent: LocalRecord, error: SyncError) {
  const refusalCount = sent.refusalCount + 1;
  if (refusalCount < MAX_REFUSAL_COUNT) {
    return updateSentRecord(collection, sent, { refusalCount }).andThen(() => err(error));
  }
  const failure = { kind: error.kind, code: error.code, message: error.message };
  return updateSentRecord(collection, sent, { refusalCount, failure, syncState: 'failed' });
}

function pushRecord(
  collection: RecordCollection,
  server: SyncServer,
  id: string,
  correctedCodes: readonly (string | undefined)[] = []
): ResultAsync<void, SyncError> {
  return collection
    .read((records) => records.get(id))
    .asyncAndThen((record) => {
      if (record?.syncState !== 'local') return okAsync();
      return sendRecord(collection, server, record).orElse((error) => {
        if (!isRefusal(error)) return errAsync(error);
        const correction =
          !correctedCodes.includes(error.code) && correctRefusal(collection, record, error);
        if (!correction) return countRefusal(collection, record, error);
        return correction.asyncAndThen(() =>
          pushRecord(collection, server, id, [...correctedCodes, error.code])
        );
      });
    });
}

/** Whether other requests may still succeed after `error`. */
export function canContinueAfter(error: SyncError): boolean {
  return isRefusal(error) || error.kind === 'server';
}

/** Sends each queued record after its files. One bad record does not block the others. */
export async function pushRecords(
  collection: RecordCollection,
  server: SyncServer
): Promise<Result<void, SyncError>> {
  const queuedIds = collection.read((records) => records.listQueuedIds());
  if (queuedIds.isErr()) return err(queuedIds.error);
  let outcome: Result<void, SyncError> = ok();
  for (const id of queuedIds.value) {
    collection.setUploading(id, true);
    const result = await pushRecord(collection, server, id);
    collection.setUploading(id, false);
    if (result.isOk()) continue;
    if (!canContinueAfter(result.error)) return result;
    outcome = result;
  }
  return outcome;
}
