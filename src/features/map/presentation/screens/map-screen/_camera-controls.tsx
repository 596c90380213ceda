import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { FlightButton } from '@/core/components/flight-button';
import { Column, Row } from '@/core/components/layout';
import { useIsShortScreen } from '@/core/components/use-is-short-screen';
import { t } from '@/core/i18n/translate';

import type { MapCameraControl } from './_use-map-camera';

interface CameraControlsProps {
  readonly camera: Pick<MapCameraControl, 'isFollowing' | 'startFollowing' | 'zoomBy'>;
  readonly followLabel?: string;
}

/** Buttons for what pinching and dragging do, since gloves can do neither well. */
export function CameraControls({ camera, followLabel = t('map.recentre') }: CameraControlsProps) {
  // On a short screen, stacked zoom buttons would stand in the middle of the map's right edge.
  const isShort = useIsShortScreen();
  const Group = isShort ? Column : Row;
  return (
    <Group gap="md" align="flex-end" style={styles.passThrough}>
      {!camera.isFollowing && (
        <FlightButton icon={LocateFixed} label={followLabel} onPress={camera.startFollowing} />
      )}
      <Column gap="md" style={[styles.passThrough, isShort && styles.sideBySide]}>
        <FlightButton icon={Plus} label={t('map.zoomIn')} onPress={() => camera.zoomBy(1)} />
        <FlightButton icon={Minus} label={t('map.zoomOut')} onPress={() => camera.zoomBy(-1)} />
      </Column>
    </Group>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  sideBySide: { flexDirection: 'row-reverse' },
});
