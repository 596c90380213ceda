import type { LatLon } from '@/core/geo/coordinates';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { isInformationSector } from '../domain/airspace';
import { listAreasAt } from '../domain/find-airspaces';
import { useHazardsFeature } from './hazards-context';

/** Returns a function that tells whether a shown airspace or sensitive area lies over a position. */
export function useAreaHitTest(): (position: LatLon) => boolean {
  const { store, sensitiveAreaStore } = useHazardsFeature();
  const [showAirspaces] = useSetting('showAirspaces');
  const [showSensitiveAreas] = useSetting('showSensitiveAreas');
  return (position) => {
    const airspaces = showAirspaces ? listAreasAt(store.getState().airspaces, position) : [];
    const areas = showSensitiveAreas
      ? listAreasAt(sensitiveAreaStore.getState().index, position)
      : [];
    return areas.length > 0 || !airspaces.every(isInformationSector);
  };
}
