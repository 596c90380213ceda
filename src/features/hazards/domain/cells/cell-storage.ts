import type { Result, ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { BoundingBox } from '@/core/geo/coordinates';
import type { Unsubscribe } from '@/core/platform/common';
import { DAY_MS } from '@/core/units/time-format';

import type { Airspace } from '../airspace';
import type { Obstacle } from '../obstacle';
import type { Cell } from './cell';

/** A cell is fetched again after this long, when there is a connection. */
export const CELL_REFRESH_INTERVAL_MS = DAY_MS;

export const COVERAGES = ['full', 'partial', 'none'] as const;
export type Coverage = (typeof COVERAGES)[number];

/** One of the two lists is empty, depending on the cell's kind. */
export interface CellContent {
  readonly airspaces: readonly Airspace[];
  readonly obstacles: readonly Obstacle[];
  /** An empty list means "nothing there" only with `full`. */
  readonly coverage: Coverage;
  /** When the server obtained the data from its source. */
  readonly dataAtMs: number;
  readonly attribution: string;
}

export interface CellRecord {
  readonly fetchedAtMs: number;
  readonly sizeBytes: number;
  readonly coverage: Coverage;
}

export interface CellStorage {
  /** Null unless the cell is stored. */
  getRecord(cell: Cell): CellRecord | null;
  /** A cell whose file is missing or malformed loses its record. */
  read(cell: Cell): ResultAsync<CellContent, AppError>;
  /** Fetches and stores the cell, once for concurrent calls. A failure leaves an earlier copy whole. */
  download(cell: Cell): ResultAsync<void, AppError>;
  /** Reports each fetched cell, also one that could not be stored. */
  subscribe(listener: (cell: Cell, content: CellContent) => void): Unsubscribe;
  pin(pinId: string, box: BoundingBox): Result<void, AppError>;
  unpin(pinId: string): Result<void, AppError>;
}
