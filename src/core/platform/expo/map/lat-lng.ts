import type { LatLng } from 'react-native-maps';

import type { LatLon } from '@/core/geo/coordinates';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toLatLon({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}
