import type { TerrainLookup } from '@/features/flight/domain/estimation/flight-state';
import type { AirspaceWarning, SensitiveAreaWarning } from '@/features/warnings/domain/warning';

import { getDesignation, requiresWarning } from '../airspace';
import { removeDuplicates } from '../geometry/spatial-index';
import type { HazardIndex } from '../hazard-index';
import { getAreaLimits } from '../sensitive-area';
import { computePathBox, type OwnMotion } from './own-motion';
import { ENTRY_LOOKAHEAD_S, predictEntry } from './predict-entry';

export function evaluateAirspaces(
  own: OwnMotion,
  index: HazardIndex['airspaces'],
  terrain: TerrainLookup
): AirspaceWarning[] {
  const candidates = index.search(computePathBox(own, ENTRY_LOOKAHEAD_S, 0));
  return removeDuplicates(candidates.filter(requiresWarning)).flatMap((airspace) => {
    const entry = predictEntry(own, airspace, airspace, terrain);
    if (!entry) return [];
    const { id, name } = airspace;
    return {
      ...entry,
      kind: 'airspace',
      id: `airspace:${id}`,
      name,
      designation: getDesignation(airspace),
    };
  });
}

export function evaluateSensitiveAreas(
  own: OwnMotion,
  index: HazardIndex['sensitiveAreas'],
  terrain: TerrainLookup
): SensitiveAreaWarning[] {
  const candidates = index.search(computePathBox(own, ENTRY_LOOKAHEAD_S, 0));
  return removeDuplicates(candidates).flatMap((area) => {
    const entry = predictEntry(own, area, getAreaLimits(area), terrain);
    if (!entry) return [];
    const { id, name, isLandingProhibited } = area;
    return {
      ...entry,
      kind: 'sensitiveArea',
      id: `sensitiveArea:${id}`,
      name,
      isLandingProhibited,
    };
  });
}
