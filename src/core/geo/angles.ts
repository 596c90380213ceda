export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps an angle into [0, 360). */
export function normalizeBearingDeg(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Wraps a longitude, or a difference of longitudes, into [-180, 180). */
export function normalizeLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : normalizeBearingDeg(lon + 180) - 180;
}

/** Returns the shortest turn between two bearings, in [-180, 180). Positive is to the right. */
export function computeTurnDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return normalizeBearingDeg(toBearingDeg - fromBearingDeg + 180) - 180;
}
