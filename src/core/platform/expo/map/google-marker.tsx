import { memo, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import { useTheme } from '@/core/theme/theme';

import type { MapMarker } from '../../map/map-scene';
import { computeMarkerLayout } from '../../map/marker-layout';
import { MarkerView } from '../../map/marker-view';
import { toLatLng } from './lat-lng';

/** Long enough for the view's SVG content to be drawn into the marker's bitmap. */
const CAPTURE_DURATION_MS = 300;

/**
 * The map shows a marker as a bitmap of its view, and redraws that on every frame while it tracks
 * changes. Returns true only for a moment after the view changes; moving it needs no redraw.
 */
function useIsCapturing(marker: MapMarker): boolean {
  const { symbol, label, isLabelAbove, rotationDeg = 0, onPress } = marker;
  const { isDark } = useTheme();
  const appearance = JSON.stringify([
    { ...symbol, icon: 'icon' in symbol && (symbol.icon.displayName ?? symbol.icon.name) },
    label,
    isLabelAbove,
    isDark,
    Math.round(rotationDeg),
    onPress !== undefined,
  ]);
  const [capturedAppearance, setCapturedAppearance] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setCapturedAppearance(appearance), CAPTURE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appearance]);

  return appearance !== capturedAppearance;
}

interface GoogleMarkerProps {
  readonly marker: MapMarker;
  readonly zIndex: number;
}

export const GoogleMarker = memo(function GoogleMarker({ marker, zIndex }: GoogleMarkerProps) {
  const { anchorTop, height } = computeMarkerLayout(marker);
  const isCapturing = useIsCapturing(marker);

  return (
    <Marker
      coordinate={toLatLng(marker.position)}
      anchor={{ x: 0.5, y: anchorTop / height }}
      zIndex={zIndex}
      opacity={marker.opacity ?? 1}
      tracksViewChanges={isCapturing}
      tappable={marker.onPress !== undefined}
      stopPropagation
      onPress={() => marker.onPress?.()}
      accessibilityLabel={marker.accessibilityLabel ?? marker.label}
    >
      <MarkerView marker={marker} />
    </Marker>
  );
});
