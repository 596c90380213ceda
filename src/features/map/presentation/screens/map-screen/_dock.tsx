import Compass from 'lucide-react-native/icons/compass';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet } from 'react-native';

import { FlightButton } from '@/core/components/flight-button';
import { Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { sizes } from '@/core/theme/tokens';
import { CylinderIcon } from '@/features/balloons/presentation/components/cylinder-icon';
import { RecordButton } from '@/features/recording/presentation/components/record-button';

import type { MapSheet } from './_map-sheets';

/** The main controls, in one row within thumb reach. */
export function Dock({ onOpenSheet }: { readonly onOpenSheet: (sheet: MapSheet) => void }) {
  return (
    <Row gap="md" style={styles.dock}>
      <RecordButton onStart={() => onOpenSheet({ type: 'arming' })} style={styles.button} />
      <FlightButton
        icon={Compass}
        label={t('prediction.steerLabel')}
        caption={t('prediction.steer')}
        onPress={() => onOpenSheet({ type: 'steer' })}
        style={styles.button}
      />
      <FlightButton
        icon={CylinderIcon}
        label={t('balloons.gas.title')}
        caption={t('balloons.gas.title')}
        onPress={() => onOpenSheet({ type: 'gas' })}
        style={styles.button}
      />
      <FlightButton
        icon={Layers}
        label={t('map.layers.title')}
        caption={t('map.layers.button')}
        onPress={() => onOpenSheet({ type: 'layers' })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  dock: { maxWidth: sizes.panelMaxWidth, pointerEvents: 'box-none' },
  button: { flex: 1 },
});
