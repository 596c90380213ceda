import type { ApiClient } from '@/core/http/api-client';
import type { CreateStoredValue } from '@/core/storage/stored-value';

import { type TileCatalogRepository, tileCatalogSchema } from '../domain/tile-catalog';

export function createApiTileCatalogRepository(
  api: ApiClient,
  createStoredValue: CreateStoredValue
): TileCatalogRepository {
  const cache = createStoredValue('tile-catalog', tileCatalogSchema);
  return {
    readCached: cache.get,
    fetch: () => api.request('get', '/tile-layers', {}).andTee(cache.set),
  };
}
