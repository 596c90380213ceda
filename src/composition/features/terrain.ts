import { createCachedTerrainTileRepository } from '@/features/terrain/data/cached-terrain-tile-repository';
import { createTerrain, type Terrain } from '@/features/terrain/domain/terrain';
import { createTerrainTileCache } from '@/features/terrain/domain/terrain-tile-cache';

import type { AccountContext } from '../account-context';

export function createTerrainFeature(context: AccountContext): Terrain {
  const { platform, api, directory, addCleanup } = context;
  const tiles = createCachedTerrainTileRepository(api, platform.files, `${directory}/terrain`);
  const cache = createTerrainTileCache(tiles, platform.clock);
  addCleanup(platform.network.subscribe(() => cache.allowRetries()));
  return createTerrain(cache, tiles);
}
