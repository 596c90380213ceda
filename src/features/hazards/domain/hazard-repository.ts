import type { Result, ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { BoundingBox } from '@/core/geo/coordinates';

export const HAZARD_KINDS = ['airspaces', 'obstacles'] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

export interface HazardPrefetchOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (completedCount: number, totalCount: number) => void;
  /**
   * A stored cell fetched before this time is fetched again. Pass the time at which an update
   * began, also when resuming it. By default, only cells older than a day are fetched again.
   */
  readonly refreshBeforeMs?: number;
}

/** What the phone holds of one kind of hazard for a box. */
export interface KindCoverage {
  /** The cells that the box touches. */
  readonly cellCount: number;
  /** Those of them that are stored. */
  readonly storedCount: number;
  /** The stored cells for which the server has no data source. */
  readonly uncoveredCount: number;
  readonly sizeBytes: number;
  /** When the oldest stored cell was fetched; null when none is stored. */
  readonly fetchedAtMs: number | null;
}

export type HazardCoverage = Readonly<Record<HazardKind, KindCoverage>>;

/** Airspaces and obstacles, stored on the phone by fixed cell. */
export interface HazardRepository {
  /** Stores the cells of `box`. It stops at the first error; a new call resumes. */
  prefetch(box: BoundingBox, options?: HazardPrefetchOptions): ResultAsync<void, AppError>;
  /** Reads no cell content, so it is cheap enough for a render. */
  getCoverage(box: BoundingBox): HazardCoverage;
  /** A rough size of the cells of `box`, for display before a download. */
  estimateSizeBytes(box: BoundingBox): number;
  /** Exempts the cells of `box` from eviction, across restarts. Call it before `prefetch`. */
  pin(pinId: string, box: BoundingBox): Result<void, AppError>;
  /** Returns the cells of `pinId` to the size-limited cache. */
  unpin(pinId: string): Result<void, AppError>;
}
