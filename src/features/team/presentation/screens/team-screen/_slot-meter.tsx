import { View } from 'react-native';

import { Row } from '@/core/components/layout';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, spacing } from '@/core/theme/tokens';

/** One bar per slot. The sheet's subtitle says the same in words. */
export function SlotMeter({ used, limit }: { readonly used: number; readonly limit: number }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.meter}>
      {Array.from({ length: limit }, (_, index) => (
        <View key={index} style={[styles.slot, index < used && styles.used]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { paddingRight: spacing.xs },
  slot: {
    width: spacing.sm,
    height: spacing.xxl,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  used: { backgroundColor: colors.accent },
}));
