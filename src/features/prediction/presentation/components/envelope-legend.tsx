import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { InstrumentPanel } from '@/core/components/instrument-panel';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Steering } from '../../domain/compute-steering';
import { describeDatum, formatRowHeight, getRowColor } from '../describe-steering';

const MAX_BAR_HEIGHT = 54;
/** The three labels, the padding and the border. */
const FRAME_HEIGHT = 64;
const LABEL = { variant: 'caption', maxFontSizeMultiplier: 1.1 } as const;

interface EnvelopeLegendProps {
  readonly steering: Steering;
  readonly maxHeight: number;
}

/** The heights at the ends of the drift envelope's ramp, narrow enough to stand on the map. */
export function EnvelopeLegend({ steering, maxHeight }: EnvelopeLegendProps) {
  const format = useFormatter();
  const rows = [...steering.rows].reverse();
  const [highest, lowest] = [rows[0]!, rows.at(-1)!];
  return (
    <InstrumentPanel style={styles.panel}>
      <AppText {...LABEL}>{formatRowHeight(highest, format).value}</AppText>
      <View style={[styles.bar, { height: Math.min(MAX_BAR_HEIGHT, maxHeight - FRAME_HEIGHT) }]}>
        {rows.map((row, index) => (
          <View key={index} style={{ flex: 1, backgroundColor: getRowColor(steering, row) }} />
        ))}
      </View>
      <AppText {...LABEL}>{formatRowHeight(lowest, format).value}</AppText>
      <AppText {...LABEL} color="secondary">
        {`${format.getSymbol('altitude')} ${describeDatum(lowest)}`}
      </AppText>
    </InstrumentPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: spacing.xs, borderRadius: radii.control },
  bar: {
    width: sizes.progressBar,
    marginVertical: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radii.round,
  },
});
