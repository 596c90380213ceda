import { type Result, ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { Clock } from '@/core/platform/clock';

import { createDownloadQueue, type DownloadActivities } from '../../domain/download-queue';
import type { NewRegion, OfflineRegion, RegionListRepository } from '../../domain/offline-region';
import type { RegionContent } from '../../domain/region-content';

export interface RegionStoreState {
  /** Newest first. */
  readonly regions: readonly OfflineRegion[];
  readonly activities: DownloadActivities;
  readonly add: (region: NewRegion) => Result<void, AppError>;
  /** Resumes an incomplete download, or updates a complete region. */
  readonly download: (id: string) => void;
  /** Keeps what has arrived, for `download` to resume. */
  readonly cancel: (id: string) => void;
  readonly remove: (id: string) => ResultAsync<void, AppError>;
  readonly retryFailed: () => void;
  readonly dispose: () => void;
}

export type RegionStore = StoreApi<RegionStoreState>;

interface RegionStoreDependencies {
  readonly list: RegionListRepository;
  readonly content: RegionContent;
  readonly clock: Clock;
  readonly createId: () => string;
}

/** Continues the downloads that the last launch left incomplete. */
export function createRegionStore(dependencies: RegionStoreDependencies): RegionStore {
  const { list, content, clock, createId } = dependencies;
  const findRegion = (id: string) => store.getState().regions.find((region) => region.id === id);
  const createDownload = () => ({
    startedAtMs: clock.nowMs(),
    fraction: 0,
    tileCount: 0,
    isCancelled: false,
  });

  /** The change holds even if it cannot be written, since a lost one only repeats work. */
  function patchRegion(id: string, patch: Partial<OfflineRegion>): Result<void, AppError> {
    const regions = store
      .getState()
      .regions.map((region) => (region.id === id ? { ...region, ...patch } : region));
    store.setState({ regions });
    return list.write(regions);
  }

  function patchDownload(id: string, patch: Partial<NonNullable<OfflineRegion['download']>>): void {
    const download = findRegion(id)?.download;
    if (!download) return;
    // A resumed download passes through the steps that it has already done.
    const fraction = Math.max(download.fraction, patch.fraction ?? 0);
    patchRegion(id, { download: { ...download, ...patch, fraction } });
  }

  function replaceRegions(regions: readonly OfflineRegion[]): Result<void, AppError> {
    return list.write(regions).andTee(() => store.setState({ regions }));
  }

  async function runDownload(id: string, signal: AbortSignal): Promise<AppError | null> {
    const region = findRegion(id);
    if (!region?.download) return null;
    // A download that was resumed weeks later is as old as its first part.
    const downloadedAtMs = region.download.startedAtMs;
    const result = await content
      .download(region, { signal, onProgress: (progress) => patchDownload(id, progress) })
      .map((sizeBytes) => patchRegion(id, { sizeBytes, downloadedAtMs, download: null }));
    return result.isErr() ? result.error : null;
  }

  function removeRegion(id: string): ResultAsync<void, AppError> {
    const listOthers = () => store.getState().regions.filter((region) => region.id !== id);
    return ResultAsync.fromSafePromise(queue.cancel(id)).andThen(() => {
      const region = findRegion(id);
      // An interrupted deletion must not leave a region that claims to be whole. The files go
      // before the record does, because a full disk accepts no write until then.
      patchRegion(id, {
        downloadedAtMs: null,
        download: { ...createDownload(), isCancelled: true },
      });
      return region
        ? content.delete(region, listOthers()).andThen(() => replaceRegions(listOthers()))
        : replaceRegions(listOthers());
    });
  }

  const queue = createDownloadQueue(runDownload, (activities) => store.setState({ activities }));
  const store: RegionStore = createStore<RegionStoreState>((_set, get) => ({
    regions: list.read(),
    activities: {},
    add(newRegion) {
      const id = createId();
      const region = { ...newRegion, id, downloadedAtMs: null, download: createDownload() };
      return replaceRegions([region, ...get().regions]).andTee(() => queue.enqueue(id));
    },
    download(id) {
      const download = findRegion(id)?.download ?? createDownload();
      patchRegion(id, { download: { ...download, isCancelled: false } });
      queue.enqueue(id);
    },
    cancel(id) {
      patchDownload(id, { isCancelled: true });
      void queue.cancel(id);
    },
    remove: removeRegion,
    retryFailed: () => queue.retryFailed(),
    dispose: () => queue.dispose(),
  }));

  for (const { id, download } of store.getState().regions) {
    if (download && !download.isCancelled) queue.enqueue(id);
  }
  return store;
}
