import { normalizeBearingDeg, normalizeLongitude, toDegrees, toRadians } from './angles';
import type { LatLon } from './coordinates';

/** The mean radius of the WGS84 ellipsoid. Distances on this sphere are within 0.6%. */
export const EARTH_RADIUS_M = 6_371_008.8;

export function computeDistanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(toRadians(to.lat - from.lat) / 2);
  const sinHalfLon = Math.sin(toRadians(to.lon - from.lon) / 2);
  const haversine =
    sinHalfLat ** 2 + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * sinHalfLon ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial true bearing in [0, 360). */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLon = toRadians(to.lon - from.lon);
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeBearingDeg(toDegrees(Math.atan2(east, north)));
}

/** Returns the position `distanceM` from `origin` along the initial true bearing `bearingDeg`. */
export function computeDestination(origin: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDeg);
  const originLat = toRadians(origin.lat);
  const sinLat =
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing);
  const deltaLon = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * sinLat
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lon: normalizeLongitude(origin.lon + toDegrees(deltaLon)),
  };
}

/** Returns a closed ring: its last vertex repeats the first. */
export function createCircleRing(center: LatLon, radiusM: number, segmentCount = 48): LatLon[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    computeDestination(center, (360 * (index % segmentCount)) / segmentCount, radiusM)
  );
}
