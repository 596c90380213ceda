import { okAsync, type ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import { canContinueAfter } from './push-records';
import type { SyncServer } from './sync-server';
import type { SyncStorage } from './sync-storage';

export interface FileDownloader {
  readonly readFile: (id: string) => ResultAsync<Uint8Array, AppError>;
  /** Downloads the files that the phone lacks, one at a time, until the connection or disk fails. */
  downloadMissing(): Promise<void>;
}

export function createFileDownloader(storage: SyncStorage, server: SyncServer): FileDownloader {
  let isDownloading = false;

  const storeFile = (id: string, bytes: Uint8Array) =>
    storage.write(({ files }) => files.put({ id, bytes }, { isUploaded: true }));

  return {
    readFile: (id) =>
      storage
        .read(({ files }) => files.get(id))
        .asyncAndThen((stored) =>
          // A file that cannot be stored is still shown.
          stored ? okAsync(stored) : server.downloadFile(id).andTee((bytes) => storeFile(id, bytes))
        ),

    async downloadMissing() {
      if (isDownloading) return;
      isDownloading = true;
      for (const id of storage.read(({ files }) => files.listMissingIds()).unwrapOr([])) {
        const result = await server.downloadFile(id).andThen((bytes) => storeFile(id, bytes));
        if (result.isErr() && !canContinueAfter(result.error)) break;
      }
      isDownloading = false;
    },
  };
}
