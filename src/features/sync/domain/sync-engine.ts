import { ok, type Result } from 'neverthrow';

import type { AppStateService } from '@/core/platform/app-state';
import type { Clock } from '@/core/platform/clock';
import type { Unsubscribe } from '@/core/platform/common';
import { createEmitter } from '@/core/platform/emitter';
import type { NetworkService } from '@/core/platform/network';

import { createRecordRepository } from './create-record-repository';
import { createFileDownloader } from './file-downloader';
import { pullRecords } from './pull-records';
import { canContinueAfter, pushRecords } from './push-records';
import { createRecordCollection, type RecordCollection } from './record-collection';
import type { CreateRecordRepository, RecordType } from './record-repository';
import { createSyncScheduler, type SyncScope } from './sync-scheduler';
import type { SyncError, SyncServer } from './sync-server';
import type { SyncStatus } from './sync-status';
import type { SyncStorage, UnsyncedCounts } from './sync-storage';

export interface SyncEngine {
  /** Registers a record type, once. Only registered types are synced. */
  readonly createRepository: CreateRecordRepository;
  /** Syncs every type. Resolves when the run has ended, successfully or not. */
  readonly syncNow: () => Promise<void>;
  getStatus(): SyncStatus;
  countUnsynced(): UnsyncedCounts;
  /** Reports a change of the status or of any record. */
  subscribe(listener: () => void): Unsubscribe;
  readonly dispose: () => void;
}

interface Dependencies {
  readonly storage: SyncStorage;
  readonly server: SyncServer;
  readonly clock: Clock;
  readonly network: NetworkService;
  readonly appState: AppStateService;
}

function hasQueuedRecords(collection: RecordCollection): boolean {
  return collection.read((records) => records.listQueuedIds().length > 0).unwrapOr(true);
}

export function createSyncEngine({ storage, server, ...device }: Dependencies): SyncEngine {
  const collections = new Map<RecordType, RecordCollection>();
  const changes = createEmitter<void>();
  const downloader = createFileDownloader(storage, server);
  let status: SyncStatus = { status: 'idle' };

  async function runSync(scope: SyncScope): Promise<Result<void, SyncError>> {
    let outcome: Result<void, SyncError> = ok();
    for (const collection of collections.values()) {
      if (scope === 'queued' && !hasQueuedRecords(collection)) continue;
      // Pulling first lets a queued edit merge the server's version before replacing it.
      const pulled = await pullRecords(collection, server);
      const result = pulled.isOk() ? await pushRecords(collection, server) : pulled;
      if (result.isOk()) continue;
      if (!canContinueAfter(result.error)) return result;
      outcome = result;
    }
    void downloader.downloadMissing();
    return outcome;
  }

  const scheduler = createSyncScheduler({
    ...device,
    runSync,
    onStatus(nextStatus) {
      status = nextStatus;
      changes.emit();
    },
  });

  return {
    createRepository(definition) {
      if (collections.has(definition.type)) {
        throw new Error(`Record type "${definition.type}" is already registered`);
      }
      const collection = createRecordCollection(definition, storage, scheduler.syncQueued);
      collections.set(definition.type, collection);
      collection.subscribe(() => changes.emit());
      // Deferred, so that a flight that resumes at launch can renew its holds first.
      void Promise.resolve().then(collection.applyDeferred);
      const { readFile } = downloader;
      return createRecordRepository({ definition, collection, clock: device.clock, readFile });
    },
    syncNow: scheduler.syncNow,
    getStatus: () => status,
    countUnsynced: () =>
      storage
        .read((tables) => tables.countUnsynced())
        .unwrapOr({ unsyncedCount: 0, failedCount: 0 }),
    subscribe: changes.subscribe,
    dispose: scheduler.dispose,
  };
}
