import { useFocusEffect } from 'expo-router';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { useCallback, useMemo } from 'react';

import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapViewport } from '@/core/platform/map/map-view';
import { useTheme } from '@/core/theme/theme';
import { useFormatter, useSetting } from '@/features/settings/presentation/settings-context';
import { obstacleIcons } from '@/features/warnings/presentation/components/obstacle-icons';

import { useHazards, useHazardsFeature, useSensitiveAreas } from '../hazards-context';
import { createAirspaceLabelLayer } from './airspace-labels';
import { createAirspaceLayerBuilder } from './airspace-layers';
import { type DrawnLayers, NOTHING_DRAWN } from './area-shapes';
import { createDataGapLayer } from './data-gap-layer';
import { createDrawnView, type DrawnView } from './drawn-view';
import { createObstacleLayerBuilder } from './obstacle-layer';
import { createSensitiveAreaLayerBuilder } from './sensitive-area-layer';

/** Keeps its identity until the viewport crosses a grid line. */
export function useDrawnView(viewport: MapViewport | null): DrawnView | null {
  const serializedView = JSON.stringify(viewport && createDrawnView(viewport));
  return useMemo(() => JSON.parse(serializedView) as DrawnView | null, [serializedView]);
}

function useAirspaceLayers(view: DrawnView | null, symbols: DrawnLayers): DrawnLayers {
  const { isDark } = useTheme();
  const index = useHazards((hazards) => hazards.airspaces);
  const build = useMemo(() => createAirspaceLayerBuilder(isDark), [isDark]);
  const drawn = useMemo(() => view && build(index, view), [build, index, view]);
  return useMemo(() => {
    if (!view || !drawn) return NOTHING_DRAWN;
    const labels = createAirspaceLabelLayer(drawn.airspaces, view, symbols.layers);
    return { ...drawn, layers: [...drawn.layers, labels] };
  }, [drawn, view, symbols]);
}

function useObstacleLayers(view: DrawnView | null): DrawnLayers {
  const format = useFormatter();
  const index = useHazards((hazards) => hazards.obstacles);
  const build = useMemo(() => createObstacleLayerBuilder(format, obstacleIcons), [format]);
  return useMemo(() => (view ? build(index, view) : NOTHING_DRAWN), [build, index, view]);
}

export function useSensitiveAreaLayers(view: DrawnView | null): DrawnLayers {
  const { isDark } = useTheme();
  const index = useSensitiveAreas((areas) => areas.index);
  const build = useMemo(() => createSensitiveAreaLayerBuilder(isDark, PawPrint), [isDark]);
  return useMemo(() => (view ? build(index, view) : NOTHING_DRAWN), [build, index, view]);
}

/** Loads the hazards of a map's viewport, and returns their layers, bottom first. */
export function useHazardLayers(
  viewport: MapViewport | null,
  { includesObstacles = true } = {}
): readonly MapLayer[] {
  const { store } = useHazardsFeature();
  const view = useDrawnView(viewport);
  const [showAirspaces] = useSetting('showAirspaces');
  const [isObstacleSettingOn] = useSetting('showObstacles');
  const showObstacles = isObstacleSettingOn && includesObstacles;
  const [showSensitiveAreas] = useSetting('showSensitiveAreas');
  const cells = useHazards((hazards) => hazards.cells);

  const gapLayers = useMemo(() => {
    const shownCells = [
      ...(showAirspaces ? cells.airspaces : []),
      ...(showObstacles ? cells.obstacles : []),
    ];
    return view ? [createDataGapLayer(shownCells, view)] : [];
  }, [cells, showAirspaces, showObstacles, view]);
  const obstacles = useObstacleLayers(showObstacles ? view : null);
  const drawn = [
    useAirspaceLayers(showAirspaces ? view : null, obstacles),
    useSensitiveAreaLayers(showSensitiveAreas ? view : null),
    obstacles,
  ];
  const isComplete = drawn.every((layers) => layers.isComplete);

  // The store has one viewport, which belongs to the map in front.
  useFocusEffect(useCallback(() => store.getState().setViewport(view?.box ?? null), [store, view]));
  useFocusEffect(
    useCallback(() => store.setState({ isMapComplete: isComplete }), [store, isComplete])
  );
  return [...gapLayers, ...drawn.flatMap(({ layers }) => layers)];
}
