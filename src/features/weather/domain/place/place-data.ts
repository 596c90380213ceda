import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';

/** Data that was requested for a position. */
export interface PlaceData {
  readonly position: LatLon;
  /** When it reached this phone, by the phone's clock. */
  readonly receivedAtMs: number;
}

export interface PlaceDataSource<Data extends PlaceData> {
  /** Returns the stored data that `selectPlaceData` chooses for `position`. */
  readCached(position: LatLon, policy: RefreshPolicy): Data | null;
  /** Asks the server, and stores the reply. */
  fetch(position: LatLon): ResultAsync<Data, AppError>;
}

export interface RefreshPolicy {
  readonly refreshAfterMs: number;
  readonly refreshAfterM: number;
  /** Data from further away is dropped, even when nothing can replace it. */
  readonly maxDistanceM: number;
}

export function isCurrent(
  data: PlaceData,
  position: LatLon,
  nowMs: number,
  policy: RefreshPolicy
): boolean {
  return (
    Math.abs(nowMs - data.receivedAtMs) < policy.refreshAfterMs &&
    computeDistanceM(data.position, position) <= policy.refreshAfterM
  );
}

/** Selects the newest entry within `refreshAfterM`, else the nearest within `maxDistanceM`. */
export function selectPlaceData<Data extends PlaceData>(
  entries: readonly Data[],
  position: LatLon,
  { refreshAfterM, maxDistanceM }: RefreshPolicy
): Data | null {
  const candidates = entries
    .map((entry) => ({
      entry,
      rankM: Math.max(refreshAfterM, computeDistanceM(entry.position, position)),
    }))
    .filter(({ rankM }) => rankM <= maxDistanceM)
    .sort(
      (first, second) =>
        first.rankM - second.rankM || second.entry.receivedAtMs - first.entry.receivedAtMs
    );
  return candidates[0]?.entry ?? null;
}
