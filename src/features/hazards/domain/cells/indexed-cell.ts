import { intersectsBox } from '@/core/geo/bounding-box';

import { createSpatialIndex, mergeIndexes, removeDuplicates } from '../geometry/spatial-index';
import {
  type HazardIndex,
  listBoxedSegments,
  outlineAirspaces,
  type OutlinedAirspace,
} from '../hazard-index';
import type { Cell } from './cell';
import type { CellContent } from './cell-storage';

export interface CellIndexes extends Pick<HazardIndex, 'airspaces' | 'obstacles'> {
  /** The FIS sectors with a frequency, including the nearest one outside the cell. */
  readonly fisSectors: readonly OutlinedAirspace[];
}

export type IndexedCell = CellIndexes & Omit<CellContent, 'airspaces' | 'obstacles'>;

export function indexCell(cell: Cell, content: CellContent): IndexedCell {
  const airspaces = outlineAirspaces(content.airspaces);
  // Lines arrive whole; their other segments belong to the neighbouring cells.
  const segments = listBoxedSegments(content.obstacles).filter(({ box }) =>
    intersectsBox(box, cell.box)
  );
  return {
    ...content,
    airspaces: createSpatialIndex(airspaces),
    obstacles: createSpatialIndex(segments),
    fisSectors: airspaces.filter(
      ({ type, frequencies }) => type === 'fis' && frequencies.length > 0
    ),
  };
}

export function mergeAirspaceCells(cells: readonly IndexedCell[]): Omit<CellIndexes, 'obstacles'> {
  return {
    airspaces: mergeIndexes(cells.map(({ airspaces }) => airspaces)),
    fisSectors: removeDuplicates(cells.flatMap(({ fisSectors }) => fisSectors)),
  };
}

export function mergeObstacleCells(cells: readonly IndexedCell[]): Pick<CellIndexes, 'obstacles'> {
  return { obstacles: mergeIndexes(cells.map(({ obstacles }) => obstacles)) };
}
