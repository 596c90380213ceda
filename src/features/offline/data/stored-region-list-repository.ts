import { z } from 'zod';

import type { CreateStoredValue } from '@/core/storage/stored-value';

import { offlineRegionSchema, type RegionListRepository } from '../domain/offline-region';

export function createStoredRegionListRepository(
  createStoredValue: CreateStoredValue
): RegionListRepository {
  const stored = createStoredValue('offline-regions', z.array(offlineRegionSchema).readonly());
  return { read: () => stored.get() ?? [], write: stored.set };
}
