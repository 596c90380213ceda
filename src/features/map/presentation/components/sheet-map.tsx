import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/core/components/layout';
import type { LatLon } from '@/core/geo/coordinates';
import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapHandle, MapViewProps } from '@/core/platform/map/map-view';
import { sizes, spacing } from '@/core/theme/tokens';

import { BaseMap } from './base-map';

const INITIAL_ZOOM = 11;
const WORLD_CAMERA = { center: { lat: 30, lon: 0 }, zoom: 2 };

interface SheetMapProps extends Pick<MapViewProps, 'onPress' | 'onViewportChange'> {
  readonly label: string;
  readonly layers: readonly MapLayer[];
  /** The camera fits these whenever the array's identity changes. */
  readonly fittedPositions: readonly LatLon[];
  /** The share of the height that the sheet covers when it opens. */
  readonly sheetFraction: number;
  /** Controls that float along the top edge. */
  readonly children: ReactNode;
}

/** A map under a sheet, which keeps `fittedPositions` in the part that stays visible. */
export function SheetMap({
  label,
  layers,
  fittedPositions,
  sheetFraction,
  children,
  ...handlers
}: SheetMapProps) {
  const controlsTop = useSafeAreaInsets().top + spacing.sm;
  const [map, setMap] = useState<MapHandle | null>(null);
  const [height, setHeight] = useState(0);
  const insets = useMemo(
    () => ({
      top: controlsTop + sizes.target,
      right: 0,
      bottom: (height - controlsTop) * sheetFraction,
      left: 0,
    }),
    [controlsTop, height, sheetFraction]
  );
  useEffect(() => map?.fitPoints(fittedPositions), [map, fittedPositions]);
  const center = fittedPositions[0];

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A covered screen can report no height, which must not remount the map.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      {height > 0 && (
        <BaseMap
          ref={setMap}
          accessibilityLabel={label}
          layers={layers}
          insets={insets}
          {...handlers}
          initialCamera={center ? { center, zoom: INITIAL_ZOOM } : WORLD_CAMERA}
        />
      )}
      <Row gap="sm" justify="space-between" style={[styles.controls, { top: controlsTop }]}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
