import { createRequiredContext } from '@/core/context/create-required-context';

import type { TileCatalogStore } from './stores/tile-catalog-store';

export const [OfflineContext, useOfflineFeature] = createRequiredContext<{
  readonly tileCatalogStore: TileCatalogStore;
}>('OfflineContext');
