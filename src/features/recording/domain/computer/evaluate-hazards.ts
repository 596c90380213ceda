import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import {
  evaluateAirspaces,
  evaluateSensitiveAreas,
} from '@/features/hazards/domain/warnings/evaluate-areas';
import { evaluateObstacles } from '@/features/hazards/domain/warnings/evaluate-obstacles';
import { createOwnMotion } from '@/features/hazards/domain/warnings/own-motion';
import { evaluateTraffic } from '@/features/traffic/domain/evaluate-traffic';
import type { HazardWarning } from '@/features/warnings/domain/warning';

import type { FlightComputerInputs } from './flight-computer-types';

/** Between fixes the hazards are evaluated this often, not with each pressure sample. */
const EVALUATION_INTERVAL_MS = 1_000;

export interface HazardEvaluation {
  readonly evaluatedAtMs: number;
  /** Every hazard that applies, acknowledged or not. */
  readonly warnings: readonly HazardWarning[];
}

export const NO_HAZARD_EVALUATION: HazardEvaluation = { evaluatedAtMs: 0, warnings: [] };

interface HazardContext {
  readonly timeMs: number;
  readonly flightState: FlightState | null;
  readonly isAirborne: boolean;
  readonly isFix: boolean;
}

/** The stage that finds the obstacles, airspaces, sensitive areas and traffic to warn of. */
export function evaluateHazards(
  previous: HazardEvaluation,
  { timeMs, flightState, isAirborne, isFix }: HazardContext,
  { hazards, traffic, qnh, getTerrainElevationM: terrain }: FlightComputerInputs
): HazardEvaluation {
  if (!isAirborne || !flightState) return NO_HAZARD_EVALUATION;
  if (!isFix && Math.abs(timeMs - previous.evaluatedAtMs) < EVALUATION_INTERVAL_MS) return previous;

  const own = createOwnMotion(flightState, qnh.hpa);
  const warnings: HazardWarning[] = traffic ? evaluateTraffic(own, traffic, timeMs) : [];
  if (hazards) {
    warnings.push(
      ...evaluateObstacles(own, hazards.obstacles, terrain),
      ...evaluateAirspaces(own, hazards.airspaces, terrain),
      ...evaluateSensitiveAreas(own, hazards.sensitiveAreas, terrain)
    );
  }
  return { evaluatedAtMs: timeMs, warnings };
}
