import { useEffect, useState } from 'react';

import { useIsOnline } from '@/core/context/use-is-online';
import type { LatLon } from '@/core/geo/coordinates';

import { useTerrain } from './terrain-context';

/** Returns the surface's elevation above MSL: 0 over the sea, null while the terrain is unknown. */
export function useElevationM(position: LatLon | null): number | null {
  const [lat, lon] = [position?.lat, position?.lon];
  const terrain = useTerrain();
  const isOnline = useIsOnline();
  const [loaded, setLoaded] = useState<(LatLon & { elevationM: number | null }) | null>(null);

  useEffect(() => {
    if (lat === undefined || lon === undefined) return undefined;
    let isCurrent = true;
    void terrain.loadElevationM({ lat, lon }).then((elevationM) => {
      if (isCurrent) setLoaded({ lat, lon, elevationM });
    });
    return () => {
      isCurrent = false;
    };
  }, [terrain, lat, lon, isOnline]);

  const elevationM = loaded && loaded.lat === lat && loaded.lon === lon ? loaded.elevationM : null;
  return elevationM === null ? null : Math.max(0, elevationM);
}
