import { computeBoxCenter, createBoxAround } from '@/core/geo/bounding-box';
import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';

import type { HazardKind } from '../hazard-repository';
import { type Cell, countCells, listCells } from './cell';

/** Over an hour of flight at a usual speed, in case the connection ends here. */
const POSITION_RADIUS_M = 20_000;
const MAX_VIEWPORT_CELL_COUNT = { airspaces: 20, obstacles: 12 };

/** Whether `box` is small enough for its hazards of `kind` to be loaded and drawn. */
export function canLoadViewport(kind: HazardKind, box: BoundingBox): boolean {
  return countCells(kind, box) <= MAX_VIEWPORT_CELL_COUNT[kind];
}

function listNearestFirst(kind: HazardKind, box: BoundingBox): Cell[] {
  const center = computeBoxCenter(box);
  return listCells(kind, box)
    .map((cell) => ({ cell, distanceM: computeDistanceM(center, computeBoxCenter(cell.box)) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ cell }) => cell);
}

/** Returns the cells around the position, then those of the viewport. A cell can appear twice. */
export function listRequiredCells(
  kind: HazardKind,
  position: LatLon | null,
  viewport: BoundingBox | null
): Cell[] {
  const boxes = [
    position && createBoxAround(position, POSITION_RADIUS_M),
    viewport && canLoadViewport(kind, viewport) ? viewport : null,
  ];
  return boxes.flatMap((box) => (box ? listNearestFirst(kind, box) : []));
}
