import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { FlightButton } from '@/core/components/flight-button';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';

import type { MapCameraControl } from './_use-map-camera';

interface CameraControlsProps {
  readonly camera: Pick<MapCameraControl, 'isFollowing' | 'startFollowing' | 'zoomTo'>;
  readonly zoom: number;
  readonly followLabel?: string;
}

/** Buttons for what pinching and dragging do, since gloves can do neither well. */
export function CameraControls({
  camera,
  zoom,
  followLabel = t('map.recentre'),
}: CameraControlsProps) {
  return (
    <Row gap="md" align="flex-end" style={styles.passThrough}>
      {!camera.isFollowing && (
        <FlightButton icon={LocateFixed} label={followLabel} onPress={camera.startFollowing} />
      )}
      <Column gap="md" style={styles.passThrough}>
        <FlightButton icon={Plus} label={t('map.zoomIn')} onPress={() => camera.zoomTo(zoom + 1)} />
        <FlightButton
          icon={Minus}
          label={t('map.zoomOut')}
          onPress={() => camera.zoomTo(zoom - 1)}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
