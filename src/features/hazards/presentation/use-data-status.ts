import { useNowMs } from '@/core/context/use-now-ms';
import { createBoxAround } from '@/core/geo/bounding-box';
import { MINUTE_MS } from '@/core/units/time-format';

import { assessData, type DataStatus } from '../domain/data-status';
import type { HazardKind } from '../domain/hazard-repository';
import { useHazards } from './hazards-context';

/** About five minutes of flight in a strong wind. */
const ASSESSED_RADIUS_M = 3_000;

/** Returns the state of the data around the own position; null without a position. */
export function useDataStatus(kind: HazardKind): DataStatus | null {
  const position = useHazards((hazards) => hazards.position);
  const cells = useHazards((hazards) => hazards.cells[kind]);
  const nowMs = useNowMs(MINUTE_MS);
  return position && assessData(kind, cells, createBoxAround(position, ASSESSED_RADIUS_M), nowMs);
}
