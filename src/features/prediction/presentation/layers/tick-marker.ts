import type { LatLon } from '@/core/geo/coordinates';
import type { MapMarker } from '@/core/platform/map/map-scene';

const TICK_SIZE = 11;

export function createTickMarker(
  id: string,
  { lat, lon }: LatLon,
  color: string,
  label?: string
): MapMarker {
  const symbol = { kind: 'dot', color, size: TICK_SIZE } as const;
  return { id, position: { lat, lon }, symbol, label, priority: 'low' };
}
