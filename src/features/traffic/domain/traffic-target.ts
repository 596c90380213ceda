import type { ResultAsync } from 'neverthrow';

import { convertMslToPressureAltitudeM } from '@/core/atmosphere/standard-atmosphere';
import type { AppError } from '@/core/errors/app-error';
import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import type { Velocity } from '@/core/geo/local-projection';
import type { OwnMotion } from '@/features/hazards/domain/warnings/own-motion';
import type { TrafficCategory } from '@/features/warnings/domain/warning';

/** An older position is neither drawn nor warned about. */
export const MAX_TARGET_AGE_MS = 60_000;

export interface TrafficTarget {
  /** Lower case. */
  readonly icao24: string;
  readonly callsign: string | null;
  readonly category: TrafficCategory;
  readonly position: LatLon;
  readonly isOnGround: boolean;
  readonly pressureAltitudeM: number | null;
  readonly trackDeg: number | null;
  /** Zero when the aircraft sends no track or speed. */
  readonly velocity: Velocity;
  readonly verticalSpeedMps: number;
  /** The time of the position, on the phone's clock. */
  readonly seenAtMs: number;
}

export interface TrafficReport {
  readonly targets: readonly TrafficTarget[];
  /** When the server's provider was polled, on the phone's clock. */
  readonly dataAtMs: number;
  /** Polling more often returns the same positions. */
  readonly minPollIntervalMs: number;
  readonly attribution: string;
}

export interface TrafficRepository {
  fetch(box: BoundingBox): ResultAsync<TrafficReport, AppError>;
}

export interface TrafficPicture {
  readonly targets: readonly TrafficTarget[];
  /** The address of the balloon's own transponder, in either case. */
  readonly ownIcaoAddress: string | null;
}

/** Returns the other aircraft that are flying and have a recent position. */
export function listAirborneTargets(
  { targets, ownIcaoAddress }: TrafficPicture,
  timeMs: number
): TrafficTarget[] {
  const ownAddress = ownIcaoAddress?.trim().toLowerCase();
  return targets.filter(
    (target) =>
      !target.isOnGround &&
      target.icao24 !== ownAddress &&
      timeMs - target.seenAtMs <= MAX_TARGET_AGE_MS
  );
}

/** Transponders report pressure altitude, so heights are compared on that datum. */
export function computeOwnPressureAltitudeM({ altitudeMslM, qnhHpa }: OwnMotion): number | null {
  return altitudeMslM === null ? null : convertMslToPressureAltitudeM(altitudeMslM, qnhHpa);
}

export function getTrafficWarningId({ icao24 }: TrafficTarget): string {
  return `traffic:${icao24}`;
}
