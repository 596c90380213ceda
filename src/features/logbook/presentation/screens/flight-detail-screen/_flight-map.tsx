import Flag from 'lucide-react-native/icons/flag';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton } from '@/core/components/back-button';
import { BalloonIcon } from '@/core/components/balloon-icon';
import { GlassPanel } from '@/core/components/glass-panel';
import { IconButton } from '@/core/components/icon-button';
import type { LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import type { MapLayer, MapLine, MapMarker } from '@/core/platform/map/map-scene';
import { fixedColors, hues, sizes, spacing } from '@/core/theme/tokens';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { createTrackLine, type TrackScale } from '@/features/flight/presentation/track-line';
import { SheetMap } from '@/features/map/presentation/components/sheet-map';

import { downsamplePoints } from '../../../domain/track-analysis';
import { ScaleLegend } from '../../components/scale-legend';

const MAX_DRAWN_POINT_COUNT = 1500;
const MAX_LEGEND_WIDTH = 260;
const END_MARKER_SIZE = 28;

function createEndMarkers(positions: readonly LatLon[]): MapMarker[] {
  const ends = [
    { id: 'takeoff', position: positions[0], color: hues.blue, icon: BalloonIcon },
    { id: 'landing', position: positions.at(-1), color: hues.green, icon: Flag },
  ] as const;
  return ends.flatMap(({ id, position, color, icon }) => {
    const symbol = { kind: 'disc', size: END_MARKER_SIZE, color, icon } as const;
    return position ? { id, position, symbol, accessibilityLabel: t(`logbook.detail.${id}`) } : [];
  });
}

function createCursorLayer(position: LatLon | null): MapLayer {
  const marker = {
    id: 'cursor',
    symbol: { kind: 'dot', color: fixedColors.dawn, size: 18 },
    accessibilityLabel: t('logbook.detail.cursor'),
  } as const;
  return { id: 'cursor', markers: position ? [{ ...marker, position }] : [] };
}

interface FlightMapProps {
  /** Drawn until `points` have loaded. */
  readonly outline: readonly LatLon[];
  readonly points: readonly TrackPoint[];
  readonly scale: TrackScale | null;
  readonly cursor: LatLon | null;
  readonly sheetFraction: number;
}

export function FlightMap({ outline, points, scale, cursor, sheetFraction }: FlightMapProps) {
  const [fittedPositions, setFittedPositions] = useState(outline);
  const trackLayer = useMemo((): MapLayer => {
    const drawnPoints = downsamplePoints(points, MAX_DRAWN_POINT_COUNT);
    const line: MapLine = scale
      ? createTrackLine('track', drawnPoints, scale)
      : { id: 'track', points: outline, stroke: { color: hues.blue, width: 4 } };
    return { id: 'track', lines: [line], markers: createEndMarkers(line.points) };
  }, [outline, points, scale]);
  const layers = useMemo(() => [trackLayer, createCursorLayer(cursor)], [trackLayer, cursor]);

  return (
    <SheetMap
      label={t('logbook.detail.map')}
      layers={layers}
      fittedPositions={fittedPositions}
      sheetFraction={sheetFraction}
    >
      <BackButton variant="floating" />
      {scale && (
        <GlassPanel style={styles.legend}>
          <ScaleLegend title={t(`logbook.colorBy.${scale.quantity}`)} scale={scale} />
        </GlassPanel>
      )}
      <IconButton
        icon={Scan}
        variant="floating"
        label={t('logbook.detail.fitTrack')}
        onPress={() => setFittedPositions([...outline])}
      />
    </SheetMap>
  );
}

const styles = StyleSheet.create({
  legend: {
    flex: 1,
    maxWidth: MAX_LEGEND_WIDTH,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
