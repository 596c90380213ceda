import { createRequiredContext } from '@/core/context/create-required-context';

import type { Terrain } from '../domain/terrain';

export const [TerrainContext, useTerrain] = createRequiredContext<Terrain>('TerrainContext');
