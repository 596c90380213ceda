import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useSteering } from '../prediction-context';
import { EnvelopeLegend } from './envelope-legend';
import { PinnedLadder } from './ladder/pinned-ladder';

/**
 * Takes the remaining height of a column over the map, and shows the pinned ladder at its left
 * edge, or else the drift envelope's legend. The ladder has the same colours, so one is enough.
 */
export function SteeringOverlay({ onPress }: { readonly onPress: () => void }) {
  const steering = useSteering();
  const [isPinned] = useSetting('pinWindLadder');
  const [showsEnvelope] = useSetting('showDriftEnvelope');
  const [height, setHeight] = useState(0);
  const hasWind = steering?.rows.some(({ wind }) => wind !== null) ?? false;

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {steering && hasWind && isPinned && (
        <Touchable aria-label={t('prediction.ladder.pinned')} onPress={onPress}>
          <PinnedLadder steering={steering} maxHeight={height} />
        </Touchable>
      )}
      {steering?.envelope && hasWind && showsEnvelope && !isPinned && (
        <Touchable aria-label={t('prediction.envelope.legend')} onPress={onPress}>
          <EnvelopeLegend steering={steering} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 0, alignItems: 'flex-start', pointerEvents: 'box-none' },
});
