import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/core/components/section';
import type { LatLon } from '@/core/geo/coordinates';
import { offsetPosition } from '@/core/geo/local-projection';
import { t } from '@/core/i18n/translate';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { createTrackLine } from '@/features/flight/presentation/track-line';
import { BaseMap } from '@/features/map/presentation/components/base-map';
import {
  createOwnPositionLayer,
  useOwnPositionStyle,
} from '@/features/map/presentation/layers/own-position-layer';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';

import { useSetting } from '../../settings-context';

const FALLBACK_CENTER: LatLon = { lat: 47, lon: 8 };
const POINT_COUNT = 24;

/** A curve that ends at `center`. Its altitude rises from 0 to 1, and its speed peaks halfway. */
function createExampleTrack(center: LatLon): TrackPoint[] {
  return Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const fraction = index / POINT_COUNT;
    const position = offsetPosition(center, -3600 * (1 - fraction), -1300 * (1 - fraction) ** 2);
    return {
      ...position,
      timeMs: index,
      altitudeMslM: fraction,
      altitudeAglM: null,
      speedMps: Math.sin(Math.PI * fraction),
      verticalSpeedMps: null,
    };
  });
}

export function MarkerPreview() {
  const { store } = useRecordingFeature();
  const [center] = useState(() => store.getState().flightState?.position ?? FALLBACK_CENTER);
  const [quantity] = useSetting('trackColor');
  const style = useOwnPositionStyle();
  const layers = [
    {
      id: 'track',
      lines: [createTrackLine('example', createExampleTrack(center), { quantity, min: 0, max: 1 })],
    },
    createOwnPositionLayer(
      { position: center, trackDeg: 90, groundSpeedMps: 4, isPositionStale: false },
      style
    ),
  ];
  return (
    <Card style={styles.preview}>
      <BaseMap
        layers={layers}
        initialCamera={{ center, zoom: 12 }}
        accessibilityLabel={t('settings.map.preview')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { aspectRatio: 2, pointerEvents: 'none' } });
