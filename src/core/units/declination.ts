import geomagnetism from 'geomagnetism';

import type { LatLon } from '@/core/geo/coordinates';

/** Returns the World Magnetic Model's declination, positive when magnetic north lies east. */
export function computeDeclinationDeg(position: LatLon, timeMs: number, altitudeM = 0): number {
  // Past its five years the model is extrapolated, which is closer than no correction.
  const model = geomagnetism.model(new Date(timeMs), { allowOutOfBoundsModel: true });
  return model.point([position.lat, position.lon, altitudeM / 1000]).decl;
}
