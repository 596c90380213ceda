import { splitAtAntimeridian } from '@/core/geo/bounding-box';
import type { BoundingBox } from '@/core/geo/coordinates';

import type { HazardKind } from '../hazard-repository';

/** Obstacle cells are small, so that indexing one takes a fraction of the time between two fixes. */
const CELL_SIZE_DEG: Readonly<Record<HazardKind, number>> = { airspaces: 1, obstacles: 0.25 };

/** A square of the fixed grid by which hazards are fetched, stored and indexed. */
export interface Cell {
  /** Unique across kinds, and safe as a file name. */
  readonly key: string;
  readonly kind: HazardKind;
  readonly box: BoundingBox;
}

function listIndexes(minDeg: number, maxDeg: number, limitDeg: number, sizeDeg: number): number[] {
  const toIndex = (deg: number) => Math.min(limitDeg / sizeDeg - 1, Math.floor(deg / sizeDeg));
  const firstIndex = toIndex(minDeg);
  return Array.from(
    { length: toIndex(maxDeg) - firstIndex + 1 },
    (_, offset) => firstIndex + offset
  );
}

function listGrid(kind: HazardKind, box: BoundingBox) {
  const sizeDeg = CELL_SIZE_DEG[kind];
  return {
    rows: listIndexes(box.south, box.north, 90, sizeDeg),
    columns: splitAtAntimeridian(box).flatMap(({ west, east }) =>
      listIndexes(west, east, 180, sizeDeg)
    ),
  };
}

export function countCells(kind: HazardKind, box: BoundingBox): number {
  const { rows, columns } = listGrid(kind, box);
  return rows.length * columns.length;
}

export function listCells(kind: HazardKind, box: BoundingBox): Cell[] {
  const sizeDeg = CELL_SIZE_DEG[kind];
  const { rows, columns } = listGrid(kind, box);
  return rows.flatMap((row) =>
    columns.map((column) => ({
      key: `${kind}_${column}_${row}`,
      kind,
      box: {
        south: row * sizeDeg,
        west: column * sizeDeg,
        north: (row + 1) * sizeDeg,
        east: (column + 1) * sizeDeg,
      },
    }))
  );
}
