import { computeBoundingBox } from '@/core/geo/bounding-box';
import type { BoundingBox } from '@/core/geo/coordinates';

import type { Airspace } from './airspace';
import { createOutline, type Outline } from './geometry/outline';
import type { SpatialIndex } from './geometry/spatial-index';
import { listSegments, type Obstacle, type ObstacleSegment } from './obstacle';
import { createAreaRing, type SensitiveArea } from './sensitive-area';

export type OutlinedAirspace = Airspace & Outline;
export type OutlinedSensitiveArea = SensitiveArea & Outline;
export type BoxedSegment = ObstacleSegment & { readonly box: BoundingBox };

/** The fixed hazards that are in memory. */
export interface HazardIndex {
  readonly airspaces: SpatialIndex<OutlinedAirspace>;
  readonly obstacles: SpatialIndex<BoxedSegment>;
  readonly sensitiveAreas: SpatialIndex<OutlinedSensitiveArea>;
}

export function outlineAirspaces(airspaces: readonly Airspace[]): OutlinedAirspace[] {
  return airspaces.flatMap((airspace) => {
    const outline = createOutline(airspace.rings);
    return outline ? [{ ...airspace, ...outline }] : [];
  });
}

export function outlineSensitiveAreas(areas: readonly SensitiveArea[]): OutlinedSensitiveArea[] {
  return areas.flatMap((area) => {
    const outline = createOutline([createAreaRing(area.shape)]);
    return outline ? [{ ...area, ...outline }] : [];
  });
}

export function listBoxedSegments(obstacles: readonly Obstacle[]): BoxedSegment[] {
  return obstacles.flatMap(listSegments).flatMap(({ obstacle, start, end }) => {
    const box = computeBoundingBox([start, end]);
    return box ? [{ obstacle, start, end, box }] : [];
  });
}
