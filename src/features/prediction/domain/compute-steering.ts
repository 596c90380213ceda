import { findPartitionIndex } from '@/core/collections/find-partition-index';
import { computeTurnDeg } from '@/core/geo/angles';
import type { LatLon } from '@/core/geo/coordinates';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';

import type { DriftModel } from './drift-model';
import type { WindSources } from './estimate-wind';
import {
  type BestHeight,
  computeDriftEnvelope,
  type DriftEnvelope,
  findBestHeight,
} from './height-routes';
import { type AltitudeUnit, listLadderHeightsM, listSearchHeightsM } from './steering-heights';
import { createWindLadder, listSteeringAltitudes, type WindLadderRow } from './wind-ladder';

/** Slower air has no meaningful direction. */
const MIN_DIRECTED_SPEED_MPS = 0.3;

export interface SteeringRequest {
  readonly flightState: FlightState;
  readonly wind: WindSources;
  /** Null unless the balloon is airborne. */
  readonly drift: DriftModel | null;
  readonly altitudeUnit: AltitudeUnit;
  /** The position of the active waypoint. */
  readonly target: LatLon | null;
}

export interface SteeringRow extends WindLadderRow {
  /** The turn from `Steering.reference`, positive to the right; null in calm or unknown wind. */
  readonly turnDeg: number | null;
  readonly isBest: boolean;
}

/** Everything that the steering aids show at one moment. */
export interface Steering {
  readonly timeMs: number;
  /** Lowest first. The best height replaces the row nearest to it. */
  readonly rows: readonly SteeringRow[];
  /** Turns count from the present track or, without one, from the lowest row's wind. */
  readonly reference: 'track' | 'lowestWind';
  /** The own altitude as a fractional index into `rows`, clamped to them; null when unknown. */
  readonly ownRowIndex: number | null;
  readonly envelope: DriftEnvelope | null;
  readonly best: BestHeight | null;
}

function replaceNearest(values: readonly number[], replacement: number): number[] {
  const differences = values.map((value) => Math.abs(value - replacement));
  const nearestIndex = differences.indexOf(Math.min(...differences));
  return values.map((value, index) => (index === nearestIndex ? replacement : value));
}

function getDirectedTrackDeg({ wind }: WindLadderRow): number | null {
  return wind && wind.speedMps >= MIN_DIRECTED_SPEED_MPS ? wind.trackDeg : null;
}

function findOwnRowIndex(flightState: FlightState, altitudesMslM: number[]): number | null {
  const { referenceAltitudeMslM, isAltitudeStale } = flightState;
  if (referenceAltitudeMslM === null || isAltitudeStale) return null;
  const upperIndex = findPartitionIndex(altitudesMslM, (rowM) => rowM < referenceAltitudeMslM);
  const [lowerM, upperM] = [altitudesMslM[upperIndex - 1], altitudesMslM[upperIndex]];
  if (lowerM === undefined) return 0;
  if (upperM === undefined) return upperIndex - 1;
  return upperIndex - (upperM - referenceAltitudeMslM) / (upperM - lowerM);
}

/** Returns null when neither the terrain nor any altitude is known. */
export function computeSteering(request: SteeringRequest): Steering | null {
  const { flightState, wind, drift, altitudeUnit, target } = request;
  const [baseM] = listSteeringAltitudes(flightState, wind, [0]);
  if (baseM === undefined) return null;
  const addBase = (heightM: number) => baseM + heightM;
  const ownHeightM = (flightState.referenceAltitudeMslM ?? baseM) - baseM;
  const heightsM = listLadderHeightsM(altitudeUnit, ownHeightM);

  const searchedMslM = listSearchHeightsM(altitudeUnit, heightsM).map(addBase);
  const best =
    drift && target && findBestHeight({ drift, wind, altitudesMslM: searchedMslM }, target);
  const isClosing = best !== null && best.timeToClosestS > 0;
  const ladderMslM = heightsM.map(addBase);
  const altitudesMslM = isClosing ? replaceNearest(ladderMslM, best.altitudeMslM) : ladderMslM;

  const ladder = createWindLadder(flightState, wind, altitudesMslM);
  const tracksDeg = ladder.map(getDirectedTrackDeg);
  const ownTrackDeg = drift && !flightState.isPositionStale ? flightState.trackDeg : null;
  const referenceDeg = ownTrackDeg ?? tracksDeg.find((trackDeg) => trackDeg !== null) ?? 0;
  return {
    timeMs: wind.timeMs,
    rows: ladder.map((row, index) => {
      const trackDeg = tracksDeg[index] ?? null;
      return {
        ...row,
        turnDeg: trackDeg === null ? null : computeTurnDeg(referenceDeg, trackDeg),
        isBest: isClosing && row.altitudeMslM === best.altitudeMslM,
      };
    }),
    reference: ownTrackDeg === null ? 'lowestWind' : 'track',
    ownRowIndex: findOwnRowIndex(flightState, altitudesMslM),
    envelope: drift && computeDriftEnvelope({ drift, wind, altitudesMslM }),
    best,
  };
}
