import type { Result } from 'neverthrow';
import { z } from 'zod';

import type { AppError } from '@/core/errors/app-error';

import { tileLayerSchema } from './tile-catalog';

/** Each region is a tile overlay of its own, and every overlay costs the map time. */
export const MAX_REGION_COUNT = 20;
export const MAX_REGION_NAME_LENGTH = 60;

/** A layer as the region holds it, so that it draws and credits its source without a catalog. */
const storedLayerSchema = tileLayerSchema.omit({ urlTemplate: true, allowsOffline: true });
export type StoredLayer = Readonly<z.infer<typeof storedLayerSchema>>;

const downloadProgressSchema = z.object({
  /** From 0 to 1. */
  fraction: z.number(),
  /** How many of `listRegionTiles` are done. A resumed download starts at this index. */
  tileCount: z.number(),
});
export type DownloadProgress = Readonly<z.infer<typeof downloadProgressSchema>>;

export const offlineRegionSchema = z.object({
  id: z.string(),
  name: z.string(),
  box: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  layers: z.array(storedLayerSchema),
  /** An estimate until the first download is complete. */
  sizeBytes: z.number(),
  /** Null until the first download is complete. */
  downloadedAtMs: z.number().nullable(),
  /** The first download or an update, while it is incomplete. */
  download: downloadProgressSchema
    .extend({ startedAtMs: z.number(), isCancelled: z.boolean() })
    .nullable(),
});
export type OfflineRegion = Readonly<z.infer<typeof offlineRegionSchema>>;
export type RegionPlan = Pick<OfflineRegion, 'box' | 'layers'>;
export type NewRegion = RegionPlan & Pick<OfflineRegion, 'name' | 'sizeBytes'>;

export interface RegionListRepository {
  read(): readonly OfflineRegion[];
  write(regions: readonly OfflineRegion[]): Result<void, AppError>;
}
