import type { LatLon } from '@/core/geo/coordinates';

/** What the Weather tab shows a forecast for. */
export type WeatherPlace =
  | { readonly kind: 'here' }
  | { readonly kind: 'waypoint'; readonly name: string; readonly position: LatLon }
  | { readonly kind: 'point'; readonly position: LatLon };
