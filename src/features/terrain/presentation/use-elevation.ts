import { useEffect, useState } from 'react';

import { useIsOnline } from '@/core/context/use-is-online';
import type { LatLon } from '@/core/geo/coordinates';

import { useTerrain } from './terrain-context';

/** Returns the surface's elevation above MSL: 0 over the sea, null while the terrain is unknown. */
export function useElevationM({ lat, lon }: LatLon): number | null {
  const terrain = useTerrain();
  const isOnline = useIsOnline();
  const [loaded, setLoaded] = useState<(LatLon & { elevationM: number | null }) | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void terrain.loadElevationM({ lat, lon }).then((elevationM) => {
      if (isCurrent) setLoaded({ lat, lon, elevationM });
    });
    return () => {
      isCurrent = false;
    };
  }, [terrain, lat, lon, isOnline]);

  const elevationM = loaded?.lat === lat && loaded.lon === lon ? loaded.elevationM : null;
  return elevationM === null ? null : Math.max(0, elevationM);
}
