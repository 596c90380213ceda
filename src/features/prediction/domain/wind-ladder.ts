import { computeTurnDeg } from '@/core/geo/angles';
import { computeTrackDeg } from '@/core/geo/local-projection';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import { convertVelocityToWind, type Wind } from '@/features/weather/domain/wind/wind';

import { estimateWind, type WindSources } from './estimate-wind';

/** Heights above the ground, closest together where balloons do most of their steering. */
export const STEERING_HEIGHTS_M = [30, 100, 200, 300, 500, 750, 1000, 1500, 2000];

export interface LadderWind extends Wind {
  /** The true track that a balloon makes at this altitude. */
  readonly trackDeg: number;
  /** The turn from the present track, positive to the right; null without a present track. */
  readonly turnDeg: number | null;
  readonly source: 'measured' | 'forecast';
  /** Null for a forecast. */
  readonly measuredAtMs: number | null;
}

export interface WindLadderRow {
  readonly altitudeMslM: number;
  readonly heightAglM: number | null;
  /** Null where the wind is unknown, which must not be shown as calm. */
  readonly wind: LadderWind | null;
}

/**
 * Returns `heightsM` as altitudes, lowest first. They count from the ground or, without terrain,
 * from the lowest altitude flown.
 */
export function listSteeringAltitudes(
  flightState: FlightState,
  { measured }: WindSources,
  heightsM: readonly number[] = STEERING_HEIGHTS_M
): number[] {
  const baseM =
    flightState.groundElevationM ??
    measured.bins[0]?.altitudeMslM ??
    flightState.referenceAltitudeMslM;
  return baseM === null ? [] : heightsM.map((heightM) => baseM + heightM);
}

function findLadderWind(
  sources: WindSources,
  altitudeMslM: number,
  presentTrackDeg: number | null
): LadderWind | null {
  const estimate = estimateWind(sources, altitudeMslM);
  if (!estimate || estimate.source === 'extrapolated') return null;
  const trackDeg = computeTrackDeg(estimate);
  return {
    ...convertVelocityToWind(estimate),
    trackDeg,
    turnDeg: presentTrackDeg === null ? null : computeTurnDeg(presentTrackDeg, trackDeg),
    source: estimate.source,
    measuredAtMs: estimate.source === 'measured' ? estimate.measuredAtMs : null,
  };
}

/** Returns a row for each of `altitudesMslM`, in the same order. It works on the ground too. */
export function createWindLadder(
  flightState: FlightState,
  sources: WindSources,
  altitudesMslM: readonly number[] = listSteeringAltitudes(flightState, sources)
): WindLadderRow[] {
  const { groundElevationM, trackDeg } = flightState;
  return altitudesMslM.map((altitudeMslM) => ({
    altitudeMslM,
    heightAglM: groundElevationM === null ? null : altitudeMslM - groundElevationM,
    wind: findLadderWind(sources, altitudeMslM, trackDeg),
  }));
}
