import { intersectsBox } from '@/core/geo/bounding-box';
import type { BoundingBox } from '@/core/geo/coordinates';
import { DAY_MS } from '@/core/units/time-format';

import type { LoadedCell } from './cells/cell-loader';
import type { HazardKind } from './hazard-repository';

/** Airspace changes every 28 days; obstacles change more slowly. */
const MAX_DATA_AGE_MS = { airspaces: 28 * DAY_MS, obstacles: 90 * DAY_MS };

/** The worst state among the cells of an area. Only `current` means that an empty map is empty. */
export type DataState = 'missing' | 'loading' | 'old' | 'partial' | 'current';

export interface DataStatus {
  readonly state: DataState;
  /** The time of the oldest data; null without any. */
  readonly dataAtMs: number | null;
  readonly attribution: string;
}

/** Whether nothing is known about the cell, and nothing is about to be. */
export function isDataGap({ data, hasFailed }: LoadedCell): boolean {
  return data ? data.coverage === 'none' : hasFailed;
}

export function assessData(
  kind: HazardKind,
  loadedCells: readonly LoadedCell[],
  box: BoundingBox,
  nowMs: number
): DataStatus {
  const cells = loadedCells.filter(({ cell }) => intersectsBox(cell.box, box));
  const contents = cells.flatMap(({ data }) => (data && data.coverage !== 'none' ? [data] : []));
  const dataAtMs = contents.length > 0 ? Math.min(...contents.map((data) => data.dataAtMs)) : null;
  const attribution = [...new Set(contents.map((data) => data.attribution))].join(' · ');

  function findState(): DataState {
    if (cells.some(isDataGap)) return 'missing';
    if (dataAtMs === null || contents.length < cells.length) return 'loading';
    if (nowMs - dataAtMs > MAX_DATA_AGE_MS[kind]) return 'old';
    return contents.some(({ coverage }) => coverage === 'partial') ? 'partial' : 'current';
  }
  return { state: findState(), dataAtMs, attribution };
}
