import { offsetPosition, type Velocity } from '@/core/geo/local-projection';
import { clamp } from '@/core/math/clamp';

import { computeTerrainElevationM } from './simulated-terrain';
import { computeWindVelocity } from './simulated-world';
import type { SimulatedPosition } from './simulator-controls';

/** The height above the takeoff point that the pilot aims for, until each time. */
const CRUISE_LEGS = [
  { untilS: 330, heightM: 250 },
  { untilS: 720, heightM: 700 },
  { untilS: 1140, heightM: 1150 },
  { untilS: 1620, heightM: 450 },
  { untilS: 2040, heightM: 150 },
] as const;

const PREFLIGHT_REST_S = 15;
const FINAL_REST_S = 90;
const MIN_CRUISE_CLEARANCE_M = 80;
const MAX_CLIMB_MPS = 2;
const TOUCHDOWN_SINK_MPS = 0.5;
/** The climb rate that the pilot aims for, per metre of height error. */
const HEIGHT_GAIN_PER_S = 0.025;
/** The time constant with which the balloon's velocity follows the wind and the burner. */
const INERTIA_S = 10;
const BURNER_CYCLE = { periodS: 70, amplitudeMps: 0.35 };

export interface ScriptedFlight extends SimulatedPosition, Velocity {
  readonly climbMps: number;
  readonly elapsedS: number;
  readonly takeoffAltitudeMslM: number;
  /** The value of `elapsedS` at touchdown. */
  readonly landedAtS: number | null;
}

const AT_REST = { eastMps: 0, northMps: 0, climbMps: 0 };

export function startScriptedFlight({ lat, lon, altitudeMslM }: SimulatedPosition): ScriptedFlight {
  return {
    ...AT_REST,
    lat,
    lon,
    altitudeMslM,
    elapsedS: 0,
    takeoffAltitudeMslM: altitudeMslM,
    landedAtS: null,
  };
}

function computeTargetClimbMps(flight: ScriptedFlight): number {
  const terrainM = computeTerrainElevationM(flight);
  const leg = CRUISE_LEGS.find(({ untilS }) => flight.elapsedS < untilS);
  if (!leg) {
    const sinkMps = (flight.altitudeMslM - terrainM) * HEIGHT_GAIN_PER_S;
    return -clamp(sinkMps, TOUCHDOWN_SINK_MPS, MAX_CLIMB_MPS / 2);
  }

  const targetM = Math.max(
    flight.takeoffAltitudeMslM + leg.heightM,
    terrainM + MIN_CRUISE_CLEARANCE_M
  );
  const burnerPhase = (2 * Math.PI * flight.elapsedS) / BURNER_CYCLE.periodS;
  return (
    clamp((targetM - flight.altitudeMslM) * HEIGHT_GAIN_PER_S, -MAX_CLIMB_MPS, MAX_CLIMB_MPS) +
    BURNER_CYCLE.amplitudeMps * Math.sin(burnerPhase)
  );
}

function approachValue(current: number, target: number): number {
  return current + (target - current) / INERTIA_S;
}

/** Advances `flight` by one second. Returns null once it has rested after the landing. */
export function stepScriptedFlight(flight: ScriptedFlight): ScriptedFlight | null {
  const elapsedS = flight.elapsedS + 1;
  if (flight.landedAtS !== null && elapsedS > flight.landedAtS + FINAL_REST_S) return null;
  if (flight.landedAtS !== null || elapsedS <= PREFLIGHT_REST_S) return { ...flight, elapsedS };

  const wind = computeWindVelocity(flight.altitudeMslM);
  const eastMps = approachValue(flight.eastMps, wind.eastMps);
  const northMps = approachValue(flight.northMps, wind.northMps);
  const climbMps = approachValue(flight.climbMps, computeTargetClimbMps(flight));
  const altitudeMslM = flight.altitudeMslM + climbMps;
  const position = offsetPosition(flight, eastMps, northMps);
  const terrainM = computeTerrainElevationM(position);

  const moved = { ...flight, ...position, elapsedS };
  return climbMps < 0 && altitudeMslM <= terrainM
    ? { ...moved, ...AT_REST, altitudeMslM: terrainM, landedAtS: elapsedS }
    : { ...moved, eastMps, northMps, climbMps, altitudeMslM };
}
