import type { Result } from 'neverthrow';
import { z } from 'zod';

import type { AppError } from '@/core/errors/app-error';
import type { CreateStoredValue } from '@/core/storage/stored-value';

import { listCells } from '../domain/cells/cell';
import { type CellRecord, COVERAGES } from '../domain/cells/cell-storage';
import { HAZARD_KINDS } from '../domain/hazard-repository';

const manifestSchema = z.object({
  records: z.record(
    z.string(),
    z.object({ fetchedAtMs: z.number(), sizeBytes: z.number(), coverage: z.enum(COVERAGES) })
  ),
  pins: z.record(
    z.string(),
    z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
  ),
});

/** The stored cells by key, and the boxes whose cells are never evicted. */
export type Manifest = Readonly<z.infer<typeof manifestSchema>>;

export function createManifestStorage(createStoredValue: CreateStoredValue) {
  const storedValue = createStoredValue('hazards.manifest', manifestSchema);
  let manifest: Manifest = storedValue.get() ?? { records: {}, pins: {} };
  return {
    get: () => manifest,
    update(changes: Partial<Manifest>): Result<void, AppError> {
      const next = { ...manifest, ...changes };
      return storedValue.set(next).andTee(() => (manifest = next));
    },
  };
}

export function omitKeys<Value>(
  values: Readonly<Record<string, Value>>,
  keys: readonly string[]
): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => !keys.includes(key)));
}

/** Returns the unpinned cells beyond the most recently fetched `maxSizeBytes`. */
export function listEvictableKeys({ records, pins }: Manifest, maxSizeBytes: number): string[] {
  const pinnedKeys = new Set(
    Object.values(pins).flatMap((box) =>
      HAZARD_KINDS.flatMap((kind) => listCells(kind, box).map(({ key }) => key))
    )
  );
  const compareNewestFirst = ([, first]: [string, CellRecord], [, second]: [string, CellRecord]) =>
    second.fetchedAtMs - first.fetchedAtMs;
  let totalBytes = 0;
  return Object.entries(records)
    .filter(([key]) => !pinnedKeys.has(key))
    .sort(compareNewestFirst)
    .filter(([, { sizeBytes }]) => (totalBytes += sizeBytes) > maxSizeBytes)
    .map(([key]) => key);
}
