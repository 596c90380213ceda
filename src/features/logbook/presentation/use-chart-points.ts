import { useEffect, useMemo, useState } from 'react';

import { useIsOnline } from '@/core/context/use-is-online';
import { findGroundElevationM } from '@/features/flight/domain/estimation/flight-state';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import type { Terrain } from '@/features/terrain/domain/terrain';
import { useTerrain } from '@/features/terrain/presentation/terrain-context';

import { downsamplePoints } from '../domain/track-analysis';

const MAX_CHART_POINT_COUNT = 300;

/** One position at a time, so that each tile is read while it is still in the cache. */
async function addHeights(points: readonly TrackPoint[], terrain: Terrain, signal: AbortSignal) {
  const completedPoints: TrackPoint[] = [];
  for (const point of points) {
    const { altitudeMslM, altitudeAglM } = point;
    const needsTerrain = altitudeAglM === null && altitudeMslM !== null && !signal.aborted;
    const elevationM = needsTerrain ? await terrain.loadElevationM(point) : null;
    const groundM = findGroundElevationM(() => elevationM, point);
    completedPoints.push(
      groundM === null || altitudeMslM === null
        ? point
        : { ...point, altitudeAglM: altitudeMslM - groundM }
    );
  }
  return completedPoints;
}

/** Thins a track out for a chart, and adds the terrain where it was recorded without any. */
export function useChartPoints(points: readonly TrackPoint[]): readonly TrackPoint[] {
  const terrain = useTerrain();
  const isOnline = useIsOnline();
  const sampled = useMemo(() => downsamplePoints(points, MAX_CHART_POINT_COUNT), [points]);
  const [loaded, setLoaded] = useState({ source: sampled, completed: sampled });

  useEffect(() => {
    const controller = new AbortController();
    void addHeights(sampled, terrain, controller.signal).then((completed) => {
      if (!controller.signal.aborted) setLoaded({ source: sampled, completed });
    });
    return () => controller.abort();
  }, [sampled, terrain, isOnline]);

  return loaded.source === sampled ? loaded.completed : sampled;
}
