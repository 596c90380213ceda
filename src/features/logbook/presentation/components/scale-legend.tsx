import { StyleSheet } from 'react-native';

import { GlassPanel } from '@/core/components/glass-panel';
import { RampLegend } from '@/core/components/ramp-legend';
import { sizes, spacing } from '@/core/theme/tokens';
import type { TrackScale } from '@/features/flight/presentation/track-line';
import { useFormatter } from '@/features/settings/presentation/settings-context';

const MAX_WIDTH = 260;

interface ScaleLegendProps {
  readonly title: string;
  readonly scale: TrackScale;
}

export function ScaleLegend({ title, scale }: ScaleLegendProps) {
  const formatValue = useFormatter()[scale.quantity];
  return (
    <GlassPanel style={styles.panel}>
      <RampLegend
        title={title}
        minLabel={formatValue(scale.min).text}
        maxLabel={formatValue(scale.max).text}
      />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    maxWidth: MAX_WIDTH,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
