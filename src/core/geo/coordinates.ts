/** A WGS84 position in degrees. */
export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}

/** A box in degrees. `west` exceeds `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}
