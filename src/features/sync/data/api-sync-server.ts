import type { ApiClient } from '@/core/http/api-client';
import { encodeMultipartBody } from '@/core/platform/multipart';

import type { SyncServer } from '../domain/sync-server';

/** Allows a segment of about 200 kB, or a full page of records, over a weak mobile signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

export function createApiSyncServer(api: ApiClient, createId: () => string): SyncServer {
  return {
    listRecords: (recordType, since) =>
      api.request('get', '/{recordType}', {
        path: { recordType },
        query: { since },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),

    putRecord: (recordType, { id, updatedAt, deleted, body, fileIds }) =>
      api.request('put', '/{recordType}/{id}', {
        path: { recordType, id },
        body: { updatedAt, deleted, body, fileIds: [...fileIds] },
      }),

    uploadFile: ({ id, bytes }) =>
      api
        .request('post', '/files', {
          ...encodeMultipartBody({ id }, { fieldName: 'file', bytes }, createId()),
          timeoutMs: TRANSFER_TIMEOUT_MS,
        })
        .map(() => undefined),

    downloadFile: (id) =>
      api.getBytes('/files/{id}', { path: { id }, timeoutMs: TRANSFER_TIMEOUT_MS }),
  };
}
