import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import type { Clock } from '@/core/platform/clock';

import { createCellLoader, type LoadedCell } from '../../domain/cells/cell-loader';
import type { CellStorage } from '../../domain/cells/cell-storage';
import {
  type CellIndexes,
  mergeAirspaceCells,
  mergeObstacleCells,
} from '../../domain/cells/indexed-cell';
import { listRequiredCells } from '../../domain/cells/required-cells';
import { HAZARD_KINDS, type HazardKind } from '../../domain/hazard-repository';

/** The required cells are listed again, and failures retried, after this distance or time. */
const UPDATE_DISTANCE_M = 500;
const UPDATE_INTERVAL_MS = 5_000;

export interface HazardStoreState extends CellIndexes {
  readonly cells: Readonly<Record<HazardKind, readonly LoadedCell[]>>;
  /** The own position to within 500 m, so that it does not change with each fix. */
  readonly position: LatLon | null;
  /** False while the map is zoomed out too far to draw every hazard in view. */
  readonly isMapComplete: boolean;
  /** Call it with every sample. It loads the cells around `position`. */
  readonly followPosition: (position: LatLon) => void;
  readonly setViewport: (viewport: BoundingBox | null) => void;
  readonly retryNow: () => void;
  readonly dispose: () => void;
}

export type HazardStore = StoreApi<HazardStoreState>;

const mergers = { airspaces: mergeAirspaceCells, obstacles: mergeObstacleCells };
const listData = (cells: readonly LoadedCell[]) => cells.flatMap(({ data }) => data ?? []);

/** Holds the airspaces and obstacles around the position and in the viewport. */
export function createHazardStore(storage: CellStorage, clock: Clock): HazardStore {
  let viewport: BoundingBox | null = null;
  let updatedAtMs = -Infinity;

  return createStore<HazardStoreState>((set, get) => {
    function publishCells(kind: HazardKind, cells: readonly LoadedCell[]): void {
      const previous = get().cells;
      const hasSameData = shallow(listData(previous[kind]), listData(cells));
      set({
        cells: { ...previous, [kind]: cells },
        ...(hasSameData ? {} : mergers[kind](listData(cells))),
      });
    }

    const loaders = HAZARD_KINDS.map((kind) => ({
      kind,
      loader: createCellLoader(storage, clock, (cells) => publishCells(kind, cells)),
    }));

    function requireCells(): void {
      updatedAtMs = clock.nowMs();
      for (const { kind, loader } of loaders)
        loader.require(listRequiredCells(kind, get().position, viewport));
    }

    return {
      ...mergeAirspaceCells([]),
      ...mergeObstacleCells([]),
      cells: { airspaces: [], obstacles: [] },
      position: null,
      isMapComplete: true,
      followPosition(position) {
        const previous = get().position;
        const hasMoved = !previous || computeDistanceM(previous, position) >= UPDATE_DISTANCE_M;
        if (hasMoved) set({ position });
        if (hasMoved || Math.abs(clock.nowMs() - updatedAtMs) >= UPDATE_INTERVAL_MS) requireCells();
      },
      setViewport(box) {
        viewport = box;
        requireCells();
      },
      retryNow: () => loaders.forEach(({ loader }) => loader.retryNow()),
      dispose() {
        loaders.forEach(({ loader }) => loader.dispose());
      },
    };
  });
}
