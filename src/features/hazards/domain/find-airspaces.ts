import { createBoxAround } from '@/core/geo/bounding-box';
import type { LatLon } from '@/core/geo/coordinates';

import { type Airspace, type AltitudeBand, type LimitDatum, resolveBand } from './airspace';
import { findNearestBoundaryPoint, isInsideOutline, type Outline } from './geometry/outline';
import { removeDuplicates, type SpatialIndex } from './geometry/spatial-index';
import type { OutlinedAirspace } from './hazard-index';

export interface StackedAirspace extends AltitudeBand {
  readonly airspace: Airspace;
}

export interface FisStation {
  readonly mhz: string;
  readonly name: string;
  /** False when the position lies in no sector, and this is the nearest. */
  readonly isInside: boolean;
}

export function listAreasAt<Area extends Outline & { readonly id: string }>(
  index: SpatialIndex<Area>,
  position: LatLon
): Area[] {
  const candidates = removeDuplicates(index.search(createBoxAround(position, 0)));
  return candidates.filter((area) => isInsideOutline(area, position));
}

/** Resolves the limits of `airspaces`, and sorts them from the ground up. */
export function stackAirspaces(
  airspaces: readonly Airspace[],
  datum: LimitDatum
): StackedAirspace[] {
  return airspaces
    .map((airspace) => ({ airspace, ...resolveBand(airspace, datum) }))
    .sort(
      (first, second) =>
        first.floorMslM - second.floorMslM || first.ceilingMslM - second.ceilingMslM
    );
}

/** Returns the sector that holds the position, at the altitude if one does; else the nearest. */
export function findFisStation(
  sectors: readonly OutlinedAirspace[],
  position: LatLon,
  altitudeMslM: number | null,
  datum: LimitDatum
): FisStation | null {
  const stack = stackAirspaces(
    sectors.filter((sector) => isInsideOutline(sector, position)),
    datum
  );
  const containing =
    stack.find(({ ceilingMslM }) => altitudeMslM !== null && altitudeMslM <= ceilingMslM) ??
    stack[0];
  const frequency = (containing?.airspace ?? findNearestSector(sectors, position))?.frequencies[0];
  return frequency ? { ...frequency, isInside: containing !== undefined } : null;
}

function findNearestSector(
  sectors: readonly OutlinedAirspace[],
  position: LatLon
): Airspace | undefined {
  const [nearest] = sectors
    .map((sector) => ({ sector, ...findNearestBoundaryPoint(sector, position) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.sector;
}
