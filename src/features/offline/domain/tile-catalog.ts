import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { AppError } from '@/core/errors/app-error';

export const tileLayerSchema = z.object({
  id: z.enum(['street', 'topographic', 'chart']),
  urlTemplate: z.string(),
  attribution: z.string(),
  minZoom: z.number(),
  maxZoom: z.number(),
  /** The tiles are transparent, and are drawn over the street layer. */
  isOverlay: z.boolean(),
  /** The layer's licence permits offline regions. */
  allowsOffline: z.boolean(),
});
export type TileLayer = Readonly<z.infer<typeof tileLayerSchema>>;
export type TileLayerId = TileLayer['id'];

/** The map layers that the server's operator has configured. */
export const tileCatalogSchema = z.object({
  layers: z.array(tileLayerSchema),
  terrainAttribution: z.string().optional(),
});
export type TileCatalog = Readonly<z.infer<typeof tileCatalogSchema>>;

export interface TileCatalogRepository {
  readCached(): TileCatalog | null;
  fetch(): ResultAsync<TileCatalog, AppError>;
}

/** Returns the layers to draw for the user's choice, bottom first. */
export function selectVisibleLayers<Layer extends Pick<TileLayer, 'id' | 'isOverlay'>>(
  layers: readonly Layer[],
  chosenId: TileLayerId
): Layer[] {
  const chosen = layers.find(({ id }) => id === chosenId);
  if (chosen && !chosen.isOverlay) return [chosen];
  const base = layers.find(({ isOverlay }) => !isOverlay);
  return [base, chosen].filter((layer) => layer !== undefined);
}
