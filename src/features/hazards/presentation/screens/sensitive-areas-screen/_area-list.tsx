import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { ListRow } from '@/core/components/list-row';
import { computeBoxCenter } from '@/core/geo/bounding-box';
import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import type { MapHandle, MapViewport } from '@/core/platform/map/map-view';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { BaseMap } from '@/features/map/presentation/components/base-map';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { OutlinedSensitiveArea } from '../../../domain/hazard-index';
import { describeAreaRules } from '../../describe-hazard';
import { useHazards } from '../../hazards-context';
import { useDrawnView, useSensitiveAreaLayers } from '../../layers/use-hazard-layers';
import { useStartCamera } from '../../use-start-camera';
import { AreaThumbnail } from './_area-thumbnail';

const MAP_HEIGHT = 210;

interface AreaListProps {
  readonly areas: readonly OutlinedSensitiveArea[];
}

function OverviewMap({ areas }: AreaListProps) {
  const styles = useStyles();
  const camera = useStartCamera();
  const [map, setMap] = useState<MapHandle | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { layers } = useSensitiveAreaLayers(useDrawnView(viewport));
  useEffect(() => {
    map?.fitPoints(
      areas.flatMap(({ box }) => [
        { lat: box.south, lon: box.west },
        { lat: box.north, lon: box.east },
      ])
    );
  }, [map, areas]);
  return (
    <View style={styles.map}>
      <BaseMap
        ref={setMap}
        layers={layers}
        initialCamera={camera}
        accessibilityLabel={t('hazards.areas.mapLabel')}
        onViewportChange={setViewport}
      />
    </View>
  );
}

function measureAreas(areas: AreaListProps['areas'], position: LatLon | null) {
  return areas
    .map((area) => ({
      area,
      distanceM: position && computeDistanceM(position, computeBoxCenter(area.box)),
    }))
    .sort((first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0));
}

/** A map of all areas over their list: nearest first, or by name without a position. */
export function AreaList({ areas }: AreaListProps) {
  const styles = useStyles();
  const format = useFormatter();
  const position = useHazards((hazards) => hazards.position);
  const items = useMemo(() => measureAreas(areas, position), [areas, position]);
  return (
    <View style={styles.column}>
      <OverviewMap areas={areas} />
      <FlatList
        data={items}
        keyExtractor={({ area }) => area.id}
        contentContainerStyle={styles.list}
        renderItem={({ item: { area, distanceM } }) => (
          <View style={styles.row}>
            <ListRow
              leading={<AreaThumbnail area={area} />}
              title={area.name}
              subtitle={[
                describeAreaRules(area, format),
                distanceM !== null &&
                  t('hazards.areas.distance', { distance: format.distance(distanceM).text }),
              ]
                .filter(Boolean)
                .join('\n')}
              onPress={() => router.push(`/sensitive-areas/${area.id}`)}
            />
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  map: { height: MAP_HEIGHT, maxHeight: '38%', overflow: 'hidden', borderRadius: radii.panel },
  list: { gap: spacing.sm, paddingBottom: spacing.lg },
  row: { borderRadius: radii.panel, backgroundColor: colors.surface },
}));
