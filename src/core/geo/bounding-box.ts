import { normalizeBearingDeg, normalizeLongitude, toRadians } from './angles';
import type { BoundingBox, LatLon } from './coordinates';
import { METRES_PER_DEGREE } from './local-projection';

export function computeLongitudeSpanDeg(box: BoundingBox): number {
  return box.west <= box.east ? box.east - box.west : box.east - box.west + 360;
}

export function computeBoxCenter(box: BoundingBox): LatLon {
  return {
    lat: (box.south + box.north) / 2,
    lon: normalizeLongitude(box.west + computeLongitudeSpanDeg(box) / 2),
  };
}

function createBox(south: number, west: number, north: number, east: number): BoundingBox {
  const spansAllLongitudes = east - west >= 360;
  return {
    south: Math.max(-90, south),
    west: spansAllLongitudes ? -180 : normalizeLongitude(west),
    north: Math.min(90, north),
    east: spansAllLongitudes || east === 180 ? 180 : normalizeLongitude(east),
  };
}

/** Returns the box around positions that span under 180° of longitude, or null for none. */
export function computeBoundingBox(positions: readonly LatLon[]): BoundingBox | null {
  const first = positions[0];
  if (!first) return null;
  let { lat: south, lat: north, lon: west, lon: east } = first;
  for (const { lat, lon } of positions) {
    const unwrappedLon = lon + 360 * Math.round((first.lon - lon) / 360);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, unwrappedLon);
    east = Math.max(east, unwrappedLon);
  }
  return createBox(south, west, north, east);
}

/** Grows `box` by at least `marginM` on each side. */
export function expandBox(box: BoundingBox, marginM: number): BoundingBox {
  const latMarginDeg = marginM / METRES_PER_DEGREE;
  const highestLat = Math.min(90, Math.max(-box.south, box.north) + latMarginDeg);
  const lonMarginDeg = latMarginDeg / Math.cos(toRadians(highestLat));
  return createBox(
    box.south - latMarginDeg,
    box.west - lonMarginDeg,
    box.north + latMarginDeg,
    box.west + computeLongitudeSpanDeg(box) + lonMarginDeg
  );
}

export function createBoxAround({ lat, lon }: LatLon, radiusM: number): BoundingBox {
  return expandBox({ south: lat, west: lon, north: lat, east: lon }, radiusM);
}

function containsLongitude(box: BoundingBox, lon: number): boolean {
  return box.west <= box.east
    ? lon >= box.west && lon <= box.east
    : lon >= box.west || lon <= box.east;
}

export function containsPosition(box: BoundingBox, { lat, lon }: LatLon): boolean {
  return lat >= box.south && lat <= box.north && containsLongitude(box, lon);
}

export function containsBox(outer: BoundingBox, inner: BoundingBox): boolean {
  if (inner.south < outer.south || inner.north > outer.north) return false;
  const outerSpanDeg = computeLongitudeSpanDeg(outer);
  const innerEndDeg = normalizeBearingDeg(inner.west - outer.west) + computeLongitudeSpanDeg(inner);
  return (
    outerSpanDeg >= 360 ||
    (containsLongitude(outer, inner.east) && innerEndDeg < outerSpanDeg + 1e-9)
  );
}

export function intersectsBox(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.south <= second.north &&
    second.south <= first.north &&
    (containsLongitude(first, second.west) || containsLongitude(second, first.west))
  );
}

/** Returns one box, or two when `box` crosses the antimeridian. In each, `west` ≤ `east`. */
export function splitAtAntimeridian(box: BoundingBox): BoundingBox[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}
