import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/core/components/layout';
import type { MapViewport } from '@/core/platform/map/map-view';
import { createThemedStyles } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';
import { usePositionUpdates } from '@/features/recording/presentation/use-position-updates';

import { Alerts } from './_alerts';
import { CameraControls } from './_camera-controls';
import { Dock } from './_dock';
import { FlightMap } from './_flight-map';
import { Instruments } from './_instruments';
import { type MapSheet, MapSheets } from './_map-sheets';
import { useMapCamera } from './_use-map-camera';

const DOCK_HEIGHT = sizes.flightTarget + spacing.gutter;

/** A fix re-renders the map and the fields that show it, never this component. */
export function MapScreen() {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const camera = useMapCamera();
  const [sheet, setSheet] = useState<MapSheet | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [instrumentsHeight, setInstrumentsHeight] = useState(0);
  usePositionUpdates('map');

  const top = safeArea.top + spacing.sm;
  const instrumentsBottom = top + instrumentsHeight;
  const mapInsets = useMemo(
    () => ({ top: instrumentsBottom, right: 0, bottom: DOCK_HEIGHT, left: 0 }),
    [instrumentsBottom]
  );

  return (
    <View style={styles.screen}>
      <FlightMap
        camera={camera}
        insets={mapInsets}
        viewport={viewport}
        onViewportChange={setViewport}
        onOpenSheet={setSheet}
      />
      <Column gap="md" justify="flex-end" style={[styles.overlay, styles.bottom]}>
        <Row justify="flex-end" align="flex-end" style={styles.passThrough}>
          <CameraControls camera={camera} zoom={viewport?.zoom ?? camera.initialCamera.zoom} />
        </Row>
        <Dock onOpenSheet={setSheet} />
      </Column>
      {sheet && (
        <MapSheets
          sheet={sheet}
          topInset={instrumentsBottom + spacing.sm}
          onClose={() => setSheet(null)}
        />
      )}
      <Column
        gap="sm"
        style={[styles.overlay, styles.top, { top }, sheet?.type === 'arming' && styles.hidden]}
      >
        <View onLayout={(event) => setInstrumentsHeight(event.nativeEvent.layout.height)}>
          <Instruments />
        </View>
        <Alerts showsStatus={sheet === null} />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  overlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  top: { maxWidth: sizes.panelMaxWidth },
  bottom: { bottom: spacing.gutter },
  passThrough: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
}));
