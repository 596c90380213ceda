import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/core/i18n/translate';
import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapHandle } from '@/core/platform/map/map-view';
import { useTheme } from '@/core/theme/theme';
import { hues, radii } from '@/core/theme/tokens';
import { BaseMap } from '@/features/map/presentation/components/base-map';

import type { PlaceFile } from '../../../domain/import/place-file';
import { createAreaRing } from '../../../domain/sensitive-area';
import { createAreaShapes } from '../../layers/area-shapes';
import { useStartCamera } from '../../use-start-camera';

const MAP_HEIGHT = 190;
const DOT_SIZE = 12;
/** Of each kind. The preview shows where a file lies, not all of it. */
const MAX_SHAPE_COUNT = 100;

export function PreviewMap({ places: { areas, points } }: { readonly places: PlaceFile }) {
  const { isDark } = useTheme();
  const camera = useStartCamera();
  const [map, setMap] = useState<MapHandle | null>(null);
  const rings = useMemo(
    () => areas.slice(0, MAX_SHAPE_COUNT).map(({ shape }) => createAreaRing(shape)),
    [areas]
  );
  const positions = useMemo(
    () => points.slice(0, MAX_SHAPE_COUNT).map(({ position }) => position),
    [points]
  );
  const layers = useMemo(
    (): MapLayer[] => [
      {
        id: 'preview',
        polygons: rings.flatMap(
          (ring, index) => createAreaShapes(`${index}`, [ring], 'sensitiveArea', isDark).polygons
        ),
        markers: positions.map((position, index) => ({
          id: `${index}`,
          position,
          symbol: { kind: 'dot', color: hues.purple, size: DOT_SIZE },
        })),
      },
    ],
    [rings, positions, isDark]
  );
  useEffect(() => map?.fitPoints([...rings.flat(), ...positions]), [map, rings, positions]);

  return (
    <View style={styles.map}>
      <BaseMap
        ref={setMap}
        layers={layers}
        initialCamera={camera}
        accessibilityLabel={t('hazards.import.mapLabel')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, overflow: 'hidden', borderRadius: radii.panel },
});
