import { memo, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { t } from '@/core/i18n/translate';
import { MIN_ZOOM } from '@/core/platform/map/map-geometry';
import type { MapCamera, MapHandle } from '@/core/platform/map/map-view';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii } from '@/core/theme/tokens';
import { BaseMap } from '@/features/map/presentation/components/base-map';

import { createRegionOutlines, listCorners } from '../../region-outlines';
import { useRegionList } from '../../use-region-list';

const WORLD_CAMERA: MapCamera = { center: { lat: 0, lon: 0 }, zoom: MIN_ZOOM };

/** A picture of where the regions lie. It ignores touches, so that the list scrolls over it. */
export const OverviewMap = memo(function OverviewMap() {
  const styles = useStyles();
  const { colors } = useTheme();
  const regions = useRegionList();
  const mapRef = useRef<MapHandle>(null);
  const layers = useMemo(() => [createRegionOutlines(regions, colors)], [regions, colors]);
  useEffect(
    () => mapRef.current?.fitPoints(regions.flatMap(({ box }) => listCorners(box))),
    [regions]
  );

  return (
    <View style={styles.frame}>
      <BaseMap
        ref={mapRef}
        layers={layers}
        initialCamera={WORLD_CAMERA}
        accessibilityLabel={t('offline.overview')}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1.9,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.panel,
    backgroundColor: colors.fill,
  },
}));
