import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import { clamp } from '@/core/math/clamp';
import { computeViewport, MIN_ZOOM } from '@/core/platform/map/map-geometry';
import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapCamera, MapHandle } from '@/core/platform/map/map-view';
import { applyOpacity } from '@/core/theme/color-ramp';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { fixedColors, hues, sizes, spacing } from '@/core/theme/tokens';
import { BaseMap } from '@/features/map/presentation/components/base-map';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';

import { getLaunchArea } from '../../../domain/area-readiness';
import { createRegionOutlines, listCorners } from '../../region-outlines';
import { useRegionList } from '../../use-region-list';

const INITIAL_ZOOM = 9;
const WORLD_CAMERA: MapCamera = { center: { lat: 47, lon: 8 }, zoom: MIN_ZOOM + 1 };
const MAX_ZOOM = 14;
const ZOOM_STEP = 0.5;
const FRAME_MARGIN = spacing.xxl;
const FRAME_INSETS = {
  top: FRAME_MARGIN,
  right: FRAME_MARGIN,
  bottom: FRAME_MARGIN,
  left: FRAME_MARGIN,
};
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function createPositionLayer(position: LatLon | undefined): MapLayer {
  const symbol = { kind: 'dot', color: hues.blue, size: sizes.iconSmall } as const;
  return { id: 'position', markers: position ? [{ id: 'position', position, symbol }] : [] };
}

/** A map that moves under a fixed frame. It reports the box inside the frame. */
export function AreaPicker({ onChange }: { readonly onChange: (box: BoundingBox) => void }) {
  const styles = useStyles();
  const { store } = useRecordingFeature();
  const { colors } = useTheme();
  const regions = useRegionList();
  const mapRef = useRef<MapHandle>(null);
  const [position] = useState(() => store.getState().flightState?.position);
  const initialCamera = position ? { center: position, zoom: INITIAL_ZOOM } : WORLD_CAMERA;
  const layers = useMemo(
    () => [createRegionOutlines(regions, colors), createPositionLayer(position)],
    [regions, colors, position]
  );
  const [camera, setCamera] = useState<MapCamera>(initialCamera);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  // The first frame holds the area that arming checks.
  useEffect(() => {
    if (position) mapRef.current?.fitPoints(listCorners(getLaunchArea(position)));
  }, [position]);

  useEffect(() => {
    if (frame) onChange(computeViewport(camera, { ...frame, insets: NO_INSETS }).bounds);
  }, [camera, frame, onChange]);

  function zoomBy(step: number): void {
    const zoom = clamp(camera.zoom + step, MIN_ZOOM, MAX_ZOOM);
    mapRef.current?.moveCamera({ zoom });
  }

  return (
    <Column grow>
      <BaseMap
        ref={mapRef}
        layers={layers}
        insets={FRAME_INSETS}
        initialCamera={initialCamera}
        accessibilityLabel={t('offline.new.map')}
        onViewportChange={setCamera}
      />
      <View style={styles.surround}>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} />
      </View>
      <Column gap="sm" style={styles.zoomButtons}>
        <IconButton
          variant="floating"
          icon={Plus}
          label={t('map.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          variant="floating"
          icon={Minus}
          label={t('map.zoomOut')}
          onPress={() => zoomBy(-ZOOM_STEP)}
        />
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surround: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderWidth: FRAME_MARGIN,
    borderColor: applyOpacity(fixedColors.ink, 0.3),
  },
  frame: { flex: 1, borderWidth: spacing.xxs, borderColor: colors.accent },
  zoomButtons: {
    position: 'absolute',
    right: FRAME_MARGIN + spacing.sm,
    bottom: FRAME_MARGIN + spacing.sm,
  },
}));
