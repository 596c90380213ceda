import { View } from 'react-native';

import { clamp } from '@/core/math/clamp';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes } from '@/core/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly fraction: number;
  readonly label: string;
  readonly color?: string;
}

export function ProgressBar({ fraction, label, color }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%` },
          color !== undefined && { backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: sizes.progressBar,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  bar: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
}));
