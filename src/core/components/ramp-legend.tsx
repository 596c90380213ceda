import { StyleSheet, View } from 'react-native';

import { rampColors } from '@/core/theme/color-ramp';
import { radii, sizes } from '@/core/theme/tokens';

import { AppText } from './app-text';
import { Column, Row } from './layout';

const MAX_FONT_SCALE = 1.2;

interface RampLegendProps {
  readonly title: string;
  readonly minLabel: string;
  readonly maxLabel: string;
}

/** The colour ramp with its labels outside the bar, where they keep their contrast. */
export function RampLegend({ title, minLabel, maxLabel }: RampLegendProps) {
  return (
    <Column gap="xs" accessible role="img" aria-label={`${title}: ${minLabel} – ${maxLabel}`}>
      <Row style={styles.bar}>
        {rampColors.map((color) => (
          <View key={color} style={[styles.step, { backgroundColor: color }]} />
        ))}
      </Row>
      <Row justify="space-between" gap="md">
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {minLabel}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} color="secondary">
          {title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {maxLabel}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: radii.round },
  step: { flex: 1, height: sizes.progressBar, marginRight: -StyleSheet.hairlineWidth },
});
