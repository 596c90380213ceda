import { computeSpeedMps, computeTrackDeg } from '@/core/geo/local-projection';
import {
  findGroundElevationM,
  type TerrainLookup,
} from '@/features/flight/domain/estimation/flight-state';

import { type AltitudeBand, resolveBand, type VerticalLimits } from '../airspace';
import { listInsideIntervals, type Outline, type TimeInterval } from '../geometry/outline';
import { clipToRange, type OwnMotion, predictPosition } from './own-motion';

export const ENTRY_LOOKAHEAD_S = 300;
const LOOKAHEAD: TimeInterval = { startS: 0, endS: ENTRY_LOOKAHEAD_S };

/** The fields that warnings about airspaces and sensitive areas share. */
export interface Entry {
  readonly severity: 'caution' | 'warning';
  readonly isInside: boolean;
  readonly distanceM: number;
  readonly bearingDeg: number | null;
  readonly heightDifferenceM: number | null;
  readonly timeToConflictS: number;
  readonly isHeightEstimated: boolean;
}

/**
 * Returns the first time of `interval` within `band`. A balloon rarely holds a climb or descent for
 * minutes, so being within the band now counts whatever the vertical speed.
 */
function findEntryTimeS(own: OwnMotion, interval: TimeInterval, band: AltitudeBand): number | null {
  if (computeHeightDifferenceM(own, band) === null) return interval.startS;
  const altitude = { valueM: own.altitudeMslM ?? 0, rateMps: own.verticalSpeedMps };
  return clipToRange(interval, altitude, band.floorMslM, band.ceilingMslM)?.startS ?? null;
}

/** Returns the nearer limit less the own altitude; null within the band or at an unknown altitude. */
function computeHeightDifferenceM({ altitudeMslM }: OwnMotion, band: AltitudeBand): number | null {
  if (altitudeMslM === null) return null;
  if (altitudeMslM < band.floorMslM) return band.floorMslM - altitudeMslM;
  return altitudeMslM > band.ceilingMslM ? band.ceilingMslM - altitudeMslM : null;
}

/** Returns the first entry within `ENTRY_LOOKAHEAD_S`, sideways or vertically; null for none. */
export function predictEntry(
  own: OwnMotion,
  outline: Outline,
  limits: VerticalLimits,
  terrain: TerrainLookup
): Entry | null {
  const { position, velocity, qnhHpa } = own;
  // The band over unknown terrain holds every real one, so missing it spares the test of the outline.
  const tallestBand = resolveBand(limits, { qnhHpa, groundElevationM: null });
  if (findEntryTimeS(own, LOOKAHEAD, tallestBand) === null) return null;

  for (const interval of listInsideIntervals(outline, position, velocity, ENTRY_LOOKAHEAD_S)) {
    const { startS } = interval;
    const groundElevationM =
      findGroundElevationM(terrain, predictPosition(own, startS)) ?? own.groundElevationM;
    const band = resolveBand(limits, { qnhHpa, groundElevationM });
    const timeToConflictS = findEntryTimeS(own, interval, band);
    if (timeToConflictS === null) continue;
    const isInside = timeToConflictS === 0;
    return {
      severity: isInside ? 'warning' : 'caution',
      isInside,
      distanceM: computeSpeedMps(velocity) * startS,
      bearingDeg: startS === 0 ? null : computeTrackDeg(velocity),
      heightDifferenceM: computeHeightDifferenceM(own, band),
      timeToConflictS,
      isHeightEstimated: band.isEstimated || own.altitudeMslM === null,
    };
  }
  return null;
}
