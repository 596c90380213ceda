import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { usePlatform } from '@/core/context/platform-context';
import { createLayerDeclutterer } from '@/core/platform/map/declutter-layers';
import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapViewport, MapViewProps } from '@/core/platform/map/map-view';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii, spacing } from '@/core/theme/tokens';
import { useTileSources } from '@/features/offline/presentation/use-tile-sources';

interface BaseMapProps extends Omit<MapViewProps, 'scene'> {
  readonly layers: readonly MapLayer[];
}

/** The user's base layer and its attribution under `layers`. Fills its parent. */
export function BaseMap({ layers, ...mapProps }: BaseMapProps) {
  const { MapView } = usePlatform();
  const styles = useStyles();
  const { isDark } = useTheme();
  const { tileSources, attribution } = useTileSources();
  const [zoom, setZoom] = useState(mapProps.initialCamera.zoom);
  const [declutterLayers] = useState(createLayerDeclutterer);
  const scene = useMemo(
    () => ({ tileSources, layers: declutterLayers(layers, zoom), dimmed: isDark }),
    [tileSources, declutterLayers, layers, zoom, isDark]
  );

  function handleViewportChange(viewport: MapViewport): void {
    setZoom(viewport.zoom);
    mapProps.onViewportChange?.(viewport);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView {...mapProps} scene={scene} onViewportChange={handleViewportChange} />
      {attribution !== '' && (
        <View
          style={[
            styles.attribution,
            { bottom: (mapProps.insets?.bottom ?? 0) + spacing.hairline },
          ]}
        >
          <AppText
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.attributionText}
          >
            {attribution}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  attribution: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    pointerEvents: 'none',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.glassTint,
  },
  attributionText: { fontSize: 10 },
}));
