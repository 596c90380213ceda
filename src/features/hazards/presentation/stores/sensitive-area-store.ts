import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { RecordRepository } from '@/features/sync/domain/record-repository';

import { createSpatialIndex } from '../../domain/geometry/spatial-index';
import {
  type HazardIndex,
  type OutlinedSensitiveArea,
  outlineSensitiveAreas,
} from '../../domain/hazard-index';
import type { SensitiveAreaBody } from '../../domain/sensitive-area';

export interface SensitiveAreaStoreState {
  /** Sorted by name. */
  readonly areas: readonly OutlinedSensitiveArea[];
  readonly index: HazardIndex['sensitiveAreas'];
  /** Set while the areas cannot be read; `areas` then holds the last ones that could. */
  readonly error: AppError | null;
  /** A null `id` creates an area. */
  readonly save: (id: string | null, body: SensitiveAreaBody) => Result<void, AppError>;
  readonly remove: (id: string) => Result<void, AppError>;
}

export type SensitiveAreaStore = StoreApi<SensitiveAreaStoreState>;

export function createSensitiveAreaStore(
  records: RecordRepository<SensitiveAreaBody>,
  createId: () => string
): SensitiveAreaStore {
  const store = createStore<SensitiveAreaStoreState>(() => ({
    areas: [],
    index: createSpatialIndex([]),
    error: null,
    save: (id, body) => records.save(id ?? createId(), body),
    remove: (id) => records.remove(id),
  }));
  /** An area is outlined again only when its record's version changes, not its sync state. */
  const versions = new Map<string, { updatedAt: number; areas: OutlinedSensitiveArea[] }>();
  const changedIds = new Set<string>();

  function publishAreas(): void {
    const areas = [...versions.values()]
      .flatMap((version) => version.areas)
      .sort((first, second) => first.name.localeCompare(second.name));
    store.setState({ areas, index: createSpatialIndex(areas), error: null });
  }

  function storeVersion({
    id,
    body,
    updatedAt,
  }: {
    id: string;
    body: SensitiveAreaBody;
    updatedAt: number;
  }): void {
    versions.set(id, { updatedAt, areas: outlineSensitiveAreas([{ id, ...body }]) });
  }

  /** Returns whether the area has changed. */
  function reloadArea(id: string): boolean {
    const result = records.get(id).orTee((error) => store.setState({ error }));
    if (result.isErr()) return false;
    const record = result.value;
    if (!record) return versions.delete(id);
    if (record.updatedAt === versions.get(id)?.updatedAt) return false;
    storeVersion(record);
    return true;
  }

  function reloadChangedAreas(): void {
    const changeCount = [...changedIds].filter(reloadArea).length;
    changedIds.clear();
    if (changeCount > 0) publishAreas();
  }

  records.list().match(
    (stored) => {
      stored.forEach(storeVersion);
      publishAreas();
    },
    (error) => store.setState({ error })
  );
  records.subscribe((ids) => {
    // An import saves hundreds of areas in one go; the index is rebuilt once, after the last.
    if (changedIds.size === 0) void Promise.resolve().then(reloadChangedAreas);
    for (const id of ids) changedIds.add(id);
  });
  return store;
}
